import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyles, useTheme } from '../../shared/theme';
import { clampOffset, fitSize, getReadingScale, IDENTITY, zoomAround, type Size } from './zoom';

/** The limit of a pinch, as a multiple of the reading scale. */
const MAX_PINCH_FACTOR = 2.4;
const SWIPE_DISTANCE = 60;

interface ZoomableImageProps {
  uri: string;
  aspectRatio: number;
  label: string;
  /** Called with 1 or -1 for a horizontal swipe while the image is not zoomed. */
  onSwipe: (step: number) => void;
}

export function ZoomableImage({ uri, aspectRatio, label, onSwipe }: ZoomableImageProps) {
  const { durations, spacing } = useTheme();
  const styles = useStyles();
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const imageSize = fitSize(aspectRatio, viewport, spacing.lg);
  const readingScale = getReadingScale(imageSize, viewport);
  const transform = useSharedValue({ ...IDENTITY });
  const isSwipe = useSharedValue(false);

  function getZoomedTransform(factor: number, x: number, y: number) {
    'worklet';
    const focus = { x: x - viewport.width / 2, y: y - viewport.height / 2 };
    const zoomed = zoomAround(transform.get(), factor, focus, readingScale * MAX_PINCH_FACTOR);
    return clampOffset(zoomed, imageSize, viewport);
  }

  const pinch = Gesture.Pinch()
    .withTestId('viewer-pinch')
    .onChange((event) => {
      isSwipe.set(false);
      transform.set(getZoomedTransform(event.scaleChange, event.focalX, event.focalY));
    });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => isSwipe.set(transform.get().scale === 1))
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampOffset({ scale, x: x + changeX, y: y + changeY }, imageSize, viewport));
    })
    .onEnd(({ translationX, translationY }) => {
      const minimumDistance = Math.max(SWIPE_DISTANCE, Math.abs(translationY));
      if (isSwipe.get() && Math.abs(translationX) > minimumDistance) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const isZoomed = transform.get().scale > 1;
      const target = isZoomed ? IDENTITY : getZoomedTransform(readingScale, x, y);
      transform.set(withTiming({ ...target }, { duration: durations.medium }));
    });

  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          setViewport({ width: layout.width, height: layout.height })
        }
        style={styles.viewport}
      >
        <Animated.View
          testID="document-page"
          pointerEvents="none"
          style={[styles.page, imageSize, transformStyle]}
        >
          <Image
            accessible
            source={{ uri }}
            cachePolicy="none"
            allowDownscaling={false}
            accessibilityLabel={label}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  page: { boxShadow: shadows.header },
  image: { flex: 1 },
}));
