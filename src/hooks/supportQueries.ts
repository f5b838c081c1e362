import { getMessageAction, getNextSupportStatus } from '@consorta/domain/supportStatus';
import { queryOptions } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import { sendApiRequest } from '../lib/httpClient';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../lib/queryClient';
import { setPersistedQueryData } from '../offline/persistedQueries';

type SupportRequest = Schema<'SupportRequest'>;

const LIST_POLLING_INTERVAL_MS = 30_000;
const THREAD_POLLING_INTERVAL_MS = 5000;

/** The user's own requests, with their threads. Other people's requests are never persisted. */
export const supportRequestListQuery = queryOptions({
  queryKey: ['supportRequests'],
  queryFn: async () => (await sendApiRequest('get', '/support-requests', {})).items,
  refetchInterval: LIST_POLLING_INTERVAL_MS,
  ...PERSISTED_QUERY_OPTIONS,
});

function findOwnRequest(requestId: string): SupportRequest | undefined {
  return queryClient
    .getQueryData(supportRequestListQuery.queryKey)
    ?.find((request) => request.id === requestId);
}

export function removeOwnRequest(requestId: string): void {
  queryClient.setQueryData(supportRequestListQuery.queryKey, (requests) =>
    requests?.filter((request) => request.id !== requestId),
  );
}

function moveToListStart(request: SupportRequest): void {
  const { queryKey } = supportRequestListQuery;
  const otherRequests = queryClient.getQueryData(queryKey)?.filter(({ id }) => id !== request.id);
  setPersistedQueryData(queryKey, [request, ...(otherRequests ?? [])]);
}

/** Keeps the tab's badge and the offline copy as new as the open thread. */
function updateListEntry(request: SupportRequest): void {
  const listEntry = findOwnRequest(request.id);
  if (listEntry && listEntry.updatedAt < request.updatedAt) {
    moveToListStart(request);
  }
}

export function getSupportRequestQuery(requestId: string) {
  return queryOptions({
    queryKey: ['supportRequests', requestId],
    async queryFn() {
      const path = { requestId };
      const request = await sendApiRequest('get', '/support-requests/{requestId}', { path });
      updateListEntry(request);
      return request;
    },
    initialData: () => findOwnRequest(requestId),
    initialDataUpdatedAt: 0,
    // Without a cached copy, a thread opens from the list, which is never older.
    gcTime: 0,
    refetchInterval: THREAD_POLLING_INTERVAL_MS,
  });
}

export function cacheCreatedRequest(request: SupportRequest): void {
  moveToListStart(request);
  queryClient.setQueryData(getSupportRequestQuery(request.id).queryKey, request);
}

/** Puts the message in its thread, so that it stays in view when its queue record is deleted. */
export function cacheSentMessage(message: Schema<'SupportMessage'>): void {
  const { queryKey } = getSupportRequestQuery(message.requestId);
  const request = queryClient.getQueryData(queryKey) ?? findOwnRequest(message.requestId);
  if (!request || request.messages.some(({ id }) => id === message.id)) {
    return;
  }
  const updatedRequest = {
    ...request,
    status: getNextSupportStatus(request.status, getMessageAction(message)) ?? request.status,
    updatedAt: message.sentAt,
    attachmentCount: request.attachmentCount + message.attachments.length,
    messages: [...request.messages, message],
  };
  queryClient.setQueryData(queryKey, updatedRequest);
  updateListEntry(updatedRequest);
}
