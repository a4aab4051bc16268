import type { PushPayload } from '@homestow/contract';
import { PUSH_PATH, pushResponseSchema, type PushRequest } from '@homestow/runtime';
import type { RelaySettings } from '../../configuration';
import type { PushResult, PushSender } from './push-sender';

/** Passes each message to the relay, which holds the FCM credentials and retries. */
export class RelayPushSender implements PushSender {
  constructor(private readonly relay: RelaySettings) {}

  async sendPush(
    pushToken: string,
    payload: PushPayload,
    signal: AbortSignal,
  ): Promise<PushResult> {
    const response = await fetch(`https://${this.relay.host}${PUSH_PATH}`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${this.relay.token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ pushToken, payload } satisfies PushRequest),
      redirect: 'error',
      signal,
    });
    const body: unknown = await response.json();
    if (!response.ok) {
      // The log keeps an error's code and drops its message.
      throw Object.assign(new Error(`the relay answered with status ${response.status}`), {
        code: `RELAY_STATUS_${response.status}`,
      });
    }
    return pushResponseSchema.parse(body).result;
  }
}
