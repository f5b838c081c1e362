import { MutationCache, QueryClient } from '@tanstack/react-query';
import { ApiError } from './apiError';

const STALE_TIME_MS = 15_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the result on the phone for offline use. Never set it on another person's pay. */
      isPersisted?: boolean;
    };
  }
}

/** Spread into the options of a query that must open offline. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      retry: (failureCount, error) =>
        failureCount < 1 && error instanceof ApiError && error.isTransient,
    },
    // Fail at once when offline, instead of pausing in memory where a restart would lose the write.
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    // Nearly every write moves totals, statuses and tasks elsewhere, and a refusal often means that
    // the screen is out of date. Only the queries on mounted screens are fetched again.
    onSettled: () => void queryClient.invalidateQueries(),
  }),
});
