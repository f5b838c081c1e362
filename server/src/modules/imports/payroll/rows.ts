import { getYearRange, type DateRange } from '@consorta/domain/dateRange';
import type { DateOrder } from '@consorta/domain/importRules';
import type { PersonnelCostEntry } from '@consorta/domain/personnelCostEntries';
import { getProjectMonth } from '../../../calendar';
import { flatMapInBatches } from '../batches';
import { PERSON_FIELDS, type TableLayout } from '../reading/columns';
import { parseMonth, parseYear } from '../reading/dates';
import { createAmbiguousAmountTest, parseEuros } from '../reading/numbers';
import { createPersonReader, type Person } from '../reading/people';
import { getCellText, isFilled, quoteCell, type SheetRow } from '../reading/sheet';
import type { Table } from '../reading/table';

export const PERIOD_FIELDS = ['month', 'year'] as const;

export const PAYROLL_LAYOUT: TableLayout = {
  fields: [...PERSON_FIELDS, ...PERIOD_FIELDS, 'cost', 'currency'],
  requirements: [
    { title: 'Name or Email', fields: PERSON_FIELDS },
    { title: 'Year or Month', fields: PERIOD_FIELDS },
    { title: 'Cost (EUR)', fields: ['cost'] },
  ],
  keyFields: [...PERSON_FIELDS, ...PERIOD_FIELDS],
  valueField: 'cost',
};

export interface PayrollRow {
  source: SheetRow;
  person: Person;
  entry: PersonnelCostEntry;
}

function readPeriod(table: Table, row: SheetRow, dateOrder: DateOrder): DateRange | undefined {
  const yearCell = table.getCell(row, 'year');
  const monthCell = table.getCell(row, 'month');
  const year = parseYear(yearCell);
  if (isFilled(yearCell) && !year) {
    return table.reportProblem(row, 'year', `${quoteCell(yearCell)} is not a year, such as 2026.`);
  }
  const yearInMonthCell = parseYear(monthCell);
  if (!isFilled(monthCell)) {
    return year
      ? getYearRange(Number(year))
      : table.reportProblem(row, PERIOD_FIELDS, 'Enter a year or a month.');
  }
  const firstDate = yearInMonthCell
    ? `${yearInMonthCell}-01-01`
    : parseMonth(monthCell, dateOrder, year);
  if (!firstDate) {
    const message = `${quoteCell(monthCell)} is not a month with its year. Write it like 2026-03.`;
    return table.reportProblem(row, 'month', message);
  }
  if (year && !firstDate.startsWith(year)) {
    return table.reportProblem(row, 'month', `${quoteCell(monthCell)} is not in ${year}.`);
  }
  return yearInMonthCell ? getYearRange(Number(yearInMonthCell)) : getProjectMonth(firstDate, 1);
}

function createCostReader(table: Table): (row: SheetRow) => string | undefined {
  const isAmbiguous = createAmbiguousAmountTest(table.listCells('cost'));
  return (row) => {
    const currency = table.getCell(row, 'currency');
    if (!/^(€|eur|euros?)?$/i.test(getCellText(currency))) {
      const message = `Costs must be in euros, not ${quoteCell(currency)}. Convert them first.`;
      return table.reportProblem(row, 'currency', message);
    }
    const cell = table.getCell(row, 'cost');
    if (isAmbiguous(cell)) {
      const message = `${quoteCell(cell)} could have thousands or three decimals. Write it with two decimals.`;
      return table.reportProblem(row, 'cost', message);
    }
    const message = `${quoteCell(cell)} is not an amount in euros. Write it like 5375.00, with at most two decimals and no minus sign.`;
    return parseEuros(cell)?.toFixed(2) ?? table.reportProblem(row, 'cost', message);
  };
}

/** The rows without problems. The others are reported to `table`. */
export function readPayrollRows(
  table: Table,
  members: readonly Person[],
  dateOrder: DateOrder,
): Promise<PayrollRow[]> {
  const readPerson = createPersonReader(
    table,
    members,
    (text) => `${text} is not in your organisation. Invite them, correct the row or delete it.`,
  );
  const readCost = createCostReader(table);
  return flatMapInBatches(table.rows, (row) => {
    if (!isFilled(table.getCell(row, 'cost'))) {
      table.skipRow(row, 'No cost is given.');
      return [];
    }
    const person = readPerson(row);
    const period = readPeriod(table, row, dateOrder);
    const costEur = readCost(row);
    if (!person || !period || !costEur) {
      return [];
    }
    const entry = { startDate: period.startDate, endDate: period.endDate, costEur };
    return [{ source: row, person, entry }];
  });
}
