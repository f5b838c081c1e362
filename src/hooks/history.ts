import { useInfiniteQuery } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import { sendApiRequest } from '../lib/httpClient';

export type HistoryKey = { recordType: Schema<'HistoryRecordType'>; recordId: string };

export function useRecordHistory({ recordType, recordId }: HistoryKey) {
  return useInfiniteQuery({
    queryKey: ['history', recordType, recordId],
    queryFn: ({ pageParam: cursor }) =>
      sendApiRequest('get', '/history', { query: { recordType, recordId, cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    // The offline queue saves in the background, so cached pages can be behind at any time.
    staleTime: 0,
  });
}
