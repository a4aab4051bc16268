import type { Ref } from 'react';

export interface MediaSource {
  /** Needs no header. */
  url: string;
  /** Shown in the system's media controls. */
  title: string;
  startSeconds: number;
}

export interface MediaPlayerHandle {
  seek(positionSeconds: number): void;
  /** Ends a pause that the system began, during which `isPaused` is false. */
  resume(): void;
}

/** A video fills its parent. Audio draws nothing and continues in the background. */
export interface MediaPlayerProps {
  ref: Ref<MediaPlayerHandle>;
  kind: 'video' | 'audio';
  /** The player loads again whenever this is another object. Null unloads it. */
  source: MediaSource | null;
  isPaused: boolean;
  onLoad(durationSeconds: number): void;
  onProgress(positionSeconds: number): void;
  onBufferingChange(isBuffering: boolean): void;
  /** Also reports the lock screen's controls, a phone call and unplugged headphones. */
  onPlayingChange(isPlaying: boolean): void;
  onEnd(): void;
  /** The transfer or the decoding failed. */
  onError(): void;
}
