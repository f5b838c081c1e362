import { buffer } from 'node:stream/consumers';
import { fromBufferPromise } from 'yauzl';
import { RuleError } from '../../../http/errors';
import { parseWorkbook } from '../../../parseWorkbook';
import {
  createRowLimitError,
  MAX_SHEET_ROW_COUNT,
  type Cell,
  type Sheet,
  type SheetRow,
} from './sheet';

const MAX_UNPACKED_MEGABYTES = 40;
const MAX_UNPACKED_BYTES = MAX_UNPACKED_MEGABYTES * 1024 * 1024;
const LAST_COLUMN = 'GZ';

const ERROR_TEXT = '#ERROR';

/** A cell's opening tag, with its address. A cell that only has a format closes itself. */
const FILLED_CELL_PATTERN = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;

/** From 1: "A" is 1 and "AA" is 27. */
function getColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** The reader fills the rectangle up to the furthest cell, so one stray value could exhaust memory. */
function assertCellInRange(column: string, rowNumber: number): void {
  if (rowNumber > MAX_SHEET_ROW_COUNT) {
    throw createRowLimitError();
  }
  if (getColumnNumber(column) > getColumnNumber(LAST_COLUMN)) {
    throw new RuleError(
      'TOO_MANY_COLUMNS',
      `Cell ${column}${rowNumber} lies past the limit, column ${LAST_COLUMN}. Delete the columns that are not needed.`,
    );
  }
}

/**
 * Checks the limits before the workbook is parsed. Returns the "row:column" positions at which
 * any sheet has an error such as #DIV/0!, because the reader returns those cells as empty.
 */
async function inspectArchive(content: Buffer): Promise<Set<string>> {
  const archive = await fromBufferPromise(content);
  const errorPositions = new Set<string>();
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    // yauzl fails when an entry unpacks to more than this stated size.
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_BYTES) {
      throw new RuleError(
        'FILE_TOO_LARGE',
        `This workbook unpacks to more than the ${MAX_UNPACKED_MEGABYTES} MB limit. Copy the table into a new workbook, or save it as CSV.`,
      );
    }
    const xml = (await buffer(await archive.openReadStreamPromise(entry))).toString();
    for (const [tag, column = '', rowNumber] of xml.matchAll(FILLED_CELL_PATTERN)) {
      assertCellInRange(column, Number(rowNumber));
      if (tag.includes(' t="e"')) {
        errorPositions.add(`${rowNumber}:${getColumnNumber(column)}`);
      }
    }
  }
  return errorPositions;
}

function toCell(value: unknown): Cell {
  if (value instanceof Date) {
    return Number.isNaN(value.getTime()) ? ERROR_TEXT : value;
  }
  if (typeof value === 'boolean') {
    return String(value);
  }
  return typeof value === 'string' || typeof value === 'number' ? value : '';
}

function toRows(data: readonly unknown[][], errorPositions: ReadonlySet<string>): SheetRow[] {
  return data.flatMap((values, rowIndex) => {
    const rowNumber = rowIndex + 1;
    const cells = values.map((value, index) =>
      value === null && errorPositions.has(`${rowNumber}:${index + 1}`)
        ? ERROR_TEXT
        : toCell(value),
    );
    return values.some((value) => value !== null) ? [{ rowNumber, cells }] : [];
  });
}

export async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  try {
    const errorPositions = await inspectArchive(content);
    const sheets = await parseWorkbook(content);
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: toRows(data, errorPositions) }));
  } catch (error) {
    if (error instanceof RuleError) {
      throw error;
    }
    throw new RuleError(
      'UNREADABLE_FILE',
      'This file is damaged, or is not an Excel workbook. Open it and save it again as XLSX or CSV.',
    );
  }
}
