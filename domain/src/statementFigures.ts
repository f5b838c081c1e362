import { COST_CATEGORIES } from './costItemRules';
import { MONTHS_PER_YEAR } from './dateRange';
import { Fraction, type FractionInput } from './fraction';
import { DAYS_PER_YEAR } from './personnelCost';

/** The direct cost categories in the order of the statement's lines: A, B, C.1, C.2, C.3, D. */
export const STATEMENT_CATEGORIES = ['personnel', ...COST_CATEGORIES] as const;
export type StatementCategory = (typeof STATEMENT_CATEGORIES)[number];

/** Model grant agreement, Article 6.2.E. */
export const INDIRECT_COST_PERCENTAGE = 25;
export const INDIRECT_BASE_CATEGORIES: readonly StatementCategory[] = [
  'personnel',
  'travel',
  'equipment',
  'otherGoods',
];

/** The unrounded euro amounts in each category. A category without costs can be omitted. */
export type CategoryAmounts = Partial<Record<StatementCategory, readonly FractionInput[]>>;

/** A statement's lines: the direct cost categories, and E. */
export const STATEMENT_LINE_KEYS = [...STATEMENT_CATEGORIES, 'indirect'] as const;
export type StatementLineKey = (typeof STATEMENT_LINE_KEYS)[number];

/** The amount of each line in whole cents. Every other figure derives from these. */
export type LineAmounts = Record<`${StatementLineKey}Eur`, string>;

export type StatementFigures = ReturnType<typeof deriveStatementFigures>;

function calculateCategoryTotal(amounts: readonly FractionInput[] = []): Fraction {
  return Fraction.sum(amounts).round(2);
}

function deriveStatementFigures(getAmount: (line: StatementLineKey) => Fraction) {
  const sumLines = (lines: readonly StatementLineKey[]) =>
    Fraction.sum(lines.map(getAmount)).toFixed(2);
  return {
    personnelEur: sumLines(['personnel']),
    subcontractingEur: sumLines(['subcontracting']),
    travelEur: sumLines(['travel']),
    equipmentEur: sumLines(['equipment']),
    otherGoodsEur: sumLines(['otherGoods']),
    otherEur: sumLines(['equipment', 'otherGoods']),
    otherCategoryEur: sumLines(['otherCategory']),
    directEur: sumLines(STATEMENT_CATEGORIES),
    indirectBaseEur: sumLines(INDIRECT_BASE_CATEGORIES),
    indirectEur: sumLines(['indirect']),
    totalEur: sumLines(STATEMENT_LINE_KEYS),
  };
}

/** Rounds each category once, and takes the indirect costs from the rounded categories. */
export function calculateStatementFigures(amounts: CategoryAmounts): StatementFigures {
  const totals = mapCategories((category) => calculateCategoryTotal(amounts[category]));
  const indirectBase = Fraction.sum(INDIRECT_BASE_CATEGORIES.map((category) => totals[category]));
  const indirect = indirectBase.multiply(INDIRECT_COST_PERCENTAGE).divide(100).round(2);
  return deriveStatementFigures((line) => (line === 'indirect' ? indirect : totals[line]));
}

function sumLine(items: readonly LineAmounts[], line: StatementLineKey): Fraction {
  return Fraction.sum(items.map((item) => item[`${line}Eur`]));
}

/** Adds line by line. Indirect costs are added as they are, not calculated again. */
export function sumStatementFigures(items: readonly LineAmounts[]): StatementFigures {
  return deriveStatementFigures((line) => sumLine(items, line));
}

export function subtractStatementFigures(
  minuend: LineAmounts,
  subtrahend: LineAmounts,
): StatementFigures {
  return deriveStatementFigures((line) =>
    Fraction.from(minuend[`${line}Eur`]).subtract(subtrahend[`${line}Eur`]),
  );
}

export function listNonZeroLines(figures: LineAmounts): StatementLineKey[] {
  return STATEMENT_LINE_KEYS.filter((line) => !Fraction.from(figures[`${line}Eur`]).isZero());
}

/** For each category, the amount that makes its rows, displayed in cents, add up to its total. */
export function calculateRoundingDifferences(
  amounts: CategoryAmounts,
): Record<StatementCategory, string> {
  return mapCategories((category) => {
    const displayedRows = (amounts[category] ?? []).map((amount) => Fraction.from(amount).round(2));
    return calculateCategoryTotal(amounts[category])
      .subtract(Fraction.sum(displayedRows))
      .toFixed(2);
  });
}

export function mapCategories<Value>(
  getValue: (category: StatementCategory) => Value,
): Record<StatementCategory, Value> {
  return {
    personnel: getValue('personnel'),
    subcontracting: getValue('subcontracting'),
    travel: getValue('travel'),
    equipment: getValue('equipment'),
    otherGoods: getValue('otherGoods'),
    otherCategory: getValue('otherCategory'),
  };
}

/** One person-month is 215/12 days. */
export function calculatePersonMonths(dayEquivalents: FractionInput): Fraction {
  return Fraction.from(dayEquivalents).multiply(MONTHS_PER_YEAR).divide(DAYS_PER_YEAR);
}

export function sumStatementTotals(statements: readonly { totalEur: string }[]): string {
  return Fraction.sum(statements.map((statement) => statement.totalEur)).toFixed(2);
}
