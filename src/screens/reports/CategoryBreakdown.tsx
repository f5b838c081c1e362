import { EURO, formatCurrencyAmount } from '@consorta/domain/currency';
import { Fraction } from '@consorta/domain/fraction';
import { formatEuros, formatQuantity } from '@consorta/domain/numberFormat';
import { formatRatio } from '@consorta/domain/ratio';
import type { StatementCategory } from '@consorta/domain/statementFigures';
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
import { getLineAmount, STATEMENT_LINES } from './statementLines';

type BreakdownRow = ComponentProps<typeof ListRow> & { id: string };

type Props = {
  statement: Schema<'FinancialStatement'>;
  category: StatementCategory;
};

function describePersonnelRow(row: Schema<'StatementPersonnelRow'>): string {
  const { calculation, dailyRateEur } = row;
  const dates = calculation?.method === 'reportingPeriod' ? 'Whole period' : row.year;
  const days = formatUnits(calculation?.claimedDays ?? row.dayEquivalents, 'day');
  const rate = dailyRateEur === null ? '' : ` × ${formatEuros(dailyRateEur)}`;
  return `${dates} · ${formatQuantity(row.hours)} h\n${days}${rate}`;
}

function describeCostItem(item: Schema<'StatementCostItemRow'>): string {
  const { depreciation } = item;
  const origin = [formatCalendarDate(item.date), item.supplier].filter(Boolean).join(' · ');
  const price =
    item.currency === EURO ? undefined : `${formatCurrencyAmount(item)} × ${item.fxRate}`;
  const formula = depreciation
    ? `${price ?? formatEuros(depreciation.priceEur)} × ${depreciation.monthsUsed} of ${depreciation.usefulLifeMonths} months × ${formatRatio(depreciation.usageShare)}`
    : price;
  return formula ? `${origin}\n${formula}` : origin;
}

function useBreakdownRows({ statement, category }: Props): BreakdownRow[] {
  const navigation = useNavigation();
  const { projectId, periodId, breakdown } = statement;

  if (category === 'personnel') {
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

  const reportRows = (category === 'travel' ? breakdown.expenseReports : []).map((report) => ({
    id: report.id,
    title: report.destination,
    subtitle: `${report.displayName} · ${formatDateRange(report)}`,
    value: formatEuros(report.amountEur),
    onPress: () => navigation.navigate('ExpenseReview', { reportId: report.id }),
  }));
  const costItemRows = breakdown.costItems
    .filter((item) => item.category === category)
    .map((item) => ({
      id: item.id,
      title: item.description,
      subtitle: describeCostItem(item),
      value: formatEuros(item.amountEur),
      onPress: () =>
        navigation.navigate('EditCostItem', { projectId, periodId, costItemId: item.id }),
    }));
  return [...reportRows, ...costItemRows];
}

/** The people, expense reports or cost items that make up one direct cost line. */
export function CategoryBreakdown({ statement, category }: Props) {
  const rows = useBreakdownRows({ statement, category });
  const { explanation } = STATEMENT_LINES[category];
  const roundingEur = statement.breakdown.roundingEur[category];
  const isInset = rows.some((row) => row.onPress);

  const footer = (
    <ListCard>
      {!Fraction.from(roundingEur).isZero() && (
        <FigureRow title="Rounding" value={formatEuros(roundingEur)} isInset={isInset} />
      )}
      <FigureRow
        variant="total"
        title="Total"
        value={formatEuros(getLineAmount(statement, category))}
        isInset={isInset}
      />
    </ListCard>
  );

  return (
    <ScreenList
      items={rows}
      getKey={(row) => row.id}
      renderItem={(row) => <ListRow {...row} />}
      header={rows.length > 0 && <ExplanationCard {...STATEMENT_LINES[category]} />}
      footer={rows.length > 0 && footer}
      emptyState={
        <EmptyState
          icon={category === 'personnel' ? 'people' : 'receipt'}
          title={category === 'personnel' ? 'No approved hours' : 'No costs on this line'}
          message={explanation}
        />
      }
    />
  );
}
