import { exitWithError, stopOnSignal } from '../../server/src/process-lifecycle';
import { startFromCommandLine } from './start-from-command-line';

startFromCommandLine().then(server => stopOnSignal(server.stop), exitWithError);
