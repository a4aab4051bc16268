import { Command } from 'commander';
import { parseConfiguration } from '../configuration';
import { exitWithError } from '../process-lifecycle';
import { printLabel } from './print-label';

const program = new Command('npm run cli --').description(
  'Administers the drive whose data is in HOMESTOW_DATA_DIRECTORY.',
);

program
  .command('print-label')
  .description("print the drive's device code, addresses and QR label")
  .action(() => printLabel(parseConfiguration(process.env)));

program.parseAsync().catch(exitWithError);
