export const BACKUP_STATEMENTS = [
  // A tombstone outlives its file, so that backup does not upload deleted content again.
  `CREATE TABLE backup_tombstones (
    ownerId TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    contentHash TEXT NOT NULL,
    PRIMARY KEY (ownerId, contentHash)
  ) STRICT, WITHOUT ROWID`,

  // Deleting a corrupted file must not suppress the upload of the phone's intact copy.
  `CREATE TRIGGER file_items_add_tombstone AFTER UPDATE OF trashedAt ON file_items
  WHEN NEW.trashedAt IS NOT NULL AND NEW.contentHash IS NOT NULL AND NEW.corruptedAt IS NULL BEGIN
    INSERT INTO backup_tombstones (ownerId, contentHash) VALUES (NEW.ownerId, NEW.contentHash)
    ON CONFLICT DO NOTHING;
  END`,
  `CREATE TRIGGER file_items_delete_tombstone AFTER UPDATE OF trashedAt ON file_items
    WHEN NEW.trashedAt IS NOT NULL AND NEW.corruptedAt IS NOT NULL BEGIN
    DELETE FROM backup_tombstones WHERE ownerId = NEW.ownerId AND contentHash = NEW.contentHash;
  END`,
];
