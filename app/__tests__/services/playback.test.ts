import { createStore } from 'zustand/vanilla';
import { ConnectionError } from '../../src/domain/errors';
import { Playback } from '../../src/infrastructure/services/playback/playback';

const HOME = { status: 'local', baseUrl: 'http://drive.local' };
const RELAY = { status: 'remote', baseUrl: 'https://relay.test' };
const NEW_NETWORK = { networkNumber: 1, device: { remoteUrl: RELAY.baseUrl } };
const OFFLINE = { status: 'offline', baseUrl: null };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Plays a video up to second 42. The drive is a stub, because a real rendition needs ffmpeg. */
async function startVideo(connectionState, transcodeStatus = 'ready') {
  const device = { transcodeStatus, urlCount: 0 };
  const connectionStore = createStore(() => connectionState);
  const connection = {
    store: connectionStore,
    runRequest(operation) {
      const { baseUrl } = connectionStore.getState();
      return baseUrl ? operation(baseUrl) : Promise.reject(new ConnectionError('no address'));
    },
  };
  const apiClient = {
    post: async (_path, { quality }) => ({
      url: `/playback/${++device.urlCount}`,
      quality: device.transcodeStatus === 'ready' ? quality : 'original',
      transcodeStatus: device.transcodeStatus,
    }),
  };
  const playback = new Playback(
    { id: '1', name: 'a.mov', category: 'video' },
    apiClient,
    connection,
  );
  playback.sourceSelector.start();
  await jest.advanceTimersByTimeAsync(0);
  playback.handleLoad(600);
  playback.handlePlayingChange(true);
  playback.handleProgress(42);

  async function changeConnection(state) {
    connectionStore.setState({ baseUrl: null });
    connectionStore.setState(state);
    await jest.advanceTimersByTimeAsync(0);
  }

  async function reportErrors(errorCount) {
    for (let count = 0; count < errorCount; count++) {
      playback.sourceSelector.handlePlayerError();
      await jest.advanceTimersByTimeAsync(0);
    }
  }

  return { playback, device, getState: playback.store.getState, changeConnection, reportErrors };
}

describe('quality', () => {
  it.each([
    ['original', HOME],
    ['transcoded', RELAY],
  ])('is %s on the connection %j', async (expectedQuality, connectionState) => {
    const { getState } = await startVideo(connectionState);

    expect(getState().source.quality).toBe(expectedQuality);
  });

  it('stays on the same original URL while the rendition is pending', async () => {
    const { getState } = await startVideo(RELAY, 'pending');

    await jest.advanceTimersByTimeAsync(10_000);

    expect(getState().source.url).toBe('https://relay.test/playback/1');
  });

  it('changes to the rendition at the same position once it is ready', async () => {
    const { device, getState } = await startVideo(RELAY, 'pending');

    device.transcodeStatus = 'ready';
    await jest.advanceTimersByTimeAsync(3_000);

    expect(getState().source).toMatchObject({ quality: 'transcoded', startSeconds: 42 });
  });
});

describe('a change of address', () => {
  it('continues at the same position', async () => {
    const { getState, changeConnection } = await startVideo(HOME);

    await changeConnection(RELAY);

    expect(getState()).toMatchObject({
      isPaused: false,
      source: { url: 'https://relay.test/playback/2', startSeconds: 42 },
    });
  });

  it('keeps the source when the same address is verified again', async () => {
    const { getState, changeConnection } = await startVideo(HOME);

    await changeConnection(HOME);

    expect(getState().source.url).toBe('http://drive.local/playback/1');
  });

  it('ignores the position that the player reports before the new source has loaded', async () => {
    const { playback, getState, changeConnection } = await startVideo(HOME);
    await changeConnection(RELAY);

    playback.handleProgress(0);

    expect(getState().positionSeconds).toBe(42);
  });

  it('does not end a pause that the system began', async () => {
    const { playback, getState, changeConnection } = await startVideo(HOME);
    playback.handlePlayingChange(false);

    await changeConnection(RELAY);

    expect(getState().isPaused).toBe(true);
  });

  it.each([
    [HOME, undefined],
    [RELAY, 'https://relay.test/playback/1'],
  ])('from %j leaves the URL %s on a new network', async (connectionState, expectedUrl) => {
    const { getState, changeConnection } = await startVideo(connectionState);

    await changeConnection(NEW_NETWORK);

    expect(getState().source?.url).toBe(expectedUrl);
  });

  it('resumes at the same position once the address is verified on a new network', async () => {
    const { getState, changeConnection } = await startVideo(HOME);
    await changeConnection(NEW_NETWORK);

    await changeConnection(HOME);

    expect(getState()).toMatchObject({ isPaused: false, source: { startSeconds: 42 } });
  });

  it('unloads the URL while no address is verified', async () => {
    const { getState, changeConnection } = await startVideo(HOME);

    await changeConnection(OFFLINE);

    expect(getState()).toMatchObject({ source: null, failure: 'unreachable' });
  });

  it.each([
    [10_000, false],
    [600_000, true],
  ])('after an outage of %i ms reloads with isPaused %s', async (outageMs, isPaused) => {
    const { getState, changeConnection } = await startVideo(RELAY);
    await changeConnection(OFFLINE);

    await jest.advanceTimersByTimeAsync(outageMs);
    await changeConnection(RELAY);

    expect(getState()).toMatchObject({ failure: null, isPaused, source: { startSeconds: 42 } });
  });
});

describe('a player error', () => {
  it('reloads with a new URL at the same position', async () => {
    const { getState, reportErrors } = await startVideo(HOME);

    await reportErrors(1);

    expect(getState().source).toMatchObject({
      url: 'http://drive.local/playback/2',
      quality: 'original',
      startSeconds: 42,
    });
  });

  it('that repeats falls back to the rendition', async () => {
    const { getState, reportErrors } = await startVideo(HOME);

    await reportErrors(2);

    expect(getState().source.quality).toBe('transcoded');
  });

  it('that repeats is a failure where the drive has no rendition', async () => {
    const { getState, reportErrors } = await startVideo(HOME, 'unavailable');

    await reportErrors(2);

    expect(getState()).toMatchObject({ source: null, failure: 'undecodable' });
  });
});
