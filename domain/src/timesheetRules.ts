import { Fraction, type FractionInput } from './fraction';
import { formatQuantity } from './numberFormat';
import { calculateDayEquivalents, calculatePersonnelCost, HOURS_PER_DAY } from './personnelCost';

export const MAX_HOURS_PER_DAY = 24;
export const HOURS_DECIMAL_PLACES = 2;
export const MAX_APPROVAL_BATCH_SIZE = 500;
export const EMPTY_TIMESHEET_MESSAGE = 'Log some hours before you submit this month.';

export interface TimesheetEntry {
  date: string;
  wpId: string;
  hours: string;
}

export interface YearLimit {
  year: number;
  dayCap: string;
  /** The person's hours in this year outside this timesheet, in all projects and statuses. */
  otherHours: string;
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

export interface RuleViolation {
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

function sumHoursOfYear(entries: readonly TimesheetEntry[], year: number): Fraction {
  return sumHours(entries.filter((entry) => entry.date.startsWith(`${year}-`)));
}

/** The person's days in the year, in all projects, when this timesheet holds `entries`. */
export function calculateUsedDays(entries: readonly TimesheetEntry[], limit: YearLimit): Fraction {
  return calculateDayEquivalents(sumHoursOfYear(entries, limit.year).add(limit.otherHours));
}

/** Unrounded. Undefined when there is no rate, or when a year with hours has none. */
export function calculateTimesheetCost(
  entries: readonly TimesheetEntry[],
  rates: readonly { year: number; annualCostEur: string }[],
): Fraction | undefined {
  const ratedHours = rates.map(({ year, annualCostEur }) => ({
    annualCostEur,
    hours: sumHoursOfYear(entries, year),
  }));
  const totalRatedHours = Fraction.sum(ratedHours.map(({ hours }) => hours));
  if (rates.length === 0 || totalRatedHours.isLessThan(sumHours(entries))) {
    return undefined;
  }
  return Fraction.sum(
    ratedHours.map(({ annualCostEur, hours }) => calculatePersonnelCost(annualCostEur, hours)),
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

/** The hours that an edit may add. Never negative, so an edit that lowers a total always fits. */
function calculateRemainingHours(maxHours: FractionInput, usedHours: Fraction): Fraction {
  const remainingHours = Fraction.from(maxHours).subtract(usedHours);
  return remainingHours.isLessThan(0) ? Fraction.ZERO : remainingHours;
}

function findDailyLimitViolation(
  entries: readonly TimesheetEntry[],
  previous: TimesheetLimits,
  formatCalendarDate: (date: string) => string,
): RuleViolation | undefined {
  for (const date of new Set(entries.map((entry) => entry.date))) {
    const previousHours = sumHoursOfDate(previous.entries, date);
    const usedHours = previousHours.add(previous.otherHoursByDate[date] ?? 0);
    const remainingHours = calculateRemainingHours(MAX_HOURS_PER_DAY, usedHours);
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
  for (const { year, dayCap, otherHours } of previous.years) {
    const previousHours = sumHoursOfYear(previous.entries, year);
    const maxHours = Fraction.from(dayCap).multiply(HOURS_PER_DAY);
    const remainingHours = calculateRemainingHours(maxHours, previousHours.add(otherHours));
    if (sumHoursOfYear(entries, year).subtract(previousHours).isGreaterThan(remainingHours)) {
      const days = formatAmountWithUnit(calculateDayEquivalents(remainingHours), 'day');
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
