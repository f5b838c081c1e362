import {
  isReplyEmpty,
  MAX_MESSAGE_LENGTH,
  MAX_SEARCH_LENGTH,
  MAX_SUBJECT_LENGTH,
  SUPPORT_CATEGORIES,
  SUPPORT_CATEGORY_MESSAGE,
  validateAttachmentCount,
} from '@consorta/domain/supportRules';
import { SUPPORT_STATUSES } from '@consorta/domain/supportStatus';
import { z } from 'zod';
import {
  applyRule,
  createListSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas';
import { attachedFileSchema } from '../attachments/schemas';

const MAX_APP_DETAIL_LENGTH = 100;
const CURSOR_PATTERN = /^\d{1,16}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const supportRequestParamsSchema = z.object({ requestId: idSchema });

export const supportMessageSchema = z
  .object({
    id: idSchema,
    requestId: idSchema,
    authorId: idSchema,
    authorName: z.string(),
    fromAgent: z.boolean(),
    isInformationRequest: z.boolean(),
    body: z.string(),
    attachmentIds: z.array(idSchema),
    attachments: z.array(attachedFileSchema),
    sentAt: timestampSchema,
  })
  .meta({ id: 'SupportMessage' });
export type SupportMessage = z.infer<typeof supportMessageSchema>;

const requestSummarySchema = z.object({
  id: idSchema,
  userId: idSchema,
  requester: z.object({
    displayName: z.string(),
    email: z.string(),
    organisationName: z.string().nullable(),
  }),
  subject: z.string(),
  category: z.enum(SUPPORT_CATEGORIES),
  status: z.enum(SUPPORT_STATUSES),
  appVersion: z.string(),
  platform: z.string(),
  attachmentCount: z.int(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  waitingSince: timestampSchema,
  resolvedAt: timestampSchema.nullable(),
  closesAt: timestampSchema.nullable().describe('Set while the request is resolved'),
});
export type SupportRequestSummary = z.infer<typeof requestSummarySchema>;

export const supportRequestSchema = requestSummarySchema
  .extend({ messages: z.array(supportMessageSchema).describe('The first is the description') })
  .meta({ id: 'SupportRequest' });
export type SupportRequest = z.infer<typeof supportRequestSchema>;

export const supportRequestListSchema = createListSchema(supportRequestSchema);

const attachmentIdsSchema = z
  .array(idSchema)
  .check(applyRule<string[]>(validateAttachmentCount))
  .refine((ids) => new Set(ids).size === ids.length, 'Attach each file only once.')
  .optional();

const appDetailSchema = createTextSchema({ maxLength: MAX_APP_DETAIL_LENGTH, isRequired: false });

export const supportRequestInputSchema = z
  .object({
    id: idSchema.optional().describe("Repeating one's own ID returns that request unchanged"),
    subject: createTextSchema({ maxLength: MAX_SUBJECT_LENGTH }),
    category: z.enum(SUPPORT_CATEGORIES, SUPPORT_CATEGORY_MESSAGE),
    description: createTextSchema({ maxLength: MAX_MESSAGE_LENGTH }),
    attachmentIds: attachmentIdsSchema,
    appVersion: appDetailSchema.optional(),
    platform: appDetailSchema.optional(),
  })
  .meta({ id: 'SupportRequestInput' });
export type SupportRequestInput = z.infer<typeof supportRequestInputSchema>;

export const supportMessageInputSchema = z
  .object({
    id: idSchema.optional().describe("Repeating one's own ID returns that message unchanged"),
    body: createTextSchema({ maxLength: MAX_MESSAGE_LENGTH, isRequired: false }),
    attachmentIds: attachmentIdsSchema,
    isInformationRequest: z.boolean().optional().describe('For agents only'),
  })
  .refine(({ body, attachmentIds = [] }) => !isReplyEmpty(body, attachmentIds), {
    error: 'Write a message or attach a file.',
    path: ['body'],
  })
  .meta({ id: 'SupportMessageInput' });
export type SupportMessageInput = z.infer<typeof supportMessageInputSchema>;

export const queueFilterSchema = z.object({
  status: z
    .enum(['active', ...SUPPORT_STATUSES])
    .default('active')
    .describe('`active` is open or in progress'),
  search: createTextSchema({ maxLength: MAX_SEARCH_LENGTH, isRequired: false })
    .optional()
    .describe(
      "Words of the subject, one message, the requester's name and email, or their organisation",
    ),
  cursor: z.string().regex(CURSOR_PATTERN, 'This is not a valid page.').optional(),
});
export type QueueFilter = z.infer<typeof queueFilterSchema>;

const queueItemSchema = requestSummarySchema
  .extend({ latestMessage: z.object({ excerpt: z.string(), fromAgent: z.boolean() }) })
  .meta({ id: 'SupportQueueItem' });
export type SupportQueueItem = z.infer<typeof queueItemSchema>;

export const queuePageSchema = createListSchema(queueItemSchema)
  .extend({
    nextCursor: z.string().nullable(),
    counts: z
      .array(z.object({ status: z.enum(SUPPORT_STATUSES), count: z.int() }))
      .describe('For each status that has matches. `closed` is counted only with `search`'),
  })
  .meta({ id: 'SupportQueuePage' });
export type SupportQueuePage = z.infer<typeof queuePageSchema>;
