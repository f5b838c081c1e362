import { ApiError, getErrorMessage } from '../lib/apiError';
import { queryClient } from '../lib/queryClient';
import { findNextStep, getRecordKey, type OfflineRecord } from './offlineRecord';
import { saveQueryCache } from './persistedQueries';
import { restartLatestEntry, updateOldestEntry } from './queueEntries';
import { getRecordKind } from './recordKind';
import { deleteRecord, findRecord, useRecordStore, writeRecord } from './recordStore';

type StepOutcome = 'settled' | 'retryLater';

async function completeStep(record: OfflineRecord, stepName: string, serverState: unknown) {
  const [entry, nextEntry] = record.entries;
  const updatedRecord = updateOldestEntry(
    { ...record, serverState },
    { completedSteps: [...entry.completedSteps, stepName] },
  );
  if (findNextStep(updatedRecord)) {
    await writeRecord(updatedRecord);
  } else if (nextEntry) {
    await writeRecord({ ...updatedRecord, entries: [nextEntry] });
  } else {
    await deleteRecord(updatedRecord);
    void queryClient.invalidateQueries();
  }
}

async function handleFailure(record: OfflineRecord, error: unknown): Promise<StepOutcome> {
  const apiError = error instanceof ApiError ? error : undefined;
  if (apiError?.isTransient) {
    return 'retryLater';
  }
  const correctedState =
    apiError && getRecordKind(record.kind).recoverFromRefusal?.(apiError, record.serverState);
  if (correctedState !== undefined) {
    await writeRecord(restartLatestEntry(record, correctedState));
    return 'retryLater';
  }
  const refusal = { code: apiError?.code ?? 'STEP_FAILED', message: getErrorMessage(error) };
  await writeRecord({ ...record, refusal });
  // A refusal often means that the cached data is out of date.
  void queryClient.invalidateQueries();
  return 'settled';
}

/** Sends one request for `record` and stores the outcome. Rejects only when storage fails. */
export async function sendNextStep(record: OfflineRecord): Promise<StepOutcome> {
  const { account } = useRecordStore.getState();
  const [entry] = record.entries;
  const step = findNextStep(record);

  // During each await the user can type on, discard the record or leave the session.
  function findCurrentRecord() {
    const currentRecord = findRecord(getRecordKey(record));
    const isSameSession = useRecordStore.getState().account === account;
    return isSameSession && currentRecord?.entries[0].id === entry.id ? currentRecord : undefined;
  }

  await writeRecord(updateOldestEntry(record, { isStarted: true }));
  if (!step || !findCurrentRecord()) {
    return 'settled';
  }

  let serverState: unknown;
  try {
    serverState = await step.send(`${entry.id}:${step.name}`);
  } catch (error) {
    const currentRecord = findCurrentRecord();
    return currentRecord ? handleFailure(currentRecord, error) : 'settled';
  }

  // The step has cached the server's copy. It must be durable before the draft is deleted.
  await saveQueryCache();
  const currentRecord = findCurrentRecord();
  if (currentRecord) {
    await completeStep(currentRecord, step.name, serverState);
  }
  return 'settled';
}
