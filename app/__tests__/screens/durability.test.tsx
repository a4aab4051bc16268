import { File } from 'node:buffer';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { addCleanup } from '../support/cleanup';
import { launchApp, openTab, pressButton } from '../support/test-app';
import { startClaimedDevice } from '../support/test-device';
import { createSignedInPhone } from '../support/test-phone';

async function openAdmin(owner) {
  await launchApp(createSignedInPhone(owner));
  await openTab('Me');
  await pressButton(/^Admin/);
}

async function startReplicatedDevice() {
  const replicaDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'homestow-test-'));
  const unplugReplica = () => fs.rm(replicaDirectory, { recursive: true, force: true });
  addCleanup(unplugReplica);
  const { device, owner } = await startClaimedDevice({
    isRestartable: true,
    environment: { HOMESTOW_REPLICA_DIRECTORY: replicaDirectory },
  });
  await device.sendCommand('syncReplica');
  return { device, owner, unplugReplica };
}

describe('Admin', () => {
  it('says that there is no second copy', async () => {
    await openAdmin((await startClaimedDevice()).owner);

    expect(await screen.findByText('No second copy')).toBeOnTheScreen();
  });

  it('shows the last sync and the last verification', async () => {
    const { device, owner } = await startReplicatedDevice();
    await device.sendCommand('verifyChecksums');

    await openAdmin(owner);

    expect(await screen.findByText(/^Last copied .*\d/)).toBeOnTheScreen();
    expect(screen.getByText(/^Last checked .*\d/)).toBeOnTheScreen();
  });

  it('reports an unplugged replica', async () => {
    const { device, owner, unplugReplica } = await startReplicatedDevice();
    await unplugReplica();
    await expect(device.sendCommand('syncReplica')).rejects.toThrow('holds no replica');

    await openAdmin(owner);

    expect(await screen.findByText('The USB disk wasn’t found')).toBeOnTheScreen();
  });
});

it('a member repairs a corrupted file by uploading its original', async () => {
  const { device } = await startClaimedDevice();
  const member = await device.createMember('member');
  const file = await member.uploadFile('notes.txt', 'the only copy');
  await device.sendCommand('markFileCorrupted', file.id);
  const phone = createSignedInPhone(member);
  phone.filePicker.chooseFiles = async () => [new File(['the only copy'], 'notes.txt')];
  await launchApp(phone);
  await openTab('Me');

  await pressButton('Show');
  await screen.findByText('Do you still have the original?');
  await pressButton('notes.txt');
  await pressButton('Upload the original');

  expect(await screen.findByText('None of your files is damaged')).toBeOnTheScreen();
  expect(await member.listFileNames()).toEqual(['notes.txt']);
});
