import { scheduleRecord, sendDueRecords } from './offlineQueue';
import { getRecordKey, type OfflineRecord } from './offlineRecord';
import { appendEntry, createEntry, restartLatestEntry } from './queueEntries';
import type { QueueAction, RecordKind } from './recordKind';
import { deleteRecord, findRecord, writeRecord } from './recordStore';

/** A save waits for a pause in typing. */
const SEND_DELAYS_MS: Record<QueueAction, number> = { save: 1000, submit: 0 };

function writeAndSchedule(record: OfflineRecord, delayMs: number): Promise<void> {
  scheduleRecord(getRecordKey(record), delayMs);
  return writeRecord(record);
}

/**
 * Stores `draft` and queues `action` for it. Resolves when it is durable on the phone.
 * `baseServerState` describes the server's copy that the draft was made from. It is ignored while
 * the record is in the queue, which then follows the server's answers.
 */
export async function enqueueAction<Draft, ServerState>(
  kind: RecordKind<Draft, ServerState>,
  action: QueueAction,
  draft: NoInfer<Draft>,
  baseServerState: NoInfer<ServerState>,
): Promise<void> {
  const identity = { kind: kind.name, id: kind.getId(draft) };
  const entry = createEntry(action, kind.draftSchema.parse(draft));
  const record = findRecord(getRecordKey(identity));
  await writeAndSchedule(
    record
      ? appendEntry(record, entry)
      : { ...identity, createdAt: Date.now(), serverState: baseServerState, entries: [entry] },
    SEND_DELAYS_MS[action],
  );
}

/** Sends the record now. A refused entry resumes at its step, unless a later one supersedes it. */
export async function retryRecord(recordKey: string): Promise<void> {
  const record = findRecord(recordKey);
  if (record) {
    const [oldestEntry, nextEntry = oldestEntry] = record.entries;
    await writeAndSchedule(
      record.refusal ? { ...record, entries: [nextEntry], refusal: undefined } : record,
      0,
    );
  }
}

/** Resolves a version conflict for the draft: it is sent again on top of `serverState`. */
export async function overwriteServerCopy<ServerState>(
  kind: RecordKind<unknown, ServerState>,
  id: string,
  serverState: NoInfer<ServerState>,
): Promise<void> {
  const record = findRecord(getRecordKey({ kind: kind.name, id }));
  if (record?.refusal) {
    await writeAndSchedule(restartLatestEntry(record, serverState), 0);
  }
}

export async function discardRecord(recordKey: string): Promise<void> {
  const record = findRecord(recordKey);
  if (record) {
    await deleteRecord(record);
    sendDueRecords();
  }
}
