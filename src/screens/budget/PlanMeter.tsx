import { Fraction } from '@consorta/domain/fraction';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { UsageMeter } from '../../components/UsageMeter';
import { RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { toPercentage } from '../timeline/monthScale';
import { isNonZero } from './budgetLabels';

export function ElapsedMark({ style }: { style?: StyleProp<ViewStyle> }) {
  const backgroundColor = usePalette().text;
  return <View style={[styles.mark, { backgroundColor }, style]} />;
}

type Props = {
  title: string;
  actual: string;
  planned: string;
  formatAmount(amount: string): string;
  /** From 0 to 1: where the bar would end if use followed time. */
  elapsedShare: number;
  color?: string;
};

/** An actual amount against its plan, in figures and as a bar. */
export function PlanMeter({ title, actual, planned, formatAmount, elapsedShare, color }: Props) {
  const palette = usePalette();
  const hasPlan = isNonZero(planned);
  const isExceeded = hasPlan && Fraction.from(actual).isGreaterThan(planned);
  const planText = hasPlan ? `of ${formatAmount(planned)}` : 'not planned';
  const label = `${title}, ${formatAmount(actual)} ${planText}${isExceeded ? ', over budget' : ''}`;

  return (
    <View accessible aria-label={label} style={styles.meter}>
      <View style={styles.text}>
        <AppText variant="secondary" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <View style={styles.figures}>
          {isExceeded && <AppIcon name="alert-circle" size={14} tone="danger" />}
          <AppText variant="label" tone={isExceeded ? 'danger' : 'default'} isFigure>
            {formatAmount(actual)}
          </AppText>
          <AppText variant="caption" tone="muted" isFigure>
            {planText}
          </AppText>
        </View>
      </View>
      <View style={styles.bar}>
        <UsageMeter
          ratio={hasPlan ? Fraction.from(actual).divide(planned).toNumber() : 0}
          color={isExceeded ? palette.status.danger.text : color}
        />
        {hasPlan && (
          <ElapsedMark style={[styles.markOnBar, { left: toPercentage(elapsedShare) }]} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: SPACING.xs + 2 },
  text: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  title: { flexShrink: 1 },
  figures: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2, marginLeft: 'auto' },
  bar: { justifyContent: 'center' },
  mark: { width: 2, height: 12, borderRadius: RADII.pill },
  markOnBar: { position: 'absolute', marginLeft: -1 },
});
