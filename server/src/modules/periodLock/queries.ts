import { queryOptionalRow, queryRows, type Queryable } from '../../database/query';

export interface CostScope {
  orgId: string;
  /** Every project of the organisation when omitted. */
  projectId?: string;
  startDate: string;
  endDate: string;
}

export function findPeriodOfDate(database: Queryable, projectId: string, date: string) {
  return queryOptionalRow<{ id: string; index: number; isSubmitted: boolean }>(
    database,
    `SELECT id, index, submitted_at IS NOT NULL AS "isSubmitted"
     FROM reporting_periods WHERE id = (SELECT find_period_id($1, $2))`,
    [projectId, date],
  );
}

export function resetReadyStatements(database: Queryable, scope: CostScope, reason: string) {
  return queryRows<{ periodId: string; periodIndex: number; projectId: string }>(
    database,
    `UPDATE financial_statements statements SET status = 'draft', invalidation_reason = $5
     FROM reporting_periods periods
     WHERE periods.id = statements.period_id AND periods.submitted_at IS NULL
       AND statements.org_id = $1 AND statements.status = 'ready'
       AND ($2::uuid IS NULL OR periods.project_id = $2)
       AND periods.start_date <= $4 AND periods.end_date >= $3
     RETURNING periods.id AS "periodId", periods.index AS "periodIndex",
       periods.project_id AS "projectId"`,
    [scope.orgId, scope.projectId, scope.startDate, scope.endDate, reason],
  );
}
