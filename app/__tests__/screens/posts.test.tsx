import { fireEvent, screen } from '@testing-library/react-native';
import {
  createCircle,
  createComment,
  createPost,
  listPosts,
} from '../../../server/test/support/test-circles';
import { fillField, launchApp, pressButton, selectChip } from '../support/test-app';
import {
  launchInCircle,
  launchOnCirclesTab,
  startDeviceWithCircle,
  waitForTextRemoval,
} from '../support/test-circles';
import { createSignedInPhone } from '../support/test-phone';

/** The owner has posted "notes.xyz" with the text "Hello". */
async function startDeviceWithPost() {
  const family = await startDeviceWithCircle();
  const file = await family.owner.uploadFile('notes.xyz');
  return { ...family, file, post: await createPost(family.owner, family.circle, [file]) };
}

it('acceptance check 8: a member sees a post of two photos and an unread count of 1', async () => {
  const { device, owner, anna } = await startDeviceWithCircle();
  await anna.uploadFile('a.jpg', await device.renderPhoto(1));
  await anna.uploadFile('b.jpg', await device.renderPhoto(2));
  const { view: readerView } = await launchOnCirclesTab(owner);
  await launchInCircle(anna);

  await pressButton('Add files');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'a.jpg' }));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'b.jpg' }));
  await pressButton('Add 2 items');
  await pressButton('Send');

  expect(await readerView.findByText('anna shared 2 files')).toBeTruthy();
  expect(readerView.getByLabelText('1 unread')).toBeTruthy();
});

it('sends a file from Files to the chosen circle', async () => {
  const { anna } = await startDeviceWithCircle();
  const hiking = await createCircle(anna, [], 'Hiking');
  const file = await anna.uploadFile('route.txt');
  await launchApp(createSignedInPhone(anna));

  await pressButton('Options for route.txt');
  await pressButton('Send to a circle');
  await selectChip('Hiking');
  await fillField('Message (optional)', 'Saturday');
  await pressButton('Send');

  await screen.findByText('Sent to Hiking');
  expect(await listPosts(anna, hiking)).toMatchObject([
    { text: 'Saturday', fileItemIds: [file.id] },
  ]);
});

it('opens a posted item in the Viewer and saves a copy', async () => {
  const { anna } = await startDeviceWithPost();
  await launchInCircle(anna);

  await pressButton('notes.xyz');
  await pressButton('Save a copy');

  await screen.findByText('Saved to your files');
  expect(await anna.listFileNames()).toEqual(['notes.xyz']);
});

it('shows "Removed by owner" in the open feed when the source is deleted', async () => {
  const { owner, anna, file } = await startDeviceWithPost();
  await launchInCircle(anna);
  await screen.findByText('notes.xyz');

  await owner.delete(`/files/${file.id}`);

  expect(await screen.findByText('Removed by owner')).toBeOnTheScreen();
});

it('closes the Viewer when the posted item is deleted', async () => {
  const { owner, anna, file } = await startDeviceWithPost();
  await launchInCircle(anna);
  await pressButton('notes.xyz');
  await screen.findByText('Preview not available');

  await owner.delete(`/files/${file.id}`);

  expect(await screen.findByText('Removed by owner')).toBeOnTheScreen();
});

it("deletes one's own post", async () => {
  const { owner } = await startDeviceWithPost();
  await launchInCircle(owner);

  await pressButton('Options for the post by owner');
  await pressButton('Delete post');
  await screen.findByText('Delete this post?');
  await pressButton('Delete post');

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

it('keeps the feed readable and disables posting while the drive is unreachable', async () => {
  const { device, anna } = await startDeviceWithPost();
  await launchInCircle(anna);
  await screen.findByText('Hello');

  await device.sendCommand('setConnected', false);

  await screen.findByText('Drive unreachable');
  expect(screen.getByText('Hello')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add files' })).toBeDisabled();
});

describe('comments', () => {
  async function typeComment(text) {
    const family = await startDeviceWithPost();
    await launchInCircle(family.anna);
    await pressButton('Comment');
    await fillField('Write a comment', text);
    return family;
  }

  it('lists a sent comment and clears the field', async () => {
    await typeComment('Thank you');

    await pressButton('Send comment');

    expect(await screen.findByText('Thank you')).toBeOnTheScreen();
    expect(await screen.findByDisplayValue('')).toBeOnTheScreen();
  });

  it('keeps an unsent comment when the user leaves the post and returns', async () => {
    await typeComment('Half a thought');

    await pressButton('Back');
    await pressButton('Comment');

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  it('names the limit for a comment that is too long', async () => {
    await typeComment('x'.repeat(2_001));

    expect(await screen.findByText('Use at most 2,000 characters.')).toBeOnTheScreen();
  });

  it("deletes one's own comment", async () => {
    const { anna, post } = await startDeviceWithPost();
    await createComment(anna, post, 'Oops');
    await launchInCircle(anna);
    await pressButton('1 comment');

    await pressButton('Delete comment');
    await screen.findByText('Delete this comment?');
    await pressButton('Delete comment');
    await waitForTextRemoval('Delete this comment?');

    expect(await screen.findByText(/No comments yet/)).toBeOnTheScreen();
  });
});
