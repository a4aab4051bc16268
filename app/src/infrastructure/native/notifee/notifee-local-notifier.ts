import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  LocalNotification,
  LocalNotifier,
  NotificationTarget,
} from '../../../domain/adapters/local-notifier';
import { BufferedEmitter } from '../../../domain/buffered-emitter';

/** On Android the library parses the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Creates the notification's Android channel, and returns the notification in the library's form. */
async function prepareNotification(notification: LocalNotification): Promise<Notification> {
  const { id, title, body, channelName, target } = notification;
  await notifee.createChannel({
    id: target.screen,
    name: channelName,
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { target: JSON.stringify(target) },
    android: {
      channelId: target.screen,
      smallIcon: 'ic_notification',
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** Construct it at start-up: the library takes one background handler, set outside React. */
export class NotifeeLocalNotifier implements LocalNotifier {
  private readonly taps = new BufferedEmitter<NotificationTarget>();
  private lastTappedId?: string;

  constructor() {
    notifee.onForegroundEvent(event => this.handleEvent(event));
    notifee.onBackgroundEvent(async event => this.handleEvent(event));
  }

  async hasPermission(): Promise<boolean> {
    return isAuthorized(await notifee.getNotificationSettings());
  }

  async requestPermission(): Promise<boolean> {
    return isAuthorized(await notifee.requestPermission());
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    await notifee.displayNotification(await prepareNotification(notification));
  }

  async scheduleNotification(notification: LocalNotification, timestampMs: number): Promise<void> {
    await notifee.createTriggerNotification(await prepareNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: timestampMs,
    });
  }

  async cancelNotifications(notificationIds: string[]): Promise<void> {
    if (notificationIds.length > 0) {
      await notifee.cancelAllNotifications(notificationIds);
    }
  }

  cancelAllNotifications(): Promise<void> {
    return notifee.cancelAllNotifications();
  }

  setBadgeCount(badgeCount: number): Promise<void> {
    return notifee.setBadgeCount(badgeCount);
  }

  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void {
    // iOS queues the launching tap as an ordinary event.
    if (Platform.OS === 'android') {
      void this.emitLaunchingTap();
    }
    return this.taps.subscribe(listener);
  }

  /** Android can report this tap as an event too, and repeats it for as long as the activity lives. */
  private async emitLaunchingTap(): Promise<void> {
    const launch = await notifee.getInitialNotification();
    if (launch && launch.notification.id !== this.lastTappedId) {
      this.emitTap(launch.notification);
    }
  }

  private handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification) {
      this.emitTap(detail.notification);
    }
  }

  private emitTap({ id, data }: Notification): void {
    this.lastTappedId = id;
    if (typeof data?.target === 'string') {
      this.taps.emit(JSON.parse(data.target));
    }
  }
}
