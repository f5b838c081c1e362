import { StyleSheet, View } from 'react-native';
import { getChartColor } from '../theme/colors';
import { usePalette } from '../theme/theme';

type Props = {
  /** For a work package, its number minus one. */
  colorIndex: number;
};

export function ColorDot({ colorIndex }: Props) {
  const backgroundColor = getChartColor(usePalette(), colorIndex);
  return <View style={[styles.dot, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 3 },
});
