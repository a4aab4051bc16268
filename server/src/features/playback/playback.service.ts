import { HOUR_MS, type PlaybackQuality, type PlaybackUrl } from '@homestow/contract';
import { ApiError } from '../../http/api-error';
import type { FileResponse } from '../../http/send-file';
import type { DataDirectory } from '../../storage/data-directory';
import type { DeviceKey } from '../device/device-key';
import { getIntactOriginalPath } from '../files/intact-original';
import type { AuthenticatedUser } from '../sessions/session.service';
import type { FileGrantService } from './file-grant.service';
import { PlaybackTokenSigner } from './playback-token';
import { TRANSCODED_MIME_TYPE, type TranscodeService } from './transcode.service';

const PLAYBACK_URL_LIFETIME_MS = 12 * HOUR_MS;

interface PlaybackRequest {
  fileItemId: string;
  quality: PlaybackQuality;
  isRemote: boolean;
}

export class PlaybackService {
  private readonly tokenSigner: PlaybackTokenSigner;

  constructor(
    private readonly dataDirectory: DataDirectory,
    deviceKey: DeviceKey,
    private readonly fileGrantService: FileGrantService,
    private readonly transcodeService: TranscodeService,
  ) {
    this.tokenSigner = new PlaybackTokenSigner(deviceKey);
  }

  /** A URL keeps its quality: a player's range requests must all read the same bytes. */
  async createPlaybackUrl(user: AuthenticatedUser, request: PlaybackRequest): Promise<PlaybackUrl> {
    const { grant, file } = await this.fileGrantService.createGrant(
      user,
      request.fileItemId,
      PLAYBACK_URL_LIFETIME_MS,
    );
    if (request.quality === 'transcoded' || request.isRemote) {
      await this.transcodeService.queueWatchedVideo(file);
    }
    const transcodeStatus = await this.transcodeService.getStatus(file);
    const quality = transcodeStatus === 'ready' ? request.quality : 'original';
    const token = this.tokenSigner.createToken({ ...grant, quality });
    return { url: `/playback/${token}`, quality, transcodeStatus, expiresAt: grant.expiresAt };
  }

  async getPlaybackFile(token: string): Promise<FileResponse> {
    const grant = this.tokenSigner.verifyToken(token);
    const file = await this.fileGrantService.getGrantedFile(grant);
    if (grant?.quality === 'original') {
      const filePath = await getIntactOriginalPath(this.dataDirectory, file);
      return { filePath, mimeType: file.mimeType, downloadName: file.name };
    }
    const filePath = await this.transcodeService.findTranscodedPath(file);
    if (!filePath) {
      throw new ApiError('not_found', `the rendition of fileItemId ${file.id} was evicted`);
    }
    return { filePath, mimeType: TRANSCODED_MIME_TYPE };
  }
}
