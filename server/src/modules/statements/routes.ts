import { defineRoute } from '../../http/route';
import {
  financialStatementSchema,
  markReadyInputSchema,
  returnInputSchema,
  statementParamsSchema,
  statementResponseSchema,
  submissionQuerySchema,
} from './schemas';
import { getStatement, markStatementReady, returnStatement } from './service';

export const statementRoutes = [
  defineRoute({
    method: 'get',
    path: '/periods/{periodId}/statements/{orgId}',
    operationId: 'getStatement',
    summary: "Reads a statement (administrator), or another partner's totals (coordinator)",
    params: statementParamsSchema,
    query: submissionQuerySchema,
    response: statementResponseSchema,
    handle: (context, { params, query }) => getStatement(context, params, query.submission),
  }),
  defineRoute({
    method: 'post',
    path: '/periods/{periodId}/statements/{orgId}/mark-ready',
    operationId: 'markStatementReady',
    summary: 'Marks a statement ready and stores a snapshot of it (administrator)',
    params: statementParamsSchema,
    body: markReadyInputSchema,
    response: financialStatementSchema,
    handle: (context, { params, body }) =>
      markStatementReady(context, params, body.expectedTotalEur),
  }),
  defineRoute({
    method: 'post',
    path: '/periods/{periodId}/statements/{orgId}/return',
    operationId: 'returnStatement',
    summary: 'Returns a ready statement to its partner with a comment (coordinator)',
    params: statementParamsSchema,
    body: returnInputSchema,
    response: statementResponseSchema,
    handle: (context, { params, body }) => returnStatement(context, params, body.comment),
  }),
];
