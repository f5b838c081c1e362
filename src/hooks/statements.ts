import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import { sendApiRequest, sendWrite } from '../lib/httpClient';
import { queryClient } from '../lib/queryClient';

const STATEMENT_PATH = '/periods/{periodId}/statements/{orgId}';

type StatementKey = { periodId: string; orgId: string };

/** The route parameters of a statement's screens. `submission` selects a reopened submission. */
export type StatementParams = StatementKey & { projectId: string; submission?: string };

// A statement contains other people's pay, so it is never persisted.
function getStatementQuery({ periodId, orgId, submission }: StatementParams) {
  return queryOptions({
    queryKey: ['statements', periodId, orgId, submission],
    queryFn: () =>
      sendApiRequest('get', STATEMENT_PATH, {
        path: { periodId, orgId },
        query: { submission: submission ? Number(submission) : undefined },
      }),
  });
}

function cacheStatement(statement: Schema<'StatementResponse'>): void {
  queryClient.setQueryData(getStatementQuery(statement).queryKey, statement);
}

export function getStatementParams(statement: Schema<'StatementResponse'>): StatementParams {
  const { projectId, periodId, orgId, isSuperseded, submissionNumber } = statement;
  const params = { projectId, periodId, orgId };
  return isSuperseded ? { ...params, submission: String(submissionNumber) } : params;
}

export function useStatement(params: StatementParams) {
  return useQuery(getStatementQuery(params));
}

export function useMarkStatementReady({ periodId, orgId }: StatementKey) {
  return useMutation({
    mutationFn: (expectedTotalEur: string) =>
      sendWrite('post', `${STATEMENT_PATH}/mark-ready`, {
        path: { periodId, orgId },
        body: { expectedTotalEur },
      }),
    onSuccess: cacheStatement,
  });
}

export function useReturnStatement({ periodId, orgId }: StatementKey) {
  return useMutation({
    mutationFn: (comment: string) =>
      sendWrite('post', `${STATEMENT_PATH}/return`, {
        path: { periodId, orgId },
        body: { comment },
      }),
    onSuccess: cacheStatement,
  });
}
