import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';

export const PREVIEW_BASE_PATH = '/preview/';

// React Native libraries ship their browser builds as `.web.*` files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const WORKLET_SOURCE_PATTERN = /['"]worklet['"]|react-native-(reanimated|gesture-handler|worklets)/;

/** Reanimated needs the Babel plugin of react-native-worklets in a browser too. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'react-native-worklets',
    async transform(code, id) {
      if (!/\.(tsx?|js)$/.test(id) || !WORKLET_SOURCE_PATTERN.test(code)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: null };
    },
  };
}

export function createPreviewBuildConfig(): InlineConfig {
  const define = { __DEV__: 'true', global: 'globalThis' };
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    configFile: false,
    root: fileURLToPath(new URL('..', import.meta.url)),
    base: PREVIEW_BASE_PATH,
    logLevel: 'warn',
    define,
    plugins: [createWorkletsPlugin()],
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        plugins: [createWorkletsPlugin()],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      outDir: 'build',
      minify: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes,
        checks: { moduleLevelDirective: false, bundlerTimings: false },
        input: ['../index.html', '../phone.html'].map(name =>
          fileURLToPath(new URL(name, import.meta.url)),
        ),
      },
    },
  };
}
