import {
  getYearRange,
  intersectRanges,
  listCoveredRanges,
  listYears,
  splitRange,
  type DateRange,
} from './dateRange';
import { calculateDailyRate } from './personnelCost';
import {
  findUncoveredReason,
  listRateBases,
  type PersonnelCostMethod,
  type RateInput,
} from './personnelCostMethods';
import { calculateTimesheetCost, type TimesheetEntry, type TimesheetRate } from './timesheetRules';
import { getHoursPerDay, listEmploymentsInRange } from './workingTime';

/** Prorated costs are not whole cents. */
const COST_DECIMAL_PLACES = 10;

/**
 * Cuts `period` wherever the calendar year or the employment changes, or cost entries begin or
 * cease. All dates of one part are valued alike, so its hours can be summed before the calculation.
 */
export function listUniformRanges({ period, workingTime, costEntries }: RateInput): DateRange[] {
  const boundaryRanges = [
    ...listYears(period).map(getYearRange),
    ...listEmploymentsInRange(workingTime, period),
    ...listCoveredRanges(
      period,
      costEntries.filter((entry) => intersectRanges(entry, period)),
    ),
  ];
  return boundaryRanges.reduce<DateRange[]>(
    (parts, boundaryRange) => parts.flatMap((part) => splitRange(part, boundaryRange)),
    [period],
  );
}

/** The rates at which the period's statement values hours. Dates without one are left out. */
function listTimesheetRates(method: PersonnelCostMethod, input: RateInput): TimesheetRate[] {
  return listRateBases(method, input).flatMap((basis) =>
    listUniformRanges({ ...input, period: basis })
      .filter(({ startDate }) => !findUncoveredReason(input, basis, startDate))
      .map(({ startDate, endDate }) => ({
        startDate,
        endDate,
        costsEur: basis.costsEur.toDecimalString(COST_DECIMAL_PLACES),
        divisorDays: basis.divisorDays.toDecimalString(1),
        hoursPerDay: getHoursPerDay(input.workingTime, startDate),
      })),
  );
}

export function calculateTimesheetPay(
  month: DateRange & { entries: readonly TimesheetEntry[] },
  method: PersonnelCostMethod,
  input: RateInput,
) {
  const rates = listTimesheetRates(method, input).filter((rate) => intersectRanges(rate, month));
  const [firstRate] = rates;
  return {
    rates,
    dailyRateEur: firstRate
      ? calculateDailyRate(firstRate.costsEur, firstRate.divisorDays).toFixed(2)
      : null,
    personnelCostEur: calculateTimesheetCost(month.entries, rates)?.toFixed(2) ?? null,
  };
}

/** All of the year's cost entries under the annual method. Undefined when it has none. */
export function calculateYearRate(records: Omit<RateInput, 'period'>, year: number) {
  const [basis] = listRateBases('annual', { ...records, period: getYearRange(year) });
  if (!basis || basis.costEntries.length === 0) {
    return undefined;
  }
  const { costsEur, divisorDays, costEntries } = basis;
  return {
    annualCostEur: costsEur.toFixed(2),
    divisorDays: divisorDays.toDecimalString(1),
    dailyRateEur: divisorDays.isZero()
      ? null
      : calculateDailyRate(costsEur, divisorDays).toFixed(2),
    isSingleFigure: costEntries.some(
      ({ startDate, endDate }) => startDate === basis.startDate && endDate === basis.endDate,
    ),
  };
}
