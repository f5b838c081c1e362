import { STATUSES, type StatusAppearance } from '../../components/statuses';
import { getQueueBadge } from '../../hooks/offlineRecords';
import type { QueuedMessage } from '../../hooks/supportDrafts';
import type { Schema } from '../../lib/apiContract';
import type { ReplyDraft, RequestDraft } from '../../offline/kinds/supportKinds';
import { describeRequest, formatRelativeDay } from './supportLabels';

export interface RequestRow {
  id: string;
  title: string;
  subtitle: string;
  status: StatusAppearance;
  isDraft: boolean;
}

export function toQueuedRow({ draft, status }: QueuedMessage<RequestDraft>): RequestRow {
  return {
    id: draft.id,
    title: draft.subject.trim() || 'No subject yet',
    subtitle: describeRequest(
      { category: draft.category, attachmentCount: draft.files.length },
      formatRelativeDay(draft.updatedAt),
    ),
    status: STATUSES[getQueueBadge(status) ?? 'draft'],
    isDraft: status === 'localDraft',
  };
}

/** A reply that failed or waits on the phone replaces the request's own status. */
export function getRequestStatus(
  request: Schema<'SupportRequest'>,
  replies: readonly QueuedMessage<ReplyDraft>[],
): StatusAppearance {
  const badges = replies
    .filter((reply) => reply.draft.requestId === request.id)
    .map((reply) => getQueueBadge(reply.status));
  return STATUSES[badges.includes('failed') ? 'failed' : (badges.find(Boolean) ?? request.status)];
}

export function toSentRow(
  request: Schema<'SupportRequest'>,
  replies: readonly QueuedMessage<ReplyDraft>[],
): RequestRow {
  return {
    id: request.id,
    title: request.subject,
    subtitle: describeRequest(request, formatRelativeDay(request.updatedAt)),
    status: getRequestStatus(request, replies),
    isDraft: false,
  };
}
