import { RuleError } from '../../../http/errors';
import { FIELD_HEADERS, type Field, type TableLayout } from './columns';
import { ENCODING_ADVICE, ENCODING_DEPENDENT_PATTERN } from './encoding';
import {
  getCellText,
  MAX_ROWS_ABOVE_HEADER,
  normaliseText,
  quoteCell,
  type Cell,
  type SheetRow,
} from './sheet';

export interface Header {
  row: SheetRow;
  /** More than one index means that the header is ambiguous. */
  matches: { field: Field; columnIndexes: number[] }[];
  missingTitles: string[];
}

const TITLE_LIST_FORMAT = new Intl.ListFormat('en-GB');

/** Euros are the only unit that is dropped, so "Cost (SEK)" and "Duration (min)" match nothing. */
function normaliseHeader(cell: Cell): string {
  return normaliseText(cell).replace(/( in)? eur(os?)?$/, '');
}

function matchHeader(row: SheetRow, { fields, requirements }: TableLayout): Header {
  const texts = row.cells.map(normaliseHeader);
  const matches = fields.flatMap((field) => {
    const columnIndexes = FIELD_HEADERS[field]
      .map((headers) => texts.flatMap((text, index) => (headers.includes(text) ? [index] : [])))
      .find((indexes) => indexes.length > 0);
    return columnIndexes ? [{ field, columnIndexes }] : [];
  });
  const missingTitles = requirements
    .filter((requirement) => !matches.some(({ field }) => requirement.fields.includes(field)))
    .map(({ title }) => title);
  return { row, matches, missingTitles };
}

export function compareHeaders(first: Header, second: Header): number {
  return (
    first.missingTitles.length - second.missingTitles.length ||
    second.matches.length - first.matches.length
  );
}

/** The row near the top that names the most columns, if any row names one. */
export function findHeader(rows: readonly SheetRow[], layout: TableLayout): Header | undefined {
  return rows
    .slice(0, MAX_ROWS_ABOVE_HEADER + 1)
    .map((row) => matchHeader(row, layout))
    .filter((header) => header.matches.length > 0)
    .toSorted(compareHeaders)[0];
}

export function createNoHeaderError({ requirements }: TableLayout): RuleError {
  const titles = TITLE_LIST_FORMAT.format(requirements.map(({ title }) => quoteCell(title)));
  return new RuleError(
    'MISSING_COLUMN',
    `No header row was found. Choose a CSV or XLSX file with the columns ${titles}.`,
  );
}

/** True when `cell` is `header` with one letter that was decoded wrongly: "Miesi¹c" for "miesiac". */
function isGarbledHeader(cell: Cell, header: string): boolean {
  const text = getCellText(cell).toLowerCase();
  const index = text.search(ENCODING_DEPENDENT_PATTERN);
  return (
    index >= 0 &&
    text.length === header.length &&
    text.replace(ENCODING_DEPENDENT_PATTERN, header.charAt(index)) === header
  );
}

/** Such a column would be ignored. Without its month, a month's cost would count as a year's. */
function assertNoGarbledHeader({ row, matches }: Header, { fields }: TableLayout): void {
  const unmatchedHeaders = fields
    .filter((field) => !matches.some((match) => match.field === field))
    .flatMap((field) => FIELD_HEADERS[field].flat());
  const garbledCell = row.cells.find((cell) =>
    unmatchedHeaders.some((header) => isGarbledHeader(cell, header)),
  );
  if (garbledCell !== undefined) {
    throw new RuleError(
      'UNREADABLE_FILE',
      `A letter of the column ${quoteCell(garbledCell)} could not be read. Correct it, and ${ENCODING_ADVICE}.`,
    );
  }
}

export function assertUsableHeader(header: Header, layout: TableLayout): void {
  assertNoGarbledHeader(header, layout);
  const { row, matches, missingTitles } = header;
  if (missingTitles.length > 0) {
    const titles = TITLE_LIST_FORMAT.format(missingTitles.map(quoteCell));
    const subject = missingTitles.length === 1 ? `column ${titles} is` : `columns ${titles} are`;
    throw new RuleError(
      'MISSING_COLUMN',
      `The ${subject} missing from the header in row ${row.rowNumber}. Name the columns as in the template.`,
    );
  }
  const ambiguousMatch = matches.find(({ columnIndexes }) => columnIndexes.length > 1);
  if (ambiguousMatch) {
    const titles = ambiguousMatch.columnIndexes.map((index) => quoteCell(row.cells[index] ?? ''));
    throw new RuleError(
      'AMBIGUOUS_COLUMN',
      `It is not clear which of the columns ${TITLE_LIST_FORMAT.format(titles)} to read. Keep one, and delete or rename the rest.`,
    );
  }
}
