import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { loadDemoData } from '../../dev/demo/loadDemoData';
import { startBackend } from '../../dev/stack/backend';
import {
  dropDatabase,
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/stack/database';
import { PREVIEW_DIRECTORY, servePreviewBuild } from '../../dev/stack/preview';
import { publishTestEnvironment } from './environment';

/** Starts the real server on a database of its own, with the demo data, and serves the preview. */
export default async function startTestEnvironment() {
  const { default: getPort } = await import('get-port');
  const runName = `consorta_e2e_${randomBytes(6).toString('hex')}`;
  // Expo exports only into a directory inside its project.
  const runDirectory = path.join(PREVIEW_DIRECTORY, 'dist', runName);
  const previewPort = await getPort();
  const previewUrl = `http://127.0.0.1:${previewPort}`;

  const { backend, stopBackend } = await startBackend({
    databaseUrl: replaceDatabaseName(getDevelopmentDatabaseUrl(), runName),
    dataDirectory: runDirectory,
    host: '127.0.0.1',
    apiPort: await getPort(),
    smtpPort: await getPort(),
    corsOrigins: [previewUrl],
  });
  async function removeBackend() {
    await stopBackend();
    await dropDatabase(backend.databaseUrl);
    await rm(runDirectory, { recursive: true });
  }

  try {
    const [previewServer, demoAccounts] = await Promise.all([
      servePreviewBuild(previewPort, path.join(runDirectory, 'preview')),
      loadDemoData(backend),
    ]);
    publishTestEnvironment({ backend, previewUrl, demoAccounts });
    return async () => {
      previewServer.close();
      await removeBackend();
    };
  } catch (error) {
    await removeBackend();
    throw error;
  }
}
