import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Queryable,
} from '../../database/query';
import type { Member } from './schemas';

const MEMBER_SELECTION = `SELECT user_id AS "userId", display_name AS "displayName", email,
    is_administrator AS "isAdministrator", is_active AS "isActive"
  FROM organisation_members JOIN users ON users.id = user_id`;

export function selectMembers(database: Queryable, orgId: string) {
  return queryRows<Member>(
    database,
    `${MEMBER_SELECTION} WHERE org_id = $1 ORDER BY lower(display_name), email`,
    [orgId],
  );
}

/** Finds deactivated members too. */
export function findMember(database: Queryable, orgId: string, userId: string) {
  return queryOptionalRow<Member>(
    database,
    `${MEMBER_SELECTION} WHERE org_id = $1 AND user_id = $2`,
    [orgId, userId],
  );
}

export function findActiveMembership(database: Queryable, userId: string) {
  return queryOptionalRow<{ orgId: string }>(
    database,
    'SELECT org_id AS "orgId" FROM organisation_members WHERE user_id = $1 AND is_active',
    [userId],
  );
}

export function insertMember(database: Queryable, orgId: string, userId: string) {
  return executeStatement(
    database,
    'INSERT INTO organisation_members (org_id, user_id) VALUES ($1, $2)',
    [orgId, userId],
  );
}

export function updateMember(
  database: Queryable,
  orgId: string,
  member: Pick<Member, 'userId' | 'isAdministrator' | 'isActive'>,
) {
  return executeStatement(
    database,
    `UPDATE organisation_members SET is_administrator = $3, is_active = $4
     WHERE org_id = $1 AND user_id = $2`,
    [orgId, member.userId, member.isAdministrator, member.isActive],
  );
}
