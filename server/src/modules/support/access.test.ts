import { beforeAll, beforeEach, describe, it } from 'vitest';
import {
  createAdministrator,
  createMember,
  signInUser,
  type TestUser,
} from '../../../test/factories/accounts';
import { createAttachment } from '../../../test/factories/attachments';
import { createProject } from '../../../test/factories/projects';
import {
  createSupportAgent,
  createSupportRequest,
  postSupportMessage,
  postSupportRequest,
} from '../../../test/factories/support';

let agent: TestUser;
let user: TestUser;

beforeAll(async () => {
  agent = await createSupportAgent();
});

beforeEach(async () => {
  user = await signInUser();
});

describe('access', () => {
  it.each([
    ['get', ''],
    ['delete', ''],
    ['post', '/messages'],
    ['post', '/resolve'],
    ['post', '/close'],
  ] as const)("refuses %s %s on another user's request", async (method, suffix) => {
    const { path } = await createSupportRequest(await signInUser());
    await user.client[method](path + suffix)
      .send({ body: 'Hello' })
      .expect(403);
  });

  it("keeps a request from the administrator of its user's organisation", async () => {
    const administrator = await createAdministrator();
    const { path } = await createSupportRequest(await createMember(administrator));
    await administrator.client.get(path).expect(403);
  });

  it("leaves other users' requests out of an agent's own list", async () => {
    await createSupportRequest(user);
    await (await createSupportAgent()).client.get('/support-requests').expect({ items: [] });
  });

  it("refuses the ID of another user's request", async () => {
    const { id } = await createSupportRequest(await signInUser());
    await postSupportRequest(user, { id }).expect(403);
  });

  it("refuses the ID of another user's message", async () => {
    const { messages } = await createSupportRequest(await signInUser());
    const request = await createSupportRequest(user);
    await postSupportMessage(user, request, { id: messages[0]?.id }).expect(422);
  });

  it.each(['/resolve', '/close'])('refuses %s for the requester', async (suffix) => {
    await user.client.post((await createSupportRequest(user)).path + suffix).expect(403);
  });

  it('refuses an information request from the requester', async () => {
    const request = await createSupportRequest(user);
    await postSupportMessage(user, request, { isInformationRequest: true }).expect(403);
  });

  it("keeps a request's files from other users", async () => {
    const { id } = await createAttachment(user);
    await createSupportRequest(user, { attachmentIds: [id] });
    await (await signInUser()).client.get(`/attachments/${id}`).expect(403);
  });

  it("lets an agent read a request's files", async () => {
    const { id } = await createAttachment(user);
    await createSupportRequest(user, { attachmentIds: [id] });
    await agent.client.get(`/attachments/${id}`).expect(200);
  });

  it("lets the requester read an agent's files", async () => {
    const { id } = await createAttachment(agent);
    await postSupportMessage(agent, await createSupportRequest(user), { attachmentIds: [id] });
    await user.client.get(`/attachments/${id}`).expect(200);
  });

  it('keeps files outside a request from an agent', async () => {
    await agent.client.get(`/attachments/${(await createAttachment(user)).id}`).expect(403);
  });

  it("refuses another user's file as an attachment", async () => {
    const { id } = await createAttachment(await signInUser());
    await postSupportRequest(user, { attachmentIds: [id] }).expect(403);
  });
});

describe('an agent', () => {
  it('cannot read a project', async () => {
    const project = await createProject(await createAdministrator());
    await agent.client.get(`/projects/${project.id}`).expect(403);
  });

  it("cannot read an organisation's pay", async () => {
    const { orgId } = await createAdministrator();
    await agent.client.get(`/organisations/${orgId}/personnel-rates?year=2026`).expect(403);
  });
});
