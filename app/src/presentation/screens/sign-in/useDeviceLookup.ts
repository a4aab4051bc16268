import { deviceCodeSchema } from '@homestow/contract';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DiscoveredDevice } from '../../../infrastructure/services/discovery.service';
import { useServices } from '../../providers/AppContext';

/** Looks for the drive as soon as `deviceCodeText` is a complete device code. */
export function useDeviceLookup(deviceCodeText: string): UseQueryResult<DiscoveredDevice> {
  const { signIn } = useServices();
  const deviceCode = deviceCodeSchema.safeParse(deviceCodeText).data;
  return useQuery({
    queryKey: ['deviceLookup', deviceCode],
    queryFn: deviceCode ? () => signIn.findDevice(deviceCode) : skipToken,
  });
}
