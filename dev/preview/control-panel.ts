import type { NetworkType } from '../../app/src/domain/adapters/network-monitor';
import type { FakePhone } from '../fakes/app/fake-phone';
import { getElement } from './get-element';

const DEMO_PHOTO_COUNT = 3;

// The app accepts only an IP literal as a drive's local address.
if (window.location.hostname === 'localhost') {
  window.location.hostname = '127.0.0.1';
}

function getPhone(): FakePhone {
  const phone = getElement('phone', HTMLIFrameElement).contentWindow?.fakePhone;
  if (!phone) {
    throw new Error('the phone frame has not loaded');
  }
  return phone;
}

function addFilesToLibrary(files: File[]): void {
  files.forEach(file => getPhone().photoLibrary.addAsset(file.name, file, file.lastModified));
  getElement('library-status', HTMLOutputElement).value = `Added ${files.length} to the library.`;
}

async function fetchDemoPhoto(seed: number): Promise<File> {
  const response = await fetch(`./control/demo-photos/${seed}`);
  return new File([await response.blob()], `IMG_${seed}.jpg`, { type: 'image/jpeg' });
}

let nextSeed = 3_000 + Math.floor(Math.random() * 6_000);
getElement('add-demo-photos', HTMLButtonElement).addEventListener('click', async () => {
  const seeds = Array.from({ length: DEMO_PHOTO_COUNT }, () => nextSeed++);
  addFilesToLibrary(await Promise.all(seeds.map(fetchDemoPhoto)));
});

const fileInput = getElement('add-files', HTMLInputElement);
fileInput.addEventListener('change', () => addFilesToLibrary([...(fileInput.files ?? [])]));

getElement('network', HTMLFieldSetElement).addEventListener('change', ({ target }) => {
  if (target instanceof HTMLInputElement) {
    getPhone().networkMonitor.setNetworkType(target.value as NetworkType);
  }
});

const unplugCheckbox = getElement('unplug', HTMLInputElement);
function sendCableState(): void {
  const state = unplugCheckbox.checked ? 'disconnected' : 'connected';
  void fetch(`./control/cable/${state}`, { method: 'PUT' });
}
unplugCheckbox.addEventListener('change', sendCableState);
sendCableState();
