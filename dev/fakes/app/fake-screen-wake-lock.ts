import type { ScreenWakeLock } from '../../../app/src/domain/adapters/screen-wake-lock';

export class FakeScreenWakeLock implements ScreenWakeLock {
  isHeld = false;

  acquire(): () => void {
    this.isHeld = true;
    return () => {
      this.isHeld = false;
    };
  }
}
