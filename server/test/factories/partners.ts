import type { Partner, PartnerChanges } from '../../src/modules/partners/schemas';
import type { Project } from '../../src/modules/projects/schemas';
import type { TestMember } from './accounts';

/** Sends the change without asserting its status. By default to the actor's own organisation. */
export function sendPartnerChanges(
  project: Project,
  actor: TestMember,
  changes: PartnerChanges,
  orgId = actor.orgId,
) {
  return actor.client.patch(`/projects/${project.id}/partners/${orgId}`).send(changes);
}

export async function updatePartner(
  ...parameters: Parameters<typeof sendPartnerChanges>
): Promise<Partner> {
  const response = await sendPartnerChanges(...parameters).expect(200);
  return response.body as Partner;
}
