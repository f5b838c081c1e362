import { containsDate } from '@consorta/domain/dateRange';
import type { Fraction } from '@consorta/domain/fraction';
import type { DateOrder } from '@consorta/domain/importRules';
import { MAX_HOURS_PER_DAY } from '@consorta/domain/timesheetRules';
import { formatCalendarDate, type ProjectMonth } from '../../../calendar';
import { flatMapInBatches } from '../batches';
import { PERSON_FIELDS, type TableLayout } from '../reading/columns';
import { parseDate } from '../reading/dates';
import { getEncodingAdvice } from '../reading/encoding';
import { parseDuration } from '../reading/numbers';
import type { Person } from '../reading/people';
import { getCellText, isFilled, quoteCell, type SheetRow } from '../reading/sheet';
import type { Table } from '../reading/table';
import {
  isOtherProject,
  readWorkPackage,
  WORK_PACKAGE_FIELDS,
  type TargetProject,
} from './workPackages';

export const OWN_HOURS_LAYOUT: TableLayout = {
  fields: [...PERSON_FIELDS, ...WORK_PACKAGE_FIELDS, 'date', 'duration'],
  requirements: [
    { title: 'Date', fields: ['date'] },
    { title: 'Work package', fields: WORK_PACKAGE_FIELDS },
    { title: 'Hours', fields: ['duration'] },
  ],
  keyFields: ['date'],
  valueField: 'duration',
};

export const TEAM_HOURS_LAYOUT: TableLayout = {
  ...OWN_HOURS_LAYOUT,
  requirements: [
    { title: 'Name or Email', fields: PERSON_FIELDS },
    ...OWN_HOURS_LAYOUT.requirements,
  ],
};

export interface HoursRow {
  rowNumber: number;
  person: Person;
  date: string;
  month: ProjectMonth;
  wpId: string;
  /** Unrounded. */
  hours: Fraction;
}

interface Options {
  project: TargetProject;
  months: readonly ProjectMonth[];
  dateOrder: DateOrder;
  readPerson: (row: SheetRow) => Person | undefined;
}

function readDate(table: Table, row: SheetRow, { months, dateOrder }: Options) {
  const cell = table.getCell(row, 'date');
  const date = parseDate(cell, dateOrder);
  if (!date) {
    const message = isFilled(cell)
      ? `${quoteCell(cell)} is not a date. Write it like 2026-03-31.`
      : 'Enter a date, or delete the row if it is a total.';
    return table.reportProblem(row, 'date', message);
  }
  const month = months.find((item) => containsDate(item, date));
  return month
    ? { date, month }
    : table.reportProblem(row, 'date', `${formatCalendarDate(date)} is outside the project.`);
}

function readHours(table: Table, row: SheetRow): Fraction | undefined {
  const cell = table.getCell(row, 'duration');
  const hours = parseDuration(cell);
  if (!hours) {
    const message = `${quoteCell(cell)} is not a duration. Write it like 7.5 or 7:30.`;
    return table.reportProblem(row, 'duration', message);
  }
  if (hours.isGreaterThan(MAX_HOURS_PER_DAY)) {
    const message = `${quoteCell(cell)} is more than ${MAX_HOURS_PER_DAY} hours. Write it like 7.5 or 7:30.`;
    return table.reportProblem(row, 'duration', message);
  }
  return hours;
}

function findSkipReason(table: Table, row: SheetRow, project: TargetProject): string | undefined {
  const projectCell = table.getCell(row, 'project');
  if (isOtherProject(projectCell, project)) {
    return `The project is ${quoteCell(projectCell)}, not ${project.acronym}.${getEncodingAdvice(getCellText(projectCell))}`;
  }
  const durationCell = table.getCell(row, 'duration');
  // Rounded as they would be stored: a timer that ran for a few seconds gives no hours.
  return !isFilled(durationCell) || parseDuration(durationCell)?.round(2).isZero()
    ? 'No hours are given.'
    : undefined;
}

/** The rows without problems. The others are reported to `table`. */
export function readHoursRows(table: Table, options: Options): Promise<HoursRow[]> {
  return flatMapInBatches(table.rows, (row) => {
    const skipReason = findSkipReason(table, row, options.project);
    if (skipReason) {
      table.skipRow(row, skipReason);
      return [];
    }
    const person = options.readPerson(row);
    const day = readDate(table, row, options);
    const workPackage = readWorkPackage(table, row, options.project);
    const hours = readHours(table, row);
    return person && day && workPackage && hours
      ? [{ rowNumber: row.rowNumber, person, ...day, wpId: workPackage.id, hours }]
      : [];
  });
}
