import { DOCUMENT_MIME_TYPES, type DocumentMimeType } from './documentRules';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * BYTES_PER_KILOBYTE;

export const MAX_ATTACHMENT_MEGABYTES = 10;
export const MAX_ATTACHMENT_BYTES = MAX_ATTACHMENT_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_FILE_NAME_LENGTH = 255;
/** A file system allows 255 bytes in a name, and a character takes up to 4. */
const MAX_SHORT_NAME_CHARACTERS = 60;

export const ATTACHMENT_MIME_TYPES = [
  'image/jpeg',
  'image/png',
  'image/heic',
  'application/pdf',
] as const;
export type AttachmentMimeType = (typeof ATTACHMENT_MIME_TYPES)[number];
export type FileMimeType = AttachmentMimeType | DocumentMimeType;

export const ATTACHMENT_TYPE_MESSAGE = 'Only JPEG, PNG, HEIC and PDF files can be attached.';
export const ATTACHMENT_SIZE_MESSAGE = `This file is larger than the ${MAX_ATTACHMENT_MEGABYTES} MB limit. Choose a smaller one.`;

/** The first extension of each type is the preferred one. */
const FILE_EXTENSIONS: Record<FileMimeType, readonly [string, ...string[]]> = {
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
  'image/heic': ['.heic', '.heif'],
  'application/pdf': ['.pdf'],
  [DOCUMENT_MIME_TYPES.xlsx]: ['.xlsx'],
  [DOCUMENT_MIME_TYPES.csv]: ['.csv'],
  [DOCUMENT_MIME_TYPES.zip]: ['.zip'],
};

function hasExtensionOfType(fileName: string, mimeType: FileMimeType): boolean {
  return FILE_EXTENSIONS[mimeType].some((extension) => fileName.toLowerCase().endsWith(extension));
}

export function findMimeTypeOfFileName(fileName: string): AttachmentMimeType | undefined {
  return ATTACHMENT_MIME_TYPES.find((mimeType) => hasExtensionOfType(fileName, mimeType));
}

/** Undefined for a type that cannot be attached. HEIC files are also reported as image/heif. */
export function toAttachmentMimeType(mimeType: string | undefined): AttachmentMimeType | undefined {
  const normalisedType = mimeType?.replace(/^image\/hei[cf](-sequence)?$/, 'image/heic');
  return ATTACHMENT_MIME_TYPES.find((supportedType) => supportedType === normalisedType);
}

/** A name without path separators or control characters, whose extension matches `mimeType`. */
export function toSafeFileName(fileName: string, mimeType: FileMimeType): string {
  const safeName = fileName.replace(/[\p{Cc}\p{Cf}\\/:*?"<>|]/gu, '_');
  return hasExtensionOfType(safeName, mimeType)
    ? safeName
    : safeName + FILE_EXTENSIONS[mimeType][0];
}

/** As toSafeFileName, and short enough for any file system. */
export function toShortFileName(fileName: string, mimeType: FileMimeType): string {
  return toSafeFileName([...fileName].slice(0, MAX_SHORT_NAME_CHARACTERS).join(''), mimeType);
}

export function validateAttachmentSize(sizeBytes: number): string | undefined {
  if (sizeBytes < 1) {
    return 'This file is empty. Choose another one.';
  }
  return sizeBytes > MAX_ATTACHMENT_BYTES ? ATTACHMENT_SIZE_MESSAGE : undefined;
}

/** "240 KB", "2.4 MB". */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? `${Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)} KB`
    : `${(sizeBytes / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}
