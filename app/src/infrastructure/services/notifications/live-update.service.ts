import type { LiveEvent } from '@homestow/contract';
import type { ApiClient } from '../../../data/api-client';
import type { DeviceConnection } from '../../../data/device-connection';
import { EventSocket } from '../../../data/event-socket';
import type { QueryCache } from '../../../data/query-cache';
import type { AppLifecycle } from '../../../domain/adapters/app-lifecycle';
import type { NotificationService } from './notification.service';
import type { PushRegistrationService } from './push-registration.service';

/** Turns the drive's live events into refetches while the app is in the foreground. */
export class LiveUpdateService {
  private readonly eventSocket: EventSocket;
  private hasConnectedBefore = false;
  private unsubscribeFromLifecycle?: () => void;

  constructor(
    connection: DeviceConnection,
    apiClient: ApiClient,
    private readonly appLifecycle: AppLifecycle,
    private readonly queryCache: QueryCache,
    private readonly notifications: NotificationService,
    private readonly pushRegistration: PushRegistrationService,
  ) {
    this.eventSocket = new EventSocket(connection, apiClient, {
      onConnected: () => this.refetchMissedChanges(),
      // A socket does not report why it failed. An HTTP call finds and handles the cause: an
      // expired access token, a revoked session or an unreachable drive.
      onDisconnected: () => notifications.checkNotifications(),
      onEvent: event => this.handleEvent(event),
    });
  }

  /** The UI calls this, so a headless task opens no socket. */
  start(): void {
    this.unsubscribeFromLifecycle = this.appLifecycle.subscribe(() => this.updateSocket());
    this.updateSocket();
  }

  stop(): void {
    this.unsubscribeFromLifecycle?.();
    this.eventSocket.stop();
  }

  /** The socket closes in the background, because the drive pushes only to a phone without one. */
  private updateSocket(): void {
    if (this.appLifecycle.isForeground()) {
      this.eventSocket.start();
    } else {
      this.eventSocket.stop();
    }
  }

  private refetchMissedChanges(): void {
    void this.notifications.checkNotifications();
    void this.queryCache.invalidateTopic('circles');
    if (this.hasConnectedBefore) {
      this.invalidateFiles();
    }
    this.hasConnectedBefore = true;
    void this.pushRegistration.registerToken();
  }

  private handleEvent({ id, type }: LiveEvent): void {
    if (type === 'files_changed') {
      this.invalidateFiles();
      return;
    }
    void this.queryCache.invalidateTopic('circles');
    if (type === 'circle_changed') {
      // The Viewer closes a file that is no longer readable.
      void this.queryCache.queryClient.invalidateQueries({ queryKey: ['files', 'open'] });
      void this.notifications.checkNotifications();
    } else {
      void this.notifications.handleLiveNotification(id);
    }
  }

  private invalidateFiles(): void {
    this.queryCache.scheduleInvalidation('files');
    this.queryCache.scheduleInvalidation('account');
  }
}
