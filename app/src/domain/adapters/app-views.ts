import type { ComponentType } from 'react';
import type { QrScannerProps } from './qr-scanner';
import type { RemoteImageProps } from './remote-image';

/** The views that need a native library. The entry point passes them in. */
export interface AppViews {
  QrScanner: ComponentType<QrScannerProps>;
  RemoteImage: ComponentType<RemoteImageProps>;
}
