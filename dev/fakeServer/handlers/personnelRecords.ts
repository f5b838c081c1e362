import { getYearRange } from '@consorta/domain/dateRange';
import { HOURS_PER_DAY } from '@consorta/domain/personnelCost';
import { listEntriesOfYear } from '@consorta/domain/personnelCostEntries';
import { calculateYearRate } from '@consorta/domain/personnelRates';
import { calculateAnnualDayCap } from '@consorta/domain/workingTime';
import type { Schema } from '../../../src/lib/apiContract';
import { Collection } from '../collection';
import { assertVersion, defineHandler, FakeNotFoundError } from '../handler';
import { users } from './accounts';

type PersonnelYear = Schema<'PersonnelYear'>;
type PersonYearKey = Partial<Record<'userId' | 'year', string>>;

interface PersonnelRecord extends Pick<
  PersonnelYear,
  'version' | 'costEntries' | 'proposedSplits'
> {
  workingTime: Pick<PersonnelYear, 'employments' | 'parentalLeaves'>;
  outsideDaysByYear: Record<string, string>;
}

const RATE_PATH = '/organisations/{orgId}/personnel-rates/{userId}/{year}';
const YEAR_PATH = '/organisations/{orgId}/personnel-years/{userId}/{year}';
const EMPLOYMENTS_PATH = '/organisations/{orgId}/employments/{userId}';

/** By user ID. */
const records = new Collection<PersonnelRecord>();

export function getPersonnelRecord(userId = ''): PersonnelRecord {
  return (
    records.get(userId) ?? {
      version: 0,
      workingTime: { employments: [], parentalLeaves: [] },
      costEntries: [],
      proposedSplits: [],
      outsideDaysByYear: {},
    }
  );
}

export function updatePersonnelRecord(
  userId: string | undefined,
  changes: Partial<PersonnelRecord>,
) {
  const record = getPersonnelRecord(userId);
  const { id } = users.requireItem(userId);
  return records.saveItem(id, { ...record, version: record.version + 1, ...changes });
}

function readPersonnelYear(key: PersonYearKey): PersonnelYear {
  const user = users.requireItem(key.userId);
  const record = getPersonnelRecord(user.id);
  const identity = { orgId: user.orgId ?? '', userId: user.id, year: Number(key.year) };
  const rate = calculateYearRate(record, identity.year);
  const outsideDays = record.outsideDaysByYear[identity.year] ?? '0';
  return {
    ...identity,
    ...record.workingTime,
    displayName: user.displayName,
    version: record.version,
    costEntries: listEntriesOfYear(record.costEntries, identity.year),
    proposedSplits: record.proposedSplits,
    outsideDays,
    usedDays: outsideDays,
    dayCap: calculateAnnualDayCap(record.workingTime, identity.year).toDecimalString(1),
    rate: rate ? { ...identity, ...rate } : null,
  };
}

function saveCostEntries(key: PersonYearKey, entries: PersonnelRecord['costEntries']) {
  const { costEntries } = getPersonnelRecord(key.userId);
  const otherEntries = costEntries.filter(({ startDate }) => !startDate.startsWith(`${key.year}`));
  updatePersonnelRecord(key.userId, {
    costEntries: [...otherEntries, ...entries],
    proposedSplits: [],
  });
  return readPersonnelYear(key);
}

export function savePersonnelRate(person: Schema<'User'>, year: number, costEur: string) {
  const key = { userId: person.id, year: String(year) };
  const { rate } = saveCostEntries(key, [{ ...getYearRange(year), costEur }]);
  if (!rate) {
    throw new Error(`The saved cost gave no rate: year=${year}`);
  }
  return rate;
}

function assertRecordVersion({ userId }: PersonYearKey, requestVersion: number | undefined) {
  const record = getPersonnelRecord(userId);
  assertVersion(record, requestVersion ?? record.version);
}

export const personnelRecordHandlers = [
  defineHandler('get', '/organisations/{orgId}/personnel-rates', ({ params }) => ({
    items: users
      .listItems()
      .filter((user) => user.orgId === params.orgId)
      .map(({ id, email }) => {
        const { userId, displayName, version, dayCap, rate } = readPersonnelYear({
          ...params,
          userId: id,
        });
        return {
          userId,
          displayName,
          email,
          version,
          dayCap,
          rate,
          isActive: true,
          hours: '0',
          hasHoursWithoutRate: false,
        };
      }),
  })),
  defineHandler('get', RATE_PATH, ({ params }) => {
    const { rate } = readPersonnelYear(params);
    if (!rate) {
      throw new FakeNotFoundError();
    }
    return rate;
  }),
  defineHandler('put', RATE_PATH, ({ params, body }) => {
    assertRecordVersion(params, body.version);
    return savePersonnelRate(
      users.requireItem(params.userId),
      Number(params.year),
      body.annualCostEur,
    );
  }),
  defineHandler('delete', RATE_PATH, ({ params }) => {
    assertRecordVersion(params, Number(params.version));
    saveCostEntries(params, []);
  }),
  defineHandler('get', YEAR_PATH, ({ params }) => readPersonnelYear(params)),
  defineHandler('put', `${YEAR_PATH}/cost-entries`, ({ params, body }) => {
    assertRecordVersion(params, body.version);
    return saveCostEntries(params, body.items);
  }),
  defineHandler('put', `${YEAR_PATH}/outside-days`, ({ params, body }) => {
    assertRecordVersion(params, body.version);
    const { outsideDaysByYear } = getPersonnelRecord(params.userId);
    updatePersonnelRecord(params.userId, {
      outsideDaysByYear: { ...outsideDaysByYear, [`${params.year}`]: body.days },
    });
    return readPersonnelYear(params);
  }),
  defineHandler('get', EMPLOYMENTS_PATH, ({ params }) => {
    const { workingTime, version } = getPersonnelRecord(params.userId);
    return { items: workingTime.employments, parentalLeaves: workingTime.parentalLeaves, version };
  }),
  defineHandler('put', EMPLOYMENTS_PATH, ({ params, body }) => {
    assertRecordVersion(params, body.version);
    const items = body.items.map((item) => ({
      ...item,
      endDate: item.endDate ?? null,
      hoursPerDay: item.hoursPerDay ?? String(HOURS_PER_DAY),
    }));
    const { parentalLeaves = getPersonnelRecord(params.userId).workingTime.parentalLeaves } = body;
    const { version } = updatePersonnelRecord(params.userId, {
      workingTime: { employments: items, parentalLeaves },
    });
    return { items, parentalLeaves, version };
  }),
];
