import { intersectRanges, subtractRanges, type DateRange } from '@consorta/domain/dateRange';
import { formatEuros } from '@consorta/domain/numberFormat';
import { validateAnnualCost } from '@consorta/domain/personnelCost';
import {
  listEntriesOfYear,
  sumCosts,
  type PersonnelCostEntry,
} from '@consorta/domain/personnelCostEntries';
import { formatCalendarDate, getYear } from '../../../calendar';
import type { YearEntries } from '../../personnel/costEntryService';
import type { PersonnelRecord } from '../../personnel/records';
import type { Table } from '../reading/table';
import type { ImportChange } from '../schemas';
import { PERIOD_FIELDS, type PayrollRow } from './rows';

export interface YearPlan extends YearEntries {
  changes: ImportChange[];
  /** True when a replaced entry has dates that the file gives no cost for. */
  losesCoverage: boolean;
}

function isCovered(range: DateRange, coveringRanges: readonly DateRange[]): boolean {
  return subtractRanges(range, coveringRanges).length === 0;
}

/** Also true where the stored cost was split afterwards, at a reporting period's boundary. */
function isStored(entry: PersonnelCostEntry, overlapping: readonly PersonnelCostEntry[]): boolean {
  return (
    isCovered(entry, overlapping) &&
    overlapping.every((stored) => isCovered(stored, [entry])) &&
    sumCosts(overlapping).isEqualTo(entry.costEur)
  );
}

/** Names the dates only where they differ from those of `newEntry`. */
function describeReplaced(newEntry: DateRange, entries: readonly PersonnelCostEntry[]) {
  const [first] = entries;
  const last = entries.at(-1);
  if (!first || !last) {
    return null;
  }
  const cost = formatEuros(sumCosts(entries));
  return first.startDate === newEntry.startDate && last.endDate === newEntry.endDate
    ? cost
    : `${cost} for ${formatCalendarDate(first.startDate, 'd MMM')} – ${formatCalendarDate(last.endDate)}`;
}

/** Rows are never added up, because a row that was pasted twice would double someone's pay. */
function removeOverlappingRows(table: Table, rows: readonly PayrollRow[]): PayrollRow[] {
  const keptRows: PayrollRow[] = [];
  for (const row of rows) {
    const earlierRow = keptRows.find(({ entry }) => intersectRanges(entry, row.entry));
    if (earlierRow) {
      const message = `Row ${earlierRow.source.rowNumber} already gives a cost for ${row.person.displayName} for this time. Keep one row, with the whole cost.`;
      table.reportProblem(row.source, PERIOD_FIELDS, message);
    } else {
      keptRows.push(row);
    }
  }
  return keptRows;
}

/** `rows` are one person's in one year. Each replaces the stored entries that it overlaps. */
export function planYear(
  table: Table,
  record: PersonnelRecord,
  rows: readonly [PayrollRow, ...PayrollRow[]],
): YearPlan {
  const { userId, displayName } = record;
  const year = getYear(rows[0].entry.startDate);
  const storedEntries = listEntriesOfYear(record.costEntries, year);
  const comparisons = removeOverlappingRows(table, rows).map(({ entry }) => {
    const overlapping = storedEntries.filter((stored) => intersectRanges(stored, entry));
    return { entry, overlapping, isUnchanged: isStored(entry, overlapping) };
  });
  const changed = comparisons.filter(({ isUnchanged }) => !isUnchanged);
  const newEntries = changed.map(({ entry }) => entry);
  const replacedEntries = changed.flatMap(({ overlapping }) => overlapping);
  const entries = [
    ...storedEntries.filter((entry) => !replacedEntries.includes(entry)),
    ...newEntries,
  ];

  const limitMessage = validateAnnualCost(sumCosts(entries).toFixed(2));
  if (limitMessage) {
    const message = `The costs of ${displayName} in ${year} are too high. ${limitMessage}`;
    rows.forEach(({ source }) => table.reportProblem(source, 'cost', message));
  }

  const changes = comparisons.map(({ entry, overlapping, isUnchanged }): ImportChange => {
    const actionIfChanged = overlapping.length > 0 ? 'replaced' : 'added';
    return {
      action: isUnchanged ? 'unchanged' : actionIfChanged,
      userId,
      displayName,
      startDate: entry.startDate,
      endDate: entry.endDate,
      value: entry.costEur,
      description: null,
      replacedDescription: isUnchanged ? null : describeReplaced(entry, overlapping),
    };
  });
  const losesCoverage = replacedEntries.some((entry) => !isCovered(entry, newEntries));
  return { userId, year, entries, changes, losesCoverage };
}
