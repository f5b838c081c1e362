import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, describe, expect, inject, it, onTestFinished } from 'vitest';
import { createEmailAddress, signInUser } from '../factories/accounts';
import { createPendingAttachment, JPEG_CONTENT, sendContent } from '../factories/attachments';
import { setUpProject } from '../factories/projects';
import { dependencies, pool } from '../testServer';
import { waitUntil } from '../waitUntil';
import { startCluster } from './cluster';
import { listStoredKeys, sendCostItem } from './costItemRequests';
import {
  blockAuditedWrites,
  startDatabaseProxy,
  terminateConnections,
  waitForBlockedConnections,
} from './databaseFaults';

const UNAVAILABLE = { status: 503, body: { code: 'UNAVAILABLE' } };

const proxy = await startDatabaseProxy();
const directory = await mkdtemp(join(inject('attachmentDirectory'), 'volume-'));
const { sink, getProcess } = await startCluster(1, {
  DATABASE_URL: proxy.databaseUrl,
  ATTACHMENT_DIRECTORY: directory,
});
// One process meets every fault of this file, and is never restarted.
const server = getProcess(0);

function enqueueEmail(to: string) {
  return dependencies.emailQueue.enqueueEmails(pool, [
    { to, subject: 'Reminder', text: 'Log hours.' },
  ]);
}

function waitUntilHealthy() {
  return waitUntil(async () => (await server.anonymousClient.get('/health')).ok);
}

describe('when PostgreSQL terminates the connections', () => {
  async function terminateDuringWrite() {
    const { project, coordinator } = await setUpProject();
    const member = server.connectUser(coordinator);
    await sendCostItem(member, project, 'acknowledged');
    const unblockWrites = await blockAuditedWrites();
    const response = sendCostItem(member, project, 'interrupted');
    await waitForBlockedConnections(1);
    await terminateConnections(server);
    await unblockWrites();
    await waitUntilHealthy();
    return { project, member, response: await response };
  }

  it('the write in progress answers 503', async () => {
    expect((await terminateDuringWrite()).response).toMatchObject(UNAVAILABLE);
  });

  it('the retried write is stored once', async () => {
    const { project, member } = await terminateDuringWrite();
    await sendCostItem(member, project, 'interrupted');
    expect(await listStoredKeys(member, project)).toEqual(['acknowledged', 'interrupted']);
  });

  it('a process that was completing a job keeps running', async () => {
    const logOffset = server.getLog().length;
    await pool.query(`
      CREATE FUNCTION terminate_connection() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN PERFORM pg_terminate_backend(pg_backend_pid()); RETURN NEW; END';
      CREATE TRIGGER terminate_on_completion BEFORE UPDATE ON pgboss.job FOR EACH ROW
        WHEN (NEW.state = 'completed') EXECUTE FUNCTION terminate_connection()`);
    onTestFinished(async () => {
      await pool.query('DROP FUNCTION terminate_connection CASCADE');
    });

    await enqueueEmail(createEmailAddress());
    await waitUntil(() => server.getLog().includes('terminating connection', logOffset));

    await expect(waitUntilHealthy()).resolves.toBe(true);
  });
});

describe('when the database is unreachable', () => {
  afterEach(() => proxy.resume());

  it('the health check, sign-in and writes answer 503', async () => {
    const { project, coordinator } = await setUpProject();
    proxy.stop();
    const responses = [
      await server.anonymousClient.get('/health'),
      await server.anonymousClient.post('/auth/session').send({ email: coordinator.email }),
      await sendCostItem(server.connectUser(coordinator), project, 'key'),
    ];
    expect(responses).toMatchObject([UNAVAILABLE, UNAVAILABLE, UNAVAILABLE]);
  });

  it('requests resume once it is back', async () => {
    proxy.stop();
    await server.anonymousClient.get('/health').expect(503);

    await proxy.resume();

    await expect(waitUntilHealthy()).resolves.toBe(true);
  });

  it('jobs resume once it is back', async () => {
    proxy.stop();
    const address = createEmailAddress();
    await enqueueEmail(address);

    await proxy.resume();
    await waitUntil(() => sink.listSubjects(address).length > 0);

    expect(sink.listSubjects(address)).toEqual(['Reminder']);
  });
});

describe('when the attachment directory is unwritable', () => {
  /** File modes do not stop root, so a regular file takes the directory's path. */
  async function failUpload() {
    await rm(directory, { recursive: true });
    await writeFile(directory, '');
    const owner = server.connectUser(await signInUser());
    const attachment = await createPendingAttachment(owner);
    const response = await sendContent(owner, attachment);
    return { owner, attachment, response };
  }

  it('an upload says that files cannot be stored', async () => {
    expect((await failUpload()).response).toMatchObject({
      status: 503,
      body: { code: 'STORAGE_UNAVAILABLE' },
    });
  });

  it('the retried upload succeeds once it is repaired', async () => {
    const { owner, attachment } = await failUpload();
    await rm(directory);
    await sendContent(owner, attachment).expect(200);
    await owner.client.get(`/attachments/${attachment.id}`).expect(200, JPEG_CONTENT);
  });
});
