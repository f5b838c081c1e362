import type { DateRange } from '@consorta/domain/dateRange';
import type { PersonnelCostEntry } from '@consorta/domain/personnelCostEntries';
import { executeStatement, queryRows, type Queryable } from '../../database/query';
import type { CostScope } from '../periodLock/queries';
import { buildRecordColumns, type PersonnelRecord } from './records';
import type { PersonKey, PersonYearKey } from './schemas';

/** Current members first, then former ones. */
export function selectMemberRecords(database: Queryable, orgId: string) {
  return queryRows<PersonnelRecord & { email: string; isActive: boolean }>(
    database,
    `SELECT ${buildRecordColumns()}, email, is_active AS "isActive" FROM personnel_records records
     WHERE org_id = $1 ORDER BY is_active DESC, lower(display_name), email`,
    [orgId],
  );
}

export async function replaceCostEntries(
  database: Queryable,
  orgId: string,
  personYears: readonly { userId: string; year: number; entries: readonly PersonnelCostEntry[] }[],
): Promise<void> {
  await executeStatement(
    database,
    `DELETE FROM personnel_cost_entries
     USING unnest($2::uuid[], $3::integer[]) AS replaced (person_id, year)
     WHERE org_id = $1 AND user_id = person_id AND extract(year FROM start_date) = year`,
    [orgId, personYears.map(({ userId }) => userId), personYears.map(({ year }) => year)],
  );
  const rows = personYears.flatMap(({ userId, entries }) =>
    entries.map((entry) => ({ ...entry, userId })),
  );
  await executeStatement(
    database,
    `INSERT INTO personnel_cost_entries (org_id, user_id, start_date, end_date, cost_eur)
     SELECT $1, * FROM json_to_recordset($2)
       AS ("userId" uuid, "startDate" date, "endDate" date, "costEur" numeric)`,
    [orgId, JSON.stringify(rows)],
  );
}

export async function replaceWorkingTime(
  database: Queryable,
  { orgId, userId }: PersonKey,
  { employments, parentalLeaves }: PersonnelRecord['workingTime'],
): Promise<void> {
  await executeStatement(
    database,
    `WITH deleted_leaves AS (DELETE FROM parental_leaves WHERE org_id = $1 AND user_id = $2)
     DELETE FROM employments WHERE org_id = $1 AND user_id = $2`,
    [orgId, userId],
  );
  await executeStatement(
    database,
    `WITH inserted_leaves AS (
       INSERT INTO parental_leaves (org_id, user_id, start_date, end_date)
       SELECT $1, $2, * FROM json_to_recordset($4) AS ("startDate" date, "endDate" date)
     )
     INSERT INTO employments (org_id, user_id, start_date, end_date, working_time_factor, hours_per_day)
     SELECT $1, $2, * FROM json_to_recordset($3)
       AS ("startDate" date, "endDate" date, "workingTimeFactor" numeric, "hoursPerDay" numeric)`,
    [orgId, userId, JSON.stringify(employments), JSON.stringify(parentalLeaves)],
  );
}

export function upsertOutsideDays(
  database: Queryable,
  { orgId, userId, year }: PersonYearKey,
  days: string,
) {
  return executeStatement(
    database,
    `INSERT INTO outside_grant_days (org_id, user_id, year, days) VALUES ($1, $2, $3, $4)
     ON CONFLICT (org_id, user_id, year) DO UPDATE SET days = excluded.days`,
    [orgId, userId, year, days],
  );
}

export function incrementVersions(database: Queryable, orgId: string, userIds: readonly string[]) {
  return executeStatement(
    database,
    `UPDATE organisation_members SET personnel_version = personnel_version + 1
     WHERE org_id = $1 AND user_id = ANY($2)`,
    [orgId, userIds],
  );
}

export function selectProjectsOfOrganisation(database: Queryable, orgId: string) {
  return queryRows<{ id: string }>(
    database,
    'SELECT project_id AS id FROM partners WHERE org_id = $1',
    [orgId],
  );
}

/**
 * The periods whose ready statement depends on a changed range: they overlap it, and value approved
 * hours of that person at a rate that it is part of. Each range lies within one calendar year.
 */
export function selectAffectedScopes(
  database: Queryable,
  orgId: string,
  changedRanges: readonly (DateRange & { userId: string })[],
) {
  return queryRows<CostScope>(
    database,
    `SELECT statements.org_id AS "orgId", periods.project_id AS "projectId",
       periods.start_date AS "startDate", periods.end_date AS "endDate"
     FROM partners
     JOIN reporting_periods periods ON periods.project_id = partners.project_id
     JOIN financial_statements statements
       ON (statements.period_id, statements.org_id) = (periods.id, partners.org_id)
     WHERE partners.org_id = $1 AND statements.status = 'ready' AND periods.submitted_at IS NULL
       AND EXISTS (
         SELECT FROM json_to_recordset($2) AS changed ("userId" uuid, "startDate" date, "endDate" date)
         JOIN timesheets ON timesheets.user_id = changed."userId"
         JOIN timesheet_totals totals ON totals.timesheet_id = timesheets.id
         WHERE changed."startDate" <= periods.end_date AND changed."endDate" >= periods.start_date
           AND (timesheets.project_id, timesheets.org_id) = (partners.project_id, partners.org_id)
           AND timesheets.start_date BETWEEN periods.start_date AND periods.end_date
           AND timesheets.status = 'approved'
           AND (partners.personnel_cost_method = 'reportingPeriod'
             OR totals.year = extract(year FROM changed."startDate"))
       )`,
    [orgId, JSON.stringify(changedRanges)],
  );
}

/** The open periods, under the reporting period method, in which the person has a timesheet. */
export function selectPeriodsNeedingSplits(database: Queryable, { orgId, userId }: PersonKey) {
  return queryRows<DateRange & { projectAcronym: string; periodIndex: number }>(
    database,
    `SELECT projects.acronym AS "projectAcronym", periods.index AS "periodIndex",
       periods.start_date AS "startDate", periods.end_date AS "endDate"
     FROM partners
     JOIN projects ON projects.id = partners.project_id
     JOIN reporting_periods periods ON periods.project_id = partners.project_id
     WHERE partners.org_id = $1 AND partners.personnel_cost_method = 'reportingPeriod'
       AND periods.submitted_at IS NULL
       AND EXISTS (
         SELECT FROM timesheets
         WHERE (project_id, org_id, user_id) = (partners.project_id, $1, $2::uuid)
           AND start_date BETWEEN periods.start_date AND periods.end_date
       )
     ORDER BY periods.start_date, projects.acronym`,
    [orgId, userId],
  );
}
