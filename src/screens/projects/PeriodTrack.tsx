import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { UsageMeter } from '../../components/UsageMeter';
import type { Schema } from '../../lib/apiContract';
import { countStartedMonths } from '../../lib/projectProgress';
import { ON_GRADIENT_COLOR, OVERLAYS } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';

/** A narrower period has no room for "Period 1", and gets "P1" or no label. */
const MIN_SHARE_FOR_LONG_LABEL = 0.3;
const MIN_SHARE_FOR_SHORT_LABEL = 0.08;

type Props = {
  project: Schema<'Project'>;
  isInHeader?: boolean;
};

function getPeriodLabel(index: number, share: number, isCurrent: boolean): string {
  if (share >= MIN_SHARE_FOR_LONG_LABEL) {
    return isCurrent ? `Period ${index} · now` : `Period ${index}`;
  }
  return share >= MIN_SHARE_FOR_SHORT_LABEL ? `P${index}` : '';
}

/** One bar per reporting period, filled up to the current month. */
export function PeriodTrack({ project, isInHeader = false }: Props) {
  const startedMonthCount = countStartedMonths(project);
  return (
    <View style={styles.track}>
      {project.periods.map(({ id, index, startMonth, endMonth }) => {
        const monthCount = endMonth - startMonth + 1;
        const isCurrent = startMonth <= startedMonthCount && startedMonthCount <= endMonth;
        return (
          <View key={id} style={[styles.period, { flex: monthCount }]}>
            <UsageMeter
              ratio={(startedMonthCount - startMonth + 1) / monthCount}
              color={isInHeader ? ON_GRADIENT_COLOR : undefined}
              trackColor={isInHeader ? OVERLAYS.headerTrack : undefined}
            />
            {isInHeader && (
              <AppText variant="caption" tone="onGradient" numberOfLines={1}>
                {getPeriodLabel(index, monthCount / project.durationMonths, isCurrent)}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: SPACING.xs },
  period: { gap: SPACING.sm },
});
