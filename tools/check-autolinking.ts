// Runs the steps of a native build that need no SDK: autolinking and Codegen.
import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'app');

/** app/react-native.config.js may unlink these. */
const OPTIONAL_LIBRARY_PATTERNS = {
  android: /^@react-native-firebase\//,
  ios: /^@react-native-firebase\/|barcode-scanner$/,
};

/** The part of the output of `react-native config` that is checked. The keys are platforms. */
interface AutolinkingConfiguration {
  project: Record<string, object | null>;
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

const runCommand = execa({ cwd: APP_DIRECTORY, preferLocal: true });

async function listNativeLibraries(): Promise<string[]> {
  const manifest = JSON.parse(await fs.readFile(path.join(APP_DIRECTORY, 'package.json'), 'utf8'));
  const libraryNames = [];
  for (const name of Object.keys(manifest.dependencies)) {
    const fileNames = await fs.readdir(path.join(ROOT_DIRECTORY, 'node_modules', name));
    if (name !== 'react-native' && fileNames.some(fileName => fileName.endsWith('.podspec'))) {
      libraryNames.push(name);
    }
  }
  return libraryNames;
}

async function checkPlatform(platform: 'android' | 'ios', libraryNames: string[]): Promise<void> {
  const { stdout } = await runCommand`react-native config --platform ${platform}`;
  const { project, dependencies }: AutolinkingConfiguration = JSON.parse(stdout);
  if (!project[platform]) {
    throw new Error(`autolinking finds no ${platform} project`);
  }
  const requiredNames = libraryNames.filter(
    name => !OPTIONAL_LIBRARY_PATTERNS[platform].test(name),
  );
  const unlinkedNames = requiredNames.filter(name => !dependencies[name]?.platforms[platform]);
  if (unlinkedNames.length > 0) {
    throw new Error(`autolinking omits these on ${platform}: ${unlinkedNames.join(', ')}`);
  }
  await runCommand`react-native codegen --platform ${platform} --outputPath build/${platform}/codegen`;
  console.log(`${platform}: all ${requiredNames.length} required native libraries are linked`);
}

const nativeLibraryNames = await listNativeLibraries();
await checkPlatform('ios', nativeLibraryNames);
await checkPlatform('android', nativeLibraryNames);
