import { formatQuantity } from '@consorta/domain/numberFormat';
import { isMonthInRange, type MonthRange } from '@consorta/domain/planRules';
import type { ProjectMonth } from '../../../calendar';
import { queryRows, type Queryable } from '../../../database/query';
import { groupBy } from '../../../groupBy';
import type { Project } from '../../projects/schemas';
import { formatTaskDate, type DerivedTask, type TaskScope } from '../taskSource';

/** A month without hours stops being a task after this long: the person may have had none. */
const EMPTY_MONTH_REMINDER_MONTHS = 2;

type TeamScope = Pick<TaskScope, 'database' | 'orgId' | 'projects'>;

interface TimesheetState {
  projectId: string;
  userId: string;
  startDate: string;
  status: string;
  comment: string;
  /** Null when the timesheet is empty. */
  hours: string | null;
}

/** The organisation's timesheets in `projects`, or only those of `userId` when it is given. */
function selectTimesheets({ database, orgId, projects }: TeamScope, userId?: string) {
  return queryRows<TimesheetState>(
    database,
    `SELECT project_id AS "projectId", user_id AS "userId", start_date AS "startDate", status,
       comment, (SELECT sum(hours) FROM timesheet_totals WHERE timesheet_id = id) AS hours
     FROM timesheets
     WHERE project_id = ANY($1) AND org_id = $2 AND ($3::uuid IS NULL OR user_id = $3)
     ORDER BY start_date`,
    [projects.map(({ id }) => id), orgId, userId],
  );
}

function selectWorkPackageMonths({ database, projects }: TeamScope) {
  return queryRows<MonthRange & { projectId: string }>(
    database,
    `SELECT DISTINCT project_id AS "projectId", start_month AS "startMonth", end_month AS "endMonth"
     FROM work_packages WHERE project_id = ANY($1)`,
    [projects.map(({ id }) => id)],
  );
}

function describeMonthTask(
  month: ProjectMonth,
  timesheet: TimesheetState | undefined,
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

function listMonthTasks(
  project: Project,
  timesheets: readonly TimesheetState[],
  workPackages: readonly MonthRange[],
  today: string,
): { month: ProjectMonth; task: DerivedTask }[] {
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
      return description
        ? [{ month, task: { ...description, projectId: project.id, target } }]
        : [];
    });
}

/** The user's own months that were returned, or have ended and are not submitted. */
export async function listTimesheetTasks(scope: TaskScope): Promise<DerivedTask[]> {
  const timesheets = await selectTimesheets(scope, scope.userId);
  const workPackages = await selectWorkPackageMonths(scope);
  return scope.projects.flatMap((project) =>
    listMonthTasks(
      project,
      timesheets.filter(({ projectId }) => projectId === project.id),
      workPackages.filter(({ projectId }) => projectId === project.id),
      scope.today,
    ).map(({ task }) => task),
  );
}

/** By user ID: the ended months for which each person of the organisation has an open task. */
export async function listLateTeamMonths(
  database: Queryable,
  project: Project,
  orgId: string,
  today: string,
): Promise<Map<string, ProjectMonth[]>> {
  const scope = { database, orgId, projects: [project] };
  const timesheets = await selectTimesheets(scope);
  const workPackages = await selectWorkPackageMonths(scope);
  const lateMonths = new Map<string, ProjectMonth[]>();
  for (const [userId, ownTimesheets] of groupBy(timesheets, (row) => row.userId)) {
    const months = listMonthTasks(project, ownTimesheets, workPackages, today).map(
      ({ month }) => month,
    );
    lateMonths.set(
      userId,
      months.filter(({ endDate }) => endDate < today),
    );
  }
  return lateMonths;
}
