/** Accepts React Native's third argument, and passes its headers to Vite's proxy in the query. */
export class HeaderWebSocket extends WebSocket {
  constructor(
    url: string,
    protocols?: string | string[] | null,
    options?: { headers: Record<string, string> },
  ) {
    super(options ? `${url}?${new URLSearchParams(options.headers)}` : url, protocols ?? undefined);
  }
}
