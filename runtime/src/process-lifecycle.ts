import { OperatorError } from './operator-error';

export function exitWithError(error: unknown): never {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}

/** Calls `stop` once on SIGINT or SIGTERM, then exits. npm forwards a second copy of a signal. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      shutdown ??= stop().then(() => process.exit(0), exitWithError);
    });
  }
}
