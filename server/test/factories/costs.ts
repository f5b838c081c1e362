import type { CostItem, CostItemInput } from '../../src/modules/costItems/schemas';
import type { PersonnelRate } from '../../src/modules/personnel/schemas';
import type { Project } from '../../src/modules/projects/schemas';
import type { TestMember } from './accounts';

/** By default a daily rate of 300.00 in 2026. */
export async function setAnnualCost(
  administrator: TestMember,
  person: TestMember,
  { year = 2026, annualCostEur = '64500.00' } = {},
): Promise<PersonnelRate> {
  const response = await administrator.client
    .put(`/organisations/${administrator.orgId}/personnel-rates/${person.id}/${year}`)
    .send({ annualCostEur })
    .expect(200);
  return response.body as PersonnelRate;
}

/** By default 1,000.00 EUR of other goods, in period 1 of the default project. */
export function buildCostItemInput(overrides: Partial<CostItemInput> = {}): CostItemInput {
  return {
    category: 'otherGoods',
    date: '2026-03-10',
    description: 'Sensors',
    amount: '1000.00',
    currency: 'EUR',
    ...overrides,
  };
}

export async function createCostItem(
  administrator: TestMember,
  project: Project,
  overrides: Partial<CostItemInput> = {},
): Promise<CostItem> {
  const response = await administrator.client
    .post(`/projects/${project.id}/cost-items`)
    .send(buildCostItemInput(overrides))
    .expect(201);
  return response.body as CostItem;
}
