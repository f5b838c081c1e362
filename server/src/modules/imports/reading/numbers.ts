import { Fraction } from '@consorta/domain/fraction';
import { parseNumberInput } from '@consorta/domain/numberInput';
import type { Cell } from './sheet';

/** Where a workbook's dates and times count from. */
export const SPREADSHEET_EPOCH = '1899-12-30';

const SECONDS_PER_HOUR = 3600;
const MINUTES_PER_HOUR = 60;
const MAX_NUMBER_LENGTH = 40;
/** Enough for any typed value, and few enough to drop a workbook's binary rounding error. */
const WORKBOOK_DECIMAL_PLACES = 8;

const CLOCK_PATTERN = /^(\d{1,4}):([0-5]\d)(?::([0-5]\d))?(?: ?h)?$/;
const UNITS_PATTERN = /^(?:(\d{1,4}) ?h(?:ours?|rs?)? ?)?(\d{1,4}) ?(?:m|mins?|minutes?)?$/;
const HOURS_UNIT_PATTERN = / ?(h|hrs?|hours?|std\.?)$/;
const EURO_PATTERN = /^(€|euros?|eur)\s*|\s*(€|euros?|eur)$/i;

function parseDecimal(text: string, maxDecimalPlaces: number): Fraction | undefined {
  const decimal =
    text.length <= MAX_NUMBER_LENGTH
      ? parseNumberInput(text.replace(/^\+/, ''), maxDecimalPlaces)
      : undefined;
  return decimal === undefined ? undefined : Fraction.from(decimal);
}

function parseWorkbookNumber(value: number): Fraction | undefined {
  return parseDecimal(value.toFixed(WORKBOOK_DECIMAL_PLACES), WORKBOOK_DECIMAL_PLACES);
}

/** Exact hours, from "7,5", "7:30", "7:30:00", "7h 30m" or a time cell. */
export function parseDuration(cell: Cell): Fraction | undefined {
  if (typeof cell === 'number') {
    return parseWorkbookNumber(cell);
  }
  if (cell instanceof Date) {
    const seconds = Math.round((cell.getTime() - Date.parse(SPREADSHEET_EPOCH)) / 1000);
    return seconds < 0 ? undefined : Fraction.from(seconds).divide(SECONDS_PER_HOUR);
  }
  const text = cell.toLowerCase().replace(/\s+/g, ' ');
  const decimalHours = parseDecimal(text.replace(HOURS_UNIT_PATTERN, ''), MAX_NUMBER_LENGTH);
  const parts = CLOCK_PATTERN.exec(text) ?? UNITS_PATTERN.exec(text);
  if (decimalHours || !parts) {
    return decimalHours;
  }
  const [, hours = 0, minutes = 0, seconds = 0] = parts;
  return Fraction.sum([
    hours,
    Fraction.from(minutes).divide(MINUTES_PER_HOUR),
    Fraction.from(seconds).divide(SECONDS_PER_HOUR),
  ]);
}

function removeEuroSign(text: string): string {
  return text.replace(EURO_PATTERN, '');
}

/** In whole cents. Text has at most two decimals; a workbook's number is rounded as it is shown. */
export function parseEuros(cell: Cell): Fraction | undefined {
  if (typeof cell === 'number') {
    return parseWorkbookNumber(cell)?.round(2);
  }
  return typeof cell === 'string' ? parseDecimal(removeEuroSign(cell), 2) : undefined;
}

function findSeparator(cell: Cell, pattern: RegExp): string | undefined {
  return typeof cell === 'string' ? pattern.exec(removeEuroSign(cell))?.[1] : undefined;
}

/**
 * "537.125" groups thousands, unless other amounts in its column use the same mark for decimals.
 * Returns a test for the amounts that could then be read either way.
 */
export function createAmbiguousAmountTest(cells: readonly Cell[]): (cell: Cell) => boolean {
  const decimalMarks = new Set(cells.map((cell) => findSeparator(cell, /([.,])\d{1,2}$/)));
  return (cell) => {
    const mark = findSeparator(cell, /^\d{1,3}([.,])\d{3}$/);
    return mark !== undefined && decimalMarks.has(mark);
  };
}
