import type { Pool } from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Queryable } from '../database/query';
import type { Dependencies, Email, EmailQueue } from '../dependencies';

export const EMAIL_QUEUE_NAME = 'send-email';
// With backoff from 30 seconds, 12 retries outlast an SMTP outage of more than a day.
const EMAIL_RETRY_OPTIONS = { retryLimit: 12, retryDelay: 30, retryBackoff: true };
const EMAIL_POLLING_SECONDS = 1;
const EMAIL_WORKER_COUNT = 4;

/** pg-boss runs each occurrence once, however many server processes there are. */
export interface ScheduledJob {
  name: string;
  /** In UTC. */
  cron: string;
  run(dependencies: Dependencies): Promise<void>;
}

function toBossDatabase(database: Queryable): PgBoss.Db {
  return { executeSql: (sql, values) => database.query(sql, values) };
}

/**
 * Part of migrating, not of starting: processes that create a queue at the same time deadlock, and
 * `insert` silently drops the jobs of a queue that does not exist.
 */
export async function createQueues(
  databaseUrl: string,
  scheduledJobs: readonly ScheduledJob[],
): Promise<void> {
  const boss = new PgBoss({ connectionString: databaseUrl, supervise: false });
  await boss.start();
  for (const name of [EMAIL_QUEUE_NAME, ...scheduledJobs.map((job) => job.name)]) {
    await boss.createQueue(name);
  }
  await boss.stop({ graceful: false });
}

export async function startJobQueue(pool: Pool, logger: Logger): Promise<PgBoss> {
  const boss = new PgBoss({ db: toBossDatabase(pool), migrate: false });
  boss.on('error', (error) => logger.error({ err: error }, 'Job queue failed'));
  if (!(await boss.isInstalled())) {
    throw new Error('The database at DATABASE_URL is not migrated. Run `npm run migrate` first.');
  }
  await boss.start();
  return boss;
}

export function createEmailQueue(boss: PgBoss): EmailQueue {
  return {
    async enqueueEmails(database, emails) {
      const jobs = emails.map((data) => ({ name: EMAIL_QUEUE_NAME, data, ...EMAIL_RETRY_OPTIONS }));
      await boss.insert(jobs, { db: toBossDatabase(database) });
    },
  };
}

/** pg-boss stores a job's error and retries the job, but reports nothing. */
async function runLoggingFailure(logger: Logger, queueName: string, run: () => Promise<void>) {
  try {
    await run();
  } catch (error) {
    logger.error({ err: error, queueName }, 'Job failed');
    throw error;
  }
}

/** Takes one email at a time, since pg-boss fails and retries a batch as a whole. */
async function startEmailWorker(boss: PgBoss, { mailer, logger }: Dependencies): Promise<void> {
  const options = { pollingIntervalSeconds: EMAIL_POLLING_SECONDS };
  const workerId: string = await boss.work<Email>(EMAIL_QUEUE_NAME, options, async (jobs) => {
    for (const job of jobs) {
      await runLoggingFailure(logger, EMAIL_QUEUE_NAME, () => mailer.sendEmail(job.data));
    }
    // Skips the polling interval, which would otherwise follow each email of a burst.
    boss.notifyWorker(workerId);
  });
}

export async function startWorkers(
  boss: PgBoss,
  dependencies: Dependencies,
  scheduledJobs: readonly ScheduledJob[],
): Promise<void> {
  for (let index = 0; index < EMAIL_WORKER_COUNT; index++) {
    await startEmailWorker(boss, dependencies);
  }
  for (const job of scheduledJobs) {
    await boss.schedule(job.name, job.cron);
    await boss.work(job.name, () =>
      runLoggingFailure(dependencies.logger, job.name, () => job.run(dependencies)),
    );
  }
}
