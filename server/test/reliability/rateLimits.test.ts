import type { Response } from 'supertest';
import { expect, it } from 'vitest';
import { createAdministrator, createEmailAddress, signInUser } from '../factories/accounts';
import { acceptInvite, createStaffInvite } from '../factories/invites';
import { countOutcomes, startCluster } from './cluster';
import type { ServerProcess } from './serverProcess';

// Documentation addresses (RFC 5737), which appear only in the X-Forwarded-For header.
const OFFICE_ADDRESS = '192.0.2.1';
const getClientAddress = (index: number) => `198.51.100.${index}`;

const { sink, getProcess, addProcess } = await startCluster(2, { TRUSTED_PROXIES: 'loopback' });

function requestCode(server: ServerProcess, email: string, forwardedFor: string) {
  return server.anonymousClient
    .post('/auth/session')
    .set('X-Forwarded-For', forwardedFor)
    .send({ email });
}

async function countConcurrentOutcomes(
  requestCount: number,
  sendApiRequest: (index: number) => Promise<Response>,
) {
  const requests = Array.from({ length: requestCount }, (_, index) => sendApiRequest(index));
  return countOutcomes(await Promise.all(requests));
}

it('shares the limit of 5 codes per email and client between processes', async () => {
  const email = createEmailAddress();
  const outcomes = await countConcurrentOutcomes(12, (index) =>
    requestCode(getProcess(index), email, OFFICE_ADDRESS),
  );
  expect(outcomes).toEqual({ 204: 5, RATE_LIMITED: 7 });
});

it('tells clients behind the proxy apart, up to 20 codes per email', async () => {
  const email = createEmailAddress();
  const outcomes = await countConcurrentOutcomes(24, (index) =>
    requestCode(getProcess(index), email, getClientAddress(index)),
  );
  expect(outcomes).toEqual({ 204: 20, RATE_LIMITED: 4 });
});

it('ignores addresses that a client put before the one that the proxy appended', async () => {
  const email = createEmailAddress();
  const outcomes = await countConcurrentOutcomes(8, (index) =>
    requestCode(getProcess(index), email, `${getClientAddress(index)}, ${OFFICE_ADDRESS}`),
  );
  expect(outcomes).toEqual({ 204: 5, RATE_LIMITED: 3 });
});

it('ignores X-Forwarded-For when no proxy is configured', async () => {
  const server = await addProcess({ TRUSTED_PROXIES: '' });
  const email = createEmailAddress();
  const outcomes = await countConcurrentOutcomes(8, (index) =>
    requestCode(server, email, getClientAddress(index)),
  );
  expect(outcomes).toEqual({ 204: 5, RATE_LIMITED: 3 });
});

it('shares the limit of 20 invite code attempts between processes', async () => {
  const user = await signInUser();
  const outcomes = await countConcurrentOutcomes(24, (index) =>
    acceptInvite(getProcess(index).connectUser(user), { code: 'ABCD2345' }),
  );
  expect(outcomes.RATE_LIMITED).toBe(4);
});

it('lets 200 colleagues behind one address sign in and join', async () => {
  const invite = await createStaffInvite(await createAdministrator());
  async function signInAndJoin(index: number) {
    const email = createEmailAddress();
    await requestCode(getProcess(index), email, OFFICE_ADDRESS).expect(204);
    const { body: session } = await getProcess(index + 1)
      .anonymousClient.post('/auth/verify')
      .set('X-Forwarded-For', OFFICE_ADDRESS)
      .send({ email, code: sink.getSignInCode(email) })
      .expect(200);
    const colleague = getProcess(index).connectUser(session);
    return acceptInvite(colleague, invite).set('X-Forwarded-For', OFFICE_ADDRESS);
  }

  const outcomesByBatch = [];
  for (let batchIndex = 0; batchIndex < 4; batchIndex++) {
    outcomesByBatch.push(await countConcurrentOutcomes(50, signInAndJoin));
  }

  expect(outcomesByBatch).toEqual(Array(4).fill({ 200: 50 }));
});
