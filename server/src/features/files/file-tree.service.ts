import {
  MAX_DIRECTORY_DEPTH,
  type CreateDirectoryRequest,
  type FileAncestor,
  type FileDetails,
  type FileItem,
  type MoveFilesRequest,
  type UpdateFileRequest,
} from '@homestow/contract';
import type { Transaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import type { FileAccessService } from './file-access.service';
import { serializeFileItem } from './file-item.model';
import type { FileTreeRepository, TreeItem } from './file-tree.repository';
import type { FileRepository } from './file.repository';

function assertDepthAllowed(depth: number): void {
  if (depth > MAX_DIRECTORY_DEPTH) {
    throw new ApiError(
      'depth_limit_exceeded',
      `parentId: the result has ${depth} directory levels; the limit is ${MAX_DIRECTORY_DEPTH}`,
      { field: 'parentId' },
    );
  }
}

/** Creates directories, and renames and moves items. A move writes no row of a descendant. */
export class FileTreeService {
  constructor(
    private readonly context: ServerContext,
    private readonly fileRepository: FileRepository,
    private readonly treeRepository: FileTreeRepository,
    private readonly fileAccessService: FileAccessService,
  ) {}

  /** Only the owner learns where an item is. */
  async getFileDetails(userId: string, fileItemId: string): Promise<FileDetails> {
    if ((await this.fileRepository.findById(fileItemId))?.ownerId !== userId) {
      const sharedFile = await this.fileAccessService.getReadableFile(userId, fileItemId);
      return { ...serializeFileItem(sharedFile), parentId: null, ancestors: [] };
    }
    const row = await this.fileAccessService.getOwnedItem(userId, fileItemId);
    return { ...serializeFileItem(row), ancestors: await this.getPath(userId, row.parentId) };
  }

  async createDirectory(ownerId: string, request: CreateDirectoryRequest): Promise<FileItem> {
    const row = await this.changeTree(ownerId, async transaction => {
      const path = await this.getPath(ownerId, request.parentId, transaction);
      assertDepthAllowed(path.length + 1);
      return this.fileRepository.insertDirectory({ ownerId, ...request }, transaction);
    });
    return serializeFileItem(row);
  }

  async updateItem(
    ownerId: string,
    fileItemId: string,
    request: UpdateFileRequest,
  ): Promise<FileDetails> {
    await this.changeTree(ownerId, async transaction => {
      const row = await this.fileAccessService.getOwnedItem(ownerId, fileItemId, transaction);
      const { name = row.name, parentId = row.parentId } = request;
      await this.attachItems(ownerId, parentId, [{ ...row, name }], transaction);
    });
    return this.getFileDetails(ownerId, fileItemId);
  }

  moveItems(ownerId: string, { fileItemIds, parentId }: MoveFilesRequest): Promise<void> {
    return this.changeTree(ownerId, async transaction => {
      const items = await this.treeRepository.getItems(ownerId, fileItemIds, 'active', transaction);
      await this.attachItems(ownerId, parentId, items, transaction);
    });
  }

  private async attachItems(
    ownerId: string,
    parentId: string | null,
    items: TreeItem[],
    transaction: Transaction,
  ): Promise<void> {
    const path = await this.getPath(ownerId, parentId, transaction);
    const pathIds = new Set(path.map(directory => directory.id));
    const ancestor = items.find(item => pathIds.has(item.id));
    if (ancestor) {
      throw new ApiError('conflict', `parentId ${parentId} is inside fileItemId ${ancestor.id}`);
    }
    const levelCount = await this.treeRepository.countLevels(ownerId, items, transaction);
    assertDepthAllowed(path.length + levelCount);
    await this.treeRepository.attachItems({ ownerId, parentId }, items, transaction);
  }

  private async getPath(
    userId: string,
    parentId: string | null,
    transaction?: Transaction,
  ): Promise<FileAncestor[]> {
    await this.fileAccessService.assertOwnedDirectory(userId, parentId, transaction);
    const path = await this.treeRepository.findPath(parentId, transaction);
    if (!path) {
      throw new ApiError('not_found', `fileItemId ${parentId} does not exist`);
    }
    return path;
  }

  private async changeTree<Result>(
    userId: string,
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const result = await this.context.database.runTransaction(operation);
    await this.context.events.emit('filesChanged', { userId });
    return result;
  }
}
