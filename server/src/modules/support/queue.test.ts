import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { beforeAll, beforeEach, describe, expect, inject, it } from 'vitest';
import {
  createAdministrator,
  createEmailAddress,
  signInUser,
  type TestMember,
  type TestUser,
} from '../../../test/factories/accounts';
import { createProject } from '../../../test/factories/projects';
import {
  createSupportAgent,
  createSupportRequest,
  postSupportMessage,
} from '../../../test/factories/support';
import { setTime } from '../../../test/testServer';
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

  it('finds text in a message in any letter case', async () => {
    const reference = `ref-${randomUUID()}`;
    await createSupportRequest(user, { subject: 'Match', description: `See ${reference}.` });
    expect(await listSubjects({ search: reference.toUpperCase() })).toEqual(['Match']);
  });

  it('searches for SQL wildcards as literal text', async () => {
    await createSupportRequest(user);
    expect(await listSubjects({ search: '%_%' })).toEqual([]);
  });

  it('pages through requests of the same time without gaps or repeats', async () => {
    await Promise.all(Array.from({ length: 26 }, () => createSupportRequest(user)));
    const firstPage = await readQueue();
    const lastPage = await readQueue({ cursor: firstPage.nextCursor ?? '' });
    const ids = new Set([...firstPage.items, ...lastPage.items].map((item) => item.id));
    expect([firstPage.items.length, ids.size, lastPage.nextCursor]).toEqual([25, 26, null]);
  });

  it('refuses a malformed cursor', async () => {
    await agent.client.get('/support-queue').query({ cursor: '1_x' }).expect(422);
  });

  it("leaves out the agent's own requests", async () => {
    await createSupportRequest(agent);
    expect(await listSubjects({ search: agent.email })).toEqual([]);
  });
});

describe('an agent', () => {
  it("cannot read a requester's project", async () => {
    const project = await createProject(user);
    await agent.client.get(`/projects/${project.id}`).expect(403);
  });

  it("cannot read a requester's pay", async () => {
    await agent.client.get(`/organisations/${user.orgId}/personnel-rates?year=2026`).expect(403);
  });
});

describe('grant-support-agent', () => {
  function runCommand(email: string) {
    const env = { ...process.env, DATABASE_URL: inject('databaseUrl') };
    const commandArguments = ['--import', 'tsx', 'src/commands/grantSupportAgent.ts', email];
    return promisify(execFile)(process.execPath, commandArguments, { env });
  }

  it('appoints an address that has never signed in', async () => {
    const email = createEmailAddress();
    await runCommand(email);
    await (await signInUser(email)).client.get('/support-queue').expect(200);
  });

  it('appoints a signed-in user, in any letter case', async () => {
    await runCommand(user.email.toUpperCase());
    await user.client.get('/support-queue').expect(200);
  });

  it('exits with 1 for an invalid address', async () => {
    await expect(runCommand('nobody')).rejects.toMatchObject({ code: 1 });
  });
});
