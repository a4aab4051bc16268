import { claimDeviceSchema, identityQuerySchema, normalizeAddress } from '@homestow/contract';
import type { Router } from 'express';
import { ApiError } from '../../http/api-error';
import { isLocalRequest } from '../../http/listener';
import { limitRequestRate } from '../../http/rate-limit';
import { getClientModel } from '../sessions/authentication';
import type { DeviceService } from './device.service';

export function addPublicDeviceRoutes(router: Router, deviceService: DeviceService): void {
  router.get('/device/identity', limitRequestRate(600), async (request, response) => {
    const { nonce } = identityQuerySchema.parse(request.query);
    const { localAddress } = request.socket;
    const identity =
      isLocalRequest(request) && localAddress
        ? await deviceService.getLocalIdentity(normalizeAddress(localAddress), nonce)
        : await deviceService.getIdentity();
    response.json(identity);
  });

  router.post('/devices/claim', limitRequestRate(120), async (request, response) => {
    if (!isLocalRequest(request)) {
      throw new ApiError('forbidden', 'a device can be claimed only on the local listener');
    }
    const claim = claimDeviceSchema.parse(request.body);
    response.status(201).json(await deviceService.claimDevice(claim, getClientModel(request)));
  });
}
