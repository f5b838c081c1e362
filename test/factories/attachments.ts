import { randomUUID } from 'node:crypto';
import { attachmentContents, attachments } from '../../dev/fakeServer/handlers/attachments';
import type { Schema } from '../../src/lib/apiContract';

type AttachedFile = Schema<'AttachedFile'>;

/** An uploaded file, by default a JPEG, that is not on the phone. */
export function createAttachment(
  owner: Schema<'User'>,
  overrides: Partial<AttachedFile> = {},
): AttachedFile {
  const file: AttachedFile = {
    id: randomUUID(),
    fileName: 'receipt.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 245_760,
    ...overrides,
  };
  const uploadUrl = `/attachments/${file.id}/content`;
  attachments.set(file.id, { ...file, uploadUrl, ownerId: owner.id, uploadState: 'uploaded' });
  attachmentContents.set(file.id, 'Content');
  return file;
}
