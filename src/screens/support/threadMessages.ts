import type { QueuedMessage } from '../../hooks/supportDrafts';
import type { Schema } from '../../lib/apiContract';
import type { AttachedFile } from '../../lib/attachedFile';

/** A message on the server or in the offline queue, as the thread draws it. */
export interface ThreadMessage {
  id: string;
  body: string;
  files: readonly AttachedFile[];
  timestamp: string;
  /** Undefined for the signed-in user's own messages. */
  author?: { name: string; isAgent: boolean };
  isInformationRequest: boolean;
  /** Set until the server has the message. */
  unsent?: { record: QueuedMessage; onEdit?(): void; onDiscard(): void };
}

export function toSentMessage(message: Schema<'SupportMessage'>, userId: string): ThreadMessage {
  const { id, body, attachments, sentAt, authorId, authorName, fromAgent } = message;
  return {
    id,
    body,
    files: attachments,
    timestamp: sentAt,
    author: authorId === userId ? undefined : { name: authorName, isAgent: fromAgent },
    isInformationRequest: message.isInformationRequest,
  };
}

export function toUnsentMessage(
  unsent: NonNullable<ThreadMessage['unsent']>,
  isInformationRequest = false,
): ThreadMessage {
  const { id, body, files, updatedAt } = unsent.record.draft;
  return { id, body: body.trim(), files, timestamp: updatedAt, isInformationRequest, unsent };
}
