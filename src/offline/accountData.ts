import type { Schema } from '../lib/apiContract';
import { resetSchedule } from './offlineQueue';
import { closeQueryCache, deleteStoredQueryCache, openQueryCache } from './persistedQueries';
import { deleteRecord, loadRecords, unloadRecords, useRecordStore } from './recordStore';

/** Loads the user's drafts, queue and cache. */
export async function openAccountData(user: Schema<'User'>): Promise<void> {
  await Promise.all([loadRecords(user.id), openQueryCache(user)]);
}

/** Stops the queue and removes the account's data from memory. Storage keeps it. */
export function closeAccountData(): void {
  resetSchedule();
  unloadRecords();
  closeQueryCache();
}

/** Closes the account's data and deletes it from the phone. */
export async function deleteAccountData(): Promise<void> {
  const { account, records } = useRecordStore.getState();
  const recordDeletions = records.map(deleteRecord);
  closeAccountData();
  await Promise.all([...recordDeletions, account && deleteStoredQueryCache(account.userId)]);
}
