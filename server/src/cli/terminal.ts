import { SECOND_MS } from '@homestow/contract';

const TERMINAL_INTERVAL_MS = 200;
const LOG_INTERVAL_MS = 10 * SECOND_MS;

/** Prints lines, with one line of progress below them. */
export class Terminal {
  private lastProgressTimeMs = -Infinity;

  /** A terminal shows one line that changes; a log file gets a new line now and then. */
  showProgress(text: string): void {
    const { isTTY } = process.stdout;
    const intervalMs = isTTY ? TERMINAL_INTERVAL_MS : LOG_INTERVAL_MS;
    if (performance.now() - this.lastProgressTimeMs >= intervalMs) {
      this.lastProgressTimeMs = performance.now();
      this.clearProgress();
      process.stdout.write(isTTY ? text : `${text}\n`);
    }
  }

  /** Replaces control characters, with which a file name could send commands to the terminal. */
  printLine(text: string, stream: NodeJS.WriteStream = process.stdout): void {
    this.clearProgress();
    stream.write(`${text.replace(/\p{Cc}/gu, '?')}\n`);
  }

  /** Also makes the command exit with code 1. */
  printFailure(text: string): void {
    this.printLine(text, process.stderr);
    process.exitCode = 1;
  }

  private clearProgress(): void {
    if (process.stdout.isTTY) {
      process.stdout.cursorTo(0);
      process.stdout.clearLine(0);
    }
  }
}
