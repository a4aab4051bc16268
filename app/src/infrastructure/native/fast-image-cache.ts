import FastImage from '@d11/react-native-fast-image';
import type { ImageCache } from '../../domain/adapters/image-cache';

export class FastImageCache implements ImageCache {
  async clearImages(): Promise<void> {
    await FastImage.clearDiskCache();
    await FastImage.clearMemoryCache();
  }
}
