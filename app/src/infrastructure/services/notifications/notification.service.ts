import { MAX_PAGE_SIZE, type Notification, type Page } from '@homestow/contract';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../../../data/api-client';
import { StoredValue } from '../../../data/stored-value';
import type { AppAdapters } from '../../../domain/adapters/app-adapters';
import type { LocalNotification } from '../../../domain/adapters/local-notifier';
import type { PushMessage } from '../../../domain/adapters/push-messaging';
import { createLocalNotification } from '../../../domain/notification-content';

const MAX_SHOWN_PER_CHECK = 5;

interface NotificationState {
  /** Newest first. */
  unreadNotifications: Notification[];
  /** The notification that the open app shows above its screens. */
  banner: LocalNotification | null;
}

/**
 * Mirrors the drive's unread notifications on the phone. Every check replaces the whole list, so
 * a notification counts once however many events, pushes and checks report it.
 */
export class NotificationService {
  readonly store = createStore<NotificationState>(() => ({
    unreadNotifications: [],
    banner: null,
  }));
  /** The circle on the screen. Its notifications get no banner. */
  visibleCircleId: string | null = null;

  /** The unread notifications that the user has been told about on this phone. */
  private readonly announcedIds: StoredValue<string[]>;
  private readonly mutex = new Mutex();
  private queuedCheck: Promise<void> | null = null;
  private isStopped = false;

  constructor(
    accountKey: string,
    private readonly adapters: AppAdapters,
    private readonly apiClient: ApiClient,
  ) {
    this.announcedIds = new StoredValue(
      adapters.cacheStorage,
      `${accountKey}/announcedNotificationIds`,
    );
  }

  /** Refetches the unread list. It never rejects: the next check makes up for a failed one. */
  checkNotifications(): Promise<void> {
    this.queuedCheck ??= this.mutex
      .runExclusive(() => {
        this.queuedCheck = null;
        return this.fetchUnreadNotifications();
      })
      .catch(() => undefined);
    return this.queuedCheck;
  }

  async handleLiveNotification(notificationId: string): Promise<void> {
    await this.checkNotifications();
    const { unreadNotifications } = this.store.getState();
    const notification = unreadNotifications.find(({ id }) => id === notificationId);
    const isVisible = this.visibleCircleId && this.visibleCircleId === notification?.circleId;
    if (notification && !isVisible) {
      this.store.setState({
        banner: createLocalNotification(notification, this.adapters.translate),
      });
    }
  }

  async handlePushMessage({ payload, isDisplayed }: PushMessage): Promise<void> {
    if (isDisplayed) {
      await this.mutex.runExclusive(async () => {
        const announcedIds = (await this.announcedIds.read()) ?? [];
        await this.announcedIds.write([...announcedIds, payload.notificationId]);
      });
    }
    await this.checkNotifications();
  }

  async markRead(notificationIds: string[]): Promise<void> {
    await this.apiClient.post('/notifications/read', { notificationIds });
    await this.checkNotifications();
  }

  dismissBanner(): void {
    this.store.setState({ banner: null });
  }

  /** Resolves when no running check can show another notification. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await this.mutex.waitForUnlock();
  }

  /** Removes what the next user of this phone must not see. */
  async clearNotificationCenter(): Promise<void> {
    await this.adapters.localNotifier.cancelAllNotifications();
    await this.adapters.localNotifier.setBadgeCount(0);
  }

  private async fetchUnreadNotifications(): Promise<void> {
    const { items } = await this.apiClient.get<Page<Notification>>('/notifications', {
      unreadOnly: 'true',
      limit: MAX_PAGE_SIZE,
    });
    if (!this.isStopped) {
      this.store.setState({ unreadNotifications: items });
      await this.updateNotificationCenter(items);
    }
  }

  private async updateNotificationCenter(unreadNotifications: Notification[]): Promise<void> {
    const { appLifecycle, localNotifier, translate } = this.adapters;
    const announcedIds = new Set(await this.announcedIds.read());
    const unreadIds = new Set(unreadNotifications.map(({ id }) => id));

    await localNotifier.cancelNotifications([...announcedIds].filter(id => !unreadIds.has(id)));
    if (!appLifecycle.isForeground()) {
      const newNotifications = unreadNotifications.filter(({ id }) => !announcedIds.has(id));
      for (const notification of newNotifications.slice(0, MAX_SHOWN_PER_CHECK).reverse()) {
        await localNotifier.showNotification(createLocalNotification(notification, translate));
      }
    }
    await this.announcedIds.write([...unreadIds]);
    // As in a circle's unread count, a join is announced but leaves nothing to read.
    await localNotifier.setBadgeCount(
      unreadNotifications.filter(({ type }) => type !== 'circle_join').length,
    );
  }
}
