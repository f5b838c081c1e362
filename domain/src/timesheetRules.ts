import { containsDate, getYearRange, type DateRange } from './dateRange';
import { Fraction, type FractionInput } from './fraction';
import { formatQuantity } from './numberFormat';
import { calculatePersonnelCost, DAY_DECIMAL_PLACES } from './personnelCost';
import {
  calculateAnnualDayCap,
  findHoursPerDay,
  listEmploymentsInRange,
  sumDayEquivalents,
  type WorkingTime,
} from './workingTime';

export const MAX_HOURS_PER_DAY = 24;
export const HOURS_DECIMAL_PLACES = 2;
export const MAX_APPROVAL_BATCH_SIZE = 500;
export const EMPTY_TIMESHEET_MESSAGE = 'Log some hours before you submit this month.';

/** Hours divided by 7.5 do not terminate, so `otherDays` is rounded, far below the precision used. */
const OTHER_DAYS_DECIMAL_PLACES = 10;

export interface TimesheetEntry {
  date: string;
  wpId: string;
  hours: string;
}

export interface YearLimit {
  year: number;
  dayCap: string;
  /** The person's days in this year outside this timesheet, in all projects and statuses. */
  otherDays: string;
  /** The hours that make one day under each employment. Any other date has 8. */
  dayLengths: (DateRange & { hoursPerDay: string })[];
}

/** On these dates, an hour costs costsEur / divisorDays / hoursPerDay. Rates do not overlap. */
export interface TimesheetRate extends DateRange {
  costsEur: string;
  divisorDays: string;
  hoursPerDay: string;
}

/** A timesheet before an edit. The API's TimesheetMonth has these fields. */
export interface TimesheetLimits {
  entries: readonly TimesheetEntry[];
  years: readonly YearLimit[];
  otherHoursByDate: Readonly<Record<string, string>>;
}

export interface WorkPackageMonths {
  id: string;
  number: number;
  startMonth: number;
  endMonth: number;
}

interface RuleViolation {
  code: string;
  /** For the user. */
  message: string;
}

export function sumHours(entries: readonly Pick<TimesheetEntry, 'hours'>[]): Fraction {
  return Fraction.sum(entries.map((entry) => entry.hours));
}

function sumHoursOfDate(entries: readonly TimesheetEntry[], date: string): Fraction {
  return sumHours(entries.filter((entry) => entry.date === date));
}

export function createYearLimit(
  workingTime: WorkingTime,
  year: number,
  otherDays: FractionInput,
): YearLimit {
  return {
    year,
    dayCap: calculateAnnualDayCap(workingTime, year).toDecimalString(1),
    otherDays: Fraction.from(otherDays).toDecimalString(OTHER_DAYS_DECIMAL_PLACES),
    dayLengths: listEmploymentsInRange(workingTime, getYearRange(year)).map(
      ({ startDate, endDate, hoursPerDay }) => ({ startDate, endDate, hoursPerDay }),
    ),
  };
}

export function getDayLength(years: readonly YearLimit[], date: string): string {
  return findHoursPerDay(
    years.flatMap((limit) => limit.dayLengths),
    date,
  );
}

function listEntriesInYear(entries: readonly TimesheetEntry[], year: number): TimesheetEntry[] {
  return entries.filter((entry) => entry.date.startsWith(`${year}-`));
}

/** Unrounded. */
export function calculateTimesheetDays(
  entries: readonly TimesheetEntry[],
  years: readonly YearLimit[],
): Fraction {
  return sumDayEquivalents(
    entries,
    years.flatMap((limit) => limit.dayLengths),
  );
}

/** The person's days in the year, in all projects, when this timesheet holds `entries`. */
export function calculateUsedDays(entries: readonly TimesheetEntry[], limit: YearLimit): Fraction {
  const days = calculateTimesheetDays(listEntriesInYear(entries, limit.year), [limit]);
  return days.add(limit.otherDays).round(DAY_DECIMAL_PLACES);
}

/** Unrounded. Undefined when there is no rate, or when a date with hours has none. */
export function calculateTimesheetCost(
  entries: readonly TimesheetEntry[],
  rates: readonly TimesheetRate[],
): Fraction | undefined {
  const isCovered = entries.every(({ date }) => rates.some((rate) => containsDate(rate, date)));
  if (rates.length === 0 || !isCovered) {
    return undefined;
  }
  return Fraction.sum(
    rates.map((rate) => {
      const hours = sumHours(entries.filter(({ date }) => containsDate(rate, date)));
      return calculatePersonnelCost(rate.costsEur, hours, rate);
    }),
  );
}

