import { Fraction } from '@consorta/domain/fraction';
import writeXlsxFile, { type Cell, type CellObject } from 'write-excel-file/node';
import {
  defineColumn,
  isNumericColumn,
  type Column,
  type ColumnType,
  type DocumentContent,
  type Row,
  type Table,
} from './model';
import { formatTimestamp } from './formats';
import { DOCUMENT_COLORS, PRODUCT_NAME, STATUS_STYLES } from './theme';

/** Excel refuses a workbook with a longer cell. */
const MAX_CELL_LENGTH = 32_767;
const COLUMN_PADDING = 3;
// In points.
const LINE_HEIGHT = 15;
const TITLE_HEIGHT = 24;
const MAX_ROW_HEIGHT = 409;

const FACT_COLUMNS = [defineColumn('Label', 'text', 22), defineColumn('Value', 'text', 90)];

// Spreadsheets store numbers as floats, which hold any amount of up to 15 digits to the cent.
const toRoundedNumber = (value: string) => Number(Fraction.from(value).toFixed(2));

const CELL_BUILDERS: Record<ColumnType, (value: string) => CellObject> = {
  // The text format keeps "=1+1" from becoming a formula even when someone edits the cell.
  text: (value) => ({
    type: String,
    value: value.slice(0, MAX_CELL_LENGTH),
    format: '@',
    wrap: true,
  }),
  euro: (value) => ({ type: Number, value: toRoundedNumber(value), format: '"€"#,##0.00' }),
  quantity: (value) => ({ type: Number, value: toRoundedNumber(value), format: '#,##0.00' }),
  number: (value) => ({ type: Number, value: Number(value) }),
  date: (value) => ({ type: Date, value: new Date(value), format: 'd mmm yyyy' }),
  timestamp: (value) => ({
    type: Date,
    value: new Date(value),
    format: 'd mmm yyyy hh:mm',
  }),
};

const ROW_STYLES = {
  total: { fontWeight: 'bold', backgroundColor: DOCUMENT_COLORS.fill },
  note: { textColor: DOCUMENT_COLORS.mutedText },
} as const;

/** Spreadsheet programs do not all fit a row to its wrapped text when they open a file. */
function estimateRowHeight(texts: readonly { text: string; width: number }[]): number {
  const lineCounts = texts.map(({ text, width }) =>
    text.split('\n').reduce((count, line) => count + (Math.ceil(line.length / width) || 1), 0),
  );
  return Math.min(Math.max(1, ...lineCounts) * LINE_HEIGHT, MAX_ROW_HEIGHT);
}

/** The indent separates text from a right-aligned number before it. */
function getAlignment(column: Column) {
  return isNumericColumn(column)
    ? ({ align: 'right' } as const)
    : ({ align: 'left', indent: 1 } as const);
}

function buildBodyRow(columns: Column[], { cells, style }: Row): Cell[] {
  const height = estimateRowHeight(
    columns.map(({ type, width }, index) => ({
      text: type === 'text' ? (cells[index] ?? '') : '',
      width,
    })),
  );
  return columns.map((column, index) => {
    const value = cells[index];
    return {
      ...(value ? CELL_BUILDERS[column.type](value) : undefined),
      ...(style && ROW_STYLES[style]),
      ...getAlignment(column),
      alignVertical: 'top',
      height,
    };
  });
}

function buildHeaderRow(columns: Column[]): Cell[] {
  const height = estimateRowHeight(columns.map(({ title, width }) => ({ text: title, width })));
  return columns.map((column) => ({
    value: column.type === 'timestamp' ? `${column.title} (UTC)` : column.title,
    ...getAlignment(column),
    height,
    wrap: true,
    fontWeight: 'bold',
    textColor: DOCUMENT_COLORS.accent,
    bottomBorderStyle: 'thin',
    bottomBorderColor: DOCUMENT_COLORS.accent,
  }));
}

function listColumnWidths(columns: Column[]) {
  return columns.map(({ width }) => ({ width: width + COLUMN_PADDING }));
}

/** A sheet can be printed or copied alone, so each one names its subject and status. */
function buildTitleRows({ subject, status }: DocumentContent, title: string, note = ''): Cell[][] {
  const { label, textColor } = STATUS_STYLES[status];
  return [
    [{ value: title, fontSize: 14, fontWeight: 'bold', height: TITLE_HEIGHT }],
    [{ value: `${label} · ${subject}`, fontWeight: 'bold', textColor }],
    [{ value: note, textColor: DOCUMENT_COLORS.mutedText }],
  ];
}

function buildTableSheet(content: DocumentContent, table: Table) {
  const { title, sheetName, note, columns, rows } = table;
  const headerRows = [...buildTitleRows(content, title, note), buildHeaderRow(columns)];
  return {
    sheet: sheetName,
    data: [...headerRows, ...rows.map((row) => buildBodyRow(columns, row))],
    columns: listColumnWidths(columns),
    stickyRowsCount: headerRows.length,
    orientation: 'landscape' as const,
  };
}

function buildAboutSheet(content: DocumentContent) {
  const exportText = `${formatTimestamp(content.createdAt.toISOString())}, from ${PRODUCT_NAME}`;
  const facts = [['Status', content.statusText], ...content.facts, ['Exported', exportText]];
  return {
    sheet: 'About',
    data: [
      ...buildTitleRows(content, content.title),
      ...facts.map((cells) => buildBodyRow(FACT_COLUMNS, { cells })),
    ],
    columns: listColumnWidths(FACT_COLUMNS),
    orientation: 'landscape' as const,
  };
}

/** A sheet per table, then one with the facts. Totals are the signed values, never formulas. */
export function renderWorkbook(content: DocumentContent): Promise<Buffer> {
  const tableSheets = content.tables.map((table) => buildTableSheet(content, table));
  return writeXlsxFile([...tableSheets, buildAboutSheet(content)], {
    fontFamily: 'Calibri',
    fontSize: 11,
  }).toBuffer();
}
