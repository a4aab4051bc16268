import fs from 'node:fs/promises';
import type { Logger } from '@homestow/runtime';
import type { Database } from '../../database/database';
import type { ReplicaDirectory } from './replica-directory';
import { deleteSnapshot, listSnapshots, runWithDatabase, type Snapshot } from './snapshot';

const MAX_SNAPSHOT_COUNT = 30;

/** Returns those of `fileItemIds` that have no row in `database`. */
export async function selectUnreferencedIds(
  database: Database,
  fileItemIds: string[],
): Promise<string[]> {
  const rows = await database.selectRows<{ value: string }>(
    `SELECT value FROM json_each($fileItemIds)
     WHERE NOT EXISTS (SELECT 1 FROM file_items WHERE file_items.id = value)`,
    { fileItemIds },
  );
  return rows.map(row => row.value);
}

async function findUnreferencedIds(
  replica: ReplicaDirectory,
  [newestSnapshot, ...olderSnapshots]: Snapshot[],
): Promise<string[]> {
  let candidateIds: string[] = [];
  if (newestSnapshot) {
    await runWithDatabase(newestSnapshot.filePath, async database => {
      for await (const storedIds of replica.iterateOriginalIds()) {
        candidateIds = candidateIds.concat(await selectUnreferencedIds(database, storedIds));
      }
    });
  }
  for (const { filePath } of olderSnapshots) {
    if (candidateIds.length > 0) {
      candidateIds = await runWithDatabase(filePath, database =>
        selectUnreferencedIds(database, candidateIds),
      );
    }
  }
  return candidateIds;
}

/** Deletes surplus snapshots, then the originals that no snapshot references. Counts the latter. */
export async function pruneReplica(replica: ReplicaDirectory, logger: Logger): Promise<number> {
  const snapshots = await listSnapshots(replica);
  for (const snapshot of snapshots.splice(MAX_SNAPSHOT_COUNT)) {
    await deleteSnapshot(snapshot);
  }
  const unreferencedIds = await findUnreferencedIds(replica, snapshots).catch((error: unknown) => {
    // An unreadable snapshot may reference any original. Pruning resumes once it has expired.
    logger.error({ error }, 'a snapshot is unreadable, so no original is pruned');
    return [];
  });
  for (const fileItemId of unreferencedIds) {
    await fs.rm(replica.getOriginalPath(fileItemId), { force: true });
  }
  return unreferencedIds.length;
}
