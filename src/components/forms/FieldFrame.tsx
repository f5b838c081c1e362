import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { AppText } from '../AppText';

type Props = {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  /** Beside the label, such as "12 / 120". */
  counter?: string;
  children: ReactNode;
};

/** A field's label above it, and its error or hint below it. */
export function FieldFrame({ label, isLabelHidden, hint, errorMessage, counter, children }: Props) {
  return (
    <View style={styles.frame}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          {counter !== undefined && (
            <AppText variant="caption" tone="muted" isFigure>
              {counter}
            </AppText>
          )}
        </View>
      )}
      {children}
      {errorMessage ? (
        <AppText variant="caption" tone="danger" role="alert" aria-live="polite">
          {errorMessage}
        </AppText>
      ) : hint ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** The style of the box around a field's value. */
export function useFieldBoxStyle({ hasError = false, isFocused = false }) {
  const palette = usePalette();
  const validBorderColor = isFocused ? palette.accentText : palette.borderInput;
  const borderColor = hasError ? palette.status.danger.text : validBorderColor;
  return [styles.box, { backgroundColor: palette.surfaceInput, borderColor }];
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.sm },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  label: { flex: 1 },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.input,
    borderWidth: 1,
  },
});
