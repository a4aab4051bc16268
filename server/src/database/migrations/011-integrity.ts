export const INTEGRITY_STATEMENTS = [
  // Each of these two tables has exactly one row.
  `CREATE TABLE replica_state (
    replicaDirectory TEXT,
    syncedAt TEXT,
    failure TEXT
  ) STRICT`,
  'INSERT INTO replica_state DEFAULT VALUES',

  `CREATE TABLE verification_state (
    lastSequence INTEGER,
    startedAt TEXT,
    completedAt TEXT
  ) STRICT`,
  'INSERT INTO verification_state DEFAULT VALUES',

  `CREATE INDEX file_items_corrupted
    ON file_items (ownerId, id) WHERE corruptedAt IS NOT NULL`,

  'ALTER TABLE uploads ADD COLUMN isImport INTEGER NOT NULL DEFAULT 0',
];
