import { calculateEurValue, type CurrencyAmount } from './currency';
import { containsDate, type DateRange } from './dateRange';
import { calculateDepreciation, countMonthsUsed, type Depreciation } from './equipmentCost';
import { Fraction } from './fraction';
import type { TextRule } from './textRules';

/** In the order of the statement's lines. */
export const COST_CATEGORIES = [
  'subcontracting',
  'travel',
  'equipment',
  'otherGoods',
  'otherCategory',
] as const;
export type CostCategory = (typeof COST_CATEGORIES)[number];

export const COST_CATEGORY_LABELS: Record<CostCategory, string> = {
  subcontracting: 'Subcontracting',
  travel: 'Travel',
  equipment: 'Equipment',
  otherGoods: 'Goods and services',
  otherCategory: 'Other categories',
};

export const COST_DESCRIPTION_RULE: TextRule = { maxLength: 200 };
export const SUPPLIER_RULE: TextRule = { maxLength: 200, isRequired: false };
export const ACCOUNTING_REFERENCE_RULE: TextRule = { maxLength: 60, isRequired: false };

interface DatedCost extends CurrencyAmount {
  date: string;
  depreciation: Depreciation | null;
}

/** An item counts in the period of its date, and in each period in which it depreciates. */
export function countsInPeriod({ date, depreciation }: DatedCost, period: DateRange): boolean {
  return (
    containsDate(period, date) ||
    (depreciation !== null && !countMonthsUsed(depreciation, period).isZero())
  );
}

/** Unrounded, for an item that counts in `period`. */
export function calculateCostInPeriod(item: DatedCost, period: DateRange): Fraction {
  const priceEur = calculateEurValue(item);
  return item.depreciation
    ? calculateDepreciation({ ...item.depreciation, priceEur }, period).costEur
    : priceEur;
}

/**
 * Rounds each category once, as the statement does. `roundingEur` is `totalEur` minus the sum of
 * the rounded items.
 */
export function sumCostItems<Item extends CurrencyAmount & { category: CostCategory }>(
  items: readonly Item[],
  calculateCost: (item: Item) => Fraction = calculateEurValue,
) {
  const total = Fraction.sum(
    COST_CATEGORIES.map((category) => {
      const categoryItems = items.filter((item) => item.category === category);
      return Fraction.sum(categoryItems.map(calculateCost)).round(2);
    }),
  );
  const displayedTotal = Fraction.sum(items.map((item) => calculateCost(item).round(2)));
  return { totalEur: total.toFixed(2), roundingEur: total.subtract(displayedTotal).toFixed(2) };
}

/** The items that count in `period`, each with its part, and their total. */
export function summariseCostItems<Item extends DatedCost & { category: CostCategory }>(
  allItems: readonly Item[],
  period: DateRange,
) {
  const items = allItems.filter((item) => countsInPeriod(item, period));
  const calculateCost = (item: Item) => calculateCostInPeriod(item, period);
  return {
    items: items.map((item) => ({ ...item, countedEur: calculateCost(item).toFixed(2) })),
    ...sumCostItems(items, calculateCost),
  };
}
