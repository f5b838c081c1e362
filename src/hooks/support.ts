import type { SupportStatus } from '@consorta/domain/supportStatus';
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { sendApiRequest, sendWrite } from '../lib/httpClient';
import { queryClient } from '../lib/queryClient';
import {
  getSupportRequestQuery,
  removeOwnRequest,
  supportRequestListQuery,
} from './supportQueries';

const QUEUE_POLLING_INTERVAL_MS = 30_000;

export type QueueFilter = 'active' | SupportStatus;

export function useSupportRequests() {
  return useQuery(supportRequestListQuery);
}

export function useAwaitingReplyCount(): number {
  const { data: requests = [] } = useSupportRequests();
  return requests.filter((request) => request.status === 'awaitingUser').length;
}

export function useSupportRequest(requestId: string, isEnabled: boolean) {
  return useQuery({ ...getSupportRequestQuery(requestId), enabled: isEnabled });
}

export function useSupportQueue(status: QueueFilter, search: string) {
  return useInfiniteQuery({
    queryKey: ['supportQueue', status, search],
    queryFn: ({ pageParam: cursor }) =>
      sendApiRequest('get', '/support-queue', { query: { status, search, cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    // The counts stay in view while another filter loads.
    placeholderData: keepPreviousData,
    refetchInterval: QUEUE_POLLING_INTERVAL_MS,
  });
}

export function useFinishSupportRequest(requestId: string) {
  return useMutation({
    mutationFn: (action: 'resolve' | 'close') =>
      sendWrite('post', `/support-requests/{requestId}/${action}`, { path: { requestId } }),
    onSuccess: (request) =>
      queryClient.setQueryData(getSupportRequestQuery(requestId).queryKey, request),
  });
}

export function useDeleteSupportRequest(requestId: string) {
  return useMutation({
    mutationFn: () => sendWrite('delete', '/support-requests/{requestId}', { path: { requestId } }),
    onSuccess: () => removeOwnRequest(requestId),
  });
}
