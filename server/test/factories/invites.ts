import type { Invite } from '../../src/modules/invites/schemas';
import type { Project } from '../../src/modules/projects/schemas';
import type { TestMember, TestUser } from './accounts';

export async function createPartnerInvite(coordinator: TestMember, project: Project) {
  const response = await coordinator.client.post(`/projects/${project.id}/invites`).expect(201);
  return response.body as Invite;
}

export async function createStaffInvite({ client, orgId }: TestMember, project?: Project) {
  const response = await client
    .post(`/organisations/${orgId}/invites`)
    .send({ projectId: project?.id })
    .expect(201);
  return response.body as Invite;
}

export function acceptInvite({ client }: TestUser, { code }: Pick<Invite, 'code'>) {
  return client.post('/invites/accept').send({ code });
}
