import { upsertSupportAgent } from '../../src/modules/support/queries';
import type {
  SupportMessageInput,
  SupportRequest,
  SupportRequestInput,
} from '../../src/modules/support/schemas';
import { pool } from '../testServer';
import { createEmailAddress, signInUser, type TestUser } from './accounts';

export async function createSupportAgent(): Promise<TestUser> {
  const email = createEmailAddress();
  await upsertSupportAgent(pool, new Date(), email);
  const agent = await signInUser(email);
  await agent.client.patch('/me').send({ displayName: 'Inês Carvalho' }).expect(200);
  return agent;
}

/** Sends the request without asserting the status. */
export function postSupportRequest(user: TestUser, overrides: Partial<SupportRequestInput> = {}) {
  return user.client.post('/support-requests').send({
    subject: 'Exchange rate',
    category: 'costs',
    description: 'Which rate should I enter?',
    appVersion: '1.2.0',
    platform: 'ios 19',
    ...overrides,
  });
}

export async function createSupportRequest(
  user: TestUser,
  overrides: Partial<SupportRequestInput> = {},
): Promise<SupportRequest & { path: string }> {
  const request = (await postSupportRequest(user, overrides).expect(201)).body as SupportRequest;
  return { ...request, path: `/support-requests/${request.id}` };
}

export async function createResolvedRequest(user: TestUser, agent: TestUser) {
  const request = await createSupportRequest(user);
  await agent.client.post(`${request.path}/resolve`).expect(200);
  return request;
}

/** Sends the message without asserting the status. */
export function postSupportMessage(
  author: TestUser,
  { id }: SupportRequest,
  overrides: Partial<SupportMessageInput> = {},
) {
  return author.client
    .post(`/support-requests/${id}/messages`)
    .send({ body: 'Use the card rate.', ...overrides });
}

export async function readSupportRequest(user: TestUser, { id }: SupportRequest) {
  const response = await user.client.get(`/support-requests/${id}`).expect(200);
  return response.body as SupportRequest;
}
