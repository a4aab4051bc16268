import { SECOND_MS, type Page } from '@homestow/contract';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import type { AssetFile, PhotoAsset, PhotoLibrary } from '../../../domain/adapters/photo-library';
import { copyFile, copyIosVideoAsset, getTemporaryPath, removeFile } from '../file-system';
import { getPhotoPermission, requestPhotoPermission } from './photo-permission';

async function copyIosPhotoAsset(assetUri: string, targetPath: string): Promise<void> {
  // The returned file belongs to the Photos library and must never be deleted.
  const { filepath } = (await CameraRoll.iosGetImageDataById(assetUri)).node.image;
  if (!filepath) {
    throw new Error('iosGetImageDataById returned no filepath');
  }
  await copyFile(decodeURI(filepath), targetPath);
}

export class CameraRollPhotoLibrary implements PhotoLibrary {
  readonly getPermission = getPhotoPermission;
  readonly requestPermission = requestPhotoPermission;

  async listAssets(cursor: string | null, limit: number): Promise<Page<PhotoAsset>> {
    const { edges, page_info: pageInfo } = await CameraRoll.getPhotos({
      first: limit,
      after: cursor ?? undefined,
      include: ['filename'],
    });
    return {
      items: edges.map(({ node }) => ({
        id: node.image.uri,
        name: node.image.filename ?? node.id,
        isVideo: node.type.startsWith('video'),
        takenAtMs: node.timestamp * SECOND_MS,
      })),
      nextCursor: (pageInfo.has_next_page && pageInfo.end_cursor) || null,
    };
  }

  async openAsset(asset: PhotoAsset): Promise<AssetFile> {
    if (Platform.OS === 'android') {
      return { fileUri: asset.id, release: () => Promise.resolve() };
    }
    // No library hashes or slices a ph:// URI, so iOS needs a copy.
    const copyPath = getTemporaryPath('backup-asset');
    await removeFile(copyPath);
    await (asset.isVideo ? copyIosVideoAsset : copyIosPhotoAsset)(asset.id, copyPath);
    return { fileUri: copyPath, release: () => removeFile(copyPath) };
  }
}
