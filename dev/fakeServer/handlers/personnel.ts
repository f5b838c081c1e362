import { sumCostItems } from '@consorta/domain/costItemRules';
import { calculateEurValue, normaliseCurrencyAmount } from '@consorta/domain/currency';
import { calculateDailyRate } from '@consorta/domain/personnelCost';
import { randomUUID } from 'node:crypto';
import type { Schema } from '../../../src/lib/apiContract';
import { Collection } from '../collection';
import { assertVersion, defineHandler } from '../handler';
import { users } from './accounts';
import { requireAttachedFile } from './attachments';
import { projects } from './projects';

type CostItem = Schema<'CostItem'>;

const RATE_PATH = '/organisations/{orgId}/personnel-rates/{userId}/{year}';

/** By "userId/year". */
export const personnelRates = new Collection<Schema<'PersonnelRate'>>();
export const costItems = new Collection<CostItem>();

export function savePersonnelRate(person: Schema<'User'>, year: number, annualCostEur: string) {
  return personnelRates.saveItem(`${person.id}/${year}`, {
    orgId: person.orgId ?? '',
    userId: person.id,
    year,
    annualCostEur,
    dailyRateEur: calculateDailyRate(annualCostEur).toFixed(2),
  });
}

function saveCostItem(
  identity: Pick<CostItem, 'id' | 'projectId' | 'orgId' | 'version'>,
  input: Schema<'CostItemInput'>,
): CostItem {
  const currencyAmount = normaliseCurrencyAmount(input);
  return costItems.saveItem(identity.id, {
    supplier: '',
    accountingReference: '',
    workPackageId: null,
    attachmentId: null,
    attachment: input.attachmentId ? requireAttachedFile(input.attachmentId) : null,
    ...input,
    ...currencyAmount,
    ...identity,
    amountEur: calculateEurValue(currencyAmount).toFixed(2),
  });
}

export function insertCostItem(project: Schema<'Project'>, input: Schema<'CostItemInput'>) {
  const orgId = project.coordinatorOrgId;
  return saveCostItem({ id: randomUUID(), projectId: project.id, orgId, version: 1 }, input);
}

export const personnelHandlers = [
  defineHandler('get', '/organisations/{orgId}/personnel-rates', ({ params }) => ({
    items: users
      .listItems()
      .filter((user) => user.orgId === params.orgId)
      .map(({ id, displayName, email }) => ({
        userId: id,
        displayName,
        email,
        isActive: true,
        hours: '0',
        hasHoursWithoutRate: false,
        rate: personnelRates.get(`${id}/${params.year}`) ?? null,
      })),
  })),
  defineHandler('put', RATE_PATH, ({ params, body }) =>
    savePersonnelRate(users.requireItem(params.userId), Number(params.year), body.annualCostEur),
  ),
  defineHandler('delete', RATE_PATH, ({ params }) => {
    personnelRates.delete(`${params.userId}/${params.year}`);
  }),
  defineHandler('get', '/projects/{projectId}/cost-items', ({ params }) => {
    const project = projects.requireItem(params.projectId);
    const range = project.periods.find(({ id }) => id === params.periodId) ?? project;
    const items = costItems
      .listItems()
      .filter(({ projectId }) => projectId === project.id)
      .filter(({ date }) => range.startDate <= date && date <= range.endDate);
    return { items, ...sumCostItems(items) };
  }),
  defineHandler('post', '/projects/{projectId}/cost-items', ({ params, body }) =>
    insertCostItem(projects.requireItem(params.projectId), body),
  ),
  defineHandler('get', '/cost-items/{costItemId}', ({ params }) =>
    costItems.requireItem(params.costItemId),
  ),
  defineHandler('put', '/cost-items/{costItemId}', ({ params, body }) => {
    const { id, projectId, orgId, version } = costItems.requireItem(params.costItemId);
    assertVersion({ version }, body.version);
    return saveCostItem({ id, projectId, orgId, version: version + 1 }, body);
  }),
  defineHandler('delete', '/cost-items/{costItemId}', ({ params }) => {
    costItems.delete(costItems.requireItem(params.costItemId).id);
  }),
];
