import type { PushPayload } from '@homestow/contract';

export interface PushMessage {
  payload: PushPayload;
  /** Whether the system has already shown an alert for it. */
  isDisplayed: boolean;
}

/** The platform's push channel. In a build without one, no listener is ever called. */
export interface PushMessaging {
  /** Resolves with null in a build without a push channel. Rejects without internet access. */
  getToken(): Promise<string | null>;
  /** Invalidates the token. Rejects without internet access. */
  deleteToken(): Promise<void>;
  subscribeToTokenChanges(listener: () => void): () => void;
  /** Reports taps on alerts that the system showed, including the one that launched the app. */
  subscribeToTaps(listener: (payload: PushPayload) => void): () => void;
  /** `handler` runs for each message that arrives while the app is not in the foreground. */
  setBackgroundHandler(handler: (message: PushMessage) => Promise<void>): void;
}
