import * as fs from '@dr.pogodin/react-native-fs';

/** `fileName` must be ASCII: blob-util on iOS parses a path as a URL. */
export function getTemporaryPath(fileName: string): string {
  return `${fs.CachesDirectoryPath}/${fileName}`;
}

export async function removeFile(filePath: string): Promise<void> {
  if (await fs.exists(filePath)) {
    await fs.unlink(filePath);
  }
}

/** Also accepts a MediaStore `content://` URI. */
export async function readFileSize(fileUri: string): Promise<number> {
  return (await fs.stat(fileUri)).size;
}

export function hashFilePath(filePath: string): Promise<string> {
  return fs.hash(filePath, 'sha256');
}

export async function copyIosVideoAsset(assetUri: string, targetPath: string): Promise<void> {
  await fs.copyAssetsVideoIOS(assetUri, targetPath);
}
