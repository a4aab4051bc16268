import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { launchApp } from './test-app';
import { startClaimedDevice } from './test-device';
import { createSignedInPhone } from './test-phone';

// react-native-zoom-toolkit passes dependency arrays, and Reanimated warns about each of them.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

/** Launches the owner's app after `uploadFiles` has filled the drive. */
export async function launchAfterUpload(uploadFiles) {
  const { device, owner } = await startClaimedDevice();
  const files = await uploadFiles(owner);
  const phone = createSignedInPhone(owner);
  const { services, terminate } = await launchApp(phone);
  const { account } = services.session.store.getState();
  return { device, owner, files, phone, services, account, terminate };
}

/** Uploads one photo for each `name: wall clock` entry, and returns the files by name. */
export async function uploadPhotos(client, wallClocksByName) {
  const content = await client.server.renderPhoto(0);
  const filesByName = {};
  for (const [name, wallClock] of Object.entries(wallClocksByName)) {
    filesByName[name] = await client.uploadFile(name, content, {
      takenAt: `${wallClock}:00-08:00`,
    });
  }
  return filesByName;
}

export function launchWithPhotos(wallClocksByName) {
  return launchAfterUpload(owner => uploadPhotos(owner, wallClocksByName));
}

export async function fireDrag(gestureTestId, translation) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, ...translation },
      { state: State.END, velocityX: 0, velocityY: 0, ...translation },
    ]),
  );
}

export function findShownPhoto(name) {
  return screen.findByRole('img', { name });
}

/** Swipes once the neighbor with the name `name` is mounted. */
export async function swipeToPhoto(name, translationX = -300) {
  await waitFor(() => {
    const elements = screen.queryAllByLabelText(name, { includeHiddenElements: true });
    expect(elements.map(element => element.props.role)).toContain('img');
  });
  await fireDrag('gallery-swipe', { translationX });
}

/** Returns the mounted image views whose URL ends with `path`. */
export function queryImages(path) {
  return screen
    .queryAllByTestId('remote-image', { includeHiddenElements: true })
    .filter(image => image.props.source.uri.endsWith(path));
}

export async function findImage(path) {
  await waitFor(() => expect(queryImages(path).length).toBeGreaterThan(0));
  return queryImages(path)[0];
}
