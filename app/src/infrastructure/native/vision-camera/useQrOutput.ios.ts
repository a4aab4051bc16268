import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { QrScannerProps } from '../../../domain/adapters/qr-scanner';

// The library recreates its output whenever the identity of this array changes.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Reads QR codes with AVFoundation. */
export function useQrOutput({ onScan }: QrScannerProps): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects => {
      const text = objects.find(isScannedCode)?.value;
      if (text) {
        onScan(text);
      }
    },
  });
}
