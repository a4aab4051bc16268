import { useState } from 'react';
import type { FlatList, ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture, type GestureType } from 'react-native-gesture-handler';
import {
  clamp,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
  type AnimatedRef,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

interface ListZoom {
  listRef: AnimatedRef<FlatList>;
  /** The caller keeps this at the list's scroll offset. */
  scrollOffset: SharedValue<number>;
  /** For the viewport. */
  zoomGesture: ComposedGesture;
  /** For the list. */
  scrollGesture: GestureType;
  /** For a parent of the list whose transform origin is its top left corner. */
  transformStyle: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  isZooming: boolean;
  /** The part of the scaled list that is below the viewport. The content needs this padding. */
  hiddenHeight: number;
}

/** Pinch and double-tap zoom for a vertical list, which keeps its native scrolling at any scale. */
export function useListZoom({ width, height }: { width: number; height: number }): ListZoom {
  const listRef = useAnimatedRef<FlatList>();
  const scrollOffset = useSharedValue(0);
  const scale = useSharedValue(1);
  const translateX = useSharedValue(0);
  // The point of the content that stays under a point of the viewport while the scale changes.
  const anchor = useSharedValue({ contentX: 0, contentY: 0, viewportX: 0, viewportY: 0 });
  // Null while the scale changes.
  const [settledScale, setSettledScale] = useState<number | null>(1);

  useAnimatedReaction(
    () => scale.get(),
    (value, previousValue) => {
      if (previousValue !== null && value !== previousValue) {
        const { contentX, contentY, viewportX, viewportY } = anchor.get();
        translateX.set(clamp(viewportX - contentX * value, width * (1 - value), 0));
        scrollTo(listRef, 0, Math.max(0, contentY - viewportY / value), false);
      }
    },
  );

  function beginZoom(viewportX: number, viewportY: number): void {
    'worklet';
    const contentX = (viewportX - translateX.get()) / scale.get();
    const contentY = scrollOffset.get() + viewportY / scale.get();
    anchor.set({ contentX, contentY, viewportX, viewportY });
    scheduleOnRN(setSettledScale, null);
  }

  const scrollGesture = Gesture.Native();
  const pinchGesture = Gesture.Pinch()
    .simultaneousWithExternalGesture(scrollGesture)
    .onStart(({ focalX, focalY }) => beginZoom(focalX, focalY))
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(setSettledScale, scale.get()));
  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(30)
    .onStart(({ x, y }) => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      beginZoom(x, y);
      scale.set(withTiming(targetScale, {}, () => scheduleOnRN(setSettledScale, targetScale)));
    });
  const panGesture = Gesture.Pan()
    .enabled(settledScale !== 1)
    .maxPointers(1)
    .simultaneousWithExternalGesture(scrollGesture)
    .onChange(({ changeX }) =>
      translateX.set(clamp(translateX.get() + changeX, width * (1 - scale.get()), 0)),
    )
    .onEnd(({ velocityX }) =>
      translateX.set(withDecay({ velocity: velocityX, clamp: [width * (1 - scale.get()), 0] })),
    );

  const transformStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateX: translateX.get() }, { scale: scale.get() }],
  }));

  return {
    listRef,
    scrollOffset,
    zoomGesture: Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture),
    scrollGesture,
    transformStyle,
    isZoomed: settledScale !== 1,
    isZooming: settledScale === null,
    hiddenHeight: height * (1 - 1 / (settledScale ?? MAX_SCALE)),
  };
}
