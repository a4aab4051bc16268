import { MINUTE_MS } from '@homestow/contract';
import fc from 'fast-check';
import { addCleanup } from '../../support/cleanup';
import { installFakeTimers, launchBackupPhone } from '../../support/test-backup';
import { startClaimedDevice } from '../../support/test-device';

const STEP_COUNT = 80;

class Simulation {
  /** The distinct contents of all assets. */
  contents = new Set();
  cellularTransferCount = 0;
  lostResponseCount = 0;
  shouldLoseResponse = false;
  onBackupRequest = () => {};

  constructor(device, backup) {
    Object.assign(this, { device, backup });
    const countCellularTransfer = () => {
      this.cellularTransferCount += backup.phone.networkMonitor.networkType === 'cellular' ? 1 : 0;
    };
    backup.fileTransfer.beforePut = countCellularTransfer;
    backup.library.beforeOpenAsset = countCellularTransfer;

    const realFetch = fetch;
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
      const response = realFetch(url, options);
      return /\/(uploads|backup)/.test(url) ? this.interceptResponse(response) : response;
    });
    addCleanup(() => fetchSpy.mockRestore());
  }

  async interceptResponse(pendingResponse) {
    this.onBackupRequest();
    const response = await pendingResponse;
    if (this.shouldLoseResponse) {
      this.shouldLoseResponse = false;
      this.lostResponseCount++;
      await response.text();
      throw new TypeError('Network request failed');
    }
    return response;
  }

  /** Lets the engine start `requestCount` requests, or fewer if it has no more to send. */
  async runRequests(requestCount) {
    for (let index = 0; index < requestCount; index++) {
      const nextRequest = new Promise(resolve => (this.onBackupRequest = resolve));
      await Promise.race([nextRequest, this.backup.waitUntilIdle()]);
    }
  }

  /** Equal numbers give equal content. */
  addAssets(contentNumbers) {
    for (const contentNumber of contentNumbers) {
      const content = `content ${contentNumber} `.repeat(1 + contentNumber * 20);
      const type = contentNumber % 4 === 0 ? 'video/mp4' : 'image/jpeg';
      const isCloudOnly = contentNumber % 3 === 0;
      this.backup.addPhoto(`${contentNumber % 10}.bin`, { content, type, isCloudOnly });
      this.contents.add(content);
    }
    this.backup.phone.appLifecycle.setForeground(true);
  }

  changeNetwork(networkType) {
    this.backup.phone.networkMonitor.setNetworkType(networkType);
  }

  loseResponse() {
    this.shouldLoseResponse = true;
  }

  async killApp() {
    await this.backup.kill();
    await this.backup.launch();
  }

  restartDevice() {
    return this.device.sendCommand('restart');
  }

  /** Disarms a pending fault, and waits for the run that an earlier one may still break. */
  async endFaults() {
    this.shouldLoseResponse = false;
    this.changeNetwork('wifi');
    await this.backup.waitUntilIdle();
  }
}

function defineStep(weight, action, argument = fc.constant(null)) {
  const fields = { action: fc.constant(action), argument, requestCount: fc.nat(4) };
  return { weight, arbitrary: fc.record(fields) };
}

const stepArbitrary = fc.oneof(
  defineStep(6, 'addAssets', fc.array(fc.nat(150), { minLength: 1, maxLength: 4 })),
  defineStep(5, 'changeNetwork', fc.constantFrom('wifi', 'wifi', 'wifi', 'cellular', 'none')),
  defineStep(3, 'loseResponse'),
  defineStep(3, 'killApp'),
  defineStep(1, 'restartDevice'),
);

it.each([1, 2, 3])('stores every distinct asset exactly once with seed %i', async seed => {
  installFakeTimers();
  const { device, owner } = await startClaimedDevice({ isRestartable: true });
  const backup = await launchBackupPhone(owner);
  const simulation = new Simulation(device, backup);
  await backup.enableBackup();

  for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })) {
    await simulation[step.action](step.argument);
    await simulation.runRequests(step.requestCount);
  }
  await simulation.endFaults();
  // A transfer that broke twice in a row, or a kill during an export, leaves a retry scheduled.
  jest.setSystemTime(Date.now() + 30 * MINUTE_MS);
  simulation.changeNetwork('wifi');
  expect(await backup.waitUntilIdle()).toBe('complete');

  const files = await backup.listUploadedFiles();
  const storedContents = await Promise.all(files.map(file => owner.downloadFile(file.id)));
  expect(storedContents.map(String).sort()).toEqual([...simulation.contents].sort());
  expect(simulation.cellularTransferCount).toBe(0);
  expect(simulation.lostResponseCount).toBeGreaterThan(0);
});
