import FastImage from '@d11/react-native-fast-image';
import { Platform } from 'react-native';
import type { ImageCache } from '../../domain/adapters/image-cache';
import { getTemporaryPath, removeFile } from './file-system';

const GLIDE_DIRECTORY_NAME = 'image_manager_disk_cache';

export class FastImageCache implements ImageCache {
  async clearImages(): Promise<void> {
    await FastImage.clearDiskCache();
    await FastImage.clearMemoryCache();
    // Without an activity, as in a headless task, the library resolves and clears nothing.
    if (Platform.OS === 'android') {
      await removeFile(getTemporaryPath(GLIDE_DIRECTORY_NAME));
    }
  }
}
