import { defineRoute } from '../../http/route';
import { projectParamsSchema } from '../../http/schemas';
import {
  costItemFilterSchema,
  costItemInputSchema,
  costItemListSchema,
  costItemParamsSchema,
  costItemSchema,
  costItemUpdateSchema,
} from './schemas';
import {
  createCostItem,
  deleteCostItem,
  getCostItem,
  listCostItems,
  updateCostItem,
} from './service';

export const costItemRoutes = [
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}/cost-items',
    operationId: 'listCostItems',
    summary: "Lists the cost items of the user's organisation, latest first (administrator)",
    params: projectParamsSchema,
    query: costItemFilterSchema,
    response: costItemListSchema,
    handle: (context, { params, query }) => listCostItems(context, params.projectId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/projects/{projectId}/cost-items',
    operationId: 'createCostItem',
    summary: "Records a cost of the user's organisation (administrator)",
    params: projectParamsSchema,
    body: costItemInputSchema,
    response: costItemSchema,
    status: 201,
    handle: (context, { params, body }) => createCostItem(context, params.projectId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/cost-items/{costItemId}',
    operationId: 'getCostItem',
    summary: "Reads a cost item (its organisation's administrator)",
    params: costItemParamsSchema,
    response: costItemSchema,
    handle: (context, { params }) => getCostItem(context, params.costItemId),
  }),
  defineRoute({
    method: 'put',
    path: '/cost-items/{costItemId}',
    operationId: 'updateCostItem',
    summary: "Replaces a cost item's values (its organisation's administrator)",
    params: costItemParamsSchema,
    body: costItemUpdateSchema,
    response: costItemSchema,
    handle: (context, { params, body }) => updateCostItem(context, params.costItemId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/cost-items/{costItemId}',
    operationId: 'deleteCostItem',
    summary: "Deletes a cost item (its organisation's administrator)",
    params: costItemParamsSchema,
    handle: (context, { params }) => deleteCostItem(context, params.costItemId),
  }),
];
