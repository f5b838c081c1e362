import { acquireLocks } from '../../database/locks';
import type { RequestContext } from '../../http/context';
import { NotFoundError } from '../../http/errors';
import type { ProjectMembership } from '../access/queries';
import { requireMember, requireProjectRole } from '../access/service';
import { assertPeriodOpen, invalidateStatements } from '../periodLock/service';
import { findTrip, lockTripRow, type TripRow } from './queries';

export interface TripAccess {
  trip: TripRow;
  membership: ProjectMembership;
}

export async function requireTrip({ database }: RequestContext, tripId: string): Promise<TripRow> {
  const trip = await findTrip(database, tripId);
  if (!trip) {
    throw new NotFoundError('trip');
  }
  return trip;
}

/** A trip is visible to its own organisation's members of the project. */
export async function requireTripAccess(
  context: RequestContext,
  tripId: string,
): Promise<TripAccess> {
  const trip = await requireTrip(context, tripId);
  requireMember(context, trip.orgId);
  return { trip, membership: await requireProjectRole(context, trip.projectId, 'staff') };
}

/**
 * Starts every write to a trip or its reports, and returns the trip as it is under the locks. The
 * row lock keeps the removal of a traveller from racing with that traveller's submission.
 */
export async function lockOpenTrip(context: RequestContext, tripId: string): Promise<TripAccess> {
  const { membership } = await requireTripAccess(context, tripId);
  await acquireLocks(context.database, { sharedProjectIds: [membership.projectId] });
  await lockTripRow(context.database, tripId);
  const trip = await requireTrip(context, tripId);
  await assertPeriodOpen(context, trip.projectId, trip.endDate);
  return { trip, membership };
}

export function isTraveller(trip: TripRow, userId: string): boolean {
  return trip.travellers.some((traveller) => traveller.userId === userId);
}

/** Goes by the trip's period, because its end date can lie outside the project. */
export function invalidateTripStatement(
  context: RequestContext,
  { orgId, projectId, periodStartDate }: TripRow,
  reason: string,
): Promise<void> {
  const scope = { orgId, projectId, startDate: periodStartDate, endDate: periodStartDate };
  return invalidateStatements(context, scope, reason);
}
