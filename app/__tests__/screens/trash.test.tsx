import { screen } from '@testing-library/react-native';
import { getUsedBytes, trashItems } from '../../../server/test/support/test-files';
import { pressButton } from '../support/test-app';
import { chooseFileAction, launchWithFiles, waitForFileNames } from '../support/test-files-tab';

async function openTrashWithTax() {
  const fixture = await launchWithFiles(({ owner, tax }) => trashItems(owner, tax));
  await pressButton('More options');
  await pressButton('Trash');
  await screen.findByText('Folder · 30 days left');
  return fixture;
}

it('undoes a delete', async () => {
  await launchWithFiles();
  await chooseFileAction('Tax', 'Delete');
  await waitForFileNames(['notes.txt']);

  await pressButton('Undo');

  await waitForFileNames(['Tax', 'notes.txt']);
});

it('shows a restored item in Files on the way back', async () => {
  await openTrashWithTax();

  await chooseFileAction('Tax', 'Restore');
  await screen.findByText('Trash is empty');
  await pressButton('Back');

  await waitForFileNames(['Tax', 'notes.txt']);
});

it('deletes an item forever after a confirmation', async () => {
  const { owner, notes } = await openTrashWithTax();

  await chooseFileAction('Tax', 'Delete forever');
  await screen.findByText('Delete “Tax” forever?');
  await pressButton('Delete forever');

  await screen.findByText('Trash is empty');
  expect(await getUsedBytes(owner)).toBe(notes.sizeBytes);
});
