import type { Server } from 'node:https';
import path from 'node:path';
import { formatRemoteUrl, type RemoteAccessStatus } from '@homestow/contract';
import { CertificateManager, type CertificateIssuer } from '@homestow/runtime';
import type { ServerContext } from '../../server-context';
import { deriveRemoteUrl } from './remote-url';
import { ReverseConnectionTable } from './reverse-connection-table';
import { TunnelClient, type RegistrationKey } from './tunnel-client';

interface Tunnel {
  client: TunnelClient;
  certificateManager: CertificateManager;
  connections: ReverseConnectionTable;
}

/** Connects the relay listener to the relay, and reports the state of that path. */
export class RemoteAccessService {
  private tunnel: Tunnel | null = null;

  constructor(
    private readonly context: ServerContext,
    private readonly deviceKey: RegistrationKey,
    private readonly certificateIssuer: CertificateIssuer,
  ) {}

  /** The result does not depend on the relay's state, so a link made during an outage is valid. */
  getRemoteUrl(): string | null {
    return deriveRemoteUrl(this.context.configuration, this.deviceKey.deviceCode);
  }

  getStatus(): RemoteAccessStatus {
    if (!this.tunnel) {
      return this.context.configuration.relay ? 'connecting' : 'disabled';
    }
    const tunnelStatus = this.tunnel.client.getStatus();
    if (tunnelStatus !== 'registered') {
      return tunnelStatus;
    }
    const certificateStatus = this.tunnel.certificateManager.getStatus();
    return certificateStatus === 'valid' ? 'online' : `certificate_${certificateStatus}`;
  }

  /** Does not wait for the relay: the drive starts and works at home without it. */
  async openTunnel(listener: Server): Promise<void> {
    const { configuration, dataDirectory, logger } = this.context;
    const { relay, acmeDirectoryUrl } = configuration;
    if (!relay) {
      return;
    }
    const connections = new ReverseConnectionTable(listener);
    const certificateManager: CertificateManager = new CertificateManager({
      hostname: new URL(formatRemoteUrl(this.deviceKey.deviceCode, relay.host)).hostname,
      listener,
      tlsDirectory: path.join(dataDirectory.rootDirectory, 'tls'),
      acmeDirectoryUrl,
      issuer: this.certificateIssuer,
      logger,
      isReachable: () => client.getStatus() === 'registered',
    });
    const client = new TunnelClient({
      relay,
      deviceKey: this.deviceKey,
      logger,
      onRegistered: () => certificateManager.renewIfDue(),
      onConnection: (socket, { clientAddress, isAcmeValidation }) => {
        connections.addConnection(socket, clientAddress);
        certificateManager.acceptConnection(socket, isAcmeValidation);
      },
    });
    await certificateManager.start();
    client.connect();
    this.tunnel = { client, certificateManager, connections };
  }

  /** Accepts no more clients. Their running requests continue until the listener stops. */
  closeTunnel(): void {
    this.tunnel?.client.stop();
    this.tunnel?.certificateManager.stop();
    this.tunnel?.connections.closePendingConnections();
  }
}
