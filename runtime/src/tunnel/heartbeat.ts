import { SECOND_MS } from '@homestow/contract';
import type { WebSocket } from 'ws';

/** Also short enough to keep the mapping of a home router's NAT alive. */
export const CONTROL_HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;

/** Pings an open socket, and terminates it when a ping is unanswered for `intervalMs`. */
export function startHeartbeat(socket: WebSocket, intervalMs: number): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) {
      socket.terminate();
    } else {
      isAwaitingPong = true;
      socket.ping();
    }
  }, intervalMs);
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.once('close', () => clearInterval(timer));
}
