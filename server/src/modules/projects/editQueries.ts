import type { DateRange } from '@consorta/domain/dateRange';
import { executeStatement, queryRows, type Queryable } from '../../database/query';
import type { ProjectMonth } from '../../calendar';
import type { ConflictingRecord } from './planChecks';
import type { ProjectPlan } from './schemas';

/** One row per timesheet and work package. `date` and `endDate` are the timesheet's month. */
export function selectRecordedHours(database: Queryable, projectId: string) {
  return queryRows<ConflictingRecord & { endDate: string; startMonth: number; endMonth: number }>(
    database,
    `SELECT DISTINCT 'hours' AS kind, org_id AS "orgId", short_name AS "orgShortName",
       display_name AS name, start_date AS date, end_date AS "endDate",
       start_month AS "startMonth", end_month AS "endMonth"
     FROM timesheets
     JOIN timesheet_totals ON timesheet_id = timesheets.id
     JOIN work_packages ON work_packages.id = work_package_id
     JOIN organisations ON organisations.id = org_id
     JOIN users ON users.id = user_id
     WHERE timesheets.project_id = $1
     ORDER BY date, "orgShortName", name`,
    [projectId],
  );
}

/** The costs and trips that have no day from `startDate` to `endDate`. */
export function selectCostsOutsideDates(
  database: Queryable,
  projectId: string,
  { startDate, endDate }: DateRange,
) {
  return queryRows<ConflictingRecord>(
    database,
    `SELECT kind, org_id AS "orgId", short_name AS "orgShortName", name, date
     FROM (
       SELECT 'cost' AS kind, org_id, description AS name, date FROM cost_items
       WHERE project_id = $1 AND date NOT BETWEEN $2 AND $3
       UNION ALL
       SELECT 'trip', org_id, destination, start_date FROM trips
       WHERE project_id = $1 AND (end_date < $2 OR start_date > $3)
     ) records JOIN organisations ON organisations.id = org_id
     ORDER BY date, short_name, name`,
    [projectId, startDate, endDate],
  );
}

export function selectPlanItemsAfterMonth(database: Queryable, projectId: string, month: number) {
  return queryRows<{ name: string; month: number }>(
    database,
    `SELECT 'WP' || number AS name, end_month AS month FROM work_packages
     WHERE project_id = $1 AND end_month > $2
     UNION ALL
     SELECT number, due_month FROM deliverables WHERE project_id = $1 AND due_month > $2
     ORDER BY month DESC, name`,
    [projectId, month],
  );
}

/** Each trip, with the period in which it counts. */
export function selectTripPeriods(database: Queryable, projectId: string) {
  return queryRows<ConflictingRecord & { id: string; periodId: string; isClaimed: boolean }>(
    database,
    `SELECT 'trip' AS kind, org_id AS "orgId", short_name AS "orgShortName", destination AS name,
       start_date AS date, trips.id, find_period_id(project_id, end_date) AS "periodId",
       EXISTS (
         SELECT FROM expense_reports WHERE trip_id = trips.id AND status = 'approved'
       ) AS "isClaimed"
     FROM trips JOIN organisations ON organisations.id = org_id
     WHERE project_id = $1 ORDER BY date, short_name, name`,
    [projectId],
  );
}

/** Includes periods that were submitted and then reopened. */
export function selectEverSubmittedPeriods(database: Queryable, projectId: string) {
  return queryRows<{ id: string; index: number }>(
    database,
    `SELECT id, index FROM reporting_periods periods
     WHERE project_id = $1 AND (
       submitted_at IS NOT NULL OR EXISTS (SELECT FROM period_submissions WHERE period_id = periods.id)
     )
     ORDER BY index`,
    [projectId],
  );
}

/** One row per partner and period in which it claims adjustments. */
export function selectAdjustingPartners(database: Queryable, periodIds: readonly string[]) {
  return queryRows<{ orgShortName: string; index: number }>(
    database,
    `SELECT DISTINCT short_name AS "orgShortName", index FROM cost_adjustments
     JOIN reporting_periods periods ON periods.id = period_id
     JOIN organisations ON organisations.id = org_id
     WHERE period_id = ANY($1) ORDER BY index, short_name`,
    [periodIds],
  );
}

export function selectReadyStatements(database: Queryable, periodIds: readonly string[]) {
  return queryRows<DateRange & { orgId: string; orgShortName: string; index: number }>(
    database,
    `SELECT org_id AS "orgId", short_name AS "orgShortName", index, start_date AS "startDate",
       end_date AS "endDate"
     FROM financial_statements
     JOIN reporting_periods periods ON periods.id = period_id
     JOIN organisations ON organisations.id = org_id
     WHERE period_id = ANY($1) AND status = 'ready' ORDER BY index, short_name`,
    [periodIds],
  );
}

/** `recordKinds` are labels for the user. A budget of zero is not a record. */
export function selectOtherPartnersWithRecords(
  database: Queryable,
  projectId: string,
  ownOrgId: string,
) {
  return queryRows<{ shortName: string; recordKinds: string[] }>(
    database,
    `SELECT short_name AS "shortName", array_agg(kind ORDER BY kind) AS "recordKinds"
     FROM (
       SELECT org_id, 'hours' AS kind FROM timesheets JOIN timesheet_totals ON timesheet_id = id
         WHERE project_id = $1
       UNION SELECT org_id, 'costs' FROM cost_items WHERE project_id = $1
       UNION SELECT org_id, 'trips' FROM trips WHERE project_id = $1
       UNION SELECT org_id, 'statements' FROM financial_statements
         JOIN reporting_periods ON id = period_id WHERE project_id = $1
       UNION SELECT org_id, 'budget' FROM planned_person_months WHERE project_id = $1
       UNION SELECT org_id, 'budget' FROM budget_plans
         WHERE project_id = $1 AND greatest(personnel_eur, subcontracting_eur, travel_eur,
           equipment_eur, other_goods_eur, other_category_eur) > 0
       UNION SELECT lead_org_id, 'deliverables' FROM deliverables
         WHERE project_id = $1 AND status <> 'planned'
     ) records JOIN organisations ON id = org_id
     WHERE id <> $2 GROUP BY id ORDER BY short_name`,
    [projectId, ownOrgId],
  );
}

/** Deletes the timesheets without hours whose dates are not those of one of `months`. */
export function deleteEmptyTimesheetsOutsideMonths(
  database: Queryable,
  projectId: string,
  months: readonly ProjectMonth[],
) {
  return queryRows<{ id: string }>(
    database,
    `DELETE FROM timesheets
     WHERE project_id = $1
       AND (start_date, end_date) NOT IN (SELECT * FROM unnest($2::date[], $3::date[]))
       AND NOT EXISTS (SELECT FROM timesheet_totals WHERE timesheet_id = timesheets.id)
     RETURNING id`,
    [projectId, months.map((month) => month.startDate), months.map((month) => month.endDate)],
  );
}

export function updateProject(database: Queryable, projectId: string, plan: ProjectPlan) {
  return executeStatement(
    database,
    `UPDATE projects SET acronym = $2, title = $3, grant_number = $4, start_date = $5,
       duration_months = $6, version = version + 1
     WHERE id = $1`,
    [projectId, plan.acronym, plan.title, plan.grantNumber, plan.startDate, plan.durationMonths],
  );
}

export function deleteProject(database: Queryable, projectId: string) {
  return executeStatement(database, 'DELETE FROM projects WHERE id = $1', [projectId]);
}
