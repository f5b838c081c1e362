import type { Query, QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import type { Schema } from '../lib/apiContract';
import { ApiError } from '../lib/apiError';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../lib/queryClient';
import {
  deleteStoredValue,
  getStorageKey,
  readStoredValue,
  writeStoredValue,
} from '../lib/storage';
import { getServices } from '../services/registry';

const SAVE_INTERVAL_MS = 1000;
const MAX_AGE_MS = 90 * 24 * 60 * 60 * 1000;
/** Android cannot read back a stored value above 2 MB. */
const MAX_CHARACTER_COUNT = 900_000;

const storedCacheSchema = z.object({
  scope: z.string(),
  queries: z.array(
    z.object({
      queryKey: z.array(z.unknown()).readonly(),
      data: z.unknown(),
      updatedAt: z.number(),
    }),
  ),
});
type StoredQuery = z.infer<typeof storedCacheSchema>['queries'][number];

type CacheOwner = Pick<Schema<'User'>, 'id' | 'orgId'>;

let owner: CacheOwner | undefined;
let saveTimer: ReturnType<typeof setTimeout> | undefined;

function getCacheStorageKey(userId: string): string {
  return getStorageKey('query_cache', 1, userId);
}

/** Responses belong to one membership, and have the shapes that one release of the app expects. */
function getCacheScope({ orgId }: CacheOwner): string {
  return `${orgId}:${getServices().appInfo.version}`;
}

function shouldPersistQuery({ meta, state }: Query): boolean {
  const isAccessDenied = state.error instanceof ApiError && !state.error.isTransient;
  const isRecent = Date.now() - state.dataUpdatedAt < MAX_AGE_MS;
  return meta?.isPersisted === true && state.data !== undefined && isRecent && !isAccessDenied;
}

function listQueriesToPersist(): StoredQuery[] {
  let characterCount = 0;
  return queryClient
    .getQueryCache()
    .findAll({ predicate: shouldPersistQuery })
    .map(({ queryKey, state }) => ({ queryKey, data: state.data, updatedAt: state.dataUpdatedAt }))
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .filter((query) => {
      characterCount += JSON.stringify(query).length;
      return characterCount <= MAX_CHARACTER_COUNT;
    });
}

function cancelScheduledSave(): void {
  clearTimeout(saveTimer);
  saveTimer = undefined;
}

/** Never rejects: the cache is a copy, and a full disk must not stop the queue. */
export async function saveQueryCache(): Promise<void> {
  cancelScheduledSave();
  if (owner) {
    const cache = { scope: getCacheScope(owner), queries: listQueriesToPersist() };
    await writeStoredValue(getCacheStorageKey(owner.id), cache).catch(() => {});
  }
}

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (owner && query.meta?.isPersisted && (type === 'updated' || type === 'removed')) {
    saveTimer ??= setTimeout(() => void saveQueryCache(), SAVE_INTERVAL_MS);
  }
});

/** Like `setQueryData`, and persists the query even if no screen has used it yet. */
export function setPersistedQueryData(queryKey: QueryKey, data: unknown, updatedAt?: number): void {
  queryClient.getQueryCache().build(queryClient, { queryKey, ...PERSISTED_QUERY_OPTIONS });
  queryClient.setQueryData(queryKey, data, { updatedAt });
}

/** Restores the user's cached queries as stale, and persists them from then on. */
export async function openQueryCache(user: CacheOwner): Promise<void> {
  const cache = await readStoredValue(getCacheStorageKey(user.id), storedCacheSchema);
  if (cache?.scope === getCacheScope(user)) {
    for (const { queryKey, data, updatedAt } of cache.queries) {
      setPersistedQueryData(queryKey, data, updatedAt);
    }
    void queryClient.invalidateQueries({ refetchType: 'none' });
  }
  owner = user;
}

/** Empties the cache in memory. What is stored stays for the user's next session. */
export function closeQueryCache(): void {
  owner = undefined;
  cancelScheduledSave();
  queryClient.clear();
}

export function deleteStoredQueryCache(userId: string): Promise<void> {
  return deleteStoredValue(getCacheStorageKey(userId));
}

/** Drops what was fetched as a member of the user's previous organisation. */
export async function resetQueryCache(user: CacheOwner): Promise<void> {
  owner = user;
  queryClient.removeQueries({ type: 'inactive' });
  void queryClient.resetQueries({ predicate: (query) => query.meta?.isPersisted === true });
  await saveQueryCache();
}
