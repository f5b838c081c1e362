import { queryOptions, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import type { AttachedFile } from '../lib/attachedFile';
import { uploadAttachment } from '../lib/fileTransfer';
import { sendApiRequest, sendWrite } from '../lib/httpClient';
import { queryClient } from '../lib/queryClient';

type CostItem = Schema<'CostItem'>;

type CostItemChanges = Schema<'CostItemInput'> & { attachment: AttachedFile | null };

function getCostItemQuery(costItemId: string | undefined) {
  return queryOptions({
    queryKey: ['costItem', costItemId],
    queryFn: costItemId
      ? () => sendApiRequest('get', '/cost-items/{costItemId}', { path: { costItemId } })
      : skipToken,
    // The form takes its values from the first result, which must not be an old one.
    gcTime: 0,
  });
}

export function useCostItems(projectId: string, periodId: string) {
  return useQuery({
    queryKey: ['costItems', projectId, periodId],
    queryFn: () =>
      sendApiRequest('get', '/projects/{projectId}/cost-items', {
        path: { projectId },
        query: { periodId },
      }),
  });
}

/** Fetches nothing while `costItemId` is undefined. */
export function useCostItem(costItemId: string | undefined) {
  return useQuery(getCostItemQuery(costItemId));
}

/** Edits `costItem`, or adds a cost item when it is undefined. */
export function useSaveCostItem(projectId: string, costItem?: CostItem) {
  return useMutation({
    async mutationFn({ attachment, ...fields }: CostItemChanges) {
      if (attachment && attachment.id !== costItem?.attachmentId) {
        await uploadAttachment(attachment);
      }
      const input = { ...fields, attachmentId: attachment?.id };
      return costItem
        ? sendWrite('put', '/cost-items/{costItemId}', {
            path: { costItemId: costItem.id },
            body: { ...input, version: costItem.version },
          })
        : sendWrite('post', '/projects/{projectId}/cost-items', {
            path: { projectId },
            body: input,
          });
    },
    onSuccess: (saved) => queryClient.setQueryData(getCostItemQuery(saved.id).queryKey, saved),
  });
}

export function useDeleteCostItem(costItemId: string) {
  return useMutation({
    mutationFn: () => sendWrite('delete', '/cost-items/{costItemId}', { path: { costItemId } }),
  });
}
