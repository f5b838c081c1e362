import type { ApprovalStatus } from '@consorta/domain/approvalStatus';
import { queryRows, type Queryable } from '../../database/query';
import { selectAdjustments } from '../adjustments/queries';
import { selectPlannedTotals } from '../budgets/queries';
import {
  selectEarlierClaims,
  selectFlaggedTimesheets,
  selectPayments,
  selectTimesheetGaps,
} from '../complianceChecks/queries';
import { loadPersonnelCosts } from '../personnel/periodCosts';
import type { ReportingPeriod } from '../projects/schemas';
import { selectWorkPackages } from '../workPackages/queries';
import { loadCostItemInputs } from './costItemInputs';
import type { ExpenseReportRow } from './schemas';

export interface ExpenseReportInput extends ExpenseReportRow {
  orgId: string;
  status: ApprovalStatus;
  isSelfApproved: boolean;
}

type PeriodInputs = Awaited<ReturnType<typeof loadPeriodInputs>>;

/** The records from which one partner's statement is calculated and checked. */
export type StatementInputs = ReturnType<typeof pickPartnerInputs>;

/** Leaves out reports without items, and those of removed travellers, which cannot be approved. */
function selectExpenseReportInputs(database: Queryable, period: ReportingPeriod, orgIds: string[]) {
  return queryRows<ExpenseReportInput>(
    database,
    `SELECT reports.id, org_id AS "orgId", trip_id AS "tripId", display_name AS "displayName",
       destination, start_date AS "startDate", end_date AS "endDate", total_eur AS "amountEur",
       status, status = 'approved' AND reviewed_by = filed_by AS "isSelfApproved",
       items.attachment_ids AS "attachmentIds"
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

/** The same number of queries for one partner or for all. */
export async function loadPeriodInputs(
  database: Queryable,
  period: ReportingPeriod,
  orgIds: string[],
) {
  return {
    personnel: await loadPersonnelCosts(database, period, orgIds),
    costItems: await loadCostItemInputs(database, period, orgIds),
    expenseReports: await selectExpenseReportInputs(database, period, orgIds),
    adjustments: await selectAdjustments(database, period.id, orgIds),
    workPackages: await selectWorkPackages(database, period.projectId),
    flaggedTimesheets: await selectFlaggedTimesheets(database, period, orgIds),
    timesheetGaps: await selectTimesheetGaps(database, period, orgIds),
    payments: await selectPayments(database, period, orgIds),
    earlierClaims: await selectEarlierClaims(database, period, orgIds),
    plannedTotals: await selectPlannedTotals(database, period.projectId, orgIds),
  };
}

export function pickPartnerInputs(inputs: PeriodInputs, orgId: string) {
  const belongsToPartner = (input: { orgId: string }) => input.orgId === orgId;
  return {
    personnel: inputs.personnel.filter(belongsToPartner),
    costItems: inputs.costItems.filter(belongsToPartner),
    expenseReports: inputs.expenseReports.filter(belongsToPartner),
    adjustments: inputs.adjustments.filter(belongsToPartner).filter(({ isVoid }) => !isVoid),
    workPackages: inputs.workPackages,
    flaggedTimesheets: inputs.flaggedTimesheets.filter(belongsToPartner),
    timesheetGaps: inputs.timesheetGaps.filter(belongsToPartner),
    payments: inputs.payments.filter(belongsToPartner),
    earlierClaims: inputs.earlierClaims.filter(belongsToPartner),
    plannedTotalEur: inputs.plannedTotals.get(orgId),
  };
}
