import { useCurrentUser } from '../../hooks/session';
import { findReplyBoxDraft, useQueuedReplies, withdrawReply } from '../../hooks/supportDrafts';
import type { Schema } from '../../lib/apiContract';
import { showFailure } from '../../store/snackbarStore';
import { toSentMessage, toUnsentMessage, type ThreadMessage } from './threadMessages';

/** The request's messages, followed by the replies that are still on the phone. */
export function useThreadMessages(
  request: Schema<'SupportRequest'>,
  onDiscard: (recordKey: string) => void,
): ThreadMessage[] {
  const user = useCurrentUser();
  const replies = useQueuedReplies().filter(
    ({ draft }) =>
      draft.requestId === request.id && !request.messages.some(({ id }) => id === draft.id),
  );
  const isClosed = request.status === 'closed';
  // A closed request's reply box is disabled, so its draft shows in the thread.
  const replyBoxDraft = isClosed ? undefined : findReplyBoxDraft(replies, request.id);
  const canEdit = !isClosed && !replyBoxDraft;

  const unsentMessages = replies
    .filter((record) => record !== replyBoxDraft)
    .map((record) => {
      const editReply = () => void withdrawReply(record.draft).catch(showFailure);
      return toUnsentMessage(
        { record, onEdit: canEdit ? editReply : undefined, onDiscard: () => onDiscard(record.key) },
        record.draft.isInformationRequest,
      );
    });
  return [...request.messages.map((message) => toSentMessage(message, user.id)), ...unsentMessages];
}
