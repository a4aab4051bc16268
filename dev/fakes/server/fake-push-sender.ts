import type { PushPayload } from '@homestow/contract';
import type {
  PushResult,
  PushSender,
} from '../../../server/src/features/notifications/push-sender';

/** Records push messages and sends none. */
export class FakePushSender implements PushSender {
  readonly messages: { pushToken: string; payload: PushPayload }[] = [];
  /** The tokens of phones that have uninstalled the app. */
  unregisteredTokens: string[] = [];

  async sendPush(pushToken: string, payload: PushPayload): Promise<PushResult> {
    this.messages.push({ pushToken, payload });
    return this.unregisteredTokens.includes(pushToken) ? 'unregistered' : 'sent';
  }
}
