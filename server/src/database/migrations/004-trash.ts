// Writes the tokens that features/files/search-query.ts looks up: every substring of 1, 2, 3 and 6
// characters, in hexadecimal, after a prefix for the owner and the kind of item.
const INDEX_NAME_STATEMENT = `
  INSERT OR REPLACE INTO file_name_index (rowid, tokens) VALUES (NEW.sequence, (
    WITH RECURSIVE positions (position) AS (
      SELECT 1 UNION ALL SELECT position + 1 FROM positions WHERE position < length(NEW.searchKey)
    )
    SELECT group_concat(
      substr(NEW.ownerId, 1, 8) || iif(NEW.isFolder, 'f', substr(NEW.category, 1, 1))
        || hex(substr(NEW.searchKey, position, value)),
      ' '
    )
    FROM json_each('[1, 2, 3, 6]') CROSS JOIN positions
    WHERE position + value - 1 <= length(NEW.searchKey)
  ))`;

const SEARCH_STATEMENTS = [
  `CREATE INDEX file_items_by_parent_category
    ON file_items (ownerId, parentId, category, isFolder, modifiedAt, id) WHERE trashedAt IS NULL`,
  `ALTER TABLE file_items ADD COLUMN searchKey TEXT NOT NULL DEFAULT ''`,
  `CREATE VIRTUAL TABLE file_name_index
    USING fts5 (tokens, content = '', contentless_delete = 1, detail = none, tokenize = ascii)`,
  `CREATE TRIGGER file_items_index_name AFTER INSERT ON file_items BEGIN
    ${INDEX_NAME_STATEMENT};
  END`,
  `CREATE TRIGGER file_items_reindex_name AFTER UPDATE OF searchKey, category ON file_items
    WHEN NEW.searchKey != OLD.searchKey OR NEW.category != OLD.category BEGIN
    ${INDEX_NAME_STATEMENT};
  END`,
  `CREATE TRIGGER file_items_unindex_name AFTER DELETE ON file_items BEGIN
    DELETE FROM file_name_index WHERE rowid = OLD.sequence;
  END`,
];

/** The event of a trigger that runs when the user deletes a directory, before any batch. */
export const DIRECTORY_TRASHED_EVENT = `AFTER UPDATE OF trashRootId ON file_items
  WHEN NEW.isFolder AND NEW.trashRootId = NEW.id`;

/** In such a trigger: the ids of the files that the batches will move to Trash. */
export const SELECT_DESCENDANT_FILE_IDS = `
  WITH RECURSIVE directories (id) AS (
    SELECT NEW.id
    UNION ALL
    SELECT child.id FROM directories CROSS JOIN file_items AS child
    WHERE ownerId = NEW.ownerId AND parentId = directories.id AND isFolder = 1 AND trashedAt IS NULL
  )
  SELECT child.id FROM directories CROSS JOIN file_items AS child
  WHERE ownerId = NEW.ownerId AND parentId = directories.id AND isFolder = 0 AND trashedAt IS NULL`;

export const TRASH_STATEMENTS = [
  'ALTER TABLE file_items ADD COLUMN trashRootId TEXT',
  `CREATE INDEX file_items_trash_roots
    ON file_items (ownerId, trashedAt, id) WHERE trashRootId = id`,
  `CREATE INDEX file_items_trashed_by_parent
    ON file_items (parentId, isFolder, trashRootId) WHERE trashRootId != id`,
  'CREATE INDEX file_items_by_trash_root ON file_items (trashRootId) WHERE trashRootId IS NOT NULL',

  // Directories whose children have yet to receive this Trash state.
  `CREATE TABLE pending_propagations (
    directoryId TEXT PRIMARY KEY,
    ownerId TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    trashRootId TEXT,
    trashedAt TEXT
  ) STRICT`,
  'CREATE INDEX pending_propagations_by_owner ON pending_propagations (ownerId)',
  `CREATE TRIGGER file_items_queue_propagation AFTER UPDATE OF trashRootId ON file_items
    WHEN NEW.isFolder AND NEW.trashRootId IS NOT OLD.trashRootId BEGIN
    INSERT OR REPLACE INTO pending_propagations
      VALUES (NEW.id, NEW.ownerId, NEW.trashRootId, NEW.trashedAt);
  END`,

  // Users whose Trash has yet to be purged of the items deleted up to `cutoff`.
  `CREATE TABLE pending_expirations (
    ownerId TEXT PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    cutoff TEXT NOT NULL
  ) STRICT`,

  // One row: the last check for expired items, and the last one that found a jump of the clock.
  `CREATE TABLE trash_clock (
    checkedAt TEXT,
    jumpedAt TEXT NOT NULL DEFAULT ''
  ) STRICT`,
  'INSERT INTO trash_clock DEFAULT VALUES',

  // Purged directories whose descendants still have rows.
  `CREATE TABLE pending_purges (
    trashRootId TEXT PRIMARY KEY,
    ownerId TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE
  ) STRICT`,
  `CREATE TRIGGER file_items_queue_purge AFTER DELETE ON file_items
    WHEN OLD.isFolder AND OLD.trashRootId = OLD.id BEGIN
    INSERT INTO pending_purges VALUES (OLD.id, OLD.ownerId);
  END`,

  // Files whose row is deleted and whose data is still on the disk.
  `CREATE TABLE pending_deletions (
    ownerId TEXT NOT NULL,
    fileItemId TEXT NOT NULL,
    PRIMARY KEY (ownerId, fileItemId)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER file_items_queue_deletion AFTER DELETE ON file_items WHEN NOT OLD.isFolder BEGIN
    INSERT INTO pending_deletions VALUES (OLD.ownerId, OLD.id);
  END`,

  ...SEARCH_STATEMENTS,
];
