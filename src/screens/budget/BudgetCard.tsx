import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SPACING } from '../../theme/metrics';

type Props = {
  title: string;
  /** A legend, a summary or a badge. It moves under the title when both do not fit. */
  trailing?: ReactNode;
  children: ReactNode;
};

export function BudgetCard({ title, trailing, children }: Props) {
  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="strong" role="heading">
          {title}
        </AppText>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

type LegendProps = {
  label: string;
  /** A sample of the mark that `label` names. */
  children: ReactNode;
};

export function LegendItem({ label, children }: LegendProps) {
  return (
    <View style={styles.legendItem}>
      {children}
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
});
