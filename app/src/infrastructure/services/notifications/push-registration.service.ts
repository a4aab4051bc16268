import type { ApiClient } from '../../../data/api-client';
import type { PushMessaging } from '../../../domain/adapters/push-messaging';

/** Keeps the drive informed of this phone's push token. */
export class PushRegistrationService {
  private registeredToken: string | null = null;
  private unsubscribeFromToken?: () => void;

  constructor(
    private readonly pushMessaging: PushMessaging,
    private readonly apiClient: ApiClient,
  ) {}

  start(): void {
    this.unsubscribeFromToken = this.pushMessaging.subscribeToTokenChanges(() =>
      this.registerToken(),
    );
  }

  stop(): void {
    this.unsubscribeFromToken?.();
  }

  /** It never rejects: the next connection of the event socket tries again. */
  async registerToken(): Promise<void> {
    await this.sendChangedToken().catch(() => undefined);
  }

  /** Stops push after a sign-out that the drive did not receive. It needs the internet. */
  invalidateToken(): void {
    this.pushMessaging.deleteToken().catch(() => undefined);
  }

  private async sendChangedToken(): Promise<void> {
    const pushToken = await this.pushMessaging.getToken();
    if (pushToken && pushToken !== this.registeredToken) {
      await this.apiClient.put('/me/push-token', { pushToken });
      this.registeredToken = pushToken;
    }
  }
}
