import {
  getArchiveName,
  getDeclarationName,
  getPeriodReportName,
  getStatementName,
  type ReportFormat,
} from '@consorta/domain/documentRules';
import { useQuery } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import { createDocumentRequest, requireDocumentUri } from '../lib/documentDownload';
import type { LocalFile } from '../services/fileTypes';

const STATEMENT_PATH = '/periods/{periodId}/statements/{orgId}';

type Project = Schema<'Project'>;
type Statement = Schema<'StatementResponse'>;

function getPeriodIndex({ periods }: Project, periodId: string): number {
  return periods.findIndex(({ id }) => id === periodId) + 1;
}

export function createStatementRequest(
  project: Project,
  { periodId, orgId, orgShortName }: Statement,
  format: ReportFormat,
) {
  const name = getStatementName(project.acronym, getPeriodIndex(project, periodId), orgShortName);
  const parts = { path: { periodId, orgId }, query: { format } };
  return createDocumentRequest(`${STATEMENT_PATH}/document`, parts, name, format);
}

export function createArchiveRequest(
  project: Project,
  { periodId, orgId, orgShortName }: Statement,
) {
  const name = getArchiveName(project.acronym, getPeriodIndex(project, periodId), orgShortName);
  const parts = { path: { periodId, orgId } };
  return createDocumentRequest(`${STATEMENT_PATH}/audit-archive`, parts, name, 'zip');
}

export function createPeriodReportRequest(
  project: Project,
  period: Schema<'ReportingPeriod'>,
  format: ReportFormat,
) {
  const name = getPeriodReportName(project.acronym, period.index);
  const parts = { path: { periodId: period.id }, query: { format } };
  return createDocumentRequest('/periods/{periodId}/report/document', parts, name, format);
}

export function createDeclarationRequest(
  project: Project,
  { userId, displayName }: { userId: string; displayName: string },
  year: number,
) {
  return createDocumentRequest(
    '/projects/{projectId}/time-declarations/{userId}/{year}',
    { path: { projectId: project.id, userId, year } },
    getDeclarationName(project.acronym, year, displayName),
    'pdf',
  );
}

export function useDocumentUri(file: LocalFile) {
  return useQuery({
    queryKey: ['documents', file.id],
    queryFn: () => requireDocumentUri(file),
    networkMode: 'always',
  });
}
