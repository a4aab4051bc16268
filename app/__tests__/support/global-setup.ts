import path from 'node:path';
import { bundleEntry } from '../../../server/test/support/bundle-entry';

/** Runs once, before all test files. Each of them starts the bundle; see test-device.ts. */
export default async function bundleDeviceProcess() {
  process.env.DEVICE_PROCESS_PATH = await bundleEntry(
    path.join(__dirname, 'device-process.mts'),
    path.join(__dirname, '../../../build/device-process'),
  );
}
