import { hasProjectRole, type ProjectRole } from '@consorta/domain/projectRules';
import type { RequestContext } from '../../http/context';
import { ForbiddenError, NotFoundError } from '../../http/errors';
import { findProjectMembership, selectApprovers, type ProjectMembership } from './queries';

/** Returns the user's organisation, which must equal `expectedOrgId` when that is given. */
export function requireMember({ user }: RequestContext, expectedOrgId?: string): string {
  if (user.orgId === null || (expectedOrgId !== undefined && expectedOrgId !== user.orgId)) {
    throw new ForbiddenError('You are not a member of this organisation.');
  }
  return user.orgId;
}

export function requireAdministrator(context: RequestContext, expectedOrgId?: string): string {
  const orgId = requireMember(context, expectedOrgId);
  if (!context.user.isAdministrator) {
    throw new ForbiddenError('Only an administrator of your organisation can do this.');
  }
  return orgId;
}

async function requireProjectMember(
  { database, user }: RequestContext,
  projectId: string,
): Promise<ProjectMembership> {
  if (user.pathMembership?.projectId === projectId) {
    return user.pathMembership;
  }
  const row = await findProjectMembership(database, projectId, user.id);
  if (!row) {
    throw new NotFoundError('project');
  }
  if (!row.membership) {
    throw new ForbiddenError('You are not a member of this project.');
  }
  return row.membership;
}

export async function requireProjectRole(
  context: RequestContext,
  projectId: string,
  minimumRole: ProjectRole,
): Promise<ProjectMembership> {
  const membership = await requireProjectMember(context, projectId);
  if (!hasProjectRole(membership.role, minimumRole)) {
    throw new ForbiddenError(
      minimumRole === 'coordinator'
        ? 'Only the coordinator can do this.'
        : 'Only an administrator of your organisation can do this.',
    );
  }
  return membership;
}

export async function requireApprover(
  context: RequestContext,
  projectId: string,
): Promise<ProjectMembership> {
  const membership = await requireProjectRole(context, projectId, 'staff');
  if (!membership.canApprove) {
    throw new ForbiddenError('Only an administrator or a supervisor can do this.');
  }
  return membership;
}

/** People approve their own items only as their organisation's sole approver on the project. */
export async function isSoleApprover(
  { database }: RequestContext,
  { projectId, orgId, canApprove }: ProjectMembership,
): Promise<boolean> {
  return canApprove && (await selectApprovers(database, projectId, orgId)).length === 1;
}
