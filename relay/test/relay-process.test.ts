import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import https from 'node:https';
import net from 'node:net';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { MEGABYTE } from '@homestow/contract';
import { describe, expect, it, onTestFinished } from 'vitest';
import { getFileSize } from '../../server/src/storage/file-system';
import { createTemporaryDirectory } from '../../server/test/support/temporary-directory';
import { hashContent } from '../../server/test/support/test-client';
import { startClaimedServer } from '../../server/test/support/test-server';
import { startFakeFcm } from './support/fake-fcm';
import { RELAY_TOKEN } from './support/relay-process';
import { startRelayProcess } from './support/test-relay';

it('handles no access token, file name or content in clear text', async () => {
  const capturePath = path.join(await createTemporaryDirectory(), 'capture');
  const relay = await startRelayProcess({
    environment: { CAPTURE_PATH: capturePath },
    nodeArguments: ['--import', './relay/test/support/capture-input.ts'],
  });
  const { owner } = await startClaimedServer({ relay });
  const content = 'confidential '.repeat(10_000);

  const file = await owner.uploadFile('diagnosis.txt', content);
  await owner.downloadFile(file.id);
  await owner.listFiles({ search: 'diagnosis' });

  const capture = await fs.readFile(capturePath);
  const texts = [RELAY_TOKEN, owner.session.accessToken, 'diagnosis', 'confidential', file.id];
  // The relay's own token shows that the capture includes what the relay decrypts.
  expect(texts.filter(text => capture.includes(text))).toEqual([RELAY_TOKEN]);
  expect(capture.length).toBeGreaterThan(2 * content.length);
});

it('exchanges no relay token, push token or client address in clear text', async () => {
  const proxy = net.createServer().listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  onTestFinished(() => proxy.close());
  const fcm = await startFakeFcm();
  const relay = await startRelayProcess({
    environment: { ...fcm.environment, HOMESTOW_RELAY_URL: `localhost:${proxy.address().port}` },
  });
  const chunks = [];
  proxy.on('connection', socket => {
    const relaySocket = net.connect(relay.port, '127.0.0.1');
    pipeline(socket, relaySocket, socket, () => {});
    [socket, relaySocket].forEach(source => source.on('data', chunk => chunks.push(chunk)));
  });
  const { owner } = await startClaimedServer({ relay, adapters: { pushSender: undefined } });

  await owner.put('/me/push-token', { pushToken: 'push-token' });
  await owner.post('/backup/failures', { localAssetId: 'asset-1' });
  await expect.poll(() => fcm.messages).toHaveLength(1);

  const capture = Buffer.concat(chunks);
  const texts = ['localhost', RELAY_TOKEN, 'push-token', '127.0.0.1'];
  expect(texts.filter(text => capture.includes(text))).toEqual(['localhost']);
});

describe('after a crash and a restart of the relay', () => {
  async function startServerBehindRelay() {
    const relay = await startRelayProcess();
    const { server, owner } = await startClaimedServer({ relay });

    async function restartRelay() {
      await relay.stop('SIGKILL');
      await server.waitForRemoteAccess('relay_unreachable');
      await relay.start();
      await server.waitForRemoteAccess('online');
    }

    return { server, owner, restartRelay };
  }

  it('an upload resumes from the bytes that had arrived', async () => {
    const { server, owner, restartRelay } = await startServerBehindRelay();
    const content = randomBytes(1_000);
    const { body: upload } = await owner.createUpload('data.bin', content);
    const interruptedRequest = https.request(`${server.url}/uploads/${upload.id}?offset=0`, {
      method: 'PUT',
      headers: { Authorization: `Bearer ${owner.session.accessToken}` },
    });
    interruptedRequest.on('error', () => {}).write(content.subarray(0, 400));
    const partialPath = server.running.context.dataDirectory.getUploadPath(upload.id);
    await expect.poll(() => getFileSize(partialPath)).toBe(400);

    await restartRelay();
    const { body } = await owner.sendChunk(upload.id, 400, content.subarray(400));

    expect(await owner.downloadFile(body.fileItem.id)).toEqual(content);
  });

  it('a video continues from its position with the same playback URL', async () => {
    const { server, owner, restartRelay } = await startServerBehindRelay();
    const file = await owner.uploadFile('clip.mp4', randomBytes(40 * MEGABYTE));
    const { body } = await owner.post(`/files/${file.id}/playback-url`, { quality: 'original' });
    const reader = (await fetch(server.url + body.url)).body.getReader();
    const { value: playedBytes } = await reader.read();

    await restartRelay();
    const remainder = await server.anonymous.get(body.url, {
      Range: `bytes=${playedBytes.length}-`,
    });

    expect(hashContent(Buffer.concat([playedBytes, remainder.body]))).toBe(file.contentHash);
  });
});

it('is not needed at home: a device starts, is claimed and stores files while it is down', async () => {
  const relay = await startRelayProcess();
  await relay.stop();
  const { server, owner } = await startClaimedServer({ environment: relay.environment });
  await server.waitForRemoteAccess('relay_unreachable');

  const file = await owner.uploadFile('notes.txt', 'written at home');

  expect(String(await owner.downloadFile(file.id))).toBe('written at home');
});

it('exits with code 0 on SIGTERM while connections are open', async () => {
  const relay = await startRelayProcess();
  const { owner } = await startClaimedServer({ relay });
  await owner.listFiles();

  const { exitCode } = await relay.stop();

  expect(exitCode).toBe(0);
});
