import type { SupportStatus } from '@consorta/domain/supportStatus';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Queryable,
} from '../../database/query';
import { buildAttachedFileSql } from '../attachments/queries';
import type { SupportMessage, SupportRequestSummary } from './schemas';

/** `$1` is the current time: a request reads as closed when it is due, before the job has run. */
export const STATUS_SQL = `CASE WHEN requests.closes_at <= $1 THEN 'closed' ELSE requests.status END`;

export const REQUEST_COLUMNS = `requests.id, requests.user_id AS "userId", requests.subject,
  requests.category, ${STATUS_SQL} AS status, requests.app_version AS "appVersion",
  requests.platform, requests.created_at AS "createdAt", requests.updated_at AS "updatedAt",
  requests.waiting_since AS "waitingSince", requests.resolved_at AS "resolvedAt",
  CASE WHEN requests.closes_at > $1 THEN requests.closes_at END AS "closesAt",
  json_build_object('displayName', users.display_name, 'email', users.email,
    'organisationName', organisations.short_name) AS requester,
  (SELECT count(*)::int FROM support_messages messages
   JOIN support_message_attachments files ON files.message_id = messages.id
   WHERE messages.request_id = requests.id) AS "attachmentCount"`;

export const REQUEST_SOURCE = `support_requests requests
  JOIN users ON users.id = requests.user_id
  LEFT JOIN organisation_members members ON members.user_id = users.id AND members.is_active
  LEFT JOIN organisations ON organisations.id = members.org_id`;

export function findRequest(database: Queryable, now: Date, requestId: string) {
  return queryOptionalRow<SupportRequestSummary>(
    database,
    `SELECT ${REQUEST_COLUMNS} FROM ${REQUEST_SOURCE} WHERE requests.id = $2`,
    [now, requestId],
  );
}

export function selectRequestsOfUser(database: Queryable, now: Date, userId: string) {
  return queryRows<SupportRequestSummary>(
    database,
    `SELECT ${REQUEST_COLUMNS} FROM ${REQUEST_SOURCE} WHERE requests.user_id = $2
     ORDER BY requests.status = 'awaitingUser' DESC, requests.updated_at DESC, requests.id`,
    [now, userId],
  );
}

export function selectMessages(database: Queryable, requestIds: readonly string[]) {
  return queryRows<SupportMessage>(
    database,
    `SELECT messages.id, request_id AS "requestId", author_id AS "authorId",
       users.display_name AS "authorName", from_agent AS "fromAgent",
       is_information_request AS "isInformationRequest", body, sent_at AS "sentAt", files.*
     FROM support_messages messages
     JOIN users ON users.id = messages.author_id,
     LATERAL (
       SELECT COALESCE(json_agg(attachment_id ORDER BY position), '[]') AS "attachmentIds",
         COALESCE(json_agg(${buildAttachedFileSql('attachment_id')} ORDER BY position), '[]')
           AS attachments
       FROM support_message_attachments WHERE message_id = messages.id
     ) files
     WHERE request_id = ANY($1) ORDER BY sequence_number`,
    [requestIds],
  );
}

/** A row lock, which serialises the writes to one request and the closing job. */
export function lockRequest(database: Queryable, requestId: string) {
  return executeStatement(database, 'SELECT FROM support_requests WHERE id = $1 FOR UPDATE', [
    requestId,
  ]);
}

/** Returns no row when the ID is taken. */
export function insertRequest(
  database: Queryable,
  now: Date,
  request: Pick<
    SupportRequestSummary,
    'id' | 'userId' | 'subject' | 'category' | 'appVersion' | 'platform'
  >,
) {
  const { id, userId, subject, category, appVersion, platform } = request;
  return queryOptionalRow(
    database,
    `INSERT INTO support_requests (id, user_id, subject, category, app_version, platform,
       created_at, updated_at, waiting_since)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $7, $7) ON CONFLICT DO NOTHING RETURNING id`,
    [id, userId, subject, category, appVersion, platform, now],
  );
}

export type NewMessage = Omit<SupportMessage, 'authorName' | 'attachments' | 'sentAt'>;

/** Inserts nothing when the ID is taken. */
export function insertMessage(database: Queryable, now: Date, message: NewMessage) {
  const { id, requestId, authorId, fromAgent, isInformationRequest, body, attachmentIds } = message;
  return executeStatement(
    database,
    `WITH message AS (
       INSERT INTO support_messages (id, request_id, author_id, from_agent,
         is_information_request, body, sent_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING RETURNING id
     )
     INSERT INTO support_message_attachments (message_id, attachment_id, position)
     SELECT message.id, files.id, files.position
     FROM message, unnest($8::uuid[]) WITH ORDINALITY AS files (id, position)`,
    [id, requestId, authorId, fromAgent, isInformationRequest, body, now, attachmentIds],
  );
}

export function updateRequestStatus(
  database: Queryable,
  now: Date,
  request: {
    id: string;
    status: SupportStatus;
    waitingSince: Date | string;
    resolvedAt: Date | null;
    closesAt: Date | null;
  },
) {
  const { id, status, waitingSince, resolvedAt, closesAt } = request;
  return executeStatement(
    database,
    `UPDATE support_requests
     SET status = $3, updated_at = $2, waiting_since = $4, resolved_at = $5, closes_at = $6
     WHERE id = $1`,
    [id, now, status, waitingSince, resolvedAt, closesAt],
  );
}

export function deleteRequest(database: Queryable, requestId: string) {
  return executeStatement(database, 'DELETE FROM support_requests WHERE id = $1', [requestId]);
}

export function closeDueRequests(database: Queryable, now: Date) {
  return executeStatement(
    database,
    `UPDATE support_requests SET status = 'closed', updated_at = closes_at, closes_at = NULL
     WHERE closes_at <= $1`,
    [now],
  );
}

/** Creates the user if `email` has never signed in. */
export function upsertSupportAgent(database: Queryable, now: Date, email: string) {
  return executeStatement(
    database,
    `INSERT INTO users (email, is_support_agent, created_at) VALUES ($1, true, $2)
     ON CONFLICT (email) DO UPDATE SET is_support_agent = true`,
    [email, now],
  );
}
