import type { FileItem } from '@homestow/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../../../data/api-client';
import type { DeviceConnection } from '../../../data/device-connection';
import type { MediaPlayerHandle, MediaSource } from '../../../domain/adapters/media-player';
import { INITIAL_PLAYBACK_STATE, type PlaybackState } from './playback-state';
import { SourceSelector } from './source-selector';

/** The playback of one video or audio file. It is silent until a `PlaybackView` shows it. */
export class Playback {
  readonly store: StoreApi<PlaybackState>;
  readonly sourceSelector: SourceSelector;
  readonly playerRef: { current: MediaPlayerHandle | null } = { current: null };
  private loadedSource: MediaSource | null = null;

  constructor(
    readonly file: FileItem,
    apiClient: ApiClient,
    connection: DeviceConnection,
  ) {
    const durationSeconds = file.durationSeconds ?? 0;
    this.store = createStore(() => ({ ...INITIAL_PLAYBACK_STATE, durationSeconds }));
    this.sourceSelector = new SourceSelector(file, this.store, apiClient, connection);
  }

  play(): void {
    const { hasEnded, failure } = this.store.getState();
    if (hasEnded) {
      this.seek(0);
    }
    if (failure) {
      this.sourceSelector.retryPlayback();
    }
    this.store.setState({ isPaused: false });
    this.playerRef.current?.resume();
  }

  pause(): void {
    this.store.setState({ isPaused: true });
  }

  seek(targetSeconds: number): void {
    const { durationSeconds } = this.store.getState();
    const positionSeconds = Math.max(0, Math.min(targetSeconds, durationSeconds));
    this.store.setState({ positionSeconds, hasEnded: false });
    this.playerRef.current?.seek(positionSeconds);
  }

  handleLoad(durationSeconds: number): void {
    const { source, positionSeconds, isPaused } = this.store.getState();
    this.loadedSource = source;
    this.store.setState(state => ({
      durationSeconds: durationSeconds > 0 ? durationSeconds : state.durationSeconds,
      isBuffering: state.isBuffering && !isPaused,
    }));
    // The user can seek while the source loads.
    if (positionSeconds !== source?.startSeconds) {
      this.playerRef.current?.seek(positionSeconds);
    }
  }

  handleProgress(positionSeconds: number): void {
    const state = this.store.getState();
    // A player reports position 0 while it replaces its source.
    if (state.source === this.loadedSource && positionSeconds !== state.positionSeconds) {
      this.store.setState({ positionSeconds, isBuffering: state.isBuffering && !state.isPlaying });
    }
  }

  handleBufferingChange(isBuffering: boolean): void {
    this.store.setState({ isBuffering });
  }

  handlePlayingChange(isPlaying: boolean): void {
    this.store.setState(
      isPlaying ? { isPlaying, isPaused: false, isBuffering: false } : { isPlaying },
    );
  }

  handleEnd(): void {
    this.store.setState({ hasEnded: true, isPaused: true, isBuffering: false });
  }
}
