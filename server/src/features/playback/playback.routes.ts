import { createPlaybackUrlSchema } from '@homestow/contract';
import type { Request, Router } from 'express';
import { isLocalRequest } from '../../http/listener';
import { limitRequestRate } from '../../http/rate-limit';
import { sendFile } from '../../http/send-file';
import type { PlaybackService } from './playback.service';

/** iOS's player reads a video in many small ranges. */
const PLAYBACK_REQUESTS_PER_MINUTE = 12_000;

export function addPublicPlaybackRoutes(router: Router, playbackService: PlaybackService): void {
  router.get(
    '/playback/:token',
    limitRequestRate(PLAYBACK_REQUESTS_PER_MINUTE),
    async (request: Request<{ token: string }>, response) => {
      await sendFile(response, await playbackService.getPlaybackFile(request.params.token));
    },
  );
}

export function addPlaybackRoutes(router: Router, playbackService: PlaybackService): void {
  router.post('/files/:id/playback-url', async (request, response) => {
    const { quality } = createPlaybackUrlSchema.parse(request.body ?? {});
    const playbackUrl = await playbackService.createPlaybackUrl(request.user, {
      fileItemId: request.params.id,
      quality,
      isRemote: !isLocalRequest(request),
    });
    response.json(playbackUrl);
  });
}
