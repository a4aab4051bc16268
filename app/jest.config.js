const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@noble',
  '@scure',
];

/** The screen tests run as both platforms. */
const TEST_DIRECTORIES = { ios: '!(android)', android: '{android,screens}' };

/** Selects the `.ios.js` or the `.android.js` files of React Native and its libraries. */
const platform = process.env.TEST_PLATFORM ?? 'ios';

module.exports = {
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: [`<rootDir>/__tests__/${TEST_DIRECTORIES[platform]}/**/*.test.{ts,tsx}`],
  globalSetup: '<rootDir>/__tests__/support/global-setup.ts',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  transform: { '^.+\\.(js|ts|tsx)$': '<rootDir>/__tests__/support/babel-transformer.js' },
  transformIgnorePatterns: [`node_modules/(?!${ESM_PACKAGES.join('|')})`],
  maxWorkers: '100%',
  testTimeout: 90_000,
};
