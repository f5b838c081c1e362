import { acquireLocks } from '../../database/locks';
import type { RequestContext } from '../../http/context';
import { ConflictError, ForbiddenError, RuleError } from '../../http/errors';
import { appendAuditEvent } from '../audit/auditLog';
import { findActiveMembership, findMember, insertMember, updateMember } from '../members/queries';
import { insertPartner, selectPartners } from '../partners/queries';
import { ensureAssignment } from '../partners/teamService';
import * as queries from './queries';
import type { Invite } from './schemas';
import { toAuditSubject } from './service';

function createCodeError(errorCode: string, message: string): RuleError {
  return new RuleError(errorCode, message, 'code');
}

async function requireOpenInvite({ database, now }: RequestContext, code: string): Promise<Invite> {
  const invite = await queries.findInviteByCode(database, code);
  if (!invite) {
    throw createCodeError('INVITE_UNKNOWN', 'No invite has this code. Check it and try again.');
  }
  if (invite.usedBy !== null) {
    throw createCodeError('INVITE_USED', 'This code has already been used. Ask for a new one.');
  }
  if (invite.isRevoked) {
    throw createCodeError('INVITE_REVOKED', 'This code was revoked. Ask for a new one.');
  }
  if (new Date(invite.expiresAt) <= now) {
    throw createCodeError('INVITE_EXPIRED', 'This code has expired. Ask for a new one.');
  }
  return invite;
}

async function assertCanJoinProject({ database, user }: RequestContext, projectId: string) {
  if (user.orgId !== null && !user.isAdministrator) {
    throw new ForbiddenError(
      'This code adds a whole organisation to a project. Pass it on to your administrator.',
    );
  }
  const partners = await selectPartners(database, projectId);
  if (partners.some(({ orgId }) => orgId === user.orgId)) {
    throw createCodeError('ALREADY_PARTNER', 'Your organisation is already in this project.');
  }
}

async function assertCanJoinOrganisation({ database, user }: RequestContext, invite: Invite) {
  if (user.orgId === invite.orgId) {
    return;
  }
  if (await findMember(database, invite.orgId, user.id)) {
    throw createCodeError(
      'MEMBER_DEACTIVATED',
      `Your access to ${invite.orgName} was deactivated, and a code cannot restore it. Ask an administrator there to reactivate you.`,
    );
  }
  if (user.orgId !== null && (await queries.isOrganisationInUse(database, user.orgId, user.id))) {
    throw createCodeError(
      'MEMBER_OF_OTHER_ORGANISATION',
      `This code is for staff of ${invite.orgName}, and you belong to another organisation. To join a project with your own organisation, ask its coordinator for a partner code.`,
    );
  }
}

/** The organisation was read before the locks were taken, and must still be the user's. */
async function assertMembershipUnchanged({ database, user }: RequestContext): Promise<void> {
  const membership = await findActiveMembership(database, user.id);
  if ((membership?.orgId ?? null) !== user.orgId) {
    throw new ConflictError('MEMBERSHIP_CHANGED', 'Your organisation has just changed. Try again.');
  }
}

async function joinProject(context: RequestContext, inviteId: string, projectId: string) {
  const { database, user } = context;
  if (user.orgId === null) {
    throw createCodeError(
      'ORGANISATION_REQUIRED',
      'This code adds an organisation to a project. Create your organisation first.',
    );
  }
  const { number } = await insertPartner(database, projectId, user.orgId);
  await queries.markInviteUsed(database, inviteId, user.orgId);
  await appendAuditEvent(context, {
    entityType: 'partner',
    entityId: `${projectId}/${user.orgId}`,
    action: 'created',
    projectId,
    orgId: user.orgId,
    newValues: { number },
  });
}

/** Its invites are revoked too, so that nobody joins an organisation without an administrator. */
async function leaveUnusedOrganisation(context: RequestContext, orgId: string): Promise<void> {
  const { database, user, now } = context;
  await updateMember(database, orgId, { userId: user.id, isAdministrator: false, isActive: false });
  await queries.revokeInvites(database, orgId, now);
  await appendAuditEvent(context, {
    entityType: 'member',
    entityId: `${orgId}/${user.id}`,
    action: 'left',
    orgId,
    oldValues: { isAdministrator: true, isActive: true },
    newValues: { isAdministrator: false, isActive: false },
  });
}

async function joinOrganisation(context: RequestContext, { orgId, projectId }: Invite) {
  const { database, user } = context;
  if (user.orgId !== orgId) {
    if (user.orgId !== null) {
      await leaveUnusedOrganisation(context, user.orgId);
    }
    await insertMember(database, orgId, user.id);
    await appendAuditEvent(context, {
      entityType: 'member',
      entityId: `${orgId}/${user.id}`,
      action: 'created',
      orgId,
      newValues: { isAdministrator: false, isActive: true },
    });
  }
  if (projectId !== null) {
    await ensureAssignment(context, { projectId, orgId, userId: user.id });
  }
}

/** Refuses what acceptInvite refuses, except a partner code from a user with no organisation yet. */
export async function previewInvite(context: RequestContext, code: string): Promise<Invite> {
  const invite = await requireOpenInvite(context, code);
  if (invite.kind === 'partner' && invite.projectId !== null) {
    await assertCanJoinProject(context, invite.projectId);
  } else {
    await assertCanJoinOrganisation(context, invite);
  }
  return invite;
}

export async function acceptInvite(context: RequestContext, code: string): Promise<Invite> {
  const { database, user } = context;
  const { kind, orgId, projectId } = await requireOpenInvite(context, code);
  const projectIds = projectId === null ? [] : [projectId];
  await acquireLocks(database, {
    orgIds: user.orgId === null ? [orgId] : [orgId, user.orgId],
    ...(kind === 'partner'
      ? { exclusiveProjectIds: projectIds }
      : { sharedProjectIds: projectIds }),
    userIds: [user.id],
  });

  await assertMembershipUnchanged(context);
  // Read again under the locks: another request may have used or revoked the code.
  const invite = await previewInvite(context, code);
  if (kind === 'partner' && projectId !== null) {
    await joinProject(context, invite.id, projectId);
  } else {
    await joinOrganisation(context, invite);
  }
  await appendAuditEvent(context, { ...toAuditSubject(invite), action: 'accepted' });
  return { ...invite, usedBy: kind === 'partner' ? user.orgId : null };
}
