import dgram from 'node:dgram';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

const MULTICAST_ADDRESS = '239.255.255.250';
const MULTICAST_PORT = 1900;
const MAX_RESPONSE_COUNT = 32;

/** The wait after each search. UDP is lossy, and a device may delay its response by MX seconds. */
const RESPONSE_WAITS_MS = [300, 300, 1400];

const SEARCH_MESSAGE = [
  'M-SEARCH * HTTP/1.1',
  `HOST: ${MULTICAST_ADDRESS}:${MULTICAST_PORT}`,
  'MAN: "ssdp:discover"',
  'MX: 1',
  'ST: urn:schemas-upnp-org:device:MediaRenderer:1',
  '\r\n',
].join('\r\n');

/** A device may direct the drive only to itself, never to another host on the network. */
export function isUrlOfHost(url: string, hostAddress: string): boolean {
  const parsedUrl = URL.canParse(url) ? new URL(url) : undefined;
  return parsedUrl?.protocol === 'http:' && parsedUrl.hostname === hostAddress;
}

/** Returns the description URLs of the renderers that answer on the network of `localAddress`. */
export async function searchRenderers(localAddress: string): Promise<string[]> {
  const descriptionUrls = new Set<string>();
  const socket = dgram.createSocket('udp4', (message, sender) => {
    const url = /^location:[ \t]*(\S+)/im.exec(message.toString())?.[1] ?? '';
    if (isUrlOfHost(url, sender.address) && descriptionUrls.size < MAX_RESPONSE_COUNT) {
      descriptionUrls.add(url);
    }
  });
  // An interface that cannot send multicast, such as a VPN's, has no renderers.
  socket.on('error', () => undefined);
  try {
    await once(socket.bind(0, localAddress), 'listening');
    socket.setMulticastInterface(localAddress);
    for (const waitMs of RESPONSE_WAITS_MS) {
      socket.send(SEARCH_MESSAGE, MULTICAST_PORT, MULTICAST_ADDRESS);
      await delay(waitMs);
    }
    return [...descriptionUrls];
  } finally {
    socket.close();
  }
}
