import { isActionAllowed } from '@consorta/domain/approvalStatus';
import { listYears } from '@consorta/domain/dateRange';
import {
  findLimitViolation,
  findWorkPackageViolation,
  sumHours,
  type TimesheetEntry,
} from '@consorta/domain/timesheetRules';
import { convertHoursToDays } from '@consorta/domain/workingTime';
import { setImmediate } from 'node:timers/promises';
import { formatCalendarDate, formatCalendarMonth, getYear } from '../../../calendar';
import type { Queryable } from '../../../database/query';
import { listGroups } from '../../../groupBy';
import { loadYearUsage, type YearUsage } from '../../personnel/yearUsage';
import { createYearLimits } from '../../timesheets/yearLimits';
import type { Field } from '../reading/columns';
import type { Table } from '../reading/table';
import type { MonthPlan } from './plan';
import type { HoursRow } from './rows';
import { WORK_PACKAGE_FIELDS } from './workPackages';

interface Violation {
  rows: readonly HoursRow[];
  fields: readonly Field[];
  message: string;
}

function listChangedRows({ days }: MonthPlan): HoursRow[] {
  return days.filter((day) => day.isChanged).flatMap((day) => day.rows);
}

function findStatusMessage({ record }: MonthPlan): string | undefined {
  if (record.isLocked) {
    return `Period ${record.periodIndex} has been submitted, so these hours can no longer be changed. Delete the rows.`;
  }
  return isActionAllowed(record.status, 'edit')
    ? undefined
    : `The timesheet has been ${record.status} with other hours. Have it returned first, or delete the rows.`;
}

function listDayViolations({ record, days }: MonthPlan): Violation[] {
  const violations: Violation[] = [];
  for (const { rows, entries, oldEntries } of days.filter((day) => day.isChanged)) {
    for (const entry of entries) {
      const violation = findWorkPackageViolation([entry], record.monthNumber, record.workPackages);
      if (violation) {
        const entryRows = rows.filter((row) => row.wpId === entry.wpId);
        violations.push({ ...violation, rows: entryRows, fields: WORK_PACKAGE_FIELDS });
      }
    }
    const previous = { entries: oldEntries, years: [], otherHoursByDate: record.otherHoursByDate };
    const violation = findLimitViolation(entries, previous, formatCalendarDate);
    if (violation) {
      violations.push({ ...violation, rows, fields: ['duration'] });
    }
  }
  return violations;
}

function listViolations(plan: MonthPlan, usages: readonly YearUsage[]): Violation[] {
  const rows = listChangedRows(plan);
  const statusMessage = findStatusMessage(plan);
  if (statusMessage) {
    return [{ rows, fields: ['date'], message: statusMessage }];
  }
  const dayViolations = listDayViolations(plan);
  if (dayViolations.length > 0) {
    return dayViolations;
  }
  const previous = { ...plan.record, years: createYearLimits(plan.record, usages) };
  const violation = findLimitViolation(plan.entries, previous, formatCalendarDate);
  return violation ? [{ ...violation, rows, fields: ['duration'] }] : [];
}

function addPlannedDays(usage: YearUsage, { record, entries }: MonthPlan): YearUsage {
  const countDays = (items: readonly TimesheetEntry[]) =>
    convertHoursToDays(
      record.personnel.workingTime,
      items.filter(({ date }) => getYear(date) === usage.year),
    );
  const usedDays = usage.usedDays.add(countDays(entries)).subtract(countDays(record.entries));
  return { ...usage, usedDays };
}

/**
 * Checks one person's months as if they were saved in turn. Those that lose hours go first, so
 * that hours can move between months at the day cap.
 */
function checkPerson(table: Table, plans: readonly MonthPlan[], storedUsages: YearUsage[]): void {
  const getRank = ({ record, entries }: MonthPlan) =>
    sumHours(entries).isLessThan(sumHours(record.entries)) ? 0 : record.monthNumber;
  let usages = storedUsages;
  for (const plan of plans.toSorted((first, second) => getRank(first) - getRank(second))) {
    const { displayName, startDate } = plan.record;
    const violations = listViolations(plan, usages);
    for (const { rows, fields, message } of violations) {
      table.problems.addNote(
        rows.map((row) => row.rowNumber),
        table.findColumnTitle(...fields),
        `${displayName}, ${formatCalendarMonth(startDate)}: ${message}`,
      );
    }
    if (violations.length === 0) {
      usages = usages.map((usage) => addPlannedDays(usage, plan));
    }
  }
}

/** Reports to `table` whatever the timesheet editor would refuse. */
export async function checkMonthPlans(
  database: Queryable,
  orgId: string,
  table: Table,
  plans: readonly MonthPlan[],
): Promise<void> {
  const plansByPerson = listGroups(plans, ({ record }) => record.userId);
  const personYears = plansByPerson.flatMap((personPlans) => {
    const { personnel, userId } = personPlans[0].record;
    const years = new Set(personPlans.flatMap(({ record }) => listYears(record)));
    return [...years].map((year) => ({ record: { ...personnel, orgId, userId }, year }));
  });
  const usages = await loadYearUsage(database, personYears);
  for (const personPlans of plansByPerson) {
    // Lets other requests run while a large file is checked.
    await setImmediate();
    const { userId } = personPlans[0].record;
    checkPerson(
      table,
      personPlans,
      usages.filter((usage) => usage.userId === userId),
    );
  }
}
