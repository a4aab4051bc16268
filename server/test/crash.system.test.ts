import fs from 'node:fs/promises';
import path from 'node:path';
import { expect, it } from 'vitest';
import { runWithDatabase } from '../src/features/replica/snapshot';
import { DataDirectory } from '../src/storage/data-directory';
import { CrashWorkload } from './support/crash-workload';
import { SeededRandom } from './support/seeded-random';
import { bundleServer, startServerProcess } from './support/server-process';
import { listFilePaths } from './support/temporary-directory';
import { hashContent, TestClient } from './support/test-client';
import { startClaimedServer } from './support/test-server';

const KILL_COUNT = 200;
/** A step is a query or a file system call. One upload takes about 40. */
const MAX_STEPS_BEFORE_KILL = 200;
const TIMEOUT_MS = 900_000;

const PENDING_WORK_QUERY = `SELECT (SELECT COUNT(*) FROM pending_propagations)
  + (SELECT COUNT(*) FROM pending_expirations) + (SELECT COUNT(*) FROM pending_purges)
  + (SELECT COUNT(*) FROM pending_deletions)`;

/** Returns the clients of three users of a stopped drive. */
async function createDevice() {
  const { server, owner } = await startClaimedServer();
  const users = [owner, await server.createMember('first'), await server.createMember('second')];
  await server.stop();
  const clients = users.map(({ session }) => new TestClient({}, session));
  return { paths: new DataDirectory(server.dataDirectory), clients };
}

/** Waits for the recovery. Reads the database, because no route lists a directory in Trash. */
function readRecoveredRows(paths) {
  return runWithDatabase(paths.databasePath, async database => {
    await expect.poll(() => database.selectNumber(PENDING_WORK_QUERY), { interval: 5 }).toBe(0);
    return database.selectRows('SELECT * FROM file_items WHERE isFolder = 0');
  });
}

async function verifyUserFiles(paths, client, workload, rows) {
  for (const file of workload.files) {
    const row = rows.find(({ name }) => name === file.name);
    const location = row ? (row.trashedAt ? 'trash' : (row.parentId ?? 'root')) : 'absent';
    expect(file.locations, file.name).toContain(location);
    Object.assign(file, { id: row?.id, locations: [location] });
    if (row) {
      const content = row.trashedAt
        ? await fs.readFile(paths.getOriginalPath(row.id))
        : await client.downloadFile(row.id);
      expect(hashContent(content), file.name).toBe(hashContent(file.content));
    }
  }
  workload.files = workload.files.filter(file => file.id);

  const expectedBytes = workload.files.reduce((sum, file) => sum + file.content.length, 0);
  expect(rows).toHaveLength(workload.files.length);
  expect((await client.get('/me')).body.usedBytes).toBe(expectedBytes);
}

it(`loses nothing across ${KILL_COUNT} SIGKILLs`, { timeout: TIMEOUT_MS }, async () => {
  const command = await bundleServer();
  const { paths, clients } = await createDevice();
  const workloads = clients.map(
    (client, seed) => new CrashWorkload(client, new SeededRandom(seed)),
  );
  const killSchedule = new SeededRandom('kills');
  const interruptedOperations = new Set();

  async function restartAndVerify() {
    const server = await startServerProcess(command, paths.rootDirectory);
    clients.forEach(client => (client.server.url = server.url));
    const rows = await readRecoveredRows(paths);
    const originalPaths = await listFilePaths(paths.originalsDirectory);
    expect(originalPaths.map(originalPath => path.basename(originalPath)).sort()).toEqual(
      rows.map(row => row.id).sort(),
    );
    for (const [index, client] of clients.entries()) {
      const userRows = rows.filter(row => row.ownerId === client.userId);
      await verifyUserFiles(paths, client, workloads[index], userRows);
    }
    return server;
  }

  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
    const server = await restartAndVerify();
    const exit = server.killAfterSteps(1 + killSchedule.drawInteger(MAX_STEPS_BEFORE_KILL));
    const operationNames = await Promise.all(workloads.map(load => load.runUntilDisconnect()));
    expect(await exit).toBe('SIGKILL');
    operationNames.forEach(name => interruptedOperations.add(name));
  }
  await restartAndVerify();

  expect(interruptedOperations).toEqual(
    new Set(['uploadFile', 'moveFile', 'deleteFile', 'deleteDirectory', 'emptyTrash']),
  );
});
