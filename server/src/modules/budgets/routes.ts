import { defineRoute } from '../../http/route';
import { projectParamsSchema } from '../../http/schemas';
import { getBudgetPlan, saveBudgetPlan } from './planService';
import {
  budgetParamsSchema,
  budgetPlanInputSchema,
  budgetPlanSchema,
  consortiumBudgetSchema,
  partnerBudgetSchema,
} from './schemas';
import { getConsortiumBudget, getPartnerBudget } from './service';

export const budgetRoutes = [
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}/budget',
    operationId: 'getConsortiumBudget',
    summary: 'Compares the statements of all beneficiaries with their plans (coordinator)',
    params: projectParamsSchema,
    response: consortiumBudgetSchema,
    handle: (context, { params }) => getConsortiumBudget(context, params.projectId),
  }),
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}/budget/{orgId}',
    operationId: 'getPartnerBudget',
    summary: "Compares a partner's statements with its plan (that partner, or the coordinator)",
    params: budgetParamsSchema,
    response: partnerBudgetSchema,
    handle: (context, { params }) => getPartnerBudget(context, params),
  }),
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
