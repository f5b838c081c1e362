import type { StatementStatus } from '@consorta/domain/statementRules';
import { executeStatement, queryRows, type Queryable } from '../../database/query';
import type { StatementKey } from './schemas';
import type { PartnerTerms, StatementState } from './types';

/** For a timestamp inside JSON, where pg's type parser does not turn it into an ISO string. */
export function buildTimestampSql(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Selects a `Signature`, or null, from statement_snapshots joined as `snapshots`. */
export const SIGNATURE_COLUMN = `CASE WHEN snapshots.number IS NOT NULL THEN json_build_object(
    'snapshotNumber', snapshots.number, 'signedAt', ${buildTimestampSql('snapshots.created_at')},
    'signedByName', snapshots.created_by_name
  ) END AS signature`;

/** Selects the `PartnerTerms` of a row of partners. */
export const TERMS_COLUMN = `json_build_object('pic', pic,
    'fundingRate', round(funding_rate, greatest(min_scale(funding_rate), 2))::text,
    'personnelCostMethod', personnel_cost_method) AS terms`;

/** Every current beneficiary of the project of period $1, or only $2 when it is not null. */
export const STATEMENT_STATES_SQL = `SELECT partners.org_id AS "orgId", partners.number AS "partnerNumber",
    organisations.short_name AS "orgShortName", organisations.legal_name AS "orgLegalName",
    COALESCE(statements.status, 'draft') AS status, COALESCE(statements.comment, '') AS comment,
    statements.invalidation_reason AS "invalidationReason", ${SIGNATURE_COLUMN}, ${TERMS_COLUMN}
  FROM reporting_periods periods
  JOIN partners ON partners.project_id = periods.project_id AND kind = 'beneficiary'
  JOIN organisations ON organisations.id = partners.org_id
  LEFT JOIN financial_statements statements
    ON (statements.period_id, statements.org_id) = (periods.id, partners.org_id)
  LEFT JOIN LATERAL (
    SELECT number, created_at, created_by_name FROM statement_snapshots
    WHERE (period_id, org_id) = (periods.id, partners.org_id) AND statements.status = 'ready'
    ORDER BY number DESC LIMIT 1
  ) snapshots ON true
  WHERE periods.id = $1 AND ($2::uuid IS NULL OR partners.org_id = $2)
  ORDER BY partners.number`;

export function selectStatementStates(database: Queryable, periodId: string, orgId?: string) {
  return queryRows<StatementState & { terms: PartnerTerms }>(database, STATEMENT_STATES_SQL, [
    periodId,
    orgId,
  ]);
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
