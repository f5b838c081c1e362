import { Fraction } from './fraction';

// Calendar dates are "YYYY-MM-DD" strings, which compare correctly with < and >.

/** Includes both dates. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export const ALL_DATES: DateRange = { startDate: '0001-01-01', endDate: '9999-12-31' };

const MILLISECONDS_PER_DAY = 86_400_000;
const DAYS_PER_MONTH = 30;
export const MONTHS_PER_YEAR = 12;

function padDatePart(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/** A date without a time is parsed as UTC, so the result is the same in every time zone. */
export function shiftDate(date: string, dayCount: number): string {
  const shifted = new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
  // toISOString is several times slower, and a period report shifts thousands of dates.
  const year = padDatePart(shifted.getUTCFullYear(), 4);
  return `${year}-${padDatePart(shifted.getUTCMonth() + 1, 2)}-${padDatePart(shifted.getUTCDate(), 2)}`;
}

export function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function listYears({ startDate, endDate }: DateRange): number[] {
  const firstYear = Number(startDate.slice(0, 4));
  const yearCount = Number(endDate.slice(0, 4)) - firstYear + 1;
  return Array.from({ length: yearCount }, (_, index) => firstYear + index);
}

export function containsDate({ startDate, endDate }: DateRange, date: string): boolean {
  return startDate <= date && date <= endDate;
}

export function sortRanges<Range extends { startDate: string }>(ranges: readonly Range[]): Range[] {
  return [...ranges].sort((first, second) => (first.startDate < second.startDate ? -1 : 1));
}

export function intersectRanges(first: DateRange, second: DateRange): DateRange | undefined {
  const startDate = first.startDate > second.startDate ? first.startDate : second.startDate;
  const endDate = first.endDate < second.endDate ? first.endDate : second.endDate;
  return startDate <= endDate ? { startDate, endDate } : undefined;
}

/** Cuts `range` at the boundaries of `boundaryRange`: the parts before, inside and after it. */
export function splitRange(range: DateRange, boundaryRange: DateRange): DateRange[] {
  const { startDate, endDate } = range;
  const inside = intersectRanges(range, boundaryRange);
  if (!inside) {
    return [{ startDate, endDate }];
  }
  const parts = [inside];
  if (startDate < inside.startDate) {
    parts.unshift({ startDate, endDate: shiftDate(inside.startDate, -1) });
  }
  if (inside.endDate < endDate) {
    parts.push({ startDate: shiftDate(inside.endDate, 1), endDate });
  }
  return parts;
}

/** The parts of `range` that lie in none of `excludedRanges`, in date order. */
export function subtractRanges(
  range: DateRange,
  excludedRanges: readonly DateRange[],
): DateRange[] {
  const parts: DateRange[] = [];
  let remainder = range;
  for (const excludedRange of sortRanges(excludedRanges)) {
    const excluded = intersectRanges(remainder, excludedRange);
    if (!excluded) {
      continue;
    }
    if (remainder.startDate < excluded.startDate) {
      parts.push({ startDate: remainder.startDate, endDate: shiftDate(excluded.startDate, -1) });
    }
    if (excluded.endDate === range.endDate) {
      return parts;
    }
    remainder = { startDate: shiftDate(excluded.endDate, 1), endDate: range.endDate };
  }
  return [...parts, remainder];
}

/** The parts of `range` that `coveringRanges` cover, with adjacent ones joined. */
export function listCoveredRanges(range: DateRange, coveringRanges: readonly DateRange[]) {
  return subtractRanges(range, subtractRanges(range, coveringRanges));
}

/** The date's number in a calendar of 30-day months, in which a month's last day is day 30. */
function getDayNumber(date: string): number {
  const monthNumber = Number(date.slice(0, 4)) * MONTHS_PER_YEAR + Number(date.slice(5, 7));
  const isLastDay = shiftDate(date, 1).endsWith('-01');
  return monthNumber * DAYS_PER_MONTH + (isLastDay ? DAYS_PER_MONTH : Number(date.slice(8)));
}

/** A partial month is (last day - first day + 1) / 30. Annotated Grant Agreement, page 53. */
export function countMonths({ startDate, endDate }: DateRange): Fraction {
  return Fraction.from(getDayNumber(endDate) - getDayNumber(startDate) + 1).divide(DAYS_PER_MONTH);
}
