import { containsDate, countMonths, getYearRange, splitRange, type DateRange } from './dateRange';
import { Fraction } from './fraction';
import { countFullTimeMonths, type WorkingTime } from './workingTime';

/** Lies within one calendar year. A person's entries do not overlap. */
export interface PersonnelCostEntry extends DateRange {
  costEur: string;
}

export function sumCosts(entries: readonly PersonnelCostEntry[]): Fraction {
  return Fraction.sum(entries.map((entry) => entry.costEur));
}

export function listEntriesOfYear(entries: readonly PersonnelCostEntry[], year: number) {
  return entries.filter((entry) => containsDate(getYearRange(year), entry.startDate));
}

/**
 * Cuts `entry` at the boundaries of `period`, and shares its cost exactly by the working time in
 * each part. An entry without any working time is shared by its months.
 */
function prorateCostEntry(entry: PersonnelCostEntry, period: DateRange, workingTime: WorkingTime) {
  const parts = splitRange(entry, period);
  if (parts.length === 1) {
    return parts.map((part) => ({ ...part, cost: Fraction.from(entry.costEur) }));
  }
  const hasWorkingTime = !countFullTimeMonths(workingTime, entry).isZero();
  const getWeight = (part: DateRange) =>
    hasWorkingTime ? countFullTimeMonths(workingTime, part) : countMonths(part);
  const costPerWeight = Fraction.from(entry.costEur).divide(Fraction.sum(parts.map(getWeight)));
  return parts.map((part) => ({ ...part, cost: costPerWeight.multiply(getWeight(part)) }));
}

/** Unrounded. An entry that crosses a boundary of `period` counts pro rata. */
export function sumCostsInPeriod(
  entries: readonly PersonnelCostEntry[],
  period: DateRange,
  workingTime: WorkingTime,
): Fraction {
  return Fraction.sum(
    entries
      .flatMap((entry) => prorateCostEntry(entry, period, workingTime))
      .filter((part) => containsDate(period, part.startDate))
      .map((part) => part.cost),
  );
}

/** Pro rata is only an estimate of what was booked, so it is accepted for a month at most. */
export function isSplitRequired(entry: PersonnelCostEntry, period: DateRange): boolean {
  return splitRange(entry, period).length > 1 && countMonths(entry).isGreaterThan(1);
}

/** Entries in whole cents that end at the boundaries of `period` and add up to `entry`. */
export function proposeCostEntrySplit(
  entry: PersonnelCostEntry,
  period: DateRange,
  workingTime: WorkingTime,
): PersonnelCostEntry[] {
  const parts = prorateCostEntry(entry, period, workingTime);
  // Rounding the running total, not each part, keeps the sum exact.
  const sumFirstParts = (partCount: number) =>
    Fraction.sum(parts.slice(0, partCount).map((part) => part.cost)).round(2);
  return parts.map(({ startDate, endDate }, index) => ({
    startDate,
    endDate,
    costEur: sumFirstParts(index + 1)
      .subtract(sumFirstParts(index))
      .toFixed(2),
  }));
}
