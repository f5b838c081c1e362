import {
  getYearRange,
  intersectRanges,
  listYears,
  sortRanges,
  type DateRange,
} from '@consorta/domain/dateRange';
import { Fraction } from '@consorta/domain/fraction';
import { HOURS_PER_DAY } from '@consorta/domain/personnelCost';
import { RATIO_DECIMAL_PLACES } from '@consorta/domain/ratio';
import { listEmploymentsInRange, type WorkingTime } from '@consorta/domain/workingTime';
import { isDeepStrictEqual } from 'node:util';
import type { RequestContext } from '../../http/context';
import { assertRecordVersion, lockPersonnelRecords, recordChanges } from './changes';
import * as queries from './queries';
import { loadPersonnelRecord, pickRecord, type PersonnelRecord } from './records';
import type {
  Employment,
  Employments,
  EmploymentsInput,
  OutsideDaysInput,
  PersonKey,
  PersonYearKey,
} from './schemas';
import { readPersonnelRecord } from './service';

/** Every date that a request can name. */
const SUPPORTED_DATES = { startDate: '2000-01-01', endDate: '2099-12-31' };

function toEmployments({ workingTime, version }: PersonnelRecord): Employments {
  return { items: workingTime.employments, parentalLeaves: workingTime.parentalLeaves, version };
}

/** The employment as a read returns it. */
function normaliseEmployment(input: EmploymentsInput['items'][number]): Employment {
  const toCanonical = (value: string | number) =>
    Fraction.from(value).toDecimalString(RATIO_DECIMAL_PLACES);
  return {
    startDate: input.startDate,
    endDate: input.endDate ?? null,
    workingTimeFactor: toCanonical(input.workingTimeFactor),
    hoursPerDay: toCanonical(input.hoursPerDay ?? HOURS_PER_DAY),
  };
}

/** Whole years, because a change on any date alters the year's cap and divisor. */
function listChangedYears(oldValues: WorkingTime, newValues: WorkingTime): DateRange[] {
  const clipToYear = (workingTime: WorkingTime, year: DateRange) => [
    listEmploymentsInRange(workingTime, year),
    workingTime.parentalLeaves.flatMap((leave) => intersectRanges(leave, year) ?? []),
  ];
  return listYears(SUPPORTED_DATES)
    .map(getYearRange)
    .filter((year) => !isDeepStrictEqual(clipToYear(oldValues, year), clipToYear(newValues, year)));
}

async function lockRecord(context: RequestContext, { orgId, userId }: PersonKey) {
  return pickRecord(await lockPersonnelRecords(context, orgId, [userId]), userId);
}

export async function getEmployments(
  context: RequestContext,
  key: PersonKey,
): Promise<Employments> {
  return toEmployments(await readPersonnelRecord(context, key));
}

export async function setEmployments(
  context: RequestContext,
  key: PersonKey,
  input: EmploymentsInput,
): Promise<Employments> {
  const record = await lockRecord(context, key);
  assertRecordVersion(record, input.version);
  const oldValues = record.workingTime;
  const newValues = {
    employments: sortRanges(input.items).map(normaliseEmployment),
    parentalLeaves: sortRanges(input.parentalLeaves ?? oldValues.parentalLeaves),
  };
  if (isDeepStrictEqual(oldValues, newValues)) {
    return toEmployments(record);
  }

  const { orgId, userId } = key;
  await queries.replaceWorkingTime(context.database, key, newValues);
  const entityId = `${orgId}/${userId}`;
  const event = { entityType: 'employment', entityId, action: 'updated', oldValues, newValues };
  const change = { userId, changedRanges: listChangedYears(oldValues, newValues), event };
  await recordChanges(context, orgId, [change], 'A contract or a parental leave was changed.');
  return toEmployments(await loadPersonnelRecord(context.database, key));
}

export async function setOutsideDays(
  context: RequestContext,
  key: PersonYearKey,
  { days, version }: OutsideDaysInput,
): Promise<void> {
  const { orgId, userId, year } = key;
  const record = await lockRecord(context, key);
  assertRecordVersion(record, version);
  const oldDays = record.outsideDaysByYear[year] ?? '0';
  if (Fraction.from(days).isEqualTo(oldDays)) {
    return;
  }
  await queries.upsertOutsideDays(context.database, key, days);
  const event = {
    entityType: 'outsideDays',
    entityId: `${orgId}/${userId}/${year}`,
    action: 'updated',
    oldValues: { days: oldDays },
    newValues: { days },
  };
  const change = { userId, changedRanges: [getYearRange(year)], event };
  await recordChanges(context, orgId, [change], `Days on other EU grants in ${year} were changed.`);
}
