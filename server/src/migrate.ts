import { runner } from 'node-pg-migrate';
import { createQueues } from './jobs/jobQueue';
import { scheduledJobs } from './modules';

/** Applies pending migrations from `migrations/` in the working directory, and creates job queues. */
export async function migrateDatabase(
  databaseUrl: string,
  log: (message: string) => void,
): Promise<void> {
  await runner({
    databaseUrl,
    dir: 'migrations',
    direction: 'up',
    migrationsTable: 'schema_migrations',
    singleTransaction: true,
    log,
  });
  await createQueues(databaseUrl, scheduledJobs);
}
