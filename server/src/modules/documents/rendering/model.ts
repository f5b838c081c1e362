import { Fraction } from '@consorta/domain/fraction';

// What a document says. pdf.ts and workbook.ts render the same content, so they cannot disagree.

/** Decimals are canonical strings, dates "YYYY-MM-DD", and timestamps ISO strings. */
export type CellValue = string | null;

/** `quantity` has two decimals; `number` keeps those that it is given, as an exchange rate must. */
export type ColumnType = 'text' | 'euro' | 'quantity' | 'number' | 'date' | 'timestamp';

export interface Column {
  title: string;
  type: ColumnType;
  /** In characters. A PDF scales the widths to its page. */
  width: number;
}

export interface Row {
  cells: CellValue[];
  style?: 'total' | 'note';
}

export interface Table {
  title: string;
  /** A worksheet's name: at most 31 characters, and never a user's text. */
  sheetName: string;
  note?: string;
  columns: Column[];
  rows: Row[];
}

/** A `superseded` document shows a submission that was reopened afterwards. */
export type DocumentStatus = 'draft' | 'submitted' | 'superseded';

export interface DocumentContent {
  title: string;
  /** Repeated on every page: "GRIDX · Period 1 · Nordvik". */
  subject: string;
  status: DocumentStatus;
  /** Why the document has its status. */
  statusText: string;
  facts: [label: string, value: string][];
  tables: Table[];
  isLandscape?: boolean;
  createdAt: Date;
}

const DEFAULT_WIDTHS: Record<ColumnType, number> = {
  text: 30,
  euro: 17,
  quantity: 11,
  number: 11,
  date: 13,
  timestamp: 19,
};

export function defineColumn(
  title: string,
  type: ColumnType,
  width = DEFAULT_WIDTHS[type],
): Column {
  return { title, type, width };
}

export function isNumericColumn({ type }: Column): boolean {
  return type === 'euro' || type === 'quantity' || type === 'number';
}

/**
 * `rows`, then a total row with `totalCells`. A total is rounded once, so it can differ from the sum
 * of the rounded rows: a rounding row then makes each column add up.
 */
export function appendTotalRows(columns: Column[], rows: Row[], totalCells: CellValue[]): Row[] {
  const differences = columns.map((column, index) => {
    const total = totalCells[index];
    if (!isNumericColumn(column) || !total) {
      return null;
    }
    const rowSum = Fraction.sum(rows.map(({ cells }) => Fraction.from(cells[index] ?? 0).round(2)));
    const difference = Fraction.from(total).round(2).subtract(rowSum);
    return difference.isZero() ? null : difference.toFixed(2);
  });
  const roundingCells = differences.map((difference, index) =>
    columns[index]?.type === 'text' && totalCells[index] ? 'Rounding' : difference,
  );
  const roundingRows: Row[] = differences.some(Boolean)
    ? [{ cells: roundingCells, style: 'note' }]
    : [];
  return [...rows, ...roundingRows, { cells: totalCells, style: 'total' }];
}
