import { Fraction } from '@consorta/domain/fraction';
import {
  calculateRoundingDifferences,
  calculateStatementFigures,
  mapCategories,
} from '@consorta/domain/statementFigures';
import { toCostItemRow } from './costItemInputs';
import type { StatementInputs } from './inputs';
import { calculatePersonnelLine, summariseUnapprovedTimesheets } from './personnel';
import type { UnapprovedItems } from './schemas';
import type { Claim } from './types';

/** Turns one partner's inputs into figures and their breakdown. Only approved items count. */
export function calculateClaim(inputs: StatementInputs): Claim {
  const personnel = calculatePersonnelLine(inputs.personnel);
  const expenseReports = inputs.expenseReports.filter((report) => report.isApproved);

  const amounts = mapCategories<Fraction[]>(() => []);
  amounts.personnel.push(...personnel.amounts);
  amounts.travel.push(...expenseReports.map((report) => Fraction.from(report.amountEur)));
  for (const item of inputs.costItems) {
    amounts[item.category].push(item.costEur);
  }

  return {
    figures: calculateStatementFigures(amounts),
    personMonths: personnel.personMonths,
    breakdown: {
      personnel: personnel.buildRows(),
      expenseReports,
      costItems: inputs.costItems.map(toCostItemRow),
      roundingEur: calculateRoundingDifferences(amounts),
    },
  };
}

export function summariseUnapprovedItems(inputs: StatementInputs): UnapprovedItems {
  const reports = inputs.expenseReports.filter((report) => !report.isApproved);
  return {
    timesheets: summariseUnapprovedTimesheets(inputs.personnel),
    expenseReports: {
      count: reports.length,
      valueEur: Fraction.sum(reports.map((report) => report.amountEur)).toFixed(2),
    },
  };
}

/** The claim of a partner that was left out of a submission. */
export const EMPTY_CLAIM = calculateClaim({ personnel: [], costItems: [], expenseReports: [] });
