export type CameraFailure = 'permission_denied' | 'unavailable';

/** A camera view that fills its parent. It requests the camera permission when it mounts. */
export interface QrScannerProps {
  /** Called for every frame that contains a QR code. */
  onScan(text: string): void;
  onFailure(failure: CameraFailure): void;
}
