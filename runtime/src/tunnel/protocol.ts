import {
  deviceCodeSchema,
  pushPayloadSchema,
  pushTokenSchema,
  SECOND_MS,
} from '@homestow/contract';
import type { RawData, WebSocket } from 'ws';
import { z } from 'zod';

// A drive calls these paths over HTTPS on the relay's own domain, with the relay's Bearer token.
export const CONTROL_PATH = '/control';
export const CONNECTION_PATH_PREFIX = '/connections/';
export const PUSH_PATH = '/push';

/** The `Upgrade` value of a reverse connection, which then carries one client's raw TLS stream. */
export const REVERSE_CONNECTION_PROTOCOL = 'homestow-tunnel';

export const HANDSHAKE_TIMEOUT_MS = 10 * SECOND_MS;
export const MAX_CONTROL_MESSAGE_BYTES = 1_024;

const connectionRequestSchema = z.object({
  type: z.literal('connection'),
  connectionId: z.uuid(),
  clientAddress: z.union([z.ipv4(), z.ipv6()]),
  isAcmeValidation: z.boolean(),
});
export type ConnectionRequest = z.output<typeof connectionRequestSchema>;

/** What the relay sends on the control socket, in this order. */
export const relayMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('challenge'), nonce: z.uuid() }),
  z.object({ type: z.literal('registered') }),
  connectionRequestSchema,
]);
export type RelayMessage = z.output<typeof relayMessageSchema>;

/** The drive's answer to the challenge, and its only message. */
export const registrationSchema = z.object({
  deviceCode: deviceCodeSchema,
  publicKey: z.hex().length(64),
  signature: z.hex().length(128),
});
export type Registration = z.output<typeof registrationSchema>;

export const pushRequestSchema = z.object({
  pushToken: pushTokenSchema,
  payload: pushPayloadSchema,
});
export type PushRequest = z.output<typeof pushRequestSchema>;

export const pushResponseSchema = z.object({ result: z.enum(['sent', 'unregistered']) });
export type PushResponse = z.output<typeof pushResponseSchema>;

/** `relayHost` is signed too, so one relay cannot use a drive to answer another's challenge. */
export function formatRegistrationMessage(nonce: string, relayHost: string): string {
  return `homestow-relay-registration-v1\n${nonce}\n${relayHost}`;
}

export function sendControlMessage(socket: WebSocket, message: RelayMessage | Registration): void {
  socket.send(JSON.stringify(message));
}

/** Returns null unless `data` is JSON that matches `schema`. */
export function parseControlMessage<Message>(
  schema: z.ZodType<Message>,
  data: RawData,
): Message | null {
  try {
    return schema.parse(JSON.parse(String(data)));
  } catch {
    return null;
  }
}
