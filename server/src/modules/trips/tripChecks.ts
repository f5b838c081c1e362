import { validateTripDates } from '@consorta/domain/tripRules';
import type { RequestContext } from '../../http/context';
import { ForbiddenError, RuleError } from '../../http/errors';
import type { ProjectMembership } from '../access/queries';
import { assertPeriodOpen } from '../periodLock/service';
import { selectTripReferences, type TripRow } from './queries';
import type { TripFields } from './schemas';

/** `currentTravellerIds` may stay on the trip after they have left the organisation. */
export async function assertValidTrip(
  context: RequestContext,
  membership: ProjectMembership,
  fields: TripFields,
  currentTravellerIds: readonly string[] = [],
): Promise<void> {
  if (membership.role === 'staff' && !fields.travellerIds.includes(membership.userId)) {
    const message = 'Include yourself. Only an administrator can record a trip for others.';
    throw new RuleError('CREATOR_NOT_TRAVELLER', message, 'travellerIds');
  }

  const references = await selectTripReferences(context.database, membership, fields);
  const dateMessage = validateTripDates(fields, references);
  if (dateMessage) {
    throw new RuleError('INVALID_INPUT', dateMessage, 'endDate');
  }
  if (fields.workPackageId && !references.hasWorkPackage) {
    throw new RuleError('INVALID_INPUT', 'Choose a work package of this project.', 'workPackageId');
  }
  const allowedIds = [...references.activeMemberIds, ...currentTravellerIds];
  if (!fields.travellerIds.every((userId) => allowedIds.includes(userId))) {
    const message = "Choose travellers from your organisation's staff.";
    throw new RuleError('INVALID_INPUT', message, 'travellerIds');
  }
  await assertPeriodOpen(context, membership.projectId, fields.endDate);
}

export function assertFilersRemain(trip: TripRow, travellerIds: readonly string[]): void {
  const removedFiler = trip.travellers.find(
    ({ userId, reportStatus }) =>
      (reportStatus === 'submitted' || reportStatus === 'approved') &&
      !travellerIds.includes(userId),
  );
  if (removedFiler) {
    const message = `${removedFiler.displayName} has submitted an expense report for this trip. It must be returned before they can be removed.`;
    throw new RuleError('TRAVELLER_HAS_REPORT', message, 'travellerIds');
  }
}

/** Whether the edit changes what an approver signed, and with it a statement's figures or rows. */
export function changesApprovedCosts(trip: TripRow, fields: TripFields): boolean {
  const hasApprovedReport = trip.travellers.some(({ reportStatus }) => reportStatus === 'approved');
  const isUnchanged =
    trip.destination === fields.destination &&
    trip.startDate === fields.startDate &&
    trip.endDate === fields.endDate &&
    trip.workPackageId === (fields.workPackageId ?? null);
  return hasApprovedReport && !isUnchanged;
}

export function assertMayChangeApprovedCosts({ role }: ProjectMembership): void {
  if (role === 'staff') {
    throw new ForbiddenError(
      'This trip has an approved expense report, so only an administrator can change its destination, dates or work package.',
    );
  }
}
