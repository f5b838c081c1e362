import type { Schema } from '../../lib/apiContract';
import { countStartedMonths, findPeriodOfMonth } from '../../lib/projectProgress';

type MonthStatus = Schema<'TimesheetSummary'>['status'];

/**
 * The number of the month that the user most likely wants: the oldest returned one; else last month
 * if it is still to submit; else the current one. `getStatus` is undefined for an unsaved month.
 */
export function chooseDefaultMonthNumber(
  project: Schema<'Project'>,
  getStatus: (monthKey: string) => MonthStatus | undefined,
): number {
  const currentNumber = Math.max(countStartedMonths(project), 1);
  const openMonths = project.months
    .filter(({ number }) => findPeriodOfMonth(project, number)?.status !== 'submitted')
    .map(({ number, key }) => ({ number, status: getStatus(key) }));
  const returnedMonth = openMonths.find(({ status }) => status === 'returned');
  if (returnedMonth) {
    return returnedMonth.number;
  }

  const lastMonth = openMonths.find(({ number }) => number === currentNumber - 1);
  const currentMonth = openMonths.find(({ number }) => number === currentNumber);
  // Someone who has begun this month without any hours in the last one did not work in it.
  const isLastMonthDue =
    lastMonth && (lastMonth.status === 'draft' || (!lastMonth.status && !currentMonth?.status));
  return isLastMonthDue ? lastMonth.number : currentNumber;
}
