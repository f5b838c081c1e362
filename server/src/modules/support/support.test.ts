import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { signInUser, type TestUser } from '../../../test/factories/accounts';
import { createAttachment, createPendingAttachment } from '../../../test/factories/attachments';
import {
  createResolvedRequest,
  createSupportAgent,
  createSupportRequest,
  postSupportMessage,
  postSupportRequest,
  readSupportRequest,
} from '../../../test/factories/support';
import { dependencies, pool, setTime } from '../../../test/testServer';
import { closeResolvedRequestsJob } from './closingJob';

let agent: TestUser;
let user: TestUser;

beforeAll(async () => {
  agent = await createSupportAgent();
});

beforeEach(async () => {
  user = await signInUser();
});

describe('a new request', () => {
  it('is open, with its description and files as the first message', async () => {
    const attachmentIds = [(await createAttachment(user)).id, (await createAttachment(user)).id];
    expect(await createSupportRequest(user, { attachmentIds })).toMatchObject({
      status: 'open',
      attachmentCount: 2,
      messages: [{ body: 'Which rate should I enter?', fromAgent: false, attachmentIds }],
    });
  });

  it('shows the agent the app version and platform', async () => {
    const request = await readSupportRequest(agent, await createSupportRequest(user));
    expect(request).toMatchObject({ appVersion: '1.2.0', platform: 'ios 19' });
  });

  it('accepts texts at their limits', async () => {
    const input = { subject: 'a'.repeat(120), description: 'a'.repeat(4000) };
    await postSupportRequest(user, input).expect(201);
  });

  const repeatedId = randomUUID();
  it.each([
    ['subject', 'a'.repeat(121), 'Use at most 120 characters.'],
    ['description', 'a'.repeat(4001), 'Use at most 4,000 characters.'],
    ['description', ' ', 'Fill in this field.'],
    ['category', 'sales', 'Choose a category.'],
    ['attachmentIds', [repeatedId, repeatedId], 'Attach each file only once.'],
    [
      'attachmentIds',
      Array.from({ length: 6 }, () => randomUUID()),
      'Attach at most 5 files to one message.',
    ],
  ])('refuses an invalid %s (case %#)', async (fieldName, value, expectedMessage) => {
    const response = await postSupportRequest(user, { [fieldName]: value }).expect(422);
    expect(response.body).toMatchObject({ fieldErrors: { [fieldName]: expectedMessage } });
  });

  it('is not stored when a file has not been uploaded', async () => {
    const attachmentIds = [(await createPendingAttachment(user)).id];
    await postSupportRequest(user, { attachmentIds }).expect(422);
    await user.client.get('/support-requests').expect({ items: [] });
  });

  it('is stored once when its ID is repeated', async () => {
    const request = await createSupportRequest(user);
    const repeatedRequest = await createSupportRequest(user, { id: request.id, subject: 'Other' });
    expect(repeatedRequest).toEqual(request);
  });
});

it('lists requests that await the user first, then the latest updated', async () => {
  await postSupportMessage(agent, await createSupportRequest(user, { subject: 'Awaiting' }), {
    isInformationRequest: true,
  });
  await createSupportRequest(user, { subject: 'Older' });
  setTime('2026-10-13T09:00:00Z');
  await createSupportRequest(user, { subject: 'Newer' });
  expect((await user.client.get('/support-requests')).body).toMatchObject({
    items: [{ subject: 'Awaiting' }, { subject: 'Newer' }, { subject: 'Older' }],
  });
});

describe('a reply', () => {
  it('from an agent moves an open request to in progress', async () => {
    const request = await createSupportRequest(user);
    await postSupportMessage(agent, request).expect(201);
    expect((await readSupportRequest(user, request)).status).toBe('inProgress');
  });

  it("to the agent's question moves the request to in progress", async () => {
    const request = await createSupportRequest(user);
    await postSupportMessage(agent, request, { isInformationRequest: true }).expect(201);
    await postSupportMessage(user, request).expect(201);
    expect((await readSupportRequest(user, request)).status).toBe('inProgress');
  });

  it('can be a file alone', async () => {
    const attachmentIds = [(await createAttachment(user)).id];
    const request = await createSupportRequest(user);
    await postSupportMessage(user, request, { body: '', attachmentIds }).expect(201);
  });

  it('cannot be empty', async () => {
    await postSupportMessage(user, await createSupportRequest(user), { body: ' ' }).expect(422);
  });

  it('is stored once when its ID arrives twice at the same time', async () => {
    const request = await createSupportRequest(user);
    const id = randomUUID();
    await Promise.all([1, 2].map(() => postSupportMessage(user, request, { id }).expect(201)));
    expect((await readSupportRequest(user, request)).messages).toHaveLength(2);
  });

  it('is refused once the request is closed', async () => {
    const request = await createSupportRequest(user);
    await agent.client.post(`${request.path}/close`).expect(200);
    const response = await postSupportMessage(user, request).expect(422);
    expect(response.body).toMatchObject({ code: 'REQUEST_CLOSED' });
  });

  it("in an agent's own request is a user's", async () => {
    const response = await postSupportMessage(agent, await createSupportRequest(agent));
    expect(response.body).toMatchObject({ fromAgent: false });
  });
});

describe('a request resolved on 12 October at 09:00', () => {
  it('reopens on a reply just before the 14 days end', async () => {
    const request = await createResolvedRequest(user, agent);
    setTime('2026-10-26T08:59:59Z');
    await postSupportMessage(user, request).expect(201);
    const reopenedRequest = await readSupportRequest(user, request);
    expect(reopenedRequest).toMatchObject({ status: 'open', closesAt: null });
  });

  it('refuses a reply after 14 days although the job has not run', async () => {
    const request = await createResolvedRequest(user, agent);
    setTime('2026-10-26T09:00:00Z');
    const response = await postSupportMessage(user, request).expect(422);
    expect(response.body).toMatchObject({ code: 'REQUEST_CLOSED' });
  });

  it('keeps its closing time when an agent adds a reply', async () => {
    const request = await createResolvedRequest(user, agent);
    setTime('2026-10-20T09:00:00Z');
    await postSupportMessage(agent, request).expect(201);
    expect((await readSupportRequest(user, request)).closesAt).toBe('2026-10-26T09:00:00.000Z');
  });

  it.each([
    ['2026-10-26T08:59:59Z', 'resolved'],
    ['2026-10-26T09:00:00Z', 'closed'],
  ])('after the job at %s is stored as %s', async (time, expectedStatus) => {
    const { id } = await createResolvedRequest(user, agent);
    setTime(time);
    await closeResolvedRequestsJob.run(dependencies);
    const { rows } = await pool.query('SELECT status FROM support_requests WHERE id = $1', [id]);
    expect(rows).toEqual([{ status: expectedStatus }]);
  });
});

describe('deleting', () => {
  it('removes an unanswered request', async () => {
    const request = await createSupportRequest(user);
    await user.client.delete(request.path).expect(204);
    await user.client.get(request.path).expect(404);
  });

  it('is refused once an agent has written', async () => {
    const request = await createSupportRequest(user);
    await postSupportMessage(agent, request);
    await user.client.delete(request.path).expect(422);
  });

  it('is refused for an agent', async () => {
    await agent.client.delete((await createSupportRequest(user)).path).expect(403);
  });
});
