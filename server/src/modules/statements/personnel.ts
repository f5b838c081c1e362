import { intersectRanges } from '@consorta/domain/dateRange';
import { Fraction } from '@consorta/domain/fraction';
import { DAY_DECIMAL_PLACES } from '@consorta/domain/personnelCost';
import { sumCostsInPeriod } from '@consorta/domain/personnelCostEntries';
import type { PersonnelClaimLine } from '@consorta/domain/personnelCostMethods';
import { calculatePersonMonths } from '@consorta/domain/statementFigures';
import { sumHours } from '@consorta/domain/timesheetRules';
import {
  convertHoursToDays,
  getHoursPerDay,
  listWorkedRanges,
  type DatedHours,
} from '@consorta/domain/workingTime';
import { getYear } from '../../calendar';
import { groupBy } from '../../groupBy';
import type { PersonCost } from '../personnel/periodCosts';
import type { PersonnelCalculation, PersonnelRow } from './personnelSchemas';
import type { UnapprovedItems } from './schemas';

export interface PersonnelLine {
  /** Unrounded, one for each row that has a rate. */
  amounts: Fraction[];
  personMonths: string;
  workPackageDays: Map<string, Fraction>;
  buildRows(): PersonnelRow[];
}

function toCalculation(
  { method, workingTime }: PersonCost,
  line: PersonnelClaimLine,
): PersonnelCalculation {
  const hoursByDayLength = groupBy(line.coveredHours, ({ date }) =>
    getHoursPerDay(workingTime, date),
  );
  return {
    method,
    startDate: line.startDate,
    endDate: line.endDate,
    costEntries: line.costEntries.map((entry) => ({
      ...entry,
      countedEur:
        method === 'annual'
          ? entry.costEur
          : sumCostsInPeriod([entry], line, workingTime).toFixed(2),
    })),
    costsEur: line.costsEur.toFixed(2),
    workingTime: line.divisorRanges
      .flatMap((range) => listWorkedRanges(workingTime, range))
      .map((range) => ({ ...range, months: range.months.toDecimalString(DAY_DECIMAL_PLACES) })),
    parentalLeaves: workingTime.parentalLeaves.flatMap((leave) =>
      line.divisorRanges.flatMap((range) => intersectRanges(leave, range) ?? []),
    ),
    divisorDays: line.divisorDays.toDecimalString(1),
    dayLengths: [...hoursByDayLength].map(([hoursPerDay, hours]) => ({
      hoursPerDay,
      hours: sumHours(hours).toDecimalString(2),
    })),
    claimedDays: line.claimedDays.toDecimalString(DAY_DECIMAL_PLACES),
  };
}

function describeHours(
  { userId, displayName, workingTime }: PersonCost,
  hours: readonly DatedHours[],
) {
  return {
    userId,
    displayName,
    hours: sumHours(hours).toDecimalString(2),
    dayEquivalents: convertHoursToDays(workingTime, hours).toDecimalString(DAY_DECIMAL_PLACES),
  };
}

function listRatedRows(person: PersonCost): PersonnelRow[] {
  return person.claim.lines.map((line) => ({
    ...describeHours(person, line.coveredHours),
    year: getYear(line.startDate),
    dailyRateEur: line.dailyRateEur.toFixed(2),
    amountEur: line.resultEur.toFixed(2),
    calculation: toCalculation(person, line),
    uncoveredReason: null,
  }));
}

function listUncoveredRows(person: PersonCost): PersonnelRow[] {
  return [...groupBy(person.claim.uncoveredHours, ({ date }) => getYear(date))].flatMap(
    ([year, yearHours]) =>
      [...groupBy(yearHours, ({ reason }) => reason)].map(([uncoveredReason, hours]) => ({
        ...describeHours(person, hours),
        year,
        dailyRateEur: null,
        amountEur: null,
        calculation: null,
        uncoveredReason,
      })),
  );
}

/** Line A. */
export function calculatePersonnelLine(people: readonly PersonCost[]): PersonnelLine {
  const workPackageDays = new Map<string, Fraction>();
  for (const { workPackageId, days } of people.flatMap((person) => person.workPackages)) {
    workPackageDays.set(workPackageId, days.add(workPackageDays.get(workPackageId) ?? 0));
  }
  return {
    amounts: people.flatMap(({ claim }) => claim.lines.map((line) => line.resultEur)),
    personMonths: calculatePersonMonths(Fraction.sum([...workPackageDays.values()])).toFixed(2),
    workPackageDays,
    buildRows: () =>
      people.flatMap((person) => [...listRatedRows(person), ...listUncoveredRows(person)]),
  };
}

export function summariseUnapprovedTimesheets(
  people: readonly PersonCost[],
): UnapprovedItems['timesheets'] {
  const items = people.map((person) => person.unapproved);
  return {
    count: items.flatMap((item) => item.timesheetIds).length,
    hours: Fraction.sum(items.map((item) => item.hours)).toDecimalString(2),
    valueEur: Fraction.sum(items.map((item) => item.valueEur)).toFixed(2),
    hoursWithoutRate: Fraction.sum(items.map((item) => item.hoursWithoutRate)).toDecimalString(2),
  };
}
