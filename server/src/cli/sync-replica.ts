import fs from 'node:fs/promises';
import { getConfiguredReplica } from '../features/replica/replica.service';
import { isOnSameFileSystem } from '../storage/file-system';
import { runWithServices } from './run-with-services';
import { Terminal } from './terminal';
import { printCorruptedFiles } from './verify-checksums';

export function syncReplica({ rollBack }: { rollBack?: boolean }): Promise<void> {
  return runWithServices(async (services, { configuration, database, dataDirectory }) => {
    const terminal = new Terminal();
    const { rootDirectory } = getConfiguredReplica(configuration);
    if (rollBack) {
      await fs.rm(dataDirectory.rollbackMarkerPath, { force: true });
    }
    if (await services.replica.initializeIfEmpty()) {
      terminal.printLine(`Initialized a new replica in ${rootDirectory}.`);
    }

    const { copiedCount, prunedCount, corruptedCount } = await services.replica.syncReplica(
      fileCount => terminal.showProgress(`Files copied: ${fileCount}`),
    );

    if (corruptedCount > 0) {
      await printCorruptedFiles(terminal, database);
    }
    terminal.printLine(
      `Snapshot stored. Originals copied: ${copiedCount}, pruned: ${prunedCount}, ` +
        `corrupted and not copied: ${corruptedCount}`,
    );
    if (await isOnSameFileSystem(rootDirectory, configuration.dataDirectory)) {
      terminal.printLine(
        `Warning: ${rootDirectory} is on the file system of the data directory, so it does not ` +
          "protect against a disk failure. Check that the replica's disk is mounted.",
      );
    }
  });
}
