import type { Schema } from '../../src/lib/apiContract';
import type { MemberAccount } from './accounts';

/** By default a daily rate of 300.00 in 2025. */
export function setAnnualCost(
  administrator: MemberAccount,
  person: { id: string },
  { year = 2025, annualCostEur = '64500.00' } = {},
) {
  return administrator.sendApiRequest(
    'put',
    '/organisations/{orgId}/personnel-rates/{userId}/{year}',
    { path: { orgId: administrator.orgId, userId: person.id, year }, body: { annualCostEur } },
  );
}

/** By default 1,000.00 EUR of other goods, on the project's first day. */
export function createCostItem(
  administrator: MemberAccount,
  project: Schema<'Project'>,
  overrides: Partial<Schema<'CostItemInput'>> = {},
) {
  return administrator.sendApiRequest('post', '/projects/{projectId}/cost-items', {
    path: { projectId: project.id },
    body: {
      category: 'otherGoods',
      date: project.startDate,
      description: 'Sensors',
      amount: '1000.00',
      currency: 'EUR',
      ...overrides,
    },
  });
}
