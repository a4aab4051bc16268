import { formatLocalUrl, MDNS_SERVICE_TYPE } from '@homestow/contract';
import Zeroconf from 'react-native-zeroconf';
import type { ServiceBrowser, ServiceBrowserListener } from '../../domain/adapters/service-browser';

export class ZeroconfServiceBrowser implements ServiceBrowser {
  startScan({ onServiceFound, onPermissionDenied }: ServiceBrowserListener): () => void {
    // Each instance has its own native scan, so concurrent scans do not stop each other.
    const zeroconf = new Zeroconf();
    zeroconf.on('resolved', ({ ipv4, ipv6, port }) => {
      const addresses = ipv4.length > 0 ? ipv4 : ipv6;
      addresses.forEach(address => onServiceFound(formatLocalUrl(address, port)));
    });
    zeroconf.scan({ type: MDNS_SERVICE_TYPE });
    if (onPermissionDenied) {
      zeroconf.checkLocalNetworkAccess({ type: MDNS_SERVICE_TYPE }).then(
        access => access === 'denied' && onPermissionDenied(),
        // A failed check leaves the permission unknown, and the scan continues.
        () => undefined,
      );
    }
    return () => {
      zeroconf.stop();
      zeroconf.removeDeviceListeners();
    };
  }
}
