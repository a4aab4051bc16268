import { HEARTBEAT_INTERVAL_MS, HEARTBEAT_REQUEST, HEARTBEAT_RESPONSE } from '@homestow/contract';
import { REQUEST_TIMEOUT_MS } from './http';

/** React Native's constructor takes headers as a third argument. */
type WebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** The socket failed to open, was closed by the drive or missed a heartbeat. Called once. */
  onFailure(): void;
}

/** Opens a WebSocket. Returns the function that closes it, after which `listener` is not called. */
export function openHeartbeatSocket(
  url: string,
  headers: Record<string, string>,
  listener: SocketListener,
): () => void {
  const HeaderWebSocket: WebSocketConstructor = WebSocket;
  const socket = new HeaderWebSocket(url, undefined, { headers });
  let timer = setTimeout(handleFailure, REQUEST_TIMEOUT_MS);

  function closeSocket(): void {
    clearTimeout(timer);
    // On Android, close() does nothing while the socket is still connecting.
    socket.onopen = () => socket.close();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function handleFailure(): void {
    closeSocket();
    listener.onFailure();
  }

  function scheduleHeartbeat(): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      timer = setTimeout(handleFailure, REQUEST_TIMEOUT_MS);
      socket.send(HEARTBEAT_REQUEST);
    }, HEARTBEAT_INTERVAL_MS);
  }

  socket.onopen = () => {
    scheduleHeartbeat();
    listener.onOpen();
  };
  socket.onmessage = ({ data }) => {
    scheduleHeartbeat();
    if (data !== HEARTBEAT_RESPONSE) {
      listener.onMessage(data);
    }
  };
  // A close event follows every error event.
  socket.onerror = () => undefined;
  socket.onclose = handleFailure;

  return closeSocket;
}
