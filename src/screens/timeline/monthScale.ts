import { MONTHS_PER_YEAR } from '@consorta/domain/dateRange';
import type { MonthRange } from '@consorta/domain/planRules';

const TICK_INTERVALS = [1, 2, 3, 6, 12, 24];

/** From 0 at the start of `range` to 1 at its end. `elapsedMonths` counts from the project's start. */
export function getMonthPosition(range: MonthRange, elapsedMonths: number): number {
  const offset = range.startMonth - 1;
  return (elapsedMonths - offset) / (range.endMonth - offset);
}

export function toPercentage(position: number) {
  return `${position * 100}%` as const;
}

/** The `left` and `width` of the part of `span` that lies in `range`. */
export function getSpanLayout(range: MonthRange, span: MonthRange) {
  const start = Math.max(getMonthPosition(range, span.startMonth - 1), 0);
  const end = Math.min(getMonthPosition(range, span.endMonth), 1);
  return { left: toPercentage(start), width: toPercentage(end - start) };
}

export function overlapsRange(range: MonthRange, span: MonthRange): boolean {
  return span.startMonth <= range.endMonth && span.endMonth >= range.startMonth;
}

/** At most `maxCount` evenly spaced month numbers, to label an axis. */
export function listMonthTicks({ startMonth, endMonth }: MonthRange, maxCount: number): number[] {
  const months = Array.from(
    { length: endMonth - startMonth + 1 },
    (_, index) => startMonth + index,
  );
  const tickLists = TICK_INTERVALS.map((interval) =>
    months.filter((month) => month % interval === 0),
  );
  return tickLists.find((ticks) => ticks.length <= maxCount) ?? [endMonth];
}

/** The number, from 1, of the project year that contains `month`. */
export function getProjectYear(month: number): number {
  return Math.max(Math.ceil(month / MONTHS_PER_YEAR), 1);
}

export function getYearMonths(projectYear: number, durationMonths: number): MonthRange {
  return {
    startMonth: (projectYear - 1) * MONTHS_PER_YEAR + 1,
    endMonth: Math.min(projectYear * MONTHS_PER_YEAR, durationMonths),
  };
}
