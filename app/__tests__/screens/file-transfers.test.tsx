import { GIGABYTE, MEGABYTE } from '@homestow/contract';
import { act, screen } from '@testing-library/react-native';
import { trashItems } from '../../../server/test/support/test-files';
import { FileRow } from '../../src/presentation/components/FileRow';
import { TransferRow } from '../../src/presentation/screens/files/TransferRow';
import { launchApp, pressButton } from '../support/test-app';
import { startClaimedDevice } from '../support/test-device';
import { chooseFileAction, launchWithFiles, waitForFileNames } from '../support/test-files-tab';
import { createSignedInPhone } from '../support/test-phone';
import { offerFiles, stallNextChunk } from '../support/test-transfers';

async function pickFiles(phone, contentsByName) {
  offerFiles(phone, contentsByName);
  await pressButton('Upload');
}

describe('uploads', () => {
  it('sends several files into the open directory', async () => {
    const { phone } = await launchWithFiles();
    await pressButton('Tax');
    await waitForFileNames(['2024']);

    await pickFiles(phone, { 'bill.pdf': 'bill', 'empty.txt': '' });

    await waitForFileNames(['2024', 'bill.pdf', 'empty.txt']);
    expect(await screen.findByText('2 files uploaded')).toBeOnTheScreen();
  });

  it('acceptance check 11: refuses 20 MB when 990 MB of 1 GB are used', async () => {
    const { device } = await startClaimedDevice();
    const member = await device.createMember('member', GIGABYTE);
    await device.sendCommand('insertFileRows', 1, {
      ownerId: member.userId,
      sizeBytes: 990 * MEGABYTE,
    });
    const phone = createSignedInPhone(member);
    await launchApp(phone);

    await pickFiles(phone, { 'video.mp4': new Uint8Array(20 * MEGABYTE) });

    expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
    expect(screen.queryByText('Empty Trash')).toBeNull();
    expect(phone.fileTransfer.putRequests).toEqual([]);
    expect((await member.get('/me')).body.usedBytes).toBe(990 * MEGABYTE);
  });

  it('offers to empty Trash when that makes room, and then uploads', async () => {
    const { device } = await startClaimedDevice();
    const member = await device.createMember('member', 10);
    await trashItems(member, await member.uploadFile('old.txt', '12345678'));
    const phone = createSignedInPhone(member);
    await launchApp(phone);
    await screen.findByText('No files yet');
    await pickFiles(phone, { 'new.txt': '12345' });

    await pressButton('Empty Trash');
    await pressButton('Delete forever');

    await waitForFileNames(['new.txt']);
  });

  it('cancels one file and continues with the next', async () => {
    const { owner, phone } = await launchWithFiles();
    const stalledChunk = stallNextChunk(phone);
    await pickFiles(phone, { 'first.txt': 'first', 'second.txt': 'second' });
    await stalledChunk;

    await pressButton('Details');
    await pressButton('Cancel first.txt');

    await screen.findByText('6 B · Uploaded');
    expect(await owner.listFileNames()).toEqual(['Tax', 'notes.txt', 'second.txt']);
  });

  it('renders neither the list nor the banner when progress advances', async () => {
    const { phone } = await launchWithFiles();
    await waitForFileNames(['Tax', 'notes.txt']);
    const stalledChunk = stallNextChunk(phone);
    await pickFiles(phone, { 'data.bin': '0123456789' });
    const { onProgress } = await stalledChunk;
    await screen.findByText('0 B of 10 B · data.bin');
    // A component receives a new props object whenever its parent renders.
    const readProps = () =>
      [FileRow, TransferRow].map(type => screen.UNSAFE_getAllByType(type)[0].props);
    const [rowProps, bannerProps] = readProps();

    act(() => onProgress(4));

    expect(screen.getByText('4 B of 10 B · data.bin')).toBeOnTheScreen();
    expect(readProps()[0]).toBe(rowProps);
    expect(readProps()[1]).toBe(bannerProps);
  });
});

describe('downloads', () => {
  const addPhoto = ({ owner }) => owner.uploadFile('beach.jpg');

  it('confirms that a photo is in the gallery', async () => {
    const { phone } = await launchWithFiles(addPhoto);

    await chooseFileAction('beach.jpg', 'Download');

    expect(await screen.findByText('Saved to this phone’s gallery')).toBeOnTheScreen();
    expect(await phone.galleryWriter.receivedFiles[0].text()).toBe('content of beach.jpg');
  });

  it('points to the settings when the gallery permission is denied', async () => {
    const { phone } = await launchWithFiles(addPhoto);
    phone.galleryWriter.isPermissionGranted = false;

    await chooseFileAction('beach.jpg', 'Download');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});
