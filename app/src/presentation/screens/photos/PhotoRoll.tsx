import type { FileItem, PhotoMonth } from '@homestow/contract';
import { useCallback, useImperativeHandle, useMemo, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { layOutDays, layOutRoll, selectSections } from '../../../domain/roll-layout';
import type { DayPage } from '../../../infrastructure/services/photo.service';
import { useOpenViewer } from '../../hooks/useOpenViewer';
import type { Selection } from '../../hooks/useSelection';
import { createThemedStyles } from '../../hooks/useTheme';
import { useAccount } from '../../providers/AccountProvider';
import { MemoriesStrip } from './MemoriesStrip';
import { RollDay } from './RollDay';
import { getHeaderHeights, MonthHeader } from './RollHeaders';
import { RollScrubber } from './RollScrubber';
import { useRollScroll } from './useRollScroll';

/** On a wider screen one tile of the mosaic would fill the viewport. */
const MAX_ROLL_WIDTH = 720;

export interface PhotoRollHandle {
  scrollToMonth(month: string): void;
}

interface PhotoRollProps extends Pick<ScrollViewProps, 'refreshControl'> {
  ref: Ref<PhotoRollHandle>;
  months: PhotoMonth[];
  selection: Selection<FileItem>;
}

/**
 * Mounts only the tiles near the viewport. It is no `PagedList`, which estimates the height of rows
 * and loads them in order: the scrubber needs the exact offset of a month that is not loaded.
 */
export function PhotoRoll({
  ref,
  months,
  selection,
  refreshControl,
}: PhotoRollProps): React.JSX.Element {
  const { t } = useTranslation();
  const { photos } = useAccount();
  const styles = useStyles();
  const openViewer = useOpenViewer();
  const { fontScale } = useWindowDimensions();
  const [viewport, setViewport] = useState(useSafeAreaFrame());
  const [memoriesHeight, setMemoriesHeight] = useState(0);
  const width = Math.min(viewport.width, MAX_ROLL_WIDTH);
  const layout = useMemo(
    () => layOutRoll(months, { top: memoriesHeight, width, ...getHeaderHeights(fontScale) }),
    [months, memoriesHeight, width, fontScale],
  );
  const scroll = useRollScroll(layout, viewport.height);

  useImperativeHandle(ref, () => ({
    scrollToMonth: month =>
      scroll.scrollToOffset(layout.months.find(section => section.month <= month)?.top ?? 0),
  }));
  const openPhoto = useCallback(
    (file: FileItem, page: DayPage) => openViewer(file, photos.createRollSource(months, page)),
    [openViewer, photos, months],
  );

  const mountedMonths = selectSections(layout.months, scroll.mountedRange);
  const skippedHeight = (mountedMonths[0]?.top ?? memoriesHeight) - memoriesHeight;
  return (
    <View
      // A hidden tab has no size.
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setViewport(nativeEvent.layout)
      }
      style={styles.viewport}
    >
      <ScrollView
        {...scroll.scrollViewProps}
        aria-label={t('photos.roll')}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        // The children are the memories and a spacer, then a header and a body for each month.
        stickyHeaderIndices={mountedMonths.map((_month, index) => 2 + 2 * index)}
        contentContainerStyle={[styles.content, { width, height: layout.height }]}
      >
        <MemoriesStrip onHeightChange={setMemoriesHeight} />
        <View style={{ height: skippedHeight }} />
        {mountedMonths.flatMap(month => {
          const { monthHeaderHeight } = layout.metrics;
          const days = selectSections(layOutDays(month, layout.metrics), scroll.mountedRange);
          return [
            <MonthHeader key={`header ${month.month}`} month={month} height={monthHeaderHeight} />,
            <View key={month.month} style={{ height: month.height - monthHeaderHeight }}>
              {days.map(day => (
                <View
                  key={day.date}
                  style={[styles.day, { top: day.top - month.top - monthHeaderHeight }]}
                >
                  <RollDay
                    day={day}
                    metrics={layout.metrics}
                    mountedRange={scroll.mountedRange}
                    isLoadingEnabled={!scroll.isScrubbing}
                    selection={selection}
                    onOpen={openPhoto}
                  />
                </View>
              ))}
            </View>,
          ];
        })}
      </ScrollView>
      <RollScrubber layout={layout} scroll={scroll} viewportHeight={viewport.height} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  viewport: { flex: 1, backgroundColor: colors.background },
  content: { alignSelf: 'center' },
  day: { position: 'absolute', width: '100%' },
}));
