import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import { sendApiRequest, sendWrite } from '../lib/httpClient';
import { queryClient } from '../lib/queryClient';

const PLAN_PATH = '/projects/{projectId}/budget-plans/{orgId}';

export type Budget = Schema<'ConsortiumBudget'> | Schema<'PartnerBudget'>;

type BudgetKey = { projectId: string; orgId: string };

/**
 * The budget of `orgId`, or the consortium's when it is undefined. A small partner's personnel
 * total can be one person's pay, so it is never persisted.
 */
export function useBudget(projectId: string, orgId: string | undefined) {
  return useQuery({
    queryKey: ['budgets', projectId, orgId],
    queryFn: (): Promise<Budget> =>
      orgId === undefined
        ? sendApiRequest('get', '/projects/{projectId}/budget', { path: { projectId } })
        : sendApiRequest('get', '/projects/{projectId}/budget/{orgId}', {
            path: { projectId, orgId },
          }),
  });
}

function getBudgetPlanQuery({ projectId, orgId }: BudgetKey) {
  return queryOptions({
    queryKey: ['budgetPlans', projectId, orgId],
    queryFn: () => sendApiRequest('get', PLAN_PATH, { path: { projectId, orgId } }),
  });
}

export function useBudgetPlan(key: BudgetKey) {
  return useQuery(getBudgetPlanQuery(key));
}

export function useSaveBudgetPlan({ projectId, orgId, version }: Schema<'BudgetPlan'>) {
  return useMutation({
    mutationFn: (input: Omit<Schema<'BudgetPlanInput'>, 'version'>) =>
      sendWrite('put', PLAN_PATH, { path: { projectId, orgId }, body: { ...input, version } }),
    onSuccess: (plan) => queryClient.setQueryData(getBudgetPlanQuery(plan).queryKey, plan),
  });
}
