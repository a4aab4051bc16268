import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { ScreenWakeLock } from '../../domain/adapters/screen-wake-lock';

export class KeepAwakeScreenWakeLock implements ScreenWakeLock {
  acquire(): () => void {
    activateKeepAwake();
    return deactivateKeepAwake;
  }
}
