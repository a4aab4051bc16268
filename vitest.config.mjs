import { defineConfig } from 'vitest/config';

// The assertions use US English formats. Workers and their child processes inherit this locale.
process.env.LC_ALL = 'C';

function createProject(name, timeoutMs, options) {
  const timeouts = {
    testTimeout: timeoutMs,
    hookTimeout: timeoutMs,
    expect: { poll: { timeout: timeoutMs / 2 } },
  };
  return { test: { name, ...timeouts, ...options } };
}

export default defineConfig({
  test: {
    maxWorkers: '100%',
    silent: 'passed-only',
    slowTestThreshold: 10_000,
    projects: [
      createProject('unit', 60_000, {
        include: ['{contract,runtime,server,relay}/test/**/*.test.ts'],
        exclude: ['**/*.system.test.ts'],
      }),
      // Repeats the API tests with every request passing through a relay process.
      createProject('through-relay', 60_000, {
        include: ['server/test/**/{file,upload,event,link,share-link}*.test.ts'],
        exclude: ['**/*.system.test.ts'],
        globalSetup: 'relay/test/support/shared-relay.ts',
        setupFiles: 'relay/test/support/trust-shared-relay.ts',
      }),
      createProject('system', 180_000, { include: ['{server,relay}/test/**/*.system.test.ts'] }),
      createProject('browser', 180_000, {
        include: ['e2e/**/*.test.ts'],
        globalSetup: 'e2e/support/build-preview.ts',
      }),
    ],
  },
});
