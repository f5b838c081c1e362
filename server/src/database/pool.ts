import pg from 'pg';
import type { Logger } from 'pino';

const LOCK_TIMEOUT_MS = 10_000;
const CONNECTION_TIMEOUT_MS = 10_000;

// By default pg turns a date into a local Date, which is a day off east of UTC.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);
// Timestamps stay ISO strings from the row to the response.
pg.types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    lock_timeout: LOCK_TIMEOUT_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Detects a database host that disappeared without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without these listeners, a dropped connection would end the process.
  const logConnectionError = (error: Error) => logger.warn(`Connection lost: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
