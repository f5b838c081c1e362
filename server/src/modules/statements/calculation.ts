import { countChecksBySeverity } from '@consorta/domain/complianceChecks';
import { calculateEuContribution } from '@consorta/domain/euContribution';
import { Fraction } from '@consorta/domain/fraction';
import {
  calculatePersonMonths,
  calculateRoundingDifferences,
  calculateStatementFigures,
  mapCategories,
  sumStatementFigures,
  sumStatementTotals,
} from '@consorta/domain/statementFigures';
import { describeCheck } from '../complianceChecks/failedCheck';
import { runChecks } from '../complianceChecks/runChecks';
import { toCostItemRow } from './costItemInputs';
import type { StatementInputs } from './inputs';
import {
  calculatePersonnelLine,
  summariseUnapprovedTimesheets,
  type PersonnelLine,
} from './personnel';
import type { Breakdown, UnapprovedItems, WorkPackageEffort } from './schemas';
import type { Claim, ClaimSummary, PartnerTerms } from './types';

export interface Calculation {
  summary: ClaimSummary;
  unapproved: UnapprovedItems;
  /** Adds the rows and the checks' words, which the period report has no use for. */
  buildClaim(): Claim;
}

const NO_INPUTS: StatementInputs = {
  personnel: [],
  costItems: [],
  expenseReports: [],
  adjustments: [],
  workPackages: [],
  flaggedTimesheets: [],
  timesheetGaps: [],
  payments: [],
  earlierClaims: [],
  plannedTotalEur: undefined,
};

function calculateCosts(inputs: StatementInputs, personnel: PersonnelLine) {
  const expenseReports = inputs.expenseReports.filter(({ status }) => status === 'approved');
  const amounts = mapCategories<Fraction[]>(() => []);
  amounts.personnel.push(...personnel.amounts);
  amounts.travel.push(...expenseReports.map((report) => Fraction.from(report.amountEur)));
  for (const item of inputs.costItems) {
    amounts[item.category].push(item.costEur);
  }

  const buildBreakdown = (): Breakdown => ({
    personnel: personnel.buildRows(),
    expenseReports,
    costItems: inputs.costItems.map(toCostItemRow),
    adjustments: inputs.adjustments,
    roundingEur: calculateRoundingDifferences(amounts),
  });
  return { figures: calculateStatementFigures(amounts), buildBreakdown };
}

function listEfforts(inputs: StatementInputs, personnel: PersonnelLine): WorkPackageEffort[] {
  return inputs.workPackages.flatMap(({ id, number, title }) => {
    const days = personnel.workPackageDays.get(id);
    return days ? { id, number, title, personMonths: calculatePersonMonths(days).toFixed(2) } : [];
  });
}

function summariseUnapprovedItems(inputs: StatementInputs): UnapprovedItems {
  const reports = inputs.expenseReports.filter(({ status }) => status !== 'approved');
  return {
    timesheets: summariseUnapprovedTimesheets(inputs.personnel),
    expenseReports: {
      count: reports.length,
      valueEur: Fraction.sum(reports.map((report) => report.amountEur)).toFixed(2),
    },
  };
}

/** Turns one partner's inputs into its claim. Only approved items count. */
export function calculateStatement(terms: PartnerTerms, inputs = NO_INPUTS): Calculation {
  const personnel = calculatePersonnelLine(inputs.personnel);
  const { figures, buildBreakdown } = calculateCosts(inputs, personnel);
  const adjustmentFigures = sumStatementFigures(inputs.adjustments.map((item) => item.figures));
  const totalEur = sumStatementTotals([figures, adjustmentFigures]);
  const euContributionEur = calculateEuContribution(totalEur, terms.fundingRate);
  const totals = { figures, totalEur, euContributionEur };
  const unapproved = summariseUnapprovedItems(inputs);
  const failedChecks = runChecks(inputs, { ...totals, unapproved, buildBreakdown });

  const summary: ClaimSummary = {
    ...terms,
    ...totals,
    adjustmentFigures,
    personMonths: personnel.personMonths,
    workPackages: listEfforts(inputs, personnel),
    hasMissingRates: failedChecks.some(({ code }) => code === 'uncoveredHours'),
    checkCounts: countChecksBySeverity(failedChecks),
  };
  const buildClaim = () => ({
    ...summary,
    breakdown: buildBreakdown(),
    checks: failedChecks.map(describeCheck),
  });
  return { summary, unapproved, buildClaim };
}
