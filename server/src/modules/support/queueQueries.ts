import type { SupportStatus } from '@consorta/domain/supportStatus';
import { queryRows, type Queryable } from '../../database/query';
import { REQUEST_COLUMNS, REQUEST_SOURCE, STATUS_SQL } from './queries';
import type { SupportQueueItem, SupportQueuePage } from './schemas';

const EXCERPT_LENGTH = 200;

interface QueueScope {
  now: Date;
  agentId: string;
  search: string;
}

interface PageRequest {
  statuses: readonly SupportStatus[];
  isNewestFirst: boolean;
  cursor: string | undefined;
  limit: number;
}

/**
 * `$2` is the agent, whose own requests are for other agents. `$3` is matched as literal text.
 * Without it, the subquery and its joins do not run.
 */
const SCOPE_CONDITION = `requests.user_id <> $2 AND ($3 = '' OR requests.id IN (
  SELECT requests.id FROM ${REQUEST_SOURCE}
  WHERE strpos(lower(concat_ws(' ', requests.subject, users.display_name, users.email,
    organisations.short_name)), lower($3)) > 0
  UNION ALL
  SELECT request_id FROM support_messages WHERE strpos(lower(body), lower($3)) > 0
))`;

export function selectQueueItems(
  database: Queryable,
  { now, agentId, search }: QueueScope,
  { statuses, isNewestFirst, cursor, limit }: PageRequest,
) {
  const [cursorSortKey, cursorId] = cursor?.split('_') ?? [];
  return queryRows<SupportQueueItem & { cursor: string }>(
    database,
    `SELECT ${REQUEST_COLUMNS}, sort_key || '_' || requests.id AS cursor,
       (SELECT json_build_object('excerpt', left(body, ${EXCERPT_LENGTH}), 'fromAgent', from_agent)
        FROM support_messages WHERE request_id = requests.id
        ORDER BY sequence_number DESC LIMIT 1) AS "latestMessage"
     FROM ${REQUEST_SOURCE} JOIN (
       SELECT id, sort_key FROM support_requests requests,
         LATERAL (SELECT (extract(epoch FROM waiting_since) * 1000)::bigint * $5 AS sort_key) sorting
       WHERE ${SCOPE_CONDITION} AND ${STATUS_SQL} = ANY($4)
         AND ($6::bigint IS NULL OR (sort_key, id) > ($6, $7::uuid))
       ORDER BY sort_key, id LIMIT $8
     ) page ON page.id = requests.id
     ORDER BY sort_key, requests.id`,
    [now, agentId, search, statuses, isNewestFirst ? -1 : 1, cursorSortKey, cursorId, limit],
  );
}

export function countQueueItems(database: Queryable, { now, agentId, search }: QueueScope) {
  return queryRows<SupportQueuePage['counts'][number]>(
    database,
    `SELECT ${STATUS_SQL} AS status, count(*)::int AS count FROM support_requests requests
     WHERE ${SCOPE_CONDITION} GROUP BY 1 ORDER BY 1`,
    [now, agentId, search],
  );
}
