import type { AppViews } from '../../domain/adapters/app-views';
import { FastImageView } from './FastImageView';
import { VisionCameraScanner } from './VisionCameraScanner';

export const NATIVE_VIEWS: AppViews = {
  QrScanner: VisionCameraScanner,
  RemoteImage: FastImageView,
};
