import type { Router } from 'express';
import { isLocalRequest } from '../../http/listener';
import type { DeviceStatusService } from './device-status.service';

export function addDeviceStatusRoutes(
  router: Router,
  deviceStatusService: DeviceStatusService,
): void {
  router.get('/device', async (request, response) => {
    response.json(
      await deviceStatusService.getDevice(isLocalRequest(request) ? 'local' : 'remote'),
    );
  });
}
