import { ALL_DATES, countMonths, intersectRanges, shiftDate, type DateRange } from './dateRange';
import { Fraction, type FractionInput } from './fraction';
import { validateRatio } from './ratio';

const MAX_USEFUL_LIFE_MONTHS = 600;

export interface Depreciation {
  /** Of its use on the project, and of its useful life. */
  startDate: string;
  /** The last day of its use on the project, if it was sold, broke or left the project. */
  endDate?: string;
  usefulLifeMonths: number;
  /** The project's share of its use: "0.5". */
  usageShare: string;
}

export interface Equipment extends Depreciation {
  priceEur: FractionInput;
}

export function validateUsefulLife(usefulLifeMonths: number): string | undefined {
  return usefulLifeMonths >= 1 && usefulLifeMonths <= MAX_USEFUL_LIFE_MONTHS
    ? undefined
    : `Enter from 1 to ${MAX_USEFUL_LIFE_MONTHS} months.`;
}

export function validateUsageShare(usageShare: string): string | undefined {
  return validateRatio(usageShare, 'a share');
}

export function validateUseStart(startDate: string, purchaseDate: string): string | undefined {
  return startDate < purchaseDate ? 'Its use cannot start before the date of the cost.' : undefined;
}

export function validateUseEnd(endDate: string, startDate: string): string | undefined {
  return endDate < startDate ? 'Its use cannot end before it starts.' : undefined;
}

/** The first day that is claimed differently when the end of use changes. Undefined is no end. */
export function getFirstChangedDate(
  oldEndDate = ALL_DATES.endDate,
  newEndDate = ALL_DATES.endDate,
): string {
  return shiftDate(oldEndDate < newEndDate ? oldEndDate : newEndDate, 1);
}

/** Months after the useful life or the end of use do not count. */
export function countMonthsUsed(depreciation: Depreciation, period: DateRange): Fraction {
  const { startDate, endDate = ALL_DATES.endDate, usefulLifeMonths } = depreciation;
  const countUntil = (date: string) => {
    const usedRange = intersectRanges({ startDate, endDate }, { startDate, endDate: date });
    return usedRange ? Fraction.min(countMonths(usedRange), usefulLifeMonths) : Fraction.ZERO;
  };
  return countUntil(period.endDate).subtract(countUntil(shiftDate(period.startDate, -1)));
}

/**
 * Article 6.2.C.2: price x months used / useful life x share of use, unrounded. All periods
 * together never exceed the project's share of the price.
 */
export function calculateDepreciation(equipment: Equipment, period: DateRange) {
  const monthsUsed = countMonthsUsed(equipment, period);
  const costEur = Fraction.from(equipment.priceEur)
    .multiply(monthsUsed)
    .divide(equipment.usefulLifeMonths)
    .multiply(equipment.usageShare);
  return { monthsUsed, costEur };
}
