import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { MEGABYTE } from '@homestow/contract';
import { describe, expect, it } from 'vitest';
import { claimServerProcess, SERVER_COMMAND, startServerProcess } from './support/server-process';
import { createTemporaryDirectory } from './support/temporary-directory';
import { purgeFile } from './support/test-durability';

const CONTENT = randomBytes(8 * MEGABYTE);

/** Runs the server on a 64 MB tmpfs in its own mount namespace. */
async function startServerOnSmallDisk() {
  const directory = await createTemporaryDirectory();
  const script = 'mount -t tmpfs -o size=64m tmpfs "$HOMESTOW_DATA_DIRECTORY" && exec "$@"';
  const unshare = ['unshare', '--map-root-user', '--mount', 'sh', '-c', script, 'sh'];
  const server = await startServerProcess([...unshare, ...SERVER_COMMAND], directory);
  const mountDirectory = `/proc/${server.pid}/root${directory}`;
  return { owner: await claimServerProcess(server), mountDirectory };
}

describe('a real disk', () => {
  it('that uploads have filled answers 507 until a file is deleted', async () => {
    const { owner } = await startServerOnSmallDisk();
    let response;
    while ((response = await owner.createUpload('video.bin', CONTENT)).status === 201) {
      expect((await owner.sendChunk(response.body.id, 0, CONTENT)).status).toBe(200);
    }
    expect(response.status).toBe(507);

    await purgeFile(owner, (await owner.listFiles())[0].id);

    await expect
      .poll(() => owner.createUpload('video.bin', CONTENT))
      .toMatchObject({ status: 201 });
  });

  it('that another program has filled to the last byte loses nothing', async () => {
    const { owner, mountDirectory } = await startServerOnSmallDisk();
    const file = await owner.uploadFile('notes.txt', 'the only copy');
    const { body: upload } = await owner.createUpload('video.bin', CONTENT);
    const fillerPath = path.join(mountDirectory, 'filler');
    await expect(fs.writeFile(fillerPath, Buffer.alloc(70 * MEGABYTE))).rejects.toThrow('ENOSPC');

    expect((await owner.sendChunk(upload.id, 0, CONTENT)).status).toBe(507);
    expect((await owner.post('/files', { name: 'Taxes' })).status).toBe(507);
    expect(String(await owner.downloadFile(file.id))).toBe('the only copy');

    await fs.rm(fillerPath);
    expect((await owner.sendChunk(upload.id, 0, CONTENT)).status).toBe(200);
  });
});

it('the kernel sees fsync of the file, its directory and the log before the response', async () => {
  const directory = await createTemporaryDirectory();
  const tracePath = path.join(directory, 'trace');
  const strace = [
    'strace',
    '-fy',
    '--seccomp-bpf',
    '-e',
    'trace=/sync|rename|write',
    '-o',
    tracePath,
  ];
  const server = await startServerProcess([...strace, ...SERVER_COMMAND], `${directory}/data`);
  const owner = await claimServerProcess(server);

  const { id } = await owner.uploadFile('data.bin');
  await server.stop();

  const patterns = {
    'fsync file': new RegExp(`fsync.*/uploads/${id}>`),
    rename: new RegExp(`rename.*/uploads/${id}`),
    'fsync directory': new RegExp(`fsync.*/originals/${id.slice(0, 2)}>`),
    'fsync log': /sync\(.*\.sqlite-wal>/,
    response: /HTTP\/1\.1 200/,
  };
  const events = (await fs.readFile(tracePath, 'utf8'))
    .split('\n')
    .flatMap(line => Object.keys(patterns).filter(name => patterns[name].test(line)));
  expect(events.slice(events.indexOf('fsync file'), events.indexOf('response') + 1)).toEqual(
    Object.keys(patterns),
  );
});
