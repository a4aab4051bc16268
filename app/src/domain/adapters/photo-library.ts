import type { Page } from '@homestow/contract';

/** `limited`: the user selected the photos that the app may read. */
export type PhotoPermission = 'granted' | 'limited' | 'denied';

export interface PhotoAsset {
  /** The asset's `ph://` or `content://` URI. */
  id: string;
  name: string;
  isVideo: boolean;
  takenAtMs: number;
}

export interface AssetFile {
  fileUri: string;
  /** Deletes the temporary copy, if one was made. It never changes the library. */
  release(): Promise<void>;
}

export interface PhotoLibrary {
  getPermission(): Promise<PhotoPermission>;
  requestPermission(): Promise<PhotoPermission>;
  /** Lists the assets, newest first. */
  listAssets(cursor: string | null, limit: number): Promise<Page<PhotoAsset>>;
  openAsset(asset: PhotoAsset): Promise<AssetFile>;
}
