import { waitFor } from '@testing-library/react-native';
import { Playback } from '../../src/infrastructure/services/playback/playback';
import { addCleanup } from '../support/cleanup';
import { createSignedInPhone, startServices } from '../support/test-phone';
import { leaveLan, startDeviceWithRelay, waitForConnection } from '../support/test-relay';

it('continues a video through the relay when the phone leaves the LAN', async () => {
  const { device, owner, remoteUrl } = await startDeviceWithRelay();
  const file = await owner.uploadFile('clip.mp4');
  const phone = createSignedInPhone(owner);
  const { account } = await startServices(phone);
  await waitForConnection(account, { status: 'local', device: { remoteUrl } });
  const playback = new Playback(file, account.apiClient, account.connection);
  const getSource = () => playback.store.getState().source;
  playback.sourceSelector.start();
  addCleanup(() => playback.sourceSelector.stop());
  await waitFor(() => expect(getSource()).toMatchObject({ baseUrl: device.url }));
  playback.handleLoad(600);
  playback.handleProgress(42);

  await leaveLan(device, phone);

  await waitFor(() => expect(getSource()).toMatchObject({ baseUrl: remoteUrl, startSeconds: 42 }));
  expect(await (await fetch(getSource().url)).text()).toBe('content of clip.mp4');
});
