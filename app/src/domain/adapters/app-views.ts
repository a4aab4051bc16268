import type { ComponentType } from 'react';
import type { MediaPlayerProps } from './media-player';
import type { PdfDocumentProps } from './pdf-document';
import type { QrScannerProps } from './qr-scanner';
import type { RemoteImageProps } from './remote-image';

/** The views that need a native library. The entry point passes them in. */
export interface AppViews {
  MediaPlayer: ComponentType<MediaPlayerProps>;
  PdfDocument: ComponentType<PdfDocumentProps>;
  QrScanner: ComponentType<QrScannerProps>;
  RemoteImage: ComponentType<RemoteImageProps>;
}
