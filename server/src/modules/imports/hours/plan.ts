import { Fraction } from '@consorta/domain/fraction';
import {
  HOURS_DECIMAL_PLACES,
  sumHours,
  type TimesheetEntry,
} from '@consorta/domain/timesheetRules';
import { isDeepStrictEqual } from 'node:util';
import { listGroups } from '../../../groupBy';
import type { TimesheetRecord } from '../../timesheets/records';
import type { ImportChange } from '../schemas';
import type { HoursRow } from './rows';

export interface DayPlan {
  date: string;
  rows: HoursRow[];
  entries: TimesheetEntry[];
  oldEntries: TimesheetEntry[];
  isChanged: boolean;
}

export interface MonthPlan {
  record: TimesheetRecord;
  /** Those that the file has hours for. */
  days: DayPlan[];
  /** Of the whole month, after the import. */
  entries: TimesheetEntry[];
}

/** In the order in which the database returns them. */
function sortEntries(entries: readonly TimesheetEntry[]): TimesheetEntry[] {
  return entries.toSorted((first, second) =>
    first.date + first.wpId < second.date + second.wpId ? -1 : 1,
  );
}

/** Rounds once per work package, so that three entries of 20 minutes make exactly one hour. */
function planDay(record: TimesheetRecord, rows: [HoursRow, ...HoursRow[]]): DayPlan {
  const { date } = rows[0];
  const entries = sortEntries(
    listGroups(rows, (row) => row.wpId).map((group) => ({
      date,
      wpId: group[0].wpId,
      hours: Fraction.sum(group.map((row) => row.hours)).toDecimalString(HOURS_DECIMAL_PLACES),
    })),
  );
  const oldEntries = record.entries.filter((entry) => entry.date === date);
  return { date, rows, entries, oldEntries, isChanged: !isDeepStrictEqual(entries, oldEntries) };
}

/** A day in `rows` replaces all of that day's hours in the timesheet. Other days stay. */
export function planMonth(record: TimesheetRecord, rows: readonly HoursRow[]): MonthPlan {
  const days = listGroups(rows, (row) => row.date).map((dayRows) => planDay(record, dayRows));
  const keptEntries = record.entries.filter(
    (entry) => !days.some((day) => day.date === entry.date),
  );
  return {
    record,
    days,
    entries: sortEntries([...keptEntries, ...days.flatMap((day) => day.entries)]),
  };
}

/** "WP1 4 h, WP2 3.5 h". */
function describeEntries(entries: readonly TimesheetEntry[], { workPackages }: TimesheetRecord) {
  return entries
    .map(({ wpId, hours }) => ({
      hours,
      number: workPackages.find(({ id }) => id === wpId)?.number ?? 0,
    }))
    .toSorted((first, second) => first.number - second.number)
    .map(({ number, hours }) => `WP${number} ${hours} h`)
    .join(', ');
}

export function listChanges({ record, days }: MonthPlan): ImportChange[] {
  return days.map(({ date, entries, oldEntries, isChanged }) => {
    const actionIfChanged = oldEntries.length > 0 ? 'replaced' : 'added';
    const action = isChanged ? actionIfChanged : 'unchanged';
    return {
      action,
      userId: record.userId,
      displayName: record.displayName,
      startDate: date,
      endDate: date,
      value: sumHours(entries).toDecimalString(HOURS_DECIMAL_PLACES),
      description: describeEntries(entries, record),
      replacedDescription: action === 'replaced' ? describeEntries(oldEntries, record) : null,
    };
  });
}
