import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Queryable,
} from '../../database/query';
import type { AssignmentInput, TeamMember } from './schemas';

export interface AssignmentKey {
  projectId: string;
  orgId: string;
  userId: string;
}

export function selectTeam(database: Queryable, projectId: string, orgId: string) {
  return queryRows<TeamMember>(
    database,
    `SELECT project_id AS "projectId", org_id AS "orgId", user_id AS "userId",
       display_name AS "displayName", email, role, can_approve AS "canApprove"
     FROM project_memberships JOIN users ON users.id = user_id
     WHERE project_id = $1 AND org_id = $2 ORDER BY lower(display_name), email`,
    [projectId, orgId],
  );
}

export function findAssignment(database: Queryable, key: AssignmentKey) {
  return queryOptionalRow<AssignmentInput>(
    database,
    `SELECT can_approve AS "canApprove" FROM project_assignments
     WHERE project_id = $1 AND org_id = $2 AND user_id = $3`,
    [key.projectId, key.orgId, key.userId],
  );
}

export function upsertAssignment(database: Queryable, key: AssignmentKey, canApprove: boolean) {
  return executeStatement(
    database,
    `INSERT INTO project_assignments (project_id, org_id, user_id, can_approve)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (project_id, org_id, user_id) DO UPDATE SET can_approve = excluded.can_approve`,
    [key.projectId, key.orgId, key.userId, canApprove],
  );
}

/** Returns the deleted assignment, or undefined when there was none. */
export function deleteAssignment(database: Queryable, key: AssignmentKey) {
  return queryOptionalRow<AssignmentInput>(
    database,
    `DELETE FROM project_assignments WHERE project_id = $1 AND org_id = $2 AND user_id = $3
     RETURNING can_approve AS "canApprove"`,
    [key.projectId, key.orgId, key.userId],
  );
}
