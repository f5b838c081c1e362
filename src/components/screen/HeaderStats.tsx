import { StyleSheet, View } from 'react-native';
import { OVERLAYS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';

type Props = {
  stats: readonly { value: string; label: string }[];
};

export function HeaderStats({ stats }: Props) {
  return (
    <View style={styles.strip}>
      {stats.map(({ value, label }, index) => (
        <View key={label} accessible style={[styles.stat, index > 0 && styles.dividedStat]}>
          <AppText variant="title" tone="onGradient" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText variant="caption" tone="onGradient">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.input,
    backgroundColor: OVERLAYS.headerOverlay,
  },
  stat: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  dividedStat: { borderLeftWidth: 1, borderColor: OVERLAYS.headerTrack },
});
