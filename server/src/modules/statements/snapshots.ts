import type { StatementFigures } from '@consorta/domain/statementFigures';
import { queryRow, queryRows, type Queryable } from '../../database/query';
import type { RequestContext } from '../../http/context';
import { EMPTY_CLAIM } from './calculation';
import type { StatementKey, UnapprovedItems } from './schemas';
import type { Claim, Statement, StatementState } from './types';

/** Stored snapshots never change. Increment this when `Claim` does, and convert in `readClaim`. */
const SNAPSHOT_FORMAT_VERSION = 1;

/** Selects a `Signature`, or null, from statement_snapshots joined as `snapshots`. */
export const SIGNATURE_COLUMN = `CASE WHEN snapshots.number IS NOT NULL THEN json_build_object(
    'snapshotNumber', snapshots.number,
    'signedAt', to_char(snapshots.created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'signedByName', snapshots.created_by_name
  ) END AS signature`;

interface SubmittedStatementRow extends StatementState {
  formatVersion: number | null;
  claim: Claim | null;
  unapproved: UnapprovedItems;
}

function readClaim(formatVersion: number | null, claim: Claim): Claim {
  if (formatVersion !== SNAPSHOT_FORMAT_VERSION) {
    throw new Error(`Unsupported statement snapshot: formatVersion=${formatVersion}`);
  }
  return claim;
}

/** The caller holds the project's exclusive lock, which makes the next number safe to take. */
export function insertSnapshot(
  { database, user, now }: RequestContext,
  { periodId, orgId }: StatementKey,
  claim: Claim,
) {
  return queryRow<{ snapshotNumber: number }>(
    database,
    `INSERT INTO statement_snapshots (period_id, org_id, number, format_version, claim, created_at,
       created_by, created_by_name)
     SELECT $1, $2, COALESCE(max(number), 0) + 1, $3, $4, $5, $6,
       (SELECT display_name FROM users WHERE id = $6)
     FROM statement_snapshots WHERE period_id = $1 AND org_id = $2
     RETURNING number AS "snapshotNumber"`,
    [periodId, orgId, SNAPSHOT_FORMAT_VERSION, JSON.stringify(claim), now, user.id],
  );
}

/** The figures of each partner's latest snapshot in the period, by organisation ID. */
export async function loadSignedFigures(
  database: Queryable,
  periodId: string,
): Promise<Map<string, StatementFigures>> {
  const rows = await queryRows<{ orgId: string; figures: StatementFigures }>(
    database,
    `SELECT DISTINCT ON (org_id) org_id AS "orgId", claim -> 'figures' AS figures
     FROM statement_snapshots WHERE period_id = $1 ORDER BY org_id, number DESC`,
    [periodId],
  );
  return new Map(rows.map((row) => [row.orgId, row.figures]));
}

/** The statements of the period's latest submission, or only that of `orgId` when it is given. */
export async function loadSubmittedStatements(
  database: Queryable,
  periodId: string,
  orgId?: string,
): Promise<Statement[]> {
  const rows = await queryRows<SubmittedStatementRow>(
    database,
    `SELECT submitted.org_id AS "orgId", partner_number AS "partnerNumber",
       org_short_name AS "orgShortName", org_legal_name AS "orgLegalName", status, '' AS comment,
       NULL AS "invalidationReason", unapproved, format_version AS "formatVersion", claim,
       ${SIGNATURE_COLUMN}
     FROM period_submission_statements submitted
     LEFT JOIN statement_snapshots snapshots
       ON (snapshots.period_id, snapshots.org_id, snapshots.number)
         = (submitted.period_id, submitted.org_id, submitted.snapshot_number)
     WHERE submitted.period_id = $1 AND ($2::uuid IS NULL OR submitted.org_id = $2)
       AND submission_number = (SELECT max(number) FROM period_submissions WHERE period_id = $1)
     ORDER BY partner_number`,
    [periodId, orgId],
  );
  return rows.map(({ formatVersion, claim, ...row }) => ({
    ...row,
    isExcluded: claim === null,
    claim: claim === null ? EMPTY_CLAIM : readClaim(formatVersion, claim),
  }));
}
