import type { Page } from '@homestow/contract';
import {
  AssetError,
  StaleCursorError,
  type AssetErrorReason,
  type AssetFile,
  type AssetQuery,
  type PhotoAlbum,
  type PhotoAsset,
  type PhotoLibrary,
  type PhotoPermission,
} from '../../../app/src/domain/adapters/photo-library';
import { rejectOnAbort } from '../../../app/src/domain/reject-on-abort';
import type { FakeFileSystem } from './fake-file-system';

interface AssetOptions {
  albumTitle?: string;
  /** Opening the asset downloads a temporary copy, which needs `freeBytes`. */
  isCloudOnly?: boolean;
  /** `export_timeout` also blocks every other video, as on iOS. */
  errorReason?: AssetErrorReason;
}

type FakeAsset = PhotoAsset & AssetOptions & { name: string; content: Blob };

export class FakePhotoLibrary implements PhotoLibrary {
  permission: PhotoPermission = 'granted';
  freeBytes = Infinity;
  /** On a phone, only a restart of the app clears this. */
  isVideoExportBlocked = false;
  listedPageCount = 0;
  readonly openedAssetIds: string[] = [];
  readonly temporaryUris = new Set<string>();
  readonly listeners = new Set<() => void>();
  /** Hooks that delay or observe a native call. */
  beforeListAssets?: (query: AssetQuery) => unknown;
  beforeOpenAsset?: (asset: PhotoAsset) => unknown;
  /** Oldest first. */
  private readonly assets: FakeAsset[] = [];
  private readonly assetsById = new Map<string, FakeAsset>();
  private readonly imageUris = new WeakMap<Blob, string>();
  private addedAssetCount = 0;

  constructor(private readonly fileSystem: FakeFileSystem) {}

  addAsset(name: string, content: Blob, takenAtMs = Date.now(), options?: AssetOptions): FakeAsset {
    const asset = {
      localAssetId: `content://media/${this.addedAssetCount++}`,
      name,
      content,
      isVideo: content.type.startsWith('video/'),
      takenAtMs,
      modifiedAtMs: Date.now(),
      albumTitle: 'Camera',
      ...options,
    };
    this.assets.push(asset);
    this.assetsById.set(asset.localAssetId, asset);
    this.editAsset(asset, content);
    return asset;
  }

  editAsset(asset: FakeAsset, content: Blob): void {
    asset.content = content;
    asset.modifiedAtMs++;
    this.fileSystem.files.set(asset.localAssetId, content);
    this.listeners.forEach(listener => listener());
  }

  deleteAsset(asset: FakeAsset): void {
    this.assets.splice(this.assets.indexOf(asset), 1);
    this.assetsById.delete(asset.localAssetId);
    this.fileSystem.files.delete(asset.localAssetId);
    this.listeners.forEach(listener => listener());
  }

  async getPermission(): Promise<PhotoPermission> {
    return this.permission;
  }

  requestPermission(): Promise<PhotoPermission> {
    return this.getPermission();
  }

  async listAlbums(): Promise<PhotoAlbum[]> {
    this.assertPermission();
    const albums = new Map<string, PhotoAlbum>();
    for (const { albumTitle: title = '' } of this.assets) {
      albums.set(title, { id: title, title, assetCount: (albums.get(title)?.assetCount ?? 0) + 1 });
    }
    return [...albums.values()];
  }

  /** The cursor holds the index and the id of the previous page's last asset. */
  async listAssets(query: AssetQuery): Promise<Page<PhotoAsset>> {
    await this.beforeListAssets?.(query);
    this.assertPermission();
    this.listedPageCount++;
    const [endIndex = this.assets.length, lastId] = JSON.parse(query.cursor ?? '[]');
    if (this.assets[endIndex]?.localAssetId !== lastId) {
      throw new StaleCursorError(`asset ${lastId} is no longer at index ${endIndex}`);
    }
    const startIndex = Math.max(endIndex - query.limit, 0);
    const items = this.assets
      .slice(startIndex, endIndex)
      .reverse()
      .filter(asset => query.albumId === null || asset.albumTitle === query.albumId)
      .filter(asset => query.includeVideos || !asset.isVideo)
      .map(({ localAssetId, name, isVideo, takenAtMs, modifiedAtMs, isCloudOnly }) => ({
        localAssetId,
        name: isCloudOnly ? null : name,
        isVideo,
        takenAtMs,
        modifiedAtMs,
      }));
    const nextCursor = JSON.stringify([startIndex, this.assets[startIndex]?.localAssetId]);
    return { items, nextCursor: startIndex > 0 ? nextCursor : null };
  }

  async openAsset(requestedAsset: PhotoAsset, signal: AbortSignal): Promise<AssetFile> {
    this.openedAssetIds.push(requestedAsset.localAssetId);
    await rejectOnAbort(Promise.resolve(this.beforeOpenAsset?.(requestedAsset)), signal);
    const asset = this.assetsById.get(requestedAsset.localAssetId);
    if (!asset) {
      throw new AssetError('asset_missing');
    }
    if (asset.isVideo && this.isVideoExportBlocked) {
      throw new AssetError('export_blocked');
    }
    if (asset.errorReason) {
      this.isVideoExportBlocked ||= asset.isVideo && asset.errorReason === 'export_timeout';
      throw new AssetError(asset.errorReason);
    }
    return asset.isCloudOnly
      ? this.createTemporaryCopy(asset)
      : { fileUri: asset.localAssetId, name: asset.name, release: async () => undefined };
  }

  getImageUri(localAssetId: string): string {
    const content = this.assetsById.get(localAssetId)?.content ?? new Blob([]);
    const imageUri = this.imageUris.get(content) ?? URL.createObjectURL(content);
    this.imageUris.set(content, imageUri);
    return imageUri;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private assertPermission(): void {
    if (this.permission === 'denied') {
      throw new Error('E_PHOTO_LIBRARY_AUTH_DENIED');
    }
  }

  private createTemporaryCopy({ localAssetId, name, content }: FakeAsset): AssetFile {
    if (content.size > this.freeBytes) {
      throw new AssetError('phone_storage_full');
    }
    const fileUri = `/cache/${encodeURIComponent(localAssetId)}-${this.openedAssetIds.length}`;
    this.freeBytes -= content.size;
    this.temporaryUris.add(fileUri);
    this.fileSystem.files.set(fileUri, content);
    const release = async (): Promise<void> => {
      this.freeBytes += content.size;
      this.temporaryUris.delete(fileUri);
      this.fileSystem.files.delete(fileUri);
    };
    return { fileUri, name, release };
  }
}
