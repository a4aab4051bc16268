import { SECOND_MS, type LiveEvent } from '@homestow/contract';
import { createAuthorizationHeaders, type ApiClient } from './api-client';
import type { DeviceConnection } from './device-connection';
import { openHeartbeatSocket } from './heartbeat-socket';

const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;

interface EventSocketListener {
  onConnected(): void;
  onDisconnected(): void;
  onEvent(event: LiveEvent): void;
}

/** Keeps one /events socket open to the drive's verified address, and to no other. */
export class EventSocket {
  private failureCount = 0;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private closeSocket?: () => void;
  private unsubscribeFromConnection?: () => void;

  constructor(
    private readonly connection: DeviceConnection,
    private readonly apiClient: ApiClient,
    private readonly listener: EventSocketListener,
  ) {}

  start(): void {
    if (this.unsubscribeFromConnection) {
      return;
    }
    this.unsubscribeFromConnection = this.connection.store.subscribe((state, previousState) => {
      if (state.baseUrl !== previousState.baseUrl) {
        this.connect();
      }
    });
    this.failureCount = 0;
    this.connect();
  }

  stop(): void {
    this.unsubscribeFromConnection?.();
    this.unsubscribeFromConnection = undefined;
    this.disconnect();
  }

  private connect(): void {
    this.disconnect();
    const { baseUrl } = this.connection.store.getState();
    if (!baseUrl) {
      this.scheduleReconnect();
      return;
    }
    const { accessToken } = this.apiClient.sessionStore.getState();
    const url = `${baseUrl.replace(/^http/, 'ws')}/events`;
    this.closeSocket = openHeartbeatSocket(url, createAuthorizationHeaders(accessToken), {
      onOpen: () => {
        this.failureCount = 0;
        this.listener.onConnected();
      },
      onMessage: text => this.listener.onEvent(JSON.parse(text)),
      onFailure: () => {
        this.scheduleReconnect();
        this.listener.onDisconnected();
      },
    });
  }

  private disconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.closeSocket?.();
    this.closeSocket = undefined;
  }

  private scheduleReconnect(): void {
    const delayMs = Math.min(2 ** this.failureCount * SECOND_MS, MAX_RECONNECT_DELAY_MS);
    this.reconnectTimer = setTimeout(() => {
      this.failureCount++;
      this.connect();
      void this.connection.reconnect();
    }, delayMs);
  }
}
