import { CameraRoll, cameraRollEventEmitter } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';
import { StaleCursorError } from '../../src/domain/adapters/photo-library';
import { CameraRollPhotoLibrary } from '../../src/infrastructure/native/camera-roll/camera-roll-photo-library';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  stat: () => Promise.reject(new Error('ENOENT')),
}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { getPhotos: jest.fn(), getAlbums: jest.fn() },
  cameraRollEventEmitter: { addListener: jest.fn() },
}));

const library = new CameraRollPhotoLibrary(null);
/** In the library's order. */
let nodes;
let visitedNodeCount;

function createNodes(timestamps) {
  return timestamps.map((timestamp, index) => ({
    type: 'image',
    timestamp,
    modificationTimestamp: 1,
    image: { uri: `asset-${index}`, filename: null },
  }));
}

function createPage(matchingNodes, startIndex, first) {
  return {
    edges: matchingNodes.slice(startIndex, startIndex + first).map(node => ({ node })),
    page_info: { has_next_page: startIndex + first < matchingNodes.length },
  };
}

/** Follows RNCCameraRoll.mm. An asset without a capture date has the timestamp 0. */
async function getIosPhotos({ first, after, toTime }) {
  const matchingNodes = nodes.filter(
    ({ timestamp }) => !toTime || (timestamp !== 0 && timestamp <= Math.floor(toTime / 1_000)),
  );
  const cursorIndex = matchingNodes.findIndex(node => node.image.uri === after);
  visitedNodeCount += cursorIndex + first;
  return createPage(after && cursorIndex === -1 ? [] : matchingNodes, cursorIndex + 1, first);
}

/** Follows CameraRollModule.java. */
async function getAndroidPhotos({ first, after = '0' }) {
  return createPage(nodes, Number(after), first);
}

function setUpPlatform(os) {
  beforeEach(() => {
    visitedNodeCount = 0;
    jest.replaceProperty(Platform, 'OS', os);
    CameraRoll.getPhotos.mockReset();
    CameraRoll.getPhotos.mockImplementation(os === 'ios' ? getIosPhotos : getAndroidPhotos);
  });
}

async function listAllIds(limit, afterPage = () => {}) {
  const ids = [];
  let cursor = null;
  do {
    const page = await library.listAssets({ albumId: null, includeVideos: true, cursor, limit });
    ids.push(...page.items.map(asset => asset.localAssetId));
    cursor = page.nextCursor;
    afterPage();
  } while (cursor);
  return ids;
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe.each(['ios', 'android'])('paging on %s', os => {
  setUpPlatform(os);

  it('lists each asset once, also with equal, negative and missing capture times', async () => {
    nodes = createNodes([9.9, 9.5, 9.5, 9.5, 9.1, 3, -5, 0, 0]);

    expect(await listAllIds(2)).toEqual(nodes.map(node => node.image.uri));
  });

  it('rejects instead of skipping assets when the last listed one was deleted', async () => {
    nodes = createNodes([5, 4, 3, 2, 1]);

    await expect(listAllIds(2, () => nodes.splice(1, 1))).rejects.toThrow(StaleCursorError);
  });

  it('continues when a photo is taken between two pages', async () => {
    const [newNode, ...oldNodes] = createNodes([5, 4, 3, 2, 1]);
    nodes = oldNodes;

    const ids = await listAllIds(2, () => (nodes = [newNode, ...oldNodes]));

    expect(ids).toEqual(['asset-1', 'asset-2', 'asset-3', 'asset-4']);
  });
});

describe('on iOS', () => {
  setUpPlatform('ios');

  it('makes the library visit a number of assets that is linear in their count', async () => {
    nodes = createNodes(Array.from({ length: 1_000 }, (_, index) => 2_000 - index));

    await listAllIds(10);

    expect(visitedNodeCount).toBeLessThan(2_500);
  });

  it('requests no expensive field', async () => {
    nodes = createNodes([1]);

    await listAllIds(10);

    expect(CameraRoll.getPhotos.mock.calls[0][0].include).toBeUndefined();
  });

  it('lists a smart album by its type and title', async () => {
    nodes = [];
    CameraRoll.getAlbums.mockResolvedValue([{ title: 'Selfies', type: 'SmartAlbum', count: 1 }]);
    const [album] = await library.listAlbums();

    await library.listAssets({ albumId: album.id, includeVideos: false, cursor: null, limit: 5 });

    expect(CameraRoll.getPhotos).toHaveBeenCalledWith({
      groupName: 'Selfies',
      groupTypes: 'SmartAlbum',
      assetType: 'Photos',
      first: 5,
    });
  });

  it('merges albums that share a title', async () => {
    const album = { title: 'Trips', type: 'Album', count: 2 };
    CameraRoll.getAlbums.mockResolvedValue([album, album]);

    expect(await library.listAlbums()).toMatchObject([{ title: 'Trips', assetCount: 4 }]);
  });

  it("removes the library's observer on unsubscribe", () => {
    const remove = jest.fn();
    cameraRollEventEmitter.addListener.mockReturnValue({ remove });
    const unsubscribe = library.subscribe(() => {});

    unsubscribe();

    expect(remove).toHaveBeenCalled();
  });
});

describe('on Android', () => {
  setUpPlatform('android');

  it('reports a new asset by polling, until unsubscribed', async () => {
    jest.useFakeTimers();
    nodes = [];
    const listener = jest.fn();
    const unsubscribe = library.subscribe(listener);

    nodes = createNodes([1]);
    await jest.advanceTimersByTimeAsync(30_000);
    unsubscribe();

    expect(listener).toHaveBeenCalledTimes(1);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('rejects a missing file, which would be uploaded as an empty body', async () => {
    const opening = library.openAsset({ localAssetId: 'content://media/1' });

    await expect(opening).rejects.toMatchObject({ reason: 'asset_missing' });
  });

  it.each([
    [28, ['READ_EXTERNAL_STORAGE'], 'granted'],
    [30, ['READ_EXTERNAL_STORAGE'], 'denied'],
    [30, ['READ_EXTERNAL_STORAGE', 'ACCESS_MEDIA_LOCATION'], 'granted'],
    [33, ['READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO', 'ACCESS_MEDIA_LOCATION'], 'granted'],
    [34, ['READ_MEDIA_VISUAL_USER_SELECTED', 'ACCESS_MEDIA_LOCATION'], 'limited'],
  ])('at API level %i, reports a grant of %j as %s', async (apiLevel, allowedNames, expected) => {
    let grantedPermissions = [];
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async permissions => {
      grantedPermissions = permissions.filter(name => allowedNames.includes(name.split('.')[2]));
    });
    jest
      .spyOn(PermissionsAndroid, 'check')
      .mockImplementation(async permission => grantedPermissions.includes(permission));

    expect(await library.requestPermission()).toBe(expected);
  });
});
