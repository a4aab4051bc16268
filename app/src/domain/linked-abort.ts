/** Runs `operation` with a controller that also aborts when one of `signals` does. */
export async function runWithLinkedAbort<Result>(
  signals: (AbortSignal | undefined)[],
  operation: (controller: AbortController) => Promise<Result>,
): Promise<Result> {
  // React Native has no AbortSignal.any.
  const controller = new AbortController();
  const handleAbort = (): void => controller.abort();
  signals.forEach(signal => signal?.addEventListener('abort', handleAbort));
  if (signals.some(signal => signal?.aborted)) {
    handleAbort();
  }
  try {
    return await operation(controller);
  } finally {
    signals.forEach(signal => signal?.removeEventListener('abort', handleAbort));
  }
}
