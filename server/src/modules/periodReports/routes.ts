import { defineRoute } from '../../http/route';
import { reportingPeriodSchema } from '../projects/schemas';
import { periodParamsSchema } from '../statements/figureSchemas';
import { submissionQuerySchema } from '../statements/schemas';
import { reopenPeriod } from './reopenService';
import { periodReportSchema, reopenInputSchema, submitInputSchema } from './schemas';
import { getPeriodReport, submitPeriod } from './service';

export const periodReportRoutes = [
  defineRoute({
    method: 'get',
    path: '/periods/{periodId}/report',
    operationId: 'getPeriodReport',
    summary: "Reads each partner's status and totals, and the deliverables due (coordinator)",
    params: periodParamsSchema,
    query: submissionQuerySchema,
    response: periodReportSchema,
    handle: (context, { params, query }) =>
      getPeriodReport(context, params.periodId, query.submission),
  }),
  defineRoute({
    method: 'post',
    path: '/periods/{periodId}/submit',
    operationId: 'submitPeriod',
    summary: 'Records the period report and locks the period (coordinator)',
    params: periodParamsSchema,
    body: submitInputSchema,
    response: reportingPeriodSchema,
    handle: (context, { params, body }) => submitPeriod(context, params.periodId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/periods/{periodId}/reopen',
    operationId: 'reopenPeriod',
    summary: 'Unlocks the latest submitted period, and keeps its submission (coordinator)',
    params: periodParamsSchema,
    body: reopenInputSchema,
    response: reportingPeriodSchema,
    handle: (context, { params, body }) => reopenPeriod(context, params.periodId, body.reason),
  }),
];
