import { Children, isValidElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { AppIcon, type IconName } from '../AppIcon';
import { AppText } from '../AppText';
import { Notice } from '../Notice';

/** A longer error scrolls, so that the form above it stays reachable on a small phone. */
const MAX_ERROR_HEIGHT_RATIO = 0.2;

type Props = {
  /** Why the action is disabled, or what it will do. */
  hint?: { icon: IconName; text: string };
  errorMessage?: string;
  /** One or two buttons, which share the width. */
  children?: ReactNode;
};

export function ScreenFooter({ hint, errorMessage, children }: Props) {
  const borderColor = usePalette().border;
  const maxHeight = useWindowDimensions().height * MAX_ERROR_HEIGHT_RATIO;
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.footer, { borderColor }]}>
      {errorMessage ? (
        <ScrollView alwaysBounceVertical={false} persistentScrollbar style={{ maxHeight }}>
          <Notice tone="danger" title={errorMessage} />
        </ScrollView>
      ) : null}
      {hint && (
        <View style={styles.hint}>
          <AppIcon name={hint.icon} size={14} tone="secondary" />
          <AppText variant="caption" tone="secondary" style={styles.hintText}>
            {hint.text}
          </AppText>
        </View>
      )}
      {buttons.length > 0 && (
        <View style={styles.buttons}>
          {buttons.map((button) => (
            <View key={button.key} style={styles.button}>
              {button}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  hintText: { flexShrink: 1 },
  buttons: { flexDirection: 'row', gap: SPACING.md },
  button: { flex: 1, justifyContent: 'center' },
});
