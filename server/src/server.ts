import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import Emittery from 'emittery';
import type { Express } from 'express';
import { BackgroundTasks } from './background-tasks';
import type { Configuration } from './configuration';
import { openDatabase } from './database/open-database';
import { loadDeviceKey } from './features/device/device-key';
import { createHttpApp } from './http-app';
import { startLocalListener, stopListener } from './http/listener';
import type { Logger } from './logger';
import { isLoopbackAddress } from './network/local-addresses';
import type { ServerAdapters } from './server-adapters';
import type { ServerContext } from './server-context';
import { Services } from './services';
import { DataDirectory } from './storage/data-directory';

export interface ServerOptions {
  configuration: Configuration;
  adapters: ServerAdapters;
  logger: Logger;
  /** Defaults to the database file in the data directory. */
  databasePath?: string;
}

export interface RunningServer {
  deviceCode: string;
  address: AddressInfo;
  context: ServerContext;
  services: Services;
  httpApp: Express;
  listener: Server;
  stop(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { configuration, adapters, logger } = options;
  const dataDirectory = new DataDirectory(configuration.dataDirectory);
  await dataDirectory.createDirectories();
  const deviceKey = await loadDeviceKey(dataDirectory.deviceKeyPath);
  const database = await openDatabase(options.databasePath ?? dataDirectory.databasePath);
  const tasks = new BackgroundTasks(logger);
  const context: ServerContext = {
    configuration,
    dataDirectory,
    database,
    events: new Emittery(),
    logger,
    tasks,
  };

  const services = new Services(context, deviceKey, adapters);
  await services.start();
  const httpApp = createHttpApp(context, services);
  const listener = await startLocalListener(httpApp, configuration.host, configuration.port);

  const address = listener.address() as AddressInfo;
  const { deviceCode } = deviceKey;
  if (!isLoopbackAddress(address.address)) {
    tasks.startTask('advertise service', () =>
      adapters.serviceAdvertiser.start({ deviceCode, port: address.port }),
    );
  }
  logger.info({ host: address.address, port: address.port, deviceCode }, 'server started');

  async function stop(): Promise<void> {
    await stopListener(listener);
    await tasks.stop();
    await adapters.serviceAdvertiser.stop();
    await services.stop();
    await database.close();
    logger.info('server stopped');
  }

  return { deviceCode, address, context, services, httpApp, listener, stop };
}
