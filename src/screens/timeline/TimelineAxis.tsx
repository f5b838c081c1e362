import { formatMonthNumbers } from '@consorta/domain/planRules';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { TEXT_STYLES } from '../../theme/typography';
import { getMonthPosition, getSpanLayout, listMonthTicks, toPercentage } from './monthScale';
import type { TimelineScale } from './timelineLanes';

const MAX_TICK_COUNT = 7;
const MAX_LABELLED_PERIOD_COUNT = 7;
const LABEL_WIDTH = 56;
const LINE_HEIGHT = TEXT_STYLES.caption.lineHeight;

type LabelProps = {
  position: number;
  text: string;
  isEmphasised?: boolean;
};

function AxisLabel({ position, text, isEmphasised = false }: LabelProps) {
  return (
    <AppText
      variant="caption"
      tone={isEmphasised ? 'default' : 'muted'}
      align="center"
      allowFontScaling={false}
      style={[styles.label, { left: toPercentage(position) }]}
    >
      {text}
    </AppText>
  );
}

type Props = {
  scale: TimelineScale;
};

/** Months, periods and today. It stays in place while the lanes scroll under it. */
export function TimelineAxis({ scale: { range, periods, todayPosition } }: Props) {
  const palette = usePalette();
  const description = periods
    .map((period) => `Period ${period.index}, ${formatMonthNumbers(period)}`)
    .join('. ');

  return (
    <View accessible role="img" aria-label={description} style={styles.axis}>
      {todayPosition !== undefined && (
        <View style={styles.labels}>
          <AxisLabel position={todayPosition} text="Today" isEmphasised />
        </View>
      )}
      <View style={styles.periods}>
        {periods.map((period) => (
          <View key={period.id} style={[styles.period, getSpanLayout(range, period)]}>
            <View style={[styles.periodFill, { backgroundColor: palette.surfaceSelected }]}>
              {periods.length <= MAX_LABELLED_PERIOD_COUNT && (
                <AppText variant="caption" tone="accent" numberOfLines={1} allowFontScaling={false}>
                  {periods.length > 3 ? 'P' : 'Period '}
                  {period.index}
                </AppText>
              )}
            </View>
          </View>
        ))}
        {todayPosition !== undefined && (
          <View
            style={[
              styles.todayPointer,
              { left: toPercentage(todayPosition), backgroundColor: palette.text },
            ]}
          />
        )}
      </View>
      <View style={styles.labels}>
        {listMonthTicks(range, MAX_TICK_COUNT).map((month) => (
          <AxisLabel key={month} position={getMonthPosition(range, month)} text={`M${month}`} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The list's gutter, the card's border and the lane's padding, so that the months line up.
  axis: { gap: SPACING.xs, marginHorizontal: 2 * SPACING.lg + 1, paddingTop: SPACING.md },
  labels: { height: LINE_HEIGHT },
  label: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
  periods: { height: LINE_HEIGHT + SPACING.sm },
  period: { position: 'absolute', top: 0, bottom: 0 },
  periodFill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 1,
    borderRadius: RADII.cell,
  },
  todayPointer: { position: 'absolute', top: -SPACING.xs, width: 2, height: 8, marginLeft: -1 },
});
