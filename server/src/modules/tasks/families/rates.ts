import { formatCount } from '@consorta/domain/numberFormat';
import { queryRows } from '../../../database/query';
import { listAdministeredProjects, type DerivedTask, type TaskScope } from '../taskFamily';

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
    `SELECT timesheets.project_id AS "projectId", totals.year,
       count(DISTINCT user_id)::integer AS "personCount", min(display_name) AS "personName",
       bool_or(status = 'approved') AS "hasApprovedHours"
     FROM timesheets
     JOIN timesheet_totals totals ON timesheet_id = timesheets.id
     JOIN users ON users.id = user_id
     JOIN reporting_periods periods ON periods.project_id = timesheets.project_id
       AND timesheets.start_date BETWEEN periods.start_date AND periods.end_date
     WHERE timesheets.project_id = ANY($1) AND org_id = $2 AND periods.submitted_at IS NULL
       -- Only a timesheet that no single cost entry covers is checked date by date.
       AND CASE WHEN EXISTS (
         SELECT FROM personnel_cost_entries costs
         WHERE (costs.org_id, costs.user_id) = ($2, timesheets.user_id)
           AND costs.start_date <= timesheets.start_date AND costs.end_date >= timesheets.end_date
       ) THEN false ELSE EXISTS (
         SELECT FROM timesheet_entries entries
         WHERE entries.timesheet_id = timesheets.id AND extract(year FROM date) = totals.year
           AND NOT EXISTS (
             SELECT FROM personnel_cost_entries costs
             WHERE (costs.org_id, costs.user_id) = ($2, timesheets.user_id)
               AND entries.date BETWEEN costs.start_date AND costs.end_date
           )
       ) END
     GROUP BY timesheets.project_id, totals.year
     ORDER BY totals.year`,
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
