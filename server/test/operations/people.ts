import type { Project } from '../../src/modules/projects/schemas';
import {
  createAdministrator,
  createMember,
  deactivateMember,
  type TestMember,
} from '../factories/accounts';
import { assignMember, createPartnerAdministrator, createStaffMember } from '../factories/projects';
import { createSupportAgent } from '../factories/support';

export const STAFF_NAME = 'Lena Hartog';

/** One user for each signed-in actor. */
export async function createPeople(project: Project, coordinator: TestMember) {
  const administrator = await createPartnerAdministrator(project);
  // Before the deactivation, this person held every right that the organisation can give.
  const deactivated = await createMember(administrator, { isAdministrator: true });
  await assignMember(project, deactivated, { canApprove: true });
  await deactivateMember(deactivated);
  return {
    coordinator,
    administrator,
    deactivated,
    supervisor: await createStaffMember(project, administrator, { canApprove: true }),
    staff: await createStaffMember(project, administrator, { displayName: STAFF_NAME }),
    colleague: await createStaffMember(project, administrator),
    otherPartner: await createPartnerAdministrator(project, 'Solvera'),
    outsider: await createAdministrator({ shortName: 'Kestrel' }),
    agent: await createSupportAgent(),
  };
}

export type People = Awaited<ReturnType<typeof createPeople>>;
