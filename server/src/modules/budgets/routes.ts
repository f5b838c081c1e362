import { defineRoute } from '../../http/route';
import { getBudgetPlan, saveBudgetPlan } from './planService';
import { budgetParamsSchema, budgetPlanInputSchema, budgetPlanSchema } from './schemas';

export const budgetRoutes = [
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}/budget-plans/{orgId}',
    operationId: 'getBudgetPlan',
    summary: "Reads a partner's planned costs and person-months (that partner, or the coordinator)",
    params: budgetParamsSchema,
    response: budgetPlanSchema,
    handle: (context, { params }) => getBudgetPlan(context, params),
  }),
  defineRoute({
    method: 'put',
    path: '/projects/{projectId}/budget-plans/{orgId}',
    operationId: 'saveBudgetPlan',
    summary: "Replaces a partner's plan (that partner, or the coordinator)",
    params: budgetParamsSchema,
    body: budgetPlanInputSchema,
    response: budgetPlanSchema,
    handle: (context, { params, body }) => saveBudgetPlan(context, params, body),
  }),
];
