import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Gradient } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { ConnectionBanner } from './ConnectionBanner';

/** False in a route's first render, so that its transition starts before its content is mounted. */
export const IsContentMountedContext = createContext(true);

type Props = {
  /** A ScreenHeader. It stays in place while the content scrolls. */
  header?: ReactNode;
  /** A ScreenFooter. It stays above the keyboard. */
  footer?: ReactNode;
  background?: Gradient;
  /** A ScreenScrollView or a ScreenList. */
  children: ReactNode;
};

export function Screen({ header, footer, background, children }: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const isContentMounted = use(IsContentMountedContext);
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <LinearGradient colors={background ?? palette.background} style={styles.fill}>
      {/* The keyboard covers the bottom inset, so that much less padding is needed. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        <View style={[styles.top, { paddingTop: insets.top + SPACING.sm }]}>
          <ConnectionBanner />
          {header}
        </View>
        <View style={styles.fill}>{isContentMounted && children}</View>
        <View
          style={[{ paddingBottom: bottomInset }, !!footer && { backgroundColor: palette.tabBar }]}
        >
          {footer}
        </View>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { zIndex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
