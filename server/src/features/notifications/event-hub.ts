import { randomUUID } from 'node:crypto';
import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import {
  HEARTBEAT_INTERVAL_MS,
  HEARTBEAT_REQUEST,
  HEARTBEAT_RESPONSE,
  MEGABYTE,
  SECOND_MS,
  type LiveEvent,
} from '@homestow/contract';
import { WebSocketServer, type WebSocket } from 'ws';
import { getTimestamp } from '../../database/timestamp';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import type { AuthenticatedUser, SessionService } from '../sessions/session.service';
import { KeyedThrottle } from './keyed-throttle';
import { authenticateUpgrade, rejectUpgrade } from './upgrade-request';

export const CHANGE_EVENT_INTERVAL_MS = SECOND_MS;

const MAX_SOCKETS_PER_SESSION = 8;
const MAX_CLIENT_MESSAGE_BYTES = 128;
const MAX_BUFFERED_BYTES = MEGABYTE;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

interface Subscriber {
  socket: WebSocket;
  userId: string;
  sessionId: string;
  isAwaitingPong: boolean;
}

/** Disconnects a client that has stopped reading. It refetches what it missed when it reconnects. */
function sendText(socket: WebSocket, text: string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
  } else {
    socket.send(text);
  }
}

/** Holds the open /events sockets and sends events to them. */
export class EventHub {
  private readonly subscribers = new Set<Subscriber>();
  private readonly socketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_CLIENT_MESSAGE_BYTES,
  });
  private heartbeatTimer?: NodeJS.Timeout;

  constructor(
    private readonly context: ServerContext,
    private readonly sessionService: SessionService,
  ) {}

  start(): void {
    const { events, tasks } = this.context;
    const throttle = new KeyedThrottle(CHANGE_EVENT_INTERVAL_MS, userId =>
      this.sendChange([userId], 'files_changed', userId),
    );
    events.on('filesChanged', ({ userId }) => throttle.scheduleCall(userId));
    events.on('sessionsRevoked', ({ sessionIds }) =>
      sessionIds.forEach(sessionId => this.closeSession(sessionId)),
    );
    this.heartbeatTimer = setInterval(
      () => tasks.startTask('send heartbeats', () => this.sendHeartbeats()),
      HEARTBEAT_INTERVAL_MS,
    ).unref();
  }

  /** Call this before closing a listener, which otherwise waits for its upgraded sockets. */
  stop(): void {
    clearInterval(this.heartbeatTimer);
    this.socketServer.close();
    this.socketServer.clients.forEach(socket => socket.terminate());
  }

  /** Serves /events on an HTTP or HTTPS listener. */
  attachListener(listener: Server): void {
    listener.on('upgrade', (request, socket, head) => {
      void this.handleUpgrade(request, socket, head);
    });
  }

  hasSocket(sessionId: string): boolean {
    return this.listSubscribers(sessionId).length > 0;
  }

  sendEvent(userId: string, event: LiveEvent): void {
    for (const subscriber of this.subscribers) {
      if (subscriber.userId === userId) {
        sendText(subscriber.socket, JSON.stringify(event));
      }
    }
  }

  /** Tells the users' open apps to refetch. No notification is stored. */
  sendChange(userIds: string[], type: 'files_changed' | 'circle_changed', refId: string): void {
    const event = { id: randomUUID(), type, refId, createdAt: getTimestamp() };
    userIds.forEach(userId => this.sendEvent(userId, event));
  }

  /** Also finds the sessions that the CLI revoked, whose events do not reach this process. */
  async sendHeartbeats(): Promise<void> {
    for (const subscriber of [...this.subscribers]) {
      if (subscriber.isAwaitingPong) {
        subscriber.socket.terminate();
      } else if (await this.sessionService.isSessionActive(subscriber.sessionId)) {
        subscriber.isAwaitingPong = true;
        subscriber.socket.ping();
      } else {
        this.closeSession(subscriber.sessionId);
      }
    }
  }

  private async handleUpgrade(
    request: IncomingMessage,
    socket: Duplex,
    head: Buffer,
  ): Promise<void> {
    // Node removes its own error listener from an upgraded socket.
    socket.on('error', () => socket.destroy());
    try {
      const user = await authenticateUpgrade(request, this.sessionService);
      this.socketServer.handleUpgrade(request, socket, head, webSocket =>
        this.addSubscriber(webSocket, user),
      );
    } catch (error) {
      if (error instanceof ApiError) {
        rejectUpgrade(socket, error);
      } else {
        this.context.logger.error({ error }, 'upgrade request failed');
        socket.destroy();
      }
    }
  }

  private addSubscriber(socket: WebSocket, { id: userId, sessionId }: AuthenticatedUser): void {
    const subscriber = { socket, userId, sessionId, isAwaitingPong: false };
    this.subscribers.add(subscriber);
    socket.on('close', () => this.subscribers.delete(subscriber));
    socket.on('error', () => socket.terminate());
    socket.on('pong', () => {
      subscriber.isAwaitingPong = false;
    });
    socket.on('message', (message: Buffer) => {
      if (message.toString() === HEARTBEAT_REQUEST) {
        sendText(socket, HEARTBEAT_RESPONSE);
      }
    });

    const excessSubscribers = this.listSubscribers(sessionId).slice(0, -MAX_SOCKETS_PER_SESSION);
    excessSubscribers.forEach(excessSubscriber => excessSubscriber.socket.terminate());
  }

  private closeSession(sessionId: string): void {
    for (const subscriber of this.listSubscribers(sessionId)) {
      this.subscribers.delete(subscriber);
      subscriber.socket.close(POLICY_VIOLATION_CLOSE_CODE, 'session revoked');
    }
  }

  private listSubscribers(sessionId: string): Subscriber[] {
    return [...this.subscribers].filter(subscriber => subscriber.sessionId === sessionId);
  }
}
