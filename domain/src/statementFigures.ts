import { COST_CATEGORIES } from './costItemRules';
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

const MONTHS_PER_YEAR = 12;

/** The unrounded euro amounts in each category. A category without costs can be omitted. */
export type CategoryAmounts = Partial<Record<StatementCategory, readonly FractionInput[]>>;

export type StatementFigures = ReturnType<typeof calculateStatementFigures>;

function calculateCategoryTotal(amounts: readonly FractionInput[] = []): Fraction {
  return Fraction.sum(amounts).round(2);
}

/** Rounds each category once. Every other figure derives from the rounded categories. */
export function calculateStatementFigures(amounts: CategoryAmounts) {
  const totals = mapCategories((category) => calculateCategoryTotal(amounts[category]));
  const sumCategories = (categories: readonly StatementCategory[]) =>
    Fraction.sum(categories.map((category) => totals[category]));

  const directCosts = sumCategories(STATEMENT_CATEGORIES);
  const indirectBase = sumCategories(INDIRECT_BASE_CATEGORIES);
  const indirectCosts = indirectBase.multiply(INDIRECT_COST_PERCENTAGE).divide(100).round(2);
  return {
    personnelEur: totals.personnel.toFixed(2),
    subcontractingEur: totals.subcontracting.toFixed(2),
    travelEur: totals.travel.toFixed(2),
    equipmentEur: totals.equipment.toFixed(2),
    otherGoodsEur: totals.otherGoods.toFixed(2),
    otherEur: totals.equipment.add(totals.otherGoods).toFixed(2),
    otherCategoryEur: totals.otherCategory.toFixed(2),
    directEur: directCosts.toFixed(2),
    indirectBaseEur: indirectBase.toFixed(2),
    indirectEur: indirectCosts.toFixed(2),
    totalEur: directCosts.add(indirectCosts).toFixed(2),
  };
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
