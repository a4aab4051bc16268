import fs from 'node:fs/promises';
import { onTestFinished, vi } from 'vitest';

export function createSystemError(code) {
  return Object.assign(new Error(`${code}: injected fault`), { code, syscall: 'injected' });
}

/**
 * Replaces a function of `node:fs/promises` for the current test. `interceptor` receives a function
 * that makes the real call, followed by the arguments.
 */
export function interceptCalls(functionName, interceptor) {
  const realFunction = fs[functionName];
  const spy = vi
    .spyOn(fs, functionName)
    .mockImplementation((...callArguments) =>
      interceptor(() => realFunction(...callArguments), ...callArguments),
    );
  onTestFinished(() => spy.mockRestore());
}
