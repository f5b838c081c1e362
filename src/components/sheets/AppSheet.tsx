import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getServices } from '../../services/registry';
import { RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

const EXIT_ANIMATION = FadeOut.duration(150);

export const IsInSheetContext = createContext(false);

type Props = {
  /** Omit it when the content has its own heading and its own way to close. */
  title?: string;
  /** Keeps the height fixed, for content that changes while the user types. */
  isFullHeight?: boolean;
  onClose(): void;
  children: ReactNode;
};

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/**
 * Opens when it mounts: `{isOpen && <AppSheet … />}`. Props reach the content one render late,
 * through a portal, so a text input's state must live in a component inside the sheet.
 */
export function AppSheet({ title, isFullHeight = false, onClose, children }: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - SPACING.xxxl;

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => getServices().subscribeToBackButton(onClose), [onClose]);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        exiting={EXIT_ANIMATION}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          // Otherwise iOS reads the whole sheet as one element.
          accessible={false}
          enablePanDownToClose
          enableDynamicSizing={!isFullHeight}
          snapPoints={isFullHeight ? [maxHeight] : undefined}
          maxDynamicContentSize={maxHeight}
          topInset={insets.top}
          keyboardBlurBehavior="restore"
          onClose={onClose}
          backdropComponent={Backdrop}
          backgroundStyle={[styles.background, { backgroundColor: palette.surface }]}
          handleIndicatorStyle={[styles.handle, { backgroundColor: palette.borderInput }]}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
              {title !== undefined && (
                <View style={styles.titleRow}>
                  <AppText variant="title" role="heading" style={styles.title}>
                    {title}
                  </AppText>
                  <IconButton icon="close" label="Close" onPress={onClose} />
                </View>
              )}
              <IsInSheetContext value>{children}</IsInSheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: RADII.header },
  handle: { width: 40 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
