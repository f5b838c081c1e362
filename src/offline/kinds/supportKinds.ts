import { SUPPORT_CATEGORIES } from '@consorta/domain/supportRules';
import { z } from 'zod';
import { cacheCreatedRequest, cacheSentMessage } from '../../hooks/supportQueries';
import { attachedFileSchema } from '../../lib/attachedFile';
import { sendApiRequest } from '../../lib/httpClient';
import { deleteDurableCopies, listUploadSteps, recoverFromMissingFile } from '../fileSteps';
import type { QueueAction, QueueStep, RecordKind } from '../recordKind';

const messageDraftSchema = z.object({
  /** Also the ID that the server gives the request or reply. */
  id: z.string(),
  body: z.string(),
  files: z.array(attachedFileSchema),
  updatedAt: z.string(),
});
export type MessageDraft = z.infer<typeof messageDraftSchema>;

const requestDraftSchema = messageDraftSchema.extend({
  subject: z.string(),
  category: z.enum(SUPPORT_CATEGORIES).optional(),
  appVersion: z.string(),
  platform: z.string(),
});
export type RequestDraft = z.infer<typeof requestDraftSchema>;

const replyDraftSchema = messageDraftSchema.extend({
  requestId: z.string(),
  requestSubject: z.string(),
  isInformationRequest: z.boolean(),
});
export type ReplyDraft = z.infer<typeof replyDraftSchema>;

const serverStateSchema = z.object({ uploadedFileIds: z.array(z.string()) });
export type SupportServerState = z.infer<typeof serverStateSchema>;

/** A draft stays on the phone. Submitting uploads its files, and then calls `sendDraft`. */
function createStepLister<Draft extends MessageDraft>(
  sendDraft: (draft: Draft, attachmentIds: string[], idempotencyKey: string) => Promise<void>,
) {
  return (action: QueueAction, draft: Draft, serverState: SupportServerState) => {
    const sendStep: QueueStep<SupportServerState> = {
      name: 'send',
      async send(idempotencyKey) {
        const attachmentIds = draft.files.map((file) => file.id);
        await sendDraft(draft, attachmentIds, idempotencyKey);
        return serverState;
      },
    };
    return action === 'submit' ? [...listUploadSteps(draft.files, serverState), sendStep] : [];
  };
}

const sharedKindFields = {
  serverStateSchema,
  getId: (draft: MessageDraft) => draft.id,
  recoverFromRefusal: recoverFromMissingFile<SupportServerState>,
  deleteFiles: (draft: MessageDraft) => deleteDurableCopies(draft.files),
};

export const supportRequestKind: RecordKind<RequestDraft, SupportServerState> = {
  ...sharedKindFields,
  name: 'supportRequest',
  icon: 'chatbubbles',
  draftSchema: requestDraftSchema,
  listSteps: createStepLister<RequestDraft>(async (draft, attachmentIds, idempotencyKey) => {
    const { id, subject, category = 'other', body: description, appVersion, platform } = draft;
    const body = { id, subject, category, description, attachmentIds, appVersion, platform };
    cacheCreatedRequest(
      await sendApiRequest('post', '/support-requests', { body }, idempotencyKey),
    );
  }),
  describeDraft: (draft) => ({ title: 'Support request', subtitle: draft.subject }),
  openEditor: (navigation, draft) =>
    navigation.navigate('NewSupportRequest', { requestId: draft.id }),
};

export const supportReplyKind: RecordKind<ReplyDraft, SupportServerState> = {
  ...sharedKindFields,
  name: 'supportReply',
  icon: 'chatbubble',
  draftSchema: replyDraftSchema,
  listSteps: createStepLister<ReplyDraft>(async (draft, attachmentIds, idempotencyKey) => {
    const { id, requestId, body, isInformationRequest } = draft;
    const parts = { path: { requestId }, body: { id, body, attachmentIds, isInformationRequest } };
    cacheSentMessage(
      await sendApiRequest('post', '/support-requests/{requestId}/messages', parts, idempotencyKey),
    );
  }),
  describeDraft: (draft) => ({ title: `Reply to “${draft.requestSubject}”`, subtitle: draft.body }),
  openEditor: (navigation, { requestId }) => navigation.navigate('SupportRequest', { requestId }),
  getOrderingKey: (draft) => draft.requestId,
};
