import { API_VERSION, MDNS_SERVICE_TYPE } from '@homestow/contract';
import ciao, { type Responder } from '@homebridge/ciao';

export interface Advertisement {
  deviceCode: string;
  port: number;
}

export interface ServiceAdvertiser {
  start(advertisement: Advertisement): Promise<void>;
  stop(): Promise<void>;
}

/** The app reads the name, model and free space from the identity route, so they are not in TXT. */
export class MdnsAdvertiser implements ServiceAdvertiser {
  private responder?: Responder;

  async start({ deviceCode, port }: Advertisement): Promise<void> {
    this.responder = ciao.getResponder();
    const service = this.responder.createService({
      name: `Homestow ${deviceCode.slice(0, 9)}`,
      type: MDNS_SERVICE_TYPE,
      port,
      txt: { deviceCode, apiVersion: API_VERSION },
    });
    await service.advertise();
  }

  async stop(): Promise<void> {
    await this.responder?.shutdown();
  }
}
