import concurrently from 'concurrently';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { loadDemoData } from './demo/loadDemoData';
import { DEMO_LOGINS } from './demo/logins';
import { DEV_PORTS } from './ports';
import { ROOT_DIRECTORY, startBackend } from './stack/backend';
import { executeQuery, getDevelopmentDatabaseUrl } from './stack/database';
import { EXPO_ENVIRONMENT, PREVIEW_DIRECTORY } from './stack/preview';

const PREVIEW_URL = `http://localhost:${DEV_PORTS.preview}`;
const ALL_INTERFACES = '0.0.0.0';
const HOST = process.env.HOST ?? ALL_INTERFACES;

/** A phone reaches this computer by its address on the local network. */
function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  return lanInterface?.address ?? 'localhost';
}

function printSummary(phoneApiUrl: string): void {
  const logins = Object.values(DEMO_LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(28)} ${description}`,
  );
  console.log(`
Browser preview  ${PREVIEW_URL}
Metro (phone)    http://${getLanAddress()}:${DEV_PORTS.metro}
Server           ${phoneApiUrl}

Test logins (the sign-in code is printed here):
${logins.join('\n')}
`);
}

async function runMetroServers(phoneApiUrl: string): Promise<void> {
  const env = { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: phoneApiUrl };
  const { result } = concurrently(
    [
      { name: 'phone', command: `expo start --dev-client --port ${DEV_PORTS.metro}`, env },
      {
        name: 'preview',
        command: `expo start --web --port ${DEV_PORTS.preview}`,
        cwd: PREVIEW_DIRECTORY,
        env,
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => {
    throw new Error('Metro stopped. Its output is above.');
  });
}

async function startDevelopment(): Promise<void> {
  let isLoadingDemoData = false;
  const { backend, stopBackend } = await startBackend({
    databaseUrl: getDevelopmentDatabaseUrl(),
    dataDirectory: path.join(ROOT_DIRECTORY, '.data'),
    host: HOST,
    apiPort: DEV_PORTS.api,
    smtpPort: DEV_PORTS.smtp,
    corsOrigins: [PREVIEW_URL, `http://127.0.0.1:${DEV_PORTS.preview}`],
    isWatching: true,
    onEmail({ to, subject }) {
      if (!isLoadingDemoData) {
        console.log(`[email] ${to}: ${subject}`);
      }
    },
  });

  const { rowCount: userCount } = await executeQuery(
    backend.databaseUrl,
    'SELECT FROM users LIMIT 1',
  );
  if (userCount === 0) {
    console.log('Loading demo data…');
    isLoadingDemoData = true;
    await loadDemoData(backend);
    isLoadingDemoData = false;
  }

  const apiHost = HOST === ALL_INTERFACES ? getLanAddress() : HOST;
  const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${apiHost}:${DEV_PORTS.api}`;
  printSummary(phoneApiUrl);
  await runMetroServers(phoneApiUrl);
  await stopBackend();
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
