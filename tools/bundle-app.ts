import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'app');
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

async function assertNoDevSources(sourceMapPath: string): Promise<void> {
  const { sources }: { sources: string[] } = JSON.parse(await fs.readFile(sourceMapPath, 'utf8'));
  const devSources = sources.filter(
    source =>
      source.startsWith(path.join(ROOT_DIRECTORY, 'dev/')) || source.includes('/react-native-web/'),
  );
  if (devSources.length > 0) {
    throw new Error(`the release bundle contains development sources: ${devSources.join(', ')}`);
  }
}

/** Builds Metro's release bundle and compiles it to Hermes bytecode, as the native builds do. */
async function bundlePlatform(platform: string): Promise<void> {
  const outputDirectory = path.join(APP_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const runCommand = execa({ cwd: APP_DIRECTORY, preferLocal: true, stderr: 'inherit' });
  await fs.mkdir(outputDirectory, { recursive: true });

  await runCommand`react-native bundle --platform ${platform} --dev false --minify false
    --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map
    --assets-dest ${outputDirectory}`;
  await assertNoDevSources(`${bundlePath}.map`);
  await runCommand`${HERMESC_PATH} -O -w -emit-binary -out ${bundlePath}.hbc ${bundlePath}`;
  console.log(`${platform}: ${path.relative(ROOT_DIRECTORY, bundlePath)}.hbc`);
}

await Promise.all([bundlePlatform('ios'), bundlePlatform('android')]);
