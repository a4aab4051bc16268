import { createStore } from 'zustand/vanilla';
import { FakeAppLifecycle } from '../../../dev/fakes/app/fake-app-lifecycle';
import { EventSocket } from '../../src/data/event-socket';
import { LiveUpdateService } from '../../src/infrastructure/services/notifications/live-update.service';

const RealWebSocket = globalThis.WebSocket;
const apiClient = { sessionStore: createStore(() => ({ accessToken: 'token' })) };
let sockets;

class FakeWebSocket {
  readonly createdAtMs = Date.now();
  readonly send = jest.fn();
  readonly close = jest.fn();

  constructor(readonly url) {
    sockets.push(this);
  }
}

function createConnection() {
  return { store: createStore(() => ({ baseUrl: 'http://127.0.0.1' })), reconnect: jest.fn() };
}

function startEventSocket() {
  const connection = createConnection();
  const listener = { onConnected: jest.fn(), onDisconnected: jest.fn(), onEvent: jest.fn() };
  new EventSocket(connection, apiClient, listener).start();
  return { connection, listener };
}

/** Fails the current socket, and returns the seconds until the next one is created. */
function measureReconnectDelay() {
  const failedAtMs = Date.now();
  sockets.at(-1).onclose();
  jest.advanceTimersToNextTimer();
  return (sockets.at(-1).createdAtMs - failedAtMs) / 1_000;
}

beforeEach(() => {
  sockets = [];
  globalThis.WebSocket = FakeWebSocket;
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
  globalThis.WebSocket = RealWebSocket;
});

it('reconnects after 1, 2, 4, 8, 16 and then every 30 seconds', () => {
  startEventSocket();

  expect(Array.from({ length: 7 }, measureReconnectDelay)).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

it('returns to a delay of 1 second after a successful connection', () => {
  startEventSocket();
  measureReconnectDelay();
  measureReconnectDelay();

  sockets.at(-1).onopen();

  expect(measureReconnectDelay()).toBe(1);
});

it('closes a socket that does not answer a heartbeat within 10 seconds', () => {
  const { listener } = startEventSocket();
  sockets[0].onopen();

  jest.advanceTimersByTime(35_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(listener.onDisconnected).toHaveBeenCalledTimes(1);
});

it('keeps a socket that answers its heartbeats', () => {
  startEventSocket();
  sockets[0].send.mockImplementation(() => sockets[0].onmessage({ data: 'pong' }));
  sockets[0].onopen();

  jest.advanceTimersByTime(100_000);

  expect(sockets[0].send).toHaveBeenCalledTimes(4);
  expect(sockets[0].close).not.toHaveBeenCalled();
});

it('follows the verified address', () => {
  const { connection } = startEventSocket();

  connection.store.setState({ baseUrl: 'https://drive.example' });

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets[1].url).toBe('wss://drive.example/events');
});

it('opens no socket while no address is verified', () => {
  const { connection } = startEventSocket();

  connection.store.setState({ baseUrl: null });
  jest.advanceTimersByTime(100_000);

  expect(sockets).toHaveLength(1);
});

it('stays closed while the app is in the background, so that the drive sends push', () => {
  const appLifecycle = new FakeAppLifecycle();
  new LiveUpdateService(createConnection(), apiClient, appLifecycle).start();

  appLifecycle.setForeground(false);
  jest.advanceTimersByTime(100_000);

  expect(sockets).toHaveLength(1);
  expect(sockets[0].close).toHaveBeenCalled();
});
