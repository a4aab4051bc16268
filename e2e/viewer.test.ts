import sharp from 'sharp';
import { expect, it } from 'vitest';
import { getSuccessBody, TestClient } from '../server/test/support/test-client';
import { createPdf } from '../server/test/support/test-documents';
import { createJpeg, findRedCorner } from '../server/test/support/test-images';
import { OWNER_CLAIM } from '../server/test/support/test-server';
import { createVideo } from '../server/test/support/test-videos';
import { launchBrowser, startPreview } from './support/browser';
import { createPresentation } from './support/test-presentation';

/** Uploads the files, opens the owner's phone and taps the first of them. */
async function openFirstFile(contentsByName) {
  const { server, previewUrl } = await startPreview();
  const owner = new TestClient({ url: server.loopbackUrl });
  owner.session = getSuccessBody(await owner.post('/devices/claim', OWNER_CLAIM));
  for (const [name, content] of Object.entries(contentsByName)) {
    await owner.uploadFile(name, content);
  }
  const localUrls = [new URL(previewUrl).origin];
  const device = { deviceCode: server.deviceCode, name: 'Test drive', localUrls, remoteUrl: null };
  const storage = {
    secureStorage: JSON.stringify([['session', JSON.stringify(owner.session)]]),
    settingsStorage: JSON.stringify([['lastDevice', JSON.stringify(device)]]),
  };
  const page = await (await launchBrowser()).newPage({ viewport: { width: 390, height: 844 } });
  page.setDefaultTimeout(60_000);
  await page.addInitScript(`Object.assign(sessionStorage, ${JSON.stringify(storage)})`);
  await page.goto(`${previewUrl}phone.html`);
  await page.getByRole('button', { name: Object.keys(contentsByName)[0], exact: true }).click();
  return page;
}

/** Returns the names of the bright channels in the dominant color of `locator`. */
async function readMainColor(locator) {
  const { r, g, b } = (await sharp(await locator.screenshot()).stats()).dominant;
  return Object.entries({ red: r, green: g, blue: b })
    .filter(([, value]) => value > 128)
    .map(([name]) => name)
    .join();
}

it('acceptance check 10: a .pptx renders inside the app', async () => {
  const page = await openFirstFile({
    'trip.pptx': await createPresentation(['#ff0000', '#0000ff']),
  });

  await page.getByText('Page 1 of 2').waitFor();
  await expect.poll(() => readMainColor(page.getByRole('img', { name: 'Page 1' }))).toBe('red');
  await expect.poll(() => readMainColor(page.getByRole('img', { name: 'Page 2' }))).toBe('blue');
});

it('acceptance check 10: a .pdf renders inside the app', async () => {
  const page = await openFirstFile({ 'report.pdf': createPdf([{}, {}, {}]) });

  await page.getByText('Page 1 of 3').waitFor();
  expect(await findRedCorner(await page.locator('canvas').first().screenshot())).toBe('top left');
});

it('acceptance check 10: a .xyz shows "Preview not available" and downloads', async () => {
  const page = await openFirstFile({ 'data.xyz': 'unknown content' });
  await page.getByText('Preview not available').waitFor();

  const download = page.waitForEvent('download');
  await page.getByLabel('Download', { exact: true }).click();

  expect((await download).suggestedFilename()).toBe('data.xyz');
});

it('zooms a photo on a double tap', async () => {
  const page = await openFirstFile({ 'a.jpg': await createJpeg() });
  const photo = page.getByRole('img', { name: 'a.jpg' });

  await photo.dblclick();

  await expect.poll(async () => (await photo.boundingBox()).width).toBe(4 * 390);
});

it('plays the rendition of a video that the player cannot decode', async () => {
  const video = await createVideo({ name: 'clip.avi', options: '-c:v mjpeg' });
  const page = await openFirstFile({ 'clip.avi': video });

  await page.getByRole('button', { name: 'Play again' }).waitFor();

  expect(await page.locator('video').evaluate(element => element.videoWidth)).toBe(320);
});
