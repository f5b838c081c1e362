import { ALL_DATES, intersectRanges } from './dateRange';
import { Fraction } from './fraction';
import { DAYS_PER_YEAR } from './personnelCost';
import { validateRatio } from './ratio';
import { MAX_HOURS_PER_DAY } from './timesheetRules';

/** For a person's employments, their parental leaves, and their cost entries of one year. */
export const MAX_RANGE_COUNT = 60;

interface OpenDateRange {
  startDate: string;
  endDate?: string | null;
}

export function validateWorkingTimeFactor(workingTimeFactor: string): string | undefined {
  return validateRatio(workingTimeFactor, 'a working time');
}

export function validateHoursPerDay(hoursPerDay: string): string | undefined {
  const hours = Fraction.from(hoursPerDay);
  return hours.isLessThan(1) || hours.isGreaterThan(MAX_HOURS_PER_DAY)
    ? `Enter from 1 to ${MAX_HOURS_PER_DAY} hours.`
    : undefined;
}

export function validateOutsideDays(days: string): string | undefined {
  return Fraction.from(days).isGreaterThan(DAYS_PER_YEAR)
    ? `Enter at most ${DAYS_PER_YEAR} days.`
    : undefined;
}

export function validateDateOrder({ startDate, endDate }: OpenDateRange): string | undefined {
  return endDate && endDate < startDate ? 'The last day cannot be before the first.' : undefined;
}

/** The first of `otherRanges` that shares a date with `range`. */
export function findOverlappingRange<Range extends OpenDateRange>(
  range: OpenDateRange,
  otherRanges: readonly Range[],
): Range | undefined {
  const closeRange = ({ startDate, endDate }: OpenDateRange) => ({
    startDate,
    endDate: endDate ?? ALL_DATES.endDate,
  });
  return otherRanges.find((other) => intersectRanges(closeRange(range), closeRange(other)));
}

/** `pluralNoun` names the ranges for the user: "contracts". */
export function validateNoOverlap(ranges: readonly OpenDateRange[], pluralNoun: string) {
  return ranges.some((range, index) => findOverlappingRange(range, ranges.slice(index + 1)))
    ? `Two ${pluralNoun} cover the same day. Change the dates of one of them.`
    : undefined;
}
