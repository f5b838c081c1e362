import type { PlannedCosts } from '@consorta/domain/budgetFigures';
import { mapCategories } from '@consorta/domain/statementFigures';
import type { Budget, BudgetPlan, BudgetPlanInput } from '../../src/modules/budgets/schemas';
import type { Project } from '../../src/modules/projects/schemas';
import type { TestMember } from './accounts';

/** Whatever is omitted is zero. */
type PlanChanges = Partial<Omit<BudgetPlanInput, 'costsEur'>> & {
  costsEur?: Partial<PlannedCosts>;
};

export function getBudgetPlanPath(project: Project, orgId: string): string {
  return `/projects/${project.id}/budget-plans/${orgId}`;
}

/** Sends the request without asserting its status. */
export function sendBudgetPlan(
  editor: TestMember,
  project: Project,
  { costsEur = {}, workPackages = [], version = 0 }: PlanChanges,
  orgId = editor.orgId,
) {
  return editor.client.put(getBudgetPlanPath(project, orgId)).send({
    costsEur: mapCategories((category) => costsEur[category] ?? '0'),
    workPackages,
    version,
  });
}

export async function saveBudgetPlan(
  ...parameters: Parameters<typeof sendBudgetPlan>
): Promise<BudgetPlan> {
  const response = await sendBudgetPlan(...parameters).expect(200);
  return response.body as BudgetPlan;
}

/** The budget of `orgId`, or the consortium's when it is omitted. */
export async function getBudget(
  { client }: TestMember,
  project: Project,
  orgId?: string,
): Promise<Budget> {
  const path = `/projects/${project.id}/budget`;
  const response = await client.get(orgId ? `${path}/${orgId}` : path).expect(200);
  return response.body as Budget;
}
