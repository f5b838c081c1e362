import { DOCUMENT_MIME_TYPES, REPORT_FORMATS } from '@consorta/domain/documentRules';
import { defineDownloadRoute } from '../../http/streamRoute';
import { periodParamsSchema } from '../statements/figureSchemas';
import { statementParamsSchema, submissionQuerySchema } from '../statements/schemas';
import { exportArchive } from './archive/service';
import { exportDeclaration } from './declarationService';
import { declarationParamsSchema, documentQuerySchema } from './schemas';
import { exportPeriodReport, exportStatement } from './service';

const REPORT_MIME_TYPES = REPORT_FORMATS.map((format) => DOCUMENT_MIME_TYPES[format]);

export const documentRoutes = [
  defineDownloadRoute({
    path: '/periods/{periodId}/statements/{orgId}/document',
    operationId: 'exportStatement',
    summary:
      'Returns the statement as a file (its administrators; totals only for the coordinator)',
    params: statementParamsSchema,
    query: documentQuerySchema,
    mimeTypes: REPORT_MIME_TYPES,
    handle: (context, { dependencies, params, query }) =>
      exportStatement(context, dependencies.pool, params, query),
  }),
  defineDownloadRoute({
    path: '/periods/{periodId}/statements/{orgId}/audit-archive',
    operationId: 'exportAuditArchive',
    summary:
      'Streams the statement with its ledger, declarations and evidence (its administrators)',
    params: statementParamsSchema,
    query: submissionQuerySchema,
    mimeTypes: [DOCUMENT_MIME_TYPES.zip],
    handle: (context, { dependencies, params, query }) =>
      exportArchive(context, dependencies, params, query.submission),
  }),
  defineDownloadRoute({
    path: '/periods/{periodId}/report/document',
    operationId: 'exportPeriodReport',
    summary: 'Returns the consolidated report as a file (coordinator)',
    params: periodParamsSchema,
    query: documentQuerySchema,
    mimeTypes: REPORT_MIME_TYPES,
    handle: (context, { params, query }) => exportPeriodReport(context, params.periodId, query),
  }),
  defineDownloadRoute({
    path: '/projects/{projectId}/time-declarations/{userId}/{year}',
    operationId: 'exportTimeDeclaration',
    summary: "Returns a person's days and signatures of one year (the person and their approvers)",
    params: declarationParamsSchema,
    mimeTypes: [DOCUMENT_MIME_TYPES.pdf],
    handle: (context, { params }) => exportDeclaration(context, params),
  }),
];
