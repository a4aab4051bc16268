import { expect, it } from 'vitest';
import { renderDemoPhoto } from '../dev/demo/demo-photo';
import { createLink } from '../server/test/support/test-links';
import { startClaimedServer } from '../server/test/support/test-server';
import { launchBrowser } from './support/browser';

async function openLinkToTwoPhotos(pageOptions) {
  const { owner } = await startClaimedServer();
  const link = await createLink(owner, [
    await owner.uploadFile('lake.jpg', await renderDemoPhoto(1)),
    await owner.uploadFile('hills.jpg', await renderDemoPhoto(2)),
  ]);
  const page = await (await launchBrowser()).newPage(pageOptions);
  await page.goto(link.url);
  return { owner, link, page };
}

it('acceptance check 9: a link shows its two files until it is revoked', async () => {
  const { owner, link, page } = await openLinkToTwoPhotos();
  const getImageWidths = () =>
    page.locator('img').evaluateAll(images => images.map(image => image.naturalWidth));
  await expect.poll(getImageWidths).toEqual([400, 400]);

  await owner.delete(`/share-links/${link.id}`);
  await page.reload();

  expect(await page.getByRole('heading').textContent()).toContain('link no longer available');
});

it('lets a recipient without JavaScript go to the next photo and download it', async () => {
  const { page } = await openLinkToTwoPhotos({ javaScriptEnabled: false });

  await page.getByRole('link', { name: 'lake.jpg' }).click();
  await page.getByRole('link', { name: 'Next' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download' }).click();

  expect((await download).suggestedFilename()).toBe('hills.jpg');
});
