import type { PushSender } from './features/notifications/push-sender';
import { MdnsAdvertiser, type ServiceAdvertiser } from './network/mdns-advertiser';
import { StatfsDiskSpaceReader, type DiskSpaceReader } from './storage/disk-space';

/** The server's interfaces to hardware and to other hosts. The entry point passes them in. */
export interface ServerAdapters {
  diskSpaceReader: DiskSpaceReader;
  pushSender?: PushSender;
  serviceAdvertiser: ServiceAdvertiser;
}

export function createProductionAdapters(): ServerAdapters {
  return {
    diskSpaceReader: new StatfsDiskSpaceReader(),
    serviceAdvertiser: new MdnsAdvertiser(),
  };
}
