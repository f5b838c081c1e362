import { ATTACHMENT_MIME_TYPES } from '@consorta/domain/attachmentRules';
import type { RateLimit } from '../../http/rateLimiter';
import { defineRoute } from '../../http/route';
import { defineDownloadRoute, defineUploadRoute } from '../../http/streamRoute';
import { attachmentInputSchema, attachmentParamsSchema, attachmentSchema } from './schemas';
import { createAttachment, downloadAttachment, uploadAttachment } from './service';

// Anyone with an email address can sign in, so this bounds the disk space that one account takes.
const ATTACHMENT_RATE_LIMIT: RateLimit = {
  name: 'attachments',
  maxRequestCount: 500,
  windowSeconds: 60 * 60,
  message: 'You have sent many files in a short time. Try again in an hour.',
};

export const attachmentRoutes = [
  defineRoute({
    method: 'post',
    path: '/attachments',
    operationId: 'createAttachment',
    summary: 'Announces a file and returns the address for its content',
    body: attachmentInputSchema,
    response: attachmentSchema,
    status: 201,
    rateLimit: ATTACHMENT_RATE_LIMIT,
    handle: (context, { body }) => createAttachment(context, body),
  }),
  defineUploadRoute({
    method: 'put',
    path: '/attachments/{attachmentId}/content',
    operationId: 'uploadAttachment',
    summary: "Stores the file's content, once (its owner)",
    params: attachmentParamsSchema,
    mimeTypes: ATTACHMENT_MIME_TYPES,
    response: attachmentSchema,
    handle: (context, { dependencies, params, content }) =>
      uploadAttachment(context, dependencies.attachmentDirectory, params.attachmentId, content),
  }),
  defineDownloadRoute({
    path: '/attachments/{attachmentId}',
    operationId: 'downloadAttachment',
    summary: 'Returns the file to those who may read the record that it belongs to',
    params: attachmentParamsSchema,
    mimeTypes: ATTACHMENT_MIME_TYPES,
    handle: (context, { dependencies, params }) =>
      downloadAttachment(context, dependencies.attachmentDirectory, params.attachmentId),
  }),
];
