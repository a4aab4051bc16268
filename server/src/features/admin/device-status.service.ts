import { HEALTH_PROBLEMS, type Device, type HealthProblem } from '@homestow/contract';
import serverPackage from '../../../package.json' with { type: 'json' };
import { getTimestamp } from '../../database/timestamp';
import { listMissingPrograms } from '../../media/programs';
import type { DeviceService } from '../device/device.service';
import type { HealthService } from '../health/health.service';

function summarizeHealth(problems: HealthProblem[]): Pick<Device, 'health' | 'healthProblems'> {
  const problemsByUrgency = Object.keys(HEALTH_PROBLEMS) as HealthProblem[];
  const healthProblems = problemsByUrgency.filter(problem => problems.includes(problem));
  const [worstProblem] = healthProblems;
  return { health: worstProblem ? HEALTH_PROBLEMS[worstProblem] : 'ok', healthProblems };
}

/** Collects the status of the drive from the features that know its parts. */
export class DeviceStatusService {
  constructor(
    private readonly deviceService: DeviceService,
    private readonly healthService: HealthService,
  ) {}

  async getDevice(reachability: Device['reachability']): Promise<Device> {
    const { deviceCode, name, model } = await this.deviceService.getIdentity();
    const { healthProblems, ...diskStatus } = await this.healthService.getDiskStatus();
    return {
      id: deviceCode,
      name,
      model,
      ...diskStatus,
      ...summarizeHealth(healthProblems),
      firmware: serverPackage.version,
      missingPrograms: await listMissingPrograms(),
      lastSeenAt: getTimestamp(),
      reachability,
    };
  }
}
