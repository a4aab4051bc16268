import fs from 'node:fs';

/** A server feature imports only the features before it, so the features form no cycle. */
const SERVER_FEATURE_ORDER = [
  'users',
  'sessions',
  'quota',
  'health',
  'remote-access',
  'device',
  'sign-in',
  'notifications',
  'files',
  'uploads',
  'trash',
  'backup',
  'previews',
  'playback',
  'photos',
  'cast',
  'circles',
  'replica',
  'integrity',
  'archive',
  'share-links',
  'admin',
];

const APP_LAYER_ORDER = ['domain', 'data', 'infrastructure/services', 'presentation'];

/** Libraries that have an adapter in app/src/infrastructure/native. */
const NATIVE_LIBRARIES = [
  '@d11/react-native-fast-image',
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/*',
  '@react-native-camera-roll/*',
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  '@react-native-firebase/*',
  '@realm/*',
  '@sayem314/react-native-keep-awake',
  'react-native-background-fetch',
  'react-native-blob-util',
  'react-native-device-info',
  'react-native-get-random-values',
  'react-native-keychain',
  'react-native-pdf',
  'react-native-share',
  'react-native-video',
  'react-native-vision-camera*',
  'react-native-zeroconf',
  'realm',
];

function createOrderZones(parentDirectory, orderedNames) {
  return orderedNames.slice(0, -1).map((name, index) => ({
    target: `${parentDirectory}/${name}`,
    from: orderedNames.slice(index + 1).map(laterName => `${parentDirectory}/${laterName}`),
    message: `${name} may import only what precedes it in tools/eslint/import-rules.mjs.`,
  }));
}

for (const name of fs.readdirSync(new URL('../../server/src/features', import.meta.url))) {
  if (!name.startsWith('.') && !SERVER_FEATURE_ORDER.includes(name)) {
    throw new Error(`SERVER_FEATURE_ORDER does not contain the feature ${name}`);
  }
}

export const IMPORT_ZONES = [
  ...createOrderZones('app/src', APP_LAYER_ORDER),
  ...createOrderZones('server/src/features', SERVER_FEATURE_ORDER),
  {
    target: APP_LAYER_ORDER.map(layer => `app/src/${layer}`),
    from: 'app/src/infrastructure/native',
    message: 'Only the phone entry point imports native adapters.',
  },
  {
    target: 'app/src/infrastructure/native',
    from: APP_LAYER_ORDER.slice(1).map(layer => `app/src/${layer}`),
    message: 'A native adapter depends only on the domain layer.',
  },
  {
    target: [
      'app/src',
      'app/App.tsx',
      'app/index.js',
      'contract/src',
      'relay/src',
      'runtime/src',
      'server/src',
    ],
    from: ['bench', 'dev', 'tools'],
    message: 'Shipped code does not import development tooling.',
  },
  { target: 'app/src', from: ['server', 'relay', 'runtime'] },
  { target: 'server/src', from: ['app', 'relay'] },
  { target: 'relay/src', from: ['app', 'server'] },
  { target: 'runtime/src', from: ['app', 'server', 'relay'] },
  { target: 'contract/src', from: ['app', 'server', 'relay', 'runtime'] },
  {
    target: ['database', 'http', 'media', 'network', 'storage'].map(name => `server/src/${name}`),
    from: 'server/src/features',
    message: 'Infrastructure does not depend on features.',
  },
  {
    target: 'server/src/features/**/*.{service,repository,model}.ts',
    from: 'server/src/features/**/*.routes.ts',
  },
  {
    target: 'server/src/features/**/*.{repository,model}.ts',
    from: 'server/src/features/**/*.service.ts',
  },
];

export const NATIVE_LIBRARY_RULE = [
  'error',
  { patterns: [{ group: NATIVE_LIBRARIES, message: 'Use the adapter of this library.' }] },
];
