import { expect, it } from 'vitest';
import { createAdministrator, createMember, signInUser } from '../../../test/factories/accounts';
import {
  acceptInvite,
  createPartnerInvite,
  createStaffInvite,
} from '../../../test/factories/invites';
import { createPartnerAdministrator, setUpProject } from '../../../test/factories/projects';
import { pool, setTime } from '../../../test/testServer';

const METHODS = ['get', 'post'] as const;

it('creates a code of 8 characters without look-alikes', async () => {
  const invite = await createStaffInvite(await createAdministrator());
  expect(invite.code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
});

it('sets the expiry 14 days ahead', async () => {
  const invite = await createStaffInvite(await createAdministrator());
  expect(invite.expiresAt).toBe('2026-10-26T09:00:00.000Z');
});

it('keeps the code out of the audit log', async () => {
  const invite = await createStaffInvite(await createAdministrator());
  const { rows } = await pool.query('SELECT * FROM audit_events WHERE entity_id = $1', [invite.id]);
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(invite.code);
});

it.each(METHODS)('forbids %s of partner invites to a partner administrator', async (method) => {
  const { project } = await setUpProject();
  const { client } = await createPartnerAdministrator(project);
  expect((await client[method](`/projects/${project.id}/invites`)).status).toBe(403);
});

it.each(METHODS)('forbids %s of staff invites to staff', async (method) => {
  const { client, orgId } = await createMember(await createAdministrator());
  expect((await client[method](`/organisations/${orgId}/invites`)).status).toBe(403);
});

it.each(METHODS)('forbids %s of staff invites to another organisation', async (method) => {
  const { orgId } = await createAdministrator();
  const { client } = await createAdministrator();
  expect((await client[method](`/organisations/${orgId}/invites`)).status).toBe(403);
});

it('forbids a staff invite to a project that the organisation is not in', async () => {
  const { project } = await setUpProject();
  const { client, orgId } = await createAdministrator();
  const response = await client
    .post(`/organisations/${orgId}/invites`)
    .send({ projectId: project.id });
  expect(response.status).toBe(403);
});

it('lists only the partner invites that can still be used', async () => {
  const { coordinator, project } = await setUpProject();
  await createStaffInvite(coordinator, project);
  await acceptInvite(await createAdministrator(), await createPartnerInvite(coordinator, project));
  const revokedInvite = await createPartnerInvite(coordinator, project);
  await coordinator.client.delete(`/invites/${revokedInvite.id}`).expect(204);
  const openInvite = await createPartnerInvite(coordinator, project);
  const response = await coordinator.client.get(`/projects/${project.id}/invites`);
  expect(response.body.items).toEqual([openInvite]);
});

it('omits expired invites from the list', async () => {
  const administrator = await createAdministrator();
  await createStaffInvite(administrator);
  setTime('2026-10-26T09:00:00.000Z');
  const response = await administrator.client.get(`/organisations/${administrator.orgId}/invites`);
  expect(response.body.items).toEqual([]);
});

it('rejects a revoked code', async () => {
  const administrator = await createAdministrator();
  const invite = await createStaffInvite(administrator);
  await administrator.client.delete(`/invites/${invite.id}`).expect(204);
  expect((await acceptInvite(await signInUser(), invite)).body.code).toBe('INVITE_REVOKED');
});

it("forbids revoking another organisation's invite", async () => {
  const invite = await createStaffInvite(await createAdministrator());
  const { client } = await createAdministrator();
  expect((await client.delete(`/invites/${invite.id}`)).status).toBe(403);
});

it('rejects revoking a partner invite that was used', async () => {
  const { coordinator, project } = await setUpProject();
  const invite = await createPartnerInvite(coordinator, project);
  await acceptInvite(await createAdministrator(), invite).expect(200);
  expect((await coordinator.client.delete(`/invites/${invite.id}`)).body.code).toBe('INVITE_USED');
});
