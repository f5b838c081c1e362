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
import { calculateDayEquivalents, DAYS_PER_YEAR, HOURS_PER_DAY } from './personnelCost';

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

type DayLength = DateRange & Pick<Employment, 'hoursPerDay'>;

export const FULL_TIME: WorkingTime = { employments: [], parentalLeaves: [] };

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

/** The `hoursPerDay` of the range that contains `date`, and otherwise 8. */
export function findHoursPerDay(ranges: readonly DayLength[], date: string): string {
  return ranges.find((range) => containsDate(range, date))?.hoursPerDay ?? String(HOURS_PER_DAY);
}

export function getHoursPerDay(workingTime: WorkingTime, date: string): string {
  return findHoursPerDay(listEmployments(workingTime), date);
}

/** The employments that overlap `range`, cut to it. */
export function listEmploymentsInRange(workingTime: WorkingTime, range: DateRange) {
  return listEmployments(workingTime).flatMap((employment) => {
    const employedRange = intersectRanges(employment, range);
    if (!employedRange) {
      return [];
    }
    const hoursPerDay = getHoursPerDay(workingTime, employedRange.startDate);
    return { ...employedRange, workingTimeFactor: employment.workingTimeFactor, hoursPerDay };
  });
}

/** The parts of `range` in employment and not on parental leave. */
export function listWorkedRanges(workingTime: WorkingTime, range: DateRange) {
  return listEmploymentsInRange(workingTime, range).flatMap(
    ({ startDate, endDate, workingTimeFactor }) =>
      subtractRanges({ startDate, endDate }, workingTime.parentalLeaves).map((part) => ({
        ...part,
        months: countMonths(part),
        workingTimeFactor,
      })),
  );
}

/** Ties round up. */
export function roundToHalfDay(days: FractionInput): Fraction {
  return Fraction.from(days).multiply(2).round(0).divide(2);
}

/** The worked months of `range`, each times its working-time factor. */
export function countFullTimeMonths(workingTime: WorkingTime, range: DateRange): Fraction {
  return Fraction.sum(
    listWorkedRanges(workingTime, range).map(({ months, workingTimeFactor }) =>
      months.multiply(workingTimeFactor),
    ),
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

/** Unrounded. Divides once per day length, because dividing is the slow step. */
export function sumDayEquivalents(
  datedHours: readonly DatedHours[],
  dayLengths: readonly DayLength[],
): Fraction {
  const items = datedHours.map(({ date, hours }) => ({
    hours,
    hoursPerDay: findHoursPerDay(dayLengths, date),
  }));
  return Fraction.sum(
    [...new Set(items.map((item) => item.hoursPerDay))].map((hoursPerDay) => {
      const hours = items
        .filter((item) => item.hoursPerDay === hoursPerDay)
        .map((item) => item.hours);
      return calculateDayEquivalents(Fraction.sum(hours), hoursPerDay);
    }),
  );
}

/** Unrounded. Each date uses the `hoursPerDay` of its employment. */
export function convertHoursToDays(
  workingTime: WorkingTime,
  datedHours: readonly DatedHours[],
): Fraction {
  return sumDayEquivalents(datedHours, listEmployments(workingTime));
}
