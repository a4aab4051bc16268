import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import type { FileItemRow } from '../files/file-item.model';
import type { LinkItemRepository } from './link-item.repository';
import type { ShareLinkRow } from './share-link.model';

export interface LinkedFile {
  link: ShareLinkRow;
  file: FileItemRow;
}

/** Decides what the holder of a token may read. Every request under a link passes through it. */
export class LinkAccessService {
  constructor(
    private readonly context: ServerContext,
    private readonly itemRepository: LinkItemRepository,
  ) {}

  /** An unknown token gives the same error as one that has stopped working. */
  async getActiveLink(token: string): Promise<ShareLinkRow> {
    const link = await this.context.database.selectRow<ShareLinkRow>(
      `SELECT share_links.* FROM share_links JOIN users ON users.id = ownerId
       WHERE token = $token AND revokedAt IS NULL AND itemCount > 0 AND removedAt IS NULL`,
      { token: token.toLowerCase() },
    );
    if (!link) {
      throw new ApiError('link_unavailable', 'token is unknown or revoked, or has no files left');
    }
    return link;
  }

  async getLinkedFile(token: string, fileItemId: string): Promise<LinkedFile> {
    const link = await this.getActiveLink(token);
    const file = await this.itemRepository.findFile(link.id, fileItemId);
    if (!file) {
      throw new ApiError('not_found', `shareLinkId ${link.id} has no fileItemId ${fileItemId}`);
    }
    return { link, file };
  }

  /** A counter that cannot be written does not stop the page from opening. */
  async countView({ id }: ShareLinkRow): Promise<void> {
    const { database, logger } = this.context;
    const sql = 'UPDATE share_links SET viewCount = viewCount + 1 WHERE id = $id';
    try {
      await database.commitStatement(sql, { id });
    } catch (error) {
      logger.warn({ error, shareLinkId: id }, 'view was not counted');
    }
  }
}
