import { once } from 'node:events';
import type { Server } from 'node:http';

// Below the 30 seconds after which Kubernetes, for one, sends SIGKILL.
const DRAIN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops accepting connections, and resolves once the requests in progress have been answered. */
export async function drainServer(server: Server): Promise<void> {
  server.close();
  // `close` ends only the connections that are idle now. A proxy would keep using the others.
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server, 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}
