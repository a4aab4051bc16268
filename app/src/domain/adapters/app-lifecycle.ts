export interface AppLifecycle {
  /** False in a background task. It stays true while a system dialog covers the app. */
  isForeground(): boolean;
  /** Returns the unsubscribe function. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
