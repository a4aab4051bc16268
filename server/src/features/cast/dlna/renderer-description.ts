import { createHash } from 'node:crypto';
import { SECOND_MS } from '@homestow/contract';
import { z } from 'zod';
import type { MediaRenderer } from '../media-renderer-client';
import { isUrlOfHost } from './ssdp-search';
import { invokeAction, sendUpnpRequest } from './upnp-request';

const DESCRIPTION_TIMEOUT_MS = 4 * SECOND_MS;
const MAX_NAME_LENGTH = 100;

const serviceSchema = z.object({ serviceType: z.string(), controlURL: z.string() });

const deviceSchema = z.object({
  UDN: z.string(),
  friendlyName: z.string(),
  serviceList: z.object({ service: z.array(serviceSchema) }).catch({ service: [] }),
  deviceList: z.object({ device: z.array(z.unknown()) }).catch({ device: [] }),
});
type Device = z.output<typeof deviceSchema>;

const descriptionSchema = z.object({
  root: z.object({ URLBase: z.string().optional(), device: z.array(z.unknown()) }),
});

/** A renderer may be embedded in another device, such as an AV receiver. */
function listDevices(elements: unknown[]): Device[] {
  return elements
    .flatMap(element => deviceSchema.safeParse(element).data ?? [])
    .flatMap(device => [device, ...listDevices(device.deviceList.device)]);
}

async function parseDescription(xml: string): Promise<z.output<typeof descriptionSchema>> {
  const { XMLParser } = await import('fast-xml-parser');
  const parser = new XMLParser({
    removeNSPrefix: true,
    parseTagValue: false,
    htmlEntities: true,
    isArray: tagName => tagName === 'device' || tagName === 'service',
  });
  return descriptionSchema.parse(parser.parse(xml));
}

/** Speakers are renderers too. One that does not report its formats is assumed to show images. */
async function acceptsImages(controlUrl: string, signal: AbortSignal): Promise<boolean> {
  const response = await invokeAction(
    { controlUrl, serviceName: 'ConnectionManager', actionName: 'GetProtocolInfo' },
    signal,
  ).catch(() => undefined);
  return !response?.xml.includes(':audio/') || /:(image|video)\//.test(response.xml);
}

/** Returns undefined for a device that cannot show a photo. */
export async function describeRenderer(
  descriptionUrl: string,
  localAddress: string,
): Promise<MediaRenderer | undefined> {
  const signal = AbortSignal.timeout(DESCRIPTION_TIMEOUT_MS);
  const { hostname } = new URL(descriptionUrl);
  const { root } = await parseDescription((await sendUpnpRequest(descriptionUrl, { signal })).xml);

  function findControlUrl({ serviceList }: Device, serviceName: string): string | undefined {
    return serviceList.service
      .filter(service => service.serviceType.includes(`:service:${serviceName}:`))
      .map(service => new URL(service.controlURL, root.URLBase || descriptionUrl).href)
      .find(url => isUrlOfHost(url, hostname));
  }

  for (const device of listDevices(root.device)) {
    const controlUrl = findControlUrl(device, 'AVTransport');
    const managerUrl = findControlUrl(device, 'ConnectionManager');
    if (controlUrl && (!managerUrl || (await acceptsImages(managerUrl, signal)))) {
      // With the address in the id, a host that copies a TV's UDN does not receive its photos.
      const id = createHash('sha256').update(`${hostname} ${device.UDN}`).digest('base64url');
      const name = device.friendlyName.slice(0, MAX_NAME_LENGTH) || hostname;
      return { id, name, controlUrl, localAddress };
    }
  }
  return undefined;
}
