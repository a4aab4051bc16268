import { MEGABYTE, MINUTE_MS, SECOND_MS, type Page } from '@homestow/contract';
import { CameraRoll, type GetPhotosParams } from '@react-native-camera-roll/camera-roll';
import { Mutex } from 'async-mutex';
import BlobUtil from 'react-native-blob-util';
import {
  AssetError,
  type AssetFile,
  type PhotoAsset,
} from '../../../domain/adapters/photo-library';
import { CancellationError, throwIfCancelled } from '../../../domain/errors';
import { rejectOnAbort } from '../../../domain/reject-on-abort';
import { removePath } from '../blob-util-files';
import { copyIosVideoAsset, getTemporaryPath } from '../file-system';
import { fetchIosPage, type AssetNode } from './asset-pages';

/** Both libraries have error paths that never settle their promise. */
const EXPORT_TIMEOUT_MS = 3 * MINUTE_MS;
const RESERVED_PHONE_BYTES = 100 * MEGABYTE;

async function waitWithTimeout<Result>(
  operation: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new AssetError('export_timeout')), EXPORT_TIMEOUT_MS);
  });
  try {
    return await rejectOnAbort(Promise.race([operation, timeout]), signal);
  } finally {
    clearTimeout(timer);
  }
}

/** An export can download from iCloud on any network and cannot be cancelled, so check first. */
async function assertExportAllowed(sizeBytes: number, signal: AbortSignal): Promise<void> {
  const { free: freeBytes = 0 } = await BlobUtil.fs.df();
  if (freeBytes < sizeBytes + RESERVED_PHONE_BYTES) {
    throw new AssetError('phone_storage_full');
  }
  throwIfCancelled(signal);
}

/** Reads a video's name and size without `iosGetImageDataById`, which can crash on slow motion. */
async function findVideoNode({ localAssetId, takenAtMs }: PhotoAsset): Promise<AssetNode> {
  const timeRange = { fromTime: takenAtMs - 2 * SECOND_MS, toTime: takenAtMs + 2 * SECOND_MS };
  const parameters: GetPhotosParams = {
    first: 50,
    assetType: 'Videos',
    include: ['filename', 'fileSize'],
    ...(timeRange.fromTime > 0 && timeRange),
  };
  let cursor: string | null = null;
  do {
    const page: Page<AssetNode> = await fetchIosPage(parameters, cursor);
    const node = page.items.find(({ image }) => image.uri === localAssetId);
    if (node) {
      return node;
    }
    cursor = page.nextCursor;
  } while (cursor);
  throw new AssetError('asset_missing');
}

/** An edited HEIC arrives as a JPEG under the original's name. */
function correctExtension(name: string, sourcePath: string): string {
  const [nameFormat, sourceFormat] = [name, sourcePath].map(path =>
    /\.(\w+)$/.exec(path)?.[1]?.toLowerCase().replace('jpeg', 'jpg'),
  );
  return sourceFormat && sourceFormat !== nameFormat
    ? `${name.replace(/\.\w+$/, '')}.${sourceFormat}`
    : name;
}

function convertError(error: unknown): Error {
  if (error instanceof AssetError || error instanceof CancellationError) {
    return error;
  }
  const isMissing = error instanceof Error && error.message === 'No asset found';
  return new AssetError(isMissing ? 'asset_missing' : 'asset_unreadable', { cause: error });
}

/**
 * Copies iOS assets to temporary files, because no library hashes or slices a `ph://` URI.
 * A video export blocks all of react-native-fs, possibly until the app restarts, so every other
 * file operation here uses blob-util.
 */
export class IosAssetExporter {
  private readonly directoryPath = getTemporaryPath('backup-assets');
  /** Removes the copies of a process that was terminated. */
  private readonly leftoverRemoval = removePath(this.directoryPath).catch(() => undefined);
  private readonly videoMutex = new Mutex();
  private copyCount = 0;
  private runningVideoExport: { completion: Promise<unknown>; hasTimedOut: boolean } | null = null;

  isExportingVideo(): boolean {
    return this.runningVideoExport !== null;
  }

  async exportAsset(asset: PhotoAsset, signal: AbortSignal): Promise<AssetFile> {
    // The path is ASCII, because blob-util parses it as a URL.
    const copyDirectoryPath = `${this.directoryPath}/${Date.now()}-${this.copyCount++}`;
    const fileUri = `${copyDirectoryPath}/asset`;
    // An export that ends after its directory was removed fails, and so leaves no file.
    const release = (): Promise<void> => removePath(copyDirectoryPath);
    try {
      await this.leftoverRemoval;
      await BlobUtil.fs.mkdir(copyDirectoryPath);
      const name = asset.isVideo
        ? await this.videoMutex.runExclusive(() => this.copyVideo(asset, fileUri, signal))
        : await this.copyPhoto(asset, fileUri, signal);
      return { fileUri, name, release };
    } catch (error) {
      await release();
      throw convertError(error);
    }
  }

  /** Returns the photo's name. */
  private async copyPhoto(asset: PhotoAsset, path: string, signal: AbortSignal): Promise<string> {
    await assertExportAllowed(0, signal);
    // Without `convertHeicImages` the file belongs to the Photos library. It must never be deleted.
    const { node } = await waitWithTimeout(
      CameraRoll.iosGetImageDataById(asset.localAssetId),
      signal,
    );
    const sourcePath = decodeURIComponent((node.image.filepath ?? '').replace('file://', ''));
    await assertExportAllowed(node.image.fileSize ?? 0, signal);
    await BlobUtil.fs.cp(sourcePath, path);
    return correctExtension(node.image.filename ?? '', sourcePath);
  }

  /** Returns the video's name. */
  private async copyVideo(asset: PhotoAsset, path: string, signal: AbortSignal): Promise<string> {
    await this.waitForVideoExport(signal).catch(() => undefined);
    if (this.runningVideoExport && !signal.aborted) {
      throw new AssetError('export_blocked');
    }
    // The export of a deleted asset would never end, so this lookup must come first.
    const { image } = await findVideoNode(asset);
    await assertExportAllowed(image.fileSize ?? 0, signal);
    const completion = copyIosVideoAsset(asset.localAssetId, path).finally(() => {
      this.runningVideoExport = null;
    });
    this.runningVideoExport = { completion, hasTimedOut: false };
    await this.waitForVideoExport(signal);
    return image.filename ?? '';
  }

  /** A slow iCloud download also times out. It unblocks the other videos when it ends. */
  private async waitForVideoExport(signal: AbortSignal): Promise<void> {
    const videoExport = this.runningVideoExport;
    if (videoExport && !videoExport.hasTimedOut) {
      await waitWithTimeout(videoExport.completion, signal).catch(error => {
        videoExport.hasTimedOut = error instanceof AssetError;
        throw error;
      });
    }
  }
}
