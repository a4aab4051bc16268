import DeviceInfo from 'react-native-device-info';
import type { PhoneInfo } from '../../domain/adapters/phone-info';

export function readPhoneInfo(): PhoneInfo {
  return { model: DeviceInfo.getModel(), appVersion: DeviceInfo.getVersion() };
}
