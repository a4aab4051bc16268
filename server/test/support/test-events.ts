import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/** Connects to /events. Rejects with the status in its message if the drive refuses the upgrade. */
export async function openEventSocket(client, { path = '/events', headers, ...options } = {}) {
  const socket = new WebSocket(client.server.url + path, {
    ...options,
    headers: {
      ...(client.session && { Authorization: `Bearer ${client.session.accessToken}` }),
      ...headers,
    },
  });
  const events = [];
  socket.on('message', message => {
    if (message.toString() !== 'pong') {
      events.push(JSON.parse(message));
    }
  });
  const closeCode = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());

  /** Returns every event that the drive has sent so far: the heartbeat's answer follows them. */
  async function readEvents() {
    const response = new Promise(resolve =>
      socket.on('message', function handleMessage(message) {
        if (message.toString() === 'pong') {
          socket.off('message', handleMessage);
          resolve();
        }
      }),
    );
    socket.send('ping');
    await response;
    return events;
  }

  const readEventTypes = async () => (await readEvents()).map(event => event.type);

  return { socket, closeCode, readEvents, readEventTypes };
}
