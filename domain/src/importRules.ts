export const MAX_IMPORT_MEGABYTES = 5;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 20_000;

export const IMPORT_SIZE_MESSAGE = `This file is larger than the ${MAX_IMPORT_MEGABYTES} MB limit. Split it into smaller files.`;

export const SPREADSHEET_FORMATS = ['xlsx', 'csv'] as const;
export type SpreadsheetFormat = (typeof SPREADSHEET_FORMATS)[number];

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Whose hours a file holds: the user's own, or those of an administrator's staff. */
export const HOURS_SCOPES = ['own', 'team'] as const;
export type HoursScope = (typeof HOURS_SCOPES)[number];
