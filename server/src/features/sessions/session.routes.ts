import { pageQuerySchema, refreshSessionSchema } from '@homestow/contract';
import type { Router } from 'express';
import { limitRequestRate } from '../../http/rate-limit';
import type { SessionService } from './session.service';

export function addPublicSessionRoutes(router: Router, sessionService: SessionService): void {
  router.post('/auth/refresh', limitRequestRate(120), async (request, response) => {
    const { refreshToken } = refreshSessionSchema.parse(request.body);
    response.json(await sessionService.refreshSession(refreshToken));
  });
}

export function addSessionRoutes(router: Router, sessionService: SessionService): void {
  router.post('/auth/sign-out', async (request, response) => {
    await sessionService.revokeSession(request.user.id, request.user.sessionId);
    response.sendStatus(204);
  });

  router.get('/me/sessions', async (request, response) => {
    const query = pageQuerySchema.parse(request.query);
    response.json(await sessionService.listSessions(request.user, query));
  });

  router.delete('/me/sessions/:id', async (request, response) => {
    await sessionService.revokeSession(request.user.id, request.params.id.toLowerCase());
    response.sendStatus(204);
  });
}
