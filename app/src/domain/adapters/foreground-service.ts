export interface ProgressNotification {
  /** The name of the notification category in Android's settings. */
  channelName: string;
  title: string;
  body: string;
  completedCount: number;
  totalCount: number;
}

/** Keeps the process running on Android after the user leaves the app. It does nothing on iOS. */
export interface ForegroundService {
  /** Android allows this only while the app is in the foreground. */
  start(notification: ProgressNotification): Promise<void>;
  /** Does nothing unless the service is running. */
  update(notification: ProgressNotification): Promise<void>;
  stop(): Promise<void>;
}
