import { formatRemoteUrl } from '@homestow/contract';
import type { Configuration } from '../../configuration';

/** Returns the drive's public origin, or null if no relay is configured. */
export function deriveRemoteUrl({ relay }: Configuration, deviceCode: string): string | null {
  return relay && formatRemoteUrl(deviceCode, relay.host);
}
