import { listProjectMonths } from '../../calendar';
import { acquireLocks } from '../../database/locks';
import type { Queryable } from '../../database/query';
import type { RequestContext } from '../../http/context';
import { assertCurrentVersion, RuleError } from '../../http/errors';
import { requireProjectRole } from '../access/service';
import { appendAuditEvent } from '../audit/auditLog';
import { invalidateStatements } from '../periodLock/service';
import {
  assertRecordsStayInRange,
  assertRemovedPeriodsUnused,
  assertSubmittedPeriodsUnchanged,
  listChangedPeriods,
} from './editChecks';
import * as queries from './editQueries';
import { assertNoRecords, describeRecord } from './planChecks';
import { replacePeriods } from './queries';
import type { Project, ProjectPlan, ProjectUpdate } from './schemas';
import { getProject, toProjectPlan } from './service';

function getCurrentPlan(project: Project): ProjectPlan {
  const { acronym, title, grantNumber, startDate, durationMonths, periodEndMonths } = project;
  return { acronym, title, grantNumber, startDate, durationMonths, periodEndMonths };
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
  const oldTrips = await queries.selectTripPeriods(database, projectId);
  await replacePeriods(database, projectId, plan);
  const newTrips = await queries.selectTripPeriods(database, projectId);
  const oldPeriodIds = new Map(oldTrips.map(({ id, periodId }) => [id, periodId]));
  const movedTrips = newTrips
    .map((trip) => ({ ...trip, oldPeriodId: oldPeriodIds.get(trip.id) ?? trip.periodId }))
    .filter(({ periodId, oldPeriodId }) => periodId !== oldPeriodId);

  const submittedPeriods = await queries.selectEverSubmittedPeriods(database, projectId);
  const isSubmitted = (periodId: string) => submittedPeriods.some(({ id }) => id === periodId);
  // Entering would lock the trip's expenses unclaimed. Leaving would claim the approved ones twice.
  assertNoRecords(
    movedTrips
      .filter(
        (trip) => isSubmitted(trip.periodId) || (trip.isClaimed && isSubmitted(trip.oldPeriodId)),
      )
      .map((trip) => describeRecord(trip, coordinatorOrgId)),
    'PERIOD_LOCKED',
    'These trips would move into or out of a submitted period',
  );
  return movedTrips
    .filter(({ isClaimed }) => isClaimed)
    .flatMap(({ periodId, oldPeriodId }) => [periodId, oldPeriodId]);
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
    await assertRemovedPeriodsUnused(database, project, plan);
  }

  const months = listProjectMonths(plan.startDate, plan.durationMonths);
  const timesheets = hasNewDates
    ? await queries.deleteEmptyTimesheetsOutsideMonths(database, projectId, months)
    : [];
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
  for (const statement of await queries.selectReadyStatements(database, changedPeriodIds)) {
    await invalidateStatements(
      context,
      { ...statement, projectId },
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
    partners.map(({ shortName, recordKinds }) => `${shortName} (${recordKinds.join(', ')})`),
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
