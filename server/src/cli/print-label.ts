import { formatDeviceLabel } from '@homestow/contract';
import qrcode from 'qrcode';
import type { Configuration } from '../configuration';
import { loadDeviceKey } from '../features/device/device-key';
import { deriveRemoteUrl } from '../features/remote-access/remote-url';
import { listLocalUrls } from '../network/local-addresses';
import { DataDirectory } from '../storage/data-directory';
import { statIfExists } from '../storage/file-system';
import { assertOwnedPath } from './ownership';

async function prepareNewDevice(dataDirectory: DataDirectory): Promise<void> {
  const { rootDirectory } = dataDirectory;
  if (await statIfExists(rootDirectory)) {
    await assertOwnedPath(rootDirectory);
  }
  await dataDirectory.createDirectories();
  console.warn(
    `HOMESTOW_DATA_DIRECTORY ${rootDirectory} has no device key, so this is the label of a new drive.`,
  );
}

/** Also works before the server's first start, and then generates the device key. */
export async function printLabel(configuration: Configuration): Promise<void> {
  const dataDirectory = new DataDirectory(configuration.dataDirectory);
  if (!(await statIfExists(dataDirectory.deviceKeyPath))) {
    await prepareNewDevice(dataDirectory);
  }
  const { deviceCode } = await loadDeviceKey(dataDirectory.deviceKeyPath);

  const remoteUrl = deriveRemoteUrl(configuration, deviceCode);
  const label = formatDeviceLabel({ deviceCode, remoteUrl });
  console.log(await qrcode.toString(label, { type: 'terminal', small: true }));
  console.log(`Device code: ${deviceCode}`);
  for (const url of listLocalUrls({ address: configuration.host, port: configuration.port })) {
    console.log(`Address:     ${url}`);
  }
  if (remoteUrl) {
    console.log(`Remote:      ${remoteUrl}`);
  }
}
