import { randomUUID } from 'node:crypto';
import { getNameColumns } from '../../src/features/files/file-name';

/** Inserts the rows of files named `scan <index>.txt`, without their originals. */
export async function insertFileRows(
  { context: { database } },
  fileCount,
  { ownerId, parentId = null, sizeBytes = 1 },
) {
  const rows = Array.from({ length: fileCount }, (_, index) => ({
    id: randomUUID(),
    ...getNameColumns(`scan ${index}.txt`),
  }));
  await database.runTransaction(transaction =>
    database.executeStatement(
      `INSERT INTO file_items (id, name, nameKey, searchKey, sortKey, ownerId, parentId, isFolder,
         sizeBytes, mimeType, category, mediaStatus, modifiedAt)
       SELECT value ->> 'id', value ->> 'name', value ->> 'nameKey', value ->> 'searchKey',
         value ->> 'sortKey', $ownerId, $parentId, 0, $sizeBytes, 'text/plain', 'document', 'none',
         $now
       FROM json_each($rows)`,
      { rows, ownerId, parentId, sizeBytes, now: new Date().toISOString() },
      transaction,
    ),
  );
}
