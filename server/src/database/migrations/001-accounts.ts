export const ACCOUNTS_STATEMENTS = [
  `CREATE TABLE devices (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    claimedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE users (
    id TEXT PRIMARY KEY,
    deviceId TEXT NOT NULL REFERENCES devices (id),
    username TEXT NOT NULL UNIQUE,
    passwordHash TEXT NOT NULL,
    role TEXT NOT NULL,
    quotaBytes INTEGER,
    usedBytes INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    userId TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    clientModel TEXT,
    accessTokenHash TEXT NOT NULL UNIQUE,
    refreshTokenHash TEXT NOT NULL UNIQUE,
    refreshedAt TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX sessions_by_user ON sessions (userId)',
];
