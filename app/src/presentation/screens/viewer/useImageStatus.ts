import { useState } from 'react';

interface ImageStatus {
  status: 'loading' | 'loaded' | 'failed';
  /** The `key` of the `DeviceImage`, which `retry` changes. */
  attemptCount: number;
  listeners: { onLoad(): void; onError(): void };
  retry(): void;
}

export function useImageStatus(): ImageStatus {
  const [status, setStatus] = useState<ImageStatus['status']>('loading');
  const [attemptCount, setAttemptCount] = useState(1);
  return {
    status,
    attemptCount,
    listeners: { onLoad: () => setStatus('loaded'), onError: () => setStatus('failed') },
    retry: () => {
      setStatus('loading');
      setAttemptCount(attemptCount + 1);
    },
  };
}
