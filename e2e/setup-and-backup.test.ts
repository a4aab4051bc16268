import { expect, it } from 'vitest';
import { launchBrowser, openPhone, startPreview } from './support/browser';

async function setUpDevice() {
  const { previewUrl } = await startPreview();
  const { page, app } = await openPhone(await launchBrowser(), previewUrl);
  await app.getByRole('button', { name: 'Set up a new device' }).click();
  await app.getByText('Ready to set up').click();
  await app.getByLabel('Username').fill('anna');
  await app.getByLabel('Password', { exact: true }).fill('correct horse');
  await app.getByLabel('Confirm password').fill('correct horse');
  await app.getByRole('button', { name: 'Finish setup' }).click();
  return { page, app };
}

async function backUpThreePhotos({ page, app }) {
  await page.getByRole('button', { name: 'Take 3 demo photos' }).click();
  await page.getByText('Added 3 to the library.').waitFor();
  await app.getByRole('tab', { name: 'Backup' }).click();
  await app.getByRole('switch', { name: 'Automatic backup' }).click();
  await app.getByText('Everything is backed up').waitFor();
}

it('acceptance check 1: setup opens Home with empty Files, Photos and Circles', async () => {
  const { app } = await setUpDevice();

  for (const name of ['Files', 'Photos', 'Circles']) {
    await app.getByRole('tab', { name }).click();
    await expect.poll(() => app.getByText(`No ${name.toLowerCase()} yet`).isVisible()).toBe(true);
  }
});

it('acceptance check 5: three backed-up photos show thumbnails under Photos', async () => {
  const { page, app } = await setUpDevice();
  await backUpThreePhotos({ page, app });

  await app.getByRole('tab', { name: 'Files' }).click();
  await app.getByRole('radio', { name: 'Photos' }).click();

  await expect.poll(() => app.locator('img[src^="blob:"]').count()).toBe(3);
});

it('acceptance check 6: "Back up now" uploads nothing a second time', async () => {
  const { page, app } = await setUpDevice();
  const uploadUrls = [];
  page.on(
    'request',
    request => request.url().includes('/uploads/') && uploadUrls.push(request.url()),
  );
  await backUpThreePhotos({ page, app });

  const hashCheck = page.waitForResponse('**/backup/hash-check');
  await app.getByRole('button', { name: 'Back up now' }).click();
  await hashCheck;
  await app.getByText('Everything is backed up').waitFor();

  expect(uploadUrls).toHaveLength(3);
});
