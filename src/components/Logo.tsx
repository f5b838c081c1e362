import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { DARK_PALETTE, GLOW_SHADOW, LOGO_COLORS } from '../theme/colors';

type Props = {
  size: number;
};

export function Logo({ size }: Props) {
  return (
    <View aria-hidden style={[styles.tile, { borderRadius: size / 4 }]}>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <G transform="translate(1)">
          <Path
            d="M51 18h-2a30 30 0 0 0-29.96 28.5h19.06A11 11 0 0 1 49 37h2z"
            fill={LOGO_COLORS.violet}
          />
          <Path
            d="M51 78h-2a30 30 0 0 1-29.96-28.5h19.06A11 11 0 0 0 49 59h2z"
            fill={LOGO_COLORS.pink}
          />
          <Path d="M54 18h11.5a9.5 9.5 0 0 1 0 19H54z" fill={LOGO_COLORS.white} />
          <Path d="M54 59h11.5a9.5 9.5 0 0 1 0 19H54z" fill={LOGO_COLORS.orange} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderWidth: 1,
    borderColor: DARK_PALETTE.border,
    backgroundColor: DARK_PALETTE.surface,
    boxShadow: GLOW_SHADOW,
  },
});
