import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { formatLocalDate } from '../../src/domain/local-time';
import { launchApp, openTab, pressButton, selectChip } from '../support/test-app';
import {
  findShownPhoto,
  fireDrag,
  launchWithPhotos,
  swipeToPhoto,
  uploadPhotos,
} from '../support/test-viewer';

const THREE_PHOTOS = {
  'evening.jpg': '2023-11-23T16:09',
  'morning.jpg': '2023-11-23T08:00',
  'old.jpg': '2019-05-04T10:00',
};

/** One photo in each month of 2020, named after its month. */
const MONTHLY_PHOTOS = Object.fromEntries(
  Array.from({ length: 12 }, (_value, index) => {
    const month = `2020-${String(index + 1).padStart(2, '0')}`;
    return [`${month}.jpg`, `${month}-15T10:00`];
  }),
);

async function openPhotos(wallClocksByName) {
  const app = await launchWithPhotos(wallClocksByName);
  await openTab('Photos');
  await screen.findByLabelText('Photo roll');
  return app;
}

it('groups photos under the month and day of their wall clock', async () => {
  await openPhotos(THREE_PHOTOS);

  for (const name of ['November 2023', 'Thu, Nov 23', 'May 2019', 'Sat, May 4']) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
});

it('shows a photo from another phone without a refresh', async () => {
  const { owner } = await openPhotos(THREE_PHOTOS);

  await uploadPhotos(owner, { 'new.jpg': '2024-01-01T10:00' });

  expect(await screen.findByLabelText('new.jpg')).toBeOnTheScreen();
});

it('scrubs to the oldest month without loading the months between', async () => {
  const { account } = await openPhotos(MONTHLY_PHOTOS);
  const getSpy = jest.spyOn(account.apiClient, 'get');
  const contentOffset = { x: 0, y: 10 };
  fireEvent.scroll(screen.getByLabelText('Photo roll'), { nativeEvent: { contentOffset } });
  await screen.findByLabelText('Month');

  await fireDrag('roll-scrubber', { translationY: 2_000 });

  await screen.findByLabelText('2020-01.jpg');
  const requestedDates = getSpy.mock.calls.map(([, query]) => query?.date);
  expect(requestedDates).toContain('2020-01-15');
  expect(requestedDates).not.toContain('2020-06-15');
});

it('jumps to the month that is chosen in the sheet', async () => {
  await openPhotos(MONTHLY_PHOTOS);

  await pressButton('Jump to a month');
  await selectChip('Feb');

  expect(await screen.findByLabelText('2020-02.jpg')).toBeOnTheScreen();
});

it('opens the photos of the same day in an earlier year from Memories', async () => {
  const today = formatLocalDate(Date.now());
  // Four years back, 29 February exists as well.
  const date = `${Number(today.slice(0, 4)) - 4}${today.slice(4)}`;
  await openPhotos({ 'cake.jpg': `${date}T15:00`, 'gifts.jpg': `${date}T09:00` });

  await pressButton('4 years ago');
  await swipeToPhoto('gifts.jpg');

  expect(await findShownPhoto('gifts.jpg')).toBeOnTheScreen();
});

it('swipes from a photo to the newer month before it', async () => {
  await openPhotos(THREE_PHOTOS);
  await pressButton('old.jpg');

  await swipeToPhoto('morning.jpg', 300);

  expect(await findShownPhoto('morning.jpg')).toBeOnTheScreen();
});

it('deletes a day that is selected as a whole', async () => {
  const { owner } = await openPhotos(THREE_PHOTOS);
  fireEvent(await screen.findByLabelText('evening.jpg'), 'longPress');
  fireEvent.press(await screen.findByLabelText('Select all from Thu, Nov 23'));
  await screen.findByText('2 selected');

  await pressButton('Delete');

  await waitFor(() => expect(screen.queryAllByText('November 2023').length).toBe(0));
  expect(await owner.listFileNames()).toEqual(['old.jpg']);
});

it('offers every way to share from the selection bar', async () => {
  await openPhotos(THREE_PHOTOS);
  fireEvent(await screen.findByLabelText('evening.jpg'), 'longPress');

  await pressButton('Share');

  for (const name of ['Share link', 'Send to a circle', 'Send to another app']) {
    expect(await screen.findByRole('button', { name })).toBeEnabled();
  }
});

it('hides the tab bar until the selection ends', async () => {
  await openPhotos(THREE_PHOTOS);

  await pressButton('Select photos');
  await waitFor(() => expect(screen.queryAllByTestId('tab-Files').length).toBe(0));
  await pressButton('Cancel selection');

  expect(await screen.findByTestId('tab-Files')).toBeOnTheScreen();
});

it('opens the cached roll after a restart without a network', async () => {
  const { phone, terminate } = await openPhotos(THREE_PHOTOS);
  await waitFor(() => expect([...phone.cacheStorage.items.keys()].join()).toContain('2019-05-04'));
  await terminate();
  phone.networkMonitor.setNetworkType('none');

  await launchApp(phone);
  await openTab('Photos');

  await screen.findByText('May 2019');
  expect(await screen.findByLabelText('old.jpg')).toBeOnTheScreen();
});
