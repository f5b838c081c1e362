import { executeStatement } from '../../database/query';
import type { RequestContext } from '../../http/context';

export interface AuditEvent {
  /** In camelCase: "timesheet", "workPackage". */
  entityType: string;
  entityId: string;
  /** A past participle: "created", "approved". */
  action: string;
  projectId?: string;
  /** The organisation that owns the record. */
  orgId?: string;
  oldValues?: object;
  newValues?: object;
}

export function appendAuditEvents(
  { database, user, now }: RequestContext,
  events: readonly AuditEvent[],
): Promise<void> {
  return executeStatement(
    database,
    `INSERT INTO audit_events (occurred_at, actor_id, entity_type, entity_id, action, project_id,
       org_id, old_values, new_values)
     SELECT $1, $2, * FROM json_to_recordset($3) AS ("entityType" text, "entityId" text,
       action text, "projectId" uuid, "orgId" uuid, "oldValues" jsonb, "newValues" jsonb)`,
    [now, user.id, JSON.stringify(events)],
  );
}

export function appendAuditEvent(context: RequestContext, event: AuditEvent): Promise<void> {
  return appendAuditEvents(context, [event]);
}
