import type { AppViews } from '../../../app/src/domain/adapters/app-views';
import { FakeMediaPlayer } from './FakeMediaPlayer';
import { FakePdfDocument } from './FakePdfDocument';
import { FakeQrScanner } from './FakeQrScanner';
import { FakeRemoteImage } from './FakeRemoteImage';

/** Views that render in Jest and in a browser. The preview replaces those that must show media. */
export const FAKE_VIEWS: AppViews = {
  MediaPlayer: FakeMediaPlayer,
  PdfDocument: FakePdfDocument,
  QrScanner: FakeQrScanner,
  RemoteImage: FakeRemoteImage,
};
