import { expect, it } from 'vitest';
import { createAdministrator, deactivateMember } from '../../test/factories/accounts';

function postProject(user, overrides = {}) {
  return user.client
    .post('/projects')
    .set('Idempotency-Key', 'key-1')
    .send({ acronym: 'GRIDX', grantNumber: '101234567', durationMonths: 36, ...overrides });
}

it('creates one record from concurrent requests with one key', async () => {
  const user = await createAdministrator();
  await Promise.all(Array.from({ length: 20 }, () => postProject(user).expect(201)));
  expect((await user.client.get('/projects')).body.items).toHaveLength(1);
});

it('replays the first response', async () => {
  const user = await createAdministrator();
  const firstResponse = await postProject(user);
  expect((await postProject(user)).body).toEqual(firstResponse.body);
});

it('rejects a key that was used with another body', async () => {
  const user = await createAdministrator();
  await postProject(user);
  expect((await postProject(user, { acronym: 'OTHER' })).body.code).toBe('IDEMPOTENCY_KEY_REUSED');
});

it('does not store the key of a refused request', async () => {
  const user = await createAdministrator();
  await postProject(user, { periodEndMonths: [1] }).expect(422);
  expect((await postProject(user)).status).toBe(201);
});

it('scopes a key to its user', async () => {
  const firstResponse = await postProject(await createAdministrator());
  const secondResponse = await postProject(await createAdministrator()).expect(201);
  expect(secondResponse.body.id).not.toBe(firstResponse.body.id);
});

it('does not replay a response to a deactivated member', async () => {
  const user = await createAdministrator();
  await postProject(user);
  await deactivateMember(user);
  expect((await postProject(user)).status).toBe(403);
});
