import { useQuery } from '@tanstack/react-query';
import { sendApiRequest } from '../lib/httpClient';
import { PERSISTED_QUERY_OPTIONS } from '../lib/queryClient';

/** The user's open tasks in all their projects, the most urgent first. */
export function useOpenTasks() {
  return useQuery({
    queryKey: ['tasks'],
    queryFn: async () => (await sendApiRequest('get', '/tasks', {})).items,
    ...PERSISTED_QUERY_OPTIONS,
  });
}
