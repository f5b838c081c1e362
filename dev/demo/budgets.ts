import type { PlannedCosts } from '@consorta/domain/budgetFigures';
import { mapCategories } from '@consorta/domain/statementFigures';
import type { DemoPeople, DemoPerson } from './organisations';
import { getNumberedItem, type DemoProject, type DemoProjects } from './projects';

/** `personMonths` follows the order of the project's work packages. */
function createBudgetPlan(
  project: DemoProject,
  { orgId, sendApiRequest }: DemoPerson,
  costsEur: Partial<PlannedCosts>,
  personMonths: readonly number[],
) {
  return sendApiRequest('put', '/projects/{projectId}/budget-plans/{orgId}', {
    path: { projectId: project.id, orgId },
    body: {
      costsEur: mapCategories((category) => costsEur[category] ?? '0'),
      workPackages: personMonths.map((months, index) => ({
        workPackageId: getNumberedItem(project.workPackages, index + 1).id,
        personMonths: String(months),
      })),
      version: 0,
    },
  });
}

/** In GRIDX, Maravel Islands spends above its plan and Kymera Grid below it. */
export async function createBudgets(people: DemoPeople, { gridx, heatloop }: DemoProjects) {
  const { marta, tiago, piet, tereza, eleni } = people;
  await Promise.all([
    createBudgetPlan(
      gridx,
      marta,
      {
        personnel: '440000',
        subcontracting: '45000',
        travel: '16000',
        equipment: '14000',
        otherGoods: '18000',
      },
      [5, 32, 20, 6, 3, 8],
    ),
    createBudgetPlan(
      gridx,
      tiago,
      { personnel: '92000', travel: '9000', equipment: '15000' },
      [2, 11, 10, 2, 1, 2],
    ),
    createBudgetPlan(
      gridx,
      piet,
      { personnel: '160000', travel: '8000', otherGoods: '12000' },
      [1.5, 9, 5, 2, 1.5, 1],
    ),
    createBudgetPlan(
      gridx,
      tereza,
      { personnel: '135000', travel: '7000', otherGoods: '18000' },
      [2, 13, 7, 8, 0, 1],
    ),
    createBudgetPlan(gridx, eleni, { personnel: '120000', travel: '8000' }, [2, 11, 6, 0, 12, 1]),
    createBudgetPlan(heatloop, piet, { personnel: '82000', travel: '6000' }, [1, 9]),
    createBudgetPlan(
      heatloop,
      marta,
      { personnel: '105000', travel: '4000', equipment: '16000' },
      [2, 16],
    ),
  ]);
}
