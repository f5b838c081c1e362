import { executeStatement, queryOptionalRow, queryRow, type Queryable } from '../../database/query';
import { ORGANISATION_COLUMNS } from '../organisations/queries';
import type { User } from './schemas';

export function selectUser(database: Queryable, userId: string) {
  return queryRow<User>(
    database,
    `SELECT users.id, users.email, users.display_name AS "displayName", members.org_id AS "orgId",
       (SELECT to_json(organisation) FROM (
          SELECT ${ORGANISATION_COLUMNS} FROM organisations WHERE id = members.org_id
        ) organisation) AS organisation,
       COALESCE(members.is_administrator, false) AS "isAdministrator",
       users.is_support_agent AS "isSupportAgent", users.created_at AS "createdAt"
     FROM users
     LEFT JOIN organisation_members members ON members.user_id = users.id AND members.is_active
     WHERE users.id = $1`,
    [userId],
  );
}

export function updateDisplayName(database: Queryable, userId: string, displayName: string) {
  return executeStatement(database, 'UPDATE users SET display_name = $2 WHERE id = $1', [
    userId,
    displayName,
  ]);
}

/** Returns false when `email` is not that of a support agent. */
export async function revokeSupportAgent(database: Queryable, email: string) {
  const row = await queryOptionalRow(
    database,
    'UPDATE users SET is_support_agent = false WHERE email = $1 AND is_support_agent RETURNING id',
    [email],
  );
  return row !== undefined;
}
