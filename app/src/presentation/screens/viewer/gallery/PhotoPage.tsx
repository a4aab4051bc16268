import type { FileItem } from '@homestow/contract';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
  type SwipeDirection,
} from 'react-native-zoom-toolkit';
import { getScreenImagePath } from '../../../../domain/image-paths';
import type { Direction } from '../../../../infrastructure/services/file-sequence';
import { DeviceImage } from '../../../components/DeviceImage';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { useIsReadOnly } from '../../../hooks/useConnection';
import { useImageStatus } from '../useImageStatus';
import { ZoomedImage } from '../ZoomedImage';
import { GalleryNotice } from './GalleryNotice';
import { GallerySpinner } from './GallerySpinner';

const MAX_SCALE = 4;

interface PhotoPageProps {
  file: FileItem;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
  /** The user swiped on at the edge of the zoomed photo. */
  onSwipePastEdge(direction: Direction): void;
  onTap(): void;
}

/** Shows the cached thumbnail at once, and the screen-size image over it when that has loaded. */
export function PhotoPage({
  file,
  isZoomed,
  onZoomChange,
  onSwipePastEdge,
  onTap,
}: PhotoPageProps): React.JSX.Element {
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();
  const isReadOnly = useIsReadOnly();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [hasThumbnail, setHasThumbnail] = useState(false);
  const { status, attemptCount, listeners, retry } = useImageStatus();
  const size = fitContainer((file.width ?? frame.width) / (file.height ?? frame.height), frame);
  const path = getScreenImagePath(file);

  useEffect(() => {
    if (!isZoomed) {
      zoomRef.current?.reset();
    }
  }, [isZoomed]);

  function handleSwipe(direction: SwipeDirection): void {
    if (direction === 'left' || direction === 'right') {
      onSwipePastEdge(direction === 'left' ? 1 : -1);
    }
  }

  return (
    <>
      <ResumableZoom
        ref={zoomRef}
        extendGestures
        // A panorama zooms until it fills the screen.
        maxScale={Math.max(MAX_SCALE, frame.height / size.height, frame.width / size.width)}
        panEnabled={isZoomed}
        onGestureEnd={() => onZoomChange((zoomRef.current?.getState().scale ?? 1) > 1)}
        onSwipe={handleSwipe}
        onTap={onTap}
      >
        <View accessible role="img" aria-label={file.name} style={size}>
          {file.thumbnailUrl !== null && (
            <DeviceImage
              path={file.thumbnailUrl}
              resizeMode="contain"
              onLoad={() => setHasThumbnail(true)}
            />
          )}
          <DeviceImage key={attemptCount} path={path} resizeMode="contain" {...listeners} />
          {isZoomed && status === 'loaded' && <ZoomedImage path={path} />}
        </View>
      </ResumableZoom>
      {status === 'loading' && !hasThumbnail && <GallerySpinner />}
      {status === 'failed' && !(isReadOnly && hasThumbnail) && (
        <GalleryNotice>
          <NoticeBanner
            tone="danger"
            icon="image-broken-variant"
            title={t('viewer.photoFailed')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        </GalleryNotice>
      )}
    </>
  );
}
