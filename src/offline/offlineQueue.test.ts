import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { fakeServer, type Fault } from '../../dev/fakeServer/fakeServer';
import {
  enqueueHours,
  restartProcess,
  SERVER_BUSY_FAULT,
  startUserSession,
} from '../../test/offlineQueue';
import { createTimesheetScenario, type TimesheetScenario } from '../../test/timesheetEditor';
import { TIMESHEET_PATH } from '../hooks/timesheetQueries';
import { ApiError } from '../lib/apiError';
import { terminateSession } from '../store/sessionStore';
import { flushOfflineQueue } from './offlineQueue';
import { enqueueAction } from './recordActions';
import { registerRecordKinds, type RecordKind } from './recordKind';
import { useRecordStore } from './recordStore';

const REFUSAL: Fault = { type: 'errorResponse', status: 422, code: 'RULE', message: 'Refused.' };

let scenario: TimesheetScenario;

beforeEach(() => {
  scenario = createTimesheetScenario();
  return startUserSession(scenario.user);
});

describe('the queue', () => {
  it('sends one save for a run of edits', async () => {
    await enqueueHours(scenario, 'save', '2026-09', 1);
    await enqueueHours(scenario, 'save', '2026-09', 2);
    await jest.advanceTimersByTimeAsync(1000);
    expect(scenario.readServerCopy()).toMatchObject({ totalHours: '2', version: 1 });
  });

  it('doubles the delay after each failure', async () => {
    fakeServer.injectFault('put', TIMESHEET_PATH, SERVER_BUSY_FAULT, Infinity);
    await enqueueHours(scenario, 'submit', '2026-09', 8);
    // At 0, 2, 6 and 14 seconds. The next is at 30.
    await jest.advanceTimersByTimeAsync(29_000);
    expect(fakeServer.listRequests('put', TIMESHEET_PATH)).toHaveLength(4);
  });

  it('keeps one write in flight per record', async () => {
    fakeServer.injectFault('put', TIMESHEET_PATH, { type: 'delay', durationMs: 10_000 });
    await enqueueHours(scenario, 'save', '2026-09', 1);
    await jest.advanceTimersByTimeAsync(1000);
    await enqueueHours(scenario, 'save', '2026-09', 2);
    flushOfflineQueue();
    await jest.advanceTimersByTimeAsync(5000);
    expect(fakeServer.listRequests('put', TIMESHEET_PATH)).toHaveLength(1);
  });

  it('lets a refusal hold only its own record', async () => {
    fakeServer.injectFault('put', TIMESHEET_PATH, REFUSAL);
    await enqueueHours(scenario, 'submit', '2026-08', 8);
    await enqueueHours(scenario, 'submit', '2026-09', 8);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(scenario.readServerCopy('2026-08').version).toBe(0);
    expect(scenario.readServerCopy('2026-09').status).toBe('submitted');
  });

  it('sends nothing that it could not store', async () => {
    await enqueueHours(scenario, 'submit', '2026-09', 8);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full'));
    await jest.advanceTimersByTimeAsync(0);
    expect(fakeServer.listRequests('put', TIMESHEET_PATH)).toEqual([]);
  });

  it('sets an unreadable record aside and loads the others', async () => {
    const key = `consorta_offline_record_v1:${scenario.user.id}:timesheet:damaged`;
    await AsyncStorage.setItem(key, '{"kind":');
    await enqueueHours(scenario, 'save', '2026-09', 8);
    await restartProcess();
    expect(useRecordStore.getState().records).toHaveLength(1);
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
    expect(useRecordStore.getState().records).toHaveLength(1);
  });

  it('deletes its files on sign-out', async () => {
    await enqueueAction(noteKind, 'save', 'note-1', {});
    await terminateSession('signedOut');
    expect(deleteFiles).toHaveBeenCalledWith('note-1');
  });
});
