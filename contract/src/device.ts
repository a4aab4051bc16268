import { z } from 'zod';
import { passwordSchema, usernameSchema } from './accounts';
import { createNameSchema } from './common';
import { deviceCodeSchema } from './device-code';
import { isRemoteUrlOfDevice } from './remote-access';

export const MAX_DEVICE_NAME_LENGTH = 40;

export const identityQuerySchema = z.object({
  nonce: z
    .string()
    .regex(/^[\w+/=-]{1,128}$/, 'must have 1 to 128 hexadecimal or base64 characters')
    .optional(),
});

export interface DeviceIdentity {
  deviceCode: string;
  name: string;
  model: string;
  claimed: boolean;
  apiVersion: number;
  /** The raw Ed25519 public key in hexadecimal. */
  publicKey: string;
  /** Local listener only. */
  diskFreeBytes?: number;
  /** Local listener only: the signature of `formatIdentityMessage`, in hexadecimal. */
  signature?: string;
}

/**
 * `address` is the IP address on which the drive received the request. A host that forwards the
 * nonce to the real drive therefore obtains a signature for an address other than its own.
 */
export function formatIdentityMessage(nonce: string, address: string): string {
  return `homestow-identity-v1\n${nonce}\n${address}`;
}

export const claimDeviceSchema = z.object({
  deviceName: createNameSchema(MAX_DEVICE_NAME_LENGTH),
  username: usernameSchema,
  password: passwordSchema,
});
export type ClaimDeviceRequest = z.output<typeof claimDeviceSchema>;

/** The content of the drive's QR label. */
export interface DeviceLabel {
  deviceCode: string;
  /** The drive's public origin; null without a relay. */
  remoteUrl: string | null;
}

const DEVICE_LABEL_PATTERN = /^homestow:device:([\w-]+)(?::(https:\/\/[a-z\d.-]+(?::\d+)?))?$/i;

export function formatDeviceLabel({ deviceCode, remoteUrl }: DeviceLabel): string {
  return `homestow:device:${deviceCode}${remoteUrl ? `:${remoteUrl}` : ''}`;
}

/** Returns null when `text` is not a device label, or when its URL is that of another drive. */
export function parseDeviceLabel(text: string): DeviceLabel | null {
  const [, codeText, urlText] = DEVICE_LABEL_PATTERN.exec(text.trim()) ?? [];
  const deviceCode = deviceCodeSchema.safeParse(codeText).data;
  const remoteUrl = urlText?.toLowerCase() ?? null;
  if (!deviceCode || (remoteUrl && !isRemoteUrlOfDevice(remoteUrl, deviceCode))) {
    return null;
  }
  return { deviceCode, remoteUrl };
}
