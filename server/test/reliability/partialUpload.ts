import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { inject } from 'vitest';
import type { TestUser } from '../factories/accounts';
import { createPdfContent, createPendingAttachment } from '../factories/attachments';
import { waitUntil } from '../waitUntil';
import type { ServerProcess } from './serverProcess';

const FILE_SIZE_BYTES = 200_000;

async function countIncomingFiles(): Promise<number> {
  const directory = join(inject('attachmentDirectory'), 'incoming');
  return (await readdir(directory).catch(() => [])).length;
}

/** Sends half of a new PDF attachment, and returns once the server has begun to write it. */
export async function startPartialUpload({ url }: ServerProcess, owner: TestUser) {
  const content = createPdfContent(FILE_SIZE_BYTES);
  const attachment = await createPendingAttachment(owner, {
    mimeType: 'application/pdf',
    sizeBytes: content.length,
  });
  const previousFileCount = await countIncomingFiles();
  const upload = request(url + attachment.uploadUrl, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${owner.accessToken}`, 'Content-Length': content.length },
  });
  const status = once(upload, 'response').then(
    ([response]: IncomingMessage[]) => response?.resume().statusCode,
    () => undefined,
  );
  upload.write(content.subarray(0, FILE_SIZE_BYTES / 2));
  await waitUntil(async () => (await countIncomingFiles()) > previousFileCount);

  /** Sends the rest. Resolves with the response's status, or undefined if the connection broke. */
  function finishUpload(): Promise<number | undefined> {
    upload.end(content.subarray(FILE_SIZE_BYTES / 2));
    return status;
  }
  return { attachment, content, finishUpload };
}
