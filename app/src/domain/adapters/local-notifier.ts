/** The screen that a tap on a notification opens. */
export type NotificationTarget =
  { screen: 'backup' } | { screen: 'circle'; circleId: string; postId?: string };

export interface LocalNotification {
  /** A notification replaces the shown or scheduled one with the same id. */
  id: string;
  title: string;
  body: string;
  /** Android's settings list one channel for each `target.screen`, under this name. */
  channelName: string;
  target: NotificationTarget;
}

/** The phone's notification center. Without permission, calls succeed and show nothing. */
export interface LocalNotifier {
  hasPermission(): Promise<boolean>;
  /** Resolves with whether it is granted. After a denial the system no longer asks the user. */
  requestPermission(): Promise<boolean>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Rejects unless `timestampMs` is in the future. */
  scheduleNotification(notification: LocalNotification, timestampMs: number): Promise<void>;
  /** Cancels shown and scheduled notifications. */
  cancelNotifications(notificationIds: string[]): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** iOS only. Android's launcher derives its badge from the shown notifications. */
  setBadgeCount(badgeCount: number): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}
