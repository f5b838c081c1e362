import { create } from 'zustand';
import {
  deleteStoredValue,
  getStorageKey,
  listStorageKeys,
  readStoredValue,
  writeStoredValue,
} from '../lib/storage';
import {
  getLatestEntry,
  getRecordKey,
  offlineRecordSchema,
  type OfflineRecord,
} from './offlineRecord';
import { getRecordKind } from './recordKind';

interface RecordState {
  /** A new object for each session, so that work begun in an earlier session can be recognised. */
  account?: { userId: string };
  /** Oldest first. */
  records: readonly OfflineRecord[];
  /** The keys of the records that have a request in flight. */
  sendingKeys: readonly string[];
}

export const useRecordStore = create<RecordState>(() => ({ records: [], sendingKeys: [] }));

function getStoragePrefix(userId: string): string {
  return `${getStorageKey('offline_record', 1, userId)}:`;
}

function getRecordStorageKey(record: OfflineRecord): string {
  const { account } = useRecordStore.getState();
  if (!account) {
    throw new Error(`No account is signed in: recordKey=${getRecordKey(record)}`);
  }
  return getStoragePrefix(account.userId) + getRecordKey(record);
}

export function findRecord(recordKey: string): OfflineRecord | undefined {
  return useRecordStore.getState().records.find((record) => getRecordKey(record) === recordKey);
}

export async function loadRecords(userId: string): Promise<void> {
  const storageKeys = await listStorageKeys(getStoragePrefix(userId));
  const storedRecords = await Promise.all(
    storageKeys.map((storageKey) => readStoredValue(storageKey, offlineRecordSchema)),
  );
  const records = storedRecords
    .filter((record) => record !== undefined)
    .sort((first, second) => first.createdAt - second.createdAt);
  useRecordStore.setState({ account: { userId }, records, sendingKeys: [] });
}

/** Removes the records from memory. They stay in storage for the account's next session. */
export function unloadRecords(): void {
  useRecordStore.setState(useRecordStore.getInitialState(), true);
}

/** Updates memory at once, and resolves when the record is durable. */
export async function writeRecord(record: OfflineRecord): Promise<void> {
  const storageKey = getRecordStorageKey(record);
  const previousRecord = findRecord(getRecordKey(record));
  useRecordStore.setState(({ records }) => ({
    records: previousRecord
      ? records.map((item) => (item === previousRecord ? record : item))
      : [...records, record],
  }));
  await writeStoredValue(storageKey, record);
}

export async function deleteRecord(record: OfflineRecord): Promise<void> {
  const storageKey = getRecordStorageKey(record);
  useRecordStore.setState(({ records }) => ({
    records: records.filter((item) => getRecordKey(item) !== getRecordKey(record)),
  }));
  await deleteStoredValue(storageKey);
  await getRecordKind(record.kind).deleteFiles?.(getLatestEntry(record).draft);
}
