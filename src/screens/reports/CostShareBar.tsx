import { Fraction } from '@consorta/domain/fraction';
import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../lib/apiContract';
import { getChartColor } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { getLineAmount, ROW_KEYS, STATEMENT_LINES } from './statementLines';

type Props = {
  statement: Schema<'StatementResponse'>;
};

/** Each line's share of the period's own costs. The rows under it are its text equivalent. */
export function CostShareBar({ statement }: Props) {
  const palette = usePalette();
  const segments = ROW_KEYS.map((key) => ({
    key,
    amount: Fraction.from(getLineAmount(statement, key)).toNumber(),
    color: getChartColor(palette, STATEMENT_LINES[key].colorIndex),
  })).filter(({ amount }) => amount > 0);
  const total = Fraction.from(statement.periodCostsEur).toNumber();

  return (
    <View
      aria-hidden
      style={[styles.bar, segments.length === 0 && { backgroundColor: palette.surfaceSelected }]}
    >
      {segments.map(({ key, amount, color }) => (
        <View
          key={key}
          style={[styles.segment, { flexGrow: (100 * amount) / total, backgroundColor: color }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 12,
    flexDirection: 'row',
    gap: 2,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.lg,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  segment: { minWidth: 3 },
});
