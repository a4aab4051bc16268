import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '@homestow/contract';
import { describe, expect, it, vi } from 'vitest';
import { getFileSize } from '../src/storage/file-system';
import { listFilePaths } from './support/temporary-directory';
import { advanceClock, startClaimedServer } from './support/test-server';

const CONTENT = randomBytes(1_000);

async function startUpload() {
  const { server, owner } = await startClaimedServer();
  const { body: upload } = await owner.createUpload('data.bin', CONTENT);
  return { server, owner, upload, paths: server.running.context.dataDirectory };
}

/** Sends the first 400 bytes and leaves the request open. Returns the function that aborts it. */
async function sendStalledChunk({ server, owner, upload, paths }) {
  const abortController = new AbortController();
  fetch(`${server.url}/uploads/${upload.id}?offset=0`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${owner.session.accessToken}` },
    body: new ReadableStream({ start: stream => stream.enqueue(CONTENT.subarray(0, 400)) }),
    duplex: 'half',
    signal: abortController.signal,
  }).catch(() => {});
  await vi.waitUntil(
    async () => (await getFileSize(paths.getUploadPath(upload.id))) === 400,
    20_000,
  );
  return () => abortController.abort();
}

describe('a complete upload', () => {
  it('stores the bytes', async () => {
    const { owner, upload } = await startUpload();

    const { body } = await owner.sendChunk(upload.id, 0, CONTENT);

    expect(await owner.downloadFile(body.fileItem.id)).toEqual(CONTENT);
  });

  it('adds its size to usedBytes', async () => {
    const { owner, upload } = await startUpload();

    await owner.sendChunk(upload.id, 0, CONTENT);

    expect((await owner.get('/me')).body.usedBytes).toBe(1_000);
  });

  it('can be empty', async () => {
    const { owner } = await startClaimedServer();

    const file = await owner.uploadFile('empty.txt', '');

    expect(await owner.downloadFile(file.id)).toHaveLength(0);
  });

  it('is stored as raw bytes when its Content-Type is application/json', async () => {
    const { owner } = await startClaimedServer();
    const { body: upload } = await owner.createUpload('data.json', '{"a":1}');

    const { body } = await owner.put(`/uploads/${upload.id}?offset=0`, { a: 1 });

    expect(String(await owner.downloadFile(body.fileItem.id))).toBe('{"a":1}');
  });

  it('creates one file when the last request is repeated', async () => {
    const { owner, upload } = await startUpload();

    const first = await owner.sendChunk(upload.id, 0, CONTENT);
    const second = await owner.sendChunk(upload.id, 0, CONTENT);

    expect(second.body.fileItem.id).toBe(first.body.fileItem.id);
    expect(await owner.listFileNames()).toEqual(['data.bin']);
  });

  it('gets " (n)" when its name clashes without regard to case', async () => {
    const { owner } = await startClaimedServer();
    await owner.uploadFile('report.pdf');
    await owner.uploadFile('report.pdf');

    const file = await owner.uploadFile('Report.PDF');

    expect(file.name).toBe('Report (2).PDF');
  });
});

describe('invalid content', () => {
  it('creates no file from too few bytes', async () => {
    const { owner, upload } = await startUpload();

    const { body } = await owner.sendChunk(upload.id, 0, CONTENT.subarray(0, 900));

    expect(body).toMatchObject({ offset: 900, fileItem: null });
    expect(await owner.listFiles()).toEqual([]);
  });

  it('answers 422 for altered bytes and keeps none of them', async () => {
    const { owner, upload, paths } = await startUpload();

    const response = await owner.sendChunk(upload.id, 0, randomBytes(1_000));

    expect(response).toMatchObject({ status: 422, body: { error: { code: 'hash_mismatch' } } });
    expect(await owner.listFiles()).toEqual([]);
    expect(await listFilePaths(paths.uploadsDirectory)).toEqual([]);
    expect(await listFilePaths(paths.originalsDirectory)).toEqual([]);
  });

  it('rejects a chunk that extends past the declared size', async () => {
    const { owner, upload } = await startUpload();

    const response = await owner.sendChunk(upload.id, 0, Buffer.alloc(5_000_000));

    expect(response.status).toBe(400);
    expect((await owner.get(`/uploads/${upload.id}`)).body.offset).toBe(0);
  });

  it('answers 409 with the stored offset for a chunk at another offset', async () => {
    const { owner, upload } = await startUpload();
    await owner.sendChunk(upload.id, 0, CONTENT.subarray(0, 400));

    const response = await owner.sendChunk(upload.id, 600, CONTENT.subarray(600));

    expect(response).toMatchObject({ status: 409, body: { offset: 400 } });
  });
});

describe('an interrupted upload', () => {
  it('is returned again for a repeated POST', async () => {
    const { owner, upload } = await startUpload();
    await owner.sendChunk(upload.id, 0, CONTENT.subarray(0, 400));

    const response = await owner.createUpload('data.bin', CONTENT);

    expect(response).toMatchObject({ status: 200, body: { id: upload.id, offset: 400 } });
  });

  it('resumes after a restart', async () => {
    const { server, owner, upload } = await startUpload();
    await owner.sendChunk(upload.id, 0, CONTENT.subarray(0, 400));
    await server.restart();

    const { body } = await owner.sendChunk(upload.id, 400, CONTENT.subarray(400));

    expect(await owner.downloadFile(body.fileItem.id)).toEqual(CONTENT);
  });

  it('resumes after the bytes that arrived before a disconnect', async () => {
    const fixture = await startUpload();
    const { owner, upload } = fixture;
    const disconnect = await sendStalledChunk(fixture);

    disconnect();
    await vi.waitUntil(
      async () => (await owner.get(`/uploads/${upload.id}`)).body.offset === 400,
      20_000,
    );
    const { body } = await owner.sendChunk(upload.id, 400, CONTENT.subarray(400));

    expect(await owner.downloadFile(body.fileItem.id)).toEqual(CONTENT);
  });

  it('lets a retry proceed while the stalled request is still open', async () => {
    const fixture = await startUpload();
    await sendStalledChunk(fixture);

    const { body } = await fixture.owner.sendChunk(fixture.upload.id, 0, CONTENT);

    expect(await fixture.owner.downloadFile(body.fileItem.id)).toEqual(CONTENT);
  });

  it("is not aborted by another user's chunk", async () => {
    const fixture = await startUpload();
    const { server, upload, paths } = fixture;
    const member = await server.createMember('member');
    await sendStalledChunk(fixture);

    const response = await member.sendChunk(upload.id, 0, CONTENT);

    expect(response.status).toBe(404);
    expect(await getFileSize(paths.getUploadPath(upload.id))).toBe(400);
  });

  it('is committed after a crash between the rename and the transaction', async () => {
    const { server, owner, upload, paths } = await startUpload();
    await server.stop();
    await fs.mkdir(path.dirname(paths.getOriginalPath(upload.id)));
    await fs.writeFile(paths.getOriginalPath(upload.id), CONTENT);
    await server.start();

    const { body } = await owner.get(`/uploads/${upload.id}`);

    expect(await owner.downloadFile(body.fileItem.id)).toEqual(CONTENT);
  });

  it('is deleted after three days without a chunk', async () => {
    const { server, owner, upload, paths } = await startUpload();
    await owner.sendChunk(upload.id, 0, CONTENT.subarray(0, 400));

    advanceClock(3 * DAY_MS + 60_000);
    await server.restart();

    await expect.poll(() => listFilePaths(paths.uploadsDirectory)).toEqual([]);
  });
});
