import { once } from 'node:events';
import net, { type Socket } from 'node:net';
import path from 'node:path';
import {
  CertificateManager,
  createUnboundListener,
  OperatorError,
  type CertificateIssuer,
} from '@homestow/runtime';
import { readClientHello } from './client-hello';
import { createHttpApp } from './http-app';
import { loadFcmClient } from './push/fcm-client';
import type { RelayContext } from './relay-context';
import { ConnectionBroker } from './tunnel/connection-broker';
import { DeviceRegistry } from './tunnel/device-registry';
import { createUpgradeHandler } from './tunnel/upgrade-handler';

export interface RunningRelay {
  stop(): Promise<void>;
}

export async function startRelay(
  context: RelayContext,
  issuer: CertificateIssuer,
): Promise<RunningRelay> {
  const { configuration, limits, logger } = context;
  const { domain, listenHost, listenPort } = configuration;

  const registry = new DeviceRegistry(context);
  const broker = new ConnectionBroker(context, registry);
  const fcmClient = await loadFcmClient(configuration);
  const httpsListener = createUnboundListener(createHttpApp(context, fcmClient));
  httpsListener.on('upgrade', createUpgradeHandler(context, registry, broker));

  const tcpListener = net.createServer({ noDelay: true });
  const certificateManager = new CertificateManager({
    hostname: domain,
    listener: httpsListener,
    tlsDirectory: path.join(configuration.dataDirectory, 'tls'),
    acmeDirectoryUrl: configuration.acmeDirectoryUrl,
    issuer,
    logger,
    isReachable: () => tcpListener.listening,
  });
  await certificateManager.start();

  /** TLS terminates here only for the relay's own domain. */
  async function routeConnection(socket: Socket): Promise<void> {
    const clientHello = await readClientHello(socket, limits.handshakeTimeoutMs);
    if (clientHello.hostname === domain) {
      certificateManager.acceptConnection(socket, clientHello.isAcmeValidation);
    } else {
      broker.forwardConnection(socket, clientHello);
    }
  }

  const sockets = new Set<Socket>();
  tcpListener.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
    routeConnection(socket).catch(() => socket.destroy());
  });

  try {
    await once(tcpListener.listen(listenPort, listenHost), 'listening');
  } catch (error) {
    throw new OperatorError(`Cannot listen on port ${listenPort}: ${String(error)}`);
  }
  tcpListener.on('error', error => logger.error({ error }, 'accepting a connection failed'));
  logger.info({ domain, port: listenPort, isPushEnabled: fcmClient !== null }, 'relay started');
  void certificateManager.renewIfDue();

  async function stop(): Promise<void> {
    certificateManager.stop();
    httpsListener.close();
    sockets.forEach(socket => socket.destroy());
    await once(tcpListener.close(), 'close');
    logger.info('relay stopped');
  }

  return { stop };
}
