import { calculatePlannedFigures, type PlannedCosts } from '@consorta/domain/budgetFigures';
import { mapCategories } from '@consorta/domain/statementFigures';
import type { Schema } from '../../src/lib/apiContract';

type Project = Schema<'Project'>;
type Costs = Partial<PlannedCosts>;

function completeCosts(costs: Costs): PlannedCosts {
  return mapCategories((category) => costs[category] ?? '0.00');
}

export function buildBudgetPlan(
  project: Project,
  overrides: Partial<Schema<'BudgetPlan'>> = {},
): Schema<'BudgetPlan'> {
  return {
    projectId: project.id,
    orgId: project.coordinatorOrgId,
    orgShortName: 'Nordvik',
    costsEur: completeCosts({}),
    workPackages: [],
    version: 0,
    ...overrides,
  };
}

/** The coordinating organisation's budget, with all of `actualCosts` in period 1. */
export function buildPartnerBudget(
  project: Project,
  plannedCosts: Costs,
  actualCosts: Costs,
): Schema<'PartnerBudget'> {
  const actual = calculatePlannedFigures(completeCosts(actualCosts));
  return {
    scope: 'partner',
    orgId: project.coordinatorOrgId,
    orgShortName: 'Nordvik',
    planned: calculatePlannedFigures(completeCosts(plannedCosts)),
    actual,
    hasMissingRates: false,
    periods: project.periods.map(({ id, index }) => ({
      periodId: id,
      actualEur: index === 1 ? actual.totalEur : '0.00',
    })),
    plannedPersonMonths: '0.00',
    actualPersonMonths: '0.00',
    workPackages: [],
  };
}
