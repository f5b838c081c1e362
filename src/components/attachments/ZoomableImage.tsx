import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { IconButton } from '../IconButton';

const MAX_SCALE = 8;
const ZOOM_STEP = 2;

type Props = {
  uri: string;
  label: string;
  onError(): void;
};

/** Fills its parent. Zooms by pinching, by a double tap, or with buttons. */
export function ZoomableImage({ uri, label, onError }: Props) {
  const palette = usePalette();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  // In the image's unscaled points, so that zooming keeps the centre of the view in place.
  const offset = useSharedValue({ x: 0, y: 0 });

  // The values are parameters because useAnimatedStyle subscribes only to the shared values that
  // its own callback references.
  function clampOffset({ x, y }: { x: number; y: number }, currentScale: number) {
    'worklet';
    const maxRatio = (1 - 1 / currentScale) / 2;
    return {
      x: clamp(x, -width * maxRatio, width * maxRatio),
      y: clamp(y, -height * maxRatio, height * maxRatio),
    };
  }

  function zoomBy(factor: number) {
    scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_SCALE)));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { x, y } = clampOffset(offset.get(), scale.get());
        offset.set({ x: x + changeX / scale.get(), y: y + changeY / scale.get() });
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(({ x, y }) => {
        const isZoomed = scale.get() > 1;
        if (!isZoomed) {
          offset.set({ x: width / 2 - x, y: height / 2 - y });
        }
        scale.set(withTiming(isZoomed ? 1 : ZOOM_STEP));
      }),
  );

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get(), scale.get());
    return { transform: [{ scale: scale.get() }, { translateX: x }, { translateY: y }] };
  });

  return (
    <View style={styles.viewport} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, zoomStyle]}>
            <Image
              source={uri}
              accessible
              accessibilityLabel={label}
              contentFit="contain"
              allowDownscaling={false}
              cachePolicy="none"
              onError={onError}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View
        style={[
          styles.buttons,
          { backgroundColor: palette.surface, borderColor: palette.borderInput },
        ]}
      >
        <IconButton
          icon="remove"
          label="Zoom out"
          variant="plain"
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton icon="add" label="Zoom in" variant="plain" onPress={() => zoomBy(ZOOM_STEP)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  buttons: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: RADII.input,
  },
});
