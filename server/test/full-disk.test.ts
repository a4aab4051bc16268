import { describe, expect, it, vi } from 'vitest';
import { DISK_RESERVE_BYTES } from '../src/storage/disk-reserve';
import { statIfExists } from '../src/storage/file-system';
import { listFilePaths } from './support/temporary-directory';
import { CONTENT, purgeFile, startServerWithFile } from './support/test-durability';
import { createJpeg, waitForMetadata } from './support/test-images';
import { createSignedInClient } from './support/test-sign-in';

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

  it('evicts cached renditions before it is rejected', async () => {
    const { server, owner, paths } = await startServerWithFile();
    const photo = await owner.uploadFile('photo.jpg', await createJpeg());
    await owner.get(`/files/${photo.id}/image`);
    expect(await listFilePaths(paths.renditionsDirectory)).toHaveLength(1);
    const { diskSpaceReader } = server.adapters;
    vi.spyOn(diskSpaceReader, 'readDiskSpace').mockImplementation(async () => {
      const isCacheEmpty = (await listFilePaths(paths.renditionsDirectory)).length === 0;
      return { ...diskSpaceReader, freeBytes: DISK_RESERVE_BYTES + (isCacheEmpty ? 100 : 0) };
    });

    expect((await owner.createUpload('a.bin', Buffer.alloc(100))).status).toBe(201);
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

describe('on a full disk', () => {
  it('a user still signs in, lists and deletes', async () => {
    const { server } = await startServerWithFile();
    setUsableBytes(server, 0);

    const owner = await createSignedInClient(server);
    await purgeFile(owner, (await owner.listFiles())[0].id);

    expect((await owner.get('/me')).body.usedBytes).toBe(0);
  });

  it('the cache stores no rendition', async () => {
    const { server, owner, paths } = await startServerWithFile();
    const photo = await owner.uploadFile('photo.jpg', await createJpeg());
    await waitForMetadata(owner, photo.id);
    setUsableBytes(server, 0);

    const response = await owner.get(`/files/${photo.id}/image`);

    expect(response.status).toBe(507);
    expect(await statIfExists(paths.getRenditionDirectory(photo.id))).toBeNull();
  });
});
