import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { TEXT_STYLES } from '../../theme/typography';
import { AppText } from '../AppText';

/** "€999,999.99". Longer amounts get smaller type, so that they still fit beside the status. */
const MAX_LARGE_AMOUNT_LENGTH = 11;
const MIN_LARGE_AMOUNT_WIDTH = 360;

type Props = {
  leadingLabel: string;
  /** Usually a HeaderBadge. */
  leading: ReactNode;
  amountLabel: string;
  amount: string;
};

/** A status on the left and the screen's main amount on the right. */
export function HeaderSummary({ leadingLabel, leading, amountLabel, amount }: Props) {
  const { width } = useWindowDimensions();
  const isLarge = amount.length <= MAX_LARGE_AMOUNT_LENGTH && width >= MIN_LARGE_AMOUNT_WIDTH;
  return (
    <View style={styles.summary}>
      <View>
        <AppText variant="caption" tone="onGradient">
          {leadingLabel}
        </AppText>
        <View style={styles.leading}>{leading}</View>
      </View>
      <View accessible style={styles.amount}>
        <AppText variant="caption" tone="onGradient" align="right">
          {amountLabel}
        </AppText>
        <AppText
          variant={isLarge ? 'display' : 'title'}
          tone="onGradient"
          align="right"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {amount}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  leading: {
    minHeight: TEXT_STYLES.display.lineHeight,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  amount: { flexGrow: 1, maxWidth: '100%' },
});
