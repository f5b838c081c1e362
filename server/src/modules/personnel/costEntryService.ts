import { getYearRange, sortRanges } from '@consorta/domain/dateRange';
import { validateDateOrder, validateNoOverlap } from '@consorta/domain/employmentRules';
import { Fraction } from '@consorta/domain/fraction';
import { validateAnnualCost } from '@consorta/domain/personnelCost';
import {
  listEntriesOfYear,
  sumCosts,
  type PersonnelCostEntry,
} from '@consorta/domain/personnelCostEntries';
import { isDeepStrictEqual } from 'node:util';
import type { RequestContext } from '../../http/context';
import { RuleError } from '../../http/errors';
import { assertRecordVersion, lockPersonnelRecords, recordChanges } from './changes';
import * as queries from './queries';
import { pickRecord, type PersonnelRecord } from './records';

/** All of one person's cost entries in one calendar year. */
export interface YearEntries {
  userId: string;
  year: number;
  entries: readonly PersonnelCostEntry[];
  /** Of the person's record, when the caller has read it. */
  version?: number;
}

function assertValidEntries({ year, entries }: YearEntries): void {
  const { startDate, endDate } = getYearRange(year);
  const isInYear = entries.every(
    (entry) => entry.startDate >= startDate && entry.endDate <= endDate,
  );
  const message =
    entries.map(validateDateOrder).find(Boolean) ??
    (isInYear ? undefined : `Choose dates in ${year}.`) ??
    validateNoOverlap(entries, 'cost entries') ??
    validateAnnualCost(sumCosts(entries).toFixed(2));
  if (message) {
    throw new RuleError('INVALID_COST_ENTRIES', message, 'items');
  }
}

/** The entries as a read returns them. */
function normaliseEntries(entries: readonly PersonnelCostEntry[]): PersonnelCostEntry[] {
  return sortRanges(entries).map(({ startDate, endDate, costEur }) => ({
    startDate,
    endDate,
    costEur: Fraction.from(costEur).toFixed(2),
  }));
}

function subtractEntries(entries: PersonnelCostEntry[], removedEntries: PersonnelCostEntry[]) {
  return entries.filter((entry) => !removedEntries.some((item) => isDeepStrictEqual(item, entry)));
}

function toAuditValues(costEntries: PersonnelCostEntry[]) {
  return costEntries.length > 0
    ? { annualCostEur: sumCosts(costEntries).toFixed(2), costEntries }
    : undefined;
}

function describeChange(record: PersonnelRecord, { userId, year, ...input }: YearEntries) {
  const entries = normaliseEntries(input.entries);
  const oldEntries = listEntriesOfYear(record.costEntries, year);
  const actionOnExisting = entries.length > 0 ? 'updated' : 'deleted';
  return {
    userId,
    year,
    entries,
    changedRanges: [
      ...subtractEntries(entries, oldEntries),
      ...subtractEntries(oldEntries, entries),
    ],
    event: {
      entityType: 'personnelRate',
      entityId: `${record.orgId}/${userId}/${year}`,
      action: oldEntries.length > 0 ? actionOnExisting : 'created',
      oldValues: toAuditValues(oldEntries),
      newValues: toAuditValues(entries),
    },
  };
}

/**
 * Authorises, locks, validates, writes, audits and invalidates, in the same number of queries for
 * any number of people. `personYears` holds each pair of person and year at most once. A caller
 * that merges with the stored entries reads them with `lockPersonnelRecords` first.
 */
export async function replaceCostEntries(
  context: RequestContext,
  orgId: string,
  personYears: readonly YearEntries[],
): Promise<void> {
  const userIds = [...new Set(personYears.map(({ userId }) => userId))];
  const records = await lockPersonnelRecords(context, orgId, userIds);
  const changes = personYears
    .map((personYear) => {
      const record = pickRecord(records, personYear.userId);
      assertRecordVersion(record, personYear.version);
      assertValidEntries(personYear);
      return describeChange(record, personYear);
    })
    .filter(({ changedRanges }) => changedRanges.length > 0);
  if (changes.length === 0) {
    return;
  }
  await queries.replaceCostEntries(context.database, orgId, changes);
  const years = [...new Set(changes.map(({ year }) => year))].join(', ');
  await recordChanges(context, orgId, changes, `A personnel rate for ${years} was changed.`);
}
