import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream/promises';
import { setTimeout as delay } from 'node:timers/promises';
import { onTestFinished } from 'vitest';

const SEGMENT_BYTES = 8_192;

/** Each segment is due at a time that counts from the first, so a late timer loses no bandwidth. */
async function* throttleBytes(source, bitsPerSecond) {
  let dueTimeMs;
  for await (const chunk of source) {
    dueTimeMs ??= performance.now();
    for (let offset = 0; offset < chunk.length; offset += SEGMENT_BYTES) {
      const segment = chunk.subarray(offset, offset + SEGMENT_BYTES);
      dueTimeMs += (segment.length * 8 * 1_000) / bitsPerSecond;
      if (dueTimeMs > performance.now()) {
        await delay(dueTimeMs - performance.now());
      }
      yield segment;
    }
  }
}

async function startThrottlingProxy(server, bitsPerSecond) {
  const proxy = net.createServer(clientSocket => {
    const serverSocket = clientSocket.pipe(net.connect(server.port, '127.0.0.1'));
    pipeline(serverSocket, source => throttleBytes(source, bitsPerSecond), clientSocket).catch(() =>
      clientSocket.destroy(),
    );
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => proxy.close());
  return `http://127.0.0.1:${proxy.address().port}`;
}

/**
 * Downloads `path` through a TCP proxy of limited bandwidth. Returns a function that gives the
 * seconds from the response's headers to the arrival of the first `byteCount` bytes of its body.
 */
export async function measureThrottledDownload(server, path, bitsPerSecond) {
  const response = await fetch((await startThrottlingProxy(server, bitsPerSecond)) + path);
  const startTimeMs = performance.now();
  const arrivals = [];
  let endOffset = 0;
  for await (const chunk of response.body) {
    endOffset += chunk.length;
    arrivals.push({ endOffset, seconds: (performance.now() - startTimeMs) / 1_000 });
  }
  return byteCount => arrivals.find(arrival => arrival.endOffset >= byteCount).seconds;
}
