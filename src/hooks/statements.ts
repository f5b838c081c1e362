import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import { sendRequest, sendWrite } from '../lib/httpClient';
import { queryClient } from '../lib/queryClient';

const STATEMENT_PATH = '/periods/{periodId}/statements/{orgId}';

type StatementKey = { periodId: string; orgId: string };

// A statement contains other people's pay, so it is never persisted.
function getStatementQuery({ periodId, orgId }: StatementKey) {
  return queryOptions({
    queryKey: ['statements', periodId, orgId],
    queryFn: () => sendRequest('get', STATEMENT_PATH, { path: { periodId, orgId } }),
  });
}

function cacheStatement(statement: Schema<'StatementResponse'>): void {
  queryClient.setQueryData(getStatementQuery(statement).queryKey, statement);
}

export function useStatement(key: StatementKey) {
  return useQuery(getStatementQuery(key));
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
