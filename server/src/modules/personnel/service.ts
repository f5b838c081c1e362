import { containsDate, getYearRange } from '@consorta/domain/dateRange';
import { Fraction } from '@consorta/domain/fraction';
import { DAY_DECIMAL_PLACES } from '@consorta/domain/personnelCost';
import {
  isSplitRequired,
  listEntriesOfYear,
  proposeCostEntrySplit,
} from '@consorta/domain/personnelCostEntries';
import { calculateYearRate } from '@consorta/domain/personnelRates';
import { sumHours } from '@consorta/domain/timesheetRules';
import { calculateAnnualDayCap } from '@consorta/domain/workingTime';
import type { RequestContext } from '../../http/context';
import { NotFoundError } from '../../http/errors';
import { requireAdministrator, requireMember } from '../access/service';
import { replaceCostEntries } from './costEntryService';
import { loadHours } from './hours';
import * as queries from './queries';
import { loadPersonnelRecord, type PersonnelRecord } from './records';
import type {
  MemberRate,
  PersonKey,
  PersonnelRate,
  PersonnelRateInput,
  PersonnelYear,
  PersonYearKey,
} from './schemas';
import { loadYearUsage } from './yearUsage';

function toPersonnelRate(record: PersonnelRecord, year: number): PersonnelRate | null {
  const rate = calculateYearRate(record, year);
  return rate ? { orgId: record.orgId, userId: record.userId, year, ...rate } : null;
}

/** Pay is visible to the person and their organisation's administrators only. */
export function readPersonnelRecord(context: RequestContext, key: PersonKey) {
  if (key.userId === context.user.id) {
    requireMember(context, key.orgId);
  } else {
    requireAdministrator(context, key.orgId);
  }
  return loadPersonnelRecord(context.database, key);
}

/** Every active member, and the former members who have hours or costs in `year`. */
export async function listMemberRates(
  context: RequestContext,
  orgId: string,
  year: number,
): Promise<MemberRate[]> {
  requireAdministrator(context, orgId);
  const records = await queries.selectMemberRecords(context.database, orgId);
  const requests = records.map((record) => ({ record, period: getYearRange(year) }));
  return (await loadHours(context.database, requests))
    .map(({ record, hours }) => ({
      userId: record.userId,
      displayName: record.displayName,
      email: record.email,
      isActive: record.isActive,
      version: record.version,
      hours: sumHours(hours).toDecimalString(2),
      hasHoursWithoutRate: hours.some(
        ({ date }) => !record.costEntries.some((entry) => containsDate(entry, date)),
      ),
      dayCap: calculateAnnualDayCap(record.workingTime, year).toDecimalString(1),
      rate: toPersonnelRate(record, year),
    }))
    .filter(({ isActive, rate, hours }) => isActive || rate !== null || hours !== '0');
}

export async function getPersonnelRate(
  context: RequestContext,
  key: PersonYearKey,
): Promise<PersonnelRate> {
  const rate = toPersonnelRate(await readPersonnelRecord(context, key), key.year);
  if (!rate) {
    throw new NotFoundError('personnel rate');
  }
  return rate;
}

export async function setPersonnelRate(
  context: RequestContext,
  key: PersonYearKey,
  { annualCostEur, version }: PersonnelRateInput,
): Promise<PersonnelRate> {
  const entries = [{ ...getYearRange(key.year), costEur: annualCostEur }];
  await replaceCostEntries(context, key.orgId, [{ ...key, entries, version }]);
  return getPersonnelRate(context, key);
}

export async function deletePersonnelRate(
  context: RequestContext,
  key: PersonYearKey,
  version: number | undefined,
) {
  requireAdministrator(context, key.orgId);
  await getPersonnelRate(context, key);
  await replaceCostEntries(context, key.orgId, [{ ...key, entries: [], version }]);
}

export async function getPersonnelYear(
  context: RequestContext,
  key: PersonYearKey,
): Promise<PersonnelYear> {
  const { year } = key;
  const record = await readPersonnelRecord(context, key);
  const usages = await loadYearUsage(context.database, [{ record, year }]);
  const periods = await queries.selectPeriodsNeedingSplits(context.database, key);
  const costEntries = listEntriesOfYear(record.costEntries, year);
  return {
    ...key,
    ...record.workingTime,
    displayName: record.displayName,
    version: record.version,
    costEntries,
    outsideDays: record.outsideDaysByYear[year] ?? '0',
    dayCap: calculateAnnualDayCap(record.workingTime, year).toDecimalString(1),
    usedDays: Fraction.sum(usages.map(({ usedDays }) => usedDays)).toDecimalString(
      DAY_DECIMAL_PLACES,
    ),
    rate: toPersonnelRate(record, year),
    proposedSplits: costEntries.flatMap((entry) => {
      const period = periods.find((item) => isSplitRequired(entry, item));
      if (!period) {
        return [];
      }
      const { projectAcronym, periodIndex } = period;
      const proposedEntries = proposeCostEntrySplit(entry, period, record.workingTime);
      return { projectAcronym, periodIndex, entry, proposedEntries };
    }),
  };
}
