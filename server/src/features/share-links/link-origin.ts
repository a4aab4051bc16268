import type { Request } from 'express';
import type { RemoteAccessService } from '../remote-access/remote-access.service';

/** Without a relay this is the address that the client used; the local listener has checked it. */
export function getLinkOrigin(request: Request, remoteAccessService: RemoteAccessService): string {
  return remoteAccessService.getRemoteUrl() ?? `http://${request.host}`;
}
