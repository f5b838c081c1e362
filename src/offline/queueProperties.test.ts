import fc from 'fast-check';
import { fakeServer, type Fault } from '../../dev/fakeServer/fakeServer';
import { accessTokens } from '../../dev/fakeServer/handlers/accounts';
import { clearAppMemory } from '../../test/appMemory';
import {
  enqueueHours,
  restartProcess,
  SERVER_BUSY_FAULT,
  startUserSession,
} from '../../test/offlineQueue';
import { createTimesheetScenario, type TimesheetScenario } from '../../test/timesheetEditor';
import { TIMESHEET_PATH } from '../hooks/timesheetQueries';
import { sendApiRequest } from '../lib/httpClient';
import { useConnectionStore } from '../store/connectionStore';
import { flushOfflineQueue } from './offlineQueue';
import { useRecordStore } from './recordStore';

const SUBMIT_PATH = `${TIMESHEET_PATH}/submit` as const;

let scenario: TimesheetScenario;

const eventArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('action'),
      action: fc.constantFrom('save', 'save', 'save', 'submit'),
      month: fc.constantFrom('2026-07', '2026-08', '2026-09'),
      hours: fc.integer({ min: 1, max: 24 }),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('fault'),
      step: fc.constantFrom('save', 'submit'),
      fault: fc.constantFrom<Fault>(
        SERVER_BUSY_FAULT,
        { type: 'networkFailure' },
        { type: 'droppedResponse' },
        { type: 'delay', durationMs: 5000 },
        { type: 'delay', durationMs: 30_000 },
      ),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('wait'),
      durationMs: fc.constantFrom(0, 1000, 3000, 25_000),
    }),
  },
  fc.record({ type: fc.constant('connection'), isConnected: fc.boolean() }),
  fc.record({ type: fc.constantFrom('restart', 'tokenExpiry') }),
);
type QueueEvent = typeof eventArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type ExpectedMonths = Map<string, { totalHours: string; status: string }>;

async function applyEvent(event: QueueEvent, expectedMonths: ExpectedMonths) {
  switch (event.type) {
    case 'action':
      if (expectedMonths.get(event.month)?.status !== 'submitted') {
        const status = event.action === 'submit' ? 'submitted' : 'draft';
        expectedMonths.set(event.month, { totalHours: String(event.hours), status });
        await enqueueHours(scenario, event.action, event.month, event.hours);
      }
      return;
    case 'fault':
      return event.step === 'save'
        ? fakeServer.injectFault('put', TIMESHEET_PATH, event.fault)
        : fakeServer.injectFault('post', SUBMIT_PATH, event.fault);
    case 'wait':
      return jest.advanceTimersByTimeAsync(event.durationMs);
    case 'connection':
      useConnectionStore.setState({ isConnected: event.isConnected });
      return flushOfflineQueue();
    case 'restart':
      return restartProcess();
    case 'tokenExpiry':
      accessTokens.clear();
      await sendApiRequest('get', '/me', {}).catch(() => {});
      await startUserSession(scenario.user);
      return flushOfflineQueue();
  }
}

function countDistinctWrites(month: string): number {
  const requests = [
    ...fakeServer.listRequests('put', TIMESHEET_PATH),
    ...fakeServer.listRequests('post', SUBMIT_PATH),
  ].filter(({ url }) => url.includes(`/${month}`));
  return new Set(requests.map(({ idempotencyKey }) => idempotencyKey)).size;
}

async function checkEvents(events: QueueEvent[]) {
  clearAppMemory();
  fakeServer.reset();
  scenario = createTimesheetScenario();
  await startUserSession(scenario.user);
  const expectedMonths: ExpectedMonths = new Map();
  for (const event of events) {
    await applyEvent(event, expectedMonths);
  }

  fakeServer.clearFaults();
  await applyEvent({ type: 'connection', isConnected: true }, expectedMonths);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(useRecordStore.getState().records).toEqual([]);
  for (const [month, expected] of expectedMonths) {
    // Each write raises the version by one, so a write applied twice would show here.
    const version = countDistinctWrites(month);
    expect(scenario.readServerCopy(month)).toMatchObject({ ...expected, version });
  }
}

it('loses no action and applies no write twice over random failures and restarts', () =>
  fc.assert(
    fc.asyncProperty(fc.array(eventArbitrary, { minLength: 10, maxLength: 40 }), checkEvents),
    { seed: 215, numRuns: 100 },
  ));
