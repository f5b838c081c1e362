import { toSafeFileName } from '@consorta/domain/attachmentRules';
import { randomUUID } from 'node:crypto';
import type { RequestContext } from '../../http/context';
import { ForbiddenError, NotFoundError, RuleError } from '../../http/errors';
import type { Download } from '../../http/streamRoute';
import { deleteStoredFile, openStoredFile, storeFile } from './fileStore';
import * as queries from './queries';
import type { Attachment, AttachmentInput } from './schemas';

function createAlreadyUploadedError(): RuleError {
  return new RuleError('ATTACHMENT_UPLOADED', 'This file was already sent and cannot be replaced.');
}

async function requireAttachment({ database, user }: RequestContext, attachmentId: string) {
  const row = await queries.findAttachment(database, user.id, attachmentId);
  if (!row) {
    throw new NotFoundError('file');
  }
  return row;
}

async function getOwnAttachment(
  context: RequestContext,
  attachmentId: string,
): Promise<Attachment> {
  const row = await requireAttachment(context, attachmentId);
  if (row.ownerId !== context.user.id) {
    throw new ForbiddenError('This file belongs to someone else.');
  }
  return { ...row, uploadUrl: `/attachments/${row.id}/content` };
}

/** Repeating an ID tells an interrupted client whether it still has to send the content. */
export async function createAttachment(
  context: RequestContext,
  { id = randomUUID(), ...file }: AttachmentInput,
): Promise<Attachment> {
  const { database, user, now } = context;
  const attachment = { ...file, id, ownerId: user.id, createdAt: now };
  await queries.insertAttachmentIfAbsent(database, attachment);
  return getOwnAttachment(context, id);
}

export async function uploadAttachment(
  context: RequestContext,
  directory: string,
  attachmentId: string,
  content: AsyncIterable<Buffer>,
): Promise<Attachment> {
  const { uploadState, sizeBytes } = await getOwnAttachment(context, attachmentId);
  if (uploadState === 'uploaded') {
    throw createAlreadyUploadedError();
  }
  const file = await storeFile(directory, content, sizeBytes).catch(async (error: unknown) => {
    await queries.markFailed(context.database, attachmentId);
    throw error;
  });
  if (!(await queries.markUploaded(context.database, attachmentId, file))) {
    await deleteStoredFile(directory, file.storageKey);
    throw createAlreadyUploadedError();
  }
  return getOwnAttachment(context, attachmentId);
}

export async function downloadAttachment(
  context: RequestContext,
  directory: string,
  attachmentId: string,
): Promise<Download> {
  const { isReadable, storageKey, fileName, mimeType, sizeBytes } = await requireAttachment(
    context,
    attachmentId,
  );
  if (!isReadable) {
    throw new ForbiddenError('You do not have access to this file.');
  }
  if (storageKey === null) {
    throw new NotFoundError('file');
  }
  const content = await openStoredFile(directory, storageKey);
  return { fileName: toSafeFileName(fileName, mimeType), mimeType, sizeBytes, content };
}

/**
 * Call it in the transaction that makes a record refer to `attachmentIds`. Those that the record
 * refers to already, `currentIds`, may belong to someone else.
 */
export async function assertAttachable(
  { database, user }: RequestContext,
  attachmentIds: readonly (string | null)[],
  currentIds: readonly (string | null)[] = [],
): Promise<void> {
  const addedIds = new Set(
    attachmentIds.filter((id) => id !== null).filter((id) => !currentIds.includes(id)),
  );
  if (addedIds.size === 0) {
    return;
  }
  const rows = await queries.lockAttachments(database, user.id, [...addedIds]);
  if (rows.some((row) => row.ownerId !== user.id || !row.isReadable)) {
    throw new ForbiddenError('You can attach only files that you uploaded yourself.');
  }
  if (rows.filter((row) => row.uploadState === 'uploaded').length < addedIds.size) {
    throw new RuleError('ATTACHMENT_MISSING', 'A file has not been uploaded. Attach it again.');
  }
}
