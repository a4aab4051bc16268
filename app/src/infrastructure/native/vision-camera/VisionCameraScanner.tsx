import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, useCameraPermission } from 'react-native-vision-camera';
import type { QrScannerProps } from '../../../domain/adapters/qr-scanner';
import { useQrOutput } from './useQrOutput';

/** The list of cameras loads asynchronously, so it is empty at first on every phone. */
const CAMERA_LIST_TIMEOUT_MS = 3_000;

export function VisionCameraScanner({ onScan, onFailure }: QrScannerProps): React.ReactNode {
  const { hasPermission, requestPermission } = useCameraPermission();
  const camera = useCameraDevice('back');
  const output = useQrOutput({ onScan, onFailure });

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
