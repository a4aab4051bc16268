import type { AddressInfo } from 'node:net';
import { HEALTH_PROBLEMS, type Device, type HealthProblem } from '@homestow/contract';
import serverPackage from '../../../package.json' with { type: 'json' };
import { getTimestamp } from '../../database/timestamp';
import { listMissingPrograms } from '../../media/programs';
import { listLocalUrls } from '../../network/local-addresses';
import type { DeviceService } from '../device/device.service';
import type { HealthService } from '../health/health.service';
import type { RemoteAccessService } from '../remote-access/remote-access.service';
import type { VerificationService } from '../integrity/verification.service';
import type { ReplicaService } from '../replica/replica.service';

function summarizeHealth(problems: HealthProblem[]): Pick<Device, 'health' | 'healthProblems'> {
  const problemsByUrgency = Object.keys(HEALTH_PROBLEMS) as HealthProblem[];
  const healthProblems = problemsByUrgency.filter(problem => problems.includes(problem));
  const [worstProblem] = healthProblems;
  return { health: worstProblem ? HEALTH_PROBLEMS[worstProblem] : 'ok', healthProblems };
}

/** Collects the status of the drive from the features that know its parts. */
export class DeviceStatusService {
  /** The bound address of the local listener; null until it listens. */
  listenAddress: AddressInfo | null = null;

  constructor(
    private readonly deviceService: DeviceService,
    private readonly healthService: HealthService,
    private readonly remoteAccessService: RemoteAccessService,
    private readonly replicaService: ReplicaService,
    private readonly verificationService: VerificationService,
  ) {}

  async getDevice(reachability: Device['reachability']): Promise<Device> {
    const { deviceCode, name, model } = await this.deviceService.getIdentity();
    const { healthProblems, ...diskStatus } = await this.healthService.getDiskStatus();
    const replica = await this.replicaService.getStatus();
    const verification = await this.verificationService.getStatus();
    if (verification.corruptedFileCount > 0) {
      healthProblems.push('files_corrupted');
    }
    // A replica is optional, but the owner relies on one that has worked before.
    if (replica.lastSyncedAt && replica.state !== 'ok') {
      healthProblems.push('replica_outdated');
    }
    return {
      id: deviceCode,
      name,
      model,
      ...diskStatus,
      ...summarizeHealth(healthProblems),
      replica,
      verification,
      firmware: serverPackage.version,
      missingPrograms: await listMissingPrograms(),
      lastSeenAt: getTimestamp(),
      reachability,
      localUrls: this.listenAddress ? listLocalUrls(this.listenAddress) : [],
      remoteUrl: this.remoteAccessService.getRemoteUrl(),
      remoteAccessStatus: this.remoteAccessService.getStatus(),
    };
  }
}
