import { StyleSheet } from 'react-native';
import { OVERLAYS } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import { usePalette } from '../theme/theme';
import { AppIcon, type IconName } from './AppIcon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'filled' | 'plain' | 'header' | 'headerPlain';
  iconSize?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  iconSize = 22,
  isDisabled = false,
}: Props) {
  const { surfaceInput } = usePalette();
  const { backgroundColor, tone } = (
    {
      filled: { backgroundColor: surfaceInput, tone: 'accent' },
      plain: { backgroundColor: undefined, tone: 'accent' },
      header: { backgroundColor: OVERLAYS.headerOverlay, tone: 'onGradient' },
      headerPlain: { backgroundColor: undefined, tone: 'onGradient' },
    } as const
  )[variant];

  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, isDisabled && styles.disabled]}
    >
      <AppIcon name={icon} size={iconSize} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
  disabled: { opacity: 0.35 },
});
