import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import type { TestProject } from 'vitest/node';
import { migrateDatabase } from '../src/migrate';

declare module 'vitest' {
  export interface ProvidedContext {
    databaseUrl: string;
    attachmentDirectory: string;
  }
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? `postgres://${userInfo().username}@localhost`);
  url.pathname = databaseName;
  return url.href;
}

async function executeMaintenanceStatement(sql: string): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(sql);
  await client.end();
}

/** Creates a database for this run on the server that DATABASE_URL names, and drops it afterwards. */
export default async function setUpDatabase(project: TestProject) {
  const databaseName = `consorta_test_${randomBytes(6).toString('hex')}`;
  const dropDatabase = () =>
    executeMaintenanceStatement(`DROP DATABASE ${databaseName} WITH (FORCE)`);

  await executeMaintenanceStatement(`CREATE DATABASE ${databaseName}`);
  try {
    await migrateDatabase(getDatabaseUrl(databaseName), () => {});
  } catch (error) {
    await dropDatabase();
    throw error;
  }
  project.provide('databaseUrl', getDatabaseUrl(databaseName));
  const attachmentDirectory = await mkdtemp(join(tmpdir(), 'consorta-test-'));
  project.provide('attachmentDirectory', attachmentDirectory);
  return async () => {
    await dropDatabase();
    await rm(attachmentDirectory, { recursive: true });
  };
}
