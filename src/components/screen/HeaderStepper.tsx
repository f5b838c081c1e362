import { StyleSheet, View } from 'react-native';
import { OVERLAYS } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

type Props = {
  label: string;
  /** Names the buttons: "month" gives "Previous month" and "Next month". */
  unit: string;
  /** Omit a handler at the end of the range. */
  onPrevious?(): void;
  onNext?(): void;
};

export function HeaderStepper({ label, unit, onPrevious, onNext }: Props) {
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
      <AppText
        variant="strong"
        tone="onGradient"
        align="center"
        aria-live="polite"
        style={styles.label}
      >
        {label}
      </AppText>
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
  label: { flex: 1 },
});
