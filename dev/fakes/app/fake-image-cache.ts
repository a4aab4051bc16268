import type { ImageCache } from '../../../app/src/domain/adapters/image-cache';

export class FakeImageCache implements ImageCache {
  /** A local URI for each image URL that has been loaded. */
  images = new Map<string, string>();

  async clearImages(): Promise<void> {
    this.images.clear();
  }
}
