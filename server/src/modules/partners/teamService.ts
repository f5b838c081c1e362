import { acquireLocks } from '../../database/locks';
import type { RequestContext } from '../../http/context';
import { NotFoundError, RuleError } from '../../http/errors';
import { requireAdministrator, requireProjectRole } from '../access/service';
import { appendAuditEvent } from '../audit/auditLog';
import { findMember } from '../members/queries';
import type { AssignmentInput, TeamMember } from './schemas';
import * as queries from './teamQueries';

function toAuditSubject({ projectId, orgId, userId }: queries.AssignmentKey) {
  return { entityType: 'assignment', entityId: `${projectId}/${userId}`, projectId, orgId };
}

/** Authorises a change to the team, takes its locks and returns the member concerned. */
async function beginTeamChange(context: RequestContext, projectId: string, userId: string) {
  const orgId = requireAdministrator(context);
  await acquireLocks(context.database, { orgIds: [orgId], sharedProjectIds: [projectId] });
  // Checked under the lock, so that the project cannot be deleted before the write.
  await requireProjectRole(context, projectId, 'partnerAdmin');
  const member = await findMember(context.database, orgId, userId);
  if (!member) {
    throw new NotFoundError('member');
  }
  return { member, key: { projectId, orgId, userId } };
}

export async function listTeam(context: RequestContext, projectId: string): Promise<TeamMember[]> {
  const { orgId } = await requireProjectRole(context, projectId, 'staff');
  return queries.selectTeam(context.database, projectId, orgId);
}

/** Assigns the member as staff, unless they are assigned already. The caller holds the locks. */
export async function ensureAssignment(
  context: RequestContext,
  key: queries.AssignmentKey,
): Promise<void> {
  if (await queries.findAssignment(context.database, key)) {
    return;
  }
  await queries.upsertAssignment(context.database, key, false);
  await appendAuditEvent(context, {
    ...toAuditSubject(key),
    action: 'created',
    newValues: { canApprove: false },
  });
}

export async function saveAssignment(
  context: RequestContext,
  projectId: string,
  userId: string,
  input: AssignmentInput,
): Promise<void> {
  const { member, key } = await beginTeamChange(context, projectId, userId);
  if (!member.isActive) {
    throw new RuleError('MEMBER_DEACTIVATED', 'This person is deactivated. Reactivate them first.');
  }
  const previousAssignment = await queries.findAssignment(context.database, key);
  await queries.upsertAssignment(context.database, key, input.canApprove);
  await appendAuditEvent(context, {
    ...toAuditSubject(key),
    action: previousAssignment ? 'updated' : 'created',
    oldValues: previousAssignment,
    newValues: input,
  });
}

export async function deleteAssignment(
  context: RequestContext,
  projectId: string,
  userId: string,
): Promise<void> {
  const { member, key } = await beginTeamChange(context, projectId, userId);
  if (member.isAdministrator) {
    throw new RuleError(
      'ADMINISTRATOR_ON_EVERY_PROJECT',
      'Administrators are on every project of their organisation.',
    );
  }
  const assignment = await queries.deleteAssignment(context.database, key);
  if (assignment) {
    await appendAuditEvent(context, {
      ...toAuditSubject(key),
      action: 'deleted',
      oldValues: assignment,
    });
  }
}
