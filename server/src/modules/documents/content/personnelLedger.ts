import { formatEuros, formatQuantity } from '@consorta/domain/numberFormat';
import { getPortalLineName, PORTAL_LINES } from '@consorta/domain/portalLines';
import { formatRatio } from '@consorta/domain/ratio';
import { formatDateRange } from '../../../calendar';
import type { PersonnelCalculation } from '../../statements/personnelSchemas';
import type { FinancialStatement } from '../../statements/schemas';
import { appendTotalRows, defineColumn, type Table } from '../rendering/model';
import { assignReferences, listTotalCells } from './ledgerEntries';

const COLUMNS = [
  defineColumn('Reference', 'text', 10),
  defineColumn('Person', 'text', 24),
  defineColumn('From', 'date'),
  defineColumn('To', 'date'),
  defineColumn('Personnel costs', 'euro'),
  defineColumn('Maximum declarable days', 'number'),
  defineColumn('Daily rate, rounded', 'euro', 12),
  defineColumn('Hours', 'quantity'),
  defineColumn('Days claimed', 'number'),
  defineColumn('Amount', 'euro'),
  defineColumn('Calculation', 'text', 64),
];

const PAYROLL_COLUMNS = [
  defineColumn('Reference', 'text', 10),
  defineColumn('Person', 'text', 24),
  defineColumn('From', 'date'),
  defineColumn('To', 'date'),
  defineColumn('Recorded cost', 'euro'),
  defineColumn('Counted in the rate', 'euro', 20),
];

function describeCalculation(calculation: PersonnelCalculation): string {
  const { costsEur, divisorDays, claimedDays, dayLengths, workingTime, parentalLeaves } =
    calculation;
  return [
    `${formatEuros(costsEur)} ÷ ${divisorDays} days × ${claimedDays} days`,
    ...dayLengths.map(
      ({ hours, hoursPerDay }) =>
        `Worked ${formatQuantity(hours)} hours at ${formatQuantity(hoursPerDay)} a day`,
    ),
    ...workingTime.map(
      (range) =>
        `Employed ${formatDateRange(range)}: ${range.months} months at ${formatRatio(range.workingTimeFactor)}`,
    ),
    ...parentalLeaves.map((range) => `Parental leave ${formatDateRange(range)}`),
  ].join('\n');
}

/** Each person's rate and claim, then the payroll figures behind the rates. */
export function buildPersonnelTables({ breakdown, personnelEur }: FinancialStatement): Table[] {
  const entries = assignReferences(PORTAL_LINES.personnel.code, breakdown.personnel);
  if (entries.length === 0) {
    return [];
  }
  const rows = entries.map(({ reference, displayName, calculation, ...row }) => ({
    cells: [
      reference,
      displayName,
      calculation?.startDate ?? null,
      calculation?.endDate ?? null,
      calculation?.costsEur ?? null,
      calculation?.divisorDays ?? null,
      row.dailyRateEur,
      row.hours,
      calculation?.claimedDays ?? null,
      row.amountEur,
      calculation
        ? describeCalculation(calculation)
        : `These hours of ${row.year} have no daily rate.`,
    ],
  }));
  const payrollRows = entries.flatMap(({ reference, displayName, calculation }) =>
    (calculation?.costEntries ?? []).map(({ startDate, endDate, costEur, countedEur }) => ({
      cells: [reference, displayName, startDate, endDate, costEur, countedEur],
    })),
  );
  const totalCells = listTotalCells(COLUMNS, personnelEur);
  return [
    {
      title: getPortalLineName('personnel'),
      sheetName: 'A Personnel',
      note: 'Amounts use the unrounded daily rate.',
      columns: COLUMNS,
      rows: appendTotalRows(COLUMNS, rows, totalCells),
    },
    {
      title: 'Payroll behind the daily rates',
      sheetName: 'A Payroll',
      columns: PAYROLL_COLUMNS,
      rows: payrollRows,
    },
  ];
}
