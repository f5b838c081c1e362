import pg from 'pg';
import type { Logger } from 'pino';

const LOCK_TIMEOUT_MS = 10_000;
const CONNECTION_TIMEOUT_MS = 10_000;

// By default pg turns a date into a local Date, which is a day off east of UTC.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);
// Timestamps stay ISO strings from the row to the response.
pg.types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  // Without this listener on the pool and its clients, a dropped connection would end the process.
  const logConnectionError = (error: Error) => logger.warn(`Connection lost: ${error.message}`);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg-pool awaits it.
    async onConnect(client) {
      client.on('error', logConnectionError);
      // Compiling a report's queries takes longer than running them.
      await client.query(`SET lock_timeout = ${LOCK_TIMEOUT_MS}; SET jit = off`);
    },
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Detects a database host that disappeared without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  });
  pool.on('error', logConnectionError);
  return pool;
}
