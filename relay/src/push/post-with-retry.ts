import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@homestow/contract';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const RETRY_DELAYS_MS = [SECOND_MS, 4 * SECOND_MS, 16 * SECOND_MS];
const MAX_RETRY_DELAY_MS = MINUTE_MS;

interface TextResponse {
  status: number;
  bodyText: string;
  /** The `Retry-After` header; null if it is absent. */
  retryAfterMs: number | null;
}

/** Retries network failures, 429 and 5xx with backoff. Resolves for every final status. */
export async function postWithRetry(
  url: string,
  body: string | URLSearchParams,
  headers: Record<string, string> = {},
): Promise<TextResponse> {
  async function sendRequest(): Promise<TextResponse> {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    const retryAfterSeconds = Number(response.headers.get('Retry-After') ?? NaN);
    return {
      status: response.status,
      bodyText: await response.text(),
      retryAfterMs: Number.isNaN(retryAfterSeconds) ? null : retryAfterSeconds * SECOND_MS,
    };
  }

  for (const defaultDelayMs of RETRY_DELAYS_MS) {
    const response = await sendRequest().catch(() => null);
    const delayMs = response?.retryAfterMs ?? defaultDelayMs;
    const isTransient = !response || response.status === 429 || response.status >= 500;
    if (response && (!isTransient || delayMs > MAX_RETRY_DELAY_MS)) {
      return response;
    }
    await setTimeout(delayMs);
  }
  return sendRequest();
}
