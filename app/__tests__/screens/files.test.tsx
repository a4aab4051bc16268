import { screen, waitFor } from '@testing-library/react-native';
import { listPaths, trashItems } from '../../../server/test/support/test-files';
import { fillField, launchApp, pressButton, selectChip } from '../support/test-app';
import {
  chooseFileAction,
  launchWithFiles,
  longPressFile,
  toggleFile,
  waitForFileNames,
} from '../support/test-files-tab';
import { createSignedInPhone } from '../support/test-phone';

async function searchFor(text) {
  await pressButton('Search');
  await fillField('Search your files', text);
}

it('acceptance check 4: another user neither sees nor finds "Tax"', async () => {
  const { device, app } = await launchWithFiles();
  await waitForFileNames(['Tax', 'notes.txt']);
  await app.terminate();

  await launchApp(createSignedInPhone(await device.createMember('member')));
  expect(await screen.findByText('No files yet')).toBeOnTheScreen();
  await searchFor('Tax');

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

describe('browsing', () => {
  it('returns to an ancestor through the breadcrumb', async () => {
    await launchWithFiles();
    await pressButton('Tax');
    await pressButton('2024');
    await waitForFileNames(['return.pdf']);

    await pressButton('Tax');

    await waitForFileNames(['2024']);
  });

  it('leaves a directory that another phone deleted', async () => {
    const { owner, tax } = await launchWithFiles();
    await pressButton('Tax');
    await waitForFileNames(['2024']);

    await trashItems(owner, tax);

    await waitForFileNames(['notes.txt']);
  });

  it('lists a category across directories, newest first', async () => {
    await launchWithFiles(({ owner }) => owner.uploadFile('zoo.txt'));

    await selectChip('Documents');

    await waitForFileNames(['zoo.txt', 'notes.txt', 'return.pdf']);
  });

  it('applies the sort that the user picked to a category too', async () => {
    await launchWithFiles(({ owner }) => owner.uploadFile('zoo.txt'));
    await pressButton('Sort');
    await pressButton('Smallest first');

    await selectChip('Documents');

    await waitForFileNames(['return.pdf', 'zoo.txt', 'notes.txt']);
  });

  it('remembers the grid after a restart', async () => {
    const { app, phone } = await launchWithFiles();
    await pressButton('Show as grid');
    await app.terminate();

    await launchApp(phone);

    expect(await screen.findByLabelText('Show as list')).toBeOnTheScreen();
  });

  it('searches all directories and stores no result on the phone', async () => {
    const { phone } = await launchWithFiles();

    await searchFor('RÉTURN');

    await waitForFileNames(['return.pdf']);
    await pressButton('Close search');
    await waitForFileNames(['Tax', 'notes.txt']);
    expect([...phone.cacheStorage.items.values()].join()).not.toContain('return.pdf');
  });
});

describe('organizing', () => {
  it('creates a directory inside the open directory', async () => {
    await launchWithFiles();
    await pressButton('Tax');
    await waitForFileNames(['2024']);

    await pressButton('New folder');
    await fillField('Name', ' 2025 ');
    await pressButton('Create');

    await waitForFileNames(['2024', '2025']);
  });

  it('names the cause when a name is not allowed', async () => {
    await launchWithFiles();

    await chooseFileAction('notes.txt', 'Rename');
    await fillField('Name', '1/2.txt');
    await pressButton('Save');

    expect(await screen.findByText('A name can’t contain “/”.')).toBeOnTheScreen();
  });

  it('tells the user the name that a clash produced', async () => {
    await launchWithFiles();

    await chooseFileAction('notes.txt', 'Rename');
    await fillField('Name', 'tax');
    await pressButton('Save');

    expect(await screen.findByText(/this is now “tax \(1\)”/)).toBeOnTheScreen();
    await waitForFileNames(['Tax', 'tax (1)']);
  });

  it('moves a selection into a directory that is created in the picker', async () => {
    const { owner } = await launchWithFiles();
    await longPressFile('Tax');
    await toggleFile('notes.txt');

    await pressButton('Move');
    await pressButton('New folder');
    await fillField('Name', 'Old');
    await pressButton('Create');
    await pressButton('Move here');

    await waitForFileNames(['Old']);
    expect(await listPaths(owner)).toEqual(expect.arrayContaining(['Old/Tax', 'Old/notes.txt']));
  });

  it('does not offer a directory as its own destination', async () => {
    await launchWithFiles();

    await chooseFileAction('Tax', 'Move');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Tax' })).toBeDisabled());
  });

  it('selects all, including items that are not loaded', async () => {
    await launchWithFiles(({ device, owner }) =>
      device.sendCommand('insertFileRows', 600, { ownerId: owner.userId }),
    );
    await longPressFile('Tax');

    await pressButton('Select all');

    expect(await screen.findByText('602 selected')).toBeOnTheScreen();
  });
});
