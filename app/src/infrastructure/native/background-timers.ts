import { AppRegistry } from 'react-native';
import NativeBackgroundTimers from './specs/NativeBackgroundTimersAndroid';

const TASK_KEY = 'BackgroundTimers';

// The task does no work and never settles: the native module finishes it.
AppRegistry.registerHeadlessTask(TASK_KEY, () => () => new Promise(() => undefined));

let holderCount = 0;

/**
 * In the background, Android runs JavaScript timers only during a headless task, and `fetch` needs
 * a timer to resolve. This keeps them running until the caller invokes the returned function once.
 */
export function acquireBackgroundTimers(): () => void {
  holderCount++;
  if (holderCount === 1) {
    NativeBackgroundTimers?.startTask(TASK_KEY);
  }
  return () => {
    holderCount--;
    if (holderCount === 0) {
      NativeBackgroundTimers?.finishTask();
    }
  };
}
