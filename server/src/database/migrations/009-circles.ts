import { DIRECTORY_TRASHED_EVENT, SELECT_DESCENDANT_FILE_IDS } from './004-trash';

const REMOVE_POST_ITEMS = `UPDATE post_items SET removedAt = strftime('%Y-%m-%dT%H:%M:%fZ', 'now')
  WHERE removedAt IS NULL`;

export const CIRCLES_STATEMENTS = [
  `CREATE TABLE circles (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    creatorId TEXT NOT NULL REFERENCES users (id),
    inviteCode TEXT NOT NULL UNIQUE,
    lastActivityAt TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT`,

  // `sequence` orders members, posts and comments, whatever happens to the drive's clock.
  `CREATE TABLE circle_members (
    sequence INTEGER PRIMARY KEY,
    circleId TEXT NOT NULL REFERENCES circles (id) ON DELETE CASCADE,
    userId TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    joinedAt TEXT NOT NULL,
    UNIQUE (circleId, userId)
  ) STRICT`,
  'CREATE INDEX circle_members_by_user ON circle_members (userId)',

  `CREATE TABLE posts (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    circleId TEXT NOT NULL REFERENCES circles (id) ON DELETE CASCADE,
    authorId TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    itemCount INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX posts_by_circle ON posts (circleId)',
  'CREATE INDEX posts_by_author ON posts (authorId, circleId)',

  // fileItemId is no foreign key: the row outlives its file, to show that it was removed.
  `CREATE TABLE post_items (
    postId TEXT NOT NULL REFERENCES posts (id) ON DELETE CASCADE,
    itemIndex INTEGER NOT NULL,
    fileItemId TEXT NOT NULL,
    removedAt TEXT,
    PRIMARY KEY (postId, itemIndex)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX post_items_by_file ON post_items (fileItemId) WHERE removedAt IS NULL',
  'CREATE INDEX post_items_removed ON post_items (removedAt) WHERE removedAt IS NOT NULL',

  `CREATE TABLE comments (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    postId TEXT NOT NULL REFERENCES posts (id) ON DELETE CASCADE,
    authorId TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX comments_by_post ON comments (postId)',

  // A share ends in the transaction that causes it. Restoring or rejoining does not renew it.
  `CREATE TRIGGER post_items_remove_trashed AFTER UPDATE OF trashedAt ON file_items
    WHEN NEW.trashedAt IS NOT NULL BEGIN
    ${REMOVE_POST_ITEMS} AND fileItemId = NEW.id;
  END`,
  `CREATE TRIGGER post_items_remove_descendants ${DIRECTORY_TRASHED_EVENT} BEGIN
    ${REMOVE_POST_ITEMS} AND fileItemId IN (${SELECT_DESCENDANT_FILE_IDS});
  END`,
  `CREATE TRIGGER post_items_remove_deleted AFTER DELETE ON file_items BEGIN
    ${REMOVE_POST_ITEMS} AND fileItemId = OLD.id;
  END`,
  `CREATE TRIGGER post_items_remove_departed AFTER DELETE ON circle_members BEGIN
    ${REMOVE_POST_ITEMS} AND postId IN (
      SELECT id FROM posts WHERE authorId = OLD.userId AND circleId = OLD.circleId
    );
  END`,
];
