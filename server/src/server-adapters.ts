import { AcmeCertificateIssuer, type CertificateIssuer } from '@homestow/runtime';
import { DlnaClient } from './features/cast/dlna/dlna-client';
import type { MediaRendererClient } from './features/cast/media-renderer-client';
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
  certificateIssuer: CertificateIssuer;
  captchaTextSource: CaptchaTextSource;
  diskHealthReader: DiskHealthReader;
  diskSpaceReader: DiskSpaceReader;
  mediaRendererClient: MediaRendererClient;
  /** Defaults to the configured relay. */
  pushSender?: PushSender;
  serviceAdvertiser: ServiceAdvertiser;
}

export function createProductionAdapters(): ServerAdapters {
  return {
    certificateIssuer: new AcmeCertificateIssuer(),
    captchaTextSource: new RandomCaptchaTextSource(),
    diskHealthReader: new SmartctlDiskHealthReader(),
    diskSpaceReader: new StatfsDiskSpaceReader(),
    mediaRendererClient: new DlnaClient(),
    serviceAdvertiser: new MdnsAdvertiser(),
  };
}
