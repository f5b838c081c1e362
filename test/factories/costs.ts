import { insertCostItem } from '../../dev/fakeServer/handlers/costItems';
import type { Schema } from '../../src/lib/apiContract';

/** By default 1,000.00 EUR of other goods, on the project's first day. */
export function createCostItem(
  project: Schema<'Project'>,
  overrides: Partial<Schema<'CostItemInput'>> = {},
) {
  return insertCostItem(project, {
    category: 'otherGoods',
    date: project.startDate,
    description: 'Sensors',
    amount: '1000.00',
    currency: 'EUR',
    ...overrides,
  });
}
