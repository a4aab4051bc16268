import type {
  LocalNotification,
  LocalNotifier,
  NotificationTarget,
} from '../../../app/src/domain/adapters/local-notifier';
import { BufferedEmitter } from '../../../app/src/domain/buffered-emitter';

export class FakeLocalNotifier implements LocalNotifier {
  /** A request grants `undetermined`, and leaves `denied` as it is. */
  permission: 'undetermined' | 'granted' | 'denied' = 'granted';
  badgeCount = 0;
  readonly shownNotifications = new Map<string, LocalNotification>();
  readonly scheduledNotifications = new Map<string, LocalNotification & { timestampMs: number }>();
  private readonly taps = new BufferedEmitter<NotificationTarget>();

  /** If the app is not running, its next launch receives the tap. */
  tapNotification({ id, target }: LocalNotification): void {
    this.shownNotifications.delete(id);
    this.taps.emit(target);
  }

  async hasPermission(): Promise<boolean> {
    return this.permission === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    if (this.permission === 'undetermined') {
      this.permission = 'granted';
    }
    return this.hasPermission();
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    if (this.permission === 'granted') {
      this.shownNotifications.set(notification.id, notification);
    }
  }

  async scheduleNotification(notification: LocalNotification, timestampMs: number): Promise<void> {
    if (timestampMs <= Date.now()) {
      throw new Error(`timestampMs ${timestampMs} is not in the future`);
    }
    this.scheduledNotifications.set(notification.id, { ...notification, timestampMs });
  }

  async cancelNotifications(notificationIds: string[]): Promise<void> {
    for (const notificationId of notificationIds) {
      this.shownNotifications.delete(notificationId);
      this.scheduledNotifications.delete(notificationId);
    }
  }

  async cancelAllNotifications(): Promise<void> {
    this.shownNotifications.clear();
    this.scheduledNotifications.clear();
  }

  async setBadgeCount(badgeCount: number): Promise<void> {
    this.badgeCount = badgeCount;
  }

  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void {
    return this.taps.subscribe(listener);
  }
}
