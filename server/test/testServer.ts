import { once } from 'node:events';
import request from 'supertest';
import { inject, onTestFinished } from 'vitest';
import { createApp } from '../src/app';
import { createPool } from '../src/database/pool';
import { queryRows } from '../src/database/query';
import type { Dependencies, Email } from '../src/dependencies';
import { createRateLimiter } from '../src/http/rateLimiter';
import { createEmailQueue, EMAIL_QUEUE_NAME, startJobQueue } from '../src/jobs/jobQueue';
import { createLogger } from '../src/logger';

const DEFAULT_TIME = '2026-10-12T09:00:00.000Z';

const databaseUrl = inject('databaseUrl');
const logger = createLogger('error');
const sentEmails: Email[] = [];
let currentTime = DEFAULT_TIME;

export const pool = createPool(databaseUrl, logger);

export const dependencies: Dependencies = {
  pool,
  logger,
  clock: { getTime: () => new Date(currentTime) },
  mailer: {
    sendEmail(email) {
      sentEmails.push(email);
      return Promise.resolve();
    },
  },
  emailQueue: createEmailQueue(await startJobQueue(pool, logger)),
  rateLimiter: createRateLimiter(pool),
  attachmentDirectory: inject('attachmentDirectory'),
};

const app = createApp(dependencies, { corsOrigins: [], trustedProxies: ['loopback'] });
export const server = app.listen(0, '127.0.0.1');
await once(server, 'listening');

export const anonymousClient = request.agent(server);

/** Sets the server's clock until the end of the current test. */
export function setTime(time: string): void {
  currentTime = time;
  onTestFinished(() => {
    currentTime = DEFAULT_TIME;
  });
}

export function getLatestSignInCode(address: string): string | undefined {
  return sentEmails.findLast((email) => email.to === address)?.subject.match(/\d{8}/)?.[0];
}

/** No worker runs in these tests, so enqueued emails stay in the job table. */
export async function listEnqueuedEmails(address: string): Promise<Email[]> {
  const rows = await queryRows<{ data: Email }>(
    pool,
    `SELECT data FROM pgboss.job WHERE name = $1 AND data ->> 'to' = $2 ORDER BY created_on`,
    [EMAIL_QUEUE_NAME, address],
  );
  return rows.map((row) => row.data);
}
