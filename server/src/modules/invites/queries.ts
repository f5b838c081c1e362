import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Queryable,
} from '../../database/query';
import type { Invite } from './schemas';

export interface InviteRow extends Invite {
  isRevoked: boolean;
}

export type InviteScope = Pick<Invite, 'kind' | 'orgId' | 'projectId'>;

const INVITE_SELECTION = `SELECT invites.id, code, kind, org_id AS "orgId", legal_name AS "orgName",
    project_id AS "projectId", acronym AS "projectAcronym", expires_at AS "expiresAt",
    revoked_at IS NOT NULL AS "isRevoked", used_by AS "usedBy",
    CASE kind WHEN 'partner' THEN 'partnerAdmin' ELSE 'staff' END AS "orgRole"
  FROM invites
  JOIN organisations ON organisations.id = org_id
  LEFT JOIN projects ON projects.id = project_id`;

export function findInvite(database: Queryable, inviteId: string) {
  return queryOptionalRow<InviteRow>(database, `${INVITE_SELECTION} WHERE invites.id = $1`, [
    inviteId,
  ]);
}

export function findInviteByCode(database: Queryable, code: string) {
  return queryOptionalRow<InviteRow>(database, `${INVITE_SELECTION} WHERE code = $1`, [code]);
}

/** Newest first. A null `scope.projectId` matches every invite of that kind and organisation. */
export function selectOpenInvites(database: Queryable, scope: InviteScope, now: Date) {
  return queryRows<InviteRow>(
    database,
    `${INVITE_SELECTION}
     WHERE kind = $1 AND org_id = $2 AND ($3::uuid IS NULL OR project_id = $3)
       AND expires_at > $4 AND revoked_at IS NULL AND used_by IS NULL
     ORDER BY expires_at DESC, code`,
    [scope.kind, scope.orgId, scope.projectId, now],
  );
}

/** Returns undefined when `code` is taken. */
export async function insertInvite(
  database: Queryable,
  scope: InviteScope,
  code: string,
  expiresAt: Date,
) {
  const row = await queryOptionalRow<{ id: string }>(
    database,
    `INSERT INTO invites (code, kind, org_id, project_id, expires_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (code) DO NOTHING RETURNING id`,
    [code, scope.kind, scope.orgId, scope.projectId, expiresAt],
  );
  return row && findInvite(database, row.id);
}

export function markInviteUsed(database: Queryable, inviteId: string, orgId: string) {
  return executeStatement(database, 'UPDATE invites SET used_by = $2 WHERE id = $1', [
    inviteId,
    orgId,
  ]);
}

/** Revokes every invite of the organisation, or only `inviteId` when it is given. */
export function revokeInvites(database: Queryable, orgId: string, now: Date, inviteId?: string) {
  return executeStatement(
    database,
    `UPDATE invites SET revoked_at = $2
     WHERE org_id = $1 AND ($3::uuid IS NULL OR id = $3) AND revoked_at IS NULL`,
    [orgId, now, inviteId],
  );
}

/** True when the organisation has a project, or an active member other than `userId`. */
export async function isOrganisationInUse(database: Queryable, orgId: string, userId: string) {
  const { isInUse } = await queryRow<{ isInUse: boolean }>(
    database,
    `SELECT EXISTS (SELECT FROM partners WHERE org_id = $1) OR EXISTS (
       SELECT FROM organisation_members WHERE org_id = $1 AND user_id <> $2 AND is_active
     ) AS "isInUse"`,
    [orgId, userId],
  );
  return isInUse;
}
