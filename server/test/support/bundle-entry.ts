import fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { build } from 'esbuild';

/** Native code, and an optional dependency of Sequelize. */
const EXTERNAL_PACKAGES = ['@node-rs/argon2', 'bufferutil', 'sharp', 'sqlite3', 'pg-hstore'];

/** Leaves `import('package')` to Node. In a bundle, a CommonJS package would lose its named exports. */
const lazyPackagePlugin = {
  name: 'lazy-package',
  setup({ onResolve }) {
    onResolve({ filter: /^[@\w]/ }, ({ kind }) =>
      kind === 'dynamic-import' ? { external: true } : undefined,
    );
  },
};

/** The server finds its workers and assets relative to its source files. */
const sourceUrlPlugin = {
  name: 'source-url',
  setup({ onLoad }) {
    onLoad({ filter: /\.ts$/ }, async ({ path: filePath }) => {
      const source = await fs.readFile(filePath, 'utf8');
      const url = JSON.stringify(pathToFileURL(filePath));
      return { contents: source.replaceAll('import.meta.url', url), loader: 'ts' };
    });
  },
};

/**
 * Bundles a script that runs the server, which then starts in a fraction of the time. Packages must
 * resolve from `outputDirectory`. Returns the path of the bundle.
 */
export async function bundleEntry(entryPath, outputDirectory) {
  await build({
    entryPoints: { main: entryPath },
    outdir: outputDirectory,
    outExtension: { '.js': '.mjs' },
    splitting: true,
    minifyWhitespace: true,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: EXTERNAL_PACKAGES,
    banner: {
      js: `const require = process.getBuiltinModule('module').createRequire(import.meta.url);`,
    },
    plugins: [lazyPackagePlugin, sourceUrlPlugin],
  });
  return path.join(outputDirectory, 'main.mjs');
}
