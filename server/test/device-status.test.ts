import { GIGABYTE } from '@homestow/contract';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startClaimedServer } from './support/test-server';

it('reports the name, disk space, firmware and reachability', async () => {
  const { server, owner } = await startClaimedServer();

  expect((await owner.get('/device')).body).toMatchObject({
    id: server.running.deviceCode,
    name: 'Test drive',
    diskTotalBytes: 2_000 * GIGABYTE,
    diskUsedBytes: 360 * GIGABYTE,
    firmware: expect.stringMatching(/^\d+\.\d+\.\d+/),
    reachability: 'local',
  });
});

it.each([
  [['ok'], { health: 'ok', isDiskMonitored: true }],
  [['warning'], { health: 'warning', healthProblems: ['disk_degraded'] }],
  [['failed'], { health: 'failed', healthProblems: ['disk_failing'] }],
  [['unreadable'], { health: 'ok', isDiskMonitored: false }],
  [['warning', 'standby'], { health: 'warning', isDiskMonitored: true }],
  [['failed', 'unreadable'], { health: 'failed', isDiskMonitored: false }],
])('after the SMART readings %j reports %j', async (readings, expectedStatus) => {
  const { server, owner } = await startClaimedServer();

  for (const diskHealth of readings) {
    server.adapters.diskHealthReader.diskHealth = diskHealth;
    await server.running.services.health.checkDiskHealth();
  }

  expect((await owner.get('/device')).body).toMatchObject(expectedStatus);
});

it.each([
  [49, 1_000, 'warning'],
  [51, 1_000, 'ok'],
  [500, 20_000, 'ok'],
])('with %i of %i GB free reports the health %s', async (freeSize, totalSize, expectedHealth) => {
  const { server, owner } = await startClaimedServer();

  server.adapters.diskSpaceReader.freeBytes = freeSize * GIGABYTE;
  server.adapters.diskSpaceReader.totalBytes = totalSize * GIGABYTE;

  expect((await owner.get('/device')).body.health).toBe(expectedHealth);
});

it('lists the preview programs that are not installed', async () => {
  const { server, owner } = await startClaimedServer();

  vi.stubEnv('PATH', server.dataDirectory);
  onTestFinished(() => vi.unstubAllEnvs());

  expect((await owner.get('/device')).body.missingPrograms).toEqual(['ffmpeg', 'libreoffice']);
});
