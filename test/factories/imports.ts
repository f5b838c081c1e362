import type { Schema } from '../../src/lib/apiContract';

const NO_NOTES: Schema<'ImportRowNotes'> = { rowCount: 0, items: [], omittedItemCount: 0 };

export function createImportResult(
  overrides: Partial<Schema<'ImportResult'>> = {},
): Schema<'ImportResult'> {
  return {
    addedCount: 1,
    replacedCount: 0,
    unchangedCount: 0,
    personCount: 1,
    total: '64500',
    ...overrides,
  };
}

/** By default a new cost of 64,500.00 for Jonas Weber in 2026. */
export function createImportChange(
  overrides: Partial<Schema<'ImportChange'>> = {},
): Schema<'ImportChange'> {
  return {
    action: 'added',
    userId: 'user-2',
    displayName: 'Jonas Weber',
    startDate: '2026-01-01',
    endDate: '2026-12-31',
    value: '64500.00',
    description: null,
    replacedDescription: null,
    ...overrides,
  };
}

export function createImportPreview(
  overrides: Partial<Schema<'ImportPreview'>> = {},
): Schema<'ImportPreview'> {
  return {
    type: 'preview',
    previewHash: 'first-hash',
    columns: ['Name', 'Year', 'Cost'],
    summary: createImportResult(),
    changes: [createImportChange()],
    warning: null,
    problems: NO_NOTES,
    skippedRows: NO_NOTES,
    ...overrides,
  };
}
