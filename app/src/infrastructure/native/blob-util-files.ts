import BlobUtil from 'react-native-blob-util';

// A video export on iOS blocks every call of react-native-fs, possibly until the app restarts.
// These functions use blob-util, so that photos are still backed up. They take paths, not URIs.

/** Removes a file, or a directory with its contents. */
export async function removePath(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}

export async function readPathSize(path: string): Promise<number> {
  return (await BlobUtil.fs.stat(path)).size;
}
