import { pushPayloadSchema, type PushPayload } from '@homestow/contract';
import type * as MessagingLibrary from '@react-native-firebase/messaging';
import type { PushMessage, PushMessaging } from '../../../domain/adapters/push-messaging';
import { BufferedEmitter } from '../../../domain/buffered-emitter';
import { isFirebaseConfigured } from './firebase-configuration';

/** Construct it at start-up, so that a message that launches the app finds its handler. */
export class FirebasePushMessaging implements PushMessaging {
  private readonly taps = new BufferedEmitter<PushPayload>();
  private readonly tokenChanges = new BufferedEmitter<void>();
  private readonly library = this.loadLibrary();
  private backgroundHandler?: (message: PushMessage) => Promise<void>;

  async getToken(): Promise<string | null> {
    const library = await this.library;
    return library ? library.getToken(library.getMessaging()) : null;
  }

  async deleteToken(): Promise<void> {
    const library = await this.library;
    await library?.deleteToken(library.getMessaging());
  }

  subscribeToTokenChanges(listener: () => void): () => void {
    return this.tokenChanges.subscribe(listener);
  }

  subscribeToTaps(listener: (payload: PushPayload) => void): () => void {
    void this.emitLaunchingTap();
    return this.taps.subscribe(listener);
  }

  setBackgroundHandler(handler: (message: PushMessage) => Promise<void>): void {
    this.backgroundHandler = handler;
  }

  private async loadLibrary(): Promise<typeof MessagingLibrary | null> {
    if (!(await isFirebaseConfigured())) {
      return null;
    }
    const library = await import('@react-native-firebase/messaging');
    const messaging = library.getMessaging();
    library.setBackgroundMessageHandler(messaging, message => this.handleMessage(message));
    library.onTokenRefresh(messaging, () => this.tokenChanges.emit());
    library.onNotificationOpenedApp(messaging, message => this.emitTap(message));
    return library;
  }

  private async handleMessage(message: MessagingLibrary.RemoteMessage): Promise<void> {
    const payload = pushPayloadSchema.safeParse(message.data).data;
    if (payload) {
      await this.backgroundHandler?.({ payload, isDisplayed: Boolean(message.notification) });
    }
  }

  /** The library returns the launching message only once. */
  private async emitLaunchingTap(): Promise<void> {
    const library = await this.library;
    this.emitTap(await library?.getInitialNotification(library.getMessaging()));
  }

  private emitTap(message: MessagingLibrary.RemoteMessage | null | undefined): void {
    const payload = pushPayloadSchema.safeParse(message?.data).data;
    if (payload) {
      this.taps.emit(payload);
    }
  }
}
