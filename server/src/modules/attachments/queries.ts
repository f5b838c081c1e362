import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Queryable,
} from '../../database/query';
import type { StoredFile } from './fileStore';
import { IS_READABLE_SQL, IS_REFERENCED_SQL } from './references';
import type { Attachment, AttachmentInput } from './schemas';

export interface AttachmentRow extends Omit<Attachment, 'uploadUrl'> {
  storageKey: string | null;
  isReadable: boolean;
}

const SELECT_ATTACHMENTS = `SELECT id, owner_id AS "ownerId", file_name AS "fileName",
    mime_type AS "mimeType", size_bytes AS "sizeBytes", upload_state AS "uploadState",
    storage_key AS "storageKey", ${IS_READABLE_SQL} AS "isReadable"
  FROM attachments`;

/** A subquery for the `AttachedFile` whose ID is in `idColumn`, as JSON; null without one. */
export function buildAttachedFileSql(idColumn: string): string {
  return `(SELECT json_build_object('id', id, 'fileName', file_name, 'mimeType', mime_type,
      'sizeBytes', size_bytes)
    FROM attachments WHERE attachments.id = ${idColumn})`;
}

export function findAttachment(database: Queryable, userId: string, attachmentId: string) {
  return queryOptionalRow<AttachmentRow>(database, `${SELECT_ATTACHMENTS} WHERE id = $2`, [
    userId,
    attachmentId,
  ]);
}

/** The row locks keep the clean-up job from deleting the files before the transaction commits. */
export function lockAttachments(database: Queryable, userId: string, ids: readonly string[]) {
  return queryRows<AttachmentRow>(
    database,
    `${SELECT_ATTACHMENTS} WHERE id = ANY($2) FOR KEY SHARE OF attachments`,
    [userId, ids],
  );
}

export function insertAttachmentIfAbsent(
  database: Queryable,
  attachment: Required<AttachmentInput> & { ownerId: string; createdAt: Date },
) {
  const { id, ownerId, fileName, mimeType, sizeBytes, createdAt } = attachment;
  return executeStatement(
    database,
    `INSERT INTO attachments (id, owner_id, file_name, mime_type, size_bytes, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
    [id, ownerId, fileName, mimeType, sizeBytes, createdAt],
  );
}

/** Returns no row when a concurrent upload finished first. */
export function markUploaded(database: Queryable, attachmentId: string, file: StoredFile) {
  return queryOptionalRow(
    database,
    `UPDATE attachments SET upload_state = 'uploaded', storage_key = $2, mime_type = $3
     WHERE id = $1 AND upload_state <> 'uploaded' RETURNING id`,
    [attachmentId, file.storageKey, file.mimeType],
  );
}

export function markFailed(database: Queryable, attachmentId: string) {
  return executeStatement(
    database,
    `UPDATE attachments SET upload_state = 'failed' WHERE id = $1 AND upload_state <> 'uploaded'`,
    [attachmentId],
  );
}

export function deleteUnreferencedAttachments(database: Queryable, now: Date, minAgeDays: number) {
  return queryRows<{ storageKey: string | null }>(
    database,
    `DELETE FROM attachments WHERE id IN (
       SELECT id FROM attachments
       WHERE created_at < $1::timestamptz - make_interval(days => $2) AND NOT ${IS_REFERENCED_SQL}
       FOR UPDATE OF attachments SKIP LOCKED
     ) RETURNING storage_key AS "storageKey"`,
    [now, minAgeDays],
  );
}
