import type { Queryable } from '../../database/query';
import type { RequestContext } from '../../http/context';
import { requireMember } from '../access/service';
import type { PartnerKey } from '../partners/schemas';
import { formatEvent } from './formatEvent';
import {
  selectEvents,
  selectNames,
  selectReferencedEvents,
  type EventReference,
  type StoredEvent,
} from './queries';
import { RECORD_LOADERS } from './records';
import type { HistoryEntry, HistoryPage, HistoryQuery } from './schemas';

const PAGE_SIZE = 50;

/** Their drafts are saved after every edit. */
const AUTOSAVED_ENTITY_TYPES = ['timesheet', 'expenseReport'];

function isSave({ entityType, action }: StoredEvent): boolean {
  return AUTOSAVED_ENTITY_TYPES.includes(entityType) && ['created', 'updated'].includes(action);
}

function isSameSaveSeries(first: StoredEvent, second: StoredEvent): boolean {
  const isSameDay = first.occurredAt.slice(0, 10) === second.occurredAt.slice(0, 10);
  return isSave(first) && isSave(second) && first.actorId === second.actorId && isSameDay;
}

/** Combines a person's consecutive saves of one day into their net change. `events`: newest first. */
function mergeSaves(events: readonly StoredEvent[]) {
  const series: { event: StoredEvent; saveCount: number }[] = [];
  for (const event of events) {
    const newer = series.at(-1);
    if (newer && isSameSaveSeries(newer.event, event)) {
      newer.event = { ...newer.event, action: event.action, oldValues: event.oldValues };
      newer.saveCount += 1;
    } else {
      series.push({ event, saveCount: 1 });
    }
  }
  return series;
}

export async function getHistoryPage(
  context: RequestContext,
  { recordType, recordId, cursor }: HistoryQuery,
): Promise<HistoryPage> {
  const { database } = context;
  const viewerOrgId = requireMember(context);
  const record = await RECORD_LOADERS[recordType](context, recordId);
  const page = { beforeId: cursor, limit: PAGE_SIZE + 1 };
  const rows = await selectEvents(database, viewerOrgId, record, page);
  const events = rows.slice(0, PAGE_SIZE);
  const names = await selectNames(database, record.projectId);
  return {
    recordName: record.name,
    items: mergeSaves(events).map(({ event, saveCount }) => ({
      ...formatEvent(event, { viewerOrgId, names }),
      saveCount,
    })),
    nextCursor: rows.length > PAGE_SIZE ? (events.at(-1)?.id ?? null) : null,
  };
}

/**
 * For an audit archive: every save is its own entry. The caller has checked that the user is an
 * administrator of `orgId`. Events never change, so this needs no transaction.
 */
export async function loadArchiveHistory(
  database: Queryable,
  { projectId, orgId }: PartnerKey,
  references: readonly EventReference[],
): Promise<(HistoryEntry & EventReference)[]> {
  const events = await selectReferencedEvents(database, orgId, references);
  const names = await selectNames(database, projectId);
  return events.map((event) => ({
    ...formatEvent(event, { viewerOrgId: orgId, names }),
    recordName: event.recordName,
  }));
}
