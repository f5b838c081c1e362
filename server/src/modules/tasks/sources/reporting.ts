import { formatCount } from '@consorta/domain/numberFormat';
import { queryRows } from '../../../database/query';
import type { Project, ReportingPeriod } from '../../projects/schemas';
import {
  describeDeadline,
  listAdministeredProjects,
  type DerivedTask,
  type TaskScope,
} from '../taskSource';

interface PeriodProgress {
  periodId: string;
  partnerCount: number;
  readyCount: number;
  /** Of the user's own statement. Null while it has never been marked ready. */
  ownStatus: string | null;
  ownComment: string | null;
}

/** No rows for a project in which the user's organisation is an associated partner. */
function selectPeriodProgress({ database, orgId }: TaskScope, projects: readonly Project[]) {
  return queryRows<PeriodProgress>(
    database,
    `SELECT periods.id AS "periodId", count(*)::integer AS "partnerCount",
       count(*) FILTER (WHERE status = 'ready')::integer AS "readyCount",
       min(status) FILTER (WHERE partners.org_id = $2) AS "ownStatus",
       min(comment) FILTER (WHERE partners.org_id = $2) AS "ownComment"
     FROM reporting_periods periods
     JOIN partners USING (project_id)
     LEFT JOIN financial_statements statements
       ON (statements.period_id, statements.org_id) = (periods.id, partners.org_id)
     WHERE project_id = ANY($1) AND submitted_at IS NULL AND kind = 'beneficiary'
     GROUP BY periods.id HAVING bool_or(partners.org_id = $2)`,
    [projects.map(({ id }) => id), orgId],
  );
}

function listStatementTasks(
  period: ReportingPeriod,
  { ownStatus, ownComment }: PeriodProgress,
  { orgId, today }: TaskScope,
): DerivedTask[] {
  const isDue = ownStatus === null ? period.endDate < today : ownStatus !== 'ready';
  if (!isDue) {
    return [];
  }
  const deadline = describeDeadline(period.dueDate, today);
  const isReturned = ownStatus === 'returned';
  const draftDetail = ownStatus === null ? 'not marked ready' : 'changed since it was ready';
  return [
    {
      projectId: period.projectId,
      title: `${isReturned ? 'Correct' : 'Finish'} your period ${period.index} statement`,
      detail: isReturned ? `Returned: ${ownComment}` : `${deadline.text} · ${draftDetail}`,
      urgency: deadline.urgency,
      target: { type: 'statement', periodId: period.id, orgId },
    },
  ];
}

function listPeriodReportTasks(
  project: Project,
  period: ReportingPeriod,
  { partnerCount, readyCount }: PeriodProgress,
  today: string,
): DerivedTask[] {
  // Periods are submitted in order.
  const nextPeriod = project.periods.find(({ status }) => status !== 'submitted');
  if (project.role !== 'coordinator' || period !== nextPeriod || period.endDate >= today) {
    return [];
  }
  const deadline = describeDeadline(period.dueDate, today);
  return [
    {
      projectId: project.id,
      title: `${readyCount === partnerCount ? 'Submit' : 'Finish'} the period ${period.index} report`,
      detail: `${deadline.text} · ${readyCount} of ${formatCount(partnerCount, 'statement')} ready`,
      urgency: deadline.urgency,
      target: { type: 'periodReport', periodId: period.id },
    },
  ];
}

/** For administrators: their statements, and for the coordinator the next period report. */
export async function listReportingTasks(scope: TaskScope): Promise<DerivedTask[]> {
  const projects = listAdministeredProjects(scope);
  const progressRows = await selectPeriodProgress(scope, projects);
  const progressByPeriodId = new Map(progressRows.map((row) => [row.periodId, row]));
  return projects.flatMap((project) =>
    project.periods.flatMap((period) => {
      const progress = progressByPeriodId.get(period.id);
      return progress
        ? [
            ...listPeriodReportTasks(project, period, progress, scope.today),
            ...listStatementTasks(period, progress, scope),
          ]
        : [];
    }),
  );
}
