import type { RemoteAccessStatus } from './remote-access';
import type { ReplicaStatus, VerificationStatus } from './durability';

export type DeviceHealth = 'ok' | 'warning' | 'failed';

/** Each cause of a health other than `ok`, with the health that it causes, most urgent first. */
export const HEALTH_PROBLEMS = {
  disk_failing: 'failed',
  disk_degraded: 'warning',
  files_corrupted: 'warning',
  low_space: 'warning',
  replica_outdated: 'warning',
} as const satisfies Record<string, DeviceHealth>;

export type HealthProblem = keyof typeof HEALTH_PROBLEMS;

/** The response of `GET /device`. */
export interface Device {
  /** The device code. */
  id: string;
  name: string;
  model: string;
  diskTotalBytes: number;
  diskUsedBytes: number;
  health: DeviceHealth;
  /** In the order of `HEALTH_PROBLEMS`. */
  healthProblems: HealthProblem[];
  /** False where SMART cannot be read. */
  isDiskMonitored: boolean;
  replica: ReplicaStatus;
  verification: VerificationStatus;
  /** The version of the server. */
  firmware: string;
  /** The programs that previews need and the drive lacks. */
  missingPrograms: string[];
  lastSeenAt: string;
  /** The listener that answered. Only the app can observe `offline`. */
  reachability: 'local' | 'remote' | 'offline';
  localUrls: string[];
  /** Null without a relay. It is set also while the relay is unreachable. */
  remoteUrl: string | null;
  remoteAccessStatus: RemoteAccessStatus;
}
