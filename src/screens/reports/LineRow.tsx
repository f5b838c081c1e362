import { formatEuros } from '@consorta/domain/numberFormat';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ColorDot } from '../../components/ColorDot';
import type { Schema } from '../../lib/apiContract';
import { SPACING } from '../../theme/metrics';
import { FigureRow } from './FigureRow';
import { getLineAmount, STATEMENT_LINES, type LineKey } from './statementLines';

type Props = {
  statement: Schema<'StatementResponse'>;
  lineKey: LineKey;
  onPress?(): void;
};

export function LineRow({ statement, lineKey, onPress }: Props) {
  const { code, title, colorIndex } = STATEMENT_LINES[lineKey];
  return (
    <FigureRow
      title={title}
      value={formatEuros(getLineAmount(statement, lineKey))}
      leading={
        <View style={styles.code}>
          <ColorDot colorIndex={colorIndex} />
          <AppText variant="caption" tone="muted">
            {code}
          </AppText>
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  code: { minWidth: 42, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
