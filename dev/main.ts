import { fileURLToPath } from 'node:url';
import { exitWithError, stopOnSignal } from '@homestow/runtime';
import { execa } from 'execa';
import { createServer } from 'vite';
import { createPreviewServerConfig } from './preview/vite/server-config';
import { startFromCommandLine } from './server/start-from-command-line';

async function main(): Promise<void> {
  const server = await startFromCommandLine();

  const preview = await createServer(createPreviewServerConfig(server));
  await preview.listen();
  console.log(`Preview:      ${preview.resolvedUrls?.local[0]}`);

  const metro = execa(
    'react-native',
    ['start', '--no-interactive', '--host', server.address.address],
    {
      cwd: fileURLToPath(new URL('../app', import.meta.url)),
      preferLocal: true,
      stdio: ['ignore', 'inherit', 'inherit'],
      // The drive and the preview work without Metro, which prints its own errors.
      reject: false,
    },
  );

  stopOnSignal(async () => {
    metro.kill();
    await Promise.all([metro, preview.close(), server.stop()]);
  });
}

main().catch(exitWithError);
