import { defineRoute } from '../../http/route';
import { createListSchema, projectParamsSchema } from '../../http/schemas';
import { tripParamsSchema } from '../trips/schemas';
import { approveReport, listPendingReports, returnReport, submitReport } from './approvalService';
import { getReport } from './reportAccess';
import {
  expenseReportDetailSchema,
  pendingReportSchema,
  reportInputSchema,
  reportParamsSchema,
  reportReturnSchema,
  reportUpdateSchema,
  reportVersionSchema,
} from './schemas';
import { createReport, deleteReport, updateReport } from './service';

const REPORT_PATH = '/expense-reports/{reportId}';

export const expenseReportRoutes = [
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}/pending-expense-reports',
    operationId: 'listPendingExpenseReports',
    summary: 'Lists the reports that the user can approve, longest waiting first (approver)',
    params: projectParamsSchema,
    response: createListSchema(pendingReportSchema),
    handle: async (context, { params }) => ({
      items: await listPendingReports(context, params.projectId),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/trips/{tripId}/expense-reports',
    operationId: 'createExpenseReport',
    summary: "Creates the user's draft report for a trip (traveller)",
    params: tripParamsSchema,
    body: reportInputSchema,
    response: expenseReportDetailSchema,
    status: 201,
    handle: (context, { params, body }) => createReport(context, params.tripId, body),
  }),
  defineRoute({
    method: 'get',
    path: REPORT_PATH,
    operationId: 'getExpenseReport',
    summary: 'Reads a report (its filer, or an approver)',
    params: reportParamsSchema,
    response: expenseReportDetailSchema,
    handle: (context, { params }) => getReport(context, params.reportId),
  }),
  defineRoute({
    method: 'put',
    path: REPORT_PATH,
    operationId: 'updateExpenseReport',
    summary: "Replaces the items of the user's draft or returned report",
    params: reportParamsSchema,
    body: reportUpdateSchema,
    response: expenseReportDetailSchema,
    handle: (context, { params, body }) => updateReport(context, params.reportId, body),
  }),
  defineRoute({
    method: 'delete',
    path: REPORT_PATH,
    operationId: 'deleteExpenseReport',
    summary: "Deletes the user's draft report",
    params: reportParamsSchema,
    handle: (context, { params }) => deleteReport(context, params.reportId),
  }),
  defineRoute({
    method: 'post',
    path: `${REPORT_PATH}/submit`,
    operationId: 'submitExpenseReport',
    summary: "Submits the user's report for approval",
    params: reportParamsSchema,
    body: reportVersionSchema,
    response: expenseReportDetailSchema,
    handle: (context, { params, body }) => submitReport(context, params.reportId, body.version),
  }),
  defineRoute({
    method: 'post',
    path: `${REPORT_PATH}/approve`,
    operationId: 'approveExpenseReport',
    summary: 'Approves a submitted report (approver)',
    params: reportParamsSchema,
    body: reportVersionSchema,
    response: expenseReportDetailSchema,
    handle: (context, { params, body }) => approveReport(context, params.reportId, body.version),
  }),
  defineRoute({
    method: 'post',
    path: `${REPORT_PATH}/return`,
    operationId: 'returnExpenseReport',
    summary: 'Returns a submitted or approved report with a comment (approver)',
    params: reportParamsSchema,
    body: reportReturnSchema,
    response: expenseReportDetailSchema,
    handle: (context, { params, body }) => returnReport(context, params.reportId, body),
  }),
];
