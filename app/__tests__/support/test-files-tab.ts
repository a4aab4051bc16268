import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTaxTree } from '../../../server/test/support/test-files';
import { launchApp, pressButton } from './test-app';
import { startClaimedDevice } from './test-device';
import { createSignedInPhone } from './test-phone';

/** Opens Files on `Tax/2024/return.pdf` and `notes.txt`, after `prepareFiles` has changed them. */
export async function launchWithFiles(prepareFiles = async () => {}) {
  const { device, owner } = await startClaimedDevice();
  const files = { ...(await createTaxTree(owner)), notes: await owner.uploadFile('notes.txt') };
  await prepareFiles({ device, owner, ...files });
  const phone = createSignedInPhone(owner);
  return { device, owner, phone, ...files, app: await launchApp(phone) };
}

export async function chooseFileAction(fileName, actionLabel) {
  await pressButton(`Options for ${fileName}`);
  await pressButton(actionLabel);
}

export async function longPressFile(name) {
  fireEvent(await screen.findByRole('button', { name }), 'longPress');
}

export async function toggleFile(name) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

/** Waits until the list shows exactly `expectedNames`, in that order. */
export function waitForFileNames(expectedNames) {
  return waitFor(() => {
    // FlashList recycles its cells, so their order in the tree is not the order on the screen.
    const names = screen
      .queryAllByLabelText(/^Options for /)
      .sort((first, second) => getCellIndex(first) - getCellIndex(second))
      .map(button => button.props.accessibilityLabel.replace('Options for ', ''));
    expect(names).toEqual(expectedNames);
  });
}

function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}
