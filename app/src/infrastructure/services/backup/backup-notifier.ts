import { DAY_MS } from '@homestow/contract';
import { Mutex } from 'async-mutex';
import { StoredValue } from '../../../data/stored-value';
import type { LocalNotification } from '../../../domain/adapters/local-notifier';
import type { BackupRecord } from '../../../domain/backup-record';
import { countPending, type BackupState } from '../../../domain/backup-state';
import type { BackupContext } from './backup-context';

const FAILURE_NOTIFICATION_ID = 'backup-failed';
const REMINDER_NOTIFICATION_ID = 'backup-reminder';
const REMINDER_DELAY_MS = 3 * DAY_MS;

function hasPendingAssets({ settings, counts }: BackupState): boolean {
  return settings.enabled && countPending(counts) > 0;
}

/** Notifies the user of a backup that has failed or stopped, or that has been pending for three days. */
export class BackupNotifier {
  /** It is in the cache, which sign-out deletes together with the scheduled notifications. */
  private readonly isReminderScheduled: StoredValue<boolean>;
  private readonly reminderMutex = new Mutex();
  private unsubscribe?: () => void;

  constructor(private readonly context: BackupContext) {
    this.isReminderScheduled = new StoredValue(
      context.adapters.cacheStorage,
      `${context.accountKey}/isBackupReminderScheduled`,
    );
  }

  start(): void {
    this.unsubscribe = this.context.store.subscribe((state, previousState) => {
      const isPending = hasPendingAssets(state);
      // A success also covers pending assets that were deleted while the app was not running.
      const hasSucceeded = state.settings.lastRunAt !== previousState.settings.lastRunAt;
      if (hasSucceeded || isPending !== hasPendingAssets(previousState)) {
        this.updateReminder(isPending);
      }
    });
  }

  async stop(): Promise<void> {
    this.unsubscribe?.();
    await this.reminderMutex.waitForUnlock();
  }

  /** The drive raises `backup_failed`. If it cannot be told, the phone shows it instead. */
  async reportFailure({ localAssetId }: BackupRecord): Promise<void> {
    const { adapters, apiClient, notifications } = this.context;
    try {
      await apiClient.post('/backup/failures', { localAssetId });
      await notifications.checkNotifications();
    } catch {
      await adapters.localNotifier.showNotification(
        this.createNotification(FAILURE_NOTIFICATION_ID, 'notifications.backup_failed'),
      );
    }
  }

  /** Without it, a session that ends in a background task would stop the backup unnoticed. */
  async reportSessionRejection(): Promise<void> {
    const { adapters, store } = this.context;
    if (store.getState().settings.enabled && !adapters.appLifecycle.isForeground()) {
      await adapters.localNotifier.showNotification(
        this.createNotification(FAILURE_NOTIFICATION_ID, 'notifications.backupStopped'),
      );
    }
  }

  async markFailuresRead(): Promise<void> {
    const { adapters, notifications } = this.context;
    const { banner, unreadNotifications } = notifications.store.getState();
    const failures = unreadNotifications.filter(({ type }) => type === 'backup_failed');
    if (banner?.target.screen === 'backup') {
      notifications.dismissBanner();
    }
    await adapters.localNotifier.cancelNotifications([FAILURE_NOTIFICATION_ID]);
    if (failures.length > 0) {
      await notifications.markRead(failures.map(({ id }) => id));
    }
  }

  /** The system shows the reminder even if it never wakes the app again. */
  private updateReminder(shouldRemind: boolean): void {
    const { localNotifier } = this.context.adapters;
    const update = this.reminderMutex.runExclusive(async () => {
      if (shouldRemind === ((await this.isReminderScheduled.read()) ?? false)) {
        return;
      }
      const reminder = this.createNotification(REMINDER_NOTIFICATION_ID, 'backup.reminder');
      await (shouldRemind
        ? localNotifier.scheduleNotification(reminder, Date.now() + REMINDER_DELAY_MS)
        : localNotifier.cancelNotifications([reminder.id]));
      await this.isReminderScheduled.write(shouldRemind);
    });
    // The next launch or run repeats an update that failed.
    update.catch(() => undefined);
  }

  private createNotification(
    id: string,
    textKey: 'notifications.backup_failed' | 'backup.reminder' | 'notifications.backupStopped',
  ): LocalNotification {
    const { translate } = this.context.adapters;
    return {
      id,
      title: translate(`${textKey}.title`),
      body: translate(`${textKey}.body`),
      channelName: translate('notifications.channels.backup'),
      target: { screen: 'backup' },
    };
  }
}
