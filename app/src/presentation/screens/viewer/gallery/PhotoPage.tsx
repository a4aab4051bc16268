import type { FileItem } from '@homestow/contract';
import { useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { DeviceImage } from '../../../components/DeviceImage';

interface PhotoPageProps {
  file: FileItem;
  isCurrent: boolean;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

export function PhotoPage({ file, isZoomed, onZoomChange }: PhotoPageProps): React.JSX.Element {
  const frame = useSafeAreaFrame();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const size = fitContainer((file.width ?? frame.width) / (file.height ?? frame.height), frame);
  return (
    <ResumableZoom
      ref={zoomRef}
      extendGestures
      maxScale={4}
      panEnabled={isZoomed}
      onGestureEnd={() => onZoomChange((zoomRef.current?.getState().scale ?? 1) > 1)}
    >
      <View accessible role="img" aria-label={file.name} style={size}>
        {file.thumbnailUrl !== null && (
          <DeviceImage path={file.thumbnailUrl} resizeMode="contain" />
        )}
        <DeviceImage path={`/files/${file.id}/image`} resizeMode="contain" />
      </View>
    </ResumableZoom>
  );
}
