import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useRef, useState, type Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { VerticalRange } from '../../../domain/day-mosaic';
import { mapScrollOffset, type RollLayout } from '../../../domain/roll-layout';

/** The roll renders again each time that it has scrolled this far. */
const RENDER_STEP = 200;
/** The extent above and below the viewport whose tiles are mounted. */
const OVERSCAN = 700;
/** A month loads when the scrubber has rested on it for this long. */
const SCRUB_SETTLE_MS = 200;

export interface RollScroll {
  scrollViewProps: ScrollViewProps & { ref: Ref<ScrollView> };
  offsetStore: StoreApi<number>;
  mountedRange: VerticalRange;
  /** True while the scrubber passes over months, which must not be loaded. */
  isScrubbing: boolean;
  scrollToOffset(offset: number): void;
  scrubToOffset(offset: number): void;
}

export function useRollScroll(layout: RollLayout, viewportHeight: number): RollScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetStore] = useState(() => createStore(() => 0));
  // React can defer a state update, and would then render a new offset with loading still on.
  const [scrubStore] = useState(() => createStore<number | null>(() => null));
  const scrubbedOffset = useStore(scrubStore);
  const stepOffset = useStore(offsetStore, offset => offset - (offset % RENDER_STEP));
  useScrollToTop(scrollViewRef);

  const scrollToOffset = useCallback(
    (offset: number) => {
      scrollViewRef.current?.scrollTo({ y: offset, animated: false });
      offsetStore.setState(offset);
    },
    [offsetStore],
  );

  // Photos that arrive above the viewport must not move what the user is looking at.
  const previousLayoutRef = useRef(layout);
  useLayoutEffect(() => {
    const offset = mapScrollOffset(previousLayoutRef.current, layout, offsetStore.getState());
    previousLayoutRef.current = layout;
    if (Math.abs(offset - offsetStore.getState()) >= 1) {
      scrollToOffset(offset);
    }
  }, [layout, offsetStore, scrollToOffset]);

  useEffect(() => {
    if (scrubbedOffset !== null) {
      const timer = setTimeout(() => scrubStore.setState(null), SCRUB_SETTLE_MS);
      return () => clearTimeout(timer);
    }
  }, [scrubStore, scrubbedOffset]);

  const rangeOffset = Math.min(stepOffset, Math.max(0, layout.height - viewportHeight));
  return {
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => offsetStore.setState(nativeEvent.contentOffset.y),
    },
    offsetStore,
    mountedRange: {
      start: rangeOffset - OVERSCAN,
      end: rangeOffset + RENDER_STEP + viewportHeight + OVERSCAN,
    },
    isScrubbing: scrubbedOffset !== null,
    scrollToOffset,
    scrubToOffset: offset => {
      scrubStore.setState(offset);
      scrollToOffset(offset);
    },
  };
}
