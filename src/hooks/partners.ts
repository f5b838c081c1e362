import { useMutation, useQuery } from '@tanstack/react-query';
import { sendRequest, sendWrite } from '../lib/httpClient';
import { PERSISTED_QUERY_OPTIONS } from '../lib/queryClient';

export function usePartners(projectId: string) {
  return useQuery({
    queryKey: ['partners', projectId],
    queryFn: async () =>
      (await sendRequest('get', '/projects/{projectId}/partners', { path: { projectId } })).items,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/** The people of the user's own organisation on the project. */
export function useTeam(projectId: string) {
  return useQuery({
    queryKey: ['team', projectId],
    queryFn: async () =>
      (await sendRequest('get', '/projects/{projectId}/team', { path: { projectId } })).items,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useSaveAssignment(projectId: string) {
  return useMutation({
    mutationFn: ({ userId, canApprove }: { userId: string; canApprove: boolean }) =>
      sendWrite('put', '/projects/{projectId}/team/{userId}', {
        path: { projectId, userId },
        body: { canApprove },
      }),
  });
}

export function useDeleteAssignment(projectId: string) {
  return useMutation({
    mutationFn: (userId: string) =>
      sendWrite('delete', '/projects/{projectId}/team/{userId}', { path: { projectId, userId } }),
  });
}
