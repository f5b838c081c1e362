import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { AppText } from '../AppText';

type Props = {
  label: string;
  /** How the value comes about. */
  caption: string;
  /** Undefined while the fields that it depends on are incomplete. */
  value: string | undefined;
};

/** A figure that a form calculates as the user types. */
export function ComputedValue({ label, caption, value = '–' }: Props) {
  const backgroundColor = usePalette().surfaceSelected;
  return (
    <View accessible aria-live="polite" style={[styles.panel, { backgroundColor }]}>
      <View style={styles.text}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" tone="secondary">
          {caption}
        </AppText>
      </View>
      <AppText variant="amount" align="right" isFigure style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.input,
  },
  text: { flexGrow: 1, flexBasis: 110 },
  value: { flexShrink: 1, marginLeft: 'auto' },
});
