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

export async function appendAuditEvent(
  { database, user, now }: RequestContext,
  event: AuditEvent,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO audit_events (occurred_at, actor_id, entity_type, entity_id, action, project_id,
       org_id, old_values, new_values)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
    [
      now,
      user.id,
      event.entityType,
      event.entityId,
      event.action,
      event.projectId,
      event.orgId,
      JSON.stringify(event.oldValues),
      JSON.stringify(event.newValues),
    ],
  );
}
