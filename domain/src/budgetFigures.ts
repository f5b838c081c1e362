import { Fraction } from './fraction';
import { formatEuros, formatQuantity } from './numberFormat';
import {
  calculateStatementFigures,
  mapCategories,
  STATEMENT_CATEGORIES,
  type StatementCategory,
  type StatementFigures,
} from './statementFigures';

export const BUDGET_DECIMAL_PLACES = 2;

const MAX_PLANNED_COST_EUR = '999999999.99';
const MAX_PLANNED_PERSON_MONTHS = '9999.99';

/** A partner's planned euros in each direct cost category. */
export type PlannedCosts = Record<StatementCategory, string>;

export function validatePlannedCost(amountEur: string): string | undefined {
  return Fraction.from(amountEur).isGreaterThan(MAX_PLANNED_COST_EUR)
    ? `Enter at most ${formatEuros(MAX_PLANNED_COST_EUR)}.`
    : undefined;
}

export function validatePlannedPersonMonths(personMonths: string): string | undefined {
  return Fraction.from(personMonths).isGreaterThan(MAX_PLANNED_PERSON_MONTHS)
    ? `Enter at most ${formatQuantity(MAX_PLANNED_PERSON_MONTHS)} person-months.`
    : undefined;
}

export function hasPlannedCosts(costs: PlannedCosts): boolean {
  return STATEMENT_CATEGORIES.some((category) => !Fraction.from(costs[category]).isZero());
}

/** Planned indirect costs follow the same flat rate as the statement's. */
export function calculatePlannedFigures(costs: PlannedCosts): StatementFigures {
  return calculateStatementFigures(mapCategories((category) => [costs[category]]));
}
