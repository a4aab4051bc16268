import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '@homestow/contract';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { runWithServices } from '../src/cli/run-with-services';
import { loadDeviceKey } from '../src/features/device/device-key';
import { createSystemError, interceptCalls } from './support/file-system-faults';
import { runCli } from './support/run-cli';
import { createTemporaryDirectory, listFilePaths } from './support/temporary-directory';
import { CONTENT, startServerWithFile } from './support/test-durability';
import { advanceClock, startTestServer } from './support/test-server';

async function createStoppedServer() {
  const fixture = await startServerWithFile();
  await fixture.server.stop();
  return fixture;
}

describe('start-up is refused', () => {
  it('beside a running server', async () => {
    const { server } = await startServerWithFile();
    const environment = { HOMESTOW_DATA_DIRECTORY: server.dataDirectory };

    await expect(startTestServer({ environment })).rejects.toThrow(/already running/);
  });

  it('on a newer schema', async () => {
    const { server } = await startServerWithFile();
    await server.running.context.database.writeConnection.query(
      `INSERT INTO migrations VALUES ('999-future')`,
    );

    await expect(server.restart()).rejects.toThrow(/newer schema.*999-future/);
  });

  it('when the database is missing beside originals, and creates none', async () => {
    const { server, paths } = await createStoppedServer();
    await fs.rm(paths.databasePath);

    await expect(server.start()).rejects.toThrow(/database .* is missing or empty/);
    expect(await listFilePaths(paths.rootDirectory)).not.toContain(paths.databasePath);
  });

  it('when the database is corrupted', async () => {
    const { server, paths } = await createStoppedServer();
    await fs.writeFile(paths.databasePath, 'not a database '.repeat(1_000));

    await expect(server.start()).rejects.toThrow(/database .* is corrupted/);
  });

  it('when the device key is missing', async () => {
    const { server, paths } = await createStoppedServer();
    await fs.rm(paths.deviceKeyPath);

    await expect(server.start()).rejects.toThrow(/device key .* is missing/);
  });

  it('when the device key is that of another drive', async () => {
    const { server, paths } = await createStoppedServer();
    await fs.rm(paths.deviceKeyPath);
    const { deviceCode } = await loadDeviceKey(paths.deviceKeyPath);

    await expect(server.start()).rejects.toThrow(`belongs to device ${deviceCode}`);
  });

  it('when the replica is within the data directory', async () => {
    const directory = await createTemporaryDirectory();
    const environment = {
      HOMESTOW_DATA_DIRECTORY: directory,
      HOMESTOW_REPLICA_DIRECTORY: path.join(directory, 'replica'),
    };

    await expect(startTestServer({ environment })).rejects.toThrow('HOMESTOW_REPLICA_DIRECTORY');
  });
});

describe('recovery', () => {
  it('finishes a deletion that was interrupted before the unlink', async () => {
    const { server, owner, file, paths, originalPath } = await startServerWithFile();
    let isFailing = true;
    interceptCalls('rm', (call, target) =>
      isFailing && target === originalPath ? Promise.reject(createSystemError('EIO')) : call(),
    );
    await owner.delete(`/files/${file.id}`);
    await owner.delete('/trash');
    await server.stop();
    expect(await listFilePaths(paths.originalsDirectory)).toEqual([originalPath]);

    isFailing = false;
    await server.start();

    await expect.poll(() => listFilePaths(paths.originalsDirectory)).toEqual([]);
  });

  it('deletes an old temporary file, but no original that the database does not know', async () => {
    const { server, paths, originalPath } = await createStoppedServer();
    const unknownPath = paths.getOriginalPath(randomUUID());
    await fs.cp(originalPath, unknownPath);
    await fs.cp(originalPath, paths.createTemporaryPath());

    advanceClock(40 * DAY_MS);
    await server.start();
    await server.stop();

    expect(await listFilePaths(paths.uploadsDirectory)).toEqual([]);
    expect(await fs.readFile(unknownPath, 'utf8')).toBe(CONTENT);
  });
});

describe('the CLI', () => {
  it('creates no drive in a mistyped data directory', async () => {
    const parentDirectory = await createTemporaryDirectory();

    const result = await runCli(path.join(parentDirectory, 'dta'), ['verify-checksums']);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/no Homestow/) });
    expect(await fs.readdir(parentDirectory)).toEqual([]);
  });

  it('refuses to run as an account that does not own the database', async () => {
    const { server } = await startServerWithFile();
    const otherUid = process.getuid() + 1;
    vi.stubEnv('HOMESTOW_DATA_DIRECTORY', server.dataDirectory);
    vi.spyOn(process, 'getuid').mockReturnValue(otherUid);
    onTestFinished(() => vi.unstubAllEnvs().restoreAllMocks());

    await expect(runWithServices(async () => {})).rejects.toThrow(/as the account that owns/);
  });
});
