/** It must settle promptly once `signal` aborts, which happens before the system's deadline. */
export type BackgroundTask = (signal: AbortSignal) => Promise<void>;

/** Wakes the app at the system's discretion, at most every 15 minutes. */
export interface BackgroundScheduler {
  /** Call it once, at start-up and outside React: the system may start the app only to run it. */
  registerTask(task: BackgroundTask): void;
  /** False when the user has turned Background App Refresh off on iOS. */
  isAvailable(): Promise<boolean>;
}
