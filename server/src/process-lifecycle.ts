export { exitWithError, stopOnSignal } from '@homestow/runtime';
