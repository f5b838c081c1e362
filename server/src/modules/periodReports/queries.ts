import { executeStatement, queryRow, queryRows, type Queryable } from '../../database/query';
import type { RequestContext } from '../../http/context';
import type { Deliverable } from '../deliverables/schemas';
import type { CostScope } from '../periodLock/queries';
import type { ReportingPeriod } from '../projects/schemas';
import type { ClaimSummary, Statement } from '../statements/types';

/** The layout of the stored deliverables and unapproved items. Increment it when they change. */
const SUBMISSION_FORMAT_VERSION = 1;

export async function selectSubmittedDeliverables(
  database: Queryable,
  periodId: string,
  submissionNumber: number,
): Promise<Deliverable[]> {
  const row = await queryRow<{ deliverables: Deliverable[] }>(
    database,
    'SELECT deliverables FROM period_submissions WHERE period_id = $1 AND number = $2',
    [periodId, submissionNumber],
  );
  return row.deliverables;
}

/** The caller holds the project's exclusive lock, which makes the next number safe to take. */
export function insertSubmission(
  { database, user, now }: RequestContext,
  periodId: string,
  deliverables: readonly Deliverable[],
) {
  return queryRow<{ submissionNumber: number }>(
    database,
    `INSERT INTO period_submissions (period_id, number, format_version, deliverables, submitted_at,
       submitted_by, submitted_by_name)
     SELECT $1, COALESCE(max(number), 0) + 1, $2, $3, $4, $5,
       (SELECT display_name FROM users WHERE id = $5)
     FROM period_submissions WHERE period_id = $1
     RETURNING number AS "submissionNumber"`,
    [periodId, SUBMISSION_FORMAT_VERSION, JSON.stringify(deliverables), now, user.id],
  );
}

export function insertSubmissionStatements(
  database: Queryable,
  periodId: string,
  submissionNumber: number,
  statements: readonly Statement<ClaimSummary>[],
) {
  const rows = statements.map((statement) => ({
    orgId: statement.orgId,
    partnerNumber: statement.partnerNumber,
    orgShortName: statement.orgShortName,
    orgLegalName: statement.orgLegalName,
    status: statement.status,
    snapshotNumber: statement.isExcluded ? null : statement.signature?.snapshotNumber,
    unapproved: statement.unapproved,
  }));
  return executeStatement(
    database,
    `INSERT INTO period_submission_statements (period_id, submission_number, org_id,
       partner_number, org_short_name, org_legal_name, status, snapshot_number, unapproved)
     SELECT $1, $2, * FROM json_to_recordset($3) AS ("orgId" uuid, "partnerNumber" integer,
       "orgShortName" text, "orgLegalName" text, status text, "snapshotNumber" integer,
       unapproved jsonb)`,
    [periodId, submissionNumber, JSON.stringify(rows)],
  );
}

export function markPeriodSubmitted({ database, user, now }: RequestContext, periodId: string) {
  return executeStatement(
    database,
    'UPDATE reporting_periods SET submitted_at = $2, submitted_by = $3 WHERE id = $1',
    [periodId, now, user.id],
  );
}

export function markPeriodOpen(database: Queryable, periodId: string) {
  return executeStatement(
    database,
    'UPDATE reporting_periods SET submitted_at = NULL, submitted_by = NULL WHERE id = $1',
    [periodId],
  );
}

/** Refers to the period's latest submission. */
export function insertReopening(
  { database, user, now }: RequestContext,
  periodId: string,
  reason: string,
) {
  return queryRow<{ submissionNumber: number }>(
    database,
    `INSERT INTO period_reopenings (period_id, submission_number, reason, reopened_at, reopened_by,
       reopened_by_name)
     SELECT $1, max(number), $2, $3, $4, (SELECT display_name FROM users WHERE id = $4)
     FROM period_submissions WHERE period_id = $1
     RETURNING submission_number AS "submissionNumber"`,
    [periodId, reason, now, user.id],
  );
}

export function selectLaterReadyStatements(database: Queryable, period: ReportingPeriod) {
  return queryRows<CostScope>(
    database,
    `SELECT project_id AS "projectId", org_id AS "orgId", start_date AS "startDate",
       end_date AS "endDate"
     FROM financial_statements JOIN reporting_periods ON id = period_id
     WHERE project_id = $1 AND index > $2 AND status = 'ready'`,
    [period.projectId, period.index],
  );
}
