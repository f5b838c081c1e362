import { beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { signInUser, type TestUser } from '../../../test/factories/accounts';
import {
  createResolvedRequest,
  createSupportAgent,
  createSupportRequest,
  postSupportMessage,
} from '../../../test/factories/support';
import { dependencies, listEnqueuedEmails, pool } from '../../../test/testServer';

let agent: TestUser;
let user: TestUser;

beforeAll(async () => {
  agent = await createSupportAgent();
});

beforeEach(async () => {
  user = await signInUser();
});

describe('email to the user', () => {
  async function listSubjects() {
    return (await listEnqueuedEmails(user.email)).map((email) => email.subject);
  }

  it.each([
    [false, 'Support replied: Exchange rate'],
    [true, 'Support needs your reply: Exchange rate'],
  ])('follows a message with isInformationRequest=%s', async (isInformationRequest, subject) => {
    await postSupportMessage(agent, await createSupportRequest(user), { isInformationRequest });
    expect(await listSubjects()).toEqual([subject]);
  });

  it('links to the request', async () => {
    const request = await createSupportRequest(user);
    await postSupportMessage(agent, request);
    const [email] = await listEnqueuedEmails(user.email);
    expect(email?.text).toContain(`consorta://support-request?requestId=${request.id}`);
  });

  it('follows a resolution', async () => {
    await createResolvedRequest(user, agent);
    expect(await listSubjects()).toEqual(['Resolved: Exchange rate']);
  });

  it('does not follow their own reply', async () => {
    await postSupportMessage(user, await createSupportRequest(user));
    expect(await listSubjects()).toEqual([]);
  });

  it('has a subject of one line', async () => {
    await postSupportMessage(agent, await createSupportRequest(user, { subject: 'One\r\nTwo' }));
    expect(await listSubjects()).toEqual(['Support replied: One Two']);
  });

  it('is enqueued with retries and backoff', async () => {
    await createResolvedRequest(user, agent);
    const { rows } = await pool.query(
      `SELECT retry_limit, retry_backoff FROM pgboss.job WHERE data ->> 'to' = $1`,
      [user.email],
    );
    expect(rows).toEqual([{ retry_limit: 12, retry_backoff: true }]);
  });

  it('is enqueued during an SMTP outage', async () => {
    const sendEmail = vi.spyOn(dependencies.mailer, 'sendEmail').mockRejectedValue(new Error());
    onTestFinished(() => sendEmail.mockRestore());
    await postSupportMessage(agent, await createSupportRequest(user)).expect(201);
    expect(await listSubjects()).toHaveLength(1);
  });
});
