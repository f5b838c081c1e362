import { Fraction } from './fraction';
import {
  calculateStatementFigures,
  listNonZeroLines,
  mapCategories,
  subtractStatementFigures,
  sumStatementFigures,
  type LineAmounts,
  type StatementCategory,
  type StatementFigures,
} from './statementFigures';
import { MAX_COMMENT_LENGTH, type TextRule } from './textRules';

/** A `proposal` was calculated from the records, and its amounts cannot be edited. */
export const ADJUSTMENT_ORIGINS = ['manual', 'proposal'] as const;

export const EXPLANATION_RULE: TextRule = { maxLength: MAX_COMMENT_LENGTH };
export const MAX_EVIDENCE_COUNT = 5;
export const MAX_ADJUSTMENT_DIGITS = 12;

/** Signed euro amounts. An omitted category is zero. */
export type AdjustmentAmounts = Partial<Record<StatementCategory, string>>;

export function validateAdjustmentAmounts(amounts: AdjustmentAmounts): string | undefined {
  return Object.values(amounts).every((amount) => Fraction.from(amount).isZero())
    ? 'Enter an amount on at least one line.'
    : undefined;
}

/** A manual adjustment carries its own indirect costs, at the statement's flat rate. */
export function calculateAdjustmentFigures(amounts: AdjustmentAmounts): StatementFigures {
  return calculateStatementFigures(mapCategories((category) => [amounts[category] ?? 0]));
}

/**
 * Compares today's recalculation of a period with `claims`: its submitted figures and the proposals
 * accepted for it. Indirect costs are a difference too, since 25% of the other differences can be a
 * cent off. Returns undefined when every line agrees.
 */
export function proposeAdjustment(recalculated: LineAmounts, claims: readonly LineAmounts[]) {
  const claimed = sumStatementFigures(claims);
  const figures = subtractStatementFigures(recalculated, claimed);
  return listNonZeroLines(figures).length > 0 ? { claimed, figures } : undefined;
}
