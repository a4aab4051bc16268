import { OperatorError, type Logger } from '@homestow/runtime';
import Emittery from 'emittery';
import { BackgroundTasks } from './background-tasks';
import type { Configuration } from './configuration';
import type { Database } from './database/database';
import { openDatabase } from './database/open-database';
import { loadDeviceKey, readDeviceCode, type DeviceKey } from './features/device/device-key';
import type { ServerContext } from './server-context';
import { DataDirectory } from './storage/data-directory';
import { listContentNames } from './storage/directory-content';
import { getFileSize, statIfExists } from './storage/file-system';

export interface ContextOptions {
  configuration: Configuration;
  logger: Logger;
  /** Defaults to the database file in the data directory. */
  databasePath?: string;
}

/** A new database beside originals would offer the drive to be claimed and hide every file. */
async function assertNoOriginals(dataDirectory: DataDirectory): Promise<void> {
  const { databasePath, originalsDirectory } = dataDirectory;
  if ((await listContentNames(originalsDirectory)).length > 0) {
    throw new OperatorError(
      `The database ${databasePath} is missing or empty, but ${originalsDirectory} is not. ` +
        'Put the database back, or run restore-replica with an empty data directory.',
    );
  }
}

/** Phones, links and the replica identify a claimed drive by its key, so it is never replaced. */
async function loadMatchingDeviceKey(
  dataDirectory: DataDirectory,
  database: Database,
): Promise<DeviceKey> {
  const { deviceKeyPath } = dataDirectory;
  const device = await database.selectRow<{ id: string }>('SELECT id FROM devices');
  if (!device) {
    await assertNoOriginals(dataDirectory);
    return loadDeviceKey(deviceKeyPath);
  }
  const deviceCode = await readDeviceCode(deviceKeyPath);
  if (deviceCode !== device.id) {
    const condition = deviceCode ? `belongs to device ${deviceCode}` : 'is missing or unreadable';
    throw new OperatorError(
      `The database belongs to device ${device.id}, but the device key ${deviceKeyPath} ` +
        `${condition}. Copy device-key.pem from the replica.`,
    );
  }
  return loadDeviceKey(deviceKeyPath);
}

/** Checks and opens the data directory, for the server or the CLI. Starts no background work. */
export async function openContext(
  options: ContextOptions,
): Promise<{ context: ServerContext; deviceKey: DeviceKey }> {
  const { configuration, logger } = options;
  const dataDirectory = new DataDirectory(configuration.dataDirectory);
  await dataDirectory.createDirectories();
  if (await statIfExists(dataDirectory.restoreMarkerPath)) {
    throw new OperatorError(
      `The restore of ${dataDirectory.rootDirectory} is unfinished. Run restore-replica again.`,
    );
  }
  if ((await getFileSize(dataDirectory.databasePath)) === 0) {
    await assertNoOriginals(dataDirectory);
  }
  const database = await openDatabase(options.databasePath ?? dataDirectory.databasePath);
  try {
    const deviceKey = await loadMatchingDeviceKey(dataDirectory, database);
    const tasks = new BackgroundTasks(logger);
    return {
      context: { configuration, dataDirectory, database, events: new Emittery(), logger, tasks },
      deviceKey,
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
