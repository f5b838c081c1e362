import { Fraction } from './fraction';
import { sumStatementTotals } from './statementFigures';
import type { StatementStatus } from './statementRules';

interface Effort {
  id: string;
  number: number;
  title: string;
  personMonths: string;
}

interface PartnerStatement {
  status: StatementStatus;
  totalEur: string;
  adjustmentFigures: { totalEur: string };
  euContributionEur: string;
  personMonths: string;
  workPackages: readonly Effort[];
}

export function sumPersonMonths(items: readonly { personMonths: string }[]): string {
  return Fraction.sum(items.map((item) => item.personMonths)).toFixed(2);
}

function sumEfforts(efforts: readonly Effort[]): Effort[] {
  const sums = new Map<string, Effort>();
  for (const effort of efforts) {
    const sum = sums.get(effort.id);
    sums.set(effort.id, sum ? { ...sum, personMonths: sumPersonMonths([sum, effort]) } : effort);
  }
  return [...sums.values()].sort((first, second) => first.number - second.number);
}

/** A period report's totals: the sums of the figures that its statements show. */
export function consolidateStatements(statements: readonly PartnerStatement[]) {
  return {
    totalEur: sumStatementTotals(statements),
    readyTotalEur: sumStatementTotals(statements.filter(({ status }) => status === 'ready')),
    adjustmentsEur: sumStatementTotals(statements.map((item) => item.adjustmentFigures)),
    euContributionEur: Fraction.sum(statements.map((item) => item.euContributionEur)).toFixed(2),
    personMonths: sumPersonMonths(statements),
    workPackages: sumEfforts(statements.flatMap((item) => item.workPackages)),
  };
}
