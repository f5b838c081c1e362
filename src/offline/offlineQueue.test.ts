import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { z } from 'zod';
import { fakeServer, type Fault } from '../../dev/fakeServer/fakeServer';
import { accessTokens, issueAccessToken } from '../../dev/fakeServer/handlers/accounts';
import { clearAppMemory } from '../../test/appMemory';
import { createTimesheetScenario, type TimesheetScenario } from '../../test/timesheetEditor';
import { getTimesheetQuery, TIMESHEET_PATH } from '../hooks/timesheetQueries';
import { ApiError } from '../lib/apiError';
import { sendRequest } from '../lib/httpClient';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../lib/queryClient';
import { useConnectionStore } from '../store/connectionStore';
import { endSession, restoreSession, startSession, storeProfile } from '../store/sessionStore';
import { timesheetKind } from './kinds/timesheetKind';
import { flushOfflineQueue } from './offlineQueue';
import { saveQueryCache, setPersistedQueryData } from './persistedQueries';
import { enqueueAction } from './recordActions';
import { registerRecordKinds, type QueueAction, type RecordKind } from './recordKind';
import { useRecordStore } from './recordStore';

const SUBMIT_PATH = `${TIMESHEET_PATH}/submit` as const;
const UNAVAILABLE: Fault = { type: 'errorResponse', status: 503, code: 'BUSY', message: 'Busy.' };
const REFUSAL: Fault = { type: 'errorResponse', status: 422, code: 'RULE', message: 'Refused.' };

let scenario: TimesheetScenario;

function signIn() {
  return startSession({ user: scenario.user, accessToken: issueAccessToken(scenario.user) });
}

async function restartProcess() {
  clearAppMemory();
  jest.clearAllTimers();
  await restoreSession();
  flushOfflineQueue();
}

/** As the editor does: on top of the cached version, or version 0 without one. */
function enqueueHours(action: QueueAction, month: string, hours: number) {
  const path = scenario.getPath(month);
  const entries = [scenario.createEntry(`${month}-01`, String(hours))];
  const version = queryClient.getQueryData(getTimesheetQuery(path).queryKey)?.version ?? 0;
  const draft = { path, projectAcronym: 'GRIDX', monthName: month, entries, isDeletion: false };
  return enqueueAction(timesheetKind, action, draft, { version });
}

function listRecords() {
  return useRecordStore.getState().records;
}

beforeEach(() => {
  scenario = createTimesheetScenario();
  return signIn();
});

describe('the queue', () => {
  it('sends one save for a run of edits', async () => {
    await enqueueHours('save', '2026-09', 1);
    await enqueueHours('save', '2026-09', 2);
    await jest.advanceTimersByTimeAsync(1000);
    expect(scenario.readServerCopy()).toMatchObject({ totalHours: '2', version: 1 });
  });

  it('doubles the delay after each failure', async () => {
    fakeServer.injectFault('put', TIMESHEET_PATH, UNAVAILABLE, Infinity);
    await enqueueHours('submit', '2026-09', 8);
    // At 0, 2, 6 and 14 seconds. The next is at 30.
    await jest.advanceTimersByTimeAsync(29_000);
    expect(fakeServer.listRequests('put', TIMESHEET_PATH)).toHaveLength(4);
  });

  it('keeps one write in flight per record', async () => {
    fakeServer.injectFault('put', TIMESHEET_PATH, { type: 'delay', durationMs: 10_000 });
    await enqueueHours('save', '2026-09', 1);
    await jest.advanceTimersByTimeAsync(1000);
    await enqueueHours('save', '2026-09', 2);
    flushOfflineQueue();
    await jest.advanceTimersByTimeAsync(5000);
    expect(fakeServer.listRequests('put', TIMESHEET_PATH)).toHaveLength(1);
  });

  it('lets a refusal hold only its own record', async () => {
    fakeServer.injectFault('put', TIMESHEET_PATH, REFUSAL);
    await enqueueHours('submit', '2026-08', 8);
    await enqueueHours('submit', '2026-09', 8);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(scenario.readServerCopy('2026-08').version).toBe(0);
    expect(scenario.readServerCopy('2026-09').status).toBe('submitted');
  });

  it('sends nothing that it could not store', async () => {
    await enqueueHours('submit', '2026-09', 8);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full'));
    await jest.advanceTimersByTimeAsync(0);
    expect(fakeServer.listRequests('put', TIMESHEET_PATH)).toEqual([]);
  });

  it('sets an unreadable record aside and loads the others', async () => {
    const key = `consorta_offline_record_v1:${scenario.user.id}:timesheet:damaged`;
    await AsyncStorage.setItem(key, '{"kind":');
    await enqueueHours('save', '2026-09', 8);
    await restartProcess();
    expect(listRecords()).toHaveLength(1);
    expect(await AsyncStorage.getItem(`${key}:unreadable:${Date.now()}`)).toBe('{"kind":');
  });
});

