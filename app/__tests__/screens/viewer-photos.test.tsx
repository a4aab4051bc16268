import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/test-app';
import {
  findImage,
  findShownPhoto,
  launchAfterUpload,
  launchWithPhotos,
  queryImages,
  swipeToPhoto,
  uploadPhotos,
} from '../support/test-viewer';

const TWO_PHOTOS = { 'a.jpg': '2023-11-23T16:09', 'z.jpg': '2019-05-04T10:00' };

async function openFirstPhoto() {
  const app = await launchWithPhotos(TWO_PHOTOS);
  await pressButton('a.jpg');
  await findShownPhoto('a.jpg');
  return app;
}

it('swipes to a photo on a page of the list that was not loaded', async () => {
  await launchAfterUpload(async owner => {
    await uploadPhotos(owner, TWO_PHOTOS);
    for (let index = 0; index < 100; index++) {
      await owner.uploadFile(`m${index}.bin`);
    }
  });
  fireEvent.press(await screen.findByLabelText('a.jpg'));

  await swipeToPhoto('z.jpg');

  expect(await findShownPhoto('z.jpg')).toBeOnTheScreen();
});

it('requests the image of the next photo before the swipe', async () => {
  const { files } = await openFirstPhoto();

  expect(queryImages(`/files/${files['z.jpg'].id}/image`).length).toBe(1);
});

it('shows the wall clock of the camera in Details', async () => {
  await openFirstPhoto();

  await pressButton('Details');

  expect(await screen.findByText(/Nov 23, 2023 · 4:09\sPM/)).toBeOnTheScreen();
});

it('shows the next photo after a delete, and the deleted one again after Undo', async () => {
  await openFirstPhoto();
  await pressButton('Delete');
  await findShownPhoto('z.jpg');

  await pressButton('Undo');

  expect(await findShownPhoto('a.jpg')).toBeOnTheScreen();
});

describe('an image', () => {
  async function findThumbnail() {
    const app = await launchWithPhotos(TWO_PHOTOS);
    const path = app.files['a.jpg'].thumbnailUrl;
    const image = await findImage(path);
    return { ...app, path, image, getSource: () => queryImages(path)[0].props.source };
  }

  it('keeps its request after it has loaded, when the access token changes', async () => {
    const { account, owner, image, getSource } = await findThumbnail();
    fireEvent(image, 'load');

    act(() => account.apiClient.sessionStore.setState({ accessToken: 'refreshed' }));

    expect(getSource().headers).toEqual({ Authorization: `Bearer ${owner.session.accessToken}` });
  });

  it('comes from the cache, with no credentials, while the phone is offline', async () => {
    const { device, phone, path, getSource } = await findThumbnail();

    act(() => phone.networkMonitor.setNetworkType('none'));

    await screen.findByText('Your phone is offline');
    expect(getSource()).toEqual({ uri: device.url + path });
  });
});

describe('Show on TV', () => {
  async function waitForShownCount(device, expectedCount) {
    await waitFor(async () => {
      const { shownImages } = await device.sendCommand('readAdapter', 'mediaRendererClient');
      expect(shownImages.map(image => image.targetId)).toEqual(
        Array(expectedCount).fill('living-room-tv'),
      );
    });
  }

  it('sends the next photo to the TV after a swipe', async () => {
    const { device, account, files } = await openFirstPhoto();
    await pressButton('Show on TV');
    await pressButton('Living room TV');
    await waitForShownCount(device, 1);
    const showSpy = jest.spyOn(account.castTarget, 'show');

    await swipeToPhoto('z.jpg');

    await waitForShownCount(device, 2);
    expect(showSpy.mock.calls).toEqual([[`/files/${files['z.jpg'].id}/image`]]);
  });

  it('says what to check when no TV is found', async () => {
    const { device } = await openFirstPhoto();
    await device.sendCommand('updateAdapter', 'mediaRendererClient', { renderers: [] });

    await pressButton('Show on TV');

    expect(await screen.findByText(/Switch the TV on/)).toBeOnTheScreen();
  });

  it('says what to do when the TV rejects the photo', async () => {
    const { device } = await openFirstPhoto();
    const failureCode = 'cast_rejected';
    await device.sendCommand('updateAdapter', 'mediaRendererClient', { failureCode });

    await pressButton('Show on TV');
    await pressButton('Living room TV');

    expect(await screen.findByText(/The TV didn’t accept the photo/)).toBeOnTheScreen();
  });
});
