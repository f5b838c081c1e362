import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { hideSnackbar, useSnackbarStore } from '../store/snackbarStore';
import { RADII, SPACING } from '../theme/metrics';
import { usePalette } from '../theme/theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

const DURATIONS_MS = { success: 3000, danger: 7000 };
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 80;

export function AppSnackbar() {
  const palette = usePalette();
  const message = useSnackbarStore((state) => state.message);
  if (!message) {
    return null;
  }

  const { id, text, tone } = message;
  const colors = palette.status[tone];
  return (
    <View style={styles.overlay}>
      <Snackbar
        key={id}
        visible
        duration={DURATIONS_MS[tone]}
        onDismiss={hideSnackbar}
        pointerEvents="none"
        style={[styles.snackbar, { backgroundColor: colors.fill, borderColor: colors.text }]}
      >
        <View style={styles.content}>
          <AppIcon name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'} tone={tone} />
          <AppText variant="label" tone={tone} style={styles.text}>
            {text}
          </AppText>
        </View>
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, bottom: BOTTOM_OFFSET },
  snackbar: { marginHorizontal: SPACING.lg, borderRadius: RADII.input, borderWidth: 1 },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
