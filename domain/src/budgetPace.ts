import { countMonths, type DateRange } from './dateRange';
import { Fraction, type FractionInput } from './fraction';

/** Costs count once they are approved, so a pace over fewer months says little. */
export const MIN_PROJECTION_MONTHS = 3;

/** How far the projected total may lie from the budget and still be on plan. */
const PACE_TOLERANCE_PERCENTAGE = 10;

export type BudgetPace = 'overBudget' | 'tooEarly' | 'abovePlan' | 'belowPlan' | 'onPlan';

/** The months of `project` that have passed at the end of `date`, with their fraction. */
export function countElapsedMonths({ startDate, endDate }: DateRange, date: string): Fraction {
  return date < startDate
    ? Fraction.ZERO
    : countMonths({ startDate, endDate: date < endDate ? date : endDate });
}

/** From 0 before the project to 1 after it. */
export function calculateElapsedShare(project: DateRange, date: string): Fraction {
  return countElapsedMonths(project, date).divide(countMonths(project));
}

/** The plan spreads the budget evenly over the project. */
export function calculatePlannedToDate(
  plannedEur: FractionInput,
  project: DateRange,
  date: string,
): Fraction {
  return calculateElapsedShare(project, date).multiply(plannedEur);
}

/** The total at the project's end if spending continues at its average so far. */
export function calculateProjectedTotal(
  actualEur: FractionInput,
  project: DateRange,
  today: string,
): Fraction | undefined {
  const isTooEarly =
    today < project.endDate && countElapsedMonths(project, today).isLessThan(MIN_PROJECTION_MONTHS);
  return isTooEarly
    ? undefined
    : Fraction.from(actualEur).divide(calculateElapsedShare(project, today));
}

export function getBudgetPace(
  { plannedEur, actualEur }: { plannedEur: FractionInput; actualEur: FractionInput },
  project: DateRange,
  today: string,
): BudgetPace {
  const planned = Fraction.from(plannedEur);
  if (planned.isLessThan(actualEur)) {
    return 'overBudget';
  }
  const projected = calculateProjectedTotal(actualEur, project, today);
  if (!projected) {
    return 'tooEarly';
  }
  const tolerance = planned.multiply(PACE_TOLERANCE_PERCENTAGE).divide(100);
  if (projected.isGreaterThan(planned.add(tolerance))) {
    return 'abovePlan';
  }
  return projected.isLessThan(planned.subtract(tolerance)) ? 'belowPlan' : 'onPlan';
}
