import { SECOND_MS, type ErrorResponse } from '@homestow/contract';
import type { HttpResponse } from '../domain/adapters/file-transfer';
import { ApiError, ConnectionError } from '../domain/errors';
import { runWithLinkedAbort } from '../domain/linked-abort';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
export type QueryParameters = Record<string, string | number | null | undefined>;

interface HttpRequest {
  method: HttpMethod;
  url: string;
  headers?: Record<string, string>;
  body?: object;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Omits parameters that are null or undefined. */
export function appendQuery(path: string, query: QueryParameters): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === null || value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

/** Resolves for every status. Rejects with `ConnectionError` on a failure, timeout or abort. */
export function sendHttpRequest(request: HttpRequest): Promise<HttpResponse> {
  const { method, url, headers, body, timeoutMs = REQUEST_TIMEOUT_MS } = request;
  return runWithLinkedAbort([request.signal], async abortController => {
    const timer = setTimeout(() => abortController.abort(), timeoutMs);
    try {
      const response = await fetch(url, {
        method,
        headers: { ...headers, ...(body && { 'Content-Type': 'application/json' }) },
        body: body && JSON.stringify(body),
        signal: abortController.signal,
      });
      return { status: response.status, bodyText: await response.text() };
    } catch (error) {
      throw new ConnectionError(`${method} request failed or exceeded ${timeoutMs} ms`, {
        cause: error,
      });
    } finally {
      clearTimeout(timer);
    }
  });
}

/** Returns the JSON body of a successful response, and throws `ApiError` for an error response. */
export function parseResponse<Body>({ status, bodyText }: HttpResponse): Body {
  let body: Body & Partial<ErrorResponse>;
  try {
    body = status === 204 ? undefined : JSON.parse(bodyText);
  } catch {
    throw new ConnectionError(`response with status ${status} is not JSON`);
  }
  if (status < 300) {
    return body;
  }
  throw body?.error?.code
    ? new ApiError({ ...body, error: body.error })
    : new ConnectionError(`response with status ${status} has no error code`);
}
