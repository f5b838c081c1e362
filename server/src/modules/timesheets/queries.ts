import type { ApprovalStatus } from '@consorta/domain/approvalStatus';
import type { DateRange } from '@consorta/domain/dateRange';
import type { PersonnelCostMethod } from '@consorta/domain/personnelCostMethods';
import type { TimesheetEntry, WorkPackageMonths } from '@consorta/domain/timesheetRules';
import type { DatedHours } from '@consorta/domain/workingTime';
import { executeStatement, queryRows, type Queryable } from '../../database/query';
import type { ProjectMembership } from '../access/queries';
import { buildCostEntriesSql, type PersonnelRecord } from '../personnel/records';
import { buildYearHoursSql } from '../personnel/yearUsage';
import type { TimesheetOverview, TimesheetSummary } from './schemas';

export interface TimesheetKey {
  userId: string;
  month: string;
}

export interface Signatures {
  status: ApprovalStatus;
  comment: string;
  submittedAt: string | null;
  reviewedAt: string | null;
  reviewedBy: string | null;
}

export interface TimesheetRow extends Signatures {
  id: string | null;
  projectId: string;
  userId: string;
  monthKey: string;
  version: number;
  displayName: string;
  reviewerName: string | null;
  projectStartDate: string;
  durationMonths: number;
  periodIndex: number;
  isLocked: boolean;
  entries: TimesheetEntry[];
  workPackages: WorkPackageMonths[];
  otherEmployerHoursByYear: Record<string, string>;
  otherHoursByDate: Record<string, string>;
  period: DateRange;
  method: PersonnelCostMethod;
  /** Its cost entries are those that overlap `period`. */
  personnel: Pick<PersonnelRecord, 'workingTime' | 'costEntries' | 'outsideDaysByYear'>;
}

/**
 * A month with the records that its rules need.
 *
 * A project month starts within the calendar month of its key, so the query selects the two
 * calendar months and years that it can touch, and the caller narrows them. Hours recorded at
 * another organisation are included only for the person themselves.
 *
 * A deleted draft keeps the version that its audit event records. If versions restarted at 0, an old
 * draft on another phone could match a new one and overwrite it.
 */
const TIMESHEET_COLUMNS = `timesheets.id, projects.id AS "projectId", records.user_id AS "userId",
  keys.month AS "monthKey",
  coalesce(timesheets.version, (
    SELECT max((new_values ->> 'version')::integer) FROM audit_events
    WHERE entity_type = 'timesheet' AND action = 'deleted'
      AND entity_id = concat_ws('/', $1::uuid, keys.user_id, keys.month)
  ), 0) AS version,
  coalesce(timesheets.status, 'draft') AS status,
  coalesce(timesheets.comment, '') AS comment, timesheets.submitted_at AS "submittedAt",
  timesheets.reviewed_at AS "reviewedAt", timesheets.reviewed_by AS "reviewedBy",
  records.display_name AS "displayName", reviewers.display_name AS "reviewerName",
  projects.start_date AS "projectStartDate", projects.duration_months AS "durationMonths",
  periods.index AS "periodIndex", periods.submitted_at IS NOT NULL AS "isLocked",
  (
    SELECT coalesce(json_agg(json_build_object('date', date, 'wpId', work_package_id,
      'hours', trim_scale(hours)::text) ORDER BY date, work_package_id), '[]')
    FROM timesheet_entries WHERE timesheet_id = timesheets.id
  ) AS entries,
  (
    SELECT coalesce(json_agg(json_build_object('id', id, 'number', number,
      'startMonth', start_month, 'endMonth', end_month)), '[]')
    FROM work_packages WHERE project_id = $1
  ) AS "workPackages",
  (
    SELECT coalesce(json_object_agg(year, trim_scale(hours)::text), '{}') FROM (
      SELECT year, sum(hours) AS hours FROM timesheet_totals
      WHERE timesheet_id = ANY(others.other_employer_ids) GROUP BY year
    ) years
  ) AS "otherEmployerHoursByYear",
  (
    SELECT coalesce(json_object_agg(date, trim_scale(hours)::text), '{}') FROM (
      SELECT date, sum(hours) AS hours FROM timesheet_entries
      WHERE timesheet_id = ANY(others.month_ids) GROUP BY date
    ) dates
  ) AS "otherHoursByDate",
  json_build_object('startDate', periods.start_date, 'endDate', periods.end_date) AS period,
  partners.personnel_cost_method AS method,
  json_build_object('workingTime', records.working_time,
    'costEntries', ${buildCostEntriesSql('periods.start_date', 'periods.end_date')},
    'outsideDaysByYear', records.outside_days_by_year) AS personnel`;

