import type { MediaServices } from '../../media-services';
import type { MediaTools } from '../../media/media-tools';
import type { ServerContext } from '../../server-context';
import type { FileSelectionService } from '../files/file-selection.service';
import { LinkAccessService } from './link-access.service';
import { LinkArchiveService } from './link-archive.service';
import { LinkContentService } from './link-content.service';
import { LinkItemRepository } from './link-item.repository';
import { LinkPageService } from './link-page.service';
import { LocationRemover } from './location-remover';
import { ShareLinkService } from './share-link.service';

interface ShareLinkDependencies {
  fileSelection: FileSelectionService;
  media: MediaServices;
  mediaTools: MediaTools;
}

export class ShareLinkServices {
  readonly link: ShareLinkService;
  readonly access: LinkAccessService;
  readonly content: LinkContentService;
  readonly archive: LinkArchiveService;
  readonly page: LinkPageService;

  constructor(context: ServerContext, { fileSelection, media, mediaTools }: ShareLinkDependencies) {
    const itemRepository = new LinkItemRepository(context.database);
    const locationRemover = new LocationRemover(context, mediaTools, media.location);
    this.link = new ShareLinkService(
      context.database,
      itemRepository,
      fileSelection,
      media.transcode,
    );
    this.access = new LinkAccessService(context, itemRepository);
    this.content = new LinkContentService(context.dataDirectory, media, locationRemover);
    this.archive = new LinkArchiveService(itemRepository, this.access, this.content);
    this.page = new LinkPageService(itemRepository, media);
  }
}
