import { StyleSheet, View } from 'react-native';
import type { StatusTone } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { usePalette } from '../theme/theme';
import { AppIcon, type IconName } from './AppIcon';

type Props = {
  icon: IconName;
  tone?: StatusTone;
  size?: number;
};

export function IconTile({ icon, tone, size = 36 }: Props) {
  const palette = usePalette();
  const backgroundColor = tone ? palette.status[tone].fill : palette.surfaceSelected;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <AppIcon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.input },
});
