import { Fraction } from '@consorta/domain/fraction';
import { formatEuros, groupThousands } from '@consorta/domain/numberFormat';
import { listPurchasesToExplain, PORTAL_LINES } from '@consorta/domain/portalLines';
import {
  listNonZeroLines,
  STATEMENT_LINE_KEYS,
  sumStatementFigures,
  type LineAmounts,
  type StatementLineKey,
} from '@consorta/domain/statementFigures';
import type { Schema } from '../../lib/apiContract';

export interface PortalFigure {
  key: string;
  /** The letter of a statement's line. */
  code?: string;
  title: string;
  /** As the app shows it: "€1,234.50". */
  text: string;
  /** As it is copied: "1234.50". */
  value: string;
  isTotal?: boolean;
}

export interface FigureGroup {
  title: string;
  figures: PortalFigure[];
}

type Statement = Schema<'StatementResponse'>;

function createEuroFigure(title: string, value: string, key = title): PortalFigure {
  return { key, title, text: formatEuros(value), value };
}

function createTotalFigure(title: string, value: string): PortalFigure {
  return { ...createEuroFigure(title, value), isTotal: true };
}

function listLineFigures(amounts: LineAmounts, lines: readonly StatementLineKey[]): PortalFigure[] {
  return lines.map((line) => ({
    ...createEuroFigure(PORTAL_LINES[line].title, amounts[`${line}Eur`]),
    code: PORTAL_LINES[line].code,
  }));
}

function createCostGroup(
  title: string,
  amounts: LineAmounts,
  totals: { adjustmentsEur: string; totalEur: string; euContributionEur: string },
): FigureGroup {
  const hasAdjustments = !Fraction.from(totals.adjustmentsEur).isZero();
  const figures = [
    ...listLineFigures(amounts, STATEMENT_LINE_KEYS),
    ...(hasAdjustments ? [createEuroFigure('Adjustments', totals.adjustmentsEur)] : []),
    createTotalFigure('Total costs', totals.totalEur),
    createTotalFigure('EU contribution', totals.euContributionEur),
  ];
  return { title, figures };
}

function createPersonMonthGroup({ workPackages }: Pick<Statement, 'workPackages'>): FigureGroup {
  const figures = workPackages.map(({ id, number, title, personMonths }) => ({
    key: id,
    title: `WP${number} ${title}`,
    text: groupThousands(personMonths),
    value: personMonths,
  }));
  return { title: 'Person-months', figures };
}

/** The portal has one adjustment form per earlier period. The coordinator sees only their sum. */
function listAdjustmentGroups(statement: Statement): FigureGroup[] {
  const createAdjustmentGroup = (title: string, amounts: LineAmounts) => ({
    title,
    figures: listLineFigures(amounts, listNonZeroLines(amounts)),
  });
  if (statement.audience === 'coordinator') {
    return [createAdjustmentGroup('Adjustments', statement.adjustmentFigures)];
  }
  const { adjustments } = statement.breakdown;
  const periodIndexes = [...new Set(adjustments.map((item) => item.adjustedPeriodIndex))];
  return periodIndexes.map((periodIndex) => {
    const items = adjustments.filter((item) => item.adjustedPeriodIndex === periodIndex);
    const amounts = sumStatementFigures(items.map((item) => item.figures));
    return createAdjustmentGroup(`Adjustments to period ${periodIndex}`, amounts);
  });
}

export function listStatementGroups(statement: Statement): FigureGroup[] {
  const totals = { ...statement, adjustmentsEur: statement.adjustmentFigures.totalEur };
  return [
    createCostGroup('Costs', statement, totals),
    ...listAdjustmentGroups(statement),
    createPersonMonthGroup(statement),
  ];
}

/** The subcontracts and large purchases, which the portal asks for one by one. */
export function listItemFigures(statement: Statement): PortalFigure[] {
  if (statement.audience === 'coordinator') {
    return [];
  }
  const subcontracts = statement.breakdown.costItems
    .filter((item) => item.category === 'subcontracting')
    .map((item) => ({ ...item, title: item.description }));
  return [...subcontracts, ...listPurchasesToExplain(statement)].map(
    ({ id, title, category, amountEur }) => ({
      ...createEuroFigure(title, amountEur, id),
      code: PORTAL_LINES[category].code,
    }),
  );
}

export function listReportGroups(report: Schema<'PeriodReport'>): FigureGroup[] {
  return [
    createCostGroup('Costs of all partners', sumStatementFigures(report.statements), report),
    createPersonMonthGroup(report),
  ];
}
