import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import { createHttpApp } from './http-app';
import { createRelayListener, startLocalListener, stopListener } from './http/listener';
import { isLoopbackAddress } from './network/local-addresses';
import { openContext, type ContextOptions } from './open-context';
import type { ServerAdapters } from './server-adapters';
import type { ServerContext } from './server-context';
import { Services } from './services';
import { DataDirectory } from './storage/data-directory';
import { acquireLock, type FileLock } from './storage/file-lock';

export interface ServerOptions extends ContextOptions {
  adapters: ServerAdapters;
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

async function startLockedServer(options: ServerOptions, lock: FileLock): Promise<RunningServer> {
  const { configuration, adapters, logger } = options;
  const { context, deviceKey } = await openContext(options);
  const { database, tasks } = context;

  const services = new Services(context, deviceKey, adapters);
  await services.start();
  const httpApp = createHttpApp(context, services);
  const listener = await startLocalListener(httpApp, configuration.host, configuration.port);
  services.eventHub.attachListener(listener);
  const address = listener.address() as AddressInfo;
  services.media.cast.setListenerPort(address.port);
  services.deviceStatus.listenAddress = address;

  const relayListener = createRelayListener(httpApp);
  services.eventHub.attachListener(relayListener);
  await services.remoteAccess.openTunnel(relayListener);

  const { deviceCode } = deviceKey;
  if (!isLoopbackAddress(address.address)) {
    tasks.startTask('advertise service', () =>
      adapters.serviceAdvertiser.start({ deviceCode, host: address.address, port: address.port }),
    );
  }
  logger.info({ host: address.address, port: address.port, deviceCode }, 'server started');

  async function stop(): Promise<void> {
    services.eventHub.stop();
    services.remoteAccess.closeTunnel();
    await Promise.all([stopListener(listener), stopListener(relayListener)]);
    await tasks.stop();
    await adapters.serviceAdvertiser.stop();
    await services.stop();
    await database.close();
    await lock.release();
    logger.info('server stopped');
  }

  return { deviceCode, address, context, services, httpApp, listener, stop };
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const dataDirectory = new DataDirectory(options.configuration.dataDirectory);
  await dataDirectory.createDirectories();
  const lock = await acquireLock(dataDirectory, 'server');
  try {
    return await startLockedServer(options, lock);
  } catch (error) {
    await lock.release();
    throw error;
  }
}
