import { queryOptionalRow, queryRow, type Queryable } from '../../database/query';
import type { Organisation, OrganisationInput } from './schemas';

export const ORGANISATION_COLUMNS =
  'id, legal_name AS "legalName", short_name AS "shortName", country, version';

export function selectOrganisation(database: Queryable, orgId: string) {
  return queryRow<Organisation>(
    database,
    `SELECT ${ORGANISATION_COLUMNS} FROM organisations WHERE id = $1`,
    [orgId],
  );
}

export function insertOrganisation(database: Queryable, input: OrganisationInput) {
  return queryRow<Organisation>(
    database,
    `INSERT INTO organisations (legal_name, short_name, country) VALUES ($1, $2, $3)
     RETURNING ${ORGANISATION_COLUMNS}`,
    [input.legalName, input.shortName, input.country],
  );
}

export function updateOrganisation(database: Queryable, orgId: string, input: OrganisationInput) {
  return queryRow<Organisation>(
    database,
    `UPDATE organisations SET legal_name = $2, short_name = $3, country = $4, version = version + 1
     WHERE id = $1 RETURNING ${ORGANISATION_COLUMNS}`,
    [orgId, input.legalName, input.shortName, input.country],
  );
}

/** Returns false when the user is already an active member of an organisation. */
export async function insertFirstAdministrator(database: Queryable, orgId: string, userId: string) {
  const row = await queryOptionalRow(
    database,
    `INSERT INTO organisation_members (org_id, user_id, is_administrator) VALUES ($1, $2, true)
     ON CONFLICT DO NOTHING RETURNING user_id`,
    [orgId, userId],
  );
  return row !== undefined;
}
