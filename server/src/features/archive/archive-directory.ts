import { OperatorError } from '@homestow/runtime';
import type { Configuration } from '../../configuration';
import { isWithinDirectory, resolveRealPath } from '../../storage/directory-content';

/** Returns the real paths of the data directory and of the replica. */
export function listInternalDirectories(configuration: Configuration): Promise<string[]> {
  const directories = [configuration.dataDirectory, configuration.replicaDirectory ?? []].flat();
  return Promise.all(directories.map(resolveRealPath));
}

/** Returns the real path of an input or output directory, which must not be an internal one. */
export async function resolveArchiveDirectory(
  directory: string,
  configuration: Configuration,
): Promise<string> {
  const realPath = await resolveRealPath(directory);
  for (const internalDirectory of await listInternalDirectories(configuration)) {
    if (isWithinDirectory(realPath, internalDirectory)) {
      throw new OperatorError(
        `${directory} is within ${internalDirectory}, which the drive manages.`,
      );
    }
  }
  return realPath;
}
