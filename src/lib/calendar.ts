import type { DateRange } from '@consorta/domain/dateRange';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

// Calendar dates are "YYYY-MM-DD" strings, which compare correctly with < and >. They are parsed and
// formatted in the phone's own zone, so a date never shifts. Metro does not tree-shake, which is why
// each date-fns function is imported by its path.

export function parseCalendarDate(date: string): Date {
  return parseISO(date);
}

export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function getToday(): string {
  return toCalendarDate(new Date());
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function listDates({ startDate, endDate }: DateRange): string[] {
  const interval = { start: parseISO(startDate), end: parseISO(endDate) };
  return eachDayOfInterval(interval).map(toCalendarDate);
}

/** 1 is Monday and 7 is Sunday. */
export function getWeekday(date: string): number {
  return getISODay(parseISO(date));
}

/** "7 Oct 2026" by default. Also takes a timestamp, which it shows in the phone's zone. */
export function formatCalendarDate(date: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(date), pattern);
}

/** "7 Oct 2026, 09:12". */
export function formatTimestamp(timestamp: string): string {
  return formatCalendarDate(timestamp, 'd MMM yyyy, HH:mm');
}

/** "5–7 Oct 2026", "30 Sep – 2 Oct 2026" or "15 Dec 2026 – 14 Jan 2027". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const end = formatCalendarDate(endDate);
  if (startDate === endDate) {
    return end;
  }
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
    return `${formatCalendarDate(startDate, 'd')}–${end}`;
  }
  const startPattern = getYear(startDate) === getYear(endDate) ? 'd MMM' : undefined;
  return `${formatCalendarDate(startDate, startPattern)} – ${end}`;
}

/** "Sep 2025 – Aug 2026", or the exact days when the range starts mid-month. */
export function formatMonthRange(range: DateRange): string {
  if (!range.startDate.endsWith('-01')) {
    return formatDateRange(range);
  }
  const start = formatCalendarDate(range.startDate, 'MMM yyyy');
  const end = formatCalendarDate(range.endDate, 'MMM yyyy');
  return start === end ? start : `${start} – ${end}`;
}

/** "September 2026", or the exact days when the project month starts mid-month. */
export function formatProjectMonth(month: DateRange): string {
  return month.startDate.endsWith('-01')
    ? formatCalendarDate(month.startDate, 'MMMM yyyy')
    : formatDateRange(month);
}
