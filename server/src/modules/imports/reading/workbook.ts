import { buffer } from 'node:stream/consumers';
import readExcelFile from 'read-excel-file/node';
import { fromBufferPromise } from 'yauzl';
import { RuleError } from '../../../http/errors';
import { createRowLimitError, isFilled, MAX_SHEET_ROW_COUNT, type Cell, type Sheet } from './sheet';

const MAX_UNPACKED_MEGABYTES = 40;
const MAX_UNPACKED_BYTES = MAX_UNPACKED_MEGABYTES * 1024 * 1024;
const LAST_COLUMN = 'GZ';

/** The address in a cell's opening tag. A cell that only has a format closes itself. */
const FILLED_CELL_PATTERN = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;

/** The reader fills the rectangle up to the furthest cell, so one stray value could exhaust memory. */
function assertCellsInRange(xml: string): void {
  for (const [, column = '', rowNumber] of xml.matchAll(FILLED_CELL_PATTERN)) {
    if (Number(rowNumber) > MAX_SHEET_ROW_COUNT) {
      throw createRowLimitError();
    }
    if (column.length > LAST_COLUMN.length || column.padStart(LAST_COLUMN.length) > LAST_COLUMN) {
      throw new RuleError(
        'TOO_MANY_COLUMNS',
        `Cell ${column}${rowNumber} lies past the limit, column ${LAST_COLUMN}. Delete the columns that are not needed.`,
      );
    }
  }
}

/** yauzl fails when an entry unpacks to more than its stated size. */
async function assertWithinLimits(content: Buffer): Promise<void> {
  const archive = await fromBufferPromise(content);
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_BYTES) {
      throw new RuleError(
        'FILE_TOO_LARGE',
        `This workbook unpacks to more than the ${MAX_UNPACKED_MEGABYTES} MB limit. Copy the table into a new workbook, or save it as CSV.`,
      );
    }
    assertCellsInRange((await buffer(await archive.openReadStreamPromise(entry))).toString());
  }
}

function toCell(value: unknown): Cell {
  if (value instanceof Date) {
    return Number.isNaN(value.getTime()) ? '#####' : value;
  }
  if (typeof value === 'boolean') {
    return String(value);
  }
  return typeof value === 'string' || typeof value === 'number' ? value : '';
}

export async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  try {
    await assertWithinLimits(content);
    return (await readExcelFile(content)).map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((values, index) => ({ rowNumber: index + 1, cells: values.map(toCell) }))
        .filter((row) => row.cells.some(isFilled)),
    }));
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
