import { StyleSheet, View } from 'react-native';
import { useConnectionStatus } from '../../store/connectionStore';
import { RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';

const MESSAGES = {
  offline: 'Offline – changes will sync',
  unreachable: 'The server cannot be reached',
};

export function ConnectionBanner() {
  const backgroundColor = usePalette().status.queued.fill;
  const status = useConnectionStatus();
  if (status === 'online') {
    return null;
  }
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      <AppIcon name="cloud-offline" size={18} tone="queued" />
      <AppText variant="label" tone="queued" style={styles.text}>
        {MESSAGES[status]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.input,
  },
  text: { flexShrink: 1 },
});
