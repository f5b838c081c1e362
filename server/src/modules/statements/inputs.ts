import { queryRows, type Queryable } from '../../database/query';
import type { ReportingPeriod } from '../projects/schemas';
import type { CostItemRow, ExpenseReportRow } from './schemas';

/** One person's hours in one calendar year of the period. */
export interface PersonnelInput {
  orgId: string;
  userId: string;
  displayName: string;
  year: number;
  approvedHours: string;
  unapprovedHours: string;
  unapprovedTimesheetIds: string[];
  annualCostEur: string | null;
}

export type CostItemInput = Omit<CostItemRow, 'amountEur'> & { orgId: string };

export type ExpenseReportInput = ExpenseReportRow & { orgId: string; isApproved: boolean };

/** The records from which the statements of one period are calculated. */
export interface StatementInputs {
  personnel: PersonnelInput[];
  costItems: CostItemInput[];
  expenseReports: ExpenseReportInput[];
}

function selectPersonnelInputs(database: Queryable, period: ReportingPeriod, orgIds: string[]) {
  return queryRows<PersonnelInput>(
    database,
    `SELECT hours.*, users.display_name AS "displayName", rates.annual_cost_eur AS "annualCostEur"
     FROM (
       SELECT org_id AS "orgId", user_id AS "userId", year,
         COALESCE(sum(hours) FILTER (WHERE status = 'approved'), 0) AS "approvedHours",
         COALESCE(sum(hours) FILTER (WHERE status <> 'approved'), 0) AS "unapprovedHours",
         COALESCE(array_agg(id) FILTER (WHERE status <> 'approved'), '{}')
           AS "unapprovedTimesheetIds"
       FROM timesheets JOIN timesheet_totals ON timesheet_id = id
       WHERE project_id = $1 AND org_id = ANY($2) AND start_date BETWEEN $3 AND $4
       GROUP BY org_id, user_id, year
     ) hours
     JOIN users ON users.id = hours."userId"
     LEFT JOIN personnel_rates rates
       ON (rates.org_id, rates.user_id, rates.year) = (hours."orgId", hours."userId", hours.year)
     ORDER BY lower(users.display_name), users.id, hours.year`,
    [period.projectId, orgIds, period.startDate, period.endDate],
  );
}

function selectCostItemInputs(database: Queryable, period: ReportingPeriod, orgIds: string[]) {
  return queryRows<CostItemInput>(
    database,
    `SELECT id, org_id AS "orgId", category, date, description, supplier,
       accounting_reference AS "accountingReference", amount, currency,
       trim_scale(fx_rate) AS "fxRate", array_remove(ARRAY[attachment_id], NULL) AS "attachmentIds"
     FROM cost_items
     WHERE project_id = $1 AND org_id = ANY($2) AND date BETWEEN $3 AND $4
     ORDER BY date, description, id`,
    [period.projectId, orgIds, period.startDate, period.endDate],
  );
}

/** Leaves out reports without items, and those of removed travellers, which cannot be approved. */
function selectExpenseReportInputs(database: Queryable, period: ReportingPeriod, orgIds: string[]) {
  return queryRows<ExpenseReportInput>(
    database,
    `SELECT reports.id, org_id AS "orgId", trip_id AS "tripId", display_name AS "displayName",
       destination, start_date AS "startDate", end_date AS "endDate", total_eur AS "amountEur",
       status = 'approved' AS "isApproved", items.attachment_ids AS "attachmentIds"
     FROM expense_report_details reports
     JOIN users ON users.id = reports.filed_by
     JOIN LATERAL (
       SELECT array_remove(array_agg(attachment_id ORDER BY position), NULL) AS attachment_ids
       FROM expense_items WHERE report_id = reports.id HAVING count(*) > 0
     ) items ON true
     WHERE project_id = $1 AND org_id = ANY($2) AND period_id = $3 AND NOT is_blocked
     ORDER BY end_date, destination, lower(display_name), reports.id`,
    [period.projectId, orgIds, period.id],
  );
}

export async function loadPeriodInputs(
  database: Queryable,
  period: ReportingPeriod,
  orgIds: string[],
): Promise<StatementInputs> {
  return {
    personnel: await selectPersonnelInputs(database, period, orgIds),
    costItems: await selectCostItemInputs(database, period, orgIds),
    expenseReports: await selectExpenseReportInputs(database, period, orgIds),
  };
}

export function pickPartnerInputs(inputs: StatementInputs, orgId: string): StatementInputs {
  const belongsToPartner = (input: { orgId: string }) => input.orgId === orgId;
  return {
    personnel: inputs.personnel.filter(belongsToPartner),
    costItems: inputs.costItems.filter(belongsToPartner),
    expenseReports: inputs.expenseReports.filter(belongsToPartner),
  };
}
