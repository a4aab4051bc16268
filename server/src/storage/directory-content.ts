import fs from 'node:fs/promises';
import path from 'node:path';
import { hasErrorCode } from './file-system';

/** What Linux, macOS and Windows create on a newly formatted disk. */
const VOLUME_METADATA_PATTERN =
  /^(lost\+found|\.Trash.*|\.Spotlight-V100|\.fseventsd|\.DS_Store|\._.*|System Volume Information|\$RECYCLE\.BIN)$/i;

/** Lists the names in `directory` except a volume's own metadata. A missing directory has none. */
export async function listContentNames(directory: string): Promise<string[]> {
  try {
    return (await fs.readdir(directory)).filter(name => !VOLUME_METADATA_PATTERN.test(name));
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT')) {
      return [];
    }
    throw error;
  }
}

/** Does not resolve symbolic links. A directory is within itself. */
export function isWithinDirectory(targetPath: string, directory: string): boolean {
  return path.relative(directory, targetPath).split(path.sep)[0] !== '..';
}

/** Resolves the symbolic links in a path whose last components may not exist yet. */
export async function resolveRealPath(targetPath: string): Promise<string> {
  const absolutePath = path.resolve(targetPath);
  try {
    return await fs.realpath(absolutePath);
  } catch (error) {
    if (!hasErrorCode(error, 'ENOENT')) {
      throw error;
    }
    const { dir, base } = path.parse(absolutePath);
    return path.join(await resolveRealPath(dir), base);
  }
}
