import { isIPv4 } from 'node:net';
import { API_VERSION, MDNS_SERVICE_TYPE } from '@homestow/contract';
import ciao, { type Responder } from '@homebridge/ciao';
import { isWildcardAddress } from './local-addresses';

export interface Advertisement {
  deviceCode: string;
  /** The address that the listener is bound to. */
  host: string;
  port: number;
}

export interface ServiceAdvertiser {
  start(advertisement: Advertisement): Promise<void>;
  stop(): Promise<void>;
}

/** The app reads the name, model and free space from the identity route, so they are not in TXT. */
export class MdnsAdvertiser implements ServiceAdvertiser {
  private responder?: Responder;

  async start({ deviceCode, host, port }: Advertisement): Promise<void> {
    this.responder = ciao.getResponder();
    const service = this.responder.createService({
      name: `Homestow ${deviceCode.slice(0, 9)}`,
      type: MDNS_SERVICE_TYPE,
      port,
      // Only addresses on which the listener accepts connections are advertised.
      restrictedAddresses: isWildcardAddress(host) ? undefined : [host],
      disabledIpv6: isIPv4(host),
      txt: { deviceCode, apiVersion: API_VERSION },
    });
    await service.advertise();
  }

  async stop(): Promise<void> {
    await this.responder?.shutdown();
  }
}
