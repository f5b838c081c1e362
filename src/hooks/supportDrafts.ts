import { isReplyEmpty } from '@consorta/domain/supportRules';
import { useState } from 'react';
import type { Schema } from '../lib/apiContract';
import { createDurableCopies, deleteDurableCopies } from '../offline/fileSteps';
import {
  supportReplyKind,
  supportRequestKind,
  type MessageDraft,
  type ReplyDraft,
  type RequestDraft,
  type SupportServerState,
} from '../offline/kinds/supportKinds';
import { getRecordKey } from '../offline/offlineRecord';
import { discardRecord, enqueueAction } from '../offline/recordActions';
import type { QueueAction, RecordKind } from '../offline/recordKind';
import { getServices } from '../services/registry';
import { showFailure } from '../store/snackbarStore';
import { useQueuedDrafts, type QueuedDraft } from './offlineRecords';

export type QueuedMessage<Draft = MessageDraft> = QueuedDraft<Draft, SupportServerState>;

function enqueueDraft<Draft extends MessageDraft>(
  kind: RecordKind<Draft, SupportServerState>,
  action: QueueAction,
  draft: Draft,
): Promise<void> {
  const updatedAt = new Date().toISOString();
  return enqueueAction(kind, action, { ...draft, updatedAt }, { uploadedFileIds: [] });
}

/** Stores each change on the phone. A draft with nothing left in it is deleted. */
function createDraftEditor<Draft extends MessageDraft>(
  kind: RecordKind<Draft, SupportServerState>,
  draft: Draft,
  isEmpty: (draft: Draft) => boolean,
) {
  const discardDraft = () => discardRecord(getRecordKey({ kind: kind.name, id: draft.id }));

  async function saveChanges(changes: Partial<Draft>) {
    const changedDraft = { ...draft, ...changes };
    if (isEmpty(changedDraft)) {
      await discardDraft();
      return;
    }
    await enqueueDraft(kind, 'save', changedDraft);
    if (changes.files) {
      const keptIds = changedDraft.files.map((file) => file.id);
      await createDurableCopies(changedDraft.files);
      await deleteDurableCopies(draft.files.filter((file) => !keptIds.includes(file.id)));
    }
  }

  return {
    draft,
    discardDraft,
    updateDraft: (changes: Partial<Draft>) => void saveChanges(changes).catch(showFailure),
    async submitDraft(changes: Partial<Draft> = {}) {
      await createDurableCopies(draft.files);
      await enqueueDraft(kind, 'submit', { ...draft, ...changes });
    },
  };
}

function createEmptyMessage(id: string): MessageDraft {
  return { id, body: '', files: [], updatedAt: '' };
}

function isLocalDraft({ status }: QueuedMessage): boolean {
  return status === 'localDraft';
}

export function useQueuedRequests(): QueuedMessage<RequestDraft>[] {
  return useQueuedDrafts(supportRequestKind);
}

export function useQueuedReplies(): QueuedMessage<ReplyDraft>[] {
  return useQueuedDrafts(supportReplyKind);
}

/** Without `requestId`, it continues the draft that the user left, or starts a new one. */
export function useRequestEditor(requestId: string | undefined) {
  const { createId, appInfo } = getServices();
  const queuedRequests = useQueuedRequests();
  const [id] = useState(
    () => requestId ?? queuedRequests.find(isLocalDraft)?.draft.id ?? createId(),
  );
  const queuedRequest = queuedRequests.find((item) => item.draft.id === id);
  const editor = createDraftEditor<RequestDraft>(
    supportRequestKind,
    {
      ...(queuedRequest?.draft ?? { ...createEmptyMessage(id), subject: '' }),
      appVersion: appInfo.version,
      platform: appInfo.platform,
    },
    ({ subject, category, body, files }) => !subject && !category && !body && files.length === 0,
  );
  return { ...editor, queuedRequest };
}

/** The draft that the request's reply box shows. */
export function findReplyBoxDraft(
  replies: readonly QueuedMessage<ReplyDraft>[],
  requestId: string,
) {
  return replies.find((reply) => reply.draft.requestId === requestId && isLocalDraft(reply));
}

export function useReplyEditor({ id: requestId, subject }: Schema<'SupportRequest'>) {
  const { createId } = getServices();
  const [newReplyId, setNewReplyId] = useState(createId);
  const draft = findReplyBoxDraft(useQueuedReplies(), requestId)?.draft ?? {
    ...createEmptyMessage(newReplyId),
    requestId,
    requestSubject: subject,
    isInformationRequest: false,
  };
  const { updateDraft, submitDraft } = createDraftEditor(
    supportReplyKind,
    draft,
    ({ body, files }) => body === '' && files.length === 0,
  );

  return {
    draft,
    updateDraft,
    isEmpty: isReplyEmpty(draft.body, draft.files),
    async submitReply(isInformationRequest: boolean) {
      try {
        await submitDraft({ isInformationRequest });
      } finally {
        setNewReplyId(createId());
      }
    },
  };
}

/** Takes a waiting or refused reply out of the queue and back into the reply box. */
export function withdrawReply(draft: ReplyDraft): Promise<void> {
  return enqueueDraft(supportReplyKind, 'save', draft);
}
