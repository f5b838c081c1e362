import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
} from '@consorta/domain/inviteCode';
import { randomInt } from 'node:crypto';
import { acquireLocks } from '../../database/locks';
import type { RequestContext } from '../../http/context';
import { NotFoundError, RuleError } from '../../http/errors';
import { requireAdministrator, requireProjectRole } from '../access/service';
import { appendAuditEvent } from '../audit/auditLog';
import * as queries from './queries';
import type { Invite } from './schemas';

const INVITE_LIFETIME_MS = INVITE_LIFETIME_DAYS * 24 * 60 * 60 * 1000;

function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

/** The audit log refers to an invite by its ID, and never holds its code. */
export function toAuditSubject({ id, orgId, projectId }: Invite) {
  return { entityType: 'invite', entityId: id, orgId, projectId: projectId ?? undefined };
}

async function createInvite(context: RequestContext, scope: queries.InviteScope): Promise<Invite> {
  const { database, now } = context;
  const { kind, orgId, projectId } = scope;
  await acquireLocks(database, { orgIds: [orgId], sharedProjectIds: projectId ? [projectId] : [] });
  if (projectId) {
    // Checked under the lock, so that the project cannot be deleted before the write.
    const minimumRole = kind === 'partner' ? 'coordinator' : 'partnerAdmin';
    await requireProjectRole(context, projectId, minimumRole);
  }

  const expiresAt = new Date(now.getTime() + INVITE_LIFETIME_MS);
  let invite: Invite | undefined;
  while (!invite) {
    invite = await queries.insertInvite(database, scope, generateInviteCode(), expiresAt);
  }
  await appendAuditEvent(context, {
    ...toAuditSubject(invite),
    action: 'created',
    newValues: { kind, expiresAt },
  });
  return invite;
}

export function createPartnerInvite(context: RequestContext, projectId: string): Promise<Invite> {
  const orgId = requireAdministrator(context);
  return createInvite(context, { kind: 'partner', orgId, projectId });
}

export function createStaffInvite(
  context: RequestContext,
  orgId: string,
  projectId: string | null = null,
): Promise<Invite> {
  requireAdministrator(context, orgId);
  return createInvite(context, { kind: 'staff', orgId, projectId });
}

export async function listPartnerInvites(
  context: RequestContext,
  projectId: string,
): Promise<Invite[]> {
  const { orgId } = await requireProjectRole(context, projectId, 'coordinator');
  const scope = { kind: 'partner' as const, orgId, projectId };
  return queries.selectOpenInvites(context.database, scope, context.now);
}

export function listStaffInvites(context: RequestContext, orgId: string): Promise<Invite[]> {
  requireAdministrator(context, orgId);
  const scope = { kind: 'staff' as const, orgId, projectId: null };
  return queries.selectOpenInvites(context.database, scope, context.now);
}

export async function revokeInvite(context: RequestContext, inviteId: string): Promise<void> {
  const { database, now } = context;
  const orgId = requireAdministrator(context);
  await acquireLocks(database, { orgIds: [orgId] });
  const invite = await queries.findInvite(database, inviteId);
  if (!invite) {
    throw new NotFoundError('invite');
  }
  requireAdministrator(context, invite.orgId);
  if (invite.usedBy !== null) {
    throw new RuleError('INVITE_USED', 'A partner has already joined with this code.');
  }
  if (!invite.isRevoked) {
    await queries.revokeInvites(database, orgId, now, inviteId);
    await appendAuditEvent(context, { ...toAuditSubject(invite), action: 'revoked' });
  }
}
