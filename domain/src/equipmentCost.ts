import { countMonths, intersectRanges, shiftDate, type DateRange } from './dateRange';
import { Fraction } from './fraction';

/** The dates are those of its use on the project. Its useful life starts on `startDate`. */
export interface Equipment extends DateRange {
  priceEur: string;
  usefulLifeMonths: number;
  /** The project's share of its use: "0.5". */
  usageShare: string;
}

function countMonthsUsedUntil(equipment: Equipment, endDate: string): Fraction {
  const usedRange = intersectRanges(equipment, { startDate: equipment.startDate, endDate });
  return usedRange
    ? Fraction.min(countMonths(usedRange), equipment.usefulLifeMonths)
    : Fraction.ZERO;
}

/**
 * Article 6.2.C.2: price x months used / useful life x share of use, unrounded. Months after the
 * useful life cost nothing, so all periods together never exceed the project's share of the price.
 */
export function calculateDepreciation(equipment: Equipment, period: DateRange) {
  const monthsUsed = countMonthsUsedUntil(equipment, period.endDate).subtract(
    countMonthsUsedUntil(equipment, shiftDate(period.startDate, -1)),
  );
  const costEur = Fraction.from(equipment.priceEur)
    .multiply(monthsUsed)
    .divide(equipment.usefulLifeMonths)
    .multiply(equipment.usageShare);
  return { monthsUsed, costEur };
}