describe('a kind with an upload step', () => {
  const uploadFile = jest.fn<Promise<string>, []>();
  const sendNote = jest.fn<Promise<void>, [string | undefined]>();
  const deleteFiles = jest.fn(async () => {});
  const noteKind: RecordKind<string, { fileId?: string }> = {
    name: 'note',
    icon: 'document',
    draftSchema: z.string(),
    serverStateSchema: z.object({ fileId: z.string().optional() }),
    getId: (draft) => draft,
    listSteps: (action, _draft, serverState) =>
      action === 'save'
        ? []
        : [
            { name: 'upload', send: async () => ({ fileId: await uploadFile() }) },
            { name: 'send', send: () => sendNote(serverState.fileId).then(() => serverState) },
          ],
    describeDraft: (title) => ({ title, subtitle: '' }),
    openEditor() {},
    recoverFromRefusal: ({ code }) => (code === 'FILE_MISSING' ? {} : undefined),
    deleteFiles,
  };

  beforeEach(() => {
    registerRecordKinds([noteKind]);
    uploadFile.mockReset().mockResolvedValueOnce('file-1').mockResolvedValueOnce('file-2');
    sendNote.mockReset().mockResolvedValue();
  });

  it("resumes after a restart with the upload's result", async () => {
    sendNote.mockRejectedValueOnce(new ApiError(503, 'BUSY', 'Busy.'));
    await enqueueAction(noteKind, 'submit', 'note-1', {});
    await jest.advanceTimersByTimeAsync(0);
    await restartProcess();
    await jest.advanceTimersByTimeAsync(0);
    expect(sendNote.mock.calls).toEqual([['file-1'], ['file-1']]);
  });

  it('uploads again when the server no longer has the file', async () => {
    sendNote.mockRejectedValueOnce(new ApiError(422, 'FILE_MISSING', 'The file is gone.'));
    await enqueueAction(noteKind, 'submit', 'note-1', {});
    await jest.advanceTimersByTimeAsync(2000);
    expect(sendNote.mock.calls).toEqual([['file-1'], ['file-2']]);
  });

  it('keeps a draft without steps on the phone', async () => {
    await enqueueAction(noteKind, 'save', 'note-1', {});
    await jest.advanceTimersByTimeAsync(60_000);
    expect(listRecords()).toHaveLength(1);
  });

  it('deletes its files on sign-out', async () => {
    await enqueueAction(noteKind, 'save', 'note-1', {});
    await endSession('signedOut');
    expect(deleteFiles).toHaveBeenCalledWith('note-1');
  });
});

describe('the query cache', () => {
  async function readAfterRestart(name: string) {
    await saveQueryCache();
    await restartProcess();
    return queryClient.getQueryData([name]);
  }

  function failRefetch(name: string, error: ApiError) {
    return queryClient.prefetchQuery({
      queryKey: [name],
      queryFn: () => Promise.reject(error),
      staleTime: 0,
      retry: false,
      networkMode: 'always',
      ...PERSISTED_QUERY_OPTIONS,
    });
  }

  it('does not store a query that is not marked as persisted', async () => {
    queryClient.setQueryData(['pay'], 'confidential');
    expect(await readAfterRestart('pay')).toBeUndefined();
  });

  it('keeps data whose refetch got no answer', async () => {
    setPersistedQueryData(['plan'], 'saved');
    await failRefetch('plan', new ApiError(undefined, 'SERVER_UNREACHABLE', 'No answer.'));
    expect(await readAfterRestart('plan')).toBe('saved');
  });

  it('drops data whose refetch was refused', async () => {
    setPersistedQueryData(['plan'], 'saved');
    await failRefetch('plan', new ApiError(403, 'FORBIDDEN', 'No access.'));
    expect(await readAfterRestart('plan')).toBeUndefined();
  });

  it('drops data older than 90 days', async () => {
    setPersistedQueryData(['plan'], 'saved', new Date(2026, 6, 1).getTime());
    expect(await readAfterRestart('plan')).toBeUndefined();
  });

  it("is cleared when the user's organisation changes", async () => {
    setPersistedQueryData(['plan'], 'saved');
    await storeProfile({ ...scenario.user, orgId: 'organisation-2' });
    expect(await readAfterRestart('plan')).toBeUndefined();
  });

  it('takes no answer that arrives after its session has ended', async () => {
    fakeServer.injectFault('get', '/projects', { type: 'delay', durationMs: 1000 });
    const outcome = sendRequest('get', '/projects', {}).catch((error: unknown) => error);
    await endSession('signedOut');
    await jest.advanceTimersByTimeAsync(1000);
    expect(await outcome).toMatchObject({ code: 'SESSION_ENDED' });
  });
});

describe('over random failures and restarts', () => {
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
          UNAVAILABLE,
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
          await enqueueHours(event.action, event.month, event.hours);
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
        await sendRequest('get', '/me', {}).catch(() => {});
        await signIn();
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
    await signIn();
    const expectedMonths: ExpectedMonths = new Map();
    for (const event of events) {
      await applyEvent(event, expectedMonths);
    }

    fakeServer.clearFaults();
    await applyEvent({ type: 'connection', isConnected: true }, expectedMonths);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(listRecords()).toEqual([]);
    for (const [month, expected] of expectedMonths) {
      // Each write raises the version by one, so a write applied twice would show here.
      const version = countDistinctWrites(month);
      expect(scenario.readServerCopy(month)).toMatchObject({ ...expected, version });
    }
  }

  it('loses no action and applies no write twice', () =>
    fc.assert(
      fc.asyncProperty(fc.array(eventArbitrary, { minLength: 10, maxLength: 40 }), checkEvents),
      { seed: 215, numRuns: 100 },
    ));
});
