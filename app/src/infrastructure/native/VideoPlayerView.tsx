import { SECOND_MS } from '@homestow/contract';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type OnLoadData, type ReactVideoSource, type VideoRef } from 'react-native-video';
import type { MediaPlayerProps, MediaSource } from '../../domain/adapters/media-player';
import { acquireBackgroundTimers } from './background-timers';

function convertSource(source: MediaSource | null): ReactVideoSource {
  if (!source) {
    // An empty URI unloads the player; the iOS module does not accept a missing source.
    return { uri: '' };
  }
  const { url, title, startSeconds } = source;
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
  const isPlayingRef = useRef(false);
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

  // Music in the background needs requests for the URLs of its next tracks.
  useEffect(() => {
    if (isAudio && !isPaused) {
      return acquireBackgroundTimers();
    }
  }, [isAudio, isPaused]);

  function handleLoad({ duration, naturalSize }: OnLoadData): void {
    // A player that lacks the video codec can play the sound alone and report no error.
    if (!isAudio && naturalSize.width === 0) {
      listeners.onError();
      return;
    }
    listeners.onLoad(duration);
    // iOS reports only changes of `isPlaying`, which can stay true across a change of source.
    if (isPlayingRef.current && !isPaused) {
      listeners.onPlayingChange(true);
    }
  }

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
      onLoad={handleLoad}
      onProgress={({ currentTime }) => listeners.onProgress(currentTime)}
      onBuffer={({ isBuffering }) => listeners.onBufferingChange(isBuffering)}
      onPlaybackStateChanged={({ isPlaying }) => {
        isPlayingRef.current = isPlaying;
        listeners.onPlayingChange(isPlaying);
      }}
      onAudioBecomingNoisy={() => videoRef.current?.pause()}
      onEnd={listeners.onEnd}
      onError={listeners.onError}
      style={isAudio ? styles.audio : StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({ audio: { position: 'absolute', width: 0, height: 0 } });
