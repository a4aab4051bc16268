import type { Database } from '../database/database';
import { listCorruptedPaths } from '../features/files/originals';
import { runWithServices } from './run-with-services';
import { Terminal } from './terminal';

/** Prints each corrupted file as a failure, and returns their number. */
export async function printCorruptedFiles(terminal: Terminal, database: Database): Promise<number> {
  const corruptedPaths = await listCorruptedPaths(database);
  corruptedPaths.forEach(corruptedPath => terminal.printFailure(`Corrupted: ${corruptedPath}`));
  return corruptedPaths.length;
}

export function verifyChecksums(): Promise<void> {
  return runWithServices(async (services, { configuration, database }) => {
    const terminal = new Terminal();
    if (configuration.replicaDirectory && !(await services.replica.findConnectedReplica())) {
      terminal.printLine(`${configuration.replicaDirectory} holds no replica of this drive.`);
    }
    const totalCount = await database.selectNumber(
      'SELECT COUNT(*) FROM file_items WHERE isFolder = 0',
    );
    const counts = { intact: 0, repaired: 0, replicaRepaired: 0, corrupted: 0 };
    let verifiedCount = 0;
    await services.verification.verifyAllOriginals(outcome => {
      counts[outcome]++;
      terminal.showProgress(`${++verifiedCount} of ${totalCount} files`);
    });

    // The database decides, because a file that was purged during the pass also reads as missing.
    const corruptedCount = await printCorruptedFiles(terminal, database);
    terminal.printLine(
      `Verified: ${verifiedCount}, repaired on the drive: ${counts.repaired}, ` +
        `repaired in the replica: ${counts.replicaRepaired}, corrupted: ${corruptedCount}`,
    );
  });
}
