import { ALL_DATES } from '@consorta/domain/dateRange';
import { acquireLocks } from '../../database/locks';
import type { RequestContext } from '../../http/context';
import { assertCurrentVersion, ForbiddenError, NotFoundError, RuleError } from '../../http/errors';
import { requireProjectRole } from '../access/service';
import { appendAuditEvent } from '../audit/auditLog';
import { invalidateStatements } from '../periodLock/service';
import * as queries from './queries';
import type { Partner, PartnerChanges, PartnerDetails, PartnerKey } from './schemas';

function getDetails({
  number,
  kind,
  fundingRate,
  pic,
  personnelCostMethod,
}: Partner): PartnerDetails {
  return { number, kind, fundingRate, pic, personnelCostMethod };
}

async function requirePartner({ database }: RequestContext, { projectId, orgId }: PartnerKey) {
  const partners = await queries.selectPartners(database, projectId);
  const partner = partners.find((item) => item.orgId === orgId);
  if (!partner) {
    throw new NotFoundError('partner');
  }
  return partner;
}

async function authoriseChanges(
  context: RequestContext,
  { projectId, orgId }: PartnerKey,
  changes: PartnerChanges,
): Promise<void> {
  const hasCoordinatorFields = 'number' in changes || 'kind' in changes || 'fundingRate' in changes;
  const hasPartnerFields = 'pic' in changes || 'personnelCostMethod' in changes;
  const minimumRole = hasCoordinatorFields ? 'coordinator' : 'partnerAdmin';
  const membership = await requireProjectRole(context, projectId, minimumRole);
  if (hasPartnerFields && membership.orgId !== orgId) {
    throw new ForbiddenError(
      'Only this partner’s administrators can set its PIC and its personnel cost method.',
    );
  }
}

async function assertChangesAllowed(
  { database }: RequestContext,
  key: PartnerKey,
  partner: Partner,
  { kind, personnelCostMethod }: PartnerDetails,
): Promise<void> {
  if (partner.isMethodFixed && personnelCostMethod !== partner.personnelCostMethod) {
    const message = 'A period has been submitted with this method, so it can no longer be changed.';
    throw new RuleError('METHOD_FIXED', message, 'personnelCostMethod');
  }
  if (kind !== 'associated' || partner.kind === 'associated') {
    return;
  }
  if (partner.isCoordinator) {
    throw new RuleError('INVALID_INPUT', 'The coordinator is always a beneficiary.', 'kind');
  }
  if (await queries.hasCosts(database, key)) {
    const message = `${partner.shortName} has recorded hours or costs, so it has to stay a beneficiary.`;
    throw new RuleError('PARTNER_HAS_COSTS', message, 'kind');
  }
}

/** Undefined when the change affects nothing that a snapshot holds. */
function findInvalidationReason(oldValues: PartnerDetails, newValues: PartnerDetails) {
  if (oldValues.personnelCostMethod !== newValues.personnelCostMethod) {
    return 'The personnel cost method was changed.';
  }
  if (oldValues.fundingRate !== newValues.fundingRate) {
    return 'The funding rate was changed.';
  }
  if (oldValues.pic !== newValues.pic) {
    return 'The PIC was changed.';
  }
  return oldValues.kind === newValues.kind ? undefined : 'Your role in the project was changed.';
}

export async function listPartners(context: RequestContext, projectId: string): Promise<Partner[]> {
  await requireProjectRole(context, projectId, 'staff');
  return queries.selectPartners(context.database, projectId);
}

export async function updatePartner(
  context: RequestContext,
  key: PartnerKey,
  { version, ...changes }: PartnerChanges,
): Promise<Partner> {
  await authoriseChanges(context, key, changes);
  await acquireLocks(context.database, { exclusiveProjectIds: [key.projectId] });
  const oldPartner = await requirePartner(context, key);
  assertCurrentVersion('partner', oldPartner.version, version ?? oldPartner.version);
  const oldValues = getDetails(oldPartner);
  await assertChangesAllowed(context, key, oldPartner, { ...oldValues, ...changes });

  await queries.updatePartner(context.database, key, { ...oldValues, ...changes });
  const newPartner = await requirePartner(context, key);
  const newValues = getDetails(newPartner);
  if (newPartner.version !== oldPartner.version) {
    const entityId = `${key.projectId}/${key.orgId}`;
    const event = { entityType: 'partner', entityId, action: 'updated', oldValues, newValues };
    await appendAuditEvent(context, { ...key, ...event });
  }
  const reason = findInvalidationReason(oldValues, newValues);
  if (reason) {
    await invalidateStatements(context, { ...key, ...ALL_DATES }, reason);
  }
  return newPartner;
}
