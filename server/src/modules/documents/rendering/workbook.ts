import { Fraction } from '@consorta/domain/fraction';
import writeXlsxFile, { type Cell, type CellObject } from 'write-excel-file/node';
import {
  isNumericColumn,
  type CellValue,
  type Column,
  type ColumnType,
  type DocumentContent,
  type Row,
  type Table,
} from './model';
import { formatTimestamp } from './formats';
import { COLORS, getStatusStyle, PRODUCT_NAME } from './theme';

/** Excel refuses a workbook with a longer cell. */
const MAX_CELL_LENGTH = 32_767;
const COLUMN_PADDING = 2;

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
  date: (value) => ({ type: Date, value: new Date(value), format: 'd mmm yyyy', align: 'left' }),
  timestamp: (value) => ({
    type: Date,
    value: new Date(value),
    format: 'd mmm yyyy hh:mm',
    align: 'left',
  }),
};

const ROW_STYLES = {
  total: { fontWeight: 'bold', backgroundColor: COLORS.fill },
  note: { textColor: COLORS.mutedText },
} as const;

function buildCell(type: ColumnType, value: CellValue | undefined, style?: Row['style']): Cell {
  return {
    ...(value ? CELL_BUILDERS[type](value) : undefined),
    ...(style && ROW_STYLES[style]),
    alignVertical: 'top',
  };
}

function buildHeaderCell(column: Column): Cell {
  return {
    value: column.type === 'timestamp' ? `${column.title} (UTC)` : column.title,
    align: isNumericColumn(column) ? 'right' : 'left',
    wrap: true,
    fontWeight: 'bold',
    textColor: COLORS.accent,
    bottomBorderStyle: 'thin',
    bottomBorderColor: COLORS.accent,
  };
}

/** A sheet can be printed or copied alone, so each one names its subject and status. */
function buildTitleRows({ subject, isDraft }: DocumentContent, title: string, note = ''): Cell[][] {
  const { label, textColor } = getStatusStyle(isDraft);
  return [
    [{ value: title, fontSize: 14, fontWeight: 'bold' }],
    [{ value: `${label} · ${subject}`, fontWeight: 'bold', textColor }],
    [{ value: note, textColor: COLORS.mutedText }],
  ];
}

function buildTableSheet(content: DocumentContent, table: Table) {
  const { title, sheetName, note, columns, rows } = table;
  const headerRows = [...buildTitleRows(content, title, note), columns.map(buildHeaderCell)];
  const bodyRows = rows.map(({ cells, style }) =>
    columns.map((column, index) => buildCell(column.type, cells[index], style)),
  );
  return {
    sheet: sheetName,
    data: [...headerRows, ...bodyRows],
    columns: columns.map(({ width }) => ({ width: width + COLUMN_PADDING })),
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
      ...facts.map(([label, value]) => [
        buildCell('text', label, 'note'),
        buildCell('text', value),
      ]),
    ],
    columns: [{ width: 24 }, { width: 90 }],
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
