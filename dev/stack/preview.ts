import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { ROOT_DIRECTORY } from './backend';

export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');

/** Nothing here needs Expo's online services, and its output is piped, not a terminal. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Exports the browser preview into `outputDirectory` and serves it on loopback. */
export async function servePreviewBuild(port: number, outputDirectory: string): Promise<Server> {
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--no-minify', '--output-dir', outputDirectory],
    { cwd: PREVIEW_DIRECTORY, env: { ...process.env, ...EXPO_ENVIRONMENT } },
  );
  const server = createServer(sirv(outputDirectory, { single: true, dotfiles: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
