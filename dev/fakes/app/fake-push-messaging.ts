import type { PushPayload } from '@homestow/contract';
import type { PushMessage, PushMessaging } from '../../../app/src/domain/adapters/push-messaging';
import { BufferedEmitter } from '../../../app/src/domain/buffered-emitter';

function generateToken(): string {
  return `fake-push-token-${Math.random().toString(36).slice(2)}`;
}

export class FakePushMessaging implements PushMessaging {
  /** Null simulates a build without Firebase's configuration files. */
  token: string | null = generateToken();
  hasInternetAccess = true;
  backgroundHandler?: (message: PushMessage) => Promise<void>;
  readonly taps = new BufferedEmitter<PushPayload>();
  private readonly tokenChanges = new BufferedEmitter<void>();

  rotateToken(): void {
    this.token &&= generateToken();
    this.tokenChanges.emit();
  }

  async getToken(): Promise<string | null> {
    this.assertInternetAccess();
    return this.token;
  }

  async deleteToken(): Promise<void> {
    this.assertInternetAccess();
    this.token &&= generateToken();
  }

  subscribeToTokenChanges(listener: () => void): () => void {
    return this.tokenChanges.subscribe(listener);
  }

  subscribeToTaps(listener: (payload: PushPayload) => void): () => void {
    return this.taps.subscribe(listener);
  }

  setBackgroundHandler(handler: (message: PushMessage) => Promise<void>): void {
    this.backgroundHandler = handler;
  }

  private assertInternetAccess(): void {
    if (!this.hasInternetAccess) {
      throw new Error('[messaging/unknown] SERVICE_NOT_AVAILABLE');
    }
  }
}
