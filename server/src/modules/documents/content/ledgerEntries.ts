import { calculateEurValue, EURO, formatCurrencyAmount } from '@consorta/domain/currency';
import type { CostCategory } from '@consorta/domain/costItemRules';
import { formatEuros } from '@consorta/domain/numberFormat';
import { PORTAL_LINES } from '@consorta/domain/portalLines';
import { formatRatio } from '@consorta/domain/ratio';
import type { ExpenseReport } from '../../expenseReports/schemas';
import type { CostItemRow } from '../../statements/costItemSchemas';
import type { ExpenseReportRow, FinancialStatement } from '../../statements/schemas';
import { formatTimestamp } from '../rendering/formats';
import type { CellValue, Column } from '../rendering/model';

const REFERENCE_DIGITS = 3;

/** One receipt or invoice: a cost item, or an item of an expense report. */
export interface Purchase {
  date: string;
  description: string;
  /** The supplier, or the traveller who was reimbursed. */
  payee: string;
  accountingReference: string | null;
  amount: string;
  currency: string;
  fxRate: string;
  calculation: string;
  approval: string | null;
  amountEur: string;
  attachmentIds: string[];
}

/** Numbers `items` in their order, which a snapshot fixes: "C1-001". */
export function assignReferences<Item>(prefix: string, items: readonly Item[]) {
  return items.map((item, index) => ({
    ...item,
    reference: `${prefix.replace('.', '')}-${String(index + 1).padStart(REFERENCE_DIGITS, '0')}`,
  }));
}

function describeConversion(item: Pick<Purchase, 'amount' | 'currency' | 'fxRate'>): string {
  const amountText = formatCurrencyAmount(item);
  return item.currency === EURO ? amountText : `${amountText} × ${item.fxRate}`;
}

function toCostItemPurchase({ supplier, depreciation, ...item }: CostItemRow): Purchase {
  const depreciationText = depreciation
    ? ` × ${depreciation.monthsUsed} of ${depreciation.usefulLifeMonths} months × ${formatRatio(depreciation.usageShare)} use`
    : '';
  const calculation = describeConversion(item) + depreciationText;
  return { ...item, payee: supplier, calculation, approval: null };
}

function listExpensePurchases(
  row: ExpenseReportRow,
  reports: readonly ExpenseReport[],
): Purchase[] {
  const report = reports.find(({ id }) => id === row.id);
  if (report?.totalEur !== row.amountEur) {
    throw new Error(
      `Expense report differs from its statement row: id=${row.id}, totalEur=${report?.totalEur}, amountEur=${row.amountEur}`,
    );
  }
  const { reviewerName, reviewedAt } = report;
  return report.items.map((item) => ({
    ...item,
    description: [`${row.destination}, ${item.category}`, item.description]
      .filter(Boolean)
      .join(': '),
    payee: row.displayName,
    accountingReference: null,
    calculation: `${describeConversion(item)}, in a report of ${formatEuros(row.amountEur)}`,
    approval: reviewedAt && `${reviewerName}, ${formatTimestamp(reviewedAt)}`,
    amountEur: calculateEurValue(item).toFixed(2),
    attachmentIds: item.attachmentId ? [item.attachmentId] : [],
  }));
}

function toReportPurchase(row: ExpenseReportRow): Purchase {
  return {
    date: row.endDate,
    description: `${row.destination}, expense report`,
    payee: row.displayName,
    accountingReference: null,
    amount: row.amountEur,
    currency: EURO,
    fxRate: '1',
    calculation: 'The report’s total, as it was submitted',
    approval: null,
    amountEur: row.amountEur,
    attachmentIds: row.attachmentIds,
  };
}

/**
 * A snapshot holds each expense report's total, and `reports` adds the items, which the period
 * locks. Reopening unlocks them, so a superseded statement lists one purchase per report.
 */
export function listPurchases(
  { breakdown, isSuperseded }: FinancialStatement,
  reports: readonly ExpenseReport[],
  category: CostCategory,
) {
  const reportRows = category === 'travel' ? breakdown.expenseReports : [];
  return assignReferences(PORTAL_LINES[category].code, [
    ...reportRows.flatMap((row) =>
      isSuperseded ? toReportPurchase(row) : listExpensePurchases(row, reports),
    ),
    ...breakdown.costItems.filter((item) => item.category === category).map(toCostItemPurchase),
  ]);
}

/** A ledger table's total row: its label, and `totalEur` in the column "Amount". */
export function listTotalCells(columns: readonly Column[], totalEur: string): CellValue[] {
  return ['Total', ...columns.slice(1).map(({ title }) => (title === 'Amount' ? totalEur : null))];
}
