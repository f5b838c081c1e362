import { EURO, formatCurrencyAmount } from '@consorta/domain/currency';
import { Fraction } from '@consorta/domain/fraction';
import { formatEuros, formatQuantity } from '@consorta/domain/numberFormat';
import { formatRatio } from '@consorta/domain/ratio';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScreenList } from '../../components/screen/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import { getStatementParams } from '../../hooks/statements';
import type { Schema } from '../../lib/apiContract';
import { formatCalendarDate, formatDateRange } from '../../lib/calendar';
import { formatUnits } from '../personnel/personnelLabels';
import { ExplanationCard } from './ExplanationCard';
import { FigureRow } from './FigureRow';
import { LineRow } from './LineRow';
import {
  getLineAmount,
  listRowCategories,
  ROW_EXPLANATIONS,
  STATEMENT_LINES,
  type DirectRowKey,
} from './statementLines';

type BreakdownRow = ComponentProps<typeof ListRow> & { id: string };

type Props = {
  statement: Schema<'FinancialStatement'>;
  rowKey: DirectRowKey;
};

function describePersonnelRow(row: Schema<'StatementPersonnelRow'>): string {
  const { calculation, dailyRateEur } = row;
  const dates = calculation?.method === 'reportingPeriod' ? 'Whole period' : row.year;
  const days = formatUnits(calculation?.claimedDays ?? row.dayEquivalents, 'day');
  const rate = dailyRateEur === null ? '' : ` × ${formatEuros(dailyRateEur)}`;
  return `${dates} · ${formatQuantity(row.hours)} h\n${days}${rate}`;
}

function describeCostItem(item: Schema<'StatementCostItemRow'>, rowKey: DirectRowKey): string {
  const { depreciation } = item;
  const categoryCode = rowKey === 'other' && STATEMENT_LINES[item.category].code;
  const origin = [categoryCode, formatCalendarDate(item.date), item.supplier]
    .filter(Boolean)
    .join(' · ');
  const price =
    item.currency === EURO ? undefined : `${formatCurrencyAmount(item)} × ${item.fxRate}`;
  const formula = depreciation
    ? `${price ?? formatEuros(depreciation.priceEur)} × ${depreciation.monthsUsed} of ${depreciation.usefulLifeMonths} months × ${formatRatio(depreciation.usageShare)}`
    : price;
  return formula ? `${origin}\n${formula}` : origin;
}

function useBreakdownRows({ statement, rowKey }: Props): BreakdownRow[] {
  const navigation = useNavigation();
  const { projectId, periodId, breakdown } = statement;

  if (rowKey === 'personnel') {
    return breakdown.personnel.map((row) => ({
      id: `${row.userId}/${row.year}/${row.uncoveredReason}`,
      title: row.displayName,
      titleTone: row.amountEur === null ? 'danger' : undefined,
      subtitle: describePersonnelRow(row),
      value: row.amountEur === null ? 'No rate' : formatEuros(row.amountEur),
      onPress: () =>
        navigation.navigate('PersonnelCalculation', {
          ...getStatementParams(statement),
          userId: row.userId,
        }),
    }));
  }

  const reportRows = (rowKey === 'travel' ? breakdown.expenseReports : []).map((report) => ({
    id: report.id,
    title: report.destination,
    subtitle: `${report.displayName} · ${formatDateRange(report)}`,
    value: formatEuros(report.amountEur),
    onPress: () => navigation.navigate('ExpenseReview', { reportId: report.id }),
  }));
  const costItemRows = breakdown.costItems
    .filter((item) => listRowCategories(rowKey).includes(item.category))
    .map((item) => ({
      id: item.id,
      title: item.description,
      subtitle: describeCostItem(item, rowKey),
      value: formatEuros(item.amountEur),
      onPress: () =>
        navigation.navigate('EditCostItem', { projectId, periodId, costItemId: item.id }),
    }));
  const rows = [...reportRows, ...costItemRows];
  // Since the reopening, the records may have been changed or deleted.
  return statement.isSuperseded ? rows.map((row) => ({ ...row, onPress: undefined })) : rows;
}

/** The people, expense reports or cost items that make up one row of direct costs. */
export function CategoryBreakdown({ statement, rowKey }: Props) {
  const rows = useBreakdownRows({ statement, rowKey });
  const categories = listRowCategories(rowKey);
  const roundingEur = Fraction.sum(categories.map((key) => statement.breakdown.roundingEur[key]));
  const isInset = rows.some((row) => row.onPress);

  const footer = (
    <ListCard>
      {!roundingEur.isZero() && (
        <FigureRow title="Rounding" value={formatEuros(roundingEur)} isInset={isInset} />
      )}
      {categories.length > 1 &&
        categories.map((key) => (
          <LineRow key={key} figures={statement} lineKey={key} isInset={isInset} />
        ))}
      <FigureRow
        variant="total"
        title="Total"
        value={formatEuros(getLineAmount(statement, rowKey))}
        isInset={isInset}
      />
    </ListCard>
  );

  return (
    <ScreenList
      items={rows}
      getKey={(row) => row.id}
      renderItem={(row) => <ListRow {...row} />}
      header={rows.length > 0 && <ExplanationCard {...ROW_EXPLANATIONS[rowKey]} />}
      footer={rows.length > 0 && footer}
      emptyState={
        <EmptyState
          icon={rowKey === 'personnel' ? 'people' : 'receipt'}
          title={rowKey === 'personnel' ? 'No approved hours' : 'No costs on this line'}
          message={ROW_EXPLANATIONS[rowKey].explanation}
        />
      }
    />
  );
}
