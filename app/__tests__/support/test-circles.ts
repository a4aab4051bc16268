import { screen, waitFor } from '@testing-library/react-native';
import { createCircle } from '../../../server/test/support/test-circles';
import { launchApp, openTab, pressButton } from './test-app';
import { startClaimedDevice } from './test-device';
import { createSignedInPhone } from './test-phone';

/** Starts a device whose owner has created the circle "Family", which "anna" has joined. */
export async function startDeviceWithCircle() {
  const { device, owner } = await startClaimedDevice();
  const anna = await device.createMember('anna');
  return { device, owner, anna, circle: await createCircle(owner, [anna]) };
}

export async function launchOnCirclesTab(client, phone = createSignedInPhone(client)) {
  const app = await launchApp(phone);
  await openTab('Circles');
  return { ...app, phone };
}

export async function launchInCircle(client) {
  const app = await launchOnCirclesTab(client);
  await pressButton(/^Family/);
  await screen.findByText('Add files');
  return app;
}

/** Compares a count, because formatting an element for each failed attempt is slow. */
export function waitForTextRemoval(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
