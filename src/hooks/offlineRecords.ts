import { useMemo } from 'react';
import {
  canEditRecord,
  getLatestEntry,
  getQueueStatus,
  getRecordKey,
  type OfflineRecord,
  type QueueStatus,
} from '../offline/offlineRecord';
import type { RecordKind } from '../offline/recordKind';
import { useRecordStore } from '../offline/recordStore';

/** A record in the offline queue, as screens see it. */
export interface QueuedDraft<Draft, ServerState> {
  /** For retryRecord() and discardRecord(). */
  key: string;
  draft: Draft;
  serverState: ServerState;
  status: QueueStatus;
  refusal: OfflineRecord['refusal'];
  canEdit: boolean;
}

/** Keys of STATUSES. A draft that is only being saved has no badge of its own. */
type QueueBadge = 'waitingToSend' | 'failed' | undefined;

function toQueuedDraft<Draft, ServerState>(
  kind: RecordKind<Draft, ServerState>,
  record: OfflineRecord,
): QueuedDraft<Draft, ServerState> {
  return {
    key: getRecordKey(record),
    draft: kind.draftSchema.parse(getLatestEntry(record).draft),
    serverState: kind.serverStateSchema.parse(record.serverState),
    status: getQueueStatus(record),
    refusal: record.refusal,
    canEdit: canEditRecord(record),
  };
}

export function useQueuedDraft<Draft, ServerState>(
  kind: RecordKind<Draft, ServerState>,
  id: string,
): QueuedDraft<Draft, ServerState> | undefined {
  const record = useRecordStore(({ records }) =>
    records.find((item) => item.kind === kind.name && item.id === id),
  );
  return useMemo(() => record && toQueuedDraft(kind, record), [kind, record]);
}

/** Every draft of one kind, oldest first, for lists. */
export function useQueuedDrafts<Draft, ServerState>(
  kind: RecordKind<Draft, ServerState>,
): QueuedDraft<Draft, ServerState>[] {
  const records = useRecordStore((state) => state.records);
  return useMemo(
    () =>
      records.filter((item) => item.kind === kind.name).map((item) => toQueuedDraft(kind, item)),
    [kind, records],
  );
}

export function useIsSending(recordKey: string | undefined): boolean {
  return useRecordStore(({ sendingKeys }) => sendingKeys.some((key) => key === recordKey));
}

/** `STATUSES[getQueueBadge(queuedDraft?.status) ?? record.status]` is the badge of any record. */
export function getQueueBadge(status: QueueStatus | undefined): QueueBadge {
  if (status === 'refused') {
    return 'failed';
  }
  return status === 'submitting' ? 'waitingToSend' : undefined;
}
