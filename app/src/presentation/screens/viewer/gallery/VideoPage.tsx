import type { FileItem } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import type { Playback } from '../../../../infrastructure/services/playback/playback';
import { DeviceImage } from '../../../components/DeviceImage';
import { PlaybackFailure } from '../playback/PlaybackFailure';
import { PlaybackView } from '../playback/PlaybackView';
import { ProgressNotice } from '../ProgressNotice';
import { GalleryNotice } from './GalleryNotice';
import { GallerySpinner } from './GallerySpinner';

function VideoStatus({ playback }: { playback: Playback }): React.ReactNode {
  const { t } = useTranslation();
  const { failure, source, isOriginalUndecodable, isBuffering } = useStore(playback.store);
  if (failure) {
    return (
      <GalleryNotice>
        <PlaybackFailure playback={playback} failure={failure} />
      </GalleryNotice>
    );
  }
  if (isOriginalUndecodable && !source) {
    return (
      <GalleryNotice>
        <ProgressNotice
          title={t('playback.convertingTitle')}
          message={t('playback.convertingText')}
        />
      </GalleryNotice>
    );
  }
  return isBuffering && <GallerySpinner />;
}

interface VideoPageProps {
  file: FileItem;
  /** Null for a neighbor of the current file, which shows only its poster. */
  playback: Playback | null;
  onTap(): void;
}

export function VideoPage({ file, playback, onTap }: VideoPageProps): React.JSX.Element {
  return (
    <>
      <GestureDetector gesture={Gesture.Tap().runOnJS(true).onStart(onTap)}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {file.thumbnailUrl !== null && (
            <DeviceImage path={file.thumbnailUrl} resizeMode="contain" />
          )}
          {playback && <PlaybackView playback={playback} />}
        </View>
      </GestureDetector>
      {playback && <VideoStatus playback={playback} />}
    </>
  );
}
