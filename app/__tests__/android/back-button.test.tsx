import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { pressButton } from '../support/test-app';
import { launchWithFiles, longPressFile, waitForFileNames } from '../support/test-files-tab';

/** Emits the event that the activity sends to React Native. */
function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

it('ends the selection before it leaves the directory', async () => {
  await launchWithFiles();
  await pressButton('Tax');
  await longPressFile('2024');

  await pressBackButton();
  await waitForFileNames(['2024']);
  await pressBackButton();

  await waitForFileNames(['Tax', 'notes.txt']);
});

it('closes a sheet and stays in the directory', async () => {
  await launchWithFiles();
  await pressButton('Tax');
  await pressButton('Options for 2024');
  await screen.findByText('Rename');

  await pressBackButton();

  await waitForFileNames(['2024']);
  expect(screen.queryByText('Rename')).toBeNull();
});

it('returns to the previous screen', async () => {
  await launchWithFiles();
  await pressButton('More options');
  await pressButton('Trash');
  await screen.findByText('Trash is empty');

  await pressBackButton();

  await waitForFileNames(['Tax', 'notes.txt']);
});

it('exits the app from the root of Files', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await launchWithFiles();
  await waitForFileNames(['Tax', 'notes.txt']);

  await pressBackButton();

  expect(exitApp).toHaveBeenCalledTimes(1);
});
