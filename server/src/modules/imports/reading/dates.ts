import { shiftDate } from '@consorta/domain/dateRange';
import type { DateOrder } from '@consorta/domain/importRules';
import { calendarDateSchema } from '../../../http/schemas';
import type { DateOrderQuestion } from '../schemas';
import { findMonthNumber } from './monthNames';
import { SPREADSHEET_EPOCH } from './numbers';
import { getCellText, normaliseText, type Cell } from './sheet';

const MAX_DATE_LENGTH = 60;
const TIME_PATTERN =
  /(T|,?\s+)\d{1,2}:\d\d(:\d\d([.,]\d+)?)?\s*([ap]m)?\s*(Z|UTC|[+-]\d\d:?\d\d)?$/i;
const WEEKDAY_PATTERN = /^(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)? /;
const SERIAL_NUMBER_PATTERN = /^(\d{5})([.,]\d+)?$/;

/** Without its time, weekday and ordinal suffix: "Mon, 2nd March 2026 9:00" gives "2 march 2026". */
function normaliseDateText(cell: Cell): string {
  const text = getCellText(cell).slice(0, MAX_DATE_LENGTH).replace(TIME_PATTERN, '');
  return normaliseText(text)
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(?<=\d)(st|nd|rd|th|er)\b| (of|de)\b| [rг]$/g, '');
}

function expandYear(year: string): string {
  return year.length === 2 ? `20${year}` : year;
}

/** Undefined for a date that does not exist. `month` is a number or a name. */
function createDate(year = '', month = '', day = ''): string | undefined {
  const monthText = /^\d+$/.test(month) ? month : String(findMonthNumber(month));
  const date = `${expandYear(year)}-${monthText.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return calendarDateSchema.safeParse(date).data;
}

/** Both readings of a date such as 02/03/2026. Undefined for every other spelling. */
function listReadings(cell: Cell): Record<DateOrder, string | undefined> | undefined {
  const parts = /^(\d\d?) (\d\d?) (\d\d|\d{4})$/.exec(normaliseDateText(cell));
  if (!parts) {
    return undefined;
  }
  const [, first, second, year] = parts;
  return { dayFirst: createDate(year, second, first), monthFirst: createDate(year, first, second) };
}

/** The order that the column's own dates prove, or else the question to ask about it. */
export function inferDateOrder(cells: readonly Cell[]): DateOrder | DateOrderQuestion {
  const dates = [...new Set(cells)].flatMap((cell) => {
    const readings = listReadings(cell);
    return readings ? [{ text: getCellText(cell), ...readings }] : [];
  });
  const needsDayFirst = dates.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const needsMonthFirst = dates.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (needsDayFirst !== needsMonthFirst) {
    return needsDayFirst ? 'dayFirst' : 'monthFirst';
  }
  for (const { text, dayFirst, monthFirst } of dates) {
    if (dayFirst && monthFirst && dayFirst !== monthFirst) {
      return {
        type: 'dateOrderQuestion',
        text,
        dayFirstDate: dayFirst,
        monthFirstDate: monthFirst,
      };
    }
  }
  return 'dayFirst';
}

/**
 * A spreadsheet program that opens month-first text in a day-first region, or the reverse, swaps
 * the dates that it can and leaves the rest as text. Returns that remaining text.
 */
export function findUnconvertedDate(cells: readonly Cell[]): Cell | undefined {
  return cells.some((cell) => cell instanceof Date) ? cells.find(listReadings) : undefined;
}

/** A calendar date. A time after it is ignored. */
export function parseDate(cell: Cell, order: DateOrder): string | undefined {
  const [, serialNumber] = SERIAL_NUMBER_PATTERN.exec(getCellText(cell)) ?? [];
  if (serialNumber) {
    return parseDate(shiftDate(SPREADSHEET_EPOCH, Number(serialNumber)), order);
  }
  const readings = listReadings(cell);
  if (readings) {
    return readings[order];
  }
  const words = normaliseDateText(cell)
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .split(' ');
  const [first = '', second, third] = words;
  if (words.length !== 3) {
    return undefined;
  }
  if (/^\d{4}$/.test(first)) {
    return createDate(first, second, third);
  }
  return /^\d/.test(first) ? createDate(third, second, first) : createDate(third, first, second);
}

/** The first day of a month. `year` completes a month that is given alone: "3", "March". */
export function parseMonth(cell: Cell, order: DateOrder, year?: string): string | undefined {
  // A spreadsheet program turns 2026.10 into the number 2026.1, which would read as January.
  if (/^\d{4}[.,]1$/.test(getCellText(cell))) {
    return undefined;
  }
  const date = parseDate(cell, order);
  if (date) {
    return `${date.slice(0, 7)}-01`;
  }
  const words = normaliseDateText(cell)
    .replace(/^(\d\d?) 0$/, '$1')
    .replace(/^(\d{4}) ?m?(\d\d)$/, '$1 $2')
    .split(' ');
  const [first = '', second = year] = words;
  // Two short numbers, as in 03/04, could be a month and a year in either order, or a day.
  if (words.length > 2 || /^\d\d? \d\d?$/.test(words.join(' '))) {
    return undefined;
  }
  return /^\d{4}$/.test(first) ? createDate(first, second, '1') : createDate(second, first, '1');
}

export function parseYear(cell: Cell): string | undefined {
  return /^(20\d\d)([.,]0+)?$/.exec(getCellText(cell))?.[1];
}
