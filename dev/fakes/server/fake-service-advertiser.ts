import type { Advertisement, ServiceAdvertiser } from '../../../server/src/network/mdns-advertiser';

/** Records the advertisement and sends no multicast. */
export class FakeServiceAdvertiser implements ServiceAdvertiser {
  advertisement: Advertisement | null = null;

  async start(advertisement: Advertisement): Promise<void> {
    this.advertisement = advertisement;
  }

  async stop(): Promise<void> {
    this.advertisement = null;
  }
}
