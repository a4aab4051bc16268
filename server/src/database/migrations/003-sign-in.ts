/** Adds the size of a trigger's `row` to its usage category, or subtracts it. */
function createUsageUpdate(row: 'NEW' | 'OLD', sign: '+' | '-'): string {
  return `INSERT INTO category_usage (userId, category, usedBytes)
    VALUES (
      ${row}.ownerId,
      IIF(${row}.trashedAt IS NULL, ${row}.category, 'trash'),
      ${sign}${row}.sizeBytes
    )
    ON CONFLICT DO UPDATE SET usedBytes = usedBytes + excluded.usedBytes;`;
}

export const SIGN_IN_STATEMENTS = [
  'ALTER TABLE users ADD COLUMN hasInitialPassword INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE users ADD COLUMN removedAt TEXT',

  // `username` is no foreign key, because unknown usernames are locked like known ones.
  `CREATE TABLE sign_in_failures (
    username TEXT NOT NULL,
    failedAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX sign_in_failures_by_username ON sign_in_failures (username, failedAt)',

  `CREATE TABLE category_usage (
    userId TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    category TEXT NOT NULL,
    usedBytes INTEGER NOT NULL,
    PRIMARY KEY (userId, category)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER file_items_add_category_usage AFTER INSERT ON file_items BEGIN
    ${createUsageUpdate('NEW', '+')}
  END`,
  `CREATE TRIGGER file_items_subtract_category_usage AFTER DELETE ON file_items BEGIN
    ${createUsageUpdate('OLD', '-')}
  END`,
  `CREATE TRIGGER file_items_move_category_usage
    AFTER UPDATE OF category, trashedAt ON file_items BEGIN
    ${createUsageUpdate('OLD', '-')}
    ${createUsageUpdate('NEW', '+')}
  END`,
];
