import { pushPayloadSchema, type PushPayload } from '@homestow/contract';
import type * as MessagingLibrary from '@react-native-firebase/messaging';
import type { PushMessage, PushMessaging } from '../../../domain/adapters/push-messaging';
import { BufferedEmitter } from '../../../domain/buffered-emitter';
import { isFirebaseConfigured } from './firebase-configuration';

/** Construct it at start-up, so that a message that launches the app finds its headless task. */
export class FirebasePushMessaging implements PushMessaging {
  private readonly library: typeof MessagingLibrary | null;
  private readonly taps = new BufferedEmitter<PushPayload>();
  private readonly tokenChanges = new BufferedEmitter<void>();

  constructor() {
    this.library = isFirebaseConfigured() ? require('@react-native-firebase/messaging') : null;
    const { library } = this;
    library?.onTokenRefresh(library.getMessaging(), () => this.tokenChanges.emit());
    library?.onNotificationOpenedApp(library.getMessaging(), message => this.emitTap(message));
  }

  async getToken(): Promise<string | null> {
    return this.library?.getToken(this.library.getMessaging()) ?? null;
  }

  async deleteToken(): Promise<void> {
    await this.library?.deleteToken(this.library.getMessaging());
  }

  subscribeToTokenChanges(listener: () => void): () => void {
    return this.tokenChanges.subscribe(listener);
  }

  subscribeToTaps(listener: (payload: PushPayload) => void): () => void {
    void this.emitLaunchingTap();
    return this.taps.subscribe(listener);
  }

  setBackgroundHandler(handler: (message: PushMessage) => Promise<void>): void {
    this.library?.setBackgroundMessageHandler(this.library.getMessaging(), async message => {
      const payload = pushPayloadSchema.safeParse(message.data).data;
      if (payload) {
        await handler({ payload, isDisplayed: Boolean(message.notification) });
      }
    });
  }

  /** The library returns the launching message only once. */
  private async emitLaunchingTap(): Promise<void> {
    this.emitTap(await this.library?.getInitialNotification(this.library.getMessaging()));
  }

  private emitTap(message: MessagingLibrary.RemoteMessage | null | undefined): void {
    const payload = pushPayloadSchema.safeParse(message?.data).data;
    if (payload) {
      this.taps.emit(payload);
    }
  }
}
