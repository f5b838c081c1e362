import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

/** DATABASE_URL, or a local database. pg needs the user's name where $USER is not set. */
export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? `postgres://${userInfo().username}@localhost/consorta_dev`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function executeQuery(databaseUrl: string, sql: string, values?: unknown[]) {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await executeQuery(
    maintenanceUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  ).catch((error: NodeJS.ErrnoException) => {
    const { host } = new URL(databaseUrl);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  if (rowCount === 0) {
    await executeQuery(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeQuery(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}
