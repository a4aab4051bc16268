type RowAlias = 'OLD' | 'NEW';

const EMPTY_DAY_COUNTS = JSON.stringify(Array.from({ length: 31 }, () => 0));
const UPDATE_EVENT = 'UPDATE OF category, takenAtLocal, trashedAt';

/** Returns a trigger that subtracts the OLD row from its month and day, or adds the NEW row. */
function createCountTrigger(name: string, event: string, row: RowAlias): string {
  const change = row === 'NEW' ? '+ 1' : '- 1';
  const month = `substr(${row}.takenAtLocal, 1, 7)`;
  const dayIndex = `(substr(${row}.takenAtLocal, 9, 2) - 1)`;
  const isMonthOfRow = `ownerId = ${row}.ownerId AND month = ${month}`;
  return `CREATE TRIGGER ${name} AFTER ${event} ON file_items
    WHEN ${row}.trashedAt IS NULL AND ${row}.category IN ('photo', 'video')
      AND ${row}.takenAtLocal IS NOT NULL
    BEGIN
      INSERT INTO photo_months (ownerId, month) VALUES (${row}.ownerId, ${month})
        ON CONFLICT DO NOTHING;
      UPDATE photo_months SET
        count = count ${change},
        dayCounts =
          json_set(dayCounts, '$[' || ${dayIndex} || ']', (dayCounts ->> ${dayIndex}) ${change})
        WHERE ${isMonthOfRow};
      DELETE FROM photo_months WHERE ${isMonthOfRow} AND count = 0;
    END`;
}

export const PHOTOS_STATEMENTS = [
  `CREATE INDEX file_items_by_capture_time ON file_items (ownerId, takenAtLocal, id)
    WHERE trashedAt IS NULL AND category IN ('photo', 'video')`,

  // Triggers keep these counts, so the month list reads one row per month at any library size.
  `CREATE TABLE photo_months (
    ownerId TEXT NOT NULL,
    month TEXT NOT NULL,
    count INTEGER NOT NULL DEFAULT 0,
    dayCounts TEXT NOT NULL DEFAULT '${EMPTY_DAY_COUNTS}',
    PRIMARY KEY (ownerId, month)
  ) STRICT, WITHOUT ROWID`,
  createCountTrigger('photo_months_add_inserted', 'INSERT', 'NEW'),
  createCountTrigger('photo_months_subtract_deleted', 'DELETE', 'OLD'),
  createCountTrigger('photo_months_add_updated', UPDATE_EVENT, 'NEW'),
  createCountTrigger('photo_months_subtract_updated', UPDATE_EVENT, 'OLD'),
];
