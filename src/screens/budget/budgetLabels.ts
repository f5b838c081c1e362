import type { BudgetPace } from '@consorta/domain/budgetPace';
import { Fraction, type FractionInput } from '@consorta/domain/fraction';
import { formatQuantity } from '@consorta/domain/numberFormat';
import type { StatusAppearance } from '../../components/statuses';

export const PACE_STATUSES: Record<BudgetPace, StatusAppearance> = {
  onPlan: { label: 'On plan', icon: 'checkmark-circle', tone: 'success' },
  abovePlan: { label: 'Above plan', icon: 'trending-up', tone: 'warning' },
  belowPlan: { label: 'Below plan', icon: 'trending-down', tone: 'info' },
  overBudget: { label: 'Over budget', icon: 'alert-circle', tone: 'danger' },
  tooEarly: { label: 'Too early to tell', icon: 'hourglass', tone: 'neutral' },
};

/** A planned amount of zero means that nothing was entered. */
export function isNonZero(amount: string): boolean {
  return !Fraction.from(amount).isZero();
}

/** "40%" for 0.4. */
export function formatShare(share: FractionInput): string {
  return `${formatQuantity(Fraction.from(share).multiply(100), 0)}%`;
}
