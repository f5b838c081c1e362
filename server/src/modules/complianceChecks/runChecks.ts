import type { StatementInputs } from '../statements/inputs';
import type { Breakdown, UnapprovedItems } from '../statements/schemas';
import type { ClaimSummary } from '../statements/types';
import {
  checkEarlySignatures,
  checkMissingMonths,
  checkSelfApprovals,
  checkUnapprovedItems,
} from './approvalChecks';
import type { FailedCheck } from './failedCheck';
import { checkDuplicates, checkMissingReceipts } from './paymentChecks';
import {
  checkAnnualCaps,
  checkEntriesToSplit,
  checkPeriodDays,
  checkUncoveredHours,
} from './personnelChecks';
import { checkBudget, checkCertificate, checkPurchaseCosts } from './totalChecks';

interface Results extends Pick<ClaimSummary, 'figures' | 'totalEur' | 'euContributionEur'> {
  unapproved: UnapprovedItems;
  buildBreakdown: () => Breakdown;
}

/** The checks that one partner's statement fails, in the order of CHECK_CODES. */
export function runChecks(inputs: StatementInputs, results: Results): FailedCheck[] {
  const { personnel, flaggedTimesheets, expenseReports, payments, earlierClaims } = inputs;
  return [
    ...checkUncoveredHours(personnel),
    ...checkEntriesToSplit(personnel),
    ...checkAnnualCaps(personnel),
    ...checkUnapprovedItems(flaggedTimesheets, expenseReports, results.unapproved),
    ...checkMissingMonths(inputs.timesheetGaps),
    ...checkPeriodDays(personnel),
    ...checkSelfApprovals(flaggedTimesheets, expenseReports),
    ...checkEarlySignatures(flaggedTimesheets),
    ...checkMissingReceipts(payments),
    ...checkDuplicates(payments),
    ...checkPurchaseCosts(results.figures, results.buildBreakdown),
    ...checkCertificate(results, earlierClaims),
    ...checkBudget(results, earlierClaims, inputs.plannedTotalEur),
  ];
}
