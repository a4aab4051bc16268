// Compiles the server to server/build. Through tsx, it would take twice as long to start, and each
// of its processes would need 50 MiB more.
import { build } from 'esbuild';

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: { main: 'src/main.ts', 'media-worker': 'src/media/worker/main.ts' },
  outdir: 'build',
  bundle: true,
  // A dynamically imported module stays a separate file, so that it is loaded only when needed.
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  packages: 'external',
  // These workspaces are TypeScript too, so they cannot stay external.
  alias: {
    '@homestow/contract': '../contract/src/index.ts',
    '@homestow/runtime': '../runtime/src/index.ts',
  },
});
