import {
  getArchiveName,
  getDeclarationName,
  getPeriodReportName,
  getStatementName,
  type PeriodNameParts,
  type ReportFormat,
} from '@consorta/domain/documentRules';
import { useQuery } from '@tanstack/react-query';
import type { Schema } from '../lib/apiContract';
import { createDocumentRequest, requireDocumentUri } from '../lib/documentDownload';
import type { LocalFile } from '../services/fileTypes';

const STATEMENT_PATH = '/periods/{periodId}/statements/{orgId}';

type Project = Schema<'Project'>;
type Statement = Schema<'StatementResponse'>;

function getNameParts(
  { acronym, periods }: Project,
  { periodId, isSuperseded, submissionNumber }: Statement,
): PeriodNameParts {
  return {
    acronym,
    periodIndex: periods.findIndex(({ id }) => id === periodId) + 1,
    supersededNumber: isSuperseded && submissionNumber ? submissionNumber : undefined,
  };
}

export function createStatementRequest(
  project: Project,
  statement: Statement,
  format: ReportFormat,
) {
  const { periodId, orgId, orgShortName } = statement;
  const nameParts = getNameParts(project, statement);
  const query = { format, submission: nameParts.supersededNumber };
  const name = getStatementName(nameParts, orgShortName);
  return createDocumentRequest(
    `${STATEMENT_PATH}/document`,
    { path: { periodId, orgId }, query },
    name,
    format,
  );
}

export function createArchiveRequest(project: Project, statement: Statement) {
  const { periodId, orgId, orgShortName } = statement;
  const nameParts = getNameParts(project, statement);
  const parts = { path: { periodId, orgId }, query: { submission: nameParts.supersededNumber } };
  const name = getArchiveName(nameParts, orgShortName);
  return createDocumentRequest(`${STATEMENT_PATH}/audit-archive`, parts, name, 'zip');
}

export function createPeriodReportRequest(
  { acronym }: Project,
  { period, submission }: Schema<'PeriodReport'>,
  format: ReportFormat,
) {
  const supersededNumber = submission?.reopening ? submission.number : undefined;
  const name = getPeriodReportName({ acronym, periodIndex: period.index, supersededNumber });
  const parts = { path: { periodId: period.id }, query: { format, submission: supersededNumber } };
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
