import { randomUUID } from 'node:crypto';
import { acquireLocks } from '../../database/locks';
import type { RequestContext } from '../../http/context';
import { assertCurrentVersion, ForbiddenError, RuleError } from '../../http/errors';
import type { ProjectMembership } from '../access/queries';
import { requireProjectRole } from '../access/service';
import { appendAuditEvent, type AuditEvent } from '../audit/auditLog';
import { selectOwnReports } from '../expenseReports/queries';
import type { ExpenseReport } from '../expenseReports/schemas';
import { assertClaimsCosts } from '../partners/beneficiaryGuard';
import * as queries from './queries';
import type { Trip, TripFields, TripInput, TripUpdate } from './schemas';
import {
  invalidateTripStatement,
  isTraveller,
  lockOpenTrip,
  requireTrip,
  requireTripAccess,
  type TripAccess,
} from './tripAccess';
import {
  assertFilersRemain,
  assertMayChangeApprovedCosts,
  assertValidTrip,
  changesApprovedCosts,
} from './tripChecks';

function canEditTrip({ trip, membership: { role, userId } }: TripAccess): boolean {
  return role !== 'staff' || (trip.createdBy === userId && isTraveller(trip, userId));
}

function assertCanEditTrip(access: TripAccess): void {
  if (!canEditTrip(access)) {
    throw new ForbiddenError(
      'Only an administrator or the person who added this trip can change it.',
    );
  }
}

function toTripFields(trip: queries.TripRow): TripFields {
  const { destination, purpose, startDate, endDate, workPackageId, travellers } = trip;
  const travellerIds = travellers.map((traveller) => traveller.userId);
  return { destination, purpose, startDate, endDate, workPackageId, travellerIds };
}

function toTrip({ trip, membership }: TripAccess, ownReports: readonly ExpenseReport[]): Trip {
  return {
    ...trip,
    travellerIds: toTripFields(trip).travellerIds,
    travellers: trip.travellers.map(({ userId, displayName, reportStatus, report }) => ({
      userId,
      displayName,
      reportStatus,
      report: membership.canApprove || userId === membership.userId ? report : null,
    })),
    canEdit: canEditTrip({ trip, membership }),
    ownReport: ownReports.find((report) => report.tripId === trip.id) ?? null,
  };
}

function appendTripEvent(
  context: RequestContext,
  { projectId, orgId }: ProjectMembership,
  tripId: string,
  event: Pick<AuditEvent, 'action' | 'oldValues' | 'newValues'>,
): Promise<void> {
  return appendAuditEvent(context, {
    entityType: 'trip',
    entityId: tripId,
    projectId,
    orgId,
    ...event,
  });
}

export async function listTrips(context: RequestContext, projectId: string): Promise<Trip[]> {
  const membership = await requireProjectRole(context, projectId, 'staff');
  const trips = await queries.selectTrips(context.database, membership);
  const ownReports = await selectOwnReports(context.database, membership);
  return trips.map((trip) => toTrip({ trip, membership }, ownReports));
}

export async function getTrip(context: RequestContext, tripId: string): Promise<Trip> {
  const access = await requireTripAccess(context, tripId);
  return toTrip(access, await selectOwnReports(context.database, access.membership, tripId));
}

export async function createTrip(
  context: RequestContext,
  projectId: string,
  { id: tripId = randomUUID(), ...fields }: TripInput,
): Promise<Trip> {
  const { database } = context;
  const { travellerIds } = fields;
  await requireProjectRole(context, projectId, 'staff');
  await acquireLocks(database, { sharedProjectIds: [projectId] });
  // The partner may have been removed while this request waited for the lock.
  const membership = await requireProjectRole(context, projectId, 'staff');
  await assertClaimsCosts(context, membership);
  await assertValidTrip(context, membership, fields);

  if (!(await queries.insertTrip(database, membership, tripId, fields))) {
    throw new RuleError('ID_IN_USE', 'This trip was already saved.');
  }
  const assignments = await queries.replaceTravellers(database, membership, tripId, travellerIds);
  await appendTripEvent(context, membership, tripId, {
    action: 'created',
    newValues: { ...fields, assignments },
  });
  return getTrip(context, tripId);
}

export async function updateTrip(
  context: RequestContext,
  tripId: string,
  { version, ...fields }: TripUpdate,
): Promise<Trip> {
  const { database } = context;
  const { travellerIds } = fields;
  const { trip, membership } = await lockOpenTrip(context, tripId);
  const oldValues = toTripFields(trip);
  assertCanEditTrip({ trip, membership });
  assertCurrentVersion('trip', trip.version, version);
  await assertValidTrip(context, membership, fields, oldValues.travellerIds);
  assertFilersRemain(trip, travellerIds);
  const affectsStatements = changesApprovedCosts(trip, fields);
  if (affectsStatements) {
    assertMayChangeApprovedCosts(membership);
  }

  await queries.updateTrip(database, tripId, fields);
  const assignments = await queries.replaceTravellers(database, membership, tripId, travellerIds);
  await appendTripEvent(context, membership, tripId, {
    action: 'updated',
    oldValues,
    newValues: { ...fields, assignments },
  });
  if (affectsStatements) {
    const reason = 'A trip with an approved expense report was changed.';
    await invalidateTripStatement(context, trip, reason);
    await invalidateTripStatement(context, await requireTrip(context, tripId), reason);
  }
  return getTrip(context, tripId);
}

export async function deleteTrip(context: RequestContext, tripId: string): Promise<void> {
  const { trip, membership } = await lockOpenTrip(context, tripId);
  assertCanEditTrip({ trip, membership });
  if (!(await queries.deleteTripWithoutReports(context.database, tripId))) {
    const message =
      'A traveller, or someone who was removed from this trip, has an expense report for it, so it cannot be deleted.';
    throw new RuleError('TRIP_HAS_REPORTS', message);
  }
  await appendTripEvent(context, membership, tripId, {
    action: 'deleted',
    oldValues: toTripFields(trip),
  });
}
