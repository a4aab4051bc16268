import { HOUR_MS } from '@homestow/contract';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  ForegroundService,
  ProgressNotification,
} from '../../../domain/adapters/foreground-service';
import type { NotificationTarget } from '../../../domain/adapters/local-notifier';

const NOTIFICATION_ID = 'backup-progress';
const TARGET: NotificationTarget = { screen: 'backup' };
/** Android 15 crashes an app whose `dataSync` service is still running after six hours. */
const MAX_DURATION_MS = 5.5 * HOUR_MS;

/** Construct it at start-up: the library needs its runner before the service starts. */
export class NotifeeForegroundService implements ForegroundService {
  /** Set while the service is running. */
  private stopTimer?: ReturnType<typeof setTimeout>;
  private finishRunner?: () => void;

  constructor() {
    // The runner is a headless task. While it is pending, timers also run in the background.
    notifee.registerForegroundService(async () => {
      if (this.stopTimer !== undefined) {
        await new Promise<void>(resolve => {
          this.finishRunner = resolve;
        });
      }
    });
  }

  async start(notification: ProgressNotification): Promise<void> {
    if (Platform.OS === 'android') {
      await notifee.createChannel({
        id: NOTIFICATION_ID,
        name: notification.channelName,
        importance: AndroidImportance.LOW,
      });
      this.stopTimer = setTimeout(() => this.stop(), MAX_DURATION_MS);
      await this.update(notification);
    }
  }

  async update({ title, body, completedCount, totalCount }: ProgressNotification): Promise<void> {
    if (this.stopTimer === undefined) {
      return;
    }
    await notifee.displayNotification({
      id: NOTIFICATION_ID,
      title,
      body,
      data: { target: JSON.stringify(TARGET) },
      android: {
        channelId: NOTIFICATION_ID,
        smallIcon: 'ic_notification',
        asForegroundService: true,
        foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC],
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        pressAction: { id: 'default' },
        progress: { max: totalCount, current: completedCount },
      },
    });
  }

  async stop(): Promise<void> {
    if (this.stopTimer !== undefined) {
      clearTimeout(this.stopTimer);
      this.stopTimer = undefined;
      await notifee.stopForegroundService().finally(this.finishRunner);
    }
  }
}
