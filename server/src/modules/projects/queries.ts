import { REPORT_DUE_DAYS } from '@consorta/domain/projectRules';
import { getProjectMonth } from '../../calendar';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Queryable,
} from '../../database/query';
import type { Project, ProjectPlan, ReportingPeriod } from './schemas';

export type ProjectRow = Omit<Project, 'endDate' | 'periodEndMonths' | 'periods' | 'months'>;

const PERIOD_COLUMNS = `id, project_id AS "projectId", index, start_month AS "startMonth",
  end_month AS "endMonth", start_date AS "startDate", end_date AS "endDate",
  end_date + ${REPORT_DUE_DAYS} AS "dueDate", status, submitted_at AS "submittedAt"`;

/** The user's projects, or only `projectId` when it is given. */
export function selectProjectsOfUser(database: Queryable, userId: string, projectId?: string) {
  return queryRows<ProjectRow>(
    database,
    `SELECT id, acronym, title, grant_number AS "grantNumber", start_date AS "startDate",
       duration_months AS "durationMonths", coordinator_org_id AS "coordinatorOrgId",
       created_by AS "createdBy", version, role, can_approve AS "canApprove"
     FROM project_memberships JOIN projects ON projects.id = project_id
     WHERE user_id = $1 AND ($2::uuid IS NULL OR project_id = $2)
     ORDER BY lower(acronym), id`,
    [userId, projectId],
  );
}

/** What other modules need to place a date or a month in the project. */
export function findProjectCalendar(database: Queryable, projectId: string) {
  return queryOptionalRow<Pick<Project, 'acronym' | 'startDate' | 'durationMonths'>>(
    database,
    `SELECT acronym, start_date AS "startDate", duration_months AS "durationMonths"
     FROM projects WHERE id = $1`,
    [projectId],
  );
}

export function findPartner(database: Queryable, projectId: string, orgId: string) {
  return queryOptionalRow<{ number: number }>(
    database,
    'SELECT number FROM partners WHERE project_id = $1 AND org_id = $2',
    [projectId, orgId],
  );
}

export function selectPeriods(database: Queryable, projectIds: readonly string[]) {
  return queryRows<ReportingPeriod>(
    database,
    `SELECT ${PERIOD_COLUMNS} FROM reporting_period_statuses
     WHERE project_id = ANY($1) ORDER BY index`,
    [projectIds],
  );
}

export function findPeriod(database: Queryable, periodId: string) {
  return queryOptionalRow<ReportingPeriod>(
    database,
    `SELECT ${PERIOD_COLUMNS} FROM reporting_period_statuses WHERE id = $1`,
    [periodId],
  );
}

/** Also makes the coordinating organisation partner number 1. */
export function insertProject(
  database: Queryable,
  plan: ProjectPlan,
  coordinatorOrgId: string,
  createdBy: string,
) {
  return queryRow<{ id: string }>(
    database,
    `WITH project AS (
       INSERT INTO projects (acronym, title, grant_number, start_date, duration_months,
         coordinator_org_id, created_by)
       VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id
     )
     INSERT INTO partners (project_id, org_id, number) SELECT id, $6, 1 FROM project
     RETURNING project_id AS id`,
    [
      plan.acronym,
      plan.title,
      plan.grantNumber,
      plan.startDate,
      plan.durationMonths,
      coordinatorOrgId,
      createdBy,
    ],
  );
}

/** A period keeps its ID as long as the plan has a period with its index. */
export function replacePeriods(database: Queryable, projectId: string, plan: ProjectPlan) {
  const periods = plan.periodEndMonths.map((endMonth, index) => {
    const startMonth = (plan.periodEndMonths[index - 1] ?? 0) + 1;
    const { startDate } = getProjectMonth(plan.startDate, startMonth);
    const { endDate } = getProjectMonth(plan.startDate, endMonth);
    return { index: index + 1, startMonth, endMonth, startDate, endDate };
  });
  return executeStatement(
    database,
    `WITH removed AS (DELETE FROM reporting_periods WHERE project_id = $1 AND index > $3)
     INSERT INTO reporting_periods (project_id, index, start_month, end_month, start_date, end_date)
     SELECT $1, * FROM json_to_recordset($2)
       AS (index integer, "startMonth" integer, "endMonth" integer, "startDate" date, "endDate" date)
     ON CONFLICT (project_id, index) DO UPDATE SET start_month = excluded.start_month,
       end_month = excluded.end_month, start_date = excluded.start_date,
       end_date = excluded.end_date`,
    [projectId, JSON.stringify(periods), periods.length],
  );
}
