import { screen, waitFor } from '@testing-library/react-native';
import { fillField, launchApp, openTab, pressButton } from '../support/test-app';
import { startClaimedDevice, TEST_PASSWORD } from '../support/test-device';
import { createPhone, createSignedInPhone, startServices } from '../support/test-phone';
import { signInToDevice, submitSignIn } from '../support/test-sign-in';

async function startDeviceWithMember() {
  const { device } = await startClaimedDevice();
  return { device, member: await device.createMember('anna', 10_000) };
}

async function openMe(client) {
  await launchApp(createSignedInPhone(client));
  await openTab('Me');
  await screen.findByText('Member of Test drive');
}

async function submitPasswordChange({
  currentPassword = TEST_PASSWORD,
  newPassword = 'battery staple',
  confirmation = newPassword,
} = {}) {
  await fillField('Current password', currentPassword);
  await fillField('New password', newPassword);
  await fillField('Confirm new password', confirmation);
  await pressButton('Save password');
}

it('shows the storage in use against the quota, by category', async () => {
  const { member } = await startDeviceWithMember();
  await member.uploadFile('notes.txt', 'a'.repeat(3_000));
  await member.uploadFile('data.xyz', 'b'.repeat(1_000));

  await openMe(member);

  expect(await screen.findByText('4 kB of 10 kB used')).toBeVisible();
  expect(screen.getByLabelText('Documents, 3 kB')).toBeVisible();
  expect(screen.getByLabelText('Other, 1 kB')).toBeVisible();
});

it('offers a member no Admin entry', async () => {
  const { member } = await startDeviceWithMember();

  await openMe(member);

  expect(screen.queryByText('Admin')).toBeNull();
});

it('prompts a member to change the initial password until they have', async () => {
  const { member } = await startDeviceWithMember();
  await launchApp(createSignedInPhone(member));
  await screen.findByText('Choose your own password');

  await pressButton('Change');
  await submitPasswordChange();

  await screen.findByText('Password changed');
  await screen.findByText('No files yet');
  expect(screen.queryByText('Choose your own password')).toBeNull();
});

it.each([
  [{ currentPassword: 'wrong password' }, /Your current password isn’t right/],
  [{ newPassword: TEST_PASSWORD }, 'Choose a password other than your current one.'],
  [{ confirmation: 'another password' }, 'The passwords don’t match.'],
])('explains the rejected password change %j', async (values, expectedMessage) => {
  await openMe((await startDeviceWithMember()).member);

  await pressButton('Change password');
  await submitPasswordChange(values);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it('signs out a lost phone', async () => {
  const { device, member } = await startDeviceWithMember();
  const lostPhone = createPhone(device);
  lostPhone.phoneInfo.model = 'Lost phone';
  const { services } = await startServices(lostPhone);
  const lostAccount = await signInToDevice(services, device, 'anna');
  await openMe(member);

  await pressButton('Signed-in phones');
  await pressButton('Sign out Lost phone');
  await pressButton('Sign out');

  await screen.findByText('This phone');
  await waitFor(() => expect(screen.queryAllByText('Lost phone').length).toBe(0));
  await expect(lostAccount.profile.getCurrentUser()).rejects.toHaveProperty(
    'code',
    'unauthenticated',
  );
});

it('shows the next user none of the files of the user who signed out', async () => {
  const { member } = await startDeviceWithMember();
  await member.uploadFile('diary.txt');
  await launchApp(createSignedInPhone(member));
  await screen.findByText('diary.txt');

  await openTab('Me');
  await pressButton('Sign out');
  await screen.findByText('Sign out of this phone?');
  await pressButton('Sign out');
  await submitSignIn({ username: 'owner' });

  expect(await screen.findByText('No files yet')).toBeVisible();
});
