import { StyleSheet, View } from 'react-native';
import { RADII } from '../theme/metrics';
import { usePalette } from '../theme/theme';
import { AppText } from './AppText';

type Props = {
  /** A person's or an organisation's name. */
  name: string;
  size?: number;
};

function abbreviateName(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([firstLetter = '']) => firstLetter.toUpperCase()).join('');
}

export function Monogram({ name, size = 36 }: Props) {
  const { surfaceSelected } = usePalette();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: surfaceSelected }]}
    >
      <AppText variant={size > 44 ? 'heading' : 'caption'} tone="accent" allowFontScaling={false}>
        {abbreviateName(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
