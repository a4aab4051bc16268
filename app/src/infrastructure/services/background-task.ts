import type { SessionService } from './session.service';

/** The work of one background fetch, in a running app or in a process without a user interface. */
export async function runBackgroundTask(
  sessionService: SessionService,
  signal: AbortSignal,
): Promise<void> {
  await sessionService.restoreSession();
  const { account } = sessionService.store.getState();
  if (account) {
    await Promise.all([
      account.notifications.checkNotifications(),
      account.backup.runBackgroundBackup(signal),
    ]);
  }
}
