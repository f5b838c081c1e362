import type { StatementStatus } from '@consorta/domain/statementRules';
import { executeStatement, queryRows, type Queryable } from '../../database/query';
import type { StatementKey } from './schemas';
import { SIGNATURE_COLUMN } from './snapshots';
import type { StatementState } from './types';

/** Every current partner of the period's project, or only `orgId` when it is given. */
export function selectStatementStates(database: Queryable, periodId: string, orgId?: string) {
  return queryRows<StatementState>(
    database,
    `SELECT partners.org_id AS "orgId", partners.number AS "partnerNumber",
       organisations.short_name AS "orgShortName", organisations.legal_name AS "orgLegalName",
       COALESCE(statements.status, 'draft') AS status, COALESCE(statements.comment, '') AS comment,
       statements.invalidation_reason AS "invalidationReason", ${SIGNATURE_COLUMN}
     FROM reporting_periods periods
     JOIN partners ON partners.project_id = periods.project_id
     JOIN organisations ON organisations.id = partners.org_id
     LEFT JOIN financial_statements statements
       ON (statements.period_id, statements.org_id) = (periods.id, partners.org_id)
     LEFT JOIN LATERAL (
       SELECT number, created_at, created_by_name FROM statement_snapshots
       WHERE (period_id, org_id) = (periods.id, partners.org_id) AND statements.status = 'ready'
       ORDER BY number DESC LIMIT 1
     ) snapshots ON true
     WHERE periods.id = $1 AND ($2::uuid IS NULL OR partners.org_id = $2)
     ORDER BY partners.number`,
    [periodId, orgId],
  );
}

export function upsertStatementStatus(
  database: Queryable,
  { periodId, orgId }: StatementKey,
  status: StatementStatus,
  comment = '',
) {
  return executeStatement(
    database,
    `INSERT INTO financial_statements (period_id, org_id, status, comment) VALUES ($1, $2, $3, $4)
     ON CONFLICT (period_id, org_id) DO UPDATE
       SET status = excluded.status, comment = excluded.comment, invalidation_reason = NULL`,
    [periodId, orgId, status, comment],
  );
}
