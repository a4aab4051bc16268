import { OperatorError } from '@homestow/runtime';
import { parseConfiguration } from '../configuration';
import type { Database } from '../database/database';
import { getConfiguredReplica } from '../features/replica/replica.service';
import { restoreReplica } from '../features/replica/restore-replica';
import { runWithDatabase } from '../features/replica/snapshot';
import { DataDirectory } from '../storage/data-directory';
import { StatfsDiskSpaceReader } from '../storage/disk-space';
import { Terminal } from './terminal';
import { printCorruptedFiles } from './verify-checksums';

function parseSerialNumber(text: string | undefined): number | undefined {
  if (text !== undefined && !/^\d+$/.test(text.trim())) {
    throw new OperatorError(`--snapshot ${text} is not the number that begins a snapshot's name.`);
  }
  return text === undefined ? undefined : Number(text);
}

/** A restore undoes every removal and revocation since the snapshot, so the operator must review. */
async function printActiveAccess(terminal: Terminal, database: Database): Promise<void> {
  const users = await database.selectRows<{ username: string; role: string }>(
    'SELECT username, role FROM users WHERE removedAt IS NULL ORDER BY createdAt',
  );
  terminal.printLine(`Users that are active again, with the snapshot's passwords: ${users.length}`);
  users.forEach(({ username, role }) => terminal.printLine(`  ${username} (${role})`));

  const links = await database.selectRows<Record<'id' | 'username' | 'createdAt', string>>(
    `SELECT share_links.id, username, share_links.createdAt
     FROM share_links JOIN users ON users.id = ownerId
     WHERE revokedAt IS NULL AND itemCount > 0 AND removedAt IS NULL ORDER BY username, sequence`,
  );
  terminal.printLine(`Links that are active again: ${links.length}`);
  // Without the tokens, which would open the users' files to any reader of this output.
  for (const { id, username, createdAt } of links) {
    terminal.printLine(`  ${id}, created by ${username} at ${createdAt}`);
  }
}

export async function restoreFromReplica(options: { snapshot?: string }): Promise<void> {
  const configuration = parseConfiguration(process.env);
  const dataDirectory = new DataDirectory(configuration.dataDirectory);
  const terminal = new Terminal();

  const { deviceCode, snapshot, corruptedSnapshots } = await restoreReplica({
    replica: getConfiguredReplica(configuration),
    dataDirectory,
    diskSpaceReader: new StatfsDiskSpaceReader(),
    serialNumber: parseSerialNumber(options.snapshot),
    onProgress: fileCount => terminal.showProgress(`Files processed: ${fileCount}`),
  });

  for (const { serialNumber, createdAt } of corruptedSnapshots) {
    terminal.printLine(`Skipped the corrupted snapshot ${serialNumber} of ${createdAt}.`);
  }
  terminal.printLine(
    `Restored device ${deviceCode} from snapshot ${snapshot.serialNumber} of ` +
      `${snapshot.createdAt}. All sessions are revoked.`,
  );
  await runWithDatabase(dataDirectory.databasePath, async database => {
    await printActiveAccess(terminal, database);
    await printCorruptedFiles(terminal, database);
  });
}
