import { SECOND_MS } from '@homestow/contract';
import { useEffect, useState } from 'react';
import type { DiscoveredDevice } from '../../../infrastructure/services/discovery.service';
import { useServices } from '../../providers/AppContext';

const EMPTY_RESULT_TIMEOUT_MS = 6 * SECOND_MS;

interface DeviceScan {
  devices: DiscoveredDevice[];
  isPermissionDenied: boolean;
  /** The scan continues after the timeout. */
  hasTimedOut: boolean;
}

/** Scans the LAN while the component is mounted. */
export function useDeviceScan(): DeviceScan {
  const { discovery } = useServices();
  const [devicesByCode, setDevicesByCode] = useState<Record<string, DiscoveredDevice>>({});
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), EMPTY_RESULT_TIMEOUT_MS);
    const stopScan = discovery.startScan(
      device => setDevicesByCode(devices => ({ ...devices, [device.identity.deviceCode]: device })),
      () => setIsPermissionDenied(true),
    );
    return () => {
      clearTimeout(timer);
      stopScan();
    };
  }, [discovery]);

  return { devices: Object.values(devicesByCode), isPermissionDenied, hasTimedOut };
}
