import type { ServerAdapters } from '../../../server/src/server-adapters';
import { FakeCaptchaTextSource } from './fake-captcha-text-source';
import { FakeCertificateIssuer } from './fake-certificate-issuer';
import { FakeDiskHealthReader } from './fake-disk-health-reader';
import { FakeDiskSpaceReader } from './fake-disk-space-reader';
import { FakeMediaRendererClient } from './fake-media-renderer-client';
import { FakePushSender } from './fake-push-sender';
import { FakeServiceAdvertiser } from './fake-service-advertiser';

export class FakeServerAdapters implements ServerAdapters {
  readonly captchaTextSource = new FakeCaptchaTextSource();
  readonly certificateIssuer = new FakeCertificateIssuer();
  readonly diskHealthReader = new FakeDiskHealthReader();
  readonly diskSpaceReader = new FakeDiskSpaceReader();
  readonly mediaRendererClient = new FakeMediaRendererClient();
  readonly pushSender = new FakePushSender();
  readonly serviceAdvertiser = new FakeServiceAdvertiser();
}
