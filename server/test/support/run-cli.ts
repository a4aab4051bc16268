import { execa } from 'execa';

/** Runs `npm run cli` on `dataDirectory`. Resolves for every exit code. */
export function runCli(dataDirectory, cliArguments, { input, environment } = {}) {
  return execa('node', ['--import', 'tsx', 'server/src/cli/main.ts', ...cliArguments], {
    env: { HOMESTOW_HOST: '127.0.0.1', HOMESTOW_DATA_DIRECTORY: dataDirectory, ...environment },
    input,
    reject: false,
  });
}
