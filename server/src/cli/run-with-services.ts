import { parseConfiguration } from '../configuration';
import { createLogger } from '../logger';
import { openContext } from '../open-context';
import { OperatorError } from '../operator-error';
import { createProductionAdapters } from '../server-adapters';
import type { ServerContext } from '../server-context';
import { Services } from '../services';
import { DataDirectory } from '../storage/data-directory';
import { getFileSize } from '../storage/file-system';

/** Runs `command` on an existing drive, whose server may be running. */
export async function runWithServices(
  command: (services: Services, context: ServerContext) => Promise<void>,
): Promise<void> {
  const configuration = parseConfiguration(process.env);
  const { databasePath } = new DataDirectory(configuration.dataDirectory);
  if ((await getFileSize(databasePath)) === 0) {
    throw new OperatorError(
      `HOMESTOW_DATA_DIRECTORY ${configuration.dataDirectory} holds no Homestow database.`,
    );
  }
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
