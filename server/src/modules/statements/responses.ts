import type { ReportingPeriod } from '../projects/schemas';
import { findRowWithoutRate } from './personnel';
import type { FinancialStatement, StatementSummary } from './schemas';
import type { Statement } from './types';

function toCommonFields(period: ReportingPeriod, statement: Statement) {
  const { figures, personMonths, breakdown } = statement.claim;
  return {
    projectId: period.projectId,
    periodId: period.id,
    orgId: statement.orgId,
    partnerNumber: statement.partnerNumber,
    orgShortName: statement.orgShortName,
    orgLegalName: statement.orgLegalName,
    status: statement.status,
    comment: statement.comment,
    isLocked: period.status === 'submitted',
    isExcluded: statement.isExcluded,
    signature: statement.signature,
    ...figures,
    personMonths,
    hasMissingRates: findRowWithoutRate(breakdown.personnel) !== undefined,
  };
}

/** Contains pay: only for the administrators of the statement's organisation. */
export function toFinancialStatement(
  period: ReportingPeriod,
  statement: Statement,
): FinancialStatement {
  return {
    audience: 'partner',
    ...toCommonFields(period, statement),
    invalidationReason: statement.invalidationReason,
    breakdown: statement.claim.breakdown,
    unapproved: statement.unapproved,
  };
}

export function toStatementSummary(
  period: ReportingPeriod,
  statement: Statement,
): StatementSummary {
  return {
    audience: 'coordinator',
    ...toCommonFields(period, statement),
    unapprovedTimesheetCount: statement.unapproved.timesheets.count,
    unapprovedExpenseReportCount: statement.unapproved.expenseReports.count,
  };
}
