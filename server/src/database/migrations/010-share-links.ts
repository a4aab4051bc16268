import { DIRECTORY_TRASHED_EVENT, SELECT_DESCENDANT_FILE_IDS } from './004-trash';

export const SHARE_LINKS_STATEMENTS = [
  `CREATE TABLE share_links (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    ownerId TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    token TEXT NOT NULL UNIQUE,
    includeLocation INTEGER NOT NULL,
    itemCount INTEGER NOT NULL,
    viewCount INTEGER NOT NULL,
    revokedAt TEXT,
    createdAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX share_links_by_owner ON share_links (ownerId)',

  `CREATE TABLE share_link_items (
    shareLinkId TEXT NOT NULL REFERENCES share_links (id) ON DELETE CASCADE,
    itemIndex INTEGER NOT NULL,
    fileItemId TEXT NOT NULL REFERENCES file_items (id) ON DELETE CASCADE,
    PRIMARY KEY (shareLinkId, itemIndex)
  ) STRICT, WITHOUT ROWID`,
  'CREATE UNIQUE INDEX share_link_items_by_file ON share_link_items (fileItemId, shareLinkId)',

  // A share ends in the transaction that deletes the file. Restoring the file does not renew it.
  `CREATE TRIGGER share_link_items_remove_trashed AFTER UPDATE OF trashedAt ON file_items
  WHEN NEW.trashedAt IS NOT NULL BEGIN
    DELETE FROM share_link_items WHERE fileItemId = NEW.id;
  END`,
  `CREATE TRIGGER share_link_items_remove_descendants ${DIRECTORY_TRASHED_EVENT} BEGIN
    DELETE FROM share_link_items WHERE fileItemId IN (${SELECT_DESCENDANT_FILE_IDS});
  END`,
  `CREATE TRIGGER share_links_decrement_item_count AFTER DELETE ON share_link_items BEGIN
    UPDATE share_links SET itemCount = itemCount - 1 WHERE id = OLD.shareLinkId;
  END`,
];
