import { createRoot } from 'react-dom/client';
import type { AppViews } from '../../app/src/domain/adapters/app-views';
import { AppServices } from '../../app/src/infrastructure/services/app-services';
import { HomestowApp } from '../../app/src/presentation/HomestowApp';
import { FakePhone } from '../fakes/app/fake-phone';
import { FAKE_VIEWS } from '../fakes/app/fake-views';
import { connectBrowserFiles } from './browser-files';
import { getElement } from './get-element';
import { HeaderWebSocket } from './header-web-socket';
import { BrowserImage } from './views/BrowserImage';
import { BrowserMediaPlayer } from './views/BrowserMediaPlayer';
import { BrowserPdfDocument } from './views/BrowserPdfDocument';

declare global {
  interface Window {
    /** For the control panel and the browser tests. */
    fakePhone: FakePhone;
  }
}

const BROWSER_VIEWS: AppViews = {
  ...FAKE_VIEWS,
  MediaPlayer: BrowserMediaPlayer,
  PdfDocument: BrowserPdfDocument,
  RemoteImage: BrowserImage,
};

/** Each browser tab is one phone, whose storage survives a reload. */
function persistStorage(phone: FakePhone): void {
  for (const name of ['cacheStorage', 'secureStorage', 'settingsStorage'] as const) {
    phone[name].items = new Map(JSON.parse(sessionStorage.getItem(name) ?? '[]'));
    window.addEventListener('pagehide', () => {
      sessionStorage.setItem(name, JSON.stringify([...phone[name].items]));
    });
  }
}

const fakePhone = new FakePhone();
fakePhone.serviceBrowser.advertisedUrls = [window.location.origin];
persistStorage(fakePhone);
connectBrowserFiles(fakePhone);
Object.assign(window, { fakePhone, WebSocket: HeaderWebSocket });

createRoot(getElement('root', HTMLElement)).render(
  <HomestowApp services={new AppServices(fakePhone)} views={BROWSER_VIEWS} />,
);
