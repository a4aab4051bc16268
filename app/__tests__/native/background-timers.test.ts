import { acquireBackgroundTimers } from '../../src/infrastructure/native/background-timers';
import NativeBackgroundTimers from '../../src/infrastructure/native/specs/NativeBackgroundTimersAndroid';

jest.mock('../../src/infrastructure/native/specs/NativeBackgroundTimersAndroid', () => ({
  startTask: jest.fn(),
  finishTask: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

it('starts one headless task for several holders', () => {
  const releaseFunctions = [acquireBackgroundTimers(), acquireBackgroundTimers()];
  releaseFunctions.forEach(releaseTimers => releaseTimers());

  expect(NativeBackgroundTimers.startTask).toHaveBeenCalledTimes(1);
});

it('finishes the task only when its last holder releases it', () => {
  const releaseFirst = acquireBackgroundTimers();
  const releaseSecond = acquireBackgroundTimers();

  releaseFirst();
  expect(NativeBackgroundTimers.finishTask).not.toHaveBeenCalled();

  releaseSecond();
  expect(NativeBackgroundTimers.finishTask).toHaveBeenCalledTimes(1);
});
