import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Queryable,
} from '../../database/query';
import type { CostScope } from '../periodLock/queries';
import type { MemberRate, PersonnelRateKey } from './schemas';

type MemberRateRow = Omit<MemberRate, 'rate'> & { annualCostEur: string | null };

/** Every active member, and the former members who have hours or a rate in `year`. */
export function selectMemberRates(database: Queryable, orgId: string, year: number) {
  return queryRows<MemberRateRow>(
    database,
    `SELECT users.id AS "userId", users.display_name AS "displayName", users.email,
       members.is_active AS "isActive", rates.annual_cost_eur AS "annualCostEur", recorded.hours,
       recorded.hours > 0 AND rates.user_id IS NULL AS "hasHoursWithoutRate"
     FROM organisation_members members
     JOIN users ON users.id = members.user_id
     LEFT JOIN personnel_rates rates
       ON (rates.org_id, rates.user_id, rates.year) = (members.org_id, members.user_id, $2::integer)
     CROSS JOIN LATERAL (
       SELECT trim_scale(COALESCE(sum(totals.hours), 0)) AS hours
       FROM timesheets JOIN timesheet_totals totals ON totals.timesheet_id = timesheets.id
       WHERE (timesheets.org_id, timesheets.user_id) = (members.org_id, members.user_id)
         AND totals.year = $2
     ) recorded
     WHERE members.org_id = $1
       AND (members.is_active OR rates.user_id IS NOT NULL OR recorded.hours > 0)
     ORDER BY members.is_active DESC, lower(users.display_name), users.email`,
    [orgId, year],
  );
}

/** Undefined when the person was never a member; `annualCostEur` is null without a rate. */
export function findAnnualCost(database: Queryable, { orgId, userId, year }: PersonnelRateKey) {
  return queryOptionalRow<{ annualCostEur: string | null }>(
    database,
    `SELECT (
       SELECT annual_cost_eur FROM personnel_rates WHERE org_id = $1 AND user_id = $2 AND year = $3
     ) AS "annualCostEur"
     FROM organisation_members WHERE org_id = $1 AND user_id = $2`,
    [orgId, userId, year],
  );
}

export function upsertPersonnelRate(
  database: Queryable,
  { orgId, userId, year }: PersonnelRateKey,
  annualCostEur: string,
) {
  return executeStatement(
    database,
    `INSERT INTO personnel_rates (org_id, user_id, year, annual_cost_eur) VALUES ($1, $2, $3, $4)
     ON CONFLICT (org_id, user_id, year) DO UPDATE SET annual_cost_eur = excluded.annual_cost_eur`,
    [orgId, userId, year, annualCostEur],
  );
}

export function deletePersonnelRate(
  database: Queryable,
  { orgId, userId, year }: PersonnelRateKey,
) {
  return executeStatement(
    database,
    'DELETE FROM personnel_rates WHERE org_id = $1 AND user_id = $2 AND year = $3',
    [orgId, userId, year],
  );
}

export function selectProjectsOfOrganisation(database: Queryable, orgId: string) {
  return queryRows<{ id: string }>(
    database,
    'SELECT project_id AS id FROM partners WHERE org_id = $1',
    [orgId],
  );
}

/** The periods whose ready statement contains the person's approved hours of that year. */
export function selectAffectedScopes(
  database: Queryable,
  { orgId, userId, year }: PersonnelRateKey,
) {
  return queryRows<CostScope>(
    database,
    `SELECT DISTINCT timesheets.org_id AS "orgId", periods.project_id AS "projectId",
       periods.start_date AS "startDate", periods.end_date AS "endDate"
     FROM timesheets
     JOIN timesheet_totals totals ON totals.timesheet_id = timesheets.id
     JOIN reporting_periods periods ON periods.project_id = timesheets.project_id
       AND timesheets.start_date BETWEEN periods.start_date AND periods.end_date
     JOIN financial_statements statements
       ON (statements.period_id, statements.org_id) = (periods.id, timesheets.org_id)
     WHERE timesheets.org_id = $1 AND timesheets.user_id = $2 AND totals.year = $3
       AND timesheets.status = 'approved' AND statements.status = 'ready'`,
    [orgId, userId, year],
  );
}
