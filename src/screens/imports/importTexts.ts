import { getYearRange, type DateRange } from '@consorta/domain/dateRange';
import { formatEuros, formatQuantity } from '@consorta/domain/numberFormat';
import type { IconName } from '../../components/AppIcon';
import type { Schema } from '../../lib/apiContract';
import { formatCalendarDate, getYear } from '../../lib/calendar';

/** What differs between the kinds of import, on screen. */
export interface ImportTexts {
  title: string;
  introduction: string;
  columns: readonly { icon: IconName; title: string; examples: string }[];
  templateContent: string;
  /** What one change is: a "day" of hours, a "cost". */
  unit: string;
  consequence: string;
  nextStep: string;
  formatValue(value: string): string;
  formatDates(range: DateRange): string;
}

const PERSON_COLUMN = {
  icon: 'person',
  title: 'Name or Email',
  examples: 'As in Consorta. The name can be in either order',
} as const;

export const PAYROLL_TEXTS: ImportTexts = {
  title: 'Import payroll',
  introduction: 'Use your payroll system’s export, with one row for each person and month or year.',
  columns: [
    PERSON_COLUMN,
    { icon: 'calendar', title: 'Year or Month', examples: '2026, 2026-03 or March 2026' },
    {
      icon: 'cash',
      title: 'Cost (EUR)',
      examples: 'With the employer’s charges: 5,375.00 or 5.375,00',
    },
  ],
  templateContent: 'Lists your staff',
  unit: 'cost',
  consequence:
    'Daily rates follow these costs. A ready statement that uses them goes back to draft.',
  nextStep: 'The daily rates now follow these costs.',
  formatValue: (value) => formatEuros(value),
  formatDates({ startDate, endDate }) {
    const year = getYearRange(getYear(startDate));
    const isWholeYear = startDate === year.startDate && endDate === year.endDate;
    return formatCalendarDate(startDate, isWholeYear ? 'yyyy' : 'MMMM yyyy');
  },
};

export const OWN_HOURS_TEXTS: ImportTexts = {
  title: 'Import hours',
  introduction: 'Use a detailed export from Toggl, Clockify, Harvest or your own spreadsheet.',
  columns: [
    { icon: 'calendar', title: 'Date', examples: '2026-03-31, 31/03/2026 or 31 Mar 2026' },
    { icon: 'layers', title: 'Work package', examples: 'WP2 or its title, also as a task or tag' },
    { icon: 'time', title: 'Hours', examples: '7.5 or 7,5 or 7:30. A day’s rows are added up' },
  ],
  templateContent: 'Lists the work packages',
  unit: 'day',
  consequence: 'The hours are saved as drafts. You still submit each month yourself.',
  nextStep: 'Check each month, then submit it.',
  formatValue: (value) => `${formatQuantity(value)} h`,
  formatDates: ({ startDate }) => formatCalendarDate(startDate, 'EEE d MMM yyyy'),
};

export const TEAM_HOURS_TEXTS: ImportTexts = {
  ...OWN_HOURS_TEXTS,
  title: 'Import team hours',
  columns: [PERSON_COLUMN, ...OWN_HOURS_TEXTS.columns],
  templateContent: 'Lists your team and the work packages',
  consequence: 'The hours are saved as drafts. Each person still submits their own months.',
  nextStep: 'Ask each person to check and submit their months.',
};

export function countChanges({ addedCount, replacedCount }: Schema<'ImportResult'>): number {
  return addedCount + replacedCount;
}
