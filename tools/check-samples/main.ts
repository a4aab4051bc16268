// Uploads the files that a directory's manifest.json lists to a temporary drive, and compares what
// the drive reports with the manifest.
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { exitWithError, OperatorError } from '@homestow/runtime';
import { startDevServer, type DevServer } from '../../dev/server/dev-server';
import { listMismatches } from './compare-sample';
import { readManifest } from './manifest';
import { SampleClient } from './sample-client';

/** Returns true if every file matches. */
async function checkSamples(server: DevServer, sampleDirectory: string): Promise<boolean> {
  const samples = await readManifest(sampleDirectory);
  const client = new SampleClient(server.loopbackUrl);
  await client.claimDevice();

  let matchCount = 0;
  for (const sample of samples) {
    const mismatches = await client
      .uploadFile(path.join(sampleDirectory, sample.path))
      .then(fileItemId => listMismatches(server, client, sample, fileItemId))
      .catch((error: unknown) => [String(error)]);
    console.log(`${mismatches.length === 0 ? 'ok  ' : 'FAIL'} ${sample.path}`);
    mismatches.forEach(mismatch => console.log(`       ${mismatch}`));
    matchCount += mismatches.length === 0 ? 1 : 0;
  }
  console.log(`${matchCount} of ${samples.length} files match`);
  return matchCount === samples.length;
}

async function main(): Promise<void> {
  const [sampleDirectory] = process.argv.slice(2);
  if (!sampleDirectory) {
    throw new OperatorError('Usage: npm run check:samples -- <directory with a manifest.json>');
  }
  const dataDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'homestow-samples-'));
  const server = await startDevServer({
    HOMESTOW_PORT: '0',
    HOMESTOW_DATA_DIRECTORY: dataDirectory,
  });
  try {
    // npm runs a script in the project's root, and passes the caller's directory in INIT_CWD.
    const absoluteDirectory = path.resolve(process.env.INIT_CWD ?? '.', sampleDirectory);
    process.exitCode = (await checkSamples(server, absoluteDirectory)) ? 0 : 1;
  } finally {
    await server.stop();
    await fs.rm(dataDirectory, { recursive: true, force: true });
  }
}

main().catch(exitWithError);
