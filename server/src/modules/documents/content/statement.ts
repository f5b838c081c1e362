import { PURCHASE_COST_PERCENTAGE } from '@consorta/domain/complianceChecks';
import { formatEuros } from '@consorta/domain/numberFormat';
import {
  getPortalLineName,
  listPurchasesToExplain,
  PORTAL_LINES,
} from '@consorta/domain/portalLines';
import { formatRatio } from '@consorta/domain/ratio';
import {
  listNonZeroLines,
  STATEMENT_LINE_KEYS,
  sumStatementFigures,
} from '@consorta/domain/statementFigures';
import type { FinancialStatement, StatementResponse } from '../../statements/schemas';
import { formatTimestamp } from '../rendering/formats';
import {
  appendTotalRows,
  defineColumn,
  type DocumentContent,
  type Table,
} from '../rendering/model';
import { describePeriodStatus, listPeriodFacts, type PeriodSource } from './facts';
import { buildPersonMonthTable } from './sharedTables';

const METHOD_LABELS = { annual: 'Per calendar year', reportingPeriod: 'Per reporting period' };

export function buildCostTable(statement: StatementResponse): Table {
  const { adjustmentFigures, periodCostsEur, totalEur, fundingRate } = statement;
  const hasAdjustments = listNonZeroLines(adjustmentFigures).length > 0;
  // Without adjustments the three amounts are one.
  const selectAmounts = <Item>(ofPeriod: Item, ofAdjustments: Item, total: Item) =>
    hasAdjustments ? [ofPeriod, ofAdjustments, total] : [total];
  const totals = sumStatementFigures([statement, adjustmentFigures]);
  const lineRows = STATEMENT_LINE_KEYS.map((line) => {
    const key = `${line}Eur` as const;
    const { code, title } = PORTAL_LINES[line];
    return {
      cells: [code, title, ...selectAmounts(statement[key], adjustmentFigures[key], totals[key])],
    };
  });
  const totalAmounts = selectAmounts(periodCostsEur, adjustmentFigures.totalEur, totalEur);
  const contributionLabel = `EU contribution (${formatRatio(fundingRate)})`;
  const contributionAmounts = selectAmounts(null, null, statement.euContributionEur);
  const amountTitles = selectAmounts(
    'This period',
    'Adjustments',
    hasAdjustments ? 'Total' : 'Amount',
  );
  return {
    title: 'Eligible costs',
    sheetName: 'Statement',
    columns: [
      defineColumn('Line', 'text', 6),
      defineColumn('Category', 'text', hasAdjustments ? 36 : 64),
      ...amountTitles.map((title) => defineColumn(title, 'euro')),
    ],
    rows: [
      ...lineRows,
      { cells: [null, 'Total costs', ...totalAmounts], style: 'total' },
      { cells: [null, contributionLabel, ...contributionAmounts], style: 'total' },
    ],
  };
}

function buildAdjustmentTable({ breakdown, adjustmentFigures }: FinancialStatement): Table[] {
  const columns = [
    defineColumn('Period', 'number', 8),
    defineColumn('Explanation', 'text', 40),
    defineColumn('Category', 'text', 32),
    defineColumn('Amount', 'euro'),
  ];
  const rows = breakdown.adjustments.flatMap(({ adjustedPeriodIndex, explanation, figures }) =>
    listNonZeroLines(figures).map((line, index) => ({
      cells: [
        String(adjustedPeriodIndex),
        index === 0 ? explanation : null,
        getPortalLineName(line),
        figures[`${line}Eur`],
      ],
    })),
  );
  const table = {
    title: 'Adjustments to earlier periods',
    sheetName: 'Adjustments',
    columns,
    rows: appendTotalRows(columns, rows, [null, 'Total', null, adjustmentFigures.totalEur]),
  };
  return rows.length > 0 ? [table] : [];
}

function buildSubcontractTable({ breakdown, subcontractingEur }: FinancialStatement): Table[] {
  const columns = [
    defineColumn('Date', 'date'),
    defineColumn('Description', 'text', 40),
    defineColumn('Subcontractor', 'text', 27),
    defineColumn('Amount', 'euro'),
  ];
  const rows = breakdown.costItems
    .filter((item) => item.category === 'subcontracting')
    .map((item) => ({ cells: [item.date, item.description, item.supplier, item.amountEur] }));
  const table = {
    title: 'Subcontracts',
    sheetName: 'Subcontracts',
    columns,
    rows: appendTotalRows(columns, rows, [null, 'Total', null, subcontractingEur]),
  };
  return rows.length > 0 ? [table] : [];
}

function buildPurchaseTable(statement: FinancialStatement): Table[] {
  const rows = listPurchasesToExplain(statement).map(({ date, title, category, amountEur }) => ({
    cells: [date, title, getPortalLineName(category), amountEur],
  }));
  const table = {
    title: 'Purchases to explain',
    sheetName: 'Purchases to explain',
    note: `C.1 to C.3 are above ${PURCHASE_COST_PERCENTAGE}% of personnel costs, so the report explains the largest items.`,
    columns: [
      defineColumn('Date', 'date'),
      defineColumn('Description', 'text', 35),
      defineColumn('Category', 'text', 32),
      defineColumn('Amount', 'euro'),
    ],
    rows,
  };
  return rows.length > 0 ? [table] : [];
}

function listStatusWarnings({ isExcluded, hasMissingRates }: StatementResponse): string[] {
  if (isExcluded) {
    return [`This partner was left out, and counts as ${formatEuros(0)}.`];
  }
  return hasMissingRates
    ? ['Some approved hours have no daily rate, so personnel costs are incomplete.']
    : [];
}

/** The heading of every document about one statement. */
export function buildStatementFrame(
  source: PeriodSource,
  statement: StatementResponse,
): Omit<DocumentContent, 'title' | 'tables'> {
  const { signature, partnerNumber, orgLegalName, orgShortName } = statement;
  const { status, statusText } = describePeriodStatus(source);
  const signatureText = signature
    ? `${signature.signedByName}, ${formatTimestamp(signature.signedAt)} (snapshot ${signature.snapshotNumber})`
    : 'Not marked ready';
  return {
    subject: `${source.project.acronym} · Period ${source.period.index} · ${orgShortName}`,
    status,
    statusText: [...listStatusWarnings(statement), statusText].join(' '),
    facts: [
      ...listPeriodFacts(source),
      [`Beneficiary ${partnerNumber}`, `${orgLegalName} (${orgShortName})`],
      ['PIC', statement.pic ?? 'Not entered'],
      ['Daily rates', METHOD_LABELS[statement.personnelCostMethod]],
      ['Marked ready', signatureText],
    ],
    createdAt: source.now,
  };
}

/** The coordinator's response has no breakdown, so their copy has totals only. */
export function buildStatementContent(
  source: PeriodSource,
  statement: StatementResponse,
): DocumentContent {
  const detailTables =
    statement.audience === 'partner'
      ? [buildAdjustmentTable, buildSubcontractTable, buildPurchaseTable].flatMap((buildTable) =>
          buildTable(statement),
        )
      : [];
  return {
    ...buildStatementFrame(source, statement),
    title: 'Financial statement',
    tables: [buildCostTable(statement), buildPersonMonthTable(statement), ...detailTables],
  };
}
