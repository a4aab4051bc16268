import { screen, waitFor } from '@testing-library/react-native';
import { createLink, listLinks } from '../../../server/test/support/test-links';
import { openTab, pressButton, setSwitch } from '../support/test-app';
import {
  chooseFileAction,
  launchWithFiles,
  longPressFile,
  toggleFile,
} from '../support/test-files-tab';

async function openShareLinksWithOneLink() {
  const { owner, phone, notes } = await launchWithFiles();
  const link = await createLink(owner, [notes, await owner.uploadFile('second.bin')]);
  await owner.get(link.path);
  await openTab('Me');
  await pressButton('Share Links');
  return { owner, phone, link };
}

it('acceptance check 9: a link made in the app serves two files until it is revoked', async () => {
  const { phone } = await launchWithFiles(setup => setup.owner.uploadFile('second.bin'));
  await longPressFile('notes.txt');
  await toggleFile('second.bin');
  await pressButton('Share');
  await pressButton('Share link');
  await pressButton('Share anyway');
  await waitFor(() => expect(phone.shareSheet.sharedUrls).toHaveLength(1));
  const fetchPage = async () => (await fetch(phone.shareSheet.sharedUrls[0])).text();
  expect(await fetchPage()).toMatch(/notes\.txt.*second\.bin/s);

  await openTab('Me');
  await pressButton('Share Links');
  await pressButton('Revoke');
  await pressButton('Revoke link');

  await screen.findByText('Revoked');
  expect(await fetchPage()).toContain('link no longer available');
});

it('says before sharing that a link of a drive without a relay opens only at home', async () => {
  const { owner } = await launchWithFiles();

  await chooseFileAction('notes.txt', 'Share link');

  expect(await screen.findByText('This link opens only at home')).toBeOnTheScreen();
  expect(await listLinks(owner)).toEqual([]);
});

it('passes a new link to the system share sheet', async () => {
  const { owner, phone, notes } = await launchWithFiles();

  await chooseFileAction('notes.txt', 'Share link');
  await pressButton('Share anyway');

  await waitFor(() => expect(phone.shareSheet.sharedUrls).toHaveLength(1));
  expect(await listLinks(owner)).toMatchObject([
    { url: phone.shareSheet.sharedUrls[0], fileItemIds: [notes.id] },
  ]);
});

describe('Share Links', () => {
  it('lists the item count, the date and the views', async () => {
    await openShareLinksWithOneLink();

    expect(await screen.findByText(/^2 items · .*\d{4} · 1 view$/)).toBeOnTheScreen();
  });

  it('copies a link', async () => {
    const { phone, link } = await openShareLinksWithOneLink();

    await pressButton('Copy');

    expect(phone.clipboard.text).toBe(link.url);
  });

  it('shares a link again', async () => {
    const { phone, link } = await openShareLinksWithOneLink();

    await pressButton('Share again');

    expect(phone.shareSheet.sharedUrls).toEqual([link.url]);
  });

  it('includes locations on request', async () => {
    await openShareLinksWithOneLink();

    await pressButton('Location');
    await setSwitch('Show where photos and videos were taken', true);
    await pressButton('Close');

    expect(await screen.findByText('Includes locations')).toBeOnTheScreen();
  });

  it('revokes a link after a confirmation', async () => {
    const { owner, link } = await openShareLinksWithOneLink();

    await pressButton('Revoke');
    await pressButton('Revoke link');

    await screen.findByText('Revoked');
    expect((await owner.get(link.path)).status).toBe(410);
  });
});