const TIMESHEET_SOURCE = `
  -- The subqueries hide the arrays' length; otherwise PostgreSQL plans again on every call.
  FROM unnest((SELECT $4::uuid[]), (SELECT $5::text[])) AS keys (user_id, month)
  CROSS JOIN LATERAL to_date(keys.month, 'YYYY-MM') AS first_day
  JOIN personnel_records records ON records.org_id = $2 AND records.user_id = keys.user_id
  JOIN partners ON partners.project_id = $1 AND partners.org_id = $2
  JOIN projects ON projects.id = partners.project_id
  JOIN reporting_periods periods
    ON periods.id = (SELECT find_period_id($1, (first_day + interval '1 month')::date - 1))
  LEFT JOIN timesheets ON timesheets.project_id = $1 AND timesheets.org_id = $2
    AND timesheets.user_id = records.user_id
    AND timesheets.start_date >= first_day
    AND timesheets.start_date < first_day + interval '1 month'
  LEFT JOIN users reviewers ON reviewers.id = timesheets.reviewed_by
  CROSS JOIN LATERAL (
    SELECT array_agg(other.id) FILTER (WHERE other.org_id <> $2) AS other_employer_ids,
      array_agg(other.id) FILTER (
        WHERE other.end_date >= first_day AND other.start_date < first_day + interval '2 months'
      ) AS month_ids
    FROM timesheets other
    WHERE other.user_id = records.user_id AND other.id IS DISTINCT FROM timesheets.id
      AND (other.org_id = $2 OR other.user_id = $3)
      AND other.start_date > first_day - interval '13 months'
      AND other.start_date < first_day + interval '13 months'
  ) others`;

function listQueryValues(viewer: ProjectMembership, keys: readonly TimesheetKey[]) {
  const userIds = keys.map((key) => key.userId);
  return [viewer.projectId, viewer.orgId, viewer.userId, userIds, keys.map((key) => key.month)];
}

/** A row for each of `keys` whose person is or was in the viewer's organisation, saved or not. */
export function selectTimesheets(
  database: Queryable,
  viewer: ProjectMembership,
  keys: readonly TimesheetKey[],
) {
  const sql = `SELECT ${TIMESHEET_COLUMNS} ${TIMESHEET_SOURCE}`;
  return queryRows<TimesheetRow>(database, sql, listQueryValues(viewer, keys));
}

const YEAR_HOURS_SQL = buildYearHoursSql(
  `extract(year FROM first_day)::integer`,
  `extract(year FROM first_day + interval '1 month')::integer`,
);

/** As `selectTimesheets`, with the person's hours in the years that the month can touch. */
export function selectTimesheetWithYearHours(
  database: Queryable,
  viewer: ProjectMembership,
  key: TimesheetKey,
) {
  return queryRows<TimesheetRow & { yearHours: DatedHours[] }>(
    database,
    `SELECT ${TIMESHEET_COLUMNS}, ${YEAR_HOURS_SQL} AS "yearHours" ${TIMESHEET_SOURCE}`,
    listQueryValues(viewer, [key]),
  );
}

/** The organisation's saved months in the project, or only those of `userId` when it is given. */
export function selectSummaries(database: Queryable, viewer: ProjectMembership, userId?: string) {
  // Two statements, because one shared plan would read the whole organisation's rows for a person.
  const userCondition = userId === undefined ? '$3::uuid IS NULL' : 'user_id = $3';
  return queryRows<TimesheetSummary>(
    database,
    `SELECT user_id AS "userId", to_char(timesheets.start_date, 'YYYY-MM') AS "monthKey", status,
       version, periods.submitted_at IS NOT NULL AS "isLocked",
       (
         SELECT trim_scale(coalesce(sum(hours), 0)) FROM timesheet_totals
         WHERE timesheet_id = timesheets.id
       ) AS "totalHours"
     FROM timesheets
     JOIN reporting_periods periods ON periods.project_id = timesheets.project_id
       AND timesheets.start_date BETWEEN periods.start_date AND periods.end_date
     WHERE timesheets.project_id = $1 AND org_id = $2 AND ${userCondition}
     ORDER BY timesheets.start_date, user_id`,
    [viewer.projectId, viewer.orgId, userId],
  );
}

