import type { FileItem } from '@homestow/contract';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../../../data/api-client';
import type { DeviceConnection } from '../../../data/device-connection';
import { Playback } from './playback';

/**
 * Android pauses JavaScript timers in the background, and `fetch` resolves through one. The URLs
 * of this many following tracks are therefore requested in advance.
 */
const PREPARED_TRACK_COUNT = 20;
/** After this much of a track, "previous" restarts the track. */
const RESTART_THRESHOLD_SECONDS = 3;

interface AudioPlayerState {
  tracks: FileItem[];
  trackIndex: number;
  /** Null while the player is closed. */
  playback: Playback | null;
}

const CLOSED_STATE: AudioPlayerState = { tracks: [], trackIndex: 0, playback: null };

/** The account's one music queue. It outlives every screen. */
export class AudioPlayer {
  readonly store = createStore<AudioPlayerState>(() => CLOSED_STATE);
  private readonly playbacksById = new Map<string, Playback>();

  constructor(
    private readonly apiClient: ApiClient,
    private readonly connection: DeviceConnection,
  ) {}

  /** Plays `file` and then the music that follows it in `files`. */
  playFile(file: FileItem, files: FileItem[]): void {
    const tracks = files.filter(({ category }) => category === 'music');
    const trackIndex = tracks.findIndex(({ id }) => id === file.id);
    this.openTrack(trackIndex === -1 ? [file] : tracks, Math.max(0, trackIndex));
  }

  /** Does nothing on the last track. */
  playNextTrack(): void {
    const { tracks, trackIndex } = this.store.getState();
    if (trackIndex < tracks.length - 1) {
      this.openTrack(tracks, trackIndex + 1);
    }
  }

  playPreviousTrack(): void {
    const { tracks, trackIndex, playback } = this.store.getState();
    const positionSeconds = playback?.store.getState().positionSeconds ?? 0;
    if (trackIndex === 0 || positionSeconds > RESTART_THRESHOLD_SECONDS) {
      playback?.seek(0);
    } else {
      this.openTrack(tracks, trackIndex - 1);
    }
  }

  replaceFile(updatedFile: FileItem): void {
    this.store.setState(({ tracks }) => ({
      tracks: tracks.map(track => (track.id === updatedFile.id ? updatedFile : track)),
    }));
  }

  /** The following track replaces the removed current one. Without one, the player closes. */
  removeFile(fileItemId: string): void {
    const { tracks, trackIndex } = this.store.getState();
    if (tracks[trackIndex]?.id === fileItemId) {
      this.openTrack(
        tracks.filter(({ id }) => id !== fileItemId),
        trackIndex,
      );
    }
  }

  close(): void {
    this.openTrack([], 0);
  }

  private openTrack(tracks: FileItem[], trackIndex: number): void {
    const preparedTracks = tracks.slice(trackIndex, trackIndex + 1 + PREPARED_TRACK_COUNT);
    const previousPlayback = this.store.getState().playback;
    for (const [fileItemId, playback] of this.playbacksById) {
      const preparedIndex = preparedTracks.findIndex(({ id }) => id === fileItemId);
      // A track that was left starts from its beginning the next time.
      if (preparedIndex === -1 || (preparedIndex > 0 && playback === previousPlayback)) {
        playback.sourceSelector.stop();
        this.playbacksById.delete(fileItemId);
      }
    }
    const [playback = null] = preparedTracks.map(track => this.preparePlayback(track));
    this.store.setState({ tracks, trackIndex, playback });
    playback?.play();
  }

  private preparePlayback(track: FileItem): Playback {
    let playback = this.playbacksById.get(track.id);
    if (!playback) {
      playback = new Playback(track, this.apiClient, this.connection);
      playback.sourceSelector.start();
      this.playbacksById.set(track.id, playback);
    }
    return playback;
  }
}
