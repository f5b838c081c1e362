import { PORTAL_LINES } from '@consorta/domain/portalLines';
import { STATEMENT_LINE_KEYS, type LineAmounts } from '@consorta/domain/statementFigures';
import type { StatementSummary } from '../../statements/schemas';
import { appendTotalRows, defineColumn, type Table } from '../rendering/model';

/** A to E, for tables that have a column per line. */
export const LINE_COLUMNS = STATEMENT_LINE_KEYS.map((line) =>
  defineColumn(`${PORTAL_LINES[line].code}\n${PORTAL_LINES[line].title}`, 'euro'),
);

export function listLineAmounts(figures: LineAmounts): string[] {
  return STATEMENT_LINE_KEYS.map((line) => figures[`${line}Eur`]);
}

export function buildPersonMonthTable({
  workPackages,
  personMonths,
}: Pick<StatementSummary, 'workPackages' | 'personMonths'>): Table {
  const columns = [
    defineColumn('Work package', 'text', 70),
    defineColumn('Person-months', 'quantity', 17),
  ];
  const rows = workPackages.map((workPackage) => ({
    cells: [`WP${workPackage.number} ${workPackage.title}`, workPackage.personMonths],
  }));
  return {
    title: 'Person-months by work package',
    sheetName: 'Person-months',
    columns,
    rows: appendTotalRows(columns, rows, ['Total', personMonths]),
  };
}
