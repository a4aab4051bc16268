import { Router } from 'express';
import { isLocalRequest } from '../../http/listener';
import type { DeviceStatusService } from './device-status.service';

export function createDeviceStatusRouter(deviceStatusService: DeviceStatusService): Router {
  const router = Router();

  router.get('/device', async (request, response) => {
    response.json(
      await deviceStatusService.getDevice(isLocalRequest(request) ? 'local' : 'remote'),
    );
  });

  return router;
}
