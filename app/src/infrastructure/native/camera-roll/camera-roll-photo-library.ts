import { SECOND_MS, type Page } from '@homestow/contract';
import {
  CameraRoll,
  cameraRollEventEmitter,
  type GetPhotosParams,
} from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import {
  AssetError,
  type AssetFile,
  type AssetQuery,
  type PhotoAlbum,
  type PhotoAsset,
  type PhotoLibrary,
} from '../../../domain/adapters/photo-library';
import { readFileSize } from '../file-system';
import { fetchAndroidPage, fetchIosPage, type AssetNode } from './asset-pages';
import type { IosAssetExporter } from './ios-asset-exporter';
import { getPhotoPermission, requestPhotoPermission } from './photo-permission';

const ANDROID_POLL_INTERVAL_MS = 10 * SECOND_MS;

/** The library selects an album by type and title, not by id. An album's id is this, as JSON. */
type AlbumFilter = Pick<GetPhotosParams, 'groupName' | 'groupTypes'>;

function convertNode(node: AssetNode): PhotoAsset {
  return {
    localAssetId: node.image.uri,
    name: node.image.filename,
    // Android's `type` is the MIME type, which MediaStore can leave null.
    isVideo: /^video/.test(node.type),
    // Any app can write a capture time to MediaStore, including one outside the range of Date.
    takenAtMs: new Date(node.timestamp * SECOND_MS).getTime() || 0,
    modifiedAtMs: Math.round(node.modificationTimestamp * SECOND_MS),
  };
}

/** The library has no observer on Android, where the asset that was added last comes first. */
function pollNewestAsset(listener: () => void): () => void {
  let previousJson: string | undefined;
  let isSubscribed = true;
  async function checkNewestAsset(): Promise<void> {
    const page = await CameraRoll.getPhotos({ first: 1 }).catch(() => null);
    const json = JSON.stringify(page?.edges ?? []);
    if (isSubscribed && previousJson !== undefined && json !== previousJson) {
      listener();
    }
    previousJson = json;
  }
  const timer = setInterval(checkNewestAsset, ANDROID_POLL_INTERVAL_MS);
  void checkNewestAsset();
  return () => {
    isSubscribed = false;
    clearInterval(timer);
  };
}

export class CameraRollPhotoLibrary implements PhotoLibrary {
  readonly getPermission = getPhotoPermission;
  readonly requestPermission = requestPhotoPermission;

  constructor(private readonly iosAssetExporter: IosAssetExporter) {}

  async listAlbums(): Promise<PhotoAlbum[]> {
    const albums = await CameraRoll.getAlbums({ assetType: 'All', albumType: 'All' });
    // Albums that share a title can only be listed together, so they become one.
    const albumsById = new Map<string, PhotoAlbum>();
    for (const { title, type, count } of albums) {
      const id = JSON.stringify({ groupName: title, groupTypes: type } satisfies AlbumFilter);
      albumsById.set(id, { id, title, assetCount: count + (albumsById.get(id)?.assetCount ?? 0) });
    }
    return [...albumsById.values()];
  }

  async listAssets(query: AssetQuery): Promise<Page<PhotoAsset>> {
    const albumFilter: AlbumFilter = JSON.parse(query.albumId ?? '{}');
    const fetchPage = Platform.OS === 'android' ? fetchAndroidPage : fetchIosPage;
    const { items, nextCursor } = await fetchPage(
      { ...albumFilter, first: query.limit, assetType: query.includeVideos ? 'All' : 'Photos' },
      query.cursor,
    );
    return { items: items.map(convertNode), nextCursor };
  }

  async openAsset(asset: PhotoAsset, signal: AbortSignal): Promise<AssetFile> {
    if (Platform.OS !== 'android') {
      return this.iosAssetExporter.exportAsset(asset, signal);
    }
    // blob-util would upload a missing file as an empty body.
    await readFileSize(asset.localAssetId).catch(error => {
      throw new AssetError('asset_missing', { cause: error });
    });
    return { fileUri: asset.localAssetId, name: asset.name ?? '', release: async () => undefined };
  }

  /** `Image` reads `content://` itself, and `ph://` through the library's image loader. */
  getImageUri(localAssetId: string): string {
    return localAssetId;
  }

  subscribe(listener: () => void): () => void {
    if (Platform.OS === 'android') {
      return pollNewestAsset(listener);
    }
    // Despite its name, this event reports every change of the library.
    const subscription = cameraRollEventEmitter.addListener('onLibrarySelectionChange', listener);
    return () => subscription.remove();
  }
}
