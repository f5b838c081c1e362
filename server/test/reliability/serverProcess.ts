import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import request from 'supertest';
import { inject } from 'vitest';
import type { TestUser } from '../factories/accounts';
import { waitUntil } from '../waitUntil';
import type { SmtpSink } from './smtpSink';

/** Starts the built server on a free loopback port, with this run's database and files. */
export async function startServerProcess(sink: SmtpSink, settings: NodeJS.ProcessEnv = {}) {
  const applicationName = `consorta-${randomUUID()}`;
  const child = spawn(process.execPath, ['dist/main.js'], {
    env: {
      ...process.env,
      PGAPPNAME: applicationName,
      DATABASE_URL: inject('databaseUrl'),
      ATTACHMENT_DIRECTORY: inject('attachmentDirectory'),
      SMTP_URL: sink.url,
      MAIL_FROM: 'consorta@example.org',
      HOST: '127.0.0.1',
      PORT: '0',
      TRUSTED_PROXIES: '',
      LOG_LEVEL: 'debug',
      ...settings,
    },
  });
  const closed = once(child, 'close');
  let log = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => (log += chunk.toString()));
  }

  /** Resolves with the exit code, which is null after SIGKILL. */
  async function stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
    child.kill(signal);
    await closed;
    return child.exitCode;
  }

  const findPort = () => /"port":(\d+)\},"msg":"Listening"/.exec(log)?.[1];
  await waitUntil(() => findPort() ?? child.exitCode !== null).catch(() => stop());
  if (!findPort()) {
    throw new Error(`The server process did not start: log=${log}`);
  }
  const url = `http://127.0.0.1:${findPort()}`;

  return {
    url,
    /** Identifies the process's connections in pg_stat_activity. */
    applicationName,
    anonymousClient: request.agent(url),
    /** The same user, whose requests go to this process. */
    connectUser: <User extends TestUser>(user: User): User => ({
      ...user,
      client: request.agent(url).auth(user.accessToken, { type: 'bearer' }),
    }),
    getLog: () => log,
    stop,
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
