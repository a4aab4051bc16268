export const FILES_STATEMENTS = [
  // `sequence` aliases the rowid, which VACUUM would otherwise renumber.
  `CREATE TABLE file_items (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    ownerId TEXT NOT NULL REFERENCES users (id),
    parentId TEXT,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    isFolder INTEGER NOT NULL,
    sizeBytes INTEGER NOT NULL,
    mimeType TEXT NOT NULL,
    category TEXT NOT NULL,
    contentHash TEXT,
    mediaStatus TEXT NOT NULL,
    width INTEGER,
    height INTEGER,
    durationSeconds REAL,
    hasLocation INTEGER,
    takenAt TEXT,
    takenAtLocal TEXT,
    modifiedAt TEXT NOT NULL,
    trashedAt TEXT,
    corruptedAt TEXT
  ) STRICT`,

  `CREATE UNIQUE INDEX file_items_unique_name
    ON file_items (ownerId, IFNULL(parentId, ''), nameKey) WHERE trashedAt IS NULL`,
  ...['sortKey', 'modifiedAt', 'sizeBytes'].flatMap(column => [
    `CREATE INDEX file_items_by_parent_${column}
      ON file_items (ownerId, parentId, isFolder, ${column}, id) WHERE trashedAt IS NULL`,
    `CREATE INDEX file_items_by_category_${column}
      ON file_items (ownerId, category, isFolder, ${column}, id) WHERE trashedAt IS NULL`,
  ]),
  // The last three columns let the hash check answer without reading a row.
  'CREATE INDEX file_items_by_hash ON file_items (ownerId, contentHash, trashedAt, corruptedAt, id)',
  'CREATE INDEX file_items_trashed ON file_items (ownerId, sizeBytes) WHERE trashedAt IS NOT NULL',
  `CREATE INDEX file_items_pending_media ON file_items (sequence) WHERE mediaStatus = 'pending'`,

  // Triggers keep users.usedBytes exact for every writer.
  `CREATE TRIGGER file_items_add_usage AFTER INSERT ON file_items BEGIN
    UPDATE users SET usedBytes = usedBytes + NEW.sizeBytes WHERE id = NEW.ownerId;
  END`,
  `CREATE TRIGGER file_items_subtract_usage AFTER DELETE ON file_items BEGIN
    UPDATE users SET usedBytes = usedBytes - OLD.sizeBytes WHERE id = OLD.ownerId;
  END`,

  `CREATE TABLE uploads (
    id TEXT PRIMARY KEY,
    ownerId TEXT NOT NULL REFERENCES users (id),
    parentId TEXT,
    name TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    contentHash TEXT NOT NULL,
    declaredMimeType TEXT,
    declaredTakenAt TEXT,
    skipDuplicate INTEGER NOT NULL,
    fileItemId TEXT,
    createdAt TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX uploads_unfinished
    ON uploads (ownerId, contentHash, sizeBytes) WHERE fileItemId IS NULL`,
];
