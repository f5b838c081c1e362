import type { ProjectRole } from '@consorta/domain/projectRules';
import { queryOptionalRow, queryRows, type Queryable } from '../../database/query';

export interface ProjectMembership {
  projectId: string;
  orgId: string;
  userId: string;
  role: ProjectRole;
  canApprove: boolean;
}

/** Selects a `ProjectMembership`, or null. */
export function buildMembershipSql(projectIdSql: string, userIdSql: string): string {
  return `(
    SELECT json_build_object('projectId', project_id, 'orgId', org_id, 'userId', user_id,
      'role', role, 'canApprove', can_approve)
    FROM project_memberships WHERE project_id = ${projectIdSql} AND user_id = ${userIdSql}
  )`;
}

/** Undefined when the project does not exist; `membership` is null when the user is not in it. */
export function findProjectMembership(database: Queryable, projectId: string, userId: string) {
  return queryOptionalRow<{ membership: ProjectMembership | null }>(
    database,
    `SELECT ${buildMembershipSql('$1', '$2')} AS membership FROM projects WHERE id = $1`,
    [projectId, userId],
  );
}

export function selectApprovers(database: Queryable, projectId: string, orgId: string) {
  return queryRows<{ userId: string }>(
    database,
    `SELECT user_id AS "userId" FROM project_memberships
     WHERE project_id = $1 AND org_id = $2 AND can_approve`,
    [projectId, orgId],
  );
}

export function selectAdministrators(database: Queryable, orgId: string) {
  return queryRows<{ userId: string; email: string }>(
    database,
    `SELECT users.id AS "userId", users.email
     FROM organisation_members members JOIN users ON users.id = members.user_id
     WHERE members.org_id = $1 AND members.is_active AND members.is_administrator`,
    [orgId],
  );
}
