import type { FractionInput } from '@consorta/domain/fraction';
import { formatQuantity } from '@consorta/domain/numberFormat';
import { formatCalendarDate, getWeekday } from '../../lib/calendar';

const FRIDAY = 5;

export function isWorkingDay(date: string): boolean {
  return getWeekday(date) <= FRIDAY;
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
