import { sumExpenseItems } from '@consorta/domain/expenseRules';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Queryable,
} from '../../database/query';
import type { ProjectMembership } from '../access/queries';
import { buildAttachedFileSql } from '../attachments/queries';
import type { ExpenseItemValues, ExpenseReport, PendingReport } from './schemas';

export type ReportSignatures = Pick<
  ExpenseReport,
  'status' | 'comment' | 'submittedAt' | 'reviewedAt' | 'reviewedBy'
>;

const SELECT_REPORTS = `SELECT reports.id, trip_id AS "tripId", project_id AS "projectId",
    filed_by AS "filedBy", filers.display_name AS "filerName", total_eur AS "totalEur", status,
    comment, submitted_at AS "submittedAt", reviewed_at AS "reviewedAt",
    reviewed_by AS "reviewedBy", reviewers.display_name AS "reviewerName",
    status = 'approved' AND reviewed_by IS NOT DISTINCT FROM filed_by AS "isSelfApproved",
    is_blocked AS "isBlocked", version,
    (SELECT COALESCE(json_agg(json_build_object('category', category, 'date', date,
         'description', description, 'amount', amount::text, 'currency', currency,
         'fxRate', trim_scale(fx_rate)::text, 'attachmentId', attachment_id,
         'attachment', ${buildAttachedFileSql('attachment_id')}) ORDER BY position), '[]')
     FROM expense_items WHERE report_id = reports.id) AS items
  FROM expense_report_details reports
  JOIN users filers ON filers.id = filed_by
  LEFT JOIN users reviewers ON reviewers.id = reviewed_by`;

export function findReport(database: Queryable, reportId: string) {
  return queryOptionalRow<ExpenseReport>(database, `${SELECT_REPORTS} WHERE reports.id = $1`, [
    reportId,
  ]);
}

export function selectReportsById(database: Queryable, reportIds: readonly string[]) {
  return queryRows<ExpenseReport>(database, `${SELECT_REPORTS} WHERE reports.id = ANY($1)`, [
    reportIds,
  ]);
}

/** The member's reports in the project, or only the one for `tripId` when it is given. */
export function selectOwnReports(
  database: Queryable,
  { projectId, orgId, userId }: ProjectMembership,
  tripId?: string,
) {
  return queryRows<ExpenseReport>(
    database,
    `${SELECT_REPORTS} WHERE project_id = $1 AND org_id = $2 AND filed_by = $3
       AND ($4::uuid IS NULL OR trip_id = $4)`,
    [projectId, orgId, userId, tripId],
  );
}

export function selectPendingReports(database: Queryable, { projectId, orgId }: ProjectMembership) {
  return queryRows<PendingReport>(
    database,
    `SELECT reports.id, trip_id AS "tripId", filed_by AS "filedBy", display_name AS "filerName",
       destination, total_eur AS "totalEur", reports.submitted_at AS "submittedAt"
     FROM expense_report_details reports
     JOIN users ON users.id = filed_by
     JOIN reporting_periods periods ON periods.id = period_id AND periods.submitted_at IS NULL
     WHERE reports.project_id = $1 AND org_id = $2 AND status = 'submitted'
     ORDER BY reports.submitted_at, reports.id`,
    [projectId, orgId],
  );
}

/**
 * Returns no row when the ID is taken or the traveller has a report already. The version starts at
 * 0 because `replaceItems` follows.
 */
export function insertReport(database: Queryable, id: string, tripId: string, filedBy: string) {
  return queryOptionalRow(
    database,
    `INSERT INTO expense_reports (id, trip_id, filed_by, version) VALUES ($1, $2, $3, 0)
     ON CONFLICT DO NOTHING RETURNING id`,
    [id, tripId, filedBy],
  );
}

export async function replaceItems(
  database: Queryable,
  reportId: string,
  items: readonly ExpenseItemValues[],
): Promise<void> {
  await executeStatement(database, 'DELETE FROM expense_items WHERE report_id = $1', [reportId]);
  const rows = items.map((item, position) => ({ ...item, position }));
  await executeStatement(
    database,
    `WITH inserted AS (
       INSERT INTO expense_items (report_id, position, category, date, description, amount,
         currency, fx_rate, attachment_id)
       SELECT $1, * FROM json_to_recordset($2) AS (position integer, category text, date date,
         description text, amount numeric, currency text, "fxRate" numeric, "attachmentId" uuid)
     )
     UPDATE expense_reports SET total_eur = $3, version = version + 1 WHERE id = $1`,
    [reportId, JSON.stringify(rows), sumExpenseItems(items).totalEur],
  );
}

export function updateSignatures(
  database: Queryable,
  reportId: string,
  { status, comment, submittedAt, reviewedAt, reviewedBy }: ReportSignatures,
) {
  return executeStatement(
    database,
    `UPDATE expense_reports SET status = $2, comment = $3, submitted_at = $4, reviewed_at = $5,
       reviewed_by = $6, version = version + 1
     WHERE id = $1`,
    [reportId, status, comment, submittedAt, reviewedAt, reviewedBy],
  );
}

export function deleteReport(database: Queryable, reportId: string) {
  return executeStatement(database, 'DELETE FROM expense_reports WHERE id = $1', [reportId]);
}
