import { StyleSheet, View } from 'react-native';
import { RADII } from '../theme/metrics';
import { usePalette } from '../theme/theme';

type Props = {
  /** From 0 to 1. The text beside the meter must give the same information. */
  ratio: number;
  color?: string;
  trackColor?: string;
};

export function UsageMeter({ ratio, color, trackColor }: Props) {
  const palette = usePalette();
  const percentage = Math.min(Math.max(ratio, 0), 1) * 100;
  return (
    <View
      aria-hidden
      style={[styles.bar, { backgroundColor: trackColor ?? palette.surfaceSelected }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percentage}%`, backgroundColor: color ?? palette.progressFill },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADII.pill },
});
