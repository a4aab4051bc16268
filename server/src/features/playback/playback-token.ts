import { createHmac, timingSafeEqual } from 'node:crypto';
import type { PlaybackQuality } from '@homestow/contract';
import type { DeviceKey } from '../device/device-key';
import type { FileGrant } from './file-grant.service';

/** Not a dot, because players take what follows one for the file's extension. */
const SEPARATOR = '~';

export interface PlaybackGrant extends FileGrant {
  quality: PlaybackQuality;
}

/** Signs grants instead of storing them, so that starting playback writes nothing to the disk. */
export class PlaybackTokenSigner {
  private readonly secret: string;

  constructor(deviceKey: DeviceKey) {
    // Ed25519 is deterministic, so the secret survives a restart. No route signs this prefix.
    this.secret = deviceKey.signMessage('homestow-playback-secret-v1');
  }

  createToken(grant: PlaybackGrant): string {
    const payload = Buffer.from(JSON.stringify(grant)).toString('base64url');
    return this.signPayload(payload);
  }

  /** Returns undefined unless this drive created `token`. */
  verifyToken(token: string): PlaybackGrant | undefined {
    const [payload = ''] = token.split(SEPARATOR);
    const actualBytes = Buffer.from(token);
    const expectedBytes = Buffer.from(this.signPayload(payload));
    const isAuthentic =
      actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
    return isAuthentic ? JSON.parse(Buffer.from(payload, 'base64url').toString()) : undefined;
  }

  private signPayload(payload: string): string {
    return (
      payload + SEPARATOR + createHmac('sha256', this.secret).update(payload).digest('base64url')
    );
  }
}
