export interface ScreenWakeLock {
  /** Keeps the screen on. Returns the function that releases the lock. */
  acquire(): () => void;
}
