import {
  IMPORT_SIZE_MESSAGE,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROW_COUNT,
} from '@consorta/domain/importRules';
import { fileTypeFromBuffer } from 'file-type';
import { RuleError } from '../../../http/errors';
import type { TableLayout } from './columns';
import { readCsv } from './csv';
import {
  assertUsableHeader,
  compareHeaders,
  createNoHeaderError,
  findHeader,
  type Header,
} from './header';
import {
  createRowLimitError,
  isFilled,
  normaliseText,
  quoteCell,
  type Cell,
  type Sheet,
  type SheetRow,
} from './sheet';
import { Table } from './table';
import { readWorkbook } from './workbook';

// Words that are also names ("Sum", "Suma") count only as the whole cell.
const TOTAL_WORD = '(sub ?)?totals?|totale|totaal|totalt|(gesamt|zwischen)?(summe|ergebnis)|gesamt';
const TOTAL_LABEL_PATTERN = new RegExp(
  `^(${TOTAL_WORD})\\b|\\b(${TOTAL_WORD})$|^(sum|suma|summa|somme|razem|celkem|yhteensa|συνολο|общо)$`,
);

async function readContent(chunks: AsyncIterable<Buffer> | Iterable<Buffer>): Promise<Buffer> {
  const receivedChunks = [];
  let sizeBytes = 0;
  for await (const chunk of chunks) {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_IMPORT_BYTES) {
      throw new RuleError('FILE_TOO_LARGE', IMPORT_SIZE_MESSAGE);
    }
    receivedChunks.push(chunk);
  }
  return Buffer.concat(receivedChunks);
}

async function readSheets(content: Buffer, layout: TableLayout): Promise<Sheet[]> {
  // file-type throws on a damaged archive, which readWorkbook then reports.
  const type = await fileTypeFromBuffer(content).catch(() => ({ ext: 'zip' }));
  switch (type?.ext) {
    case 'xlsx':
    case 'xlsm':
    case 'ods':
    case 'zip':
      return readWorkbook(content);
    case 'cfb':
      throw new RuleError(
        'UNREADABLE_FILE',
        'This is an old Excel file (.xls), or it has a password. Open it and save it as XLSX or CSV, without a password.',
      );
    default:
      return [await readCsv(content, (rows) => findHeader(rows, layout)?.matches.length ?? 0)];
  }
}

function selectSheet(sheets: readonly Sheet[], layout: TableLayout) {
  const [best, secondBest] = sheets
    .flatMap(({ name, rows }) => {
      const header = findHeader(rows, layout);
      return header ? [{ name, header, rows: rows.slice(rows.indexOf(header.row) + 1) }] : [];
    })
    .toSorted((first, second) => compareHeaders(first.header, second.header));
  if (!best) {
    throw createNoHeaderError(layout);
  }
  assertUsableHeader(best.header, layout);
  if (secondBest?.header.missingTitles.length === 0) {
    throw new RuleError(
      'AMBIGUOUS_SHEET',
      `The sheets ${quoteCell(best.name ?? '')} and ${quoteCell(secondBest.name ?? '')} both have these columns. Put the rows on one sheet, or import one sheet at a time.`,
    );
  }
  return best;
}

function isTotalLabel(cell: Cell): boolean {
  return (
    typeof cell === 'string' && !cell.includes('@') && TOTAL_LABEL_PATTERN.test(normaliseText(cell))
  );
}

function isTotalRow(table: Table, row: SheetRow, { keyFields }: TableLayout): boolean {
  const keyCells = keyFields.map((field) => table.getCell(row, field)).filter(isFilled);
  return (keyCells.length > 0 ? keyCells : row.cells).some(isTotalLabel);
}

function isRepeatedHeader(row: SheetRow, header: Header): boolean {
  return header.row.cells.every((cell, index) => cell === (row.cells[index] ?? ''));
}

/** True for a CSV row in which an unquoted separator, as in 7,5, has split a cell in two. */
function hasSplitCell(table: Table, row: SheetRow, header: Header, layout: TableLayout): boolean {
  const extraCells = row.cells.slice(header.row.cells.findLastIndex(isFilled) + 1);
  const cellAfterValue = row.cells[(table.findColumnIndex(layout.valueField) ?? 0) + 1];
  return (
    extraCells.some(isFilled) || (extraCells.length > 0 && /^\d+$/.test(String(cellAfterValue)))
  );
}

/** Reads a CSV or XLSX file. Throws when the file as a whole cannot be used. */
export async function readTable(
  chunks: AsyncIterable<Buffer> | Iterable<Buffer>,
  layout: TableLayout,
): Promise<Table> {
  const sheets = await readSheets(await readContent(chunks), layout);
  const { name, header, rows } = selectSheet(sheets, layout);
  const isCsv = name === undefined;
  const table = new Table(header);
  for (const row of rows.filter((row) => !isRepeatedHeader(row, header))) {
    if (isTotalRow(table, row, layout)) {
      table.skipRow(row, 'A total.');
    } else if (isCsv && hasSplitCell(table, row, header, layout)) {
      const message =
        'There are more cells than the header has. Put quotation marks around a number or name that contains a comma, or save the file as XLSX.';
      table.reportProblem(row, [], message);
    } else {
      table.rows.push(row);
    }
  }
  if (table.rows.length > MAX_IMPORT_ROW_COUNT) {
    throw createRowLimitError();
  }
  return table;
}
