import type { FileItem } from '@homestow/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';
import type { Direction, FileSequence } from '../../../../infrastructure/services/file-sequence';
import { SPACE } from '../../../constants/theme';

const ACTIVATION_DISTANCE = 12;
const DISMISS_DISTANCE = 160;
/** A released drag is judged by the distance that it would reach after this time. */
const PROJECTION_SECONDS = 0.25;
/** The fraction of a drag that the pages follow beyond the first and the last file. */
const OVERSCROLL_FACTOR = 0.3;
const SNAP_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

interface PagerPageProps extends PropsWithChildren {
  isCurrent: boolean;
  /** The `scrollOffset` at which this page fills the screen. */
  pageOffset: number;
  scrollOffset: SharedValue<number>;
  pullDistance: SharedValue<number>;
}

function PagerPage({
  isCurrent,
  pageOffset,
  scrollOffset,
  pullDistance,
  children,
}: PagerPageProps): React.JSX.Element {
  const { height } = useSafeAreaFrame();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pageOffset - scrollOffset.get() },
      { translateY: pullDistance.get() },
    ],
    opacity: 1 - pullDistance.get() / height,
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.page, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

interface GalleryPagerProps {
  sequence: FileSequence;
  isEnabled: boolean;
  renderPage(file: FileItem, isCurrent: boolean): ReactNode;
}

/** Mounts the current file and its neighbors. A horizontal swipe moves; a downward one closes. */
export function GalleryPager({
  sequence,
  isEnabled,
  renderPage,
}: GalleryPagerProps): React.JSX.Element {
  const navigation = useNavigation();
  const { files, currentIndex, prependedCount } = useStore(sequence.store);
  const { width } = useSafeAreaFrame();
  const pageStride = width + SPACE.md;
  const restingOffset = (currentIndex - prependedCount) * pageStride;
  const hasPrevious = currentIndex > 0;
  const hasNext = currentIndex < files.length - 1;
  const scrollOffset = useSharedValue(restingOffset);
  const pullDistance = useSharedValue(0);

  useEffect(() => {
    scrollOffset.set(withTiming(restingOffset, SNAP_TIMING));
  }, [scrollOffset, restingOffset]);

  const moveToNeighbor = (direction: Direction): void => sequence.moveToNeighbor(direction);
  const closeViewer = (): void => navigation.goBack();

  const swipeGesture = Gesture.Pan()
    .withTestId('gallery-swipe')
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => cancelAnimation(scrollOffset))
    .onChange(({ changeX, translationX }) => {
      const hasNeighbor = translationX < 0 ? hasNext : hasPrevious;
      scrollOffset.set(scrollOffset.get() - changeX * (hasNeighbor ? 1 : OVERSCROLL_FACTOR));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const direction = translationX < 0 ? 1 : -1;
      const isMove = isCompleted && -direction * distance > width / 3;
      const pageCount = isMove && (direction === 1 ? hasNext : hasPrevious) ? direction : 0;
      scrollOffset.set(withTiming(restingOffset + pageCount * pageStride, SNAP_TIMING));
      if (isMove) {
        scheduleOnRN(moveToNeighbor, direction);
      }
    });

  const dismissGesture = Gesture.Pan()
    .withTestId('gallery-dismiss')
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetY(2 * ACTIVATION_DISTANCE)
    .onChange(({ translationY }) => pullDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      if (isCompleted && translationY + velocityY * PROJECTION_SECONDS > DISMISS_DISTANCE) {
        scheduleOnRN(closeViewer);
      } else {
        pullDistance.set(withTiming(0, SNAP_TIMING));
      }
    });

  return (
    <GestureDetector gesture={Gesture.Race(swipeGesture, dismissGesture)}>
      <View collapsable={false} style={styles.viewport}>
        {[-1, 0, 1].map(distance => {
          const file = files[currentIndex + distance];
          return (
            file && (
              <PagerPage
                key={file.id}
                isCurrent={distance === 0}
                pageOffset={restingOffset + distance * pageStride}
                scrollOffset={scrollOffset}
                pullDistance={pullDistance}
              >
                {renderPage(file, distance === 0)}
              </PagerPage>
            )
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
});
