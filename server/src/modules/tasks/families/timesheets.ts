import { formatQuantity } from '@consorta/domain/numberFormat';
import { isMonthInRange, type MonthRange } from '@consorta/domain/planRules';
import type { ProjectMonth } from '../../../calendar';
import { queryRows } from '../../../database/query';
import type { Project } from '../../projects/schemas';
import { formatTaskDate, type DerivedTask, type TaskScope } from '../taskFamily';

/** A month without hours stops being a task after this long: the person may have had none. */
const EMPTY_MONTH_REMINDER_MONTHS = 2;

interface OwnTimesheet {
  projectId: string;
  startDate: string;
  status: string;
  comment: string;
  /** Null when the timesheet is empty. */
  hours: string | null;
}

function selectOwnTimesheets({ database, userId, orgId }: TaskScope) {
  return queryRows<OwnTimesheet>(
    database,
    `SELECT project_id AS "projectId", start_date AS "startDate", status, comment,
       (SELECT sum(hours) FROM timesheet_totals WHERE timesheet_id = id) AS hours
     FROM timesheets WHERE user_id = $1 AND org_id = $2 ORDER BY start_date`,
    [userId, orgId],
  );
}

function selectWorkPackageMonths({ database, projects }: TaskScope) {
  return queryRows<MonthRange & { projectId: string }>(
    database,
    `SELECT DISTINCT project_id AS "projectId", start_month AS "startMonth", end_month AS "endMonth"
     FROM work_packages WHERE project_id = ANY($1)`,
    [projects.map(({ id }) => id)],
  );
}

function describeMonthTask(
  month: ProjectMonth,
  timesheet: OwnTimesheet | undefined,
  { today, areHoursExpected }: { today: string; areHoursExpected: boolean },
): Pick<DerivedTask, 'title' | 'detail' | 'urgency'> | undefined {
  const name = `your ${formatTaskDate(month.startDate, 'MMMM', today)} timesheet`;
  if (timesheet?.status === 'returned') {
    return {
      title: `Correct ${name}`,
      detail: `Returned: ${timesheet.comment}`,
      urgency: 'attention',
    };
  }
  if (month.endDate >= today || (timesheet && timesheet.status !== 'draft')) {
    return undefined;
  }
  if (timesheet?.hours) {
    const detail = `Draft · ${formatQuantity(timesheet.hours)} h logged`;
    return { title: `Submit ${name}`, detail, urgency: 'normal' };
  }
  return areHoursExpected
    ? { title: `Fill in ${name}`, detail: 'No hours logged yet', urgency: 'normal' }
    : undefined;
}

function listProjectTasks(
  project: Project,
  timesheets: readonly OwnTimesheet[],
  workPackages: readonly MonthRange[],
  today: string,
): DerivedTask[] {
  const firstDate = timesheets.find(({ hours }) => hours !== null)?.startDate;
  const recentMonths = project.months
    .filter(({ endDate }) => endDate < today)
    .slice(-EMPTY_MONTH_REMINDER_MONTHS);
  const openPeriods = project.periods.filter(({ status }) => status !== 'submitted');

  return project.months
    .filter((month) => openPeriods.some((period) => isMonthInRange(month.number, period)))
    .flatMap((month) => {
      const timesheet = timesheets.find(({ startDate }) => startDate === month.startDate);
      const areHoursExpected =
        firstDate !== undefined &&
        firstDate < month.startDate &&
        recentMonths.includes(month) &&
        workPackages.some((workPackage) => isMonthInRange(month.number, workPackage));
      const description = describeMonthTask(month, timesheet, { today, areHoursExpected });
      const target = { type: 'timesheet' as const, month: month.key };
      return description ? [{ ...description, projectId: project.id, target }] : [];
    });
}

/** The user's own months that were returned, or have ended and are not submitted. */
export async function listTimesheetTasks(scope: TaskScope): Promise<DerivedTask[]> {
  const timesheets = await selectOwnTimesheets(scope);
  const workPackages = await selectWorkPackageMonths(scope);
  return scope.projects.flatMap((project) =>
    listProjectTasks(
      project,
      timesheets.filter(({ projectId }) => projectId === project.id),
      workPackages.filter(({ projectId }) => projectId === project.id),
      scope.today,
    ),
  );
}
