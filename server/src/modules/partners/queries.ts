import { queryRow, queryRows, type Queryable } from '../../database/query';
import type { Partner } from './schemas';

export function selectPartners(database: Queryable, projectId: string) {
  return queryRows<Partner>(
    database,
    `SELECT org_id AS "orgId", number, legal_name AS "legalName", short_name AS "shortName",
       country, org_id = coordinator_org_id AS "isCoordinator"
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
