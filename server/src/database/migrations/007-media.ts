export const MEDIA_STATEMENTS = [
  // Each category is its own queue, so that videos do not delay the thumbnails of photos.
  'DROP INDEX file_items_pending_media',
  `CREATE INDEX file_items_pending_media
    ON file_items (category, sequence) WHERE mediaStatus = 'pending'`,

  // A null `retryAt` waits for the installation of ffmpeg.
  `CREATE TABLE media_retries (
    fileItemId TEXT PRIMARY KEY REFERENCES file_items (id) ON DELETE CASCADE,
    failureCount INTEGER NOT NULL,
    retryAt TEXT
  ) STRICT`,

  `CREATE TABLE transcode_jobs (
    sequence INTEGER PRIMARY KEY,
    fileItemId TEXT NOT NULL UNIQUE REFERENCES file_items (id) ON DELETE CASCADE,
    status TEXT NOT NULL,
    priority INTEGER NOT NULL,
    isRequired INTEGER NOT NULL DEFAULT 0,
    failureCount INTEGER NOT NULL DEFAULT 0,
    retryAt TEXT
  ) STRICT`,
  `CREATE INDEX transcode_jobs_pending
    ON transcode_jobs (priority DESC, sequence) WHERE status = 'pending'`,
];
