export const NOTIFICATIONS_STATEMENTS = [
  // A notification is deleted with its post, its comment, its actor or the user's membership.
  `CREATE TABLE notifications (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    userId TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    type TEXT NOT NULL,
    refId TEXT NOT NULL,
    actorId TEXT REFERENCES users (id) ON DELETE CASCADE,
    circleId TEXT,
    postId TEXT REFERENCES posts (id) ON DELETE CASCADE,
    commentId TEXT REFERENCES comments (id) ON DELETE CASCADE,
    isRead INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    FOREIGN KEY (circleId, userId) REFERENCES circle_members (circleId, userId) ON DELETE CASCADE
  ) STRICT`,
  'CREATE INDEX notifications_by_user ON notifications (userId)',
  'CREATE INDEX notifications_unread ON notifications (userId, isRead) WHERE isRead = 0',
  'CREATE INDEX notifications_by_member ON notifications (circleId, userId, isRead, type)',
  'CREATE INDEX notifications_by_post ON notifications (postId)',
  'CREATE INDEX notifications_by_comment ON notifications (commentId)',

  `CREATE TABLE push_tokens (
    sessionId TEXT PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
    pushToken TEXT NOT NULL UNIQUE
  ) STRICT`,
];
