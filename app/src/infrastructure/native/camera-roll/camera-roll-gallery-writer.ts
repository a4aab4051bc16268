import {
  CameraRoll,
  iosRequestReadWriteGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';
import type { GalleryWriter } from '../../../domain/adapters/gallery-writer';
import { convertToFileUri } from '../file-uri';

/** From Android 10, adding to MediaStore needs no permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

export class CameraRollGalleryWriter implements GalleryWriter {
  async requestPermission(): Promise<boolean> {
    if (Platform.OS === 'android') {
      return (
        Platform.Version >= SCOPED_STORAGE_API_LEVEL ||
        (await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE')) ===
          'granted'
      );
    }
    // Add-only access is not enough: the library reads the new asset back, and rejects if it cannot.
    const status = await iosRequestReadWriteGalleryPermission();
    return status === 'granted' || status === 'limited';
  }

  async saveFile(filePath: string, type: 'photo' | 'video'): Promise<void> {
    await CameraRoll.saveAsset(convertToFileUri(filePath), { type });
  }
}
