import { fileURLToPath } from 'node:url';

/** Locates a file of server/src that is not compiled. This module runs in src or in build. */
export function getSourcePath(relativePath: string): string {
  return fileURLToPath(new URL(`../src/${relativePath}`, import.meta.url));
}
