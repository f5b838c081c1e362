import {
  getPeriodReportName,
  getStatementName,
  type PeriodNameParts,
} from '@consorta/domain/documentRules';
import type { Pool } from 'pg';
import { runInReadOnlyTransaction } from '../../database/transaction';
import type { RequestContext } from '../../http/context';
import type { Download } from '../../http/streamRoute';
import { getPeriodReport } from '../periodReports/service';
import { requirePeriod } from '../statements/guards';
import type { StatementKey } from '../statements/schemas';
import { getStatement } from '../statements/service';
import { selectSubmissions } from '../statements/snapshots';
import type { PeriodSource } from './content/facts';
import { buildPeriodReportContent } from './content/periodReport';
import { buildStatementContent } from './content/statement';
import { selectProject } from './queries';
import { renderDownload } from './rendering/download';
import type { DocumentQuery } from './schemas';

// A document is built from the response that its screen gets, so it has the same figures and the
// same permissions.

export function getNameParts({ project, period, submission }: PeriodSource): PeriodNameParts {
  const supersededNumber = submission?.reopening ? submission.number : undefined;
  return { acronym: project.acronym, periodIndex: period.index, supersededNumber };
}

export async function loadStatementSource(
  context: RequestContext,
  key: StatementKey,
  submissionNumber: number | undefined,
) {
  const statement = await getStatement(context, key, submissionNumber);
  const submissions = await selectSubmissions(context.database, key.periodId, key.orgId);
  return {
    statement,
    submission: submissions.find(({ number }) => number === statement.submissionNumber) ?? null,
    period: await requirePeriod(context, key.periodId),
    project: await selectProject(context.database, statement.projectId),
    now: context.now,
  };
}

export async function exportStatement(
  context: RequestContext,
  pool: Pool,
  key: StatementKey,
  query: DocumentQuery,
): Promise<Download> {
  const { statement, ...source } = await runInReadOnlyTransaction(pool, (database) =>
    loadStatementSource({ ...context, database }, key, query.submission),
  );
  const name = getStatementName(getNameParts(source), statement.orgShortName);
  return renderDownload(buildStatementContent(source, statement), name, query.format);
}

export async function exportPeriodReport(
  context: RequestContext,
  periodId: string,
  query: DocumentQuery,
): Promise<Download> {
  const report = await getPeriodReport(context, periodId, query.submission);
  const { period, submission } = report;
  const project = await selectProject(context.database, period.projectId);
  const source = { project, period, submission, now: context.now };
  const name = getPeriodReportName(getNameParts(source));
  return renderDownload(buildPeriodReportContent(source, report), name, query.format);
}
