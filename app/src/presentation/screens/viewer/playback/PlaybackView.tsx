import { useStore } from 'zustand';
import type { Playback } from '../../../../infrastructure/services/playback/playback';
import { useViews } from '../../../providers/AppContext';

interface PlaybackViewProps {
  playback: Playback;
  onEnd?(): void;
}

/** Connects `playback` to the native player. */
export function PlaybackView({ playback, onEnd }: PlaybackViewProps): React.ReactNode {
  const { MediaPlayer } = useViews();
  const source = useStore(playback.store, state => state.source);
  const isPaused = useStore(playback.store, state => state.isPaused);
  const kind = playback.file.category === 'video' ? 'video' : 'audio';
  // Android mounts no view in the background, so the audio player stays mounted without a source.
  return (
    (source !== null || kind === 'audio') && (
      <MediaPlayer
        ref={playback.playerRef}
        kind={kind}
        source={source}
        isPaused={isPaused}
        onLoad={durationSeconds => playback.handleLoad(durationSeconds)}
        onProgress={positionSeconds => playback.handleProgress(positionSeconds)}
        onBufferingChange={isBuffering => playback.handleBufferingChange(isBuffering)}
        onPlayingChange={isPlaying => playback.handlePlayingChange(isPlaying)}
        onEnd={() => {
          playback.handleEnd();
          onEnd?.();
        }}
        onError={() => playback.sourceSelector.handlePlayerError()}
      />
    )
  );
}
