import {
  getPeriodReportName,
  getStatementName,
  type ReportFormat,
} from '@consorta/domain/documentRules';
import type { Pool } from 'pg';
import { runInReadOnlyTransaction } from '../../database/transaction';
import type { RequestContext } from '../../http/context';
import type { Download } from '../../http/streamRoute';
import { getPeriodReport } from '../periodReports/service';
import { requirePeriod } from '../statements/guards';
import type { StatementKey } from '../statements/schemas';
import { getStatement } from '../statements/service';
import { buildPeriodReportContent } from './content/periodReport';
import { buildStatementContent } from './content/statement';
import { selectProject } from './queries';
import { renderDownload } from './rendering/download';

// A document is built from the response that its screen gets, so it has the same figures and the
// same permissions.

export async function loadStatementSource(context: RequestContext, key: StatementKey) {
  const statement = await getStatement(context, key);
  return {
    statement,
    period: await requirePeriod(context, key.periodId),
    project: await selectProject(context.database, statement.projectId),
    now: context.now,
  };
}

export async function exportStatement(
  context: RequestContext,
  pool: Pool,
  key: StatementKey,
  format: ReportFormat,
): Promise<Download> {
  const { statement, ...source } = await runInReadOnlyTransaction(pool, (database) =>
    loadStatementSource({ ...context, database }, key),
  );
  const name = getStatementName(
    source.project.acronym,
    source.period.index,
    statement.orgShortName,
  );
  return renderDownload(buildStatementContent(source, statement), name, format);
}

export async function exportPeriodReport(
  context: RequestContext,
  periodId: string,
  format: ReportFormat,
): Promise<Download> {
  const report = await getPeriodReport(context, periodId);
  const { period } = report;
  const project = await selectProject(context.database, period.projectId);
  const content = buildPeriodReportContent({ project, period, now: context.now }, report);
  return renderDownload(content, getPeriodReportName(project.acronym, period.index), format);
}
