import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useConnectionStatus } from '../store/connectionStore';
import { GLOW_SHADOW, GRADIENTS, type Gradient } from '../theme/colors';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { usePalette } from '../theme/theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText, getToneColor, type ContentTone } from './AppText';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'approve' | 'danger' | 'outline' | 'text' | 'dangerText';

const VARIANTS: Record<ButtonVariant, { tone: ContentTone; gradient?: Gradient }> = {
  primary: { tone: 'onGradient', gradient: GRADIENTS.primaryButton },
  approve: { tone: 'onGradient', gradient: GRADIENTS.approveButton },
  danger: { tone: 'onGradient', gradient: GRADIENTS.dangerButton },
  outline: { tone: 'accent' },
  text: { tone: 'accent' },
  dangerText: { tone: 'danger' },
};

type Props = {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button, with the reason, while the server cannot be reached. */
  needsConnection?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  needsConnection = false,
  style,
}: Props) {
  const palette = usePalette();
  const lacksConnection = useConnectionStatus() !== 'online' && needsConnection;
  const isUnavailable = isDisabled || lacksConnection;
  const { gradient } = VARIANTS[variant];
  const tone = isUnavailable ? 'muted' : VARIANTS[variant].tone;

  return (
    <Touchable
      label={label}
      accessibilityHint={lacksConnection ? 'Needs a connection' : undefined}
      aria-busy={isLoading}
      disabled={isUnavailable || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        gradient && { minHeight: CONTROL_HEIGHT, backgroundColor: palette.status.neutral.fill },
        variant === 'primary' && !isUnavailable && styles.glow,
        variant === 'outline' && [styles.outline, { borderColor: palette.borderInput }],
        style,
      ]}
    >
      {gradient && !isUnavailable && <LinearGradient colors={gradient} style={styles.gradient} />}
      <View style={styles.content}>
        {isLoading && <ActivityIndicator color={getToneColor(palette, tone)} aria-hidden />}
        {!isLoading && icon && <AppIcon name={icon} tone={tone} />}
        <AppText variant="strong" tone={tone} align="center" style={styles.label}>
          {label}
        </AppText>
      </View>
      {lacksConnection && (
        <AppText variant="caption" tone="muted" align="center">
          Needs a connection
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  glow: { boxShadow: GLOW_SHADOW },
  outline: { minHeight: CONTROL_HEIGHT, borderWidth: 1 },
  gradient: { position: 'absolute', inset: 0, borderRadius: RADII.card },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
