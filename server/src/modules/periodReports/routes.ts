import { defineRoute } from '../../http/route';
import { reportingPeriodSchema } from '../projects/schemas';
import { periodParamsSchema, periodReportSchema, submitInputSchema } from './schemas';
import { getPeriodReport, submitPeriod } from './service';

export const periodReportRoutes = [
  defineRoute({
    method: 'get',
    path: '/periods/{periodId}/report',
    operationId: 'getPeriodReport',
    summary: "Reads each partner's status and totals, and the deliverables due (coordinator)",
    params: periodParamsSchema,
    response: periodReportSchema,
    handle: (context, { params }) => getPeriodReport(context, params.periodId),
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
];
