import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { createDatabaseIfMissing } from './database';
import { startSmtpSink, type ReceivedEmail } from './smtpSink';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const HEALTH_POLL_INTERVAL_MS = 200;

/** Where a running backend can be reached. */
export interface Backend {
  apiUrl: string;
  databaseUrl: string;
  mailboxPath: string;
}

interface BackendOptions {
  databaseUrl: string;
  /** Holds the attachments and the mailbox. */
  dataDirectory: string;
  host: string;
  apiPort: number;
  smtpPort: number;
  corsOrigins: string[];
  /** Restarts the server when its source changes. */
  isWatching?: boolean;
  onEmail?(email: ReceivedEmail): void;
}

/** Runs one of server/src/commands from its source. */
export async function runServerCommand(databaseUrl: string, name: string, ...args: string[]) {
  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', `src/commands/${name}.ts`, ...args],
    { cwd: SERVER_DIRECTORY, env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
}

function isHealthy(apiUrl: string): Promise<boolean> {
  return fetch(`${apiUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Migrates the database, and starts the SMTP sink and the real server. */
export async function startBackend(options: BackendOptions) {
  const { databaseUrl, dataDirectory, apiPort, smtpPort } = options;
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are missing. Run: npm ci --prefix server");
  }
  await createDatabaseIfMissing(databaseUrl);
  await runServerCommand(databaseUrl, 'migrate');

  const mailboxPath = path.join(dataDirectory, 'mailbox.jsonl');
  const sink = await startSmtpSink(smtpPort, mailboxPath, options.onEmail);
  const watchArguments = options.isWatching ? ['--watch', '--watch-preserve-output'] : [];
  const server = spawn(process.execPath, [...watchArguments, '--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      LOG_LEVEL: 'warn',
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
      MAIL_FROM: 'Consorta <no-reply@consorta.example>',
      ATTACHMENT_DIRECTORY: path.join(dataDirectory, 'attachments'),
      HOST: options.host,
      PORT: String(apiPort),
      CORS_ORIGINS: options.corsOrigins.join(','),
    },
  });
  const serverExit = once(server, 'exit');
  process.once('exit', () => server.kill());

  const apiUrl = `http://127.0.0.1:${apiPort}`;
  while (!(await isHealthy(apiUrl))) {
    if (server.exitCode !== null) {
      throw new Error(`The server exited during start-up: exitCode=${server.exitCode}`);
    }
    await setTimeout(HEALTH_POLL_INTERVAL_MS);
  }

  const backend: Backend = { apiUrl, databaseUrl, mailboxPath };
  async function stopBackend() {
    server.kill();
    await serverExit;
    sink.close();
  }
  return { backend, stopBackend };
}
