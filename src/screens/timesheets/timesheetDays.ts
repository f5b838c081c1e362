import type { DateRange } from '@consorta/domain/dateRange';
import type { FractionInput } from '@consorta/domain/fraction';
import { formatQuantity } from '@consorta/domain/numberFormat';
import { formatCalendarDate, getWeekday, listDates } from '../../lib/calendar';

export const DAYS_PER_WEEK = 7;
export const WORKING_DAY_COUNT = 5;

export function isWorkingDay(date: string): boolean {
  return getWeekday(date) <= WORKING_DAY_COUNT;
}

/** Rows from Monday to Sunday. The cells before and after the month are undefined. */
export function listWeeks(month: DateRange): (string | undefined)[][] {
  const dates = listDates(month);
  const offset = getWeekday(month.startDate) - 1;
  const weekCount = Math.ceil((offset + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_day, index) => dates[weekIndex * DAYS_PER_WEEK + index - offset],
    ),
  );
}

/** "Thursday 3 September". */
export function formatDayName(date: string): string {
  return formatCalendarDate(date, 'EEEE d MMMM');
}

/** "1 hour", "7.5 hours". */
export function formatHours(hours: FractionInput): string {
  const quantity = formatQuantity(hours);
  return `${quantity} ${quantity === '1' ? 'hour' : 'hours'}`;
}
