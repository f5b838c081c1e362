import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  /** A count or summary beside the title: "3 of 5 ready". */
  summary?: string;
  action?: { label: string; onPress(): void };
  children?: ReactNode;
};

export function Section({ title, summary, action, children }: Props) {
  return (
    <View style={children === undefined && styles.headingOnly}>
      <View style={styles.heading}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        {summary ? (
          <AppText variant="caption" tone="muted">
            {summary}
          </AppText>
        ) : null}
        {action && (
          <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="label" tone="accent">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Its rows follow in a list, so this cancels the gap between the two.
  headingOnly: { marginBottom: -SPACING.md },
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  title: { flex: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  content: { gap: SPACING.md },
});
