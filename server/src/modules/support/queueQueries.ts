import type { SupportStatus } from '@consorta/domain/supportStatus';
import { queryRows, type Queryable } from '../../database/query';
import { REQUEST_COLUMNS, REQUEST_SOURCE, STATUS_SQL } from './queries';
import type { SupportQueueItem, SupportQueuePage } from './schemas';

const EXCERPT_LENGTH = 200;
const NIL_ID = '00000000-0000-0000-0000-000000000000';

/** A cursor is "<waiting_since in microseconds>_<request ID>". `initialCursor` precedes every row. */
const ORDERINGS = {
  oldestFirst: { direction: 'ASC', comparison: '>', initialCursor: `0_${NIL_ID}` },
  newestFirst: {
    direction: 'DESC',
    comparison: '<',
    initialCursor: `${Number.MAX_SAFE_INTEGER}_${NIL_ID}`,
  },
};

interface QueueScope {
  now: Date;
  agentId: string;
  search: string;
}

interface PageRequest {
  statuses: readonly SupportStatus[];
  ordering: keyof typeof ORDERINGS;
  cursor: string | undefined;
  limit: number;
}

/** `= ANY(ARRAY(…))` makes the planner look up the matches by index instead of joining whole tables. */
const SEARCH_CONDITION = `requests.id = ANY(ARRAY(
  SELECT request_id FROM support_messages WHERE to_search_vector(body) @@ to_search_query($3)
  UNION SELECT id FROM support_requests WHERE to_search_vector(subject) @@ to_search_query($3)
  UNION SELECT id FROM support_requests WHERE user_id = ANY(ARRAY(
    SELECT id FROM users WHERE to_search_vector(display_name || ' ' || email) @@ to_search_query($3)
    UNION SELECT user_id FROM organisation_members WHERE is_active AND org_id = ANY(ARRAY(
      SELECT id FROM organisations WHERE to_search_vector(short_name) @@ to_search_query($3)
    ))
  ))
))`;

/**
 * `$2` is the agent, whose own requests are for other agents, and `$3` is `search`. A search is a
 * separate statement, because it needs another plan.
 */
function buildScopeCondition(search: string): string {
  return `requests.user_id <> $2 AND ${search === '' ? `$3 = ''` : SEARCH_CONDITION}`;
}

/** Reads up to `limit` rows of each stored status in index order, and merges them. */
export function selectQueueItems(
  database: Queryable,
  { now, agentId, search }: QueueScope,
  { statuses, ordering, cursor, limit }: PageRequest,
) {
  const { direction, comparison, initialCursor } = ORDERINGS[ordering];
  const [cursorMicroseconds, cursorId] = (cursor ?? initialCursor).split('_');
  const orderSql = `ORDER BY requests.waiting_since ${direction}, requests.id ${direction}`;
  // A request that is due to close is stored as resolved until the job has run.
  const storedStatuses = statuses.includes('closed') ? ['closed', 'resolved'] : statuses;
  return queryRows<SupportQueueItem & { cursor: string }>(
    database,
    `SELECT ${REQUEST_COLUMNS},
       (extract(epoch FROM waiting_since) * 1000000)::bigint || '_' || requests.id AS cursor,
       (SELECT json_build_object('excerpt', left(body, ${EXCERPT_LENGTH}), 'fromAgent', from_agent)
        FROM support_messages WHERE request_id = requests.id
        ORDER BY sequence_number DESC LIMIT 1) AS "latestMessage"
     FROM ${REQUEST_SOURCE}
     WHERE requests.id = ANY(ARRAY(
       SELECT requests.id FROM unnest($5::text[]) AS stored_status, LATERAL (
         SELECT id, waiting_since FROM support_requests requests
         WHERE status = stored_status AND ${STATUS_SQL} = ANY($4) AND ${buildScopeCondition(search)}
           AND (waiting_since, id) ${comparison}
             (to_timestamp(0) + $6::bigint * interval '1 microsecond', $7::uuid)
         ${orderSql} LIMIT $8
       ) requests
       ${orderSql} LIMIT $8
     ))
     ${orderSql}`,
    [now, agentId, search, statuses, storedStatuses, cursorMicroseconds, cursorId, limit],
  );
}

export function countQueueItems(
  database: Queryable,
  { now, agentId, search }: QueueScope,
  statuses: readonly SupportStatus[],
) {
  return queryRows<SupportQueuePage['counts'][number]>(
    database,
    `SELECT ${STATUS_SQL} AS status, count(*)::int AS count FROM support_requests requests
     WHERE status = ANY($4) AND ${STATUS_SQL} = ANY($4) AND ${buildScopeCondition(search)}
     GROUP BY 1 ORDER BY 1`,
    [now, agentId, search, statuses],
  );
}
