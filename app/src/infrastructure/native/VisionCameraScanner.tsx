import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, useCameraPermission } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrScannerProps } from '../../domain/adapters/qr-scanner';

// The library recreates its output whenever the identity of this array changes.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** The list of cameras loads asynchronously, so it is empty at first on every phone. */
const CAMERA_LIST_TIMEOUT_MS = 3_000;

export function VisionCameraScanner({ onScan, onFailure }: QrScannerProps): React.ReactNode {
  const { hasPermission, requestPermission } = useCameraPermission();
  const camera = useCameraDevice('back');
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: ([barcode]) => barcode?.rawValue && onScan(barcode.rawValue),
    onError: () => onFailure('unavailable'),
  });

  useEffect(() => {
    if (!hasPermission) {
      void requestPermission().then(isGranted => isGranted || onFailure('permission_denied'));
    }
  }, [hasPermission, requestPermission, onFailure]);

  useEffect(() => {
    if (!camera) {
      const timer = setTimeout(() => onFailure('unavailable'), CAMERA_LIST_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [camera, onFailure]);

  return (
    hasPermission &&
    camera && (
      <Camera
        isActive
        device={camera}
        outputs={[output]}
        onError={() => onFailure('unavailable')}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
