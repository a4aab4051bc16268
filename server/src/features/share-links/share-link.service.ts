import { randomBytes, randomUUID } from 'node:crypto';
import {
  LISTED_ITEM_COUNT,
  MAX_FILES_PER_LINK,
  type CreateShareLinkRequest,
  type Page,
  type PageQuery,
  type ShareLink,
} from '@homestow/contract';
import type { Database } from '../../database/database';
import { createSequencePage, decodeSequenceCursor } from '../../database/sequence-page';
import { getTimestamp } from '../../database/timestamp';
import type { TableModel } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import { serializeFileItem } from '../files/file-item.model';
import type { FileSelectionService } from '../files/file-selection.service';
import type { TranscodeService } from '../playback/transcode.service';
import type { LinkItemRepository } from './link-item.repository';
import { defineShareLinkModel, getLinkPath, type ShareLinkRow } from './share-link.model';

const TOKEN_BYTES = 16;

/** The links of a signed-in user. `origin` is the scheme and host of the URLs in the result. */
export class ShareLinkService {
  private readonly shareLinkModel: TableModel<ShareLinkRow>;

  constructor(
    private readonly database: Database,
    private readonly itemRepository: LinkItemRepository,
    private readonly fileSelectionService: FileSelectionService,
    private readonly transcodeService: TranscodeService,
  ) {
    this.shareLinkModel = defineShareLinkModel(database.writeConnection);
  }

  async createLink(
    ownerId: string,
    request: CreateShareLinkRequest,
    origin: string,
  ): Promise<ShareLink> {
    const created = await this.database.runTransaction(async transaction => {
      const files = await this.fileSelectionService.expandSelection(
        ownerId,
        request.fileItemIds,
        MAX_FILES_PER_LINK,
        transaction,
      );
      const fileItemIds = files.map(file => file.id);
      const row: ShareLinkRow = {
        id: randomUUID(),
        ownerId,
        // Hexadecimal, because chat apps cut a trailing "-" or "_" off a URL.
        token: randomBytes(TOKEN_BYTES).toString('hex'),
        includeLocation: request.includeLocation ? 1 : 0,
        itemCount: files.length,
        viewCount: 0,
        revokedAt: null,
        createdAt: getTimestamp(),
      };
      await transaction.insertRow(this.shareLinkModel, row);
      await this.itemRepository.insertItems(row.id, fileItemIds, transaction);
      await this.transcodeService.queueSharedVideos(fileItemIds, transaction);
      return { row, fileItemIds };
    });
    return { ...(await this.serializeLink(created.row, origin)), fileItemIds: created.fileItemIds };
  }

  /** Lists the newest first. */
  async listLinks(ownerId: string, query: PageQuery, origin: string): Promise<Page<ShareLink>> {
    const endSequence = decodeSequenceCursor(query.cursor) ?? Number.MAX_SAFE_INTEGER;
    const rows = await this.database.selectRows<ShareLinkRow & { sequence: number }>(
      `SELECT * FROM share_links WHERE ownerId = $ownerId AND sequence < $endSequence
       ORDER BY sequence DESC LIMIT $rowCount`,
      { ownerId, endSequence, rowCount: query.limit + 1 },
    );
    const page = createSequencePage(rows, query.limit);
    return {
      ...page,
      items: await Promise.all(page.items.map(row => this.serializeLink(row, origin))),
    };
  }

  setIncludeLocation(
    ownerId: string,
    shareLinkId: string,
    includeLocation: boolean,
  ): Promise<void> {
    return this.updateOwnedLink(ownerId, shareLinkId, { includeLocation: includeLocation ? 1 : 0 });
  }

  revokeLink(ownerId: string, shareLinkId: string): Promise<void> {
    return this.updateOwnedLink(ownerId, shareLinkId, { revokedAt: getTimestamp() });
  }

  private updateOwnedLink(
    ownerId: string,
    shareLinkId: string,
    values: Partial<ShareLinkRow>,
  ): Promise<void> {
    return this.database.runTransaction(async transaction => {
      const row = await this.database.selectRow<{ id: string }>(
        'SELECT id FROM share_links WHERE id = $shareLinkId AND ownerId = $ownerId',
        { shareLinkId, ownerId },
        transaction,
      );
      if (!row) {
        throw new ApiError('not_found', `shareLinkId ${shareLinkId} does not exist`);
      }
      await transaction.updateRows(this.shareLinkModel, { id: row.id }, values);
    });
  }

  private async serializeLink(row: ShareLinkRow, origin: string): Promise<ShareLink> {
    const { id, ownerId, token, itemCount, viewCount, createdAt } = row;
    const files = await this.itemRepository.listFiles(id, 0, LISTED_ITEM_COUNT);
    return {
      id,
      ownerId,
      token,
      url: origin + getLinkPath(row),
      itemCount,
      fileItemIds: files.map(file => file.id),
      items: files.map(serializeFileItem),
      includeLocation: row.includeLocation === 1,
      revoked: row.revokedAt !== null,
      viewCount,
      createdAt,
    };
  }
}
