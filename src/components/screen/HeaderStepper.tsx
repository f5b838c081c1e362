import { StyleSheet, View } from 'react-native';
import { OVERLAYS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

type Props = {
  label: string;
  /** Names the buttons: "month" gives "Previous month" and "Next month". */
  unit: string;
  /** Omit a handler at the end of the range. */
  onPrevious?(): void;
  onNext?(): void;
  /** Makes the label a button that opens a picker. */
  onPressLabel?(): void;
};

export function HeaderStepper({ label, unit, onPrevious, onNext, onPressLabel }: Props) {
  const labelText = (
    <AppText
      variant="strong"
      tone="onGradient"
      align="center"
      aria-live="polite"
      style={styles.text}
    >
      {label}
    </AppText>
  );
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="caret-back"
        label={`Previous ${unit}`}
        variant="headerPlain"
        iconSize={16}
        isDisabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      {onPressLabel ? (
        <Touchable
          label={`${label}, choose another ${unit}`}
          onPress={() => onPressLabel()}
          style={styles.label}
        >
          {labelText}
          <AppIcon name="chevron-down" size={16} tone="onGradient" />
        </Touchable>
      ) : (
        <View style={styles.label}>{labelText}</View>
      )}
      <IconButton
        icon="caret-forward"
        label={`Next ${unit}`}
        variant="headerPlain"
        iconSize={16}
        isDisabled={!onNext}
        onPress={() => onNext?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.input,
    backgroundColor: OVERLAYS.headerOverlay,
  },
  label: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
