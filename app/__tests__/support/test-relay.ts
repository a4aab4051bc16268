import { waitFor } from '@testing-library/react-native';
import { trustRootCertificate } from '../../../relay/test/support/loopback-tls';
import { addCleanup } from './cleanup';
import { startClaimedDevice, TestDevice } from './test-device';

/** Starts a relay process and a claimed device that is reachable through it. */
export async function startDeviceWithRelay() {
  const relay = new TestDevice();
  const { environment, rootCertificate } = await relay.sendCommand('createRelay');
  addCleanup(() => relay.sendCommand('destroyRelay'));
  trustRootCertificate(rootCertificate);
  await relay.sendCommand('startRelay');

  const { device, owner } = await startClaimedDevice({ environment });
  const remoteAccess = await device.sendCommand('waitForRemoteAccess');
  trustRootCertificate(remoteAccess.rootCertificate);
  return { relay, device, owner, remoteUrl: remoteAccess.remoteUrl };
}

/** Closes the device's local listener, which leaves the relay as the only route to it. */
export async function leaveLan(device, phone) {
  await device.sendCommand('setConnected', false);
  phone.networkMonitor.setNetworkType('cellular');
}

export async function joinLan(device, phone) {
  await device.sendCommand('setConnected', true);
  phone.networkMonitor.setNetworkType('wifi');
}

export function waitForConnection(account, expectedState) {
  return waitFor(() => expect(account.connection.store.getState()).toMatchObject(expectedState));
}
