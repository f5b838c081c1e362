import { afterAll, afterEach, onTestFinished } from 'vitest';
import { startServerProcess, type ServerProcess } from './serverProcess';
import { startSmtpSink } from './smtpSink';

/** Starts an SMTP sink and `processCount` server processes, until the end of the test file. */
export async function startCluster(processCount: number, settings: NodeJS.ProcessEnv = {}) {
  const sink = await startSmtpSink();
  const processes = await Promise.all(
    Array.from({ length: processCount }, () => startServerProcess(sink, settings)),
  );
  afterEach(() => {
    sink.isAvailable = true;
  });
  afterAll(async () => {
    await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
    await sink.stop();
  });

  /** Spreads consecutive indexes over the processes, as a load balancer does. */
  function getProcess(index: number): ServerProcess {
    const serverProcess = processes[index % processCount];
    if (!serverProcess) {
      throw new Error(`The cluster has no such process: index=${index}`);
    }
    return serverProcess;
  }

  /** Starts one more process, until the end of the current test. */
  async function addProcess(overrides: NodeJS.ProcessEnv = {}): Promise<ServerProcess> {
    const serverProcess = await startServerProcess(sink, { ...settings, ...overrides });
    onTestFinished(async () => {
      await serverProcess.stop();
    });
    return serverProcess;
  }

  return { sink, getProcess, addProcess };
}

/** Counts successes by status, and failures by error code. */
export function countOutcomes(responses: readonly { status: number; body: { code?: string } }[]) {
  const counts: Record<string, number> = {};
  for (const { status, body } of responses) {
    const outcome = status >= 400 && body.code ? body.code : status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
