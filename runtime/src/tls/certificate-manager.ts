import { X509Certificate } from 'node:crypto';
import type { Socket } from 'node:net';
import path from 'node:path';
import tls from 'node:tls';
import { HOUR_MS, MINUTE_MS } from '@homestow/contract';
import type { Logger } from '../logger';
import {
  ACME_ALPN_PROTOCOL,
  type CertificateBundle,
  type CertificateIssuer,
} from './certificate-issuer';
import { CertificateStore } from './certificate-store';

const CHECK_INTERVAL_MS = MINUTE_MS;
const RENEWAL_LIFETIME_FRACTION = 2 / 3;
const MIN_RETRY_DELAY_MS = 5 * MINUTE_MS;
const MAX_RETRY_DELAY_MS = 12 * HOUR_MS;

/** Let's Encrypt allows five failed validations of a hostname in an hour. */
const MAX_ORDERS_PER_HOUR = 4;

export interface CertificateManagerOptions {
  hostname: string;
  listener: tls.Server;
  tlsDirectory: string;
  acmeDirectoryUrl: string;
  issuer: CertificateIssuer;
  logger: Logger;
  /** No order is placed while this is false, because its validation would fail. */
  isReachable(): boolean;
}

function createChallengeListener(bundle: CertificateBundle): tls.Server {
  return tls
    .createServer({ key: bundle, cert: bundle, ALPNProtocols: [ACME_ALPN_PROTOCOL] })
    .on('secureConnection', socket => socket.on('error', () => socket.destroy()).destroySoon())
    .on('tlsClientError', (_error, socket) => socket.destroy());
}

/** Keeps a valid certificate on a TLS listener: loads, orders and renews it. */
export class CertificateManager {
  private readonly store: CertificateStore;
  private challengeListener: tls.Server | null = null;
  private expiryTime = 0;
  private nextOrderTime = 0;
  private failureCount = 0;
  private isOrdering = false;
  private timer?: NodeJS.Timeout;

  constructor(private readonly options: CertificateManagerOptions) {
    const { hostname, tlsDirectory, acmeDirectoryUrl } = options;
    // A staging authority's certificate must not outlive a switch to the production authority.
    const authorityDirectory = path.join(tlsDirectory, new URL(acmeDirectoryUrl).hostname);
    this.store = new CertificateStore(authorityDirectory, hostname);
  }

  /** Loads the stored certificate and schedules renewal. */
  async start(): Promise<void> {
    try {
      const bundle = await this.store.readCertificate();
      if (bundle) {
        this.installCertificate(bundle);
      }
    } catch (error) {
      this.options.logger.warn({ error }, 'stored certificate is unreadable and will be replaced');
    }
    this.timer = setInterval(() => this.renewIfDue(), CHECK_INTERVAL_MS).unref();
  }

  stop(): void {
    clearInterval(this.timer);
  }

  /** A failed renewal leaves the status `valid` until the current certificate expires. */
  getStatus(): 'valid' | 'pending' | 'failed' {
    if (Date.now() < this.expiryTime) {
      return 'valid';
    }
    return this.failureCount > 0 ? 'failed' : 'pending';
  }

  /** Terminates TLS on `socket`, whose ClientHello is still unread. */
  acceptConnection(socket: Socket, isAcmeValidation: boolean): void {
    const listener = isAcmeValidation ? this.challengeListener : this.options.listener;
    if (listener) {
      listener.emit('connection', socket);
    } else {
      socket.destroy();
    }
  }

  /** Never rejects: a failure is logged, and retried with exponential backoff. */
  async renewIfDue(): Promise<void> {
    const { hostname, logger, isReachable } = this.options;
    if (this.isOrdering || Date.now() < this.nextOrderTime || !isReachable()) {
      return;
    }
    this.isOrdering = true;
    try {
      await this.recordOrder();
      await this.orderCertificate();
      this.failureCount = 0;
      logger.info({ hostname, expiresAt: new Date(this.expiryTime) }, 'certificate issued');
    } catch (error) {
      const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** this.failureCount++, MAX_RETRY_DELAY_MS);
      this.nextOrderTime = Date.now() + delayMs;
      const retryAt = new Date(this.nextOrderTime);
      logger.error({ hostname, reason: String(error), retryAt }, 'certificate order failed');
    } finally {
      this.challengeListener = null;
      this.isOrdering = false;
    }
  }

  /** The times are stored, so that a restart loop also stays within the authority's limit. */
  private async recordOrder(): Promise<void> {
    const now = Date.now();
    const recentTimes = (await this.store.readOrderTimes()).filter(
      time => Math.abs(now - time) < HOUR_MS,
    );
    if (recentTimes.length >= MAX_ORDERS_PER_HOUR) {
      throw new Error(`the limit of ${MAX_ORDERS_PER_HOUR} orders in an hour is reached`);
    }
    await this.store.writeOrderTimes([...recentTimes, now]);
  }

  private async orderCertificate(): Promise<void> {
    const { hostname, acmeDirectoryUrl, issuer, logger } = this.options;
    const bundle = await issuer.issueCertificate({
      hostname,
      directoryUrl: acmeDirectoryUrl,
      accountKey: await this.store.loadAccountKey(),
      onChallenge: challengeBundle => {
        this.challengeListener = createChallengeListener(challengeBundle);
      },
    });
    this.installCertificate(bundle);
    // A write failure must not repeat the order: authorities also limit duplicate certificates.
    await this.store
      .writeCertificate(bundle)
      .catch((error: unknown) => logger.error({ error }, 'storing the certificate failed'));
  }

  private installCertificate(bundle: CertificateBundle): void {
    const { validFrom, validTo } = new X509Certificate(bundle);
    this.options.listener.setSecureContext({ key: bundle, cert: bundle });
    const startTime = Date.parse(validFrom);
    this.expiryTime = Date.parse(validTo);
    this.nextOrderTime = startTime + (this.expiryTime - startTime) * RENEWAL_LIFETIME_FRACTION;
  }
}
