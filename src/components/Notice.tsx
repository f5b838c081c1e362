import { StyleSheet, View } from 'react-native';
import type { StatusTone } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { usePalette } from '../theme/theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<StatusTone, IconName> = {
  neutral: 'lock-closed',
  info: 'information-circle',
  warning: 'warning',
  success: 'checkmark-circle',
  danger: 'alert-circle',
  queued: 'time',
};

type Props = {
  tone: StatusTone;
  title: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress(): void };
};

/** An inline banner: an error, a returned item's comment, the reason for a lock. */
export function Notice({ tone, title, message, icon = DEFAULT_ICONS[tone], action }: Props) {
  const backgroundColor = usePalette().status[tone].fill;
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <AppIcon name={icon} tone={tone} />
      <View style={styles.text} aria-live="polite">
        <AppText variant="label" tone={tone}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="secondary" tone={tone}>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && (
        <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label">{action.label}</AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
