import { intersectRanges, listYears, type DateRange } from '@consorta/domain/dateRange';
import { createYearLimit, type TimesheetLimits } from '@consorta/domain/timesheetRules';
import { FULL_TIME } from '@consorta/domain/workingTime';
import type { Schema } from '../../lib/apiContract';

type Timesheet = Schema<'TimesheetMonth'>;
type Rates = Schema<'TimesheetWithCost'>['rates'];

/** What the phone knows of the server's copy of a month, which edits are made on top of. */
export interface MonthBaseline extends TimesheetLimits {
  version: number;
  status: Timesheet['status'];
  rates: Rates;
}

function getRates(timesheet: Timesheet): Rates {
  return 'rates' in timesheet ? timesheet.rates : [];
}

export function createBaseline(timesheet: Timesheet): MonthBaseline {
  return { ...timesheet, rates: getRates(timesheet) };
}

/**
 * For a month that was never loaded. The year's limit and rate come from `cachedTimesheets`, newest
 * first. Version 0 makes the server refuse the draft if the month exists, so nothing is overwritten.
 */
export function estimateBaseline(
  month: DateRange,
  cachedTimesheets: readonly Timesheet[],
): MonthBaseline {
  const cachedUsages = cachedTimesheets.flatMap((timesheet) => timesheet.years);
  const cachedRates = cachedTimesheets.flatMap(getRates);
  return {
    version: 0,
    status: 'draft',
    entries: [],
    otherHoursByDate: {},
    years: listYears(month).map((year) => {
      const usage = cachedUsages.find((item) => item.year === year);
      return usage ? { ...usage, otherDays: usage.usedDays } : createYearLimit(FULL_TIME, year, 0);
    }),
    rates: cachedRates.filter((rate) => intersectRanges(rate, month)),
  };
}
