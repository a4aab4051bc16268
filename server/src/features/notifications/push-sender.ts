import type { PushPayload } from '@homestow/contract';

/** `unregistered`: the push service no longer knows the token, so the drive deletes it. */
export type PushResult = 'sent' | 'unregistered';

/** Sends one message through the phone platform's push channel. Rejects when that fails. */
export interface PushSender {
  sendPush(pushToken: string, payload: PushPayload, signal: AbortSignal): Promise<PushResult>;
}
