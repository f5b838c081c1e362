import { expect, it } from 'vitest';
import {
  createAdministrator,
  createMember,
  signInUser,
  type TestUser,
} from '../../../test/factories/accounts';

const INPUT = { legalName: 'Kymera Grid IKE', shortName: 'Kymera', country: 'GR' };

function updateOrganisation(user: TestUser, orgId: string, version = 1) {
  return user.client.put(`/organisations/${orgId}`).send({ ...INPUT, version });
}

it('makes the creator an administrator', async () => {
  const { client } = await signInUser();
  await client.post('/organisations').send(INPUT).expect(201);
  const response = await client.get('/me');
  expect(response.body).toMatchObject({ isAdministrator: true, organisation: INPUT });
});

it("stores the Commission's country code EL as GR", async () => {
  const { client } = await signInUser();
  const response = await client.post('/organisations').send({ ...INPUT, country: 'EL' });
  expect(response.body.country).toBe('GR');
});

it('rejects an unknown country', async () => {
  const { client } = await signInUser();
  const response = await client.post('/organisations').send({ ...INPUT, country: 'ZZ' });
  expect(response.body.fieldErrors).toEqual({ country: 'Choose a country.' });
});

it('rejects a second organisation for the same user', async () => {
  const { client } = await createAdministrator();
  const response = await client.post('/organisations').send(INPUT);
  expect(response.body.code).toBe('ALREADY_MEMBER');
});

it('lets an administrator rename the organisation', async () => {
  const administrator = await createAdministrator();
  const response = await updateOrganisation(administrator, administrator.orgId);
  expect(response.body).toMatchObject({ ...INPUT, version: 2 });
});

it('rejects an update with a stale version', async () => {
  const administrator = await createAdministrator();
  await updateOrganisation(administrator, administrator.orgId).expect(200);
  expect((await updateOrganisation(administrator, administrator.orgId)).status).toBe(409);
});

it('forbids an update by staff', async () => {
  const member = await createMember(await createAdministrator());
  expect((await updateOrganisation(member, member.orgId)).status).toBe(403);
});

it("forbids an update by another organisation's administrator", async () => {
  const { orgId } = await createAdministrator();
  expect((await updateOrganisation(await createAdministrator(), orgId)).status).toBe(403);
});
