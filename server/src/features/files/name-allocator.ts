import type { Database } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import type { FileItemRow } from './file-item.model';
import { appendCopyNumber, getNameKey } from './file-name';

const CANDIDATES_PER_QUERY = 100;

/** A null `parentId` is the owner's root directory. */
export type DirectoryLocation = Pick<FileItemRow, 'ownerId' | 'parentId'>;
export type NamedItem = Pick<FileItemRow, 'id' | 'name'>;

/** Assigns names that are unique in one directory, for the duration of one transaction. */
export class NameAllocator {
  /** The id of the item that has each name key; null if the key is known to be unused. */
  private readonly itemIds = new Map<string, string | null>();
  private readonly nextCopyNumbers = new Map<string, number>();

  constructor(
    private readonly database: Database,
    private readonly directory: DirectoryLocation,
    private readonly transaction: Transaction,
  ) {}

  /** Looks up the likely names of many items in one query, instead of one query for each. */
  async prefetchNames(items: NamedItem[]): Promise<void> {
    await this.loadNames(items.flatMap(({ name }) => [name, appendCopyNumber(name, 1)]));
  }

  /** Returns `name`, or the same with the lowest " (n)" that no other item has. */
  async allocateName({ id, name }: NamedItem): Promise<string> {
    if (this.itemIds.get(getNameKey(name)) === id) {
      return name;
    }
    for (let copyNumber = this.nextCopyNumbers.get(name) ?? 0; ; copyNumber++) {
      const candidateName = appendCopyNumber(name, copyNumber);
      const nameKey = getNameKey(candidateName);
      if (!this.itemIds.has(nameKey)) {
        const length = copyNumber === 0 ? 1 : CANDIDATES_PER_QUERY;
        await this.loadNames(
          Array.from({ length }, (_, index) => appendCopyNumber(name, copyNumber + index)),
        );
      }
      if ((this.itemIds.get(nameKey) ?? id) === id) {
        this.itemIds.set(nameKey, id);
        this.nextCopyNumbers.set(name, copyNumber + 1);
        return candidateName;
      }
    }
  }

  private async loadNames(names: string[]): Promise<void> {
    const { ownerId, parentId } = this.directory;
    const nameKeys = names.map(getNameKey).filter(nameKey => !this.itemIds.has(nameKey));
    const rows = await this.database.selectRows<Pick<FileItemRow, 'id' | 'nameKey'>>(
      `SELECT id, nameKey FROM file_items
       WHERE ownerId = $ownerId AND IFNULL(parentId, '') = $parentKey AND trashedAt IS NULL
       AND nameKey IN (SELECT value FROM json_each($nameKeys))`,
      { ownerId, parentKey: parentId ?? '', nameKeys },
      this.transaction,
    );
    nameKeys.forEach(nameKey => this.itemIds.set(nameKey, null));
    rows.forEach(row => this.itemIds.set(row.nameKey, row.id));
  }
}
