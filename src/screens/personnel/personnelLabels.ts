import type { DateRange } from '@consorta/domain/dateRange';
import { formatEuros, formatQuantity } from '@consorta/domain/numberFormat';
import { DAY_DECIMAL_PLACES } from '@consorta/domain/personnelCost';
import type { PersonnelCostMethod } from '@consorta/domain/personnelCostMethods';
import { formatRatio } from '@consorta/domain/ratio';
import type { Schema } from '../../lib/apiContract';
import {
  formatCalendarDate,
  formatDateRange,
  formatMonthRange,
  addCalendarDays,
} from '../../lib/calendar';

export const METHOD_LABELS: Record<PersonnelCostMethod, { title: string; description: string }> = {
  annual: {
    title: 'Per calendar year',
    description: 'One daily rate for each year. Days are not rounded.',
  },
  reportingPeriod: {
    title: 'Per reporting period',
    description: 'One daily rate for the period. Days are rounded to the half day.',
  },
};

/** "1 day", "107.5 days". It keeps every decimal that the server sends. */
export function formatUnits(quantity: string, unit: 'day' | 'hour' | 'month'): string {
  return `${formatQuantity(quantity, DAY_DECIMAL_PLACES)} ${unit}${quantity === '1' ? '' : 's'}`;
}

export function formatWorkingTime(workingTimeFactor: string): string {
  return workingTimeFactor === '1' ? 'Full time' : `${formatRatio(workingTimeFactor)} of full time`;
}

export function formatEmploymentDates({ startDate, endDate }: Schema<'Employment'>): string {
  return endDate
    ? formatDateRange({ startDate, endDate })
    : `From ${formatCalendarDate(startDate)}`;
}

/** "Jan 2026 – Aug 2026" for whole months, otherwise the exact days. */
export function formatCostDates(range: DateRange): string {
  const isMonthEnd = addCalendarDays(range.endDate, 1).endsWith('-01');
  return isMonthEnd ? formatMonthRange(range) : formatDateRange(range);
}

/** "€30,000.00 ÷ 107.5 days". */
export function describeRate(rate: { annualCostEur: string; divisorDays: string }): string {
  return `${formatEuros(rate.annualCostEur)} ÷ ${formatUnits(rate.divisorDays, 'day')}`;
}
