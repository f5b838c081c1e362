import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useEffect, useEffectEvent, useId, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getServices } from '../../services/registry';
import { RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useHideScreenUnderSheet } from './SheetHost';

const EXIT_ANIMATION = FadeOut.duration(150);

export const IsInSheetContext = createContext(false);

type Props = {
  title: string;
  /** For content that has its own heading and its own way to close. */
  isTitleHidden?: boolean;
  /** Keeps the height fixed, for content that changes while the user types. */
  isFullHeight?: boolean;
  /** For content with vertical gestures of its own. Only the handle then drags the sheet. */
  isContentDragDisabled?: boolean;
  onClose(): void;
  children: ReactNode;
};

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

// The library's own background and handle announce themselves as sliders, which they are not.

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background, { backgroundColor: usePalette().surface }]} />;
}

function Handle() {
  return <View style={[styles.handle, { backgroundColor: usePalette().borderInput }]} />;
}

/**
 * Opens when it mounts: `{isOpen && <AppSheet … />}`. Props reach the content one render late,
 * through a portal, so a text input's state must live in a component inside the sheet.
 */
export function AppSheet({
  title,
  isTitleHidden = false,
  isFullHeight = false,
  isContentDragDisabled = false,
  onClose,
  children,
}: Props) {
  // The portal renders a screen's sheets as a list.
  const sheetKey = useId();
  const isScreenFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - SPACING.xxxl;

  useHideScreenUnderSheet();
  useEffect(() => Keyboard.dismiss(), []);
  // The latest subscriber receives the back button, so a render must not subscribe again.
  const closeSheet = useEffectEvent(onClose);
  // A sheet stays mounted under another screen, which then needs the back button.
  useEffect(
    () => (isScreenFocused ? getServices().subscribeToBackButton(() => closeSheet()) : undefined),
    [isScreenFocused],
  );

  return (
    <Portal>
      <Animated.View
        key={sheetKey}
        role="dialog"
        onAccessibilityEscape={onClose}
        aria-label={title}
        exiting={EXIT_ANIMATION}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          // Otherwise iOS reads the whole sheet as one element.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={!isContentDragDisabled}
          enableDynamicSizing={!isFullHeight}
          snapPoints={isFullHeight ? [maxHeight] : undefined}
          maxDynamicContentSize={maxHeight}
          topInset={insets.top}
          keyboardBlurBehavior="restore"
          onClose={onClose}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
              {!isTitleHidden && (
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
  background: {
    borderTopLeftRadius: RADII.header,
    borderTopRightRadius: RADII.header,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: RADII.pill,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
