import { isIPv4 } from 'node:net';
import { SECOND_MS } from '@homestow/contract';
import { ApiError } from '../../../http/api-error';
import { isLoopbackAddress, listLocalAddresses } from '../../../network/local-addresses';
import type { MediaRenderer, MediaRendererClient } from '../media-renderer-client';
import { formatImageMetadata } from './image-metadata';
import { describeRenderer } from './renderer-description';
import { searchRenderers } from './ssdp-search';
import { invokeAction, type UpnpResponse } from './upnp-request';

/** For all commands of one photo, and below the app's timeout for a call. */
const SHOW_TIMEOUT_MS = 6 * SECOND_MS;

async function listFulfilledValues<Value>(promises: Promise<Value>[]): Promise<Value[]> {
  const results = await Promise.allSettled(promises);
  return results.flatMap(result => (result.status === 'fulfilled' ? [result.value] : []));
}

/** A device with a broken description must not hide the others. */
async function discoverOnNetwork(localAddress: string): Promise<MediaRenderer[]> {
  const urls = await searchRenderers(localAddress);
  const renderers = await listFulfilledValues(urls.map(url => describeRenderer(url, localAddress)));
  return renderers.filter(renderer => renderer !== undefined);
}

/** Returns the response that decides whether the renderer shows the image. */
async function playImage(controlUrl: string, imageUrl: string): Promise<UpnpResponse> {
  const signal = AbortSignal.timeout(SHOW_TIMEOUT_MS);
  const sendCommand = (actionName: string, values = {}): Promise<UpnpResponse> => {
    const parameters = { InstanceID: '0', ...values };
    return invokeAction({ controlUrl, serviceName: 'AVTransport', actionName, parameters }, signal);
  };
  const source = { CurrentURI: imageUrl, CurrentURIMetaData: formatImageMetadata(imageUrl) };

  let sourceResponse = await sendCommand('SetAVTransportURI', source);
  if (!sourceResponse.isSuccess) {
    // Some TVs accept a URL only while stopped. Always stopping would blank the screen on a swipe.
    await sendCommand('Stop');
    sourceResponse = await sendCommand('SetAVTransportURI', source);
  }
  if (!sourceResponse.isSuccess) {
    return sourceResponse;
  }

  const playResponse = await sendCommand('Play', { Speed: '1' });
  if (playResponse.isSuccess) {
    return playResponse;
  }
  // A TV that starts by itself on a new URL rejects Play.
  const stateResponse = await sendCommand('GetTransportInfo');
  return /PLAYING|TRANSITIONING/.test(stateResponse.xml) ? stateResponse : playResponse;
}

export class DlnaClient implements MediaRendererClient {
  /** A server that is bound to loopback sends no multicast, and finds nothing. */
  async discoverRenderers(listenerAddress: string): Promise<MediaRenderer[]> {
    const localAddresses = listLocalAddresses(listenerAddress).filter(
      address => isIPv4(address) && !isLoopbackAddress(address),
    );
    const renderers = (await listFulfilledValues(localAddresses.map(discoverOnNetwork))).flat();
    return [...new Map(renderers.map(renderer => [renderer.id, renderer])).values()];
  }

  async showImage({ id, controlUrl }: MediaRenderer, imageUrl: string): Promise<void> {
    const response = await playImage(controlUrl, imageUrl).catch(() => {
      throw new ApiError('cast_target_unreachable', `targetId ${id} did not respond`);
    });
    if (!response.isSuccess) {
      const errorCode = /errorCode>\s*(\d+)/.exec(response.xml)?.[1] ?? 'unknown';
      throw new ApiError('cast_rejected', `targetId ${id} returned the UPnP error ${errorCode}`);
    }
  }
}
