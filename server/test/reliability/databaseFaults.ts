import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { afterAll, inject, onTestFinished } from 'vitest';
import { pool } from '../testServer';
import { waitUntil } from '../waitUntil';
import type { ServerProcess } from './serverProcess';

const DEFAULT_POSTGRESQL_PORT = 5432;

/** Makes every write to `tableName` wait, until the returned function is called. */
export async function blockTable(tableName: string): Promise<() => Promise<unknown>> {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE`);
  return () => client.query('COMMIT');
}

/** Every audited write then waits inside its transaction, after it has changed its records. */
export function blockAuditedWrites() {
  return blockTable('audit_events');
}

export async function waitForBlockedConnections(minimumCount: number): Promise<void> {
  await waitUntil(async () => {
    const { rows } = await pool.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rows.length >= minimumCount;
  });
}

export async function terminateConnections({ applicationName }: ServerProcess): Promise<void> {
  await pool.query(
    `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [applicationName],
  );
}

/** Forwards to this run's database until the test file ends, except between `stop` and `resume`. */
export async function startDatabaseProxy() {
  const url = new URL(inject('databaseUrl'));
  const target = { host: url.hostname, port: Number(url.port || DEFAULT_POSTGRESQL_PORT) };
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  const listenOnPort = (port: number) => once(server.listen(port, '127.0.0.1'), 'listening');

  function stop(): void {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  }

  await listenOnPort(0);
  afterAll(stop);
  const { port } = server.address() as AddressInfo;
  url.host = `127.0.0.1:${port}`;

  async function resume(): Promise<void> {
    if (!server.listening) {
      await listenOnPort(port);
    }
  }
  return { databaseUrl: url.href, stop, resume };
}
