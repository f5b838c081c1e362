import { randomUUID } from 'node:crypto';
import type { Schema } from '../../../src/lib/apiContract';
import { Collection } from '../collection';
import { defineHandler, FakeHttpError } from '../handler';

export const attachments = new Collection<Schema<'Attachment'>>();
/** The bytes of each uploaded attachment, as text. */
export const attachmentContents = new Collection<string>();

/** For handlers of records that hold files. Refuses a file that has not been uploaded. */
export function requireAttachedFile(attachmentId: string): Schema<'AttachedFile'> {
  const attachment = attachments.get(attachmentId);
  if (attachment?.uploadState !== 'uploaded') {
    const message = 'A file has not been uploaded. Attach it again.';
    throw new FakeHttpError(422, { code: 'ATTACHMENT_MISSING', message });
  }
  const { id, fileName, mimeType, sizeBytes } = attachment;
  return { id, fileName, mimeType, sizeBytes };
}

export const attachmentHandlers = [
  defineHandler('post', '/attachments', ({ user, body: { id = randomUUID(), ...file } }) => {
    const uploadUrl = `/attachments/${id}/content`;
    const pending = { ...file, id, uploadUrl, ownerId: user.id, uploadState: 'pending' as const };
    return attachments.get(id) ?? attachments.saveItem(id, pending);
  }),
  defineHandler('put', '/attachments/{attachmentId}/content', ({ params, body }) => {
    const attachment = attachments.requireItem(params.attachmentId);
    attachmentContents.set(attachment.id, String(body));
    return attachments.saveItem(attachment.id, { ...attachment, uploadState: 'uploaded' });
  }),
  defineHandler('get', '/attachments/{attachmentId}', ({ params }) =>
    attachmentContents.requireItem(params.attachmentId),
  ),
];
