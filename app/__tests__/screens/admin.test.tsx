import { GIGABYTE } from '@homestow/contract';
import { screen } from '@testing-library/react-native';
import { fillField, launchApp, openTab, pressButton } from '../support/test-app';
import { startClaimedDevice } from '../support/test-device';
import { createSignedInPhone } from '../support/test-phone';

async function openAdmin(owner) {
  const phone = createSignedInPhone(owner);
  await launchApp(phone);
  await openTab('Me');
  await pressButton(/Admin/);
  await screen.findByText('owner (you)');
  return phone;
}

async function submitNewUser(username, password, quota) {
  await pressButton('Add user');
  await fillField('Username', username);
  await fillField('Initial password', password);
  await fillField('Quota', quota);
  await pressButton('Add user');
}

async function listUsers(owner) {
  return (await owner.get('/users')).body.items;
}

it('shows the disk space, health, online state and firmware', async () => {
  await openAdmin((await startClaimedDevice()).owner);

  for (const text of ['360 GB of 2 TB used', 'The disk is healthy', 'Online', /^Version \d/]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

it('says that the disk is not monitored where SMART cannot be read', async () => {
  const { device, owner } = await startClaimedDevice();
  await device.sendCommand('setDiskHealth', 'unreadable');

  await openAdmin(owner);

  expect(screen.getByText('The disk is not monitored')).toBeVisible();
  expect(screen.queryByText('The disk is healthy')).toBeNull();
});

it('shows the QR label with the device code', async () => {
  const { device, owner } = await startClaimedDevice();
  await openAdmin(owner);

  await pressButton(/QR label/);

  expect(await screen.findByLabelText('QR label of Test drive')).toBeOnTheScreen();
  expect(screen.getByText(device.deviceCode)).toBeOnTheScreen();
});

describe('health banner', () => {
  it('tells the owner what to do about a failing disk', async () => {
    const { device, owner } = await startClaimedDevice();
    await device.sendCommand('setDiskHealth', 'failed');

    await launchApp(createSignedInPhone(owner));

    expect(await screen.findByText('The disk is failing')).toBeVisible();
    expect(screen.getByText(/replace this one/)).toBeVisible();
  });

  it('is not shown to a member', async () => {
    const { device } = await startClaimedDevice();
    await device.sendCommand('setDiskHealth', 'failed');

    await launchApp(createSignedInPhone(await device.createMember('anna')));
    await openTab('Me');

    await screen.findByText('1.6 TB free');
    expect(screen.queryByText('The disk is failing')).toBeNull();
  });
});

describe('users', () => {
  it('adds a user whose quota is typed with a decimal comma', async () => {
    const { owner } = await startClaimedDevice();
    await openAdmin(owner);

    await submitNewUser('Anna', 'initial password', '1,5');

    expect(await screen.findByText('0 B of 1.5 GB used')).toBeVisible();
    expect((await listUsers(owner))[1]).toMatchObject({ username: 'anna', quotaBytes: 1.5e9 });
  });

  it('gives each invalid field of a new user its own message', async () => {
    await openAdmin((await startClaimedDevice()).owner);

    await submitNewUser('an', 'short', '1,500');

    expect(await screen.findByText('A username has at least 3 characters.')).toBeVisible();
    expect(screen.getByText('Use at least 8 characters.')).toBeVisible();
    expect(await screen.findByText(/could mean thousands or decimals/)).toBeVisible();
  });

  it('explains a username that is taken', async () => {
    await openAdmin((await startClaimedDevice()).owner);

    await submitNewUser('owner', 'initial password', '');

    expect(await screen.findByText(/already has that username/)).toBeVisible();
  });

  it('changes a quota', async () => {
    const { device, owner } = await startClaimedDevice();
    await device.createMember('anna', GIGABYTE);
    await openAdmin(owner);

    await pressButton(/anna/);
    await pressButton('Change quota');
    await fillField('Quota', '50 GB');
    await pressButton('Save quota');

    expect(await screen.findByText('0 B of 50 GB used')).toBeVisible();
  });

  it('removes a user after a confirmation with their name and current amount of data', async () => {
    const { device, owner } = await startClaimedDevice();
    const member = await device.createMember('anna');
    await openAdmin(owner);
    await member.uploadFile('notes.txt', 'a'.repeat(2_000));

    await pressButton(/anna/);
    await pressButton('Remove user');
    await screen.findByText(/signs anna out and permanently deletes their 2 kB of files/);
    await pressButton('Remove and delete 2 kB');

    await screen.findByText('anna was removed');
    expect(await listUsers(owner)).toMatchObject([{ username: 'owner' }]);
  });

  it('offers no removal of the owner', async () => {
    await openAdmin((await startClaimedDevice()).owner);

    await pressButton(/owner \(you\)/);

    await screen.findByText('Change quota');
    expect(screen.queryByText('Remove user')).toBeNull();
  });

  it('disables "Add user" while the phone is offline', async () => {
    const phone = await openAdmin((await startClaimedDevice()).owner);

    phone.networkMonitor.setNetworkType('none');

    expect(await screen.findByRole('button', { name: 'Add user', disabled: true })).toBeVisible();
  });
});
