import type { DateRange } from '@consorta/domain/dateRange';
import { Fraction } from '@consorta/domain/fraction';
import type { TimesheetEntry } from '@consorta/domain/timesheetRules';
import { getWeekday, listDates } from '../../lib/calendar';
import { DAYS_PER_WEEK, isWorkingDay } from './timesheetDays';

/** One day's hours by work package ID. */
export type DayHours = Readonly<Record<string, string>>;

export function getDayHours(entries: readonly TimesheetEntry[], date: string): DayHours {
  return Object.fromEntries(
    entries
      .filter((entry) => entry.date === date)
      .sort((first, second) => (first.wpId < second.wpId ? -1 : 1))
      .map(({ wpId, hours }) => [wpId, hours]),
  );
}

/** Replaces the hours of each of `dates`. Zero hours leave no entry. */
export function replaceDays(
  entries: readonly TimesheetEntry[],
  dates: readonly string[],
  dayHours: DayHours,
): TimesheetEntry[] {
  const nonZeroHours = Object.entries(dayHours).filter(
    ([, hours]) => !Fraction.from(hours).isZero(),
  );
  return [
    ...entries.filter((entry) => !dates.includes(entry.date)),
    ...dates.flatMap((date) => nonZeroHours.map(([wpId, hours]) => ({ date, wpId, hours }))),
  ];
}

export function listEmptyWeekdays(entries: readonly TimesheetEntry[], month: DateRange): string[] {
  return listDates(month).filter(
    (date) => isWorkingDay(date) && !entries.some((entry) => entry.date === date),
  );
}

/** The split of hours that occurs on the most days. Undefined without entries. */
export function findMostCommonDay(entries: readonly TimesheetEntry[]): DayHours | undefined {
  const days = [...new Set(entries.map(({ date }) => date))].map((date) => {
    const dayHours = getDayHours(entries, date);
    return { dayHours, signature: JSON.stringify(dayHours) };
  });
  const countDays = (signature: string) => days.filter((day) => day.signature === signature).length;
  return [...days].sort(
    (first, second) => countDays(second.signature) - countDays(first.signature),
  )[0]?.dayHours;
}

/** The first Monday copies the first Monday, and so on. A fifth without a match copies the fourth. */
export function copyMonthEntries(
  sourceEntries: readonly TimesheetEntry[],
  sourceMonth: DateRange,
  targetMonth: DateRange,
): TimesheetEntry[] {
  const sourceDates = listDates(sourceMonth);
  return listDates(targetMonth).flatMap((date, dayIndex) => {
    const matchingDates = sourceDates.filter((item) => getWeekday(item) === getWeekday(date));
    const weekIndex = Math.floor(dayIndex / DAYS_PER_WEEK);
    const sourceDate = matchingDates[Math.min(weekIndex, matchingDates.length - 1)];
    return sourceEntries
      .filter((entry) => entry.date === sourceDate)
      .map((entry) => ({ ...entry, date }));
  });
}

export function listDifferingDates(
  firstEntries: readonly TimesheetEntry[],
  secondEntries: readonly TimesheetEntry[],
): string[] {
  const dates = new Set([...firstEntries, ...secondEntries].map(({ date }) => date));
  return [...dates].sort().filter((date) => {
    const first = getDayHours(firstEntries, date);
    const second = getDayHours(secondEntries, date);
    return Object.keys({ ...first, ...second }).some(
      (wpId) => !Fraction.from(first[wpId] ?? 0).isEqualTo(second[wpId] ?? 0),
    );
  });
}
