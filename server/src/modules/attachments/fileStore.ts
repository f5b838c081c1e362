import {
  ATTACHMENT_SIZE_MESSAGE,
  ATTACHMENT_TYPE_MESSAGE,
  MAX_ATTACHMENT_BYTES,
  toAttachmentMimeType,
  type AttachmentMimeType,
} from '@consorta/domain/attachmentRules';
import { fileTypeFromFile } from 'file-type';
import { randomBytes } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { RuleError } from '../../http/errors';

// A file is written here first, and moved to the attachment directory once it is whole.
const INCOMING_DIRECTORY_NAME = 'incoming';
const STORAGE_KEY_BYTES = 24;

export interface StoredFile {
  storageKey: string;
  mimeType: AttachmentMimeType;
}

async function createIncomingDirectory(directory: string): Promise<string> {
  const incomingDirectory = join(directory, INCOMING_DIRECTORY_NAME);
  await mkdir(incomingDirectory, { recursive: true, mode: 0o700 });
  return incomingDirectory;
}

/** Returns the number of bytes written. Throws as soon as `content` passes the size limit. */
async function writeContent(path: string, content: AsyncIterable<Buffer>): Promise<number> {
  const file = await open(path, 'wx', 0o600);
  try {
    let byteCount = 0;
    for await (const chunk of content) {
      byteCount += chunk.length;
      if (byteCount > MAX_ATTACHMENT_BYTES) {
        throw new RuleError('ATTACHMENT_TOO_LARGE', ATTACHMENT_SIZE_MESSAGE);
      }
      await file.appendFile(chunk);
    }
    await file.sync();
    return byteCount;
  } finally {
    await file.close();
  }
}

/** A rename survives a power failure only once its directory is on disk. */
async function syncDirectory(directory: string): Promise<void> {
  // Windows cannot sync a directory.
  if (process.platform !== 'win32') {
    const handle = await open(directory);
    await handle.sync().finally(() => handle.close());
  }
}

async function detectMimeType(path: string): Promise<AttachmentMimeType> {
  const mimeType = toAttachmentMimeType((await fileTypeFromFile(path))?.mime);
  if (!mimeType) {
    throw new RuleError('ATTACHMENT_TYPE_UNSUPPORTED', ATTACHMENT_TYPE_MESSAGE);
  }
  return mimeType;
}

/** Stores `content` under a new random key, or throws and keeps no partial file. */
export async function storeFile(
  directory: string,
  content: AsyncIterable<Buffer>,
  expectedSizeBytes: number,
): Promise<StoredFile> {
  const storageKey = randomBytes(STORAGE_KEY_BYTES).toString('hex');
  const incomingPath = join(await createIncomingDirectory(directory), storageKey);
  try {
    const sizeBytes = await writeContent(incomingPath, content);
    const mimeType = await detectMimeType(incomingPath);
    if (sizeBytes !== expectedSizeBytes) {
      throw new RuleError('UPLOAD_INCOMPLETE', 'The file did not arrive whole. Try again.');
    }
    await rename(incomingPath, join(directory, storageKey));
    await syncDirectory(directory);
    return { storageKey, mimeType };
  } finally {
    await rm(incomingPath, { force: true });
  }
}

/** Opens the file first, so that a missing one fails before any response header is sent. */
export async function openStoredFile(directory: string, storageKey: string): Promise<Readable> {
  const file = await open(join(directory, storageKey));
  return file.createReadStream();
}

/** Undefined when the file cannot be read. */
export async function findStoredFileSize(directory: string, storageKey: string) {
  return (await stat(join(directory, storageKey)).catch(() => undefined))?.size;
}

export function deleteStoredFile(directory: string, storageKey: string): Promise<void> {
  return rm(join(directory, storageKey), { force: true });
}

/** Deletes the partial files of uploads whose server process was killed. */
export async function deletePartialFiles(directory: string, modifiedBefore: Date): Promise<void> {
  const incomingDirectory = await createIncomingDirectory(directory);
  for (const fileName of await readdir(incomingDirectory)) {
    const path = join(incomingDirectory, fileName);
    // An upload in progress can move its file between the listing and this call.
    const fileStatus = await stat(path).catch(() => undefined);
    if (fileStatus && fileStatus.mtime < modifiedBefore) {
      await rm(path, { force: true });
    }
  }
}
