import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { createAdministrator, createEmailAddress } from '../factories/accounts';
import { setAnnualCost } from '../factories/costs';
import { acceptInvite, createStaffInvite } from '../factories/invites';
import { pool } from '../testServer';
import { waitUntil } from '../waitUntil';
import { startCluster } from './cluster';

const ANNUAL_COST_EUR = '71234.56';

const { sink, getProcess } = await startCluster(1);
const server = getProcess(0);
const { anonymousClient } = server;

/** Returns the log once it holds every earlier request. */
async function readLog() {
  const markerPath = `/${randomUUID()}`;
  await anonymousClient.get(markerPath);
  await waitUntil(() => server.getLog().includes(markerPath));
  return server.getLog();
}

async function signIn() {
  const email = createEmailAddress();
  await anonymousClient.post('/auth/session').send({ email }).expect(204);
  const code = sink.getSignInCode(email);
  const { body } = await anonymousClient.post('/auth/verify').send({ email, code }).expect(200);
  return { code, ...server.connectUser(body) };
}

/** Sends the annual cost to a server whose database rejects it, with the row in the error. */
async function sendRejectedAnnualCost() {
  const { client, orgId, id } = server.connectUser(await createAdministrator());
  await pool.query(
    'ALTER TABLE personnel_cost_entries ADD CONSTRAINT fault CHECK (false) NOT VALID',
  );
  onTestFinished(async () => {
    await pool.query('ALTER TABLE personnel_cost_entries DROP CONSTRAINT fault');
  });
  await client
    .put(`/organisations/${orgId}/personnel-rates/${id}/2026`)
    .send({ annualCostEur: ANNUAL_COST_EUR })
    .expect(500);
}

it('logs no sign-in code', async () => {
  const { code } = await signIn();
  expect(await readLog()).not.toMatch(new RegExp(`\\b${code}\\b`));
});

it('logs no access token', async () => {
  const { client, accessToken } = await signIn();
  await client.get('/me').query({ accessToken }).expect(200);
  expect(await readLog()).not.toContain(accessToken);
});

it('logs no invite code', async () => {
  const invite = await createStaffInvite(server.connectUser(await createAdministrator()));
  await acceptInvite(await signIn(), invite).expect(200);
  expect(await readLog()).not.toContain(invite.code);
});

it('logs no pay of a saved rate', async () => {
  const administrator = server.connectUser(await createAdministrator());
  await setAnnualCost(administrator, administrator, { annualCostEur: ANNUAL_COST_EUR });
  expect(await readLog()).not.toContain(ANNUAL_COST_EUR);
});

it('logs no pay of a request that is not valid JSON', async () => {
  const { client, orgId, id } = server.connectUser(await createAdministrator());
  await client
    .put(`/organisations/${orgId}/personnel-rates/${id}/2026`)
    .type('json')
    .send(`{"annualCostEur":"${ANNUAL_COST_EUR}"`)
    .expect(422);
  expect(await readLog()).not.toContain(ANNUAL_COST_EUR);
});

it('logs no pay of a row that the database rejected', async () => {
  await sendRejectedAnnualCost();
  expect(await readLog()).not.toContain(ANNUAL_COST_EUR);
});

it('logs the cause of an internal error', async () => {
  await sendRejectedAnnualCost();
  expect(await readLog()).toContain('violates check constraint');
});
