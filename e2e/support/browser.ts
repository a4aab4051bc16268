import { execaSync } from 'execa';
import { chromium } from 'playwright-core';
import { mergeConfig, preview } from 'vite';
import { onTestFinished } from 'vitest';
import { createPreviewServerConfig } from '../../dev/preview/vite/server-config';
import { startDevServer } from '../../dev/server/dev-server';
import { createTemporaryDirectory } from '../../server/test/support/temporary-directory';

/** Starts Chromium from `CHROMIUM_PATH` or PATH. It closes when the current test ends. */
export async function launchBrowser() {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? execaSync('which', ['chromium']).stdout,
    args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  });
  onTestFinished(() => browser.close());
  return browser;
}

/** Starts an unclaimed dev server and serves the built preview in front of it. */
export async function startPreview() {
  const server = await startDevServer({
    HOMESTOW_PORT: '0',
    HOMESTOW_LOG_LEVEL: 'error',
    HOMESTOW_DATA_DIRECTORY: await createTemporaryDirectory(),
  });
  onTestFinished(() => server.stop());
  const previewServer = await preview(
    mergeConfig(createPreviewServerConfig(server), { preview: { port: 0 } }),
  );
  onTestFinished(() => previewServer.close());
  return { server, previewUrl: previewServer.resolvedUrls.local[0] };
}

/** Opens one phone. `page` is the control panel, and `app` the frame with the app. */
export async function openPhone(browser, previewUrl) {
  const page = await browser.newPage({ viewport: { width: 900, height: 900 } });
  page.setDefaultTimeout(60_000);
  await page.goto(previewUrl);
  return { page, app: page.frameLocator('#phone') };
}
