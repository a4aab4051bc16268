import { exitWithError } from '@homestow/runtime';
import { Command } from 'commander';
import { parseConfiguration } from '../configuration';
import { exportFiles, importFiles } from './archive-commands';
import { printLabel } from './print-label';
import { resetPassword } from './reset-password';
import { restoreFromReplica } from './restore-replica';
import { convertToOperatorError } from './run-with-services';
import { syncReplica } from './sync-replica';
import { verifyChecksums } from './verify-checksums';

const program = new Command('npm run cli --').description(
  'Administers the drive whose data is in HOMESTOW_DATA_DIRECTORY.',
);

program
  .command('print-label')
  .description("print the drive's device code, addresses and QR label")
  .action(() => printLabel(parseConfiguration(process.env)));

program
  .command('reset-password <username>')
  .description('give a user a temporary password, unlock them and sign out their phones')
  .action(resetPassword);

program
  .command('verify-checksums')
  .description('hash every original, and repair corrupted ones from the replica')
  .action(verifyChecksums);

program
  .command('sync-replica')
  .description('update HOMESTOW_REPLICA_DIRECTORY now, and initialize it if it is empty')
  .option('--roll-back', 'continue from a data directory that was restored with --snapshot')
  .action(syncReplica);

program
  .command('restore-replica')
  .description('rebuild an empty data directory from HOMESTOW_REPLICA_DIRECTORY')
  .option('--snapshot <number>', 'the snapshot to restore (default: the newest intact one)')
  .action(restoreFromReplica);

program
  .command('import-files <username> <input_directory>')
  .description("copy the content of a directory into a user's root directory")
  .action(importFiles);

program
  .command('export-files <username> <output_directory>')
  .description("write a user's files under their own names and dates")
  .action(exportFiles);

program.parseAsync().catch((error: unknown) => exitWithError(convertToOperatorError(error)));
