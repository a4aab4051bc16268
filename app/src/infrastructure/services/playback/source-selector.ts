import {
  MINUTE_MS,
  SECOND_MS,
  type FileItem,
  type PlaybackQuality,
  type PlaybackUrl,
} from '@homestow/contract';
import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../../../data/api-client';
import type { ConnectionState, DeviceConnection } from '../../../data/device-connection';
import { getFailureReason } from '../../../domain/errors';
import { isPlaybackActive, type PlaybackState } from './playback-state';

const TRANSCODE_POLL_INTERVAL_MS = 3 * SECOND_MS;
/** Two player errors this close in the media, each with a new URL, mean that decoding fails. */
const REPEATED_ERROR_SECONDS = 2;
/** After a longer outage, sound that starts by itself would surprise the user. */
const MAX_RESUME_DELAY_MS = MINUTE_MS;

/** Keeps `source` on the drive's current address, in the quality that suits the connection. */
export class SourceSelector {
  private requestCount = 0;
  private isReloadRequired = false;
  private lastErrorSeconds: number | null = null;
  private failedAtMs: number | null = null;
  private pollTimer?: ReturnType<typeof setTimeout>;
  private unsubscribeFromConnection?: () => void;

  constructor(
    private readonly file: FileItem,
    private readonly store: StoreApi<PlaybackState>,
    private readonly apiClient: ApiClient,
    private readonly connection: DeviceConnection,
  ) {}

  start(): void {
    this.unsubscribeFromConnection = this.connection.store.subscribe((state, previousState) =>
      this.handleConnectionChange(state, previousState),
    );
    void this.updateSource();
  }

  stop(): void {
    this.unsubscribeFromConnection?.();
    clearTimeout(this.pollTimer);
    this.requestCount++;
  }

  selectRemoteQuality(remoteQuality: PlaybackQuality): void {
    this.store.setState({ remoteQuality });
    void this.updateSource();
  }

  retryPlayback(): void {
    this.failedAtMs = null;
    this.store.setState({ failure: null, isBuffering: true });
    void this.updateSource();
  }

  /** The players' error codes do not reliably tell an expired URL from an unsupported format. */
  handlePlayerError(): void {
    const { source, positionSeconds } = this.store.getState();
    if (!source || this.isReloadRequired) {
      return;
    }
    const isRepeated =
      this.lastErrorSeconds !== null &&
      Math.abs(positionSeconds - this.lastErrorSeconds) < REPEATED_ERROR_SECONDS;
    if (isRepeated && (source.quality === 'transcoded' || this.file.category !== 'video')) {
      this.failPlayback('undecodable');
      return;
    }
    if (isRepeated) {
      this.store.setState({ isOriginalUndecodable: true });
    }
    this.lastErrorSeconds = isRepeated ? null : positionSeconds;
    this.isReloadRequired = true;
    this.retryPlayback();
  }

  private handleConnectionChange(state: ConnectionState, previousState: ConnectionState): void {
    const { source } = this.store.getState();
    const isUnreachable =
      state.status === 'offline' || (state.status === 'phone_offline' && !source);
    if (state.networkNumber !== previousState.networkNumber) {
      this.unloadLocalSource(state.device.remoteUrl);
    } else if (state.baseUrl && state.baseUrl !== previousState.baseUrl) {
      this.lastErrorSeconds = null;
      if (state.baseUrl !== source?.baseUrl) {
        void this.updateSource();
      }
    } else if (isUnreachable && state.status !== previousState.status) {
      this.failPlayback('unreachable');
    }
  }

  /** On another network, the player would send the URL to whichever host has the local address. */
  private unloadLocalSource(remoteUrl: string | null): void {
    const state = this.store.getState();
    if (state.source && state.source.baseUrl !== remoteUrl) {
      const isPaused = !isPlaybackActive(state);
      this.store.setState({ source: null, isPlaying: false, isBuffering: true, isPaused });
    }
  }

  private async updateSource(): Promise<void> {
    clearTimeout(this.pollTimer);
    const requestNumber = ++this.requestCount;
    try {
      // The quality depends on the kind of address, so the address is resolved first.
      await this.connection.runRequest(async baseUrl => {
        const quality = this.selectQuality();
        const path = `/files/${this.file.id}/playback-url`;
        const response = await this.apiClient.post<PlaybackUrl>(path, { quality });
        if (requestNumber === this.requestCount) {
          this.applyResponse(baseUrl, quality, response);
        }
      });
    } catch (error) {
      if (requestNumber !== this.requestCount) {
        return;
      }
      if (this.isReloadRequired || !this.store.getState().source) {
        this.failPlayback(getFailureReason(error));
      } else {
        this.schedulePoll();
      }
    }
  }

  private selectQuality(): PlaybackQuality {
    const { isOriginalUndecodable, remoteQuality } = this.store.getState();
    if (isOriginalUndecodable) {
      return 'transcoded';
    }
    const isRemote = this.connection.store.getState().status === 'remote';
    return isRemote && this.file.category === 'video' ? remoteQuality : 'original';
  }

  private applyResponse(
    baseUrl: string,
    requestedQuality: PlaybackQuality,
    { url, quality, transcodeStatus }: PlaybackUrl,
  ): void {
    const isRenditionPending = requestedQuality !== quality && transcodeStatus === 'pending';
    if (requestedQuality === 'transcoded') {
      this.store.setState({ transcodeStatus });
    }
    if (isRenditionPending) {
      this.schedulePoll();
    }

    const state = this.store.getState();
    const { source, positionSeconds: startSeconds } = state;
    if (state.isOriginalUndecodable && quality === 'original') {
      const failure = isRenditionPending ? null : 'undecodable';
      this.store.setState({ source: null, isPlaying: false, failure });
    } else if (this.isReloadRequired || source?.baseUrl !== baseUrl || source.quality !== quality) {
      const isPaused = this.shouldStartPaused(state);
      this.failedAtMs = null;
      this.isReloadRequired = false;
      this.store.setState({
        source: { baseUrl, quality, url: baseUrl + url, title: this.file.name, startSeconds },
        failure: null,
        isBuffering: true,
        isPaused,
      });
    }
  }

  private shouldStartPaused(state: PlaybackState): boolean {
    if (state.source && !this.isReloadRequired) {
      // A pause by the system, such as for a phone call, must outlast the change of source.
      return !isPlaybackActive(state);
    }
    const outageMs = this.failedAtMs === null ? 0 : Date.now() - this.failedAtMs;
    return state.isPaused || outageMs > MAX_RESUME_DELAY_MS;
  }

  private schedulePoll(): void {
    this.pollTimer = setTimeout(() => this.updateSource(), TRANSCODE_POLL_INTERVAL_MS);
  }

  private failPlayback(failure: PlaybackState['failure']): void {
    this.lastErrorSeconds = null;
    this.failedAtMs ??= Date.now();
    this.store.setState({ source: null, isPlaying: false, failure });
  }
}
