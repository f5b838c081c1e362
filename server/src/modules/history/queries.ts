import { listProjectMonths } from '../../calendar';
import { queryRows, type Queryable } from '../../database/query';
import type { ReportingPeriod } from '../projects/schemas';

/** An audit event. Its values can hold anything, so only a format's allowlist reads them. */
export interface StoredEvent {
  id: string;
  occurredAt: string;
  entityType: string;
  entityId: string;
  action: string;
  actorId: string;
  /** Null when the actor is outside the viewer's organisation. */
  actorName: string | null;
  orgId: string | null;
  oldValues: unknown;
  newValues: unknown;
}

export interface EventFilter {
  entityTypes: readonly string[];
  entityIdPrefix: string;
  /** The organisation that owns the events. Any when omitted. */
  orgId?: string;
  /** For client-generated IDs: events up to a deletion belong to another record with the same ID. */
  isIdReusable?: boolean;
}

export const PAY_ENTITY_TYPES = ['personnelRate', 'employment', 'outsideDays'];
export const STATEMENT_ENTITY_TYPES = ['statement', 'adjustment'];

// $1 is the viewer's organisation.
const EVENT_COLUMNS = `events.id::text, occurred_at AS "occurredAt",
  events.entity_type AS "entityType", events.entity_id AS "entityId", action,
  actor_id AS "actorId", events.org_id AS "orgId", old_values AS "oldValues",
  new_values AS "newValues",
  (
    SELECT display_name FROM organisation_members members JOIN users ON users.id = members.user_id
    WHERE (members.org_id, members.user_id) = ($1, actor_id)
  ) AS "actorName"`;

// "~" sorts after every character that an entity ID contains.
function buildPrefixCondition(prefixSql: string): string {
  return `events.entity_id >= ${prefixSql} AND events.entity_id < ${prefixSql} || '~'`;
}

/** The newest first. */
export function selectEvents(
  database: Queryable,
  viewerOrgId: string,
  { entityTypes, entityIdPrefix, orgId, isIdReusable = false }: EventFilter,
  { beforeId, limit }: { beforeId: string | undefined; limit: number },
) {
  return queryRows<StoredEvent>(
    database,
    `SELECT ${EVENT_COLUMNS} FROM audit_events events
     WHERE entity_type = ANY($2) AND ${buildPrefixCondition('$3')}
       AND ($4::uuid IS NULL OR org_id = $4) AND ($6::bigint IS NULL OR id < $6)
       AND id > (
         SELECT coalesce(max(id), 0) FROM audit_events
         WHERE $5 AND entity_type = ANY($2) AND entity_id = $3 AND action = 'deleted'
       )
     ORDER BY events.id DESC LIMIT $7`,
    [viewerOrgId, entityTypes, entityIdPrefix, orgId, isIdReusable, beforeId, limit],
  );
}

export interface EventReference {
  id: string;
  recordName: string;
}

/**
 * The events of the partner's timesheets, expense reports, cost items and statement in the period,
 * and of the pay of the people with timesheets in it. The oldest first.
 */
export function selectPartnerPeriodEvents(
  database: Queryable,
  orgId: string,
  { id, projectId, startDate, endDate, startMonth, endMonth }: ReportingPeriod,
) {
  const monthKeys = listProjectMonths(startDate, endMonth - startMonth + 1).map(({ key }) => key);
  return queryRows<EventReference>(
    database,
    `WITH own_events AS (
       SELECT entity_type, entity_id, actor_id, new_values FROM audit_events
       WHERE (project_id, org_id) = ($2::uuid, $1::uuid)
     ), months AS (
       SELECT DISTINCT entity_id, users.id AS user_id, display_name
       FROM own_events JOIN users ON users.id::text = split_part(entity_id, '/', 2)
       WHERE entity_type = 'timesheet' AND split_part(entity_id, '/', 3) = ANY($4)
     ), records (entity_types, prefix, name) AS (
       SELECT ARRAY['timesheet'], entity_id,
         format('Timesheet of %s, %s', display_name, split_part(entity_id, '/', 3))
       FROM months
       UNION
       SELECT $7, $1::uuid || '/' || user_id, 'Personnel costs of ' || display_name FROM months
       UNION
       SELECT ARRAY['expenseReport'], entity_id,
         format('Expense report of %s, %s', min(display_name), min(destination))
       FROM own_events
       JOIN users ON users.id = actor_id
       JOIN trips ON trips.project_id = $2 AND trips.id::text = new_values ->> 'tripId'
       WHERE entity_type = 'expenseReport' AND find_period_id($2, trips.end_date) = $3
       GROUP BY entity_id
       UNION
       SELECT ARRAY['costItem'], entity_id, 'Cost item: ' || min(new_values ->> 'description')
       FROM own_events
       WHERE entity_type = 'costItem' AND new_values ->> 'date' <= $6
         -- Earlier equipment can still depreciate in this period.
         AND (new_values ->> 'date' >= $5 OR new_values ->> 'depreciation' IS NOT NULL)
       GROUP BY entity_id
       UNION
       SELECT $8, $3::uuid || '/' || $1::uuid, 'Financial statement'
     )
     SELECT events.id::text, records.name AS "recordName"
     FROM records JOIN audit_events events ON events.entity_type = ANY(entity_types)
       AND ${buildPrefixCondition('prefix')} AND events.org_id = $1
     ORDER BY events.id`,
    [orgId, projectId, id, monthKeys, startDate, endDate, PAY_ENTITY_TYPES, STATEMENT_ENTITY_TYPES],
  );
}

export function selectReferencedEvents(
  database: Queryable,
  orgId: string,
  references: readonly EventReference[],
) {
  return queryRows<StoredEvent & EventReference>(
    database,
    `SELECT ${EVENT_COLUMNS}, "recordName"
     FROM json_to_recordset($2) AS refs (id bigint, "recordName" text)
     JOIN audit_events events ON events.id = refs.id AND events.org_id = $1
     ORDER BY events.id`,
    [orgId, JSON.stringify(references)],
  );
}

/** The names of the project's work packages and partners, by ID. */
export async function selectNames(
  database: Queryable,
  projectId: string | undefined,
): Promise<ReadonlyMap<string, string>> {
  const rows = await queryRows<{ id: string; name: string }>(
    database,
    `SELECT id, 'WP' || number AS name FROM work_packages WHERE project_id = $1
     UNION ALL
     SELECT id, short_name FROM partners JOIN organisations ON id = org_id WHERE project_id = $1`,
    [projectId],
  );
  return new Map(rows.map(({ id, name }) => [id, name]));
}
