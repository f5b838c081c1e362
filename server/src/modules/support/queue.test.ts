import { randomInt } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createAdministrator,
  signInUser,
  type TestMember,
  type TestUser,
} from '../../../test/factories/accounts';
import {
  createResolvedRequest,
  createSupportAgent,
  createSupportRequest,
  postSupportMessage,
} from '../../../test/factories/support';
import { pool, setTime } from '../../../test/testServer';
import type { QueueFilter, SupportQueuePage } from './schemas';

let agent: TestUser;
let user: TestMember;

beforeAll(async () => {
  agent = await createSupportAgent();
});

beforeEach(async () => {
  user = await createAdministrator();
});

/** All tests share one queue, so this searches for the current test's user by default. */
async function readQueue(filter: Partial<QueueFilter> = {}) {
  const query = { search: user.email, ...filter };
  const response = await agent.client.get('/support-queue').query(query).expect(200);
  return response.body as SupportQueuePage;
}

async function listSubjects(filter?: Partial<QueueFilter>) {
  return (await readQueue(filter)).items.map((item) => item.subject);
}

async function createOlderAndNewerRequests() {
  const olderRequest = await createSupportRequest(user, { subject: 'Older' });
  setTime('2026-10-13T09:00:00Z');
  const newerRequest = await createSupportRequest(user, { subject: 'Newer' });
  setTime('2026-10-14T09:00:00Z');
  return { olderRequest, newerRequest };
}

describe('the queue', () => {
  it('is refused for a user who is not an agent', async () => {
    await user.client.get('/support-queue').expect(403);
  });

  it('lists the longest waiting first', async () => {
    await createOlderAndNewerRequests();
    expect(await listSubjects()).toEqual(['Older', 'Newer']);
  });

  it("keeps a request's position when its user follows up", async () => {
    const { olderRequest } = await createOlderAndNewerRequests();
    await postSupportMessage(user, olderRequest);
    expect(await listSubjects()).toEqual(['Older', 'Newer']);
  });

  it('moves a request to the end when an agent replies', async () => {
    const { olderRequest } = await createOlderAndNewerRequests();
    await postSupportMessage(agent, olderRequest);
    expect(await listSubjects()).toEqual(['Newer', 'Older']);
  });

  it('lists the latest closed request first', async () => {
    const { olderRequest, newerRequest } = await createOlderAndNewerRequests();
    await agent.client.post(`${olderRequest.path}/close`);
    setTime('2026-10-15T09:00:00Z');
    await agent.client.post(`${newerRequest.path}/close`);
    expect(await listSubjects({ status: 'closed' })).toEqual(['Newer', 'Older']);
  });

  it('counts every status while it lists one', async () => {
    const { olderRequest } = await createOlderAndNewerRequests();
    await postSupportMessage(agent, olderRequest, { isInformationRequest: true });
    expect(await readQueue({ status: 'awaitingUser' })).toMatchObject({
      items: [{ subject: 'Older' }],
      counts: [
        { status: 'awaitingUser', count: 1 },
        { status: 'open', count: 1 },
      ],
    });
  });

  it('pages through requests of the same time without gaps or repeats', async () => {
    await Promise.all(Array.from({ length: 26 }, () => createSupportRequest(user)));
    const firstPage = await readQueue();
    const lastPage = await readQueue({ cursor: firstPage.nextCursor ?? '' });
    const ids = new Set([...firstPage.items, ...lastPage.items].map((item) => item.id));
    expect([firstPage.items.length, ids.size, lastPage.nextCursor]).toEqual([25, 26, null]);
  });

  it('pages through closed requests without gaps or repeats', async () => {
    const requests = await Promise.all(
      Array.from({ length: 26 }, () => createSupportRequest(user)),
    );
    await Promise.all(requests.map(({ path }) => agent.client.post(`${path}/close`)));
    const firstPage = await readQueue({ status: 'closed' });
    const lastPage = await readQueue({ status: 'closed', cursor: firstPage.nextCursor ?? '' });
    const ids = new Set([...firstPage.items, ...lastPage.items].map((item) => item.id));
    expect([lastPage.items.length, ids.size]).toEqual([1, 26]);
  });

  it('treats a request as closed when it is due, although the job has not run', async () => {
    await createResolvedRequest(user, agent);
    setTime('2026-10-26T09:00:00Z');
    expect(await readQueue({ status: 'closed' })).toMatchObject({
      items: [{ status: 'closed' }],
      counts: [{ status: 'closed', count: 1 }],
    });
  });

  it('counts no closed requests without a search', async () => {
    await agent.client.post(`${(await createSupportRequest(user)).path}/close`);
    const { counts } = await readQueue({ search: '' });
    expect(counts.map(({ status }) => status)).not.toContain('closed');
  });

  it('refuses a malformed cursor', async () => {
    await agent.client.get('/support-queue').query({ cursor: '1_x' }).expect(422);
  });

  it("leaves out the agent's own requests", async () => {
    await createSupportRequest(agent);
    expect(await listSubjects({ search: agent.email })).toEqual([]);
  });
});

describe('the search', () => {
  let word: string;

  beforeEach(() => {
    word = `word${randomInt(1e12)}x`;
  });

  it('finds the words of a message in any order and letter case', async () => {
    await createSupportRequest(user, { subject: 'Match', description: `Über ref-${word}.` });
    expect(await listSubjects({ search: `${word.toUpperCase()} Über` })).toEqual(['Match']);
  });

  it('finds a subject by the start of a word', async () => {
    await createSupportRequest(user, { subject: `${word}yz` });
    expect(await listSubjects({ search: word })).toEqual([`${word}yz`]);
  });

  it('requires every word', async () => {
    await createSupportRequest(user, { subject: word });
    expect(await listSubjects({ search: `${word} absent` })).toEqual([]);
  });

  it("finds the domain of the requester's email address", async () => {
    await createSupportRequest(await signInUser(`marta@${word}.example`));
    expect(await listSubjects({ search: word })).toEqual(['Exchange rate']);
  });

  it("finds the requester's organisation", async () => {
    await pool.query('UPDATE organisations SET short_name = $2 WHERE id = $1', [user.orgId, word]);
    await createSupportRequest(user);
    expect(await listSubjects({ search: word })).toEqual(['Exchange rate']);
  });

  it.each(['%_%', "':* & !("])('finds nothing for the punctuation %s', async (search) => {
    await createSupportRequest(user);
    expect(await listSubjects({ search })).toEqual([]);
  });
});
