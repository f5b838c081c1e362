import { calculatePlannedFigures } from '@consorta/domain/budgetFigures';
import { sumPersonMonths } from '@consorta/domain/consolidation';
import { sumStatementFigures, sumStatementTotals } from '@consorta/domain/statementFigures';
import type { Queryable } from '../../database/query';
import type { RequestContext } from '../../http/context';
import { requireProjectRole } from '../access/service';
import { selectPeriods } from '../projects/queries';
import type { ClaimSummary, Statement } from '../statements/types';
import { loadStatementSummaries } from '../storedSummaries/service';
import { selectWorkPackages } from '../workPackages/queries';
import type { WorkPackage } from '../workPackages/schemas';
import { getBudgetPlan } from './planService';
import { selectBudgetPlans } from './queries';
import type { Budget, BudgetKey, BudgetPlan, ConsortiumBudget, PartnerBudget } from './schemas';

interface PeriodStatements {
  periodId: string;
  statements: Statement<ClaimSummary>[];
}

/** For one partner (`orgId`) or for all, in the same number of queries. */
async function loadPeriodStatements(database: Queryable, projectId: string, orgId?: string) {
  const periods: PeriodStatements[] = [];
  for (const period of await selectPeriods(database, [projectId])) {
    const statements = await loadStatementSummaries(database, period, orgId);
    periods.push({ periodId: period.id, statements });
  }
  return periods;
}

function sumClaimTotals(statements: readonly Statement<ClaimSummary>[]): string {
  return sumStatementTotals(statements.map(({ claim }) => claim));
}

function buildBudget(
  plans: readonly BudgetPlan[],
  periods: readonly PeriodStatements[],
  workPackages: readonly WorkPackage[],
): Budget {
  const claims = periods.flatMap((period) => period.statements.map(({ claim }) => claim));
  const plannedRows = plans.flatMap((plan) => plan.workPackages);
  const actualRows = claims.flatMap((claim) => claim.workPackages);
  return {
    planned: sumStatementFigures(plans.map(({ costsEur }) => calculatePlannedFigures(costsEur))),
    actual: sumStatementFigures(
      claims.flatMap((claim) => [claim.figures, claim.adjustmentFigures]),
    ),
    hasMissingRates: claims.some((claim) => claim.hasMissingRates),
    periods: periods.map((period) => ({
      periodId: period.periodId,
      actualEur: sumClaimTotals(period.statements),
    })),
    plannedPersonMonths: sumPersonMonths(plannedRows),
    actualPersonMonths: sumPersonMonths(claims),
    workPackages: workPackages.map(({ id, number, title, startMonth, endMonth }) => ({
      id,
      number,
      title,
      startMonth,
      endMonth,
      plannedPersonMonths: sumPersonMonths(plannedRows.filter((row) => row.workPackageId === id)),
      actualPersonMonths: sumPersonMonths(actualRows.filter((row) => row.id === id)),
    })),
  };
}

export async function getPartnerBudget(
  context: RequestContext,
  key: BudgetKey,
): Promise<PartnerBudget> {
  const { database } = context;
  const plan = await getBudgetPlan(context, key);
  const periods = await loadPeriodStatements(database, key.projectId, key.orgId);
  const workPackages = await selectWorkPackages(database, key.projectId);
  return {
    scope: 'partner',
    orgId: plan.orgId,
    orgShortName: plan.orgShortName,
    ...buildBudget([plan], periods, workPackages),
  };
}

export async function getConsortiumBudget(
  context: RequestContext,
  projectId: string,
): Promise<ConsortiumBudget> {
  const { database } = context;
  await requireProjectRole(context, projectId, 'coordinator');
  const plans = await selectBudgetPlans(database, projectId);
  const periods = await loadPeriodStatements(database, projectId);
  const workPackages = await selectWorkPackages(database, projectId);
  const statements = periods.flatMap((period) => period.statements);
  return {
    scope: 'consortium',
    ...buildBudget(plans, periods, workPackages),
    partners: plans.map(({ orgId, orgShortName, costsEur }) => ({
      orgId,
      orgShortName,
      plannedEur: calculatePlannedFigures(costsEur).totalEur,
      actualEur: sumClaimTotals(statements.filter((row) => row.orgId === orgId)),
    })),
  };
}
