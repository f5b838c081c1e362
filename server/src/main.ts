import { once } from 'node:events';
import { createApp } from './app';
import { readEnvironment, serverEnvironmentSchema } from './configuration';
import { createPool } from './database/pool';
import type { Dependencies } from './dependencies';
import { drainServer } from './http/drainServer';
import { createRateLimiter } from './http/rateLimiter';
import { createEmailQueue, startJobQueue, startWorkers } from './jobs/jobQueue';
import { createLogger } from './logger';
import { createSmtpMailer } from './mailer';
import { scheduledJobs } from './modules';
import { invalidateAllSummaries } from './modules/storedSummaries/queries';

// Node's default of five minutes would cut off a 10 MB upload on a slow connection.
const REQUEST_TIMEOUT_MS = 60 * 60_000;

const environment = readEnvironment(serverEnvironmentSchema);
const logger = createLogger(environment.LOG_LEVEL);
const pool = createPool(environment.DATABASE_URL, logger);
const boss = await startJobQueue(pool, logger);
// pg-boss does not await the query that completes a job, so a lost connection would end the process.
process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));

const dependencies: Dependencies = {
  pool,
  logger,
  clock: { getTime: () => new Date() },
  mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
  emailQueue: createEmailQueue(boss),
  rateLimiter: createRateLimiter(pool),
  attachmentDirectory: environment.ATTACHMENT_DIRECTORY,
};
await invalidateAllSummaries(pool);
await startWorkers(boss, dependencies, scheduledJobs);

const app = createApp(dependencies, {
  corsOrigins: environment.CORS_ORIGINS,
  trustedProxies: environment.TRUSTED_PROXIES,
});
const server = app.listen(environment.PORT, environment.HOST);
server.requestTimeout = REQUEST_TIMEOUT_MS;
await once(server, 'listening');
logger.info({ address: server.address() }, 'Listening');

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
logger.info('Shutting down');
await drainServer(server);
await boss.stop();
await pool.end();
