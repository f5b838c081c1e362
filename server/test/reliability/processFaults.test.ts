import { Agent } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { signInUser } from '../factories/accounts';
import { createAttachment, JPEG_CONTENT, sendContent } from '../factories/attachments';
import { setUpProject } from '../factories/projects';
import { waitUntil } from '../waitUntil';
import { startCluster } from './cluster';
import { listStoredKeys, sendCostItem } from './costItemRequests';
import { blockAuditedWrites, waitForBlockedConnections } from './databaseFaults';
import { startPartialUpload } from './partialUpload';
import type { ServerProcess } from './serverProcess';

const { getProcess, addProcess } = await startCluster(1);
const survivingServer = getProcess(0);

describe('after SIGKILL', () => {
  /** Kills a process that has acknowledged one cost item and is writing another. */
  async function killDuringWrite() {
    const [server, { project, coordinator }] = await Promise.all([addProcess(), setUpProject()]);
    await sendCostItem(server.connectUser(coordinator), project, 'acknowledged');
    const unblockWrites = await blockAuditedWrites();
    const response = sendCostItem(server.connectUser(coordinator), project, 'interrupted');
    await waitForBlockedConnections(1);
    await server.stop('SIGKILL');
    await Promise.all([response, unblockWrites()]);
    return { project, coordinator: survivingServer.connectUser(coordinator) };
  }

  async function killDuringUpload() {
    const [server, owner] = await Promise.all([addProcess(), signInUser()]);
    const acknowledged = await createAttachment(server.connectUser(owner));
    const upload = await startPartialUpload(server, owner);
    await server.stop('SIGKILL');
    return { ...upload, acknowledged, owner: survivingServer.connectUser(owner) };
  }

  it('the acknowledged write is stored, and the interrupted one is not', async () => {
    const { project, coordinator } = await killDuringWrite();
    expect(await listStoredKeys(coordinator, project)).toEqual(['acknowledged']);
  });

  it('retrying both writes stores each once', async () => {
    const { project, coordinator } = await killDuringWrite();
    await sendCostItem(coordinator, project, 'acknowledged');
    await sendCostItem(coordinator, project, 'interrupted');
    expect(await listStoredKeys(coordinator, project)).toEqual(['acknowledged', 'interrupted']);
  });

  it('the acknowledged file is served, and the partial one is not', async () => {
    const { owner, acknowledged, attachment } = await killDuringUpload();
    await owner.client.get(`/attachments/${acknowledged.id}`).expect(200, JPEG_CONTENT);
    await owner.client.get(`/attachments/${attachment.id}`).expect(404);
  });

  it('retrying the upload stores the whole file', async () => {
    const { owner, attachment, content } = await killDuringUpload();
    await sendContent(owner, attachment, content).expect(200);
    await owner.client.get(`/attachments/${attachment.id}`).expect(200, content);
  });
});

describe('after SIGTERM', () => {
  async function beginShutdown(server: ServerProcess) {
    const exitCode = server.stop('SIGTERM');
    await waitUntil(() => server.getLog().includes('Shutting down'));
    return { exitCode };
  }

  it('a write in progress completes before the process exits with 0', async () => {
    const [server, { project, coordinator }] = await Promise.all([addProcess(), setUpProject()]);
    const unblockWrites = await blockAuditedWrites();
    const response = sendCostItem(server.connectUser(coordinator), project, 'key');
    await waitForBlockedConnections(1);

    const { exitCode } = await beginShutdown(server);
    await unblockWrites();

    expect([(await response)?.status, await exitCode]).toEqual([201, 0]);
  });

  it('an upload in progress completes before the process exits with 0', async () => {
    const [server, owner] = await Promise.all([addProcess(), signInUser()]);
    const { finishUpload } = await startPartialUpload(server, owner);

    const { exitCode } = await beginShutdown(server);

    expect([await finishUpload(), await exitCode]).toEqual([200, 0]);
  });

  it('a busy keep-alive connection does not keep the process running', async () => {
    const [server, { project, coordinator }] = await Promise.all([addProcess(), setUpProject()]);
    const agent = new Agent({ keepAlive: true, maxSockets: 1 });
    onTestFinished(() => agent.destroy());
    const { client } = server.connectUser(coordinator);
    const unblockWrites = await blockAuditedWrites();
    const write = Promise.resolve(client.post(`/projects/${project.id}/invites`).agent(agent));
    await waitForBlockedConnections(1);

    await beginShutdown(server);
    await unblockWrites();
    await write;

    const sendNextRequests = async () => {
      await client.get('/health').agent(agent);
      await client.get('/health').agent(agent);
    };
    await expect(sendNextRequests()).rejects.toThrow();
  });
});
