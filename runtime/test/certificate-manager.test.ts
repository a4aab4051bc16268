import fs from 'node:fs/promises';
import path from 'node:path';
import tls from 'node:tls';
import { DAY_MS, MINUTE_MS } from '@homestow/contract';
import { expect, it, onTestFinished } from 'vitest';
import { FakeCertificateIssuer } from '../../dev/fakes/server/fake-certificate-issuer';
import {
  createTemporaryDirectory,
  listFilePaths,
} from '../../server/test/support/temporary-directory';
import { advanceClock } from '../../server/test/support/test-server';
import { CertificateManager, createLogger } from '../src';

/** Each call of `startManager` simulates a start of the process, with its first renewal check. */
async function createFixture({ isValidationFailing = false } = {}) {
  const tlsDirectory = await createTemporaryDirectory();
  const issuer = new FakeCertificateIssuer();
  issuer.isValidationFailing = isValidationFailing;
  issuer.validity = { notBefore: new Date(), notAfter: new Date(Date.now() + 90 * DAY_MS) };

  async function startManager(options = {}) {
    const manager = new CertificateManager({
      hostname: 'drive.example',
      listener: tls.createServer(),
      tlsDirectory,
      acmeDirectoryUrl: 'https://authority.example/directory',
      issuer,
      logger: createLogger('silent'),
      isReachable: () => true,
      ...options,
    });
    await manager.start();
    onTestFinished(() => manager.stop());
    await manager.renewIfDue();
    return manager;
  }

  return { tlsDirectory, issuer, startManager };
}

it('uses the stored certificate after a restart', async () => {
  const { issuer, startManager } = await createFixture();
  await startManager();

  const manager = await startManager();

  expect([manager.getStatus(), issuer.orderCount]).toEqual(['valid', 1]);
});

it.each([
  [59, 1],
  [61, 2],
])('after %i of 90 days has placed %i orders', async (dayCount, expectedOrderCount) => {
  const { issuer, startManager } = await createFixture();
  const manager = await startManager();

  advanceClock(dayCount * DAY_MS);
  await manager.renewIfDue();

  expect(issuer.orderCount).toBe(expectedOrderCount);
});

it.each([
  [89, 'valid'],
  [91, 'failed'],
])('after a failed renewal on day %i of 90 has the status %s', async (dayCount, expectedStatus) => {
  const { issuer, startManager } = await createFixture();
  const manager = await startManager();
  issuer.isValidationFailing = true;

  advanceClock(dayCount * DAY_MS);
  await manager.renewIfDue();

  expect(manager.getStatus()).toBe(expectedStatus);
});

it('doubles the delay after each failed order', async () => {
  const { issuer, startManager } = await createFixture({ isValidationFailing: true });
  const manager = await startManager();

  const orderCounts = [];
  for (const minuteCount of [4, 2, 9, 2, 19, 2]) {
    advanceClock(minuteCount * MINUTE_MS);
    await manager.renewIfDue();
    orderCounts.push(issuer.orderCount);
  }

  expect(orderCounts).toEqual([1, 2, 2, 3, 3, 4]);
});

it('places at most four orders an hour in a restart loop', async () => {
  const { issuer, startManager } = await createFixture({ isValidationFailing: true });

  for (let index = 0; index < 10; index++) {
    await startManager();
  }

  expect(issuer.orderCount).toBe(4);
});

it('places no order while the hostname is unreachable', async () => {
  const { issuer, startManager } = await createFixture();

  await startManager({ isReachable: () => false });

  expect(issuer.orderCount).toBe(0);
});

it('orders again after a change of the authority', async () => {
  const { issuer, startManager } = await createFixture();
  await startManager({ acmeDirectoryUrl: 'https://staging.example/directory' });

  await startManager();

  expect(issuer.orderCount).toBe(2);
});

it('replaces a corrupted certificate file', async () => {
  const { tlsDirectory, startManager } = await createFixture();
  await startManager();
  await fs.truncate(path.join(tlsDirectory, 'authority.example/drive.example.pem'), 100);

  const manager = await startManager();

  expect(manager.getStatus()).toBe('valid');
});

it('stores keys that only their owner can read', async () => {
  const { tlsDirectory, startManager } = await createFixture();

  await startManager();

  const keyPaths = (await listFilePaths(tlsDirectory)).filter(name => name.endsWith('.pem'));
  const fileStats = await Promise.all(keyPaths.map(keyPath => fs.stat(keyPath)));
  expect(fileStats.map(({ mode }) => mode.toString(8))).toEqual(['100600', '100600']);
});
