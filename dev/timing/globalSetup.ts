import { rm } from 'node:fs/promises';
import path from 'node:path';
import { publishTestEnvironment } from '../../e2e/support/environment';
import { startBackend } from '../stack/backend';
import { executeQuery, getDevelopmentDatabaseUrl, replaceDatabaseName } from '../stack/database';
import { PREVIEW_DIRECTORY, servePreviewBuild } from '../stack/preview';

/** Starts the real server on the benchmark's large database, and serves the preview. */
export default async function startTimingEnvironment() {
  const databaseUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), 'consorta_bench_large');
  const { rows } = await executeQuery(
    databaseUrl,
    // A generated user's access token is their ID.
    `SELECT users.id, email, users.id AS "accessToken"
     FROM projects JOIN users ON users.id = created_by WHERE acronym = 'BENCH1'`,
  ).catch((error: unknown) => {
    const message = 'No benchmark data. Run in server/: npm run bench -- --size large --keep';
    throw new Error(message, { cause: error });
  });

  const { default: getPort } = await import('get-port');
  const runDirectory = path.join(PREVIEW_DIRECTORY, 'dist', 'timing');
  const previewPort = await getPort();
  const previewUrl = `http://127.0.0.1:${previewPort}`;
  const previewServer = await servePreviewBuild(previewPort, path.join(runDirectory, 'preview'));
  const { backend, stopBackend } = await startBackend({
    databaseUrl,
    dataDirectory: runDirectory,
    host: '127.0.0.1',
    apiPort: await getPort(),
    smtpPort: await getPort(),
    corsOrigins: [previewUrl],
  });
  publishTestEnvironment({ backend, previewUrl, demoAccounts: { coordinator: rows[0] } });

  return async () => {
    previewServer.close();
    await stopBackend();
    await rm(runDirectory, { recursive: true });
  };
}
