import { describe, expect, it } from 'vitest';
import {
  createAdministrator,
  createMember,
  deactivateMember,
  type TestMember,
} from '../../../test/factories/accounts';
import {
  createPartnerAdministrator,
  createStaffMember,
  setUpProject,
} from '../../../test/factories/projects';
import type { Project } from '../projects/schemas';

function saveAssignment(
  actor: TestMember,
  project: Project,
  member: TestMember,
  canApprove = false,
) {
  return actor.client.put(`/projects/${project.id}/team/${member.id}`).send({ canApprove });
}

function deleteAssignment(actor: TestMember, project: Project, member: TestMember) {
  return actor.client.delete(`/projects/${project.id}/team/${member.id}`);
}

describe('team', () => {
  it("lists only the user's own organisation, with roles", async () => {
    const { coordinator, project } = await setUpProject();
    await createStaffMember(project, coordinator, { canApprove: true });
    await createPartnerAdministrator(project);
    const response = await coordinator.client.get(`/projects/${project.id}/team`);
    expect(response.body.items).toMatchObject([
      { displayName: 'Jonas Weber', role: 'staff', canApprove: true },
      { displayName: 'Marta Lind', role: 'coordinator', canApprove: true },
    ]);
  });

  it('gives an assigned member access as staff', async () => {
    const { coordinator, project } = await setUpProject();
    const member = await createMember(coordinator);
    await saveAssignment(coordinator, project, member).expect(204);
    const response = await member.client.get(`/projects/${project.id}`);
    expect(response.body).toMatchObject({ role: 'staff', canApprove: false });
  });

  it('makes an assigned member a supervisor', async () => {
    const { coordinator, project } = await setUpProject();
    const member = await createStaffMember(project, coordinator);
    await saveAssignment(coordinator, project, member, true).expect(204);
    expect((await member.client.get(`/projects/${project.id}`)).body.canApprove).toBe(true);
  });

  it('ends access when a member is unassigned', async () => {
    const { coordinator, project } = await setUpProject();
    const member = await createStaffMember(project, coordinator);
    await deleteAssignment(coordinator, project, member).expect(204);
    expect((await member.client.get(`/projects/${project.id}`)).status).toBe(403);
  });

  it("keeps an unassigned member's hours", async () => {
    const { coordinator, project, workPackage } = await setUpProject();
    const member = await createStaffMember(project, coordinator);
    const timesheetPath = `/projects/${project.id}/timesheets/${member.id}/2026-03`;
    const entries = [{ date: '2026-03-02', wpId: workPackage.id, hours: '8' }];
    await member.client.put(timesheetPath).send({ entries, version: 0 }).expect(200);
    await deleteAssignment(coordinator, project, member).expect(204);
    expect((await coordinator.client.get(timesheetPath)).body.entries).toHaveLength(1);
  });

  it('rejects unassigning an administrator', async () => {
    const { coordinator, project } = await setUpProject();
    const response = await deleteAssignment(coordinator, project, coordinator);
    expect(response.body.code).toBe('ADMINISTRATOR_ON_EVERY_PROJECT');
  });

  it('rejects assigning a deactivated member', async () => {
    const { coordinator, project } = await setUpProject();
    const member = await createMember(coordinator);
    await deactivateMember(member);
    const response = await saveAssignment(coordinator, project, member);
    expect(response.body.code).toBe('MEMBER_DEACTIVATED');
  });

  describe.each([
    ['assign', saveAssignment],
    ['unassign', deleteAssignment],
  ])('permission to %s', (_name, changeTeam) => {
    it('is denied to a supervisor', async () => {
      const { coordinator, project } = await setUpProject();
      const supervisor = await createStaffMember(project, coordinator, { canApprove: true });
      expect((await changeTeam(supervisor, project, supervisor)).status).toBe(403);
    });

    it("does not extend to a partner's staff", async () => {
      const { coordinator, project } = await setUpProject();
      const member = await createStaffMember(project, await createPartnerAdministrator(project));
      expect((await changeTeam(coordinator, project, member)).status).toBe(404);
    });

    it('is denied to an organisation outside the project', async () => {
      const { project } = await setUpProject();
      const outsider = await createAdministrator();
      expect((await changeTeam(outsider, project, outsider)).status).toBe(403);
    });
  });
});
