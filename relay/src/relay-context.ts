import { MINUTE_MS } from '@homestow/contract';
import {
  CONTROL_HEARTBEAT_INTERVAL_MS,
  HANDSHAKE_TIMEOUT_MS,
  type Logger,
} from '@homestow/runtime';
import type { RelayConfiguration } from './configuration';

export const RELAY_LIMITS = {
  /** For each of a client's ClientHello, a drive's registration and its reverse connection. */
  handshakeTimeoutMs: HANDSHAKE_TIMEOUT_MS,
  heartbeatIntervalMs: CONTROL_HEARTBEAT_INTERVAL_MS,
  /** Longer than the drive's own timeout, so it ends only connections whose peer has vanished. */
  inactivityTimeoutMs: 3 * MINUTE_MS,
  maxConnectionsPerDevice: 512,
  /** One client address cannot take all connections of a drive. */
  maxConnectionsPerClient: 128,
};

export interface RelayContext {
  configuration: RelayConfiguration;
  limits: typeof RELAY_LIMITS;
  logger: Logger;
}
