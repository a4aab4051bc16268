import type { DiskHealthReader } from './features/health/disk-health-reader';
import { SmartctlDiskHealthReader } from './features/health/smartctl-disk-health-reader';
import type { PushSender } from './features/notifications/push-sender';
import {
  RandomCaptchaTextSource,
  type CaptchaTextSource,
} from './features/sign-in/captcha-text-source';
import { MdnsAdvertiser, type ServiceAdvertiser } from './network/mdns-advertiser';
import { StatfsDiskSpaceReader, type DiskSpaceReader } from './storage/disk-space';

/** The server's interfaces to hardware and to other hosts. The entry point passes them in. */
export interface ServerAdapters {
  captchaTextSource: CaptchaTextSource;
  diskHealthReader: DiskHealthReader;
  diskSpaceReader: DiskSpaceReader;
  pushSender?: PushSender;
  serviceAdvertiser: ServiceAdvertiser;
}

export function createProductionAdapters(): ServerAdapters {
  return {
    captchaTextSource: new RandomCaptchaTextSource(),
    diskHealthReader: new SmartctlDiskHealthReader(),
    diskSpaceReader: new StatfsDiskSpaceReader(),
    serviceAdvertiser: new MdnsAdvertiser(),
  };
}
