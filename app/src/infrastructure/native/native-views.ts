import type { AppViews } from '../../domain/adapters/app-views';
import { FastImageView } from './FastImageView';
import { PdfView } from './PdfView';
import { VideoPlayerView } from './VideoPlayerView';
import { VisionCameraScanner } from './vision-camera/VisionCameraScanner';

export const NATIVE_VIEWS: AppViews = {
  MediaPlayer: VideoPlayerView,
  PdfDocument: PdfView,
  QrScanner: VisionCameraScanner,
  RemoteImage: FastImageView,
};
