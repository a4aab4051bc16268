import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrScannerProps } from '../../../domain/adapters/qr-scanner';

// The library recreates its output whenever the identity of this array changes.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Reads QR codes with ML Kit, which only Android links. iOS uses `useQrOutput.ios.ts`. */
export function useQrOutput({ onScan, onFailure }: QrScannerProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: ([barcode]) => barcode?.rawValue && onScan(barcode.rawValue),
    onError: () => onFailure('unavailable'),
  });
}
