import type { FileItem } from '@homestow/contract';
import { useQueries } from '@tanstack/react-query';
import { useCallback } from 'react';
import { View } from 'react-native';
import { layOutTiles, type VerticalRange } from '../../../domain/day-mosaic';
import type { DaySection, RollMetrics } from '../../../domain/roll-layout';
import { DAY_PAGE_SIZE, type DayPage } from '../../../infrastructure/services/photo.service';
import { useIsReadOnly } from '../../hooks/useConnection';
import type { Selection } from '../../hooks/useSelection';
import { createThemedStyles } from '../../hooks/useTheme';
import { useAccount } from '../../providers/AccountProvider';
import { PhotoTile } from './PhotoTile';
import { DayHeader } from './RollHeaders';

function getPageIndex(photoIndex: number): number {
  return Math.floor(photoIndex / DAY_PAGE_SIZE);
}

interface RollDayProps {
  day: DaySection;
  metrics: RollMetrics;
  mountedRange: VerticalRange;
  isLoadingEnabled: boolean;
  selection: Selection<FileItem>;
  onOpen(file: FileItem, page: DayPage): void;
}

/** One day's header and mosaic. It loads only the pages of the tiles that are mounted. */
export function RollDay({
  day,
  metrics,
  mountedRange,
  isLoadingEnabled,
  selection,
  onOpen,
}: RollDayProps): React.JSX.Element {
  const { photos } = useAccount();
  const styles = useStyles();
  const isReadOnly = useIsReadOnly();
  const { date, count } = day;
  const mosaicTop = day.top + metrics.dayHeaderHeight;
  const tiles = layOutTiles(
    { photoCount: count, width: metrics.width, isMirrored: Number(date.slice(-2)) % 2 === 0 },
    { start: mountedRange.start - mosaicTop, end: mountedRange.end - mosaicTop },
  );
  const pageIndexes = [...new Set(tiles.map(({ photoIndex }) => getPageIndex(photoIndex)))];
  const pageQueries = useQueries({
    queries: pageIndexes.map(pageIndex => ({
      ...photos.getDayPageQuery({ date, pageIndex }),
      enabled: isLoadingEnabled,
    })),
  });
  const failedQuery = isReadOnly ? undefined : pageQueries.find(query => query.isLoadingError);
  const openPhoto = useCallback(
    (file: FileItem, photoIndex: number) =>
      onOpen(file, { date, pageIndex: getPageIndex(photoIndex) }),
    [onOpen, date],
  );

  return (
    <>
      <DayHeader
        day={day}
        selection={selection}
        height={metrics.dayHeaderHeight}
        onRetry={failedQuery?.refetch}
      />
      <View style={{ height: day.height - metrics.dayHeaderHeight }}>
        {tiles.map(({ photoIndex, ...frame }) => {
          const pageIndex = getPageIndex(photoIndex);
          const pageFiles = pageQueries[pageIndexes.indexOf(pageIndex)]?.data;
          const file = pageFiles?.[photoIndex % DAY_PAGE_SIZE];
          return file ? (
            <PhotoTile
              // Two pages hold the same file while only one of them is refetched.
              key={`${pageIndex} ${file.id}`}
              {...frame}
              file={file}
              photoIndex={photoIndex}
              isSelected={selection.isActive ? selection.isSelected(file.id) : undefined}
              onOpen={openPhoto}
              onToggle={selection.toggleItem}
            />
          ) : (
            <View key={photoIndex} style={[styles.placeholder, frame]} />
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  placeholder: { position: 'absolute', backgroundColor: colors.border },
}));
