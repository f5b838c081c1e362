import { StyleSheet, View } from 'react-native';
import { getChartColor } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { DueMarker, getMarkerAppearance, MARKER_SIZE } from './DueMarker';
import { getMonthPosition, getSpanLayout, toPercentage } from './monthScale';
import type { TimelineLane, TimelineScale } from './timelineLanes';

type Props = {
  lane: TimelineLane;
  scale: TimelineScale;
};

/** The drawing of a lane. Its row and its sheet give the same information as text. */
export function LaneTrack({ lane: { workPackage, deliverables }, scale }: Props) {
  const palette = usePalette();
  const { range, periods, todayPosition } = scale;
  const getLeft = (month: number) => toPercentage(getMonthPosition(range, month));

  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.baseline, { backgroundColor: palette.divider }]} />
      {periods
        .filter(({ endMonth }) => endMonth < range.endMonth)
        .map(({ id, endMonth }) => (
          <View
            key={id}
            style={[styles.periodEnd, { left: getLeft(endMonth), backgroundColor: palette.border }]}
          />
        ))}
      {workPackage && (
        <View
          style={[
            styles.span,
            getSpanLayout(range, workPackage),
            { backgroundColor: getChartColor(palette, workPackage.number - 1) },
          ]}
        />
      )}
      {deliverables.map((deliverable) => {
        const appearance = getMarkerAppearance(deliverable);
        return (
          <View
            key={deliverable.id}
            style={[
              styles.marker,
              { left: getLeft(deliverable.dueMonth), zIndex: appearance.zIndex },
            ]}
          >
            <DueMarker appearance={appearance} />
          </View>
        );
      })}
      {todayPosition !== undefined && (
        <View
          style={[
            styles.today,
            { left: toPercentage(todayPosition), backgroundColor: palette.text },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: MARKER_SIZE + 6, justifyContent: 'center' },
  baseline: { height: 2, borderRadius: RADII.pill },
  periodEnd: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  span: { position: 'absolute', height: 10, borderRadius: RADII.pill },
  marker: { position: 'absolute', marginLeft: -MARKER_SIZE / 2 },
  today: { position: 'absolute', top: 0, bottom: 0, width: 2, marginLeft: -1 },
});
