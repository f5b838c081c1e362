import { summariseCostItems } from '@consorta/domain/costItemRules';
import { calculateEurValue, normaliseCurrencyAmount } from '@consorta/domain/currency';
import { randomUUID } from 'node:crypto';
import type { Schema } from '../../../src/lib/apiContract';
import { Collection } from '../collection';
import { assertVersion, defineHandler } from '../handler';
import { requireAttachedFile } from './attachments';
import { projects } from './projects';

type CostItem = Schema<'CostItem'>;

export const costItems = new Collection<CostItem>();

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
    depreciation: null,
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

export const costItemHandlers = [
  defineHandler('get', '/projects/{projectId}/cost-items', ({ params }) => {
    const project = projects.requireItem(params.projectId);
    const range = project.periods.find(({ id }) => id === params.periodId) ?? project;
    const items = costItems.listItems().filter(({ projectId }) => projectId === project.id);
    return summariseCostItems(items, range);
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
