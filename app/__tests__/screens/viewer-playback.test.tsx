import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openTab, pressButton } from '../support/test-app';
import { launchAfterUpload } from '../support/test-viewer';

function launchWithMedia() {
  return launchAfterUpload(async owner => {
    for (const name of ['clip.mp4', 'first.mp3', 'second.mp3']) {
      await owner.uploadFile(name);
    }
  });
}

function getPlayer(title) {
  return screen
    .queryAllByTestId('media-player', { includeHiddenElements: true })
    .find(player => player.props.source?.title === title);
}

/** Opens the file and plays it up to second 42. */
async function playFile(name) {
  await pressButton(name);
  await waitFor(() => expect(getPlayer(name) !== undefined).toBe(true));
  fireEvent(getPlayer(name), 'load', 125);
  fireEvent(getPlayer(name), 'playingChange', true);
  fireEvent(getPlayer(name), 'progress', 42);
}

describe('a video', () => {
  it('streams from a URL that outlasts the access token', async () => {
    const { device } = await launchWithMedia();
    await playFile('clip.mp4');

    await device.sendCommand('expireAccessTokens');

    const response = await fetch(getPlayer('clip.mp4').props.source.url);
    expect(await response.text()).toBe('content of clip.mp4');
  });

  it('seeks with the seek bar', async () => {
    await launchWithMedia();
    await playFile('clip.mp4');
    const seekBar = screen.getByLabelText('Playback position');

    fireEvent(seekBar, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(seekBar).toHaveAccessibilityValue({ text: '0:52 of 2:05' });
  });

  it('switches from the rendition to the original at the same position', async () => {
    const { account } = await launchWithMedia();
    await screen.findByLabelText('clip.mp4');
    // A real rendition needs ffmpeg.
    jest.spyOn(account.apiClient, 'post').mockImplementation(async (_path, { quality }) => ({
      url: `/playback/${quality}`,
      quality,
      transcodeStatus: 'ready',
    }));
    act(() => account.connection.store.setState({ status: 'remote' }));
    await playFile('clip.mp4');

    await pressButton('Video quality: 720p');
    await pressButton('Original (best picture)');

    await screen.findByLabelText('Video quality: Original');
    expect(getPlayer('clip.mp4').props.source).toMatchObject({
      quality: 'original',
      startSeconds: 42,
    });
  });
});

describe('music', () => {
  beforeEach(async () => {
    await launchWithMedia();
    await playFile('first.mp3');
    await pressButton('Back');
  });

  it('continues in the mini-player on another tab', async () => {
    await openTab('Me');

    expect(await screen.findByText('0:42 of 2:05')).toBeOnTheScreen();
    expect(getPlayer('first.mp3').props.isPaused).toBe(false);
  });

  it('continues with the next track of the list', async () => {
    fireEvent(getPlayer('first.mp3'), 'end');

    await waitFor(() => expect(getPlayer('second.mp3')?.props.isPaused).toBe(false));
  });

  it('pauses for a video', async () => {
    await playFile('clip.mp4');

    expect(getPlayer('first.mp3').props.isPaused).toBe(true);
  });

  it('stops when the mini-player is closed', async () => {
    await pressButton('Stop playing');

    expect(screen.queryByTestId('media-player')).toBeNull();
  });
});

it('keeps the audio player mounted while it has no source', async () => {
  const { phone } = await launchWithMedia();
  await playFile('first.mp3');

  act(() => phone.networkMonitor.setNetworkType('none'));

  expect(screen.getByTestId('media-player').props.source).toBeNull();
});
