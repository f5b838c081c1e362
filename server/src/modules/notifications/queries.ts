import { executeStatement, queryRow, queryRows, type Queryable } from '../../database/query';
import type { ProjectMembership } from '../access/queries';
import type { Project } from '../projects/schemas';
import type { EmailPreferences, EmailTopic } from './schemas';

type ThrottledTopic = 'reminders' | 'weeklyDigest';

export function selectOptOuts(database: Queryable, userId: string) {
  return queryRows<{ topic: keyof EmailPreferences }>(
    database,
    'SELECT topic FROM email_opt_outs WHERE user_id = $1',
    [userId],
  );
}

export function updateOptOuts(
  database: Queryable,
  userId: string,
  changes: Partial<EmailPreferences>,
) {
  return executeStatement(
    database,
    `WITH changes AS (SELECT key AS topic, value::boolean AS is_on FROM json_each_text($2)),
       removed AS (
         DELETE FROM email_opt_outs
         WHERE user_id = $1 AND topic IN (SELECT topic FROM changes WHERE is_on)
       )
     INSERT INTO email_opt_outs (user_id, topic) SELECT $1, topic FROM changes WHERE NOT is_on
     ON CONFLICT DO NOTHING`,
    [userId, JSON.stringify(changes)],
  );
}

/** Those of `userIds` who have not turned `topic` off. */
export function selectSubscribers(
  database: Queryable,
  topic: EmailTopic,
  userIds: readonly string[],
) {
  return queryRows<{ userId: string; email: string }>(
    database,
    `SELECT id AS "userId", email FROM users
     WHERE id = ANY($2)
       AND NOT EXISTS (SELECT FROM email_opt_outs WHERE (user_id, topic) = (users.id, $1))`,
    [topic, userIds],
  );
}

/** Those of `userIds` for whom `topic` was already handled in the interval. */
export function selectThrottledUsers(
  database: Queryable,
  topic: ThrottledTopic,
  intervalStart: string,
  userIds: readonly string[],
) {
  return queryRows<{ userId: string }>(
    database,
    `SELECT user_id AS "userId" FROM email_throttles
     WHERE topic = $1 AND interval_start >= $2 AND user_id = ANY($3)`,
    [topic, intervalStart, userIds],
  );
}

/**
 * Marks the interval as handled, and returns the users for whom it was not handled before. A
 * concurrent transaction waits on the row lock, so each user is returned to one of them. Sorting
 * prevents deadlocks.
 */
export function claimInterval(
  database: Queryable,
  topic: ThrottledTopic,
  intervalStart: string,
  userIds: readonly string[],
) {
  return queryRows<{ userId: string }>(
    database,
    `INSERT INTO email_throttles (user_id, topic, interval_start)
     SELECT id, $1, $2 FROM unnest($3::uuid[]) AS id ORDER BY id
     ON CONFLICT (user_id, topic) DO UPDATE SET interval_start = excluded.interval_start
       WHERE email_throttles.interval_start < excluded.interval_start
     RETURNING user_id AS "userId"`,
    [topic, intervalStart, userIds],
  );
}

/** One batch of the active members whose digest has not been handled in the week. */
export function selectDigestCandidates(
  database: Queryable,
  weekStart: string,
  afterUserId: string | undefined,
  batchSize: number,
) {
  return queryRows<{ id: string; orgId: string }>(
    database,
    `SELECT user_id AS id, org_id AS "orgId" FROM organisation_members members
     WHERE is_active AND ($2::uuid IS NULL OR user_id > $2)
       AND NOT EXISTS (
         SELECT FROM email_throttles
         WHERE (user_id, topic) = (members.user_id, 'weeklyDigest') AND interval_start >= $1
       )
     ORDER BY user_id LIMIT $3`,
    [weekStart, afterUserId, batchSize],
  );
}

export function selectEmailNames(database: Queryable, projectId: string, actorId: string) {
  return queryRow<{ acronym: string; actorName: string }>(
    database,
    `SELECT acronym, display_name AS "actorName" FROM projects, users
     WHERE projects.id = $1 AND users.id = $2`,
    [projectId, actorId],
  );
}

/** The other members of the user's organisation who are on the project. */
export function selectColleagues(
  database: Queryable,
  { projectId, orgId, userId }: ProjectMembership,
) {
  return queryRows<{ id: string; name: string }>(
    database,
    `SELECT id, display_name AS name FROM project_memberships JOIN users ON users.id = user_id
     WHERE project_id = $1 AND org_id = $2 AND user_id <> $3
     ORDER BY lower(display_name), id`,
    [projectId, orgId, userId],
  );
}

interface PartnerRow {
  id: string;
  name: string;
  isAssociated: boolean;
  /** Its administrators. */
  userIds: string[];
  readyPeriodIds: string[];
}

export function selectOtherPartners(database: Queryable, project: Project) {
  return queryRows<PartnerRow>(
    database,
    `SELECT organisations.id, short_name AS name, kind = 'associated' AS "isAssociated",
       ARRAY(
         SELECT user_id FROM organisation_members
         WHERE org_id = partners.org_id AND is_active AND is_administrator
       ) AS "userIds",
       ARRAY(
         SELECT period_id FROM financial_statements
         WHERE period_id = ANY($3) AND org_id = partners.org_id AND status = 'ready'
       ) AS "readyPeriodIds"
     FROM partners JOIN organisations ON organisations.id = org_id
     WHERE project_id = $1 AND org_id <> $2 ORDER BY number`,
    [project.id, project.coordinatorOrgId, project.periods.map(({ id }) => id)],
  );
}
