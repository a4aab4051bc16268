import { expect, it } from 'vitest';
import { renderDemoPhoto } from '../dev/demo/demo-photo';
import { createMemberSession } from '../dev/server/create-member-session';
import { createCircle } from '../server/test/support/test-circles';
import { TestClient } from '../server/test/support/test-client';
import { OWNER_CLAIM, TEST_PASSWORD } from '../server/test/support/test-server';
import { launchBrowser, openPhone, startPreview } from './support/browser';

async function openCirclesTab(browser, { server, previewUrl }, username) {
  const { app } = await openPhone(browser, previewUrl);
  await app.getByRole('button', { name: 'Sign in' }).click();
  await app.getByLabel('Device code').fill(server.deviceCode);
  await app.getByLabel('Picture of the verification code').first().waitFor();
  await app.getByLabel('Username').fill(username);
  await app.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  const answerField = app.getByLabel('Verification code', { exact: true });
  await answerField.fill(server.adapters.captchaTextSource.answer);
  await answerField.press('Enter');
  await app.getByRole('tab', { name: 'Circles' }).click();
  return app;
}

it('acceptance check 8: a member sees a post of two photos within 5 seconds, with 1 unread', async () => {
  const preview = await startPreview();
  const { server } = preview;
  const endpoint = { url: server.loopbackUrl };
  const owner = new TestClient(
    endpoint,
    await server.services.device.claimDevice(OWNER_CLAIM, null),
  );
  const member = { username: 'anna', password: TEST_PASSWORD, quotaBytes: null };
  await createCircle(owner, [new TestClient(endpoint, await createMemberSession(server, member))]);
  await owner.uploadFile('a.jpg', await renderDemoPhoto(1));
  await owner.uploadFile('b.jpg', await renderDemoPhoto(2));
  const browser = await launchBrowser();
  const author = await openCirclesTab(browser, preview, 'owner');
  const reader = await openCirclesTab(browser, preview, 'anna');

  await author.getByRole('button', { name: 'Family' }).click();
  await author.getByRole('button', { name: 'Add files' }).click();
  await author.getByRole('checkbox', { name: 'a.jpg' }).click();
  await author.getByRole('checkbox', { name: 'b.jpg' }).click();
  await author.getByRole('button', { name: 'Add 2 items' }).click();
  await author.getByRole('button', { name: 'Send' }).click();

  await reader.getByLabel('1 unread', { exact: true }).waitFor({ timeout: 5_000 });
  await reader.getByText('owner shared 2 files').click();
  const loadedTiles = reader
    .getByRole('button', { name: /^[ab]\.jpg$/ })
    .and(reader.locator(':has(img[src^="blob:"])'));
  await expect.poll(() => loadedTiles.count()).toBe(2);
});
