import { getServices } from '../services/registry';
import { getLatestEntry, type OfflineRecord, type QueueEntry } from './offlineRecord';
import type { QueueAction } from './recordKind';

export function createEntry(action: QueueAction, draft: unknown): QueueEntry {
  return { id: getServices().createId(), action, draft, isStarted: false, completedSteps: [] };
}

/** `entry` replaces the record's other entries, except one that still awaits the server's answer. */
export function appendEntry(record: OfflineRecord, entry: QueueEntry): OfflineRecord {
  const [oldestEntry] = record.entries;
  const isAwaitingAnswer = oldestEntry.isStarted && !record.refusal;
  return {
    ...record,
    entries: isAwaitingAnswer ? [oldestEntry, entry] : [entry],
    refusal: undefined,
  };
}

export function updateOldestEntry(
  record: OfflineRecord,
  changes: Partial<QueueEntry>,
): OfflineRecord {
  const [oldestEntry, ...laterEntries] = record.entries;
  return { ...record, entries: [{ ...oldestEntry, ...changes }, ...laterEntries] };
}

/** After a refusal, starts the latest action again from its first step, with new idempotency keys. */
export function restartLatestEntry(record: OfflineRecord, serverState: unknown): OfflineRecord {
  const { action, draft } = getLatestEntry(record);
  return { ...record, serverState, entries: [createEntry(action, draft)], refusal: undefined };
}
