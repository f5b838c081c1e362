import { EURO, formatFxRate } from '@consorta/domain/currency';
import { sumExpenseItems } from '@consorta/domain/expenseRules';
import { Fraction } from '@consorta/domain/fraction';
import { formatEuros } from '@consorta/domain/numberFormat';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { ExpenseItem } from '../../offline/kinds/expenseReportKind';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { ExpenseItemRow } from './ExpenseItemRow';

type Props = {
  title?: string;
  items: readonly ExpenseItem[];
  onPressItem?(index: number): void;
  onRetryUpload?(): void;
};

export function ExpenseItemList({ title = 'Items', items, onPressItem, onRetryUpload }: Props) {
  const backgroundColor = usePalette().surfaceInput;
  const { totalEur, roundingEur } = sumExpenseItems(items);
  const rates = [...new Set(items.filter((item) => item.currency !== EURO).map(formatFxRate))];

  return (
    <Section title={title} summary={rates.length === 1 ? rates[0] : undefined}>
      <ListCard>
        {items.map((item, index) => (
          <ExpenseItemRow
            key={index}
            item={item}
            isRateShown={rates.length > 1}
            onPress={onPressItem && (() => onPressItem(index))}
            onRetryUpload={onRetryUpload}
          />
        ))}
        {!Fraction.from(roundingEur).isZero() && (
          <ListRow
            title="Rounding"
            subtitle="The total is rounded once, not each item."
            value={formatEuros(roundingEur)}
          />
        )}
        <View accessible style={[styles.total, { backgroundColor }]}>
          <AppText variant="strong">Total</AppText>
          <AppText variant="strong" isFigure>
            {formatEuros(totalEur)}
          </AppText>
        </View>
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', justifyContent: 'space-between', padding: SPACING.lg },
});
