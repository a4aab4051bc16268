import { build } from 'vite';
import { createPreviewBuildConfig } from '../../dev/preview/vite/build-config';

/** Vitest's global setup: builds the preview once for all browser tests. */
export async function setup() {
  await build(createPreviewBuildConfig());
}
