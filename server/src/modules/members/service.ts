import { acquireLocks } from '../../database/locks';
import type { RequestContext } from '../../http/context';
import { NotFoundError, RuleError } from '../../http/errors';
import { selectAdministrators } from '../access/queries';
import { requireAdministrator, requireMember } from '../access/service';
import { appendAuditEvent } from '../audit/auditLog';
import * as queries from './queries';
import type { Member, MemberUpdate } from './schemas';

async function assertAdministratorRemains(
  { database }: RequestContext,
  orgId: string,
  member: Member,
): Promise<void> {
  if (member.isAdministrator) {
    return;
  }
  const administrators = await selectAdministrators(database, orgId);
  if (administrators.every(({ userId }) => userId === member.userId)) {
    throw new RuleError(
      'LAST_ADMINISTRATOR',
      'An organisation needs an administrator. Make someone else an administrator first.',
    );
  }
}

export function listMembers(context: RequestContext, orgId: string): Promise<Member[]> {
  return queries.selectMembers(context.database, requireMember(context, orgId));
}

export async function updateMember(
  context: RequestContext,
  orgId: string,
  userId: string,
  input: MemberUpdate,
): Promise<Member> {
  const { database } = context;
  requireAdministrator(context, orgId);
  await acquireLocks(database, { orgIds: [orgId], userIds: [userId] });
  const previousMember = await queries.findMember(database, orgId, userId);
  if (!previousMember) {
    throw new NotFoundError('member');
  }

  const { isActive, isAdministrator } = { ...previousMember, ...input };
  // Deactivation ends the role, so that reactivation never restores access to pay by itself.
  const member = { ...previousMember, isActive, isAdministrator: isAdministrator && isActive };
  await assertAdministratorRemains(context, orgId, member);
  const isReactivation = member.isActive && !previousMember.isActive;
  if (isReactivation && (await queries.findActiveMembership(database, userId))) {
    throw new RuleError(
      'MEMBER_OF_OTHER_ORGANISATION',
      'This person now belongs to another organisation, and must be deactivated there first.',
    );
  }

  await queries.updateMember(database, orgId, member);
  await appendAuditEvent(context, {
    entityType: 'member',
    entityId: `${orgId}/${userId}`,
    action: 'updated',
    orgId,
    oldValues: {
      isAdministrator: previousMember.isAdministrator,
      isActive: previousMember.isActive,
    },
    newValues: { isAdministrator: member.isAdministrator, isActive: member.isActive },
  });
  return member;
}
