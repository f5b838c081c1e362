import { MAX_IMPORT_ROW_COUNT } from '@consorta/domain/importRules';
import { formatQuantity } from '@consorta/domain/numberFormat';
import { RuleError } from '../../../http/errors';

/** Text is trimmed, and an empty cell is "". Only a workbook has numbers and dates, in UTC. */
export type Cell = string | number | Date;

export interface SheetRow {
  /** As a spreadsheet program shows it, from 1. */
  rowNumber: number;
  cells: Cell[];
}

export interface Sheet {
  /** Undefined for a CSV file. */
  name?: string;
  /** Without the empty ones. */
  rows: SheetRow[];
}

export const MAX_ROWS_ABOVE_HEADER = 50;

/** Lets a reader stop early. The exact limit applies once the header is known. */
export const MAX_SHEET_ROW_COUNT = MAX_IMPORT_ROW_COUNT + 2 * MAX_ROWS_ABOVE_HEADER;

const MAX_QUOTED_LENGTH = 60;

export function createRowLimitError(): RuleError {
  return new RuleError(
    'TOO_MANY_ROWS',
    `This file has more than the limit of ${formatQuantity(MAX_IMPORT_ROW_COUNT)} rows. Split it into smaller files.`,
  );
}

export function isFilled(cell: Cell): boolean {
  return cell !== '';
}

export function getCellText(cell: Cell): string {
  return cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell);
}

/** For messages to users. */
export function quoteCell(cell: Cell): string {
  const text = getCellText(cell).replace(/[\s\p{Cc}]+/gu, ' ');
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/** Lower-case words without accents or punctuation: "Coût (EUR)" becomes "cout eur". */
export function normaliseText(cell: Cell): string {
  return getCellText(cell)
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
