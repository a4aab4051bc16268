import type { Page } from '@homestow/contract';
import type {
  AssetFile,
  PhotoAsset,
  PhotoLibrary,
  PhotoPermission,
} from '../../../app/src/domain/adapters/photo-library';
import type { FakeFileSystem } from './fake-file-system';

export class FakePhotoLibrary implements PhotoLibrary {
  permission: PhotoPermission = 'granted';
  private readonly assets: PhotoAsset[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  addAsset(name: string, content: Blob, takenAtMs = Date.now()): PhotoAsset {
    const id = `content://media/${this.assets.length}`;
    const asset = { id, name, takenAtMs, isVideo: content.type.startsWith('video/') };
    this.assets.unshift(asset);
    this.fileSystem.files.set(id, content);
    return asset;
  }

  async getPermission(): Promise<PhotoPermission> {
    return this.permission;
  }

  requestPermission(): Promise<PhotoPermission> {
    return this.getPermission();
  }

  async listAssets(cursor: string | null, limit: number): Promise<Page<PhotoAsset>> {
    const endIndex = Number(cursor) + limit;
    return {
      items: this.assets.slice(Number(cursor), endIndex),
      nextCursor: endIndex < this.assets.length ? String(endIndex) : null,
    };
  }

  async openAsset(asset: PhotoAsset): Promise<AssetFile> {
    return { fileUri: asset.id, release: () => Promise.resolve() };
  }
}
