import type { DateRange } from '@consorta/domain/dateRange';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

// Calendar dates are "YYYY-MM-DD" strings, which compare correctly with < and >. date-fns parses
// and formats them in the same zone, so no result depends on the process's time zone.

export interface ProjectMonth {
  number: number;
  /** The year and month in which the project month starts: "2026-03". */
  key: string;
  startDate: string;
  endDate: string;
}

function toCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** The server's calendar day is the day in UTC. */
export function getToday(now: Date): string {
  return now.toISOString().slice(0, 10);
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

export function getMonthKey(date: string): string {
  return date.slice(0, 7);
}

/** The Monday of the week that contains `date`. */
export function getWeekStart(date: string): string {
  return toCalendarDate(startOfISOWeek(parseISO(date)));
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** For messages to users: "7 Oct 2026". */
export function formatCalendarDate(date: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(date), pattern);
}

/** "March 2026", for a date or a month key. */
export function formatCalendarMonth(date: string): string {
  return formatCalendarDate(date, 'MMMM yyyy');
}

/** "1 Jan 2026 to 31 Dec 2026". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  return `${formatCalendarDate(startDate)} to ${formatCalendarDate(endDate)}`;
}

function createProjectMonth(projectStart: Date, monthNumber: number): ProjectMonth {
  const startDate = toCalendarDate(addMonths(projectStart, monthNumber - 1));
  const endDate = toCalendarDate(addDays(addMonths(projectStart, monthNumber), -1));
  return { number: monthNumber, key: getMonthKey(startDate), startDate, endDate };
}

export function getProjectMonth(projectStartDate: string, monthNumber: number): ProjectMonth {
  return createProjectMonth(parseISO(projectStartDate), monthNumber);
}

export function listProjectMonths(startDate: string, durationMonths: number): ProjectMonth[] {
  const projectStart = parseISO(startDate);
  return Array.from({ length: durationMonths }, (_, index) =>
    createProjectMonth(projectStart, index + 1),
  );
}

/** The number of the project month that starts in `monthKey`; below 1 before the project. */
export function getMonthNumberOfKey(projectStartDate: string, monthKey: string): number {
  const countMonths = (text: string) => getYear(text) * 12 + Number(text.slice(5, 7));
  return countMonths(monthKey) - countMonths(projectStartDate) + 1;
}

/** The number of the project month that contains `date`; below 1 before the project. */
export function getMonthNumberOfDate(projectStartDate: string, date: string): number {
  const monthNumber = getMonthNumberOfKey(projectStartDate, getMonthKey(date));
  const { startDate } = getProjectMonth(projectStartDate, monthNumber);
  return date < startDate ? monthNumber - 1 : monthNumber;
}
