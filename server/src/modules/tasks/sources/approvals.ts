import { formatCount, formatEuros } from '@consorta/domain/numberFormat';
import { queryRows } from '../../../database/query';
import type { DerivedTask, TaskScope } from '../taskSource';

const MAX_NAMED_PEOPLE = 2;

// Where user $1 approves. Only a sole approver approves their own items.
const APPROVER_ROLES = `(
  SELECT project_id, org_id, NOT EXISTS (
    SELECT FROM project_memberships others
    WHERE (others.project_id, others.org_id) = (own.project_id, own.org_id)
      AND others.can_approve AND others.user_id <> $1
  ) AS is_sole_approver
  FROM project_memberships own WHERE user_id = $1 AND can_approve
) roles`;

export async function listTimesheetApprovalTasks(scope: TaskScope): Promise<DerivedTask[]> {
  const rows = await queryRows<{ projectId: string; timesheetCount: number; names: string[] }>(
    scope.database,
    `SELECT timesheets.project_id AS "projectId", count(*)::integer AS "timesheetCount",
       array_agg(DISTINCT display_name) AS names
     FROM ${APPROVER_ROLES}
     JOIN timesheets USING (project_id, org_id)
     JOIN users ON users.id = timesheets.user_id
     JOIN reporting_periods periods ON periods.project_id = timesheets.project_id
       AND timesheets.start_date BETWEEN periods.start_date AND periods.end_date
     WHERE status = 'submitted' AND periods.submitted_at IS NULL
       AND (timesheets.user_id <> $1 OR is_sole_approver)
     GROUP BY timesheets.project_id`,
    [scope.userId],
  );
  return rows.map(({ projectId, timesheetCount, names }) => ({
    projectId,
    title: `Review ${formatCount(timesheetCount, 'timesheet')}`,
    detail: `From ${names.length > MAX_NAMED_PEOPLE ? `${names.length} people` : names.join(' and ')}`,
    urgency: 'normal',
    target: { type: 'approvals' },
  }));
}

export async function listExpenseApprovalTasks(scope: TaskScope): Promise<DerivedTask[]> {
  const rows = await queryRows<{
    projectId: string;
    reportId: string;
    filerName: string;
    destination: string;
    totalEur: string;
  }>(
    scope.database,
    `SELECT reports.project_id AS "projectId", reports.id AS "reportId",
       display_name AS "filerName", destination, total_eur AS "totalEur"
     FROM ${APPROVER_ROLES}
     JOIN expense_report_details reports USING (project_id, org_id)
     JOIN users ON users.id = filed_by
     JOIN reporting_periods periods ON periods.id = period_id
     WHERE status = 'submitted' AND periods.submitted_at IS NULL
       AND (filed_by <> $1 OR is_sole_approver)
     ORDER BY reports.submitted_at`,
    [scope.userId],
  );
  return rows.map(({ projectId, reportId, filerName, destination, totalEur }) => ({
    projectId,
    title: `Review expenses from ${filerName}`,
    detail: `${destination} · ${formatEuros(totalEur)}`,
    urgency: 'normal',
    target: { type: 'expenseReview', reportId },
  }));
}
