import { Fraction } from '@consorta/domain/fraction';
import { DAYS_PER_YEAR, HOURS_PER_DAY } from '@consorta/domain/personnelCost';
import { HOURS_DECIMAL_PLACES, type TimesheetLimits } from '@consorta/domain/timesheetRules';
import type { Schema } from '../../lib/apiContract';
import { getYear, type DateRange } from '../../lib/calendar';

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
  const years = [...new Set([getYear(month.startDate), getYear(month.endDate)])];
  const cachedUsages = cachedTimesheets.flatMap((timesheet) => timesheet.years);
  const cachedRates = cachedTimesheets.flatMap(getRates);
  return {
    version: 0,
    status: 'draft',
    entries: [],
    otherHoursByDate: {},
    years: years.map((year) => {
      const usage = cachedUsages.find((item) => item.year === year);
      const otherHours = Fraction.from(usage?.usedDays ?? 0).multiply(HOURS_PER_DAY);
      return {
        year,
        dayCap: usage?.dayCap ?? String(DAYS_PER_YEAR),
        otherHours: otherHours.toDecimalString(HOURS_DECIMAL_PLACES),
      };
    }),
    rates: years.flatMap((year) => cachedRates.find((rate) => rate.year === year) ?? []),
  };
}