export function selectPeople(database: Queryable, viewer: ProjectMembership) {
  return queryRows<TimesheetOverview['people'][number]>(
    database,
    `SELECT users.id AS "userId", display_name AS "displayName",
       bool_or(is_on_project) AS "isOnProject"
     FROM (
       SELECT user_id, true FROM project_memberships WHERE project_id = $1 AND org_id = $2
       UNION
       SELECT user_id, false FROM timesheets WHERE project_id = $1 AND org_id = $2
     ) AS people (user_id, is_on_project)
     JOIN users ON users.id = people.user_id
     GROUP BY users.id ORDER BY lower(display_name), users.id`,
    [viewer.projectId, viewer.orgId],
  );
}

interface TimesheetWrite extends DateRange {
  id: string;
  userId: string;
  /** The new one. A month that was deleted continues from its last version. */
  version: number;
  entries: readonly TimesheetEntry[];
}

/** Writes the timesheets, their entries and totals in one statement, skipping unchanged rows. */
export function upsertTimesheets(
  database: Queryable,
  { projectId, orgId }: ProjectMembership,
  timesheets: readonly TimesheetWrite[],
) {
  const months = timesheets.map(({ id, userId, startDate, endDate, version, entries }) => ({
    id,
    userId,
    startDate,
    endDate,
    version,
    entries,
  }));
  return executeStatement(
    database,
    `WITH months AS (
       SELECT * FROM json_to_recordset($3) AS
         (id uuid, "userId" uuid, "startDate" date, "endDate" date, version integer, entries json)
     ), new_entries AS (
       SELECT id, date, "wpId", hours
       FROM months, json_to_recordset(entries) AS (date date, "wpId" uuid, hours numeric)
     ), new_totals AS (
       SELECT id, "wpId", extract(year FROM date)::integer AS year, sum(hours) AS hours
       FROM new_entries GROUP BY 1, 2, 3
     ), deleted_entries AS (
       DELETE FROM timesheet_entries WHERE timesheet_id = ANY (ARRAY(SELECT id FROM months))
         AND NOT EXISTS (
           SELECT FROM new_entries WHERE (id, new_entries.date, "wpId")
             = (timesheet_id, timesheet_entries.date, work_package_id)
         )
     ), upserted_entries AS (
       INSERT INTO timesheet_entries (timesheet_id, date, work_package_id, hours)
       SELECT * FROM new_entries
       ON CONFLICT (timesheet_id, date, work_package_id) DO UPDATE SET hours = excluded.hours
         WHERE timesheet_entries.hours <> excluded.hours
     ), deleted_totals AS (
       DELETE FROM timesheet_totals WHERE timesheet_id = ANY (ARRAY(SELECT id FROM months))
         AND NOT EXISTS (
           SELECT FROM new_totals WHERE (id, "wpId", new_totals.year)
             = (timesheet_id, work_package_id, timesheet_totals.year)
         )
     ), upserted_totals AS (
       INSERT INTO timesheet_totals (timesheet_id, work_package_id, year, hours)
       SELECT * FROM new_totals
       ON CONFLICT (timesheet_id, work_package_id, year) DO UPDATE SET hours = excluded.hours
         WHERE timesheet_totals.hours <> excluded.hours
     )
     INSERT INTO timesheets (id, project_id, org_id, user_id, start_date, end_date, version)
     SELECT id, $1, $2, "userId", "startDate", "endDate", version FROM months
     ON CONFLICT (id) DO UPDATE SET start_date = excluded.start_date, end_date = excluded.end_date,
       version = excluded.version`,
    [projectId, orgId, JSON.stringify(months)],
  );
}

export function updateSignatures(
  database: Queryable,
  timesheets: readonly (Signatures & { id: string | null })[],
) {
  return executeStatement(
    database,
    `UPDATE timesheets SET status = changes.status, comment = changes.comment,
       submitted_at = changes."submittedAt", reviewed_at = changes."reviewedAt",
       reviewed_by = changes."reviewedBy", version = version + 1
     FROM json_to_recordset($1) AS changes (id uuid, status text, comment text,
       "submittedAt" timestamptz, "reviewedAt" timestamptz, "reviewedBy" uuid)
     WHERE timesheets.id = changes.id`,
    [JSON.stringify(timesheets)],
  );
}

export function deleteTimesheet(database: Queryable, id: string) {
  return executeStatement(database, 'DELETE FROM timesheets WHERE id = $1', [id]);
}
