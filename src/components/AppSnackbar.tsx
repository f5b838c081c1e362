import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideSnackbar, useSnackbarStore } from '../store/snackbarStore';
import { GLOW_SHADOW } from '../theme/colors';
import { RADII, SPACING } from '../theme/metrics';
import { usePalette } from '../theme/theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

const DURATIONS_MS = { success: 3000, danger: 7000 };
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;
const ENTRY_ANIMATION = FadeInDown.duration(200);
const EXIT_ANIMATION = FadeOut.duration(150);

export function AppSnackbar() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const message = useSnackbarStore((state) => state.message);

  useEffect(() => {
    if (!message) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(hideSnackbar, DURATIONS_MS[message.tone]);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) {
    return null;
  }
  const { id, text, tone } = message;
  const { fill: backgroundColor, text: borderColor } = palette.status[tone];
  return (
    <Animated.View
      key={id}
      entering={ENTRY_ANIMATION}
      exiting={EXIT_ANIMATION}
      pointerEvents="none"
      style={[
        styles.snackbar,
        { bottom: insets.bottom + BOTTOM_OFFSET, backgroundColor, borderColor },
      ]}
    >
      <AppIcon name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'} tone={tone} />
      <AppText variant="label" tone={tone} style={styles.text}>
        {text}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.input,
    borderWidth: 1,
    boxShadow: GLOW_SHADOW,
  },
  text: { flex: 1 },
});
