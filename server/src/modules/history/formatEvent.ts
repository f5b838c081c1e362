import { adjustmentFormat } from './formats/adjustment';
import { costItemFormat, expenseReportFormat } from './formats/costs';
import type { EventFormat, Field, FormatContext } from './formats/eventFormat';
import { employmentFormat, outsideDaysFormat, personnelRateFormat } from './formats/pay';
import { periodFormat, statementFormat } from './formats/reporting';
import { timesheetFormat } from './formats/timesheet';
import type { StoredEvent } from './queries';
import type { HistoryChange, HistoryEntry } from './schemas';

const EVENT_FORMATS: Record<string, EventFormat> = {
  adjustment: adjustmentFormat,
  costItem: costItemFormat,
  employment: employmentFormat,
  expenseReport: expenseReportFormat,
  outsideDays: outsideDaysFormat,
  period: periodFormat,
  personnelRate: personnelRateFormat,
  statement: statementFormat,
  timesheet: timesheetFormat,
};

const UNKNOWN_ACTION = { kind: 'changed', title: 'Changed' } as const;

function toFieldMap(fields: readonly Field[]): Map<string, Field> {
  return new Map(
    fields.filter(({ value }) => value).map((field) => [field.key ?? field.label, field]),
  );
}

function listChanges(
  format: EventFormat,
  { oldValues, newValues }: StoredEvent,
  context: FormatContext,
): HistoryChange[] {
  const oldFields = toFieldMap(format.listFields(oldValues ?? {}, context));
  const newFields = toFieldMap(format.listFields(newValues ?? {}, context));
  const fields = [...new Map([...newFields, ...oldFields])];
  if (format.isSortedByKey) {
    fields.sort(([first], [second]) => (first < second ? -1 : 1));
  }
  return fields.flatMap(([key, { label }]) => {
    const oldValue = oldFields.get(key)?.value ?? null;
    const newValue = newFields.get(key)?.value ?? null;
    if (oldValue !== newValue) {
      return { label, oldValue, newValue };
    }
    const isFileReplaced = oldFields.get(key)?.fileId !== newFields.get(key)?.fileId;
    return isFileReplaced ? { label, oldValue: null, newValue: 'File replaced' } : [];
  });
}

/** Describes the event in users' words. Only the fields that its format lists can appear. */
export function formatEvent(
  event: StoredEvent,
  { viewerOrgId, names }: { viewerOrgId: string; names: ReadonlyMap<string, string> },
): HistoryEntry {
  const format = EVENT_FORMATS[event.entityType];
  if (!format) {
    throw new Error(`No history format is defined: entityType=${event.entityType}`);
  }
  const isOwnRecord = event.orgId === viewerOrgId;
  const ownerName = names.get(event.orgId ?? '') ?? 'A former partner';
  const context = { entityId: event.entityId, isOwnRecord, ownerName, names };
  return {
    id: event.id,
    occurredAt: event.occurredAt,
    // Only the coordinator acts on another organisation's records.
    actorName: event.actorName ?? (isOwnRecord ? 'The coordinator' : ownerName),
    ...(format.actions[event.action] ?? UNKNOWN_ACTION),
    comment: format.getComment?.(event.newValues ?? {}, event.action, context) || null,
    saveCount: 1,
    changes: listChanges(format, event, context),
  };
}
