import { formatEuros } from '@consorta/domain/numberFormat';
import type { StatementFigures } from '@consorta/domain/statementFigures';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ColorDot } from '../../components/ColorDot';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import { SPACING } from '../../theme/metrics';
import { FigureRow } from './FigureRow';
import { getLineAmount, STATEMENT_LINES, type LineKey } from './statementLines';

type Props = {
  figures: StatementFigures;
  lineKey: LineKey;
  isInset?: boolean;
  formatAmount?(amount: string): string;
  onPress?(): void;
};

export function LineRow({ figures, lineKey, isInset, formatAmount = formatEuros, onPress }: Props) {
  const { code, title, colorIndex } = STATEMENT_LINES[lineKey];
  const isNarrow = useIsNarrowWindow();
  return (
    <FigureRow
      title={title}
      value={formatAmount(getLineAmount(figures, lineKey))}
      leading={
        <View style={[styles.code, isNarrow && styles.narrowCode]}>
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
  code: { minWidth: 56, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  narrowCode: { minWidth: 38 },
});
