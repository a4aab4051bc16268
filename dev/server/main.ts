import { exitWithError, stopOnSignal } from '@homestow/runtime';
import { startFromCommandLine } from './start-from-command-line';

startFromCommandLine().then(server => stopOnSignal(server.stop), exitWithError);
