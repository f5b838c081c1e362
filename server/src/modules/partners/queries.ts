import { executeStatement, queryRow, queryRows, type Queryable } from '../../database/query';
import type { Partner, PartnerDetails, PartnerKey } from './schemas';

export function selectPartners(database: Queryable, projectId: string) {
  return queryRows<Partner>(
    database,
    `SELECT org_id AS "orgId", number, legal_name AS "legalName", short_name AS "shortName",
       country, org_id = coordinator_org_id AS "isCoordinator", pic, kind,
       round(funding_rate, greatest(min_scale(funding_rate), 2)) AS "fundingRate",
       personnel_cost_method AS "personnelCostMethod", partners.version,
       EXISTS (
         SELECT FROM period_submission_statements submitted
         JOIN reporting_periods periods ON periods.id = submitted.period_id
         WHERE periods.project_id = $1 AND submitted.org_id = partners.org_id
           AND submitted.snapshot_number IS NOT NULL
       ) AS "isMethodFixed"
     FROM partners
     JOIN organisations ON organisations.id = org_id
     JOIN projects ON projects.id = project_id
     WHERE project_id = $1 ORDER BY number`,
    [projectId],
  );
}

/** Takes the next partner number, so the caller must hold the project's lock exclusively. */
export function insertPartner(database: Queryable, projectId: string, orgId: string) {
  return queryRow<{ number: number }>(
    database,
    `INSERT INTO partners (project_id, org_id, number)
     SELECT $1, $2, max(number) + 1 FROM partners WHERE project_id = $1
     RETURNING number`,
    [projectId, orgId],
  );
}

/** Writes nothing when no value changes. A partner that has the new number takes the old one. */
export function updatePartner(
  database: Queryable,
  { projectId, orgId }: PartnerKey,
  details: PartnerDetails,
) {
  return executeStatement(
    database,
    `WITH renumbered AS (
       UPDATE partners
       SET number = (SELECT number FROM partners WHERE project_id = $1 AND org_id = $2),
         version = version + 1
       WHERE project_id = $1 AND org_id <> $2 AND number = $3
     )
     UPDATE partners
     SET (number, kind, funding_rate, pic, personnel_cost_method) = ($3, $4, $5, $6, $7),
       version = version + 1
     WHERE project_id = $1 AND org_id = $2
       AND (number, kind, funding_rate, pic, personnel_cost_method)
         IS DISTINCT FROM ($3, $4, $5, $6, $7)`,
    [
      projectId,
      orgId,
      details.number,
      details.kind,
      details.fundingRate,
      details.pic,
      details.personnelCostMethod,
    ],
  );
}

/** Hours, expense reports, cost items and adjustments count in any status. */
export async function hasCosts(database: Queryable, { projectId, orgId }: PartnerKey) {
  const row = await queryRow<{ hasCosts: boolean }>(
    database,
    `SELECT EXISTS (
       SELECT FROM timesheets JOIN timesheet_totals ON timesheet_id = id
       WHERE project_id = $1 AND org_id = $2
       UNION ALL SELECT FROM expense_report_details WHERE project_id = $1 AND org_id = $2
       UNION ALL SELECT FROM cost_items WHERE project_id = $1 AND org_id = $2
       UNION ALL SELECT FROM cost_adjustments WHERE project_id = $1 AND org_id = $2
     ) AS "hasCosts"`,
    [projectId, orgId],
  );
  return row.hasCosts;
}
