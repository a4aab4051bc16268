import { createShareLinkSchema, pageQuerySchema, updateShareLinkSchema } from '@homestow/contract';
import type { Router } from 'express';
import type { RemoteAccessService } from '../remote-access/remote-access.service';
import { getLinkOrigin } from './link-origin';
import type { ShareLinkService } from './share-link.service';

export function addShareLinkRoutes(
  router: Router,
  shareLinkService: ShareLinkService,
  remoteAccessService: RemoteAccessService,
): void {
  router.post('/share-links', async (request, response) => {
    const linkRequest = createShareLinkSchema.parse(request.body);
    const origin = getLinkOrigin(request, remoteAccessService);
    response
      .status(201)
      .json(await shareLinkService.createLink(request.user.id, linkRequest, origin));
  });

  router.get('/share-links', async (request, response) => {
    const query = pageQuerySchema.parse(request.query);
    const origin = getLinkOrigin(request, remoteAccessService);
    response.json(await shareLinkService.listLinks(request.user.id, query, origin));
  });

  router.patch('/share-links/:id', async (request, response) => {
    const { includeLocation } = updateShareLinkSchema.parse(request.body);
    await shareLinkService.setIncludeLocation(request.user.id, request.params.id, includeLocation);
    response.sendStatus(204);
  });

  router.delete('/share-links/:id', async (request, response) => {
    await shareLinkService.revokeLink(request.user.id, request.params.id);
    response.sendStatus(204);
  });
}
