import type { ServerAdapters } from '../../../server/src/server-adapters';
import { FakeDiskSpaceReader } from './fake-disk-space-reader';
import { FakePushSender } from './fake-push-sender';
import { FakeServiceAdvertiser } from './fake-service-advertiser';

export class FakeServerAdapters implements ServerAdapters {
  readonly diskSpaceReader = new FakeDiskSpaceReader();
  readonly pushSender = new FakePushSender();
  readonly serviceAdvertiser = new FakeServiceAdvertiser();
}
