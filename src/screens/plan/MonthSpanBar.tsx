import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../lib/apiContract';
import { getChartColor } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';

type Props = {
  workPackage: Schema<'WorkPackage'>;
  durationMonths: number;
};

/** Where a work package lies in the project. The row's subtitle gives the same months as text. */
export function MonthSpanBar({ workPackage, durationMonths }: Props) {
  const palette = usePalette();
  const { number, startMonth, endMonth } = workPackage;
  const spanStyle = {
    left: `${((startMonth - 1) / durationMonths) * 100}%`,
    width: `${((endMonth - startMonth + 1) / durationMonths) * 100}%`,
    backgroundColor: getChartColor(palette, number - 1),
  } as const;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: palette.divider }]}>
      <View style={[styles.span, spanStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', marginVertical: SPACING.xs + 2, borderRadius: RADII.pill },
  span: { height: 6, borderRadius: RADII.pill },
});
