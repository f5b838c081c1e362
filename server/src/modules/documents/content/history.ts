import type { HistoryChange, HistoryEntry } from '../../history/schemas';
import { defineColumn, type Table } from '../rendering/model';

function describeChange({ label, oldValue, newValue }: HistoryChange): string {
  return oldValue === null
    ? `${label}: ${newValue}`
    : `${label}: ${oldValue} → ${newValue ?? 'removed'}`;
}

export function buildHistoryTable(
  title: string,
  entries: readonly (HistoryEntry & { recordName: string })[],
): Table {
  return {
    title,
    sheetName: 'History',
    note: 'Every recorded change to the organisation’s records of this period, up to this export.',
    columns: [
      defineColumn('Time', 'timestamp'),
      defineColumn('By', 'text', 24),
      defineColumn('Record', 'text', 40),
      defineColumn('Event', 'text', 24),
      defineColumn('Comment', 'text', 36),
      defineColumn('Changes', 'text', 60),
    ],
    rows: entries.map((entry) => ({
      cells: [
        entry.occurredAt,
        entry.actorName,
        entry.recordName,
        entry.title,
        entry.comment,
        entry.changes.map(describeChange).join('\n'),
      ],
    })),
  };
}
