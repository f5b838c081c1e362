import { acquireLocks } from '../../database/locks';
import type { RequestContext } from '../../http/context';
import { assertCurrentVersion, RuleError } from '../../http/errors';
import { requireAdministrator } from '../access/service';
import { appendAuditEvent } from '../audit/auditLog';
import * as queries from './queries';
import type { Organisation, OrganisationInput, OrganisationUpdate } from './schemas';

export async function createOrganisation(
  context: RequestContext,
  input: OrganisationInput,
): Promise<Organisation> {
  const { database, user } = context;
  await acquireLocks(database, { userIds: [user.id] });
  const organisation = await queries.insertOrganisation(database, input);
  if (!(await queries.insertFirstAdministrator(database, organisation.id, user.id))) {
    throw new RuleError('ALREADY_MEMBER', 'You already belong to an organisation.');
  }
  await appendAuditEvent(context, {
    entityType: 'organisation',
    entityId: organisation.id,
    action: 'created',
    orgId: organisation.id,
    newValues: organisation,
  });
  return organisation;
}

export async function updateOrganisation(
  context: RequestContext,
  orgId: string,
  input: OrganisationUpdate,
): Promise<Organisation> {
  const { database } = context;
  requireAdministrator(context, orgId);
  await acquireLocks(database, { orgIds: [orgId] });
  const previousOrganisation = await queries.selectOrganisation(database, orgId);
  assertCurrentVersion('organisation', previousOrganisation.version, input.version);

  const organisation = await queries.updateOrganisation(database, orgId, input);
  await appendAuditEvent(context, {
    entityType: 'organisation',
    entityId: orgId,
    action: 'updated',
    orgId,
    oldValues: previousOrganisation,
    newValues: organisation,
  });
  return organisation;
}
