// Runs dev servers for one test file. It is a separate process, because Jest's React Native
// environment replaces globals and module resolution that the server depends on.
import { EventEmitter, once } from 'node:events';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { renderDemoPhoto } from '../../../dev/demo/demo-photo';
import { createMemberSession } from '../../../dev/server/create-member-session';
import { startDevServer } from '../../../dev/server/dev-server';
import { getTimestamp } from '../../../server/src/database/timestamp';
import { insertFileRows } from '../../../server/test/support/bulk-files';
import { createRelayCommands } from './relay-commands.mts';

const servers = new Map();
const writeUnblocks = new EventEmitter();

function createEnvironment(dataDirectory, port) {
  return {
    HOMESTOW_DATA_DIRECTORY: dataDirectory,
    HOMESTOW_PORT: String(port),
    HOMESTOW_LOG_LEVEL: 'error',
  };
}

/** The commands of `TestDevice.sendCommand`. Each receives the server's id first. */
const commands = {
  ...createRelayCommands(servers),

  async start(id, { isRestartable, environment }) {
    const dataDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'homestow-test-'));
    const server = await startDevServer(
      { ...createEnvironment(dataDirectory, 0), ...environment },
      isRestartable ? undefined : ':memory:',
    );
    servers.set(id, server);
    return { url: server.loopbackUrl, deviceCode: server.deviceCode };
  },

  async restart(id) {
    const { stop, context, address } = servers.get(id);
    await stop();
    servers.set(
      id,
      await startDevServer(createEnvironment(context.configuration.dataDirectory, address.port)),
    );
  },

  async destroy(id) {
    const { stop, context } = servers.get(id);
    await stop();
    await fs.rm(context.configuration.dataDirectory, { recursive: true, maxRetries: 3 });
  },

  setConnected: (id, isConnected) => servers.get(id).setConnected(isConnected),

  /** Sets fields of a fake adapter, such as `diskSpaceReader.freeBytes`. */
  updateAdapter(id, adapterName, fields) {
    Object.assign(servers.get(id).adapters[adapterName], fields);
  },

  readAdapter: (id, adapterName) => servers.get(id).adapters[adapterName],

  createMember: (id, request) => createMemberSession(servers.get(id), request),

  countRows: (id, tableName) =>
    servers.get(id).context.database.selectNumber(`SELECT COUNT(*) FROM ${tableName}`),

  setDiskHealth(id, diskHealth) {
    const { adapters, services } = servers.get(id);
    adapters.diskHealthReader.diskHealth = diskHealth;
    return services.health.checkDiskHealth();
  },

  expireAccessTokens(id) {
    const { database } = servers.get(id).context;
    return database.runTransaction(transaction =>
      database.executeStatement(
        'UPDATE sessions SET refreshedAt = $refreshedAt',
        { refreshedAt: getTimestamp(-86_400_000) },
        transaction,
      ),
    );
  },

  async syncReplica(id) {
    const { replica } = servers.get(id).services;
    await replica.initializeIfEmpty();
    await replica.syncReplica();
  },

  verifyChecksums: id => servers.get(id).services.verification.verifyAllOriginals(),

  markFileCorrupted(id, fileItemId) {
    const { database } = servers.get(id).context;
    return database.runTransaction(transaction =>
      database.executeStatement(
        'UPDATE file_items SET corruptedAt = $corruptedAt WHERE id = $fileItemId',
        { corruptedAt: getTimestamp(), fileItemId },
        transaction,
      ),
    );
  },

  insertFileRows: (id, fileCount, fields) => insertFileRows(servers.get(id), fileCount, fields),

  /** Holds the database's write lock, as a slow disk does, until `unblockWrites`. */
  blockWrites(id) {
    const unblock = once(writeUnblocks, id);
    servers.get(id).context.database.runTransaction(() => unblock);
  },

  unblockWrites: id => writeUnblocks.emit(id),

  renderPhoto: async (_id, seed) => (await renderDemoPhoto(seed)).toString('base64'),
};

process.on('message', async ({ messageId, name, commandArguments }) => {
  try {
    process.send({ messageId, result: await commands[name](...commandArguments) });
  } catch (error) {
    process.send({ messageId, errorStack: error.stack });
  }
});
process.on('disconnect', () => process.exit());
