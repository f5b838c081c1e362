import { once } from 'node:events';
import pg from 'pg';
import { afterAll, inject } from 'vitest';
import { createApp } from '../../src/app';
import { queryRow, queryRows, type Queryable } from '../../src/database/query';
import { createRateLimiter } from '../../src/http/rateLimiter';
import { dependencies, pool as committedPool } from '../testServer';

const SAVEPOINT_STATEMENTS = new Map<unknown, string>([
  ['BEGIN', 'SAVEPOINT request'],
  ['COMMIT', 'SET CONSTRAINTS ALL IMMEDIATE; RELEASE SAVEPOINT request'],
  ['ROLLBACK', 'ROLLBACK TO SAVEPOINT request'],
  ['SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY', 'SET TRANSACTION READ ONLY'],
]);

/** A pool of one connection, on which the server's transactions are savepoints. */
function createSavepointPool(): pg.Pool {
  const pool = new pg.Pool({
    connectionString: inject('databaseUrl'),
    max: 1,
    idleTimeoutMillis: 0,
  });
  pool.on('connect', (client) => {
    client.query = new Proxy(client.query.bind(client), {
      apply: (query, _client, [statement, ...rest]: unknown[]): unknown =>
        Reflect.apply(query, client, [SAVEPOINT_STATEMENTS.get(statement) ?? statement, ...rest]),
    });
  });
  return pool;
}

/** A query that returns one checksum for each table of the application, and one for its jobs. */
async function createChecksumQuery(): Promise<string> {
  const tables = await queryRows<{ name: string }>(
    committedPool,
    // A refused request counts against its rate limit.
    `SELECT tablename AS name FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> 'rate_limits'`,
  );
  const columns = [...tables.map(({ name }) => name), 'pgboss.job'].map(
    (name) => `(SELECT sum(hashtext(record::text)) FROM ${name} AS record) AS "${name}"`,
  );
  return `SELECT ${columns.join(', ')}`;
}

/**
 * Starts the application inside a transaction that is rolled back after each request. Thousands of
 * requests, deletions included, can then start from one set of records.
 */
export async function startRollbackServer() {
  const pool = createSavepointPool();
  const app = createApp(
    { ...dependencies, pool, rateLimiter: createRateLimiter(pool) },
    { corsOrigins: [], trustedProxies: [] },
  );
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterAll(async () => {
    server.close();
    await pool.end();
  });

  const checksumQuery = await createChecksumQuery();
  const readChecksums = (database: Queryable) => queryRow(database, checksumQuery);

  async function listChangedTables(): Promise<string[]> {
    const { hasWritten } = await queryRow<{ hasWritten: boolean }>(
      pool,
      'SELECT pg_current_xact_id_if_assigned() IS NOT NULL AS "hasWritten"',
    );
    if (!hasWritten) {
      return [];
    }
    const [before, after] = await Promise.all([readChecksums(committedPool), readChecksums(pool)]);
    return Object.keys(after).filter((tableName) => after[tableName] !== before[tableName]);
  }

  /** For a refused request, `changedTables` lists the tables that it left changed. */
  async function runAndRollBack<Response extends { ok: boolean }>(send: () => Promise<Response>) {
    // These are the synonyms of BEGIN and ROLLBACK, which the pool does not translate.
    await pool.query('START TRANSACTION');
    try {
      const response = await send();
      return { response, changedTables: response.ok ? [] : await listChangedTables() };
    } finally {
      await pool.query('ABORT');
    }
  }

  return { server, runAndRollBack };
}
