import {
  iosReadGalleryPermission,
  iosRequestReadWriteGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import type { PhotoPermission } from '../../../domain/adapters/photo-library';

const ANDROID_10 = 29;
const ANDROID_13 = 33;
const ANDROID_14 = 34;
const SELECTED_PHOTOS_PERMISSION = 'android.permission.READ_MEDIA_VISUAL_USER_SELECTED';
/** Without it Android removes the GPS tags from the bytes, which also changes their hash. */
const LOCATION_PERMISSION = 'android.permission.ACCESS_MEDIA_LOCATION';

function listReadPermissions(apiLevel: number): Permission[] {
  return apiLevel >= ANDROID_13
    ? ['android.permission.READ_MEDIA_IMAGES', 'android.permission.READ_MEDIA_VIDEO']
    : ['android.permission.READ_EXTERNAL_STORAGE'];
}

export async function getPhotoPermission(): Promise<PhotoPermission> {
  if (Platform.OS !== 'android') {
    const status = await iosReadGalleryPermission('readWrite');
    return status === 'granted' || status === 'limited' ? status : 'denied';
  }
  if (Platform.Version >= ANDROID_10 && !(await PermissionsAndroid.check(LOCATION_PERMISSION))) {
    return 'denied';
  }
  const checks = listReadPermissions(Platform.Version).map(name => PermissionsAndroid.check(name));
  if ((await Promise.all(checks)).every(Boolean)) {
    return 'granted';
  }
  const isLimited =
    Platform.Version >= ANDROID_14 && (await PermissionsAndroid.check(SELECTED_PHOTOS_PERMISSION));
  return isLimited ? 'limited' : 'denied';
}

export async function requestPhotoPermission(): Promise<PhotoPermission> {
  if (Platform.OS !== 'android') {
    await iosRequestReadWriteGalleryPermission();
    return getPhotoPermission();
  }
  const permissions = listReadPermissions(Platform.Version);
  if (Platform.Version >= ANDROID_10) {
    permissions.push(LOCATION_PERMISSION);
  }
  if (Platform.Version >= ANDROID_14) {
    permissions.push(SELECTED_PHOTOS_PERMISSION);
  }
  await PermissionsAndroid.requestMultiple(permissions);
  return getPhotoPermission();
}
