import { formatEuros } from '@consorta/domain/numberFormat';
import type { LineAmounts, StatementLineKey } from '@consorta/domain/statementFigures';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ColorDot } from '../../components/ColorDot';
import { SPACING } from '../../theme/metrics';
import { FigureRow } from './FigureRow';
import { getLineAmount, STATEMENT_LINES } from './statementLines';

type Props = {
  figures: LineAmounts;
  lineKey: StatementLineKey;
  isInset?: boolean;
  formatAmount?(amount: string): string;
  onPress?(): void;
};

export function LineRow({ figures, lineKey, isInset, formatAmount = formatEuros, onPress }: Props) {
  const { code, title, colorIndex } = STATEMENT_LINES[lineKey];
  return (
    <FigureRow
      title={title}
      value={formatAmount(getLineAmount(figures, lineKey))}
      leading={
        <View style={styles.code}>
          <ColorDot colorIndex={colorIndex} />
          <AppText variant="caption" tone="muted">
            {code}
          </AppText>
        </View>
      }
      isInset={isInset}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  code: { minWidth: 42, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
