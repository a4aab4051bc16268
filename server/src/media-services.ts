import { CastService } from './features/cast/cast.service';
import type { MediaRendererClient } from './features/cast/media-renderer-client';
import type { DeviceKey } from './features/device/device-key';
import type { FileAccessService } from './features/files/file-access.service';
import type { FileRepository } from './features/files/file.repository';
import { FileGrantService } from './features/playback/file-grant.service';
import { PlaybackService } from './features/playback/playback.service';
import { TranscodeService } from './features/playback/transcode.service';
import { DocumentPreviewService } from './features/previews/document-preview.service';
import { LocationService } from './features/previews/location.service';
import { MediaIndexService } from './features/previews/media-index.service';
import { ThumbnailService } from './features/previews/thumbnail.service';
import type { SessionService } from './features/sessions/session.service';
import type { MediaTools } from './media/media-tools';
import type { ServerContext } from './server-context';

interface MediaDependencies {
  deviceKey: DeviceKey;
  fileAccess: FileAccessService;
  fileRepository: FileRepository;
  mediaTools: MediaTools;
  rendererClient: MediaRendererClient;
  session: SessionService;
}

/** Constructs the services of previews, playback and casting. */
export class MediaServices {
  readonly thumbnail: ThumbnailService;
  readonly index: MediaIndexService;
  readonly location: LocationService;
  readonly documentPreview: DocumentPreviewService;
  readonly transcode: TranscodeService;
  readonly playback: PlaybackService;
  readonly cast: CastService;

  constructor(context: ServerContext, dependencies: MediaDependencies) {
    const { deviceKey, fileAccess, fileRepository, mediaTools, rendererClient, session } =
      dependencies;
    const fileGrant = new FileGrantService(session, fileAccess);
    this.thumbnail = new ThumbnailService(context, mediaTools);
    this.index = new MediaIndexService(context, this.thumbnail);
    this.location = new LocationService(context, fileRepository, mediaTools);
    this.documentPreview = new DocumentPreviewService(context, mediaTools);
    this.transcode = new TranscodeService(context, mediaTools.cache);
    this.playback = new PlaybackService(
      context.dataDirectory,
      deviceKey,
      fileGrant,
      this.transcode,
    );
    this.cast = new CastService(context.configuration, rendererClient, fileGrant, this.thumbnail);
  }

  start(): void {
    this.index.start();
    this.transcode.start();
  }
}
