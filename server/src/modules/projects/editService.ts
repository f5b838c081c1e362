import { isMonthInRange } from '@consorta/domain/planRules';
import { getMonthNumberOfDate, getProjectMonth, listProjectMonths } from '../../calendar';
import { acquireLocks } from '../../database/locks';
import type { Queryable } from '../../database/query';
import { groupBy } from '../../groupBy';
import type { RequestContext } from '../../http/context';
import { assertCurrentVersion, RuleError } from '../../http/errors';
import { requireProjectRole } from '../access/service';
import { appendAuditEvent } from '../audit/auditLog';
import { invalidateStatements } from '../periodLock/service';
import * as queries from './editQueries';
import { assertNoRecords, describeRecord } from './planChecks';
import { replacePeriods } from './queries';
import type { Project, ProjectPlan, ProjectUpdate, ReportingPeriod } from './schemas';
import { getProject, toProjectPlan } from './service';

function getCurrentPlan(project: Project): ProjectPlan {
  const { acronym, title, grantNumber, startDate, durationMonths, periodEndMonths } = project;
  return { acronym, title, grantNumber, startDate, durationMonths, periodEndMonths };
}

/** The periods that `plan` moves, resizes or removes. */
function listChangedPeriods(project: Project, plan: ProjectPlan): ReportingPeriod[] {
  return project.periods.filter(
    ({ index, startMonth, endMonth }) =>
      plan.startDate !== project.startDate ||
      plan.periodEndMonths[index - 1] !== endMonth ||
      (plan.periodEndMonths[index - 2] ?? 0) + 1 !== startMonth,
  );
}

async function assertSubmittedPeriodsUnchanged(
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

async function assertAdjustmentsKeepPeriod(
  database: Queryable,
  projectId: string,
  { periodEndMonths }: ProjectPlan,
): Promise<void> {
  const rows = await queries.selectAdjustmentsAfterPeriod(
    database,
    projectId,
    periodEndMonths.length,
  );
  assertNoRecords(
    rows.map(({ orgShortName, index }) => `those of ${orgShortName} in period ${index}`),
    'RECORDS_OUT_OF_RANGE',
    'These adjustments are claimed in a period that would be removed',
  );
}

async function assertRecordsStayInRange(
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

/**
 * Replaces the periods, and returns the IDs of those that gained or lost a claimed trip. A trip that
 * ends after the project counts in the last period, so it can move between periods that stay as they are.
 */
async function replacePeriodsAndTrackTrips(
  database: Queryable,
  { id: projectId, coordinatorOrgId }: Project,
  plan: ProjectPlan,
): Promise<string[]> {
  const oldTrips = await queries.selectClaimedTrips(database, projectId);
  await replacePeriods(database, projectId, plan);
  const newTrips = await queries.selectClaimedTrips(database, projectId);

  const oldPeriodIds = new Map(oldTrips.map(({ tripId, periodId }) => [tripId, periodId]));
  const movedTripIds = new Set(
    newTrips
      .filter(({ tripId, periodId }) => oldPeriodIds.get(tripId) !== periodId)
      .map(({ tripId }) => tripId),
  );
  const movedTrips = [...oldTrips, ...newTrips].filter(({ tripId }) => movedTripIds.has(tripId));
  const submittedPeriods = await queries.selectEverSubmittedPeriods(database, projectId);
  assertNoRecords(
    movedTrips
      .filter(({ periodId }) => submittedPeriods.some(({ id }) => id === periodId))
      .map((trip) => describeRecord(trip, coordinatorOrgId)),
    'PERIOD_LOCKED',
    'These approved expenses would move into or out of a submitted period',
  );
  return movedTrips.map(({ periodId }) => periodId);
}

export async function updateProject(
  context: RequestContext,
  projectId: string,
  { version, ...input }: ProjectUpdate,
): Promise<Project> {
  const { database, now } = context;
  const { orgId } = await requireProjectRole(context, projectId, 'coordinator');
  const plan = toProjectPlan(input, now);
  await acquireLocks(database, { exclusiveProjectIds: [projectId] });
  const project = await getProject(context, projectId);
  assertCurrentVersion('project', project.version, version);
  await assertSubmittedPeriodsUnchanged(database, project, plan);
  // Checking the hours and tracking the trips reads all of them, which a new title does not need.
  const changedPeriods = listChangedPeriods(project, plan);
  const hasNewDates = changedPeriods.length > 0 || plan.durationMonths !== project.durationMonths;
  if (hasNewDates) {
    await assertRecordsStayInRange(database, project, plan);
  }
  await assertAdjustmentsKeepPeriod(database, projectId, plan);

  const months = listProjectMonths(plan.startDate, plan.durationMonths);
  const timesheets = await queries.deleteEmptyTimesheetsOutsideMonths(database, projectId, months);
  await queries.updateProject(database, projectId, plan);
  const changedPeriodIds = [
    ...changedPeriods.map(({ id }) => id),
    ...(hasNewDates ? await replacePeriodsAndTrackTrips(database, project, plan) : []),
  ];
  await appendAuditEvent(context, {
    entityType: 'project',
    entityId: projectId,
    action: 'updated',
    projectId,
    orgId,
    oldValues: getCurrentPlan(project),
    newValues: { ...plan, deletedEmptyTimesheetIds: timesheets.map(({ id }) => id) },
  });
  for (const scope of await queries.selectReadyStatements(database, changedPeriodIds)) {
    await invalidateStatements(
      context,
      { ...scope, projectId },
      'The coordinator changed the dates of the reporting periods.',
    );
  }
  return getProject(context, projectId);
}

export async function deleteProject(context: RequestContext, projectId: string): Promise<void> {
  const { database } = context;
  const { orgId } = await requireProjectRole(context, projectId, 'coordinator');
  await acquireLocks(database, { orgIds: [orgId], exclusiveProjectIds: [projectId] });
  const project = await getProject(context, projectId);
  const [submittedPeriod] = await queries.selectEverSubmittedPeriods(database, projectId);
  if (submittedPeriod) {
    throw new RuleError(
      'PERIOD_LOCKED',
      `Period ${submittedPeriod.index} has been submitted, so ${project.acronym} must be kept for audits.`,
    );
  }
  const partners = await queries.selectOtherPartnersWithRecords(database, projectId, orgId);
  assertNoRecords(
    partners.map(({ shortName }) => shortName),
    'PROJECT_IN_USE',
    `${project.acronym} cannot be deleted, because other partners have records in it`,
  );

  await queries.deleteProject(database, projectId);
  await appendAuditEvent(context, {
    entityType: 'project',
    entityId: projectId,
    action: 'deleted',
    projectId,
    orgId,
    oldValues: getCurrentPlan(project),
  });
}
