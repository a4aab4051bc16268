import path from 'node:path';
import { formatBytes } from '@homestow/contract';
import { OperatorError } from '@homestow/runtime';
import type { ArchiveObserver } from '../features/archive/archive-observer';
import type { ServerContext } from '../server-context';
import { runWithServices } from './run-with-services';
import { Terminal } from './terminal';
import { resolveUserArgument } from './user-argument';

class ArchiveReporter implements ArchiveObserver {
  private readonly terminal = new Terminal();
  private totalBytes: number | null = null;
  private processedBytes = 0;
  private copiedCount = 0;
  private unchangedCount = 0;
  private failureCount = 0;

  onStart(totalBytes: number): void {
    this.totalBytes = totalBytes;
  }

  onFile(sizeBytes: number, isNew: boolean): void {
    this.processedBytes += sizeBytes;
    this[isNew ? 'copiedCount' : 'unchangedCount']++;
    const totalBytes = Math.max(this.totalBytes ?? 0, this.processedBytes, 1);
    this.terminal.showProgress(
      `${Math.floor((100 * this.processedBytes) / totalBytes)}%, ` +
        `${formatBytes(this.processedBytes)} of ${formatBytes(totalBytes)}, ` +
        `files: ${this.copiedCount + this.unchangedCount}`,
    );
  }

  onNotice(entryPath: string, message: string): void {
    this.terminal.printLine(`${entryPath}: ${message}`);
  }

  onFailure(entryPath: string, message: string): void {
    this.failureCount++;
    this.terminal.printFailure(`${entryPath}: failed: ${message}`);
  }

  /** Prints nothing for a run that was refused before it started. */
  printSummary(copiedLabel: string): void {
    if (this.totalBytes !== null) {
      this.terminal.printLine(
        `${copiedLabel}: ${this.copiedCount}, already present: ${this.unchangedCount}, ` +
          `failed: ${this.failureCount}`,
      );
    }
  }
}

/** npm runs the CLI in the project's root, and keeps the operator's own directory in INIT_CWD. */
function resolveDirectoryArgument(directory: string): string {
  if (directory.trim() === '') {
    throw new OperatorError('The directory argument must not be empty.');
  }
  return path.resolve(process.env.INIT_CWD ?? '', directory);
}

/** Lets Ctrl-C release reservations and remove partial files. */
function abortOnInterrupt({ tasks }: ServerContext): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      void tasks.stop();
    });
  }
}

export function importFiles(username: string, inputDirectory: string): Promise<void> {
  return runWithServices(async (services, context) => {
    abortOnInterrupt(context);
    const user = await resolveUserArgument(services, username);
    const reporter = new ArchiveReporter();
    await services.fileImport
      .importFiles(user.id, resolveDirectoryArgument(inputDirectory), reporter)
      .finally(() => reporter.printSummary('Imported'));
  });
}

export function exportFiles(username: string, outputDirectory: string): Promise<void> {
  return runWithServices(async (services, context) => {
    abortOnInterrupt(context);
    const user = await resolveUserArgument(services, username);
    const reporter = new ArchiveReporter();
    await services.fileExport
      .exportFiles(user.id, resolveDirectoryArgument(outputDirectory), reporter)
      .finally(() => reporter.printSummary('Exported'));
  });
}
