import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import { sendApiRequest, sendWrite } from '../lib/httpClient';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../lib/queryClient';

type WorkPackage = Schema<'WorkPackage'>;

export function getWorkPackagesQuery(projectId: string) {
  return queryOptions({
    queryKey: ['workPackages', projectId],
    queryFn: async () =>
      (await sendApiRequest('get', '/projects/{projectId}/work-packages', { path: { projectId } }))
        .items,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useWorkPackages(projectId: string) {
  return useQuery(getWorkPackagesQuery(projectId));
}

/** Edits `workPackage`, or adds a work package when it is undefined. */
export function useSaveWorkPackage(projectId: string, workPackage?: WorkPackage) {
  return useMutation({
    mutationFn: (input: Schema<'WorkPackageInput'>) =>
      workPackage
        ? sendWrite('put', '/projects/{projectId}/work-packages/{workPackageId}', {
            path: { projectId, workPackageId: workPackage.id },
            body: { ...input, version: workPackage.version },
          })
        : sendWrite('post', '/projects/{projectId}/work-packages', {
            path: { projectId },
            body: input,
          }),
    onSuccess: (saved) =>
      queryClient.setQueryData(getWorkPackagesQuery(projectId).queryKey, (items = []) =>
        [...items.filter(({ id }) => id !== saved.id), saved].sort(
          (first, second) => first.number - second.number,
        ),
      ),
  });
}

export function useDeleteWorkPackage({ projectId, id: workPackageId }: WorkPackage) {
  return useMutation({
    mutationFn: () =>
      sendWrite('delete', '/projects/{projectId}/work-packages/{workPackageId}', {
        path: { projectId, workPackageId },
      }),
  });
}
