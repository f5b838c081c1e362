import { formatCount } from '@consorta/domain/numberFormat';
import { queryRows } from '../../../database/query';
import { listAdministeredProjects, type DerivedTask, type TaskScope } from '../taskSource';

/** For administrators: people who have hours in an open period, on dates that no cost entry covers. */
export async function listMissingRateTasks(scope: TaskScope): Promise<DerivedTask[]> {
  const rows = await queryRows<{
    projectId: string;
    year: number;
    personCount: number;
    personName: string;
    hasApprovedHours: boolean;
  }>(
    scope.database,
    `WITH candidates AS MATERIALIZED (
       -- Only a timesheet that no single cost entry covers is checked date by date.
       SELECT timesheets.id, timesheets.project_id, user_id, status
       FROM reporting_periods periods
       JOIN timesheets ON timesheets.project_id = periods.project_id
         AND timesheets.start_date BETWEEN periods.start_date AND periods.end_date
       WHERE periods.project_id = ANY($1) AND org_id = $2 AND periods.submitted_at IS NULL
         AND (timesheets.end_date <= (
           SELECT costs.end_date FROM personnel_cost_entries costs
           WHERE (costs.org_id, costs.user_id) = ($2, timesheets.user_id)
             AND costs.start_date <= timesheets.start_date
           ORDER BY costs.start_date DESC LIMIT 1
         )) IS NOT TRUE
     )
     SELECT project_id AS "projectId", year,
       count(DISTINCT user_id)::integer AS "personCount", min(display_name) AS "personName",
       bool_or(status = 'approved') AS "hasApprovedHours"
     FROM candidates
     JOIN users ON users.id = user_id
     CROSS JOIN LATERAL (
       SELECT DISTINCT extract(year FROM date)::integer AS year FROM timesheet_entries entries
       WHERE timesheet_id = candidates.id AND NOT EXISTS (
         SELECT FROM personnel_cost_entries costs
         WHERE (costs.org_id, costs.user_id) = ($2, candidates.user_id)
           AND entries.date BETWEEN costs.start_date AND costs.end_date
       )
     ) uncovered_years
     GROUP BY project_id, year
     ORDER BY year`,
    [listAdministeredProjects(scope).map(({ id }) => id), scope.orgId],
  );
  return rows.map(({ projectId, year, personCount, personName, hasApprovedHours }) => ({
    projectId,
    title: `Enter ${formatCount(personCount, 'personnel rate')} for ${year}`,
    detail: `${personCount === 1 ? `${personName} has` : `${personCount} people have`} hours without a rate`,
    urgency: hasApprovedHours ? 'attention' : 'normal',
    target: { type: 'personnelRates', year },
  }));
}
