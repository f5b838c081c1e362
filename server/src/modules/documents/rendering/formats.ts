import { Fraction } from '@consorta/domain/fraction';
import { formatEuros, groupThousands } from '@consorta/domain/numberFormat';
import { formatCalendarDate } from '../../../calendar';
import type { ColumnType } from './model';

/** "7 Oct 2026, 09:30 UTC". */
export function formatTimestamp(timestamp: string): string {
  return `${formatCalendarDate(timestamp.slice(0, 10))}, ${timestamp.slice(11, 16)} UTC`;
}

export const CELL_FORMATTERS: Record<ColumnType, (value: string) => string> = {
  text: (value) => value,
  euro: (value) => formatEuros(value),
  quantity: (value) => groupThousands(Fraction.from(value).toFixed(2)),
  number: groupThousands,
  date: (value) => formatCalendarDate(value),
  timestamp: formatTimestamp,
};
