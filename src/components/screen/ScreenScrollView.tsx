import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { usePullToRefresh } from './usePullToRefresh';

type Props = {
  /** Forms have nothing to refresh, and more space between their fields. */
  isForm?: boolean;
  children: ReactNode;
};

export function ScreenScrollView({ isForm = false, children }: Props) {
  const refreshControl = usePullToRefresh();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={isForm ? undefined : refreshControl}
      contentContainerStyle={[styles.content, isForm && styles.form]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
  form: { gap: SPACING.lg, paddingTop: SPACING.xl },
});
