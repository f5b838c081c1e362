import type { ApprovalStatus } from '@consorta/domain/approvalStatus';
import type { CurrencyAmount } from '@consorta/domain/currency';
import { queryRows, type Queryable } from '../../database/query';
import type { ReportingPeriod } from '../projects/schemas';

interface PersonRecord {
  orgId: string;
  userId: string;
  displayName: string;
}

export interface FlaggedTimesheet extends PersonRecord {
  startDate: string;
  status: ApprovalStatus;
  hours: string;
  isSelfApproved: boolean;
  signedDate: string;
  /** The hours on days after the person's signature. Null when there are none. */
  hoursAfterSignature: string | null;
}

/** Consecutive months of the period that lie between two of a person's timesheets. */
export interface TimesheetGap extends PersonRecord {
  startDate: string;
  endDate: string;
}

/** An item of an approved expense report, or a cost item. */
export interface Payment extends CurrencyAmount {
  orgId: string;
  /** The ID of the expense report or of the cost item. */
  recordId: string;
  /** Null for a cost item. */
  filedBy: string | null;
  displayName: string | null;
  description: string;
  date: string;
  isEvidenceMissing: boolean;
}

export interface EarlierClaim {
  orgId: string;
  periodIndex: number;
  totalEur: string;
  euContributionEur: string;
}

/** The timesheets with hours that are not approved, self-approved or signed early. */
export function selectFlaggedTimesheets(
  database: Queryable,
  period: ReportingPeriod,
  orgIds: string[],
) {
  // A signature's day is taken in UTC+14, where it is latest, so no time zone makes it look early.
  return queryRows<FlaggedTimesheet>(
    database,
    `WITH signed AS (
       SELECT timesheets.*, (submitted_at AT TIME ZONE 'UTC' + interval '14 hours')::date AS latest_date
       FROM timesheets WHERE project_id = $1 AND org_id = ANY($2) AND start_date BETWEEN $3 AND $4
     )
     SELECT org_id AS "orgId", user_id AS "userId", display_name AS "displayName",
       start_date AS "startDate", status, totals.hours, early.hours AS "hoursAfterSignature",
       (submitted_at AT TIME ZONE 'UTC')::date AS "signedDate",
       status = 'approved' AND reviewed_by = user_id AS "isSelfApproved"
     FROM signed
     JOIN users ON users.id = user_id
     JOIN LATERAL (
       SELECT sum(hours) AS hours FROM timesheet_totals WHERE timesheet_id = signed.id
     ) totals ON totals.hours > 0
     LEFT JOIN LATERAL (
       SELECT sum(hours) AS hours FROM timesheet_entries
       WHERE timesheet_id = signed.id AND date > latest_date AND status = 'approved'
     ) early ON true
     WHERE (status <> 'approved' OR reviewed_by = user_id OR latest_date < end_date)
     ORDER BY lower(display_name), user_id, start_date`,
    [period.projectId, orgIds, period.startDate, period.endDate],
  );
}

export function selectTimesheetGaps(
  database: Queryable,
  period: ReportingPeriod,
  orgIds: string[],
) {
  return queryRows<TimesheetGap>(
    database,
    `SELECT org_id AS "orgId", user_id AS "userId", display_name AS "displayName",
       greatest(gap_start, $3) AS "startDate", least(gap_end, $4) AS "endDate"
     FROM organisation_members members
     JOIN users ON users.id = user_id
     CROSS JOIN LATERAL (
       WITH months AS NOT MATERIALIZED (
         SELECT start_date, end_date FROM timesheets
         WHERE (project_id, org_id, user_id) = ($1, members.org_id, members.user_id)
           AND (SELECT true FROM timesheet_totals WHERE timesheet_id = timesheets.id LIMIT 1)
       )
       SELECT start_date - 1 AS gap_end, lag(end_date) OVER (ORDER BY start_date) + 1 AS gap_start
       -- Outside the period, only the nearest month on each side can bound a gap.
       FROM (
         (SELECT * FROM months WHERE start_date < $3 ORDER BY start_date DESC LIMIT 1)
         UNION ALL (SELECT * FROM months WHERE start_date BETWEEN $3 AND $4)
         UNION ALL (SELECT * FROM months WHERE start_date > $4 ORDER BY start_date LIMIT 1)
       ) near_months
     ) gaps
     WHERE org_id = ANY($2) AND gap_start <= gap_end AND gap_start <= $4 AND gap_end >= $3
     ORDER BY lower(display_name), user_id, gap_start`,
    [period.projectId, orgIds, period.startDate, period.endDate],
  );
}

/** Subsistence can be a per diem, and an accounting reference leads an auditor to the invoice. */
export function selectPayments(database: Queryable, period: ReportingPeriod, orgIds: string[]) {
  return queryRows<Payment>(
    database,
    `SELECT org_id AS "orgId", reports.id AS "recordId", filed_by AS "filedBy",
       display_name AS "displayName", COALESCE(NULLIF(description, ''), initcap(category)) AS description,
       date, amount, currency, fx_rate AS "fxRate",
       attachment_id IS NULL AND category <> 'subsistence' AS "isEvidenceMissing"
     FROM expense_report_details reports
     JOIN expense_items ON report_id = reports.id
     JOIN users ON users.id = filed_by
     WHERE project_id = $1 AND org_id = ANY($2) AND period_id = $3 AND status = 'approved'
     UNION ALL
     SELECT org_id, id, NULL, NULL, description, date, amount, currency, fx_rate,
       attachment_id IS NULL AND accounting_reference = ''
     FROM cost_items WHERE project_id = $1 AND org_id = ANY($2) AND date BETWEEN $4 AND $5
     ORDER BY date, description, "recordId"`,
    [period.projectId, orgIds, period.id, period.startDate, period.endDate],
  );
}

/** What each partner claimed in the submitted periods before `period`. */
export function selectEarlierClaims(
  database: Queryable,
  period: ReportingPeriod,
  orgIds: string[],
) {
  return queryRows<EarlierClaim>(
    database,
    `SELECT submitted.org_id AS "orgId", period_index AS "periodIndex",
       summary ->> 'totalEur' AS "totalEur", summary ->> 'euContributionEur' AS "euContributionEur"
     FROM current_submission_statements submitted
     JOIN statement_snapshots snapshots
       ON (snapshots.period_id, snapshots.org_id, snapshots.number)
         = (submitted.period_id, submitted.org_id, submitted.snapshot_number)
     WHERE project_id = $1 AND submitted.org_id = ANY($2) AND period_index < $3
     ORDER BY period_index`,
    [period.projectId, orgIds, period.index],
  );
}
