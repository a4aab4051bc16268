import type { PreviewPage } from '@homestow/contract';
import { useMemo, useState } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { findPageNumber, layOutPages } from '../../../../domain/page-layout';
import { SPACE } from '../../../constants/theme';
import { PageCounter } from './PageCounter';
import { PAGE_GAP, PageImage } from './PageImage';
import { useListZoom } from './useListZoom';

/** Lets the end of the last page scroll clear of the page counter. */
const COUNTER_CLEARANCE = 2 * SPACE.xl;

/** Zoomable pages. A page's image is requested when the page comes near the screen. */
export function PageList({ pages }: { pages: PreviewPage[] }): React.JSX.Element {
  const [viewport, setViewport] = useState(useSafeAreaFrame());
  const [pageNumber, setPageNumber] = useState(1);
  const zoom = useListZoom(viewport);
  const sections = useMemo(
    () => layOutPages(pages, viewport.width - 2 * PAGE_GAP, PAGE_GAP),
    [pages, viewport.width],
  );

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    zoom.scrollOffset.set(contentOffset.y);
    setPageNumber(
      findPageNumber(sections, contentOffset.y, contentSize.height - layoutMeasurement.height),
    );
  }

  return (
    <GestureDetector gesture={zoom.zoomGesture} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[styles.zoomedList, zoom.transformStyle]}>
          <GestureDetector gesture={zoom.scrollGesture} touchAction="pan-y">
            <Animated.FlatList
              ref={zoom.listRef}
              data={sections}
              keyExtractor={({ url }) => url}
              renderItem={({ item, index }) => (
                <PageImage
                  section={item}
                  pageNumber={index + 1}
                  isZoomed={zoom.isZoomed && Math.abs(index + 1 - pageNumber) <= 1}
                />
              )}
              getItemLayout={(_data, index) => ({
                index,
                offset: sections[index]?.top ?? 0,
                length: sections[index]?.height ?? 0,
              })}
              initialNumToRender={2}
              windowSize={3}
              scrollEnabled={!zoom.isZooming}
              onScroll={handleScroll}
              scrollEventThrottle={16}
              contentContainerStyle={{ paddingBottom: COUNTER_CLEARANCE + zoom.hiddenHeight }}
            />
          </GestureDetector>
        </Animated.View>
        <PageCounter pageNumber={pageNumber} pageCount={pages.length} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  zoomedList: { flex: 1, transformOrigin: 'top left' },
});
