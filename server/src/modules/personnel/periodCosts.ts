import { listYears, sortRanges, type DateRange } from '@consorta/domain/dateRange';
import { Fraction } from '@consorta/domain/fraction';
import {
  calculatePersonnelClaim,
  type PersonnelClaim,
  type PersonnelCostMethod,
} from '@consorta/domain/personnelCostMethods';
import { sumHours } from '@consorta/domain/timesheetRules';
import {
  calculateAnnualDayCap,
  calculateMaxDeclarableDays,
  convertHoursToDays,
} from '@consorta/domain/workingTime';
import { getYear } from '../../calendar';
import { queryRows, type Queryable } from '../../database/query';
import { groupBy } from '../../groupBy';
import { loadHours, type HoursTotal } from './hours';
import { buildCostEntriesSql, buildRecordColumns, type PersonnelRecord } from './records';
import { loadYearUsage, type YearUsage } from './yearUsage';

interface PersonHours {
  record: PersonnelRecord & { method: PersonnelCostMethod };
  period: DateRange;
  hours: HoursTotal[];
}

/** One person in one project and period. No figure is rounded, and it contains pay. */
export interface PersonCost extends PersonnelRecord {
  method: PersonnelCostMethod;
  /** Of the approved hours. */
  claim: PersonnelClaim;
  /** Of the approved hours, whether or not they have a rate. */
  workedDays: Fraction;
  /** The period's maximum. `workedDays` above it is a warning. */
  maxDeclarableDays: Fraction;
  /** These add up to `claim.totalEur`, and to the claimed days plus any days without a rate. */
  workPackages: { workPackageId: string; days: Fraction; costEur: Fraction }[];
  unapproved: {
    timesheetIds: string[];
    hours: Fraction;
    hoursWithoutRate: Fraction;
    /** What approving them would add to the claim. */
    valueEur: Fraction;
  };
  /** Among the years with approved hours here. These block "ready". */
  yearsAboveCap: { year: number; usedDays: Fraction; dayCap: Fraction }[];
}

/**
 * An item for each of `periods` and each person of `orgIds` who has hours in it, by name. A record
 * lacks the cost entries before and after `periods`.
 */
export async function loadPeriodHours(
  database: Queryable,
  projectId: string,
  periods: readonly DateRange[],
  orgIds: readonly string[],
): Promise<PersonHours[]> {
  const sortedPeriods = sortRanges(periods);
  const records = await queryRows<PersonHours['record']>(
    database,
    `SELECT ${buildRecordColumns(buildCostEntriesSql('$3', '$4'))}, partners.personnel_cost_method AS method
     FROM partners JOIN personnel_records records USING (org_id)
     WHERE partners.project_id = $1 AND org_id = ANY($2) AND EXISTS (
       SELECT FROM timesheets
       WHERE (project_id, org_id, user_id) = ($1, records.org_id, records.user_id)
         AND start_date BETWEEN $3 AND $4
     )
     ORDER BY lower(records.display_name), records.user_id`,
    [projectId, orgIds, sortedPeriods.at(0)?.startDate, sortedPeriods.at(-1)?.endDate],
  );
  const requests = periods.flatMap((period) => records.map((record) => ({ record, period })));
  const people = await loadHours(database, requests, projectId);
  return people.filter(({ hours }) => hours.length > 0);
}

export function calculateApprovedClaim(
  { record, period, hours }: PersonHours,
  method = record.method,
): PersonnelClaim {
  const approvedHours = hours.filter((total) => total.isApproved);
  return calculatePersonnelClaim(method, { ...record, period, approvedHours });
}

/** A line's claimed days are shared in proportion to the days worked. */
function listWorkPackageCosts({ record, hours }: PersonHours, { lines }: PersonnelClaim) {
  const shares = hours
    .filter((total) => total.isApproved)
    .map((total) => {
      const line = lines.find(({ coveredHours }) =>
        coveredHours.some(({ date }) => date === total.date),
      );
      const workedDays = convertHoursToDays(record.workingTime, [total]);
      const days = line
        ? workedDays.multiply(line.claimedDays).divide(line.workedDays)
        : workedDays;
      return { ...total, days, costEur: days.multiply(line?.dailyRateEur ?? 0) };
    });
  return [...groupBy(shares, (share) => share.workPackageId)].map(([workPackageId, items]) => ({
    workPackageId,
    days: Fraction.sum(items.map((item) => item.days)),
    costEur: Fraction.sum(items.map((item) => item.costEur)),
  }));
}

function summariseUnapproved({ record, period, hours }: PersonHours, claim: PersonnelClaim) {
  const totals = hours.filter((total) => !total.isApproved);
  const fullClaim =
    totals.length > 0
      ? calculatePersonnelClaim(record.method, { ...record, period, approvedHours: hours })
      : claim;
  return {
    timesheetIds: [...new Set(totals.flatMap((total) => total.unapprovedTimesheetIds))],
    hours: sumHours(totals),
    hoursWithoutRate: sumHours(fullClaim.uncoveredHours).subtract(sumHours(claim.uncoveredHours)),
    valueEur: fullClaim.totalEur.subtract(claim.totalEur),
  };
}

function calculatePersonCost(person: PersonHours, usages: readonly YearUsage[]): PersonCost {
  const { record, period } = person;
  const claim = calculateApprovedClaim(person);
  const approvedHours = person.hours.filter((total) => total.isApproved);
  return {
    ...record,
    claim,
    workedDays: convertHoursToDays(record.workingTime, approvedHours),
    maxDeclarableDays: calculateMaxDeclarableDays(record.workingTime, [period]),
    workPackages: listWorkPackageCosts(person, claim),
    unapproved: summariseUnapproved(person, claim),
    yearsAboveCap: usages
      .filter(({ orgId }) => orgId === record.orgId)
      .map(({ year, usedDays }) => ({
        year,
        usedDays,
        dayCap: calculateAnnualDayCap(record.workingTime, year),
      }))
      .filter(({ usedDays, dayCap }) => usedDays.isGreaterThan(dayCap)),
  };
}

/** From today's records, in three queries for any number of partners. */
export async function loadPersonnelCosts(
  database: Queryable,
  period: DateRange & { projectId: string },
  orgIds: readonly string[],
): Promise<PersonCost[]> {
  const people = await loadPeriodHours(database, period.projectId, [period], orgIds);
  const personYears = people.flatMap(({ record, hours }) =>
    listYears(period)
      .filter((year) => hours.some(({ date, isApproved }) => isApproved && getYear(date) === year))
      .map((year) => ({ record, year })),
  );
  const usages = groupBy(await loadYearUsage(database, personYears), ({ userId }) => userId);
  return people.map((person) =>
    calculatePersonCost(person, usages.get(person.record.userId) ?? []),
  );
}
