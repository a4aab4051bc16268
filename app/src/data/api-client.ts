import type { Session } from '@homestow/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { HttpResponse } from '../domain/adapters/file-transfer';
import { isApiError } from '../domain/errors';
import type { DeviceConnection, RequestOptions } from './device-connection';
import {
  appendQuery,
  parseResponse,
  sendHttpRequest,
  type HttpMethod,
  type QueryParameters,
} from './http';

export interface SessionListener {
  onSessionRefreshed(session: Session): Promise<void>;
  /** The drive rejected the refresh token. A timeout or a network failure is not a rejection. */
  onSessionRejected(): void;
}

type Transport = (
  baseUrl: string,
  headers: Record<string, string>,
  signal: AbortSignal,
) => Promise<HttpResponse>;

const IDEMPOTENT: RequestOptions = { isIdempotent: true };

export function createAuthorizationHeaders(accessToken: string): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

/** Sends the authenticated requests of one session. */
export class ApiClient {
  readonly sessionStore: StoreApi<Session>;
  private runningRefresh: Promise<void> | null = null;
  private runningVerification: Promise<unknown> | null = null;

  constructor(
    private readonly connection: DeviceConnection,
    session: Session,
    private readonly sessionListener?: SessionListener,
  ) {
    this.sessionStore = createStore(() => session);
  }

  get<Body>(path: string, query: QueryParameters = {}): Promise<Body> {
    return this.sendJson('GET', appendQuery(path, query), undefined, IDEMPOTENT);
  }

  post<Body = void>(path: string, body?: object, options?: RequestOptions): Promise<Body> {
    return this.sendJson('POST', path, body, options);
  }

  put<Body = void>(path: string, body?: object): Promise<Body> {
    return this.sendJson('PUT', path, body, IDEMPOTENT);
  }

  patch<Body = void>(path: string, body: object): Promise<Body> {
    return this.sendJson('PATCH', path, body);
  }

  delete(path: string): Promise<void> {
    return this.sendJson('DELETE', path);
  }

  /**
   * Sends a request through `transport`. After a 401 it refreshes the session and sends it again.
   * The default `options` suit file transfers, which are all safe to repeat.
   */
  async sendRequest<Body>(transport: Transport, options = IDEMPOTENT): Promise<Body> {
    const sendWithToken = (accessToken: string): Promise<HttpResponse> =>
      this.connection.runRequest(
        (baseUrl, signal) => transport(baseUrl, createAuthorizationHeaders(accessToken), signal),
        options,
      );

    const { accessToken } = this.sessionStore.getState();
    const response = await sendWithToken(accessToken);
    if (response.status !== 401) {
      return parseResponse(response);
    }
    await this.replaceAccessToken(accessToken);
    return parseResponse(await sendWithToken(this.sessionStore.getState().accessToken));
  }

  /**
   * Refreshes the access token if the drive rejects it, for native views, which send it themselves
   * and do not report a 401. `expiresAt` cannot decide this: the two clocks can differ.
   */
  async verifySession(): Promise<void> {
    this.runningVerification ??= this.get('/me').finally(() => {
      this.runningVerification = null;
    });
    await this.runningVerification.catch(() => undefined);
  }

  private sendJson<Body>(
    method: HttpMethod,
    path: string,
    body?: object,
    options: RequestOptions = {},
  ): Promise<Body> {
    return this.sendRequest(
      (baseUrl, headers, signal) =>
        sendHttpRequest({ method, url: baseUrl + path, headers, body, signal }),
      options,
    );
  }

  /** All callers that hold the same rejected token share one refresh. */
  private async replaceAccessToken(rejectedAccessToken: string): Promise<void> {
    if (this.sessionStore.getState().accessToken === rejectedAccessToken) {
      this.runningRefresh ??= this.refreshSession().finally(() => {
        this.runningRefresh = null;
      });
      await this.runningRefresh;
    }
  }

  private async refreshSession(): Promise<void> {
    const body = { refreshToken: this.sessionStore.getState().refreshToken };
    const response = await this.connection.runRequest(
      (baseUrl, signal) =>
        sendHttpRequest({ method: 'POST', url: `${baseUrl}/auth/refresh`, body, signal }),
      IDEMPOTENT,
    );
    try {
      this.sessionStore.setState(parseResponse<Session>(response));
    } catch (error) {
      if (isApiError(error, 'unauthenticated')) {
        this.sessionListener?.onSessionRejected();
      }
      throw error;
    }
    await this.sessionListener?.onSessionRefreshed(this.sessionStore.getState());
  }
}
