import { describe, expect, it } from 'vitest';
import { DISK_RESERVE_BYTES } from '../src/storage/disk-reserve';
import { CONTENT, purgeFile, startServerWithFile } from './support/test-durability';

/** Sets the free space that remains above the reserve. */
function setUsableBytes(server, usableBytes) {
  server.adapters.diskSpaceReader.freeBytes = DISK_RESERVE_BYTES + usableBytes;
}

describe('an upload', () => {
  it('may use all space above the reserve', async () => {
    const { server, owner } = await startServerWithFile();
    setUsableBytes(server, 100);

    expect((await owner.uploadFile('a.bin', Buffer.alloc(100))).sizeBytes).toBe(100);
  });

  it('gets 507, with the bytes to release, if it would use the reserve', async () => {
    const { server, owner, file } = await startServerWithFile();
    await owner.delete(`/files/${file.id}`);
    setUsableBytes(server, -20);

    expect(await owner.createUpload('a.bin', Buffer.alloc(100))).toMatchObject({
      status: 507,
      body: { shortfallBytes: 120, trashBytes: CONTENT.length },
    });
  });

  it('reserves only the bytes that it has yet to write', async () => {
    const { server, owner } = await startServerWithFile();
    const { body: upload } = await owner.createUpload('a.bin', Buffer.alloc(100));
    await owner.sendChunk(upload.id, 0, Buffer.alloc(60));
    setUsableBytes(server, 50);

    expect((await owner.createUpload('b.bin', Buffer.alloc(11))).status).toBe(507);
    expect((await owner.createUpload('b.bin', Buffer.alloc(10))).status).toBe(201);
  });

  it('gets 507 and keeps its offset if the disk fills after its reservation', async () => {
    const { server, owner } = await startServerWithFile();
    const { body: upload } = await owner.createUpload('a.bin', Buffer.alloc(100));
    await owner.sendChunk(upload.id, 0, Buffer.alloc(60));
    setUsableBytes(server, 39);

    expect((await owner.sendChunk(upload.id, 60, Buffer.alloc(40))).status).toBe(507);
    expect((await owner.get(`/uploads/${upload.id}`)).body.offset).toBe(60);
  });
});

describe('a full disk', () => {
  it('still lists and deletes files', async () => {
    const { server, owner } = await startServerWithFile();
    setUsableBytes(server, 0);

    await purgeFile(owner, (await owner.listFiles())[0].id);

    expect((await owner.get('/me')).body.usedBytes).toBe(0);
  });
});
