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
  return (
    source && (
      <MediaPlayer
        ref={playback.playerRef}
        kind={playback.file.category === 'video' ? 'video' : 'audio'}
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
