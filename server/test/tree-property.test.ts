import path from 'node:path';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { FileTreeModel } from './support/file-tree-model';
import { listFilePaths } from './support/temporary-directory';
import { getSuccessBody } from './support/test-client';
import {
  createDirectory,
  getUsedBytes,
  listAllItems,
  listTree,
  moveItems,
  purgeItems,
  restoreItems,
  trashItems,
} from './support/test-files';
import { startClaimedServer } from './support/test-server';

// Few names, so that most operations meet a clash.
const NAMES = ['a', 'A', 'a (1)', 'b.txt', 'B.txt', 'ü'];

/** Each operation runs on the drive and on the model. It does nothing without a target. */
const OPERATIONS = {
  async create(client, model, { directory, name }) {
    const { id } = await createDirectory(client, name, directory?.id);
    model.addNode(id, directory, name);
  },
  async upload(client, model, { directory, name, content }) {
    const { id } = await client.uploadFile(name, content, { parentId: directory?.id });
    model.addNode(id, directory, name, content);
  },
  async rename(client, model, { node, name }) {
    if (node) {
      getSuccessBody(await client.patch(`/files/${node.id}`, { name }));
      model.attachNode(node, node.parent, name);
    }
  },
  async move(client, model, { node, directory }) {
    if (node) {
      const { status } = await moveItems(client, [node], directory?.id ?? null);
      expect(status).toBe(model.isInside(directory, node) ? 409 : 204);
      model.attachNode(node, status === 204 ? directory : node.parent, node.name);
    }
  },
  async delete(client, _model, { node }) {
    if (node) {
      getSuccessBody(await trashItems(client, node));
      node.state = 'trashed';
    }
  },
  async restore(client, model, { trashRoot }) {
    if (trashRoot) {
      getSuccessBody(await restoreItems(client, trashRoot));
      model.restoreNode(trashRoot);
    }
  },
  async purge(client, model, { trashRoot }) {
    if (trashRoot) {
      getSuccessBody(await purgeItems(client, trashRoot));
      model.purgeNode(trashRoot);
    }
  },
};

const stepArbitrary = fc.record({
  operation: fc.constantFrom('create', 'upload', 'delete', ...Object.keys(OPERATIONS)),
  nodeIndex: fc.nat(999),
  directoryIndex: fc.nat(999),
  name: fc.constantFrom(...NAMES),
  content: fc.string(),
});

function runStep(client, model, step) {
  const pickNode = (nodes, index) => nodes[index % nodes.length];
  return OPERATIONS[step.operation](client, model, {
    ...step,
    node: pickNode(model.listActiveNodes(), step.nodeIndex),
    trashRoot: pickNode(model.listTrashRoots(), step.nodeIndex),
    directory: pickNode(model.listDirectories(), step.directoryIndex),
  });
}

function listSortedIds(items) {
  return items.map(item => item.id).sort();
}

async function readDeviceState(client) {
  const { originalsDirectory } = client.server.running.context.dataDirectory;
  return {
    paths: Object.fromEntries((await listTree(client)).map(item => [item.id, item.path])),
    trashIds: listSortedIds(await listAllItems(client, '/trash')),
    originalIds: (await listFilePaths(originalsDirectory)).map(file => path.basename(file)).sort(),
    usedBytes: await getUsedBytes(client),
  };
}

function readModelState(model) {
  return {
    paths: Object.fromEntries(model.listActiveNodes().map(node => [node.id, model.getPath(node)])),
    trashIds: listSortedIds(model.listTrashRoots()),
    originalIds: listSortedIds(model.listStoredFiles()),
    usedBytes: model.listStoredFiles().reduce((sum, file) => sum + file.content.length, 0),
  };
}

it('keeps the tree, the bytes and usedBytes equal to a model under random operations', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 40, maxLength: 50 });
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const { server, owner } = await startClaimedServer();
    const model = new FileTreeModel();

    for (const step of steps) {
      await runStep(owner, model, step);
      expect(await readDeviceState(owner)).toEqual(readModelState(model));
    }

    for (const trashRoot of model.listTrashRoots()) {
      await restoreItems(owner, trashRoot);
    }
    for (const file of model.listStoredFiles()) {
      expect(String(await owner.downloadFile(file.id))).toBe(file.content);
    }
    await server.stop();
  });

  await fc.assert(property, { seed: 4, numRuns: 6, endOnFailure: true });
}, 180_000);
