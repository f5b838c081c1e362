import type { ReportingPeriod } from '../projects/schemas';
import type { FinancialStatement, StatementSummary, Submission } from './schemas';
import type { ClaimSummary, Statement } from './types';

function toCommonFields(period: ReportingPeriod, { claim, ...statement }: Statement<ClaimSummary>) {
  return {
    projectId: period.projectId,
    periodId: period.id,
    orgId: statement.orgId,
    partnerNumber: statement.partnerNumber,
    orgShortName: statement.orgShortName,
    orgLegalName: statement.orgLegalName,
    pic: claim.pic,
    status: statement.status,
    comment: statement.comment,
    submissionNumber: statement.submissionNumber,
    isLocked: statement.submissionNumber !== null,
    isSuperseded: statement.isSuperseded,
    isExcluded: statement.isExcluded,
    signature: statement.signature,
    ...claim.figures,
    periodCostsEur: claim.figures.totalEur,
    adjustmentFigures: claim.adjustmentFigures,
    totalEur: claim.totalEur,
    fundingRate: claim.fundingRate,
    euContributionEur: claim.euContributionEur,
    personnelCostMethod: claim.personnelCostMethod,
    personMonths: claim.personMonths,
    workPackages: claim.workPackages,
    hasMissingRates: claim.hasMissingRates,
    checkCounts: claim.checkCounts,
  };
}

/** Contains pay: only for the administrators of the statement's organisation. */
export function toFinancialStatement(
  period: ReportingPeriod,
  statement: Statement,
  submissions: Submission[],
): FinancialStatement {
  return {
    audience: 'partner',
    ...toCommonFields(period, statement),
    invalidationReason: statement.invalidationReason,
    breakdown: statement.claim.breakdown,
    checks: statement.claim.checks,
    unapproved: statement.unapproved,
    submissions,
  };
}

export function toStatementSummary(
  period: ReportingPeriod,
  statement: Statement<ClaimSummary>,
): StatementSummary {
  return {
    audience: 'coordinator',
    ...toCommonFields(period, statement),
    unapprovedTimesheetCount: statement.unapproved.timesheets.count,
    unapprovedExpenseReportCount: statement.unapproved.expenseReports.count,
  };
}
