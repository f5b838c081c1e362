import { queryRows, type Queryable } from '../../database/query';
import { loadPersonnelCosts, type PersonCost } from '../personnel/periodCosts';
import type { ReportingPeriod } from '../projects/schemas';
import { loadCostItemInputs, type CostItemInput } from './costItemInputs';
import type { ExpenseReportRow } from './schemas';

export type ExpenseReportInput = ExpenseReportRow & { orgId: string; isApproved: boolean };

/** The records from which the statements of one period are calculated. */
export interface StatementInputs {
  personnel: PersonCost[];
  costItems: CostItemInput[];
  expenseReports: ExpenseReportInput[];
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
    personnel: await loadPersonnelCosts(database, period, orgIds),
    costItems: await loadCostItemInputs(database, period, orgIds),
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
