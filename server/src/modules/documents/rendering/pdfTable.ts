import type { Content, CustomTableLayout, TableCell } from 'pdfmake/interfaces';
import { isNumericColumn, type Column, type Row, type Table } from './model';
import { CELL_FORMATTERS } from './formats';
import { DOCUMENT_COLORS } from './theme';

const CELL_PADDING = 4;
const HEADER_ROW_COUNT = 2;
/** pdfmake drops what does not fit when a row may not break, so tables with long texts let it. */
const MAX_UNBROKEN_TEXT_LENGTH = 400;
const MAX_UNBROKEN_LINE_COUNT = 10;
const MAX_UNBROKEN_ROW_COUNT = 10;

const TABLE_LAYOUT: CustomTableLayout = {
  hLineWidth: (lineIndex) => (lineIndex < HEADER_ROW_COUNT ? 0 : 0.5),
  vLineWidth: () => 0,
  hLineColor: (lineIndex) =>
    lineIndex === HEADER_ROW_COUNT ? DOCUMENT_COLORS.accent : DOCUMENT_COLORS.border,
  paddingLeft: () => CELL_PADDING,
  paddingRight: () => CELL_PADDING,
  paddingTop: () => CELL_PADDING,
  paddingBottom: () => CELL_PADDING,
};

const ROW_STYLES = {
  total: { bold: true, fillColor: DOCUMENT_COLORS.fill },
  note: { color: DOCUMENT_COLORS.mutedText },
};

function isLongText(text: string): boolean {
  return (
    text.length > MAX_UNBROKEN_TEXT_LENGTH || text.split('\n').length > MAX_UNBROKEN_LINE_COUNT
  );
}

function isShortTable(rows: readonly Row[]): boolean {
  const text = rows.flatMap(({ cells }) => cells).join('');
  return rows.length <= MAX_UNBROKEN_ROW_COUNT && !isLongText(text);
}

function getAlignment(column: Column) {
  return isNumericColumn(column) ? 'right' : 'left';
}

function buildHeaderCells(columns: Column[]): TableCell[] {
  return columns.map((column) => ({
    text: column.title,
    alignment: getAlignment(column),
    bold: true,
    color: DOCUMENT_COLORS.accent,
  }));
}

function buildRowCells(columns: Column[], { cells, style }: Row): TableCell[] {
  return columns.map((column, index) => {
    const value = cells[index];
    return {
      text: value ? CELL_FORMATTERS[column.type](value) : '',
      alignment: getAlignment(column),
      ...(style && ROW_STYLES[style]),
    };
  });
}

/** Fixed widths, because pdfmake lets a long word widen a flexible column beyond the page. */
function scaleWidths(columns: Column[], tableWidth: number): number[] {
  const widthSum = columns.reduce((sum, column) => sum + column.width, 0);
  return columns.map((column) => (column.width / widthSum) * tableWidth - 2 * CELL_PADDING);
}

export function buildPdfTable({ title, note, columns, rows }: Table, tableWidth: number): Content {
  const createFullWidthRow = (cell: Content & object): TableCell[] => [
    { ...cell, colSpan: columns.length },
    ...columns.slice(1).map(() => ''),
  ];
  const heading = {
    stack: [
      { text: title, fontSize: 12, bold: true },
      ...(note ? [{ text: note, color: DOCUMENT_COLORS.mutedText, marginTop: 2 }] : []),
    ],
    marginLeft: -CELL_PADDING,
  };
  const hasLongText = rows.some(({ cells }) => cells.some((value) => isLongText(value ?? '')));
  return {
    marginTop: 14,
    unbreakable: isShortTable(rows),
    layout: TABLE_LAYOUT,
    table: {
      widths: scaleWidths(columns, tableWidth),
      // As a header row, the heading stays with its table and repeats on each page.
      headerRows: HEADER_ROW_COUNT,
      keepWithHeaderRows: hasLongText ? 0 : 1,
      dontBreakRows: !hasLongText,
      body: [
        createFullWidthRow(heading),
        buildHeaderCells(columns),
        ...rows.map((row) => buildRowCells(columns, row)),
      ],
    },
  };
}
