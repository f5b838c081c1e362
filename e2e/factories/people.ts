import type { ApiAccount } from '../../dev/stack/apiAccount';
import { createAccount, createAdministrator, type MemberAccount } from './accounts';

interface ProjectReference {
  id: string;
}

export function createPartnerInvite(coordinator: ApiAccount, project: ProjectReference) {
  return coordinator.sendApiRequest('post', '/projects/{projectId}/invites', {
    path: { projectId: project.id },
  });
}

export function createStaffInvite(administrator: MemberAccount, project?: ProjectReference) {
  return administrator.sendApiRequest('post', '/organisations/{orgId}/invites', {
    path: { orgId: administrator.orgId },
    body: { projectId: project?.id },
  });
}

/** A new member of `administrator`'s organisation, assigned to `project` when it is given. */
export async function createStaffMember(
  administrator: MemberAccount,
  project?: ProjectReference,
  { displayName = 'Jonas Weber', canApprove = false } = {},
): Promise<MemberAccount> {
  const account = await createAccount();
  await account.sendApiRequest('patch', '/me', { body: { displayName } });
  const { code } = await createStaffInvite(administrator, project);
  await account.sendApiRequest('post', '/invites/accept', { body: { code } });
  if (project && canApprove) {
    await administrator.sendApiRequest('put', '/projects/{projectId}/team/{userId}', {
      path: { projectId: project.id, userId: account.id },
      body: { canApprove },
    });
  }
  return { ...account, orgId: administrator.orgId };
}

/** The administrator of a new organisation that has joined `project`. */
export async function createPartnerAdministrator(
  coordinator: ApiAccount,
  project: ProjectReference,
  { displayName = 'Piet Smit', legalName = 'Brenholt Systems BV', shortName = 'Brenholt' } = {},
): Promise<MemberAccount> {
  const administrator = await createAdministrator({ displayName, legalName, shortName });
  const { code } = await createPartnerInvite(coordinator, project);
  await administrator.sendApiRequest('post', '/invites/accept', { body: { code } });
  return administrator;
}

export function deactivateMember(administrator: MemberAccount, member: MemberAccount) {
  return administrator.sendApiRequest('patch', '/organisations/{orgId}/members/{userId}', {
    path: { orgId: member.orgId, userId: member.id },
    body: { isActive: false },
  });
}
