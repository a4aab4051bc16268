import { createLogger, OperatorError } from '@homestow/runtime';
import { parseConfiguration, type Configuration } from '../configuration';
import { ApiError } from '../http/api-error';
import { openContext } from '../open-context';
import { createProductionAdapters } from '../server-adapters';
import type { ServerContext } from '../server-context';
import { Services } from '../services';
import { DataDirectory } from '../storage/data-directory';
import { isDiskFullError } from '../storage/disk-space';
import { describeError, getFileSize } from '../storage/file-system';
import { assertOwnedPath } from './ownership';

/** A mistyped path must not create a drive. */
async function assertOwnedDatabase({ dataDirectory }: Configuration): Promise<void> {
  const { databasePath } = new DataDirectory(dataDirectory);
  if ((await getFileSize(databasePath)) === 0) {
    throw new OperatorError(`HOMESTOW_DATA_DIRECTORY ${dataDirectory} holds no Homestow database.`);
  }
  await assertOwnedPath(databasePath);
}

/** A full disk, a quota or a failed system call is no bug, so it is printed without a stack trace. */
export function convertToOperatorError(error: unknown): unknown {
  if (error instanceof ApiError) {
    return new OperatorError(`${error.code}: ${error.message}`);
  }
  if (error instanceof Error && error.name === 'AbortError') {
    return new OperatorError('Interrupted. Run the command again to continue.');
  }
  const isSystemError = isDiskFullError(error) || (error instanceof Error && 'syscall' in error);
  return isSystemError ? new OperatorError(describeError(error)) : error;
}

/** Runs `command` on an existing drive, whose server may be running. */
export async function runWithServices(
  command: (services: Services, context: ServerContext) => Promise<void>,
): Promise<void> {
  const configuration = parseConfiguration(process.env);
  await assertOwnedDatabase(configuration);
  const logger = createLogger('error', process.stderr);
  const { context, deviceKey } = await openContext({ configuration, logger });
  const services = new Services(context, deviceKey, createProductionAdapters());
  try {
    await command(services, context);
  } finally {
    await context.tasks.stop();
    await services.stop();
    await context.database.close();
  }
}
