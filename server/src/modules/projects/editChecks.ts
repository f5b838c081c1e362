import { isMonthInRange } from '@consorta/domain/planRules';
import { getMonthNumberOfDate, getProjectMonth } from '../../calendar';
import type { Queryable } from '../../database/query';
import { groupBy } from '../../groupBy';
import { RuleError } from '../../http/errors';
import * as queries from './editQueries';
import { assertNoRecords, describeRecord } from './planChecks';
import type { Project, ProjectPlan, ReportingPeriod } from './schemas';

/** The periods that `plan` moves, resizes or removes. */
export function listChangedPeriods(project: Project, plan: ProjectPlan): ReportingPeriod[] {
  return project.periods.filter(
    ({ index, startMonth, endMonth }) =>
      plan.startDate !== project.startDate ||
      plan.periodEndMonths[index - 1] !== endMonth ||
      (plan.periodEndMonths[index - 2] ?? 0) + 1 !== startMonth,
  );
}

export async function assertSubmittedPeriodsUnchanged(
  database: Queryable,
  project: Project,
  plan: ProjectPlan,
): Promise<void> {
  const submittedPeriods = await queries.selectEverSubmittedPeriods(database, project.id);
  const period = listChangedPeriods(project, plan).find((changedPeriod) =>
    submittedPeriods.some(({ id }) => id === changedPeriod.id),
  );
  if (period) {
    const isStartMoved = plan.startDate !== project.startDate;
    const requirement = isStartMoved
      ? 'the start date cannot change'
      : `it must still end in month ${period.endMonth}`;
    throw new RuleError(
      'PERIOD_LOCKED',
      `Period ${period.index} has been submitted, so ${requirement}.`,
      isStartMoved ? 'startDate' : 'periodEndMonths',
    );
  }
}

/** Returning a ready statement first tells its partner, whose signature would otherwise be lost. */
export async function assertRemovedPeriodsUnused(
  database: Queryable,
  project: Project,
  plan: ProjectPlan,
): Promise<void> {
  const removedPeriodIds = project.periods.slice(plan.periodEndMonths.length).map(({ id }) => id);
  const adjustments = await queries.selectAdjustingPartners(database, removedPeriodIds);
  assertNoRecords(
    adjustments.map(({ orgShortName, index }) => `those of ${orgShortName} in period ${index}`),
    'RECORDS_OUT_OF_RANGE',
    'These adjustments are claimed in a period that would be removed',
  );
  const statements = await queries.selectReadyStatements(database, removedPeriodIds);
  assertNoRecords(
    statements.map(({ orgShortName, index }) => `${orgShortName} in period ${index}`),
    'RECORDS_OUT_OF_RANGE',
    'Return these ready statements before you remove their period',
  );
}

export async function assertRecordsStayInRange(
  database: Queryable,
  { id: projectId, coordinatorOrgId }: Project,
  { startDate, durationMonths }: ProjectPlan,
): Promise<void> {
  const { endDate } = getProjectMonth(startDate, durationMonths);
  const rows = await queries.selectRecordedHours(database, projectId);
  const hours = [...groupBy(rows, (row) => row.date)].flatMap(([date, dateRows]) => {
    const month = getProjectMonth(startDate, getMonthNumberOfDate(startDate, date));
    return dateRows.map((row) => ({ ...row, month }));
  });
  const costs = await queries.selectCostsOutsideDates(database, projectId, { startDate, endDate });
  const planItems = await queries.selectPlanItemsAfterMonth(database, projectId, durationMonths);
  const describeRecords = (records: typeof costs) =>
    records.map((record) => describeRecord(record, coordinatorOrgId));

  assertNoRecords(
    [
      ...describeRecords(hours.filter((row) => row.endDate < startDate || row.date > endDate)),
      ...describeRecords(costs),
      ...planItems.map(({ name, month }) => `${name} (month ${month})`),
    ],
    'RECORDS_OUT_OF_RANGE',
    'These records would be outside the project',
  );
  // A timesheet is signed as a whole, so its hours are never regrouped into other months.
  assertNoRecords(
    describeRecords(
      hours.filter(
        ({ month, ...row }) => month.startDate !== row.date || month.endDate !== row.endDate,
      ),
    ),
    'RECORDS_OUT_OF_RANGE',
    'Project months would start on another day, which would split these timesheets',
  );
  assertNoRecords(
    describeRecords(hours.filter((row) => !isMonthInRange(row.month.number, row))),
    'RECORDS_OUT_OF_RANGE',
    'Work packages move with the start date, and would no longer cover these records',
  );
}
