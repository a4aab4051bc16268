import { copyAssetsVideoIOS } from '@dr.pogodin/react-native-fs';
import { GIGABYTE, MINUTE_MS } from '@homestow/contract';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import BlobUtil from 'react-native-blob-util';
import { CancellationError } from '../../src/domain/errors';
import { IosAssetExporter } from '../../src/infrastructure/native/camera-roll/ios-asset-exporter';

// Only the export exists, so a call that a blocked export would stall fails the test.
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyAssetsVideoIOS: jest.fn(),
}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({ CameraRoll: {} }));
jest.mock('react-native-blob-util', () => ({ fs: {} }));

const PHOTO = { localAssetId: 'ph://photo', isVideo: false, takenAtMs: 50_000 };
const VIDEO = { localAssetId: 'ph://video', isVideo: true, takenAtMs: 50_000 };

let paths;
let exporter;

function setPhotoSource(filename, filepath) {
  CameraRoll.iosGetImageDataById = jest.fn(async () => ({
    node: { image: { filename, filepath } },
  }));
}

/** Resolves to the file or to the error, after every timeout has passed. */
async function exportAsset(asset, signal = new AbortController().signal) {
  const outcome = exporter.exportAsset(asset, signal).catch(error => error);
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  return outcome;
}

beforeEach(() => {
  jest.useFakeTimers();
  paths = ['/cache/backup-assets', '/cache/backup-assets/leftover'];
  Object.assign(BlobUtil.fs, {
    df: async () => ({ free: 2 * GIGABYTE }),
    exists: async path => paths.includes(path),
    mkdir: async path => paths.push(path),
    cp: jest.fn(async (_sourcePath, path) => paths.push(path)),
    unlink: async prefix => (paths = paths.filter(path => !path.startsWith(prefix))),
  });
  const image = { uri: VIDEO.localAssetId, filename: 'IMG_2.MOV', fileSize: GIGABYTE };
  CameraRoll.getPhotos = async () => ({ edges: [{ node: { image } }], page_info: {} });
  copyAssetsVideoIOS.mockReset().mockImplementation(async (_uri, path) => paths.push(path));
  setPhotoSource('IMG_1.HEIC', 'file:///Photo%20Data/IMG_1.HEIC');
  exporter = new IosAssetExporter();
});

afterEach(() => jest.useRealTimers());

it("copies a photo from the Photos library's own file, without conversion", async () => {
  const file = await exportAsset(PHOTO);

  expect(CameraRoll.iosGetImageDataById).toHaveBeenCalledWith('ph://photo');
  expect(BlobUtil.fs.cp).toHaveBeenCalledWith('/Photo Data/IMG_1.HEIC', file.fileUri);
});

it.each([
  ['IMG_1.HEIC', 'IMG_1.HEIC', 'IMG_1.HEIC'],
  ['IMG_1.HEIC', 'FullSizeRender.jpg', 'IMG_1.jpg'],
  ['beach.jpeg', 'IMG_7.JPG', 'beach.jpeg'],
])('names %s, delivered as %s, %s', async (filename, sourceName, expectedName) => {
  setPhotoSource(filename, `file:///${sourceName}`);

  expect((await exportAsset(PHOTO)).name).toBe(expectedName);
});

it('leaves only the original after release, and no copy of an earlier process', async () => {
  paths.push('/Photo Data/IMG_1.HEIC');
  const file = await exportAsset(PHOTO);

  await file.release();

  expect(paths).toEqual(['/Photo Data/IMG_1.HEIC']);
});

it('exports a video under its name without iosGetImageDataById', async () => {
  expect((await exportAsset(VIDEO)).name).toBe('IMG_2.MOV');
  expect(CameraRoll.iosGetImageDataById).not.toHaveBeenCalled();
});

it('does not start the export of a video that exceeds the free space', async () => {
  BlobUtil.fs.df = async () => ({ free: GIGABYTE });

  expect((await exportAsset(VIDEO)).reason).toBe('phone_storage_full');
  expect(copyAssetsVideoIOS).not.toHaveBeenCalled();
});

it('does not start the export of a deleted video, which would hang', async () => {
  const error = await exportAsset({ ...VIDEO, localAssetId: 'ph://deleted' });

  expect(error.reason).toBe('asset_missing');
  expect(copyAssetsVideoIOS).not.toHaveBeenCalled();
});

it('times out a photo request that never settles', async () => {
  CameraRoll.iosGetImageDataById = () => new Promise(() => {});

  expect((await exportAsset(PHOTO)).reason).toBe('export_timeout');
});

describe('a video export that hangs', () => {
  let finishExport;

  beforeEach(() => {
    copyAssetsVideoIOS.mockImplementationOnce(
      () => new Promise(resolve => (finishExport = resolve)),
    );
  });

  it('times out and blocks the next video', async () => {
    expect((await exportAsset(VIDEO)).reason).toBe('export_timeout');
    expect((await exportAsset(VIDEO)).reason).toBe('export_blocked');
  });

  it('does not block photos', async () => {
    await exportAsset(VIDEO);

    expect((await exportAsset(PHOTO)).name).toBe('IMG_1.HEIC');
  });

  it('unblocks videos when it ends after all', async () => {
    await exportAsset(VIDEO);

    finishExport();
    await jest.advanceTimersByTimeAsync(0);

    expect((await exportAsset(VIDEO)).name).toBe('IMG_2.MOV');
  });

  it('leaves no timer and no file when the signal aborts', async () => {
    const abortController = new AbortController();
    const outcome = exporter.exportAsset(VIDEO, abortController.signal);
    await jest.advanceTimersByTimeAsync(0);

    abortController.abort();

    await expect(outcome).rejects.toThrow(CancellationError);
    expect(jest.getTimerCount()).toBe(0);
    expect(paths).toEqual([]);
  });
});
