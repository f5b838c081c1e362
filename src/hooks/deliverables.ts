import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import { sendApiRequest, sendWrite } from '../lib/httpClient';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../lib/queryClient';

type Deliverable = Schema<'Deliverable'>;

const DELIVERABLE_PATH = '/projects/{projectId}/deliverables/{deliverableId}';

function getDeliverablesQuery(projectId: string) {
  return queryOptions({
    queryKey: ['deliverables', projectId],
    queryFn: async () =>
      (await sendApiRequest('get', '/projects/{projectId}/deliverables', { path: { projectId } }))
        .items,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

function storeDeliverable(saved: Deliverable): void {
  queryClient.setQueryData(getDeliverablesQuery(saved.projectId).queryKey, (items = []) =>
    [...items.filter(({ id }) => id !== saved.id), saved].sort(
      (first, second) => first.dueMonth - second.dueMonth,
    ),
  );
}

/** The project's deliverables and milestones, in the order in which they are due. */
export function useDeliverables(projectId: string) {
  return useQuery(getDeliverablesQuery(projectId));
}

/** Edits `deliverable`, or adds one when it is undefined. */
export function useSaveDeliverable(projectId: string, deliverable?: Deliverable) {
  return useMutation({
    mutationFn: (input: Schema<'DeliverableInput'>) =>
      deliverable
        ? sendWrite('put', DELIVERABLE_PATH, {
            path: { projectId, deliverableId: deliverable.id },
            body: { ...input, version: deliverable.version },
          })
        : sendWrite('post', '/projects/{projectId}/deliverables', {
            path: { projectId },
            body: input,
          }),
    onSuccess: storeDeliverable,
  });
}

export function useUpdateDeliverableStatus({ projectId, id: deliverableId, version }: Deliverable) {
  return useMutation({
    mutationFn: (input: Omit<Schema<'DeliverableStatusUpdate'>, 'version'>) =>
      sendWrite('put', `${DELIVERABLE_PATH}/status`, {
        path: { projectId, deliverableId },
        body: { ...input, version },
      }),
    onSuccess: storeDeliverable,
  });
}

export function useDeleteDeliverable({ projectId, id: deliverableId }: Deliverable) {
  return useMutation({
    mutationFn: () => sendWrite('delete', DELIVERABLE_PATH, { path: { projectId, deliverableId } }),
  });
}
