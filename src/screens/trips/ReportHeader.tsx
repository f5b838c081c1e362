import { sumExpenseItems } from '@consorta/domain/expenseRules';
import { formatEuros } from '@consorta/domain/numberFormat';
import type { ReactNode } from 'react';
import { HeaderSummary } from '../../components/screen/HeaderSummary';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { HeaderBadge } from '../../components/StatusBadge';
import type { StatusAppearance } from '../../components/statuses';
import type { ExpenseItem } from '../../offline/kinds/expenseReportKind';

export const REPORT_TITLE = 'Expense report';

type Props = {
  acronym: string;
  filerName: string;
  status: StatusAppearance;
  items: readonly ExpenseItem[];
  trailing?: ReactNode;
};

export function ReportHeader({ acronym, filerName, status, items, trailing }: Props) {
  return (
    <ScreenHeader title={REPORT_TITLE} subtitle={`${acronym} · ${filerName}`} trailing={trailing}>
      <HeaderSummary
        leadingLabel="Status"
        leading={<HeaderBadge status={status} />}
        amountLabel="Total"
        amount={formatEuros(sumExpenseItems(items).totalEur)}
      />
    </ScreenHeader>
  );
}
