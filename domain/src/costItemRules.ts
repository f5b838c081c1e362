import { calculateEurValue, type CurrencyAmount } from './currency';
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

export const COST_DESCRIPTION_RULE: TextRule = { maxLength: 200 };
export const SUPPLIER_RULE: TextRule = { maxLength: 200, isRequired: false };
export const ACCOUNTING_REFERENCE_RULE: TextRule = { maxLength: 60, isRequired: false };

/**
 * Rounds each category once, as the statement does. `roundingEur` is what the items' rounded
 * values lack to add up to `totalEur`.
 */
export function sumCostItems(items: readonly (CurrencyAmount & { category: CostCategory })[]) {
  const total = Fraction.sum(
    COST_CATEGORIES.map((category) => {
      const categoryItems = items.filter((item) => item.category === category);
      return Fraction.sum(categoryItems.map(calculateEurValue)).round(2);
    }),
  );
  const displayedTotal = Fraction.sum(items.map((item) => calculateEurValue(item).round(2)));
  return { totalEur: total.toFixed(2), roundingEur: total.subtract(displayedTotal).toFixed(2) };
}
