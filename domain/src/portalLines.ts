import type { CheckCode } from './complianceChecks';
import type { CostCategory } from './costItemRules';
import { INDIRECT_COST_PERCENTAGE, type StatementLineKey } from './statementFigures';

/** The statement's lines as the Funding & Tenders Portal names them. */
export const PORTAL_LINES: Record<StatementLineKey, { code: string; title: string }> = {
  personnel: { code: 'A', title: 'Personnel costs' },
  subcontracting: { code: 'B', title: 'Subcontracting costs' },
  travel: { code: 'C.1', title: 'Travel and subsistence' },
  equipment: { code: 'C.2', title: 'Equipment' },
  otherGoods: { code: 'C.3', title: 'Other goods, works and services' },
  otherCategory: { code: 'D', title: 'Other cost categories' },
  indirect: { code: 'E', title: `Indirect costs (${INDIRECT_COST_PERCENTAGE}%)` },
};

/** "C.2 Equipment". */
export function getPortalLineName(line: StatementLineKey): string {
  return `${PORTAL_LINES[line].code} ${PORTAL_LINES[line].title}`;
}

interface CheckedStatement {
  checks: readonly {
    code: CheckCode;
    findings: readonly {
      title: string;
      target?: { type: string; reportId?: string; costItemId?: string };
    }[];
  }[];
  breakdown: {
    expenseReports: readonly { id: string; endDate: string; amountEur: string }[];
    costItems: readonly { id: string; date: string; category: CostCategory; amountEur: string }[];
  };
}

/** The rows of the breakdown that the statement's purchase cost check names, the largest first. */
export function listPurchasesToExplain({ checks, breakdown }: CheckedStatement) {
  const reportRows = breakdown.expenseReports.map((report) => ({
    ...report,
    date: report.endDate,
    category: 'travel' as const,
  }));
  const rows = [...reportRows, ...breakdown.costItems];
  const findings = checks.find(({ code }) => code === 'purchaseCosts')?.findings ?? [];
  return findings.flatMap(({ title, target }) => {
    const row = rows.find(({ id }) => id === (target?.reportId ?? target?.costItemId));
    return row ? [{ ...row, title }] : [];
  });
}
