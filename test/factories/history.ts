import type { Schema } from '../../src/lib/apiContract';

export function createHistoryEntry(
  overrides: Partial<Schema<'HistoryEntry'>> = {},
): Schema<'HistoryEntry'> {
  return {
    id: '1',
    occurredAt: new Date(2026, 9, 7, 9, 12).toISOString(),
    actorName: 'Jonas Weber',
    kind: 'changed',
    title: 'Hours changed',
    comment: null,
    saveCount: 1,
    changes: [{ label: 'Total', oldValue: '16 h', newValue: '12 h' }],
    ...overrides,
  };
}
