import { Fraction } from '@consorta/domain/fraction';
import { formatCount, formatEuros, formatQuantity } from '@consorta/domain/numberFormat';
import type { UncoveredHours } from '@consorta/domain/personnelCostMethods';
import { sumHours } from '@consorta/domain/timesheetRules';
import { formatDateRange, getYear } from '../../calendar';
import { groupBy } from '../../groupBy';
import type { PersonCost } from '../personnel/periodCosts';
import { failOnItems, formatNames } from './failedCheck';
import type { Finding } from './schemas';

const UNCOVERED_DESCRIPTIONS: Record<UncoveredHours['reason'], string> = {
  noCostEntry: 'but no personnel costs',
  noEmployment: 'outside their employment',
  noDeclarableDays: 'but no working time',
};

function toFinding({ userId, displayName }: PersonCost, year: number, detail: string): Finding {
  return { title: displayName, detail, target: { type: 'personCosts', userId, year } };
}

function formatPeopleSubject(people: readonly PersonCost[]): string {
  return formatCount(people.length, 'person is', 'people are');
}

function listUncoveredFindings(person: PersonCost): Finding[] {
  const hoursByYear = groupBy(person.claim.uncoveredHours, ({ date }) => getYear(date));
  return [...hoursByYear].flatMap(([year, yearHours]) =>
    [...groupBy(yearHours, ({ reason }) => reason)].map(([reason, hours]) => {
      const detail = `${formatQuantity(sumHours(hours))} h approved in ${year}, ${UNCOVERED_DESCRIPTIONS[reason]}`;
      return toFinding(person, year, detail);
    }),
  );
}

export function checkUncoveredHours(allPeople: readonly PersonCost[]) {
  const people = allPeople.filter(({ claim }) => claim.uncoveredHours.length > 0);
  return failOnItems('uncoveredHours', people, () => {
    const hours = sumHours(people.flatMap(({ claim }) => claim.uncoveredHours));
    return {
      title: 'Approved hours have no rate',
      summary: `${formatQuantity(hours)} h of ${formatNames(people)}`,
      findings: people.flatMap(listUncoveredFindings),
    };
  });
}

export function checkEntriesToSplit(people: readonly PersonCost[]) {
  const items = people.flatMap((person) =>
    person.claim.entriesToSplit.map(({ entry }) => ({ person, ...entry })),
  );
  return failOnItems('costEntryToSplit', items, () => ({
    title: `${formatCount(items.length, 'cost entry', 'cost entries')} must be split`,
    summary: formatNames(items.map(({ person }) => person)),
    findings: items.map(({ person, startDate, endDate, costEur }) =>
      toFinding(
        person,
        getYear(startDate),
        `${formatEuros(costEur)} for ${formatDateRange({ startDate, endDate })} is partly outside the period`,
      ),
    ),
  }));
}

export function checkAnnualCaps(allPeople: readonly PersonCost[]) {
  const people = allPeople.filter(({ yearsAboveCap }) => yearsAboveCap.length > 0);
  return failOnItems('annualCapExceeded', people, () => {
    const years = people.flatMap((person) =>
      person.yearsAboveCap.map((usage) => ({ person, ...usage })),
    );
    const excess = Fraction.sum(years.map(({ usedDays, dayCap }) => usedDays.subtract(dayCap)));
    return {
      title: `${formatPeopleSubject(people)} above their annual cap`,
      summary: `${formatNames(people)}, ${formatQuantity(excess)} days too many`,
      findings: years.map(({ person, year, usedDays, dayCap }) =>
        toFinding(
          person,
          year,
          `${formatQuantity(usedDays)} days in ${year} on all EU grants, and the cap is ${formatQuantity(dayCap)}`,
        ),
      ),
    };
  });
}

export function checkPeriodDays(allPeople: readonly PersonCost[]) {
  const people = allPeople.filter((item) => item.workedDays.isGreaterThan(item.maxDeclarableDays));
  return failOnItems('periodDaysExceeded', people, () => {
    const excess = Fraction.sum(
      people.map((person) => person.workedDays.subtract(person.maxDeclarableDays)),
    );
    return {
      title: `${formatPeopleSubject(people)} above the period’s maximum days`,
      summary: `${formatNames(people)}, ${formatQuantity(excess)} days too many`,
      findings: people.map(({ displayName, workedDays, maxDeclarableDays }) => ({
        title: displayName,
        detail: `${formatQuantity(workedDays)} days approved, and the maximum is ${formatQuantity(maxDeclarableDays)}`,
        target: { type: 'timesheets' },
      })),
    };
  });
}
