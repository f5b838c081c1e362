import {
  ATTACHMENT_MIME_TYPES,
  ATTACHMENT_TYPE_MESSAGE,
  findMimeTypeOfFileName,
  formatFileSize,
  toAttachmentMimeType,
  toSafeFileName,
  validateAttachmentSize,
} from '@consorta/domain/attachmentRules';
import { z } from 'zod';
import type { LocalFile, PickedFile } from '../services/fileTypes';
import { getServices } from '../services/registry';
import type { Schema } from './apiContract';
import { ApiError } from './apiError';

/** A file on the phone, on the server, or both. The phone chooses the ID that the server uses. */
export type AttachedFile = Schema<'AttachedFile'>;

export const attachedFileSchema = z.object({
  // The ID names a directory, and can arrive in a deep link.
  id: z.uuid(),
  fileName: z.string(),
  mimeType: z.enum(ATTACHMENT_MIME_TYPES),
  sizeBytes: z.number(),
}) satisfies z.ZodType<AttachedFile>;

export function isPdf(file: LocalFile): boolean {
  return file.mimeType === 'application/pdf';
}

/** "PDF · 240 KB". */
export function describeFile({ mimeType, sizeBytes }: AttachedFile): string {
  return `${mimeType.replace(/^\w+\//, '').toUpperCase()} · ${formatFileSize(sizeBytes)}`;
}

/** Copies the file into the app's cache, or rejects with the reason why the server would refuse it. */
export async function importPickedFile(pickedFile: PickedFile): Promise<AttachedFile> {
  const { createId, fileStore } = getServices();
  const { uri, fileName, sizeBytes } = pickedFile;
  const mimeType = toAttachmentMimeType(pickedFile.mimeType) ?? findMimeTypeOfFileName(fileName);
  if (!mimeType) {
    throw new ApiError(422, 'INVALID_INPUT', ATTACHMENT_TYPE_MESSAGE);
  }
  const sizeMessage = validateAttachmentSize(sizeBytes);
  if (sizeMessage) {
    throw new ApiError(422, 'INVALID_INPUT', sizeMessage);
  }
  const file = {
    id: createId(),
    fileName: toSafeFileName(fileName, mimeType),
    mimeType,
    sizeBytes,
  };
  await fileStore.importFile(uri, file);
  return file;
}
