import { calculateEurValue, type CurrencyAmount } from './currency';
import { Fraction } from './fraction';
import type { TextRule } from './textRules';

export const EXPENSE_CATEGORIES = ['transport', 'accommodation', 'subsistence', 'other'] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const EXPENSE_DESCRIPTION_RULE: TextRule = { maxLength: 200, isRequired: false };
export const MAX_EXPENSE_ITEM_COUNT = 200;

export const EMPTY_REPORT_MESSAGE = 'Add an item before you submit this report.';
export const NOT_TRAVELLER_MESSAGE =
  'Only the people who travelled on this trip can file an expense report for it.';

/** Rounds once. `roundingEur` is `totalEur` minus the sum of the rounded items. */
export function sumExpenseItems(items: readonly CurrencyAmount[]) {
  const values = items.map(calculateEurValue);
  const total = Fraction.sum(values).round(2);
  const displayedTotal = Fraction.sum(values.map((value) => value.round(2)));
  return { totalEur: total.toFixed(2), roundingEur: total.subtract(displayedTotal).toFixed(2) };
}
