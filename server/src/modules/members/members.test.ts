import { expect, it } from 'vitest';
import {
  createAdministrator,
  createMember,
  deactivateMember,
  type TestMember,
} from '../../../test/factories/accounts';
import { createStaffMember, setUpProject } from '../../../test/factories/projects';
import { pool } from '../../../test/testServer';
import type { MemberUpdate } from './schemas';

function updateMember(actor: TestMember, member: TestMember, update: MemberUpdate) {
  return actor.client.patch(`/organisations/${member.orgId}/members/${member.id}`).send(update);
}

async function setUpOrganisation({ isAdministrator = false } = {}) {
  const administrator = await createAdministrator();
  return { administrator, member: await createMember(administrator, { isAdministrator }) };
}

it('lists colleagues by name to any member, without pay', async () => {
  const { member } = await setUpOrganisation();
  const response = await member.client.get(`/organisations/${member.orgId}/members`);
  expect(response.body.items).toEqual([
    {
      userId: member.id,
      displayName: 'Jonas Weber',
      email: member.email,
      isAdministrator: false,
      isActive: true,
    },
    expect.objectContaining({ displayName: 'Marta Lind', isAdministrator: true }),
  ]);
});

it("forbids listing another organisation's members", async () => {
  const { orgId } = await createAdministrator();
  const { client } = await createAdministrator();
  expect((await client.get(`/organisations/${orgId}/members`)).status).toBe(403);
});

it('promotes a member to administrator', async () => {
  const { administrator, member } = await setUpOrganisation();
  await updateMember(administrator, member, { isAdministrator: true }).expect(200);
  expect((await member.client.get('/me')).body.isAdministrator).toBe(true);
});

it('forbids staff to promote themselves', async () => {
  const { member } = await setUpOrganisation();
  expect((await updateMember(member, member, { isAdministrator: true })).status).toBe(403);
});

it("forbids changing another organisation's member", async () => {
  const { member } = await setUpOrganisation();
  const outsider = await createAdministrator();
  expect((await updateMember(outsider, member, { isActive: false })).status).toBe(403);
});

it('does not add a user who was never a member', async () => {
  const administrator = await createAdministrator();
  const outsider = { ...(await createAdministrator()), orgId: administrator.orgId };
  expect((await updateMember(administrator, outsider, { isActive: true })).status).toBe(404);
});

it('lets an administrator step down while another remains', async () => {
  const { administrator } = await setUpOrganisation({ isAdministrator: true });
  const response = await updateMember(administrator, administrator, { isAdministrator: false });
  expect(response.body.isAdministrator).toBe(false);
});

it.each([{ isAdministrator: false }, { isActive: false }])(
  'rejects %o for the last active administrator',
  async (update) => {
    const { administrator, member } = await setUpOrganisation({ isAdministrator: true });
    await deactivateMember(member);
    const response = await updateMember(administrator, administrator, update);
    expect(response.body.code).toBe('LAST_ADMINISTRATOR');
  },
);

it('keeps one administrator when all step down concurrently', async () => {
  const first = await createAdministrator();
  const others = await Promise.all(
    [1, 2, 3, 4].map(() => createMember(first, { isAdministrator: true })),
  );
  const responses = await Promise.all(
    [first, ...others].map((member) => updateMember(member, member, { isAdministrator: false })),
  );
  expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 200, 200, 200, 422]);
});

it("ends a deactivated member's access at once", async () => {
  const { coordinator, project } = await setUpProject();
  const member = await createStaffMember(project, coordinator);
  await updateMember(coordinator, member, { isActive: false }).expect(200);
  expect((await member.client.get(`/projects/${project.id}`)).status).toBe(403);
});

it("restores a reactivated member's projects", async () => {
  const { coordinator, project } = await setUpProject();
  const member = await createStaffMember(project, coordinator);
  await updateMember(coordinator, member, { isActive: false }).expect(200);
  await updateMember(coordinator, member, { isActive: true }).expect(200);
  expect((await member.client.get(`/projects/${project.id}`)).status).toBe(200);
});

it('reactivates a former administrator as staff', async () => {
  const { administrator, member } = await setUpOrganisation({ isAdministrator: true });
  await updateMember(administrator, member, { isActive: false }).expect(200);
  const response = await updateMember(administrator, member, { isActive: true });
  expect(response.body).toMatchObject({ isActive: true, isAdministrator: false });
});

it('rejects reactivating a person who now belongs to another organisation', async () => {
  const { administrator, member } = await setUpOrganisation();
  await deactivateMember(member);
  await member.client
    .post('/organisations')
    .send({ legalName: 'Weber GmbH', shortName: 'Weber', country: 'DE' })
    .expect(201);
  const response = await updateMember(administrator, member, { isActive: true });
  expect(response.body.code).toBe('MEMBER_OF_OTHER_ORGANISATION');
});

it('records a role change in the audit log', async () => {
  const { administrator, member } = await setUpOrganisation();
  await updateMember(administrator, member, { isAdministrator: true }).expect(200);
  const { rows } = await pool.query(
    'SELECT old_values, new_values FROM audit_events WHERE entity_id = $1',
    [`${member.orgId}/${member.id}`],
  );
  expect(rows).toEqual([
    {
      old_values: { isAdministrator: false, isActive: true },
      new_values: { isAdministrator: true, isActive: true },
    },
  ]);
});
