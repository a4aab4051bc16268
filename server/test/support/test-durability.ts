import fs from 'node:fs/promises';
import { ReplicaDirectory } from '../../src/features/replica/replica-directory';
import { DataDirectory } from '../../src/storage/data-directory';
import { createTemporaryDirectory, listFilePaths } from './temporary-directory';
import { getSuccessBody, hashContent, TestClient } from './test-client';
import { startClaimedServer } from './test-server';

export const CONTENT = 'the only copy';

/** Starts a claimed server whose owner has `notes.txt` with `CONTENT`. */
export async function startServerWithFile(options) {
  const { server, owner } = await startClaimedServer(options);
  const file = await owner.uploadFile('notes.txt', CONTENT);
  const paths = new DataDirectory(server.dataDirectory);
  const { services } = server.running;
  return { server, services, owner, file, paths, originalPath: paths.getOriginalPath(file.id) };
}

/** The same, with an empty directory as HOMESTOW_REPLICA_DIRECTORY. */
export async function startServerWithEmptyReplica() {
  const replica = new ReplicaDirectory(await createTemporaryDirectory());
  const environment = { HOMESTOW_REPLICA_DIRECTORY: replica.rootDirectory };
  const fixture = await startServerWithFile({ environment });
  return { ...fixture, replica, environment, copyPath: replica.getOriginalPath(fixture.file.id) };
}

/** The same, after the first sync. */
export async function startReplicatedServer() {
  const fixture = await startServerWithEmptyReplica();
  await fixture.services.replica.initializeIfEmpty();
  await fixture.services.replica.syncReplica();
  return fixture;
}

/** Leaves an empty mount point, and returns the function that mounts the disk again. */
export async function unmountReplica({ rootDirectory }) {
  const detachedDirectory = await createTemporaryDirectory();
  await fs.rename(rootDirectory, detachedDirectory);
  await fs.mkdir(rootDirectory);
  return () => fs.rename(detachedDirectory, rootDirectory);
}

/** Inverts one bit of the last byte. */
export async function flipBit(filePath) {
  const content = await fs.readFile(filePath);
  content[content.length - 1] += content.at(-1) % 2 === 0 ? 1 : -1;
  await fs.writeFile(filePath, content);
}

/** Maps the path of each file under `directory` to its SHA-256. */
export async function hashDirectory(directory) {
  const hashes = {};
  for (const filePath of await listFilePaths(directory)) {
    hashes[filePath] = hashContent(await fs.readFile(filePath));
  }
  return hashes;
}

export async function purgeFile(client, fileItemId) {
  getSuccessBody(await client.delete(`/files/${fileItemId}`));
  getSuccessBody(await client.post('/trash/purge', { fileItemIds: [fileItemId] }));
}

export async function getDevice(client) {
  return getSuccessBody(await client.get('/device'));
}

/** Returns a client with a new session of an existing user. */
export async function createSessionClient(server, userId) {
  const { context, services } = server.running;
  const user = await services.user.getUser(userId);
  const session = await context.database.runTransaction(transaction =>
    services.session.createSession(user, null, transaction),
  );
  return new TestClient(server, session);
}
