import { isDeepStrictEqual } from 'node:util';
import { queryRow, queryRows, type Queryable } from '../../database/query';
import type { RequestContext } from '../../http/context';
import { calculateStatement } from './calculation';
import { buildTimestampSql, SIGNATURE_COLUMN, TERMS_COLUMN } from './queries';
import type { StatementKey, Submission } from './schemas';
import type { Claim, ClaimSummary, PartnerTerms, Statement, StatementFilter } from './types';

/** Stored snapshots never change. Increment this when `Claim` does, and convert in `readClaim`. */
const SNAPSHOT_FORMAT_VERSION = 1;

const JOIN_SUBMITTED_SNAPSHOTS = `LEFT JOIN statement_snapshots snapshots
  ON (snapshots.period_id, snapshots.org_id, snapshots.number)
    = (submitted.period_id, submitted.org_id, submitted.snapshot_number)`;

type SubmittedRow<Content extends ClaimSummary> = Omit<Statement, 'claim' | 'isExcluded'> & {
  terms: PartnerTerms;
  formatVersion: number | null;
  claim: Content | null;
};

function readClaim<Content>(formatVersion: number | null, claim: Content): Content {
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

function getSignedValues(claim: ClaimSummary) {
  const { figures, adjustmentFigures, fundingRate, pic, checkCounts } = claim;
  return { figures, adjustmentFigures, fundingRate, pic, blockingCount: checkCounts.blocking };
}

/** The ready ones of `statements` that are no longer what their administrator signed. */
export async function listChangedStatements(
  database: Queryable,
  periodId: string,
  statements: readonly Statement<ClaimSummary>[],
): Promise<Statement<ClaimSummary>[]> {
  const rows = await queryRows<{ orgId: string; claim: ClaimSummary }>(
    database,
    `SELECT DISTINCT ON (org_id) org_id AS "orgId", summary AS claim
     FROM statement_snapshots WHERE period_id = $1 ORDER BY org_id, number DESC`,
    [periodId],
  );
  const signedValues = new Map(rows.map((row) => [row.orgId, getSignedValues(row.claim)]));
  return statements.filter(
    ({ orgId, status, claim }) =>
      status === 'ready' && !isDeepStrictEqual(getSignedValues(claim), signedValues.get(orgId)),
  );
}

async function querySubmitted<Content extends ClaimSummary>(
  database: Queryable,
  periodId: string,
  { orgId, submissionNumber }: StatementFilter,
  claimColumn: 'claim' | 'summary',
): Promise<Statement<Content | Claim>[]> {
  const rows = await queryRows<SubmittedRow<Content>>(
    database,
    `SELECT submitted.org_id AS "orgId", partner_number AS "partnerNumber",
       org_short_name AS "orgShortName", org_legal_name AS "orgLegalName", status, '' AS comment,
       NULL AS "invalidationReason", unapproved, submitted.submission_number AS "submissionNumber",
       reopenings.period_id IS NOT NULL AS "isSuperseded", format_version AS "formatVersion",
       ${claimColumn} AS claim, ${SIGNATURE_COLUMN}, ${TERMS_COLUMN}
     FROM period_submission_statements submitted
     JOIN reporting_periods periods ON periods.id = submitted.period_id
     JOIN partners ON (partners.project_id, partners.org_id) = (periods.project_id, submitted.org_id)
     LEFT JOIN period_reopenings reopenings
       ON (reopenings.period_id, reopenings.submission_number) = ($1, submitted.submission_number)
     ${JOIN_SUBMITTED_SNAPSHOTS}
     WHERE submitted.period_id = $1 AND ($2::uuid IS NULL OR submitted.org_id = $2)
       AND submitted.submission_number
         = COALESCE($3, (SELECT max(number) FROM period_submissions WHERE period_id = $1))
     ORDER BY partner_number`,
    [periodId, orgId, submissionNumber],
  );
  return rows.map(({ terms, formatVersion, claim, ...row }) => ({
    ...row,
    isExcluded: claim === null,
    claim:
      claim === null ? calculateStatement(terms).buildClaim() : readClaim(formatVersion, claim),
  }));
}

/** The statements of a submission, by default the latest. A partner left out has a zero claim. */
export function loadSubmittedStatements(
  database: Queryable,
  periodId: string,
  filter: StatementFilter,
): Promise<Statement[]> {
  return querySubmitted<Claim>(database, periodId, filter, 'claim');
}

export function loadSubmittedSummaries(
  database: Queryable,
  periodId: string,
  filter: StatementFilter,
): Promise<Statement<ClaimSummary>[]> {
  return querySubmitted<ClaimSummary>(database, periodId, filter, 'summary');
}

/** Oldest first. With `orgId`, those that list that partner, and its total in each. */
export function selectSubmissions(database: Queryable, periodId: string, orgId?: string) {
  return queryRows<Submission>(
    database,
    `SELECT submissions.number, submitted_at AS "submittedAt",
       submitted_by_name AS "submittedByName",
       COALESCE(sum((summary ->> 'totalEur')::numeric), 0.00) AS "totalEur",
       (SELECT json_build_object('reason', reason, 'reopenedByName', reopened_by_name,
          'reopenedAt', ${buildTimestampSql('reopened_at')})
        FROM period_reopenings WHERE period_id = $1 AND submission_number = submissions.number
       ) AS reopening
     FROM period_submissions submissions
     JOIN period_submission_statements submitted
       ON (submitted.period_id, submitted.submission_number) = ($1, submissions.number)
     ${JOIN_SUBMITTED_SNAPSHOTS}
     WHERE submissions.period_id = $1 AND ($2::uuid IS NULL OR submitted.org_id = $2)
     GROUP BY submissions.period_id, submissions.number
     ORDER BY submissions.number`,
    [periodId, orgId],
  );
}
