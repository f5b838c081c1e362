import { calculateElapsedShare } from '@consorta/domain/budgetPace';
import { Fraction } from '@consorta/domain/fraction';
import type { Budget } from '../../hooks/budgets';
import type { Schema } from '../../lib/apiContract';

export interface SpendPoint {
  /** The elapsed share of the project, from 0 to 1. */
  position: number;
  amountEur: number;
}

/** Statements give one total per period, so the curve has a point per ended period, and today. */
export function listSpendPoints(project: Schema<'Project'>, budget: Budget, today: string) {
  const createPoint = (date: string, amountEur: Fraction): SpendPoint => ({
    position: calculateElapsedShare(project, date).toNumber(),
    amountEur: amountEur.toNumber(),
  });
  const periodTotals = budget.periods.map(({ actualEur }) => actualEur);
  const periodPoints = project.periods
    .filter(({ endDate }) => endDate < today)
    .map(({ index, endDate }) => createPoint(endDate, Fraction.sum(periodTotals.slice(0, index))));
  const todayPoint = createPoint(today, Fraction.from(budget.actual.totalEur));
  return { points: [{ position: 0, amountEur: 0 }, ...periodPoints, todayPoint], todayPoint };
}

/** Zero and two round amounts, the higher of which is at most `maxAmountEur`. */
export function listAmountTicks(maxAmountEur: number): number[] {
  const halfAmount = maxAmountEur / 2;
  const magnitude = 10 ** Math.floor(Math.log10(halfAmount));
  const interval = Math.floor(halfAmount / magnitude) * magnitude;
  return [0, interval, 2 * interval];
}

/** "€400k", "€1.2M". */
export function formatAmountTick(amountEur: number): string {
  if (amountEur >= 1_000_000) {
    return `€${amountEur / 1_000_000}M`;
  }
  return amountEur >= 1000 ? `€${amountEur / 1000}k` : `€${amountEur}`;
}
