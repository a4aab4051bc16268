import { SECOND_MS } from '@homestow/contract';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type ReactVideoSource, type VideoRef } from 'react-native-video';
import type { MediaPlayerProps, MediaSource } from '../../domain/adapters/media-player';

function convertSource({ url, title, startSeconds }: MediaSource): ReactVideoSource {
  return { uri: url, startPosition: Math.round(startSeconds * SECOND_MS), metadata: { title } };
}

export function VideoPlayerView({
  ref,
  kind,
  source,
  isPaused,
  ...listeners
}: MediaPlayerProps): React.JSX.Element {
  const videoRef = useRef<VideoRef>(null);
  const isAudio = kind === 'audio';
  useImperativeHandle(ref, () => ({
    seek: positionSeconds => videoRef.current?.seek(positionSeconds),
    resume: () => videoRef.current?.resume(),
  }));

  // Android applies no property change in the background, but `setSource` is a module call.
  const [initialSource] = useState(() => convertSource(source));
  const appliedSourceRef = useRef(source);
  useEffect(() => {
    if (appliedSourceRef.current !== source) {
      appliedSourceRef.current = source;
      videoRef.current?.setSource(convertSource(source));
    }
  }, [source]);

  return (
    <Video
      ref={videoRef}
      source={initialSource}
      paused={isPaused}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      playInBackground={isAudio}
      playWhenInactive={isAudio}
      showNotificationControls={isAudio}
      preventsDisplaySleepDuringVideoPlayback={!isAudio}
      // Both platforms play the sound alone, with no error, when they lack the video codec.
      onLoad={({ duration, naturalSize }) =>
        isAudio || naturalSize.width > 0 ? listeners.onLoad(duration) : listeners.onError()
      }
      onProgress={({ currentTime }) => listeners.onProgress(currentTime)}
      onBuffer={({ isBuffering }) => listeners.onBufferingChange(isBuffering)}
      onPlaybackStateChanged={({ isPlaying }) => listeners.onPlayingChange(isPlaying)}
      onAudioBecomingNoisy={() => videoRef.current?.pause()}
      onEnd={listeners.onEnd}
      onError={listeners.onError}
      style={isAudio ? styles.audio : StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({ audio: { position: 'absolute', width: 0, height: 0 } });
