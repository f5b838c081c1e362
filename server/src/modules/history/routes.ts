import { defineRoute } from '../../http/route';
import { historyPageSchema, historyQuerySchema } from './schemas';
import { getHistoryPage } from './service';

export const historyRoutes = [
  defineRoute({
    method: 'get',
    path: '/history',
    operationId: 'getHistoryPage',
    summary: "Returns a page of a record's history, the newest first, to those who may read it",
    query: historyQuerySchema,
    response: historyPageSchema,
    handle: (context, { query }) => getHistoryPage(context, query),
  }),
];
