import fs from 'node:fs/promises';
import { isIPv4 } from 'node:net';
import { API_VERSION, MDNS_SERVICE_TYPE } from '@homestow/contract';
import ciao, { type Responder } from '@homebridge/ciao';
import { isWildcardAddress } from './local-addresses';

// Importing ciao installs source-map-support's stack formatter in the whole process. Sequelize
// formats a stack trace for every query, so this restores Node's much faster formatter.
Reflect.deleteProperty(Error, 'prepareStackTrace');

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

/**
 * On Linux, ciao's own detection misses an interface that `ip link` prints as `eth0@if2`: a VLAN or
 * a container's. Unlike os.networkInterfaces(), /proc also lists one whose cable is plugged in later.
 */
async function listInterfaceNames(): Promise<string[] | undefined> {
  if (process.platform !== 'linux') {
    return undefined;
  }
  const statistics = await fs.readFile('/proc/net/dev', 'utf8');
  return statistics.match(/\S+(?=:)/g) ?? undefined;
}

/** The app reads the name, model and free space from the identity route, so they are not in TXT. */
export class MdnsAdvertiser implements ServiceAdvertiser {
  private responder?: Responder;

  async start({ deviceCode, host, port }: Advertisement): Promise<void> {
    this.responder = ciao.getResponder({ interface: await listInterfaceNames() });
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
