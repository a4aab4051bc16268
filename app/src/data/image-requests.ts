import type { RemoteImageProps } from '../domain/adapters/remote-image';
import { createAuthorizationHeaders } from './api-client';
import type { ConnectionState } from './device-connection';

export type ImageRequest = Pick<RemoteImageProps, 'url' | 'headers'>;

/**
 * Returns the requests for the image at `path`, to be tried in order. The phone's image cache is
 * keyed by URL, so an image can be cached under any address of the drive.
 */
export function listImageRequests(
  { baseUrl, status, device }: ConnectionState,
  accessToken: string,
  path: string,
): ImageRequest[] {
  const listCacheRequests = (addresses: (string | null)[]): ImageRequest[] =>
    addresses.flatMap(address => (address ? { url: address + path, headers: null } : []));

  if (!baseUrl) {
    return listCacheRequests([...device.localUrls, device.remoteUrl]);
  }
  const request = { url: baseUrl + path, headers: createAuthorizationHeaders(accessToken) };
  return status === 'remote' ? [...listCacheRequests(device.localUrls), request] : [request];
}
