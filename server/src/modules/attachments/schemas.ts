import {
  ATTACHMENT_MIME_TYPES,
  ATTACHMENT_TYPE_MESSAGE,
  MAX_FILE_NAME_LENGTH,
  validateAttachmentSize,
} from '@consorta/domain/attachmentRules';
import { z } from 'zod';
import { applyRule, createTextSchema, idSchema } from '../../http/schemas';

export const attachmentParamsSchema = z.object({ attachmentId: idSchema });

/** An uploaded file, as the record that it belongs to lists it. */
export const attachedFileSchema = z
  .object({
    id: idSchema,
    fileName: z.string(),
    mimeType: z.enum(ATTACHMENT_MIME_TYPES),
    sizeBytes: z.int(),
  })
  .meta({ id: 'AttachedFile' });

export const attachmentSchema = z
  .object({
    ...attachedFileSchema.shape,
    ownerId: idSchema,
    uploadState: z.enum(['pending', 'uploaded', 'failed']),
    uploadUrl: z.string().describe("Relative to the API's address"),
  })
  .meta({ id: 'Attachment' });
export type Attachment = z.infer<typeof attachmentSchema>;

export const attachmentInputSchema = z
  .object({
    id: idSchema.optional().describe("Repeating one's own ID returns that attachment unchanged"),
    fileName: createTextSchema({ maxLength: MAX_FILE_NAME_LENGTH }),
    mimeType: z.enum(ATTACHMENT_MIME_TYPES, ATTACHMENT_TYPE_MESSAGE),
    sizeBytes: z.int().check(applyRule(validateAttachmentSize)),
  })
  .meta({ id: 'AttachmentInput' });
export type AttachmentInput = z.infer<typeof attachmentInputSchema>;