export function isWorkPackageActive(workPackage: WorkPackageMonths, monthNumber: number): boolean {
  return workPackage.startMonth <= monthNumber && monthNumber <= workPackage.endMonth;
}

export function findWorkPackageViolation(
  entries: readonly TimesheetEntry[],
  monthNumber: number,
  workPackages: readonly WorkPackageMonths[],
): RuleViolation | undefined {
  for (const wpId of new Set(entries.map((entry) => entry.wpId))) {
    const workPackage = workPackages.find(({ id }) => id === wpId);
    if (!workPackage) {
      return {
        code: 'UNKNOWN_WORK_PACKAGE',
        message: 'Some of these hours are on a work package that is not in this project.',
      };
    }
    if (!isWorkPackageActive(workPackage, monthNumber)) {
      const { number, startMonth, endMonth } = workPackage;
      return {
        code: 'OUTSIDE_WORK_PACKAGE_MONTHS',
        message: `WP${number} runs from month ${startMonth} to month ${endMonth}, so it takes no hours in month ${monthNumber}.`,
      };
    }
  }
  return undefined;
}

function formatAmountWithUnit(amount: FractionInput, unit: string): string {
  const quantity = formatQuantity(amount);
  return `${quantity} ${unit}${quantity === '1' ? '' : 's'}`;
}

/** What an edit may add. Never negative, so an edit that lowers a total always fits. */
function calculateRemainder(maximum: FractionInput, used: Fraction): Fraction {
  const remainder = Fraction.from(maximum).subtract(used);
  return remainder.isLessThan(0) ? Fraction.ZERO : remainder;
}

function findDailyLimitViolation(
  entries: readonly TimesheetEntry[],
  previous: TimesheetLimits,
  formatCalendarDate: (date: string) => string,
): RuleViolation | undefined {
  for (const date of new Set(entries.map((entry) => entry.date))) {
    const previousHours = sumHoursOfDate(previous.entries, date);
    const usedHours = previousHours.add(previous.otherHoursByDate[date] ?? 0);
    const remainingHours = calculateRemainder(MAX_HOURS_PER_DAY, usedHours);
    if (sumHoursOfDate(entries, date).subtract(previousHours).isGreaterThan(remainingHours)) {
      return {
        code: 'DAILY_LIMIT_EXCEEDED',
        message: `The ${MAX_HOURS_PER_DAY}-hour limit for ${formatCalendarDate(date)} is exceeded. You have ${formatAmountWithUnit(remainingHours, 'hour')} left that day, counting all your projects.`,
      };
    }
  }
  return undefined;
}

function findDayCapViolation(
  entries: readonly TimesheetEntry[],
  previous: TimesheetLimits,
): RuleViolation | undefined {
  for (const limit of previous.years) {
    const { year, dayCap } = limit;
    const previousDays = calculateUsedDays(previous.entries, limit);
    const remainingDays = calculateRemainder(dayCap, previousDays);
    const lastEntry = listEntriesInYear(entries, year).pop();
    const addedDays = calculateUsedDays(entries, limit).subtract(previousDays);
    if (lastEntry && addedDays.isGreaterThan(remainingDays)) {
      const days = formatAmountWithUnit(remainingDays, 'day');
      const remainingHours = remainingDays.multiply(getDayLength([limit], lastEntry.date));
      const hours = formatAmountWithUnit(remainingHours, 'hour');
      return {
        code: 'DAY_CAP_EXCEEDED',
        message: `The ${formatQuantity(dayCap)}-day cap for ${year} is exceeded. You have ${days} (${hours}) left, counting all your projects.`,
      };
    }
  }
  return undefined;
}

/** Checks replacing `previous.entries` with `entries` against the daily limit and the day cap. */
export function findLimitViolation(
  entries: readonly TimesheetEntry[],
  previous: TimesheetLimits,
  formatCalendarDate: (date: string) => string,
): RuleViolation | undefined {
  return (
    findDailyLimitViolation(entries, previous, formatCalendarDate) ??
    findDayCapViolation(entries, previous)
  );
}
