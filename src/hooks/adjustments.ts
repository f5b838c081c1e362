import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import type { AttachedFile } from '../lib/attachedFile';
import { uploadAttachment } from '../lib/fileTransfer';
import { sendApiRequest, sendWrite } from '../lib/httpClient';
import { queryClient } from '../lib/queryClient';

type Adjustment = Schema<'CostAdjustment'>;

export interface AdjustmentChanges {
  adjustedPeriodId: string;
  amounts: Schema<'CostAdjustmentInput'>['amounts'];
  explanation: string;
  attachments: AttachedFile[];
}

/** What a form saves: a stored adjustment, a proposal, or with neither a new manual adjustment. */
interface AdjustmentSource {
  adjustment?: Adjustment;
  proposal?: Schema<'AdjustmentProposal'>;
}

function getAdjustmentsQuery(periodId: string) {
  return queryOptions({
    queryKey: ['adjustments', periodId],
    queryFn: () => sendApiRequest('get', '/periods/{periodId}/adjustments', { path: { periodId } }),
  });
}

function sendAdjustment(
  periodId: string,
  { adjustment, proposal }: AdjustmentSource,
  { adjustedPeriodId, amounts, explanation, attachments }: AdjustmentChanges,
) {
  const justification = { explanation, attachmentIds: attachments.map(({ id }) => id) };
  if (adjustment) {
    const { id, origin, version } = adjustment;
    return sendWrite('put', '/adjustments/{adjustmentId}', {
      path: { adjustmentId: id },
      body: { ...justification, amounts: origin === 'manual' ? amounts : undefined, version },
    });
  }
  if (proposal) {
    return sendWrite('post', '/periods/{periodId}/adjustments/accept-proposal', {
      path: { periodId },
      body: { ...justification, adjustedPeriodId, expectedTotalEur: proposal.figures.totalEur },
    });
  }
  return sendWrite('post', '/periods/{periodId}/adjustments', {
    path: { periodId },
    body: { ...justification, adjustedPeriodId, amounts },
  });
}

export function useAdjustments(periodId: string) {
  return useQuery(getAdjustmentsQuery(periodId));
}

export function useSaveAdjustment(periodId: string, source: AdjustmentSource) {
  return useMutation({
    async mutationFn(changes: AdjustmentChanges) {
      const savedIds = source.adjustment?.attachmentIds ?? [];
      for (const file of changes.attachments.filter(({ id }) => !savedIds.includes(id))) {
        await uploadAttachment(file);
      }
      return sendAdjustment(periodId, source, changes);
    },
    // Saving also changes the proposals, so the mutation waits for the whole list.
    onSuccess: () => queryClient.invalidateQueries(getAdjustmentsQuery(periodId)),
  });
}

export function useDeleteAdjustment({ id, periodId }: Adjustment) {
  return useMutation({
    mutationFn: () =>
      sendWrite('delete', '/adjustments/{adjustmentId}', { path: { adjustmentId: id } }),
    onSuccess: () => queryClient.invalidateQueries(getAdjustmentsQuery(periodId)),
  });
}
