import { useEffect, useImperativeHandle, useRef } from 'react';
import type { MediaPlayerProps } from '../../../app/src/domain/adapters/media-player';
import { FILL_STYLE } from './fill-style';

/** `play()` rejects when a pause or a new source interrupts it; a real failure fires `error`. */
function startPlaying(element: HTMLVideoElement | null): void {
  element?.play().catch(() => undefined);
}

export function BrowserMediaPlayer({
  ref,
  kind,
  source,
  isPaused,
  ...listeners
}: MediaPlayerProps): React.JSX.Element {
  const elementRef = useRef<HTMLVideoElement>(null);
  useImperativeHandle(ref, () => ({
    seek: positionSeconds => {
      if (elementRef.current) {
        elementRef.current.currentTime = positionSeconds;
      }
    },
    resume: () => startPlaying(elementRef.current),
  }));

  useEffect(() => {
    if (elementRef.current && source) {
      elementRef.current.src = source.url;
      elementRef.current.currentTime = source.startSeconds;
    } else {
      elementRef.current?.removeAttribute('src');
      elementRef.current?.load();
    }
  }, [source]);
  useEffect(
    () => (isPaused ? elementRef.current?.pause() : startPlaying(elementRef.current)),
    [isPaused, source],
  );

  return (
    <video
      ref={elementRef}
      hidden={kind === 'audio'}
      playsInline
      onLoadedData={({ currentTarget: { duration, videoWidth } }) =>
        kind === 'audio' || videoWidth > 0 ? listeners.onLoad(duration) : listeners.onError()
      }
      onTimeUpdate={({ currentTarget }) => listeners.onProgress(currentTarget.currentTime)}
      onWaiting={() => listeners.onBufferingChange(true)}
      onCanPlay={() => listeners.onBufferingChange(false)}
      onPlaying={() => listeners.onPlayingChange(true)}
      onPause={() => listeners.onPlayingChange(false)}
      onEnded={listeners.onEnd}
      onError={listeners.onError}
      style={FILL_STYLE}
    />
  );
}
