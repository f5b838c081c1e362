import {
  ALL_DATES,
  containsDate,
  countMonths,
  getYearRange,
  intersectRanges,
  MONTHS_PER_YEAR,
  subtractRanges,
  type DateRange,
} from './dateRange';
import { Fraction, type FractionInput } from './fraction';
import { calculateDayEquivalents, DAYS_PER_YEAR } from './personnelCost';

export interface Employment {
  startDate: string;
  /** Absent while the employment has no end. */
  endDate?: string | null;
  /** "1" is full time. */
  workingTimeFactor: string;
  /** 8 when absent. */
  hoursPerDay?: string | null;
}

export interface WorkingTime {
  /** They must not overlap. Without any, the person is employed full time on every date. */
  employments: readonly Employment[];
  parentalLeaves: readonly DateRange[];
}

export interface DatedHours {
  date: string;
  hours: string;
}

const DEFAULT_EMPLOYMENT: Employment = { ...ALL_DATES, workingTimeFactor: '1' };

function listEmployments({ employments }: WorkingTime): (Employment & DateRange)[] {
  return (employments.length > 0 ? employments : [DEFAULT_EMPLOYMENT]).map((employment) => ({
    ...employment,
    endDate: employment.endDate ?? ALL_DATES.endDate,
  }));
}

export function findEmployment(workingTime: WorkingTime, date: string): Employment | undefined {
  return listEmployments(workingTime).find((employment) => containsDate(employment, date));
}

/** Ties round up. */
export function roundToHalfDay(days: FractionInput): Fraction {
  return Fraction.from(days).multiply(2).round(0).divide(2);
}

/** The months of `range` in employment and not on parental leave, each times its factor. */
export function countFullTimeMonths(workingTime: WorkingTime, range: DateRange): Fraction {
  return Fraction.sum(
    listEmployments(workingTime).map((employment) => {
      const employedRange = intersectRanges(employment, range);
      const workedRanges = employedRange
        ? subtractRanges(employedRange, workingTime.parentalLeaves)
        : [];
      return Fraction.sum(workedRanges.map(countMonths)).multiply(employment.workingTimeFactor);
    }),
  );
}

/** Article 6.2.A.1. Rounded once, over all of `ranges`, which must not overlap. */
export function calculateMaxDeclarableDays(
  workingTime: WorkingTime,
  ranges: readonly DateRange[],
): Fraction {
  const months = Fraction.sum(ranges.map((range) => countFullTimeMonths(workingTime, range)));
  return roundToHalfDay(months.multiply(DAYS_PER_YEAR).divide(MONTHS_PER_YEAR));
}

/** Never above 215, although contracts that meet on a 31st count that month as 31/30. */
export function calculateAnnualDayCap(workingTime: WorkingTime, year: number): Fraction {
  return Fraction.min(calculateMaxDeclarableDays(workingTime, [getYearRange(year)]), DAYS_PER_YEAR);
}

/** Unrounded. Each date uses the `hoursPerDay` of its employment, or 8 outside any. */
export function convertHoursToDays(
  workingTime: WorkingTime,
  datedHours: readonly DatedHours[],
): Fraction {
  return Fraction.sum(
    datedHours.map(({ date, hours }) =>
      calculateDayEquivalents(hours, findEmployment(workingTime, date)?.hoursPerDay ?? undefined),
    ),
  );
}
