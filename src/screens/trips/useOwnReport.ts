import { isActionAllowed } from '@consorta/domain/approvalStatus';
import { STATUSES } from '../../components/statuses';
import { getQueueBadge, useQueuedDraft } from '../../hooks/offlineRecords';
import { useCurrentUser } from '../../hooks/session';
import { createDurableCopies, deleteDurableCopies } from '../../offline/fileSteps';
import {
  expenseReportKind,
  listReceipts,
  toServerState,
  type ExpenseItem,
} from '../../offline/kinds/expenseReportKind';
import { hasVersionConflict } from '../../offline/offlineRecord';
import { enqueueAction } from '../../offline/recordActions';
import type { QueueAction } from '../../offline/recordKind';
import type { TripProps } from './TripLoader';

/** The user's report for a trip: the draft on the phone where there is one, else the server's. */
export function useOwnReport({ project, trip }: TripProps) {
  const user = useCurrentUser();
  const queuedDraft = useQueuedDraft(expenseReportKind, trip.id);
  const items: readonly ExpenseItem[] = queuedDraft?.draft.items ?? trip.ownReport?.items ?? [];
  const status = trip.ownReport?.status ?? 'draft';
  const isTraveller = trip.travellerIds.includes(user.id);
  const hasConflict = queuedDraft !== undefined && hasVersionConflict(queuedDraft);
  const canWrite = isTraveller && !trip.isLocked && isActionAllowed(status, 'edit');

  async function enqueueItems(action: QueueAction, newItems: readonly ExpenseItem[]) {
    const baseState = toServerState(trip.ownReport);
    const receipts = listReceipts(newItems);
    const draft = {
      projectId: project.id,
      tripId: trip.id,
      projectAcronym: project.acronym,
      destination: trip.destination,
      items: [...newItems],
    };
    await createDurableCopies(receipts.filter(({ id }) => !baseState.uploadedFileIds.includes(id)));
    await enqueueAction(expenseReportKind, action, draft, baseState);
    await deleteDurableCopies(
      listReceipts(items).filter((file) => !receipts.some(({ id }) => id === file.id)),
    );
  }

  return {
    items,
    status,
    queuedDraft,
    isTraveller,
    hasConflict,
    /** Whether the server would accept new items. */
    canWrite,
    isEditable: canWrite && !hasConflict && queuedDraft?.status !== 'submitting',
    isStarted: queuedDraft !== undefined || trip.ownReport !== null,
    badge: STATUSES[getQueueBadge(queuedDraft?.status) ?? status],
    saveItems: (newItems: readonly ExpenseItem[]) => enqueueItems('save', newItems),
    submitReport: () => enqueueItems('submit', items),
  };
}

export type OwnReport = ReturnType<typeof useOwnReport>;

export type OwnReportProps = TripProps & { report: OwnReport };
