import path from 'node:path';
import { ApiError } from '../../http/api-error';
import type { FileResponse } from '../../http/send-file';
import type { MediaServices } from '../../media-services';
import type { DataDirectory } from '../../storage/data-directory';
import type { FileItemRow } from '../files/file-item.model';
import { getIntactOriginalPath } from '../files/intact-original';
import { TRANSCODED_MIME_TYPE } from '../playback/transcode.service';
import type { LinkedFile } from './link-access.service';
import type { LocationRemover } from './location-remover';

export type Download = Required<FileResponse>;

/** Selects the bytes that a link serves for a file. The caller checks access. */
export class LinkContentService {
  constructor(
    private readonly dataDirectory: DataDirectory,
    private readonly media: Pick<MediaServices, 'location' | 'thumbnail' | 'transcode'>,
    private readonly locationRemover: LocationRemover,
  ) {}

  /** Returns the original; else a copy without its location; else a rendition, which has none. */
  async getDownload({ link, file }: LinkedFile): Promise<Download> {
    const originalPath = await getIntactOriginalPath(this.dataDirectory, file);
    const filePath =
      !link.includeLocation && (await this.hasLocation(file))
        ? await this.locationRemover.ensureCopy(file, originalPath)
        : originalPath;
    return filePath
      ? { filePath, mimeType: file.mimeType, downloadName: file.name }
      : this.getRendition(file);
  }

  async getTranscodedVideo(file: FileItemRow): Promise<FileResponse> {
    const filePath = await this.media.transcode.findTranscodedPath(file);
    if (!filePath) {
      throw new ApiError('not_found', `fileItemId ${file.id} has no transcoded rendition`);
    }
    return { filePath, mimeType: TRANSCODED_MIME_TYPE };
  }

  private async hasLocation(file: FileItemRow): Promise<boolean> {
    const isCameraFile = file.category === 'photo' || file.category === 'video';
    return isCameraFile ? this.media.location.hasLocation(file) : file.hasLocation === 1;
  }

  private async getRendition(file: FileItemRow): Promise<Download> {
    const stem = path.parse(file.name).name;
    if (file.category === 'photo' && file.mediaStatus !== 'failed') {
      const filePath = await this.media.thumbnail.getImagePath(file, 'screen');
      return { filePath, mimeType: 'image/jpeg', downloadName: `${stem}.jpg` };
    }
    await this.media.transcode.queueRequiredVideo(file);
    const status = await this.media.transcode.getStatus(file);
    if (status === 'ready') {
      return { ...(await this.getTranscodedVideo(file)), downloadName: `${stem}.mp4` };
    }
    throw new ApiError(
      status === 'pending' ? 'rendering_interrupted' : 'forbidden',
      `fileItemId ${file.id} has no version without its location`,
    );
  }
}
