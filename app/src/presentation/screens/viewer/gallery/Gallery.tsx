import { useState } from 'react';
import { useStore } from 'zustand';
import type { FileSequence } from '../../../../infrastructure/services/file-sequence';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { GalleryPager } from './GalleryPager';
import { PhotoPage } from './PhotoPage';

export function Gallery({ sequence }: { sequence: FileSequence }): React.JSX.Element {
  const { files, currentIndex } = useStore(sequence.store);
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <ScreenLayout title={files[currentIndex]?.name ?? ''}>
      <GalleryPager
        sequence={sequence}
        isEnabled={!isZoomed}
        renderPage={(file, isCurrent) => (
          <PhotoPage
            file={file}
            isCurrent={isCurrent}
            isZoomed={isCurrent && isZoomed}
            onZoomChange={setIsZoomed}
          />
        )}
      />
    </ScreenLayout>
  );
}
