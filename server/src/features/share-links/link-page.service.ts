import { formatBytes, type DocumentPreview, type FileCategory } from '@homestow/contract';
import { ApiError } from '../../http/api-error';
import type { MediaServices } from '../../media-services';
import { hasThumbnail, isPreviewable } from '../../media/media-status';
import type { FileItemRow } from '../files/file-item.model';
import type { LinkedFile } from './link-access.service';
import type { LinkItemRepository } from './link-item.repository';
import { getLinkPath, type ShareLinkRow } from './share-link.model';

const FILES_PER_PAGE = 120;

/** All that a recipient learns about a file. */
interface FileView {
  id: string;
  name: string;
  category: FileCategory;
  sizeText: string;
  path: string;
  hasThumbnail: boolean;
}

type FileContent =
  | { kind: 'image' | 'audio' | 'preparing' | 'unsupported' }
  | { kind: 'video'; isTranscoded: boolean; isTranscoding: boolean }
  | { kind: 'document'; pages: DocumentPreview['pages'] };

export interface GalleryPage {
  template: 'gallery';
  title: string;
  previewImagePath: string | undefined;
  linkPath: string;
  tiles: FileView[];
  rows: FileView[];
  pageNumber: number;
  pageCount: number;
}

export interface FilePage {
  template: 'file';
  title: string;
  previewImagePath: string | undefined;
  file: FileView;
  content: FileContent;
  fileNumber: number;
  fileCount: number;
  galleryPath: string;
  previousPath: string | undefined;
  nextPath: string | undefined;
}

function createFileView(link: ShareLinkRow, file: FileItemRow): FileView {
  return {
    id: file.id,
    name: file.name,
    category: file.category,
    sizeText: formatBytes(file.sizeBytes),
    path: `${getLinkPath(link)}/files/${file.id}`,
    hasThumbnail: hasThumbnail(file),
  };
}

function isTile(file: FileView): boolean {
  return file.hasThumbnail && file.category !== 'music';
}

function findPreviewImagePath(files: FileView[]): string | undefined {
  const file = files.find(candidate => candidate.hasThumbnail);
  return file && `${file.path}/thumbnail?size=large`;
}

/** Builds the data of the pages that a recipient sees. The caller checks access. */
export class LinkPageService {
  constructor(
    private readonly itemRepository: LinkItemRepository,
    private readonly media: Pick<MediaServices, 'documentPreview' | 'transcode'>,
  ) {}

  /** A link of one file opens that file. A page number past the end gives the last page. */
  async getStartPage(
    link: ShareLinkRow,
    requestedPageNumber: number,
  ): Promise<GalleryPage | FilePage> {
    const pageCount = Math.ceil(link.itemCount / FILES_PER_PAGE);
    const pageNumber = Math.min(requestedPageNumber, pageCount);
    const offset = (pageNumber - 1) * FILES_PER_PAGE;
    const fileRows = await this.itemRepository.listFiles(link.id, offset, FILES_PER_PAGE);
    if (link.itemCount === 1 && fileRows[0]) {
      return this.getFilePage({ link, file: fileRows[0] });
    }
    const files = fileRows.map(file => createFileView(link, file));
    const hasOnlyPhotos = pageCount === 1 && files.every(file => file.category === 'photo');
    return {
      template: 'gallery',
      title: `${link.itemCount.toLocaleString('en')} ${hasOnlyPhotos ? 'photos' : 'files'} shared with you`,
      previewImagePath: findPreviewImagePath(files),
      linkPath: getLinkPath(link),
      tiles: files.filter(isTile),
      rows: files.filter(file => !isTile(file)),
      pageNumber,
      pageCount,
    };
  }

  async getFilePage({ link, file }: LinkedFile): Promise<FilePage> {
    const view = createFileView(link, file);
    const offset = await this.itemRepository.getFileOffset(link.id, file.id);
    const pageNumber = Math.floor(offset / FILES_PER_PAGE) + 1;
    return {
      template: 'file',
      title: file.name,
      previewImagePath: findPreviewImagePath([view]),
      file: view,
      content: await this.getContent(file, view),
      fileNumber: offset + 1,
      fileCount: link.itemCount,
      galleryPath: `${getLinkPath(link)}?page=${pageNumber}#${file.id}`,
      previousPath: offset > 0 ? await this.findFilePath(link, offset - 1) : undefined,
      nextPath: await this.findFilePath(link, offset + 1),
    };
  }

  private async findFilePath(link: ShareLinkRow, offset: number): Promise<string | undefined> {
    const [file] = await this.itemRepository.listFiles(link.id, offset, 1);
    return file && createFileView(link, file).path;
  }

  private async getContent(file: FileItemRow, view: FileView): Promise<FileContent> {
    if (!isPreviewable(file)) {
      return { kind: 'unsupported' };
    }
    switch (file.category) {
      case 'photo':
        return { kind: 'image' };
      case 'music':
        return { kind: 'audio' };
      case 'video': {
        await this.media.transcode.queueWatchedVideo(file);
        const status = await this.media.transcode.getStatus(file);
        return {
          kind: 'video',
          isTranscoded: status === 'ready',
          isTranscoding: status === 'pending',
        };
      }
      default:
        return this.getDocumentContent(file, view);
    }
  }

  private async getDocumentContent(file: FileItemRow, view: FileView): Promise<FileContent> {
    try {
      const preview = await this.media.documentPreview.pollPreview(file, `${view.path}/pages`);
      return preview ? { kind: 'document', pages: preview.pages } : { kind: 'preparing' };
    } catch (error) {
      if (error instanceof ApiError) {
        return { kind: 'unsupported' };
      }
      throw error;
    }
  }
}
