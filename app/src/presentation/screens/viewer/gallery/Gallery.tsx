import type { FileItem } from '@homestow/contract';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { FileSequence } from '../../../../infrastructure/services/file-sequence';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { FontScaleLimit } from '../../../components/FontScaleLimit';
import { useIsReadOnly } from '../../../hooks/useConnection';
import { createThemedStyles } from '../../../hooks/useTheme';
import { CastBanner } from '../cast/CastBanner';
import { useCasting } from '../cast/useCasting';
import { NoPreview } from '../NoPreview';
import { ViewerToolbar } from '../ViewerToolbar';
import { GalleryHeader } from './GalleryHeader';
import { GalleryNotice } from './GalleryNotice';
import { GalleryPager } from './GalleryPager';
import { PhotoPage } from './PhotoPage';
import { useVideoPlayback } from './useVideoPlayback';
import { VideoControls } from './VideoControls';
import { VideoPage } from './VideoPage';

const FADE_ANIMATIONS = { entering: FadeIn.duration(150), exiting: FadeOut.duration(150) };

interface GalleryProps {
  sequence: FileSequence;
  /** The sequence's current file. */
  file: FileItem;
}

/** The full-screen Viewer for photos and videos. A tap hides or shows its bars. */
export function Gallery({ sequence, file }: GalleryProps): React.JSX.Element {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isReadOnly = useIsReadOnly();
  const [hasBars, setHasBars] = useState(true);
  const [zoomedFileId, setZoomedFileId] = useState<string | null>(null);
  const playback = useVideoPlayback(file);
  const casting = useCasting(file);

  const toggleBars = (): void => setHasBars(value => !value);

  function renderPage(pageFile: FileItem, isCurrent: boolean): ReactNode {
    if (pageFile.category === 'video') {
      return (
        <VideoPage file={pageFile} playback={isCurrent ? playback : null} onTap={toggleBars} />
      );
    }
    if (!pageFile.previewable) {
      return (
        <GalleryNotice>
          <NoPreview file={pageFile} reason="undecodable" />
        </GalleryNotice>
      );
    }
    return (
      <PhotoPage
        file={pageFile}
        isZoomed={isCurrent && zoomedFileId === pageFile.id}
        onZoomChange={isZoomed => setZoomedFileId(isZoomed ? pageFile.id : null)}
        onSwipePastEdge={direction => {
          setZoomedFileId(null);
          sequence.moveToNeighbor(direction);
        }}
        onTap={toggleBars}
      />
    );
  }

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <GalleryPager
        sequence={sequence}
        isEnabled={zoomedFileId !== file.id}
        renderPage={renderPage}
      />
      {(hasBars || !file.previewable) && (
        <>
          <Animated.View {...FADE_ANIMATIONS} style={[styles.bar, styles.topBar]}>
            <SafeAreaView edges={['top', 'left', 'right']}>
              <GalleryHeader sequence={sequence} file={file} casting={casting} />
              <FontScaleLimit>
                {isReadOnly ? <ConnectionBanner /> : <CastBanner casting={casting} />}
              </FontScaleLimit>
            </SafeAreaView>
          </Animated.View>
          <Animated.View {...FADE_ANIMATIONS} style={[styles.bar, styles.bottomBar]}>
            <SafeAreaView edges={['bottom', 'left', 'right']}>
              {playback && <VideoControls playback={playback} />}
              <ViewerToolbar file={file} isOnMedia />
            </SafeAreaView>
          </Animated.View>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.media },
  bar: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.mediaScrim },
  topBar: { top: 0 },
  bottomBar: { bottom: 0 },
}));
