import { executeStatement, queryRows, type Queryable } from '../../database/query';
import { STATEMENT_STATES_SQL } from '../statements/queries';
import type { StatementKey } from '../statements/schemas';
import type { ClaimSummary, PartnerTerms, Statement, StatementState } from '../statements/types';

export interface StoredState extends StatementState {
  terms: PartnerTerms;
  inputRevision: string;
  /** Null when it is missing or outdated. */
  summary: Pick<Statement<ClaimSummary>, 'claim' | 'unapproved'> | null;
}

/** Every current beneficiary of the period's project, or only `orgId` when it is given. */
export function selectStoredStates(database: Queryable, periodId: string, orgId?: string) {
  return queryRows<StoredState>(
    database,
    `SELECT states.*, revisions.input_revision AS "inputRevision",
       CASE WHEN stored.input_revision = revisions.input_revision THEN summary END AS summary
     FROM (${STATEMENT_STATES_SQL}) states
     JOIN partner_input_revisions revisions ON revisions.org_id = states."orgId"
       AND revisions.project_id = (SELECT project_id FROM reporting_periods WHERE id = $1)
     LEFT JOIN stored_summaries stored ON (stored.period_id, stored.org_id) = ($1, states."orgId")`,
    [periodId, orgId],
  );
}

/** Stores nothing for a period that was deleted meanwhile. Sorting prevents deadlocks. */
export function upsertSummaries(
  database: Queryable,
  periodId: string,
  statements: readonly Statement<ClaimSummary>[],
  revisionsByOrgId: ReadonlyMap<string, string>,
) {
  const rows = statements.map(({ orgId, claim, unapproved }) => ({
    orgId,
    inputRevision: revisionsByOrgId.get(orgId),
    summary: { claim, unapproved },
  }));
  return executeStatement(
    database,
    `INSERT INTO stored_summaries (period_id, org_id, input_revision, summary)
     SELECT id, "orgId", "inputRevision", summary
     FROM reporting_periods,
       json_to_recordset($2) AS ("orgId" uuid, "inputRevision" bigint, summary json)
     WHERE id = $1 ORDER BY "orgId" FOR KEY SHARE OF reporting_periods
     ON CONFLICT (period_id, org_id) DO UPDATE
       SET input_revision = excluded.input_revision, summary = excluded.summary`,
    [periodId, JSON.stringify(rows)],
  );
}

/** Of current beneficiaries in open periods. */
export function selectOutdatedKeys(database: Queryable) {
  return queryRows<StatementKey>(
    database,
    `SELECT period_id AS "periodId", org_id AS "orgId"
     FROM stored_summaries stored
     JOIN reporting_periods periods ON periods.id = period_id
     JOIN partners USING (project_id, org_id)
     JOIN partner_input_revisions revisions USING (project_id, org_id)
     WHERE submitted_at IS NULL AND kind = 'beneficiary'
       AND stored.input_revision IS DISTINCT FROM revisions.input_revision`,
  );
}

/** Leaves one row per scope, with the same sum. */
export function mergeInputChanges(database: Queryable) {
  return executeStatement(
    database,
    `WITH deleted AS (
       DELETE FROM statement_input_changes WHERE scope_id IN (
         SELECT scope_id FROM statement_input_changes GROUP BY scope_id HAVING count(*) > 1
       )
       RETURNING *
     )
     INSERT INTO statement_input_changes
     SELECT scope_id, sum(change_count) FROM deleted GROUP BY scope_id`,
  );
}

/** For a process that starts, since another release may have calculated the summaries. */
export function invalidateAllSummaries(database: Queryable) {
  return executeStatement(
    database,
    `UPDATE stored_summaries SET input_revision = NULL WHERE (period_id, org_id) IN (
       SELECT period_id, org_id FROM stored_summaries ORDER BY period_id, org_id FOR UPDATE
     )`,
  );
}
