import type { Page } from '@homestow/contract';

/** `limited`: the user selected the photos that the app may read. */
export type PhotoPermission = 'granted' | 'limited' | 'denied';

export interface PhotoAsset {
  /** The asset's `ph://` or `content://` URI. */
  localAssetId: string;
  /** Null on iOS, where a name is too expensive to list. `openAsset` supplies it. */
  name: string | null;
  isVideo: boolean;
  takenAtMs: number;
  /** Changes when the asset is edited. */
  modifiedAtMs: number;
}

export interface PhotoAlbum {
  id: string;
  title: string;
  assetCount: number;
}

export interface AssetQuery {
  /** Null is the whole library. */
  albumId: string | null;
  includeVideos: boolean;
  cursor: string | null;
  limit: number;
}

export interface AssetFile {
  fileUri: string;
  /** As the library reports it, so it can be empty or invalid on the drive. */
  name: string;
  /** Deletes the temporary copy, if one was made. It never changes the library. */
  release(): Promise<void>;
}

/** `export_blocked`: an earlier video export has not ended, so no other can start. */
export type AssetErrorReason =
  'asset_missing' | 'asset_unreadable' | 'export_timeout' | 'export_blocked' | 'phone_storage_full';

export class AssetError extends Error {
  override readonly name = 'AssetError';

  constructor(
    readonly reason: AssetErrorReason,
    options?: ErrorOptions,
  ) {
    super(`the asset cannot be read; reason is ${reason}`, options);
  }
}

/** The library changed between two pages, so that continuing from the cursor would skip assets. */
export class StaleCursorError extends Error {
  override readonly name = 'StaleCursorError';
}

export interface PhotoLibrary {
  getPermission(): Promise<PhotoPermission>;
  requestPermission(): Promise<PhotoPermission>;
  listAlbums(): Promise<PhotoAlbum[]>;
  /** Lists the newest assets first. Rejects with `StaleCursorError` instead of skipping any. */
  listAssets(query: AssetQuery): Promise<Page<PhotoAsset>>;
  /**
   * Can download the original from the cloud, on any network. Rejects with `AssetError`, or with
   * `CancellationError` as soon as `signal` aborts, and then leaves no temporary copy.
   */
  openAsset(asset: PhotoAsset, signal: AbortSignal): Promise<AssetFile>;
  /** Returns a URI for React Native's `Image`. */
  getImageUri(localAssetId: string): string;
  /** Reports changes, without details. It needs permission. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
