import { listYears, type DateRange } from '@consorta/domain/dateRange';
import { Fraction } from '@consorta/domain/fraction';
import { calculateDayEquivalents, DAYS_PER_YEAR } from '@consorta/domain/personnelCost';
import { createYearLimit, type YearLimit } from '@consorta/domain/timesheetRules';
import { calculateAnnualDayCap, convertHoursToDays } from '@consorta/domain/workingTime';
import { getYear } from '../../calendar';
import type { YearUsage } from '../personnel/yearUsage';
import type { TimesheetRow } from './queries';

/** Days at another employer count towards 215, so they first fill what the pro-rata cap leaves. */
function countOtherEmployerDays(timesheet: TimesheetRow, year: number): Fraction {
  const hours = timesheet.otherEmployerHoursByYear[year];
  if (hours === undefined) {
    return Fraction.ZERO;
  }
  const days = calculateDayEquivalents(hours);
  const dayCap = calculateAnnualDayCap(timesheet.personnel.workingTime, year);
  return days.subtract(Fraction.min(days, Fraction.from(DAYS_PER_YEAR).subtract(dayCap)));
}

/**
 * The day cap, and the days used outside `timesheet`, for each calendar year that it touches.
 * `usages` are its person's, and include its stored entries.
 */
export function createYearLimits(
  timesheet: TimesheetRow & DateRange,
  usages: readonly Pick<YearUsage, 'year' | 'usedDays'>[],
): YearLimit[] {
  const { workingTime } = timesheet.personnel;
  const years = listYears(timesheet);
  return usages
    .filter(({ year }) => years.includes(year))
    .map(({ year, usedDays }) => {
      const entries = timesheet.entries.filter(({ date }) => getYear(date) === year);
      const otherDays = usedDays
        .subtract(convertHoursToDays(workingTime, entries))
        .add(countOtherEmployerDays(timesheet, year));
      return createYearLimit(workingTime, year, otherDays);
    });
}
