import type { PlaybackQuality, TranscodeStatus } from '@homestow/contract';
import type { MediaSource } from '../../../domain/adapters/media-player';
import type { FailureReason } from '../../../domain/errors';

export interface PlaybackSource extends MediaSource {
  baseUrl: string;
  quality: PlaybackQuality;
}

export interface PlaybackState {
  /** Null before the first URL, after a failure, and while a required rendition is pending. */
  source: PlaybackSource | null;
  failure: FailureReason | 'undecodable' | null;
  /** The drive's last answer to a request for the rendition. */
  transcodeStatus: TranscodeStatus;
  /** The user's choice, which applies through the relay. */
  remoteQuality: PlaybackQuality;
  isOriginalUndecodable: boolean;
  /** What the app asks of the player. */
  isPaused: boolean;
  /** What the player reports. The system can pause it without the app's request. */
  isPlaying: boolean;
  isBuffering: boolean;
  hasEnded: boolean;
  positionSeconds: number;
  durationSeconds: number;
}

export const INITIAL_PLAYBACK_STATE: PlaybackState = {
  source: null,
  failure: null,
  transcodeStatus: 'unavailable',
  remoteQuality: 'transcoded',
  isOriginalUndecodable: false,
  isPaused: false,
  isPlaying: false,
  isBuffering: true,
  hasEnded: false,
  positionSeconds: 0,
  durationSeconds: 0,
};

/** True while the media plays, or will play as soon as it has loaded. */
export function isPlaybackActive(state: PlaybackState): boolean {
  return !state.failure && !state.isPaused && (state.isPlaying || state.isBuffering);
}
