import fs from 'node:fs/promises';
import path from 'node:path';
import { createTemporaryDirectory } from './temporary-directory';
import { startClaimedServer } from './test-server';

/** Creates a temporary directory from a map of relative path to content. Null is a directory. */
export async function createTree(entries) {
  const directory = await createTemporaryDirectory();
  for (const [relativePath, content] of Object.entries(entries)) {
    const entryPath = path.join(directory, relativePath);
    await fs.mkdir(content === null ? entryPath : path.dirname(entryPath), { recursive: true });
    if (content !== null) {
      await fs.writeFile(entryPath, content);
    }
  }
  return fs.realpath(directory);
}

/** The inverse of `createTree`. */
export async function readTree(directory) {
  const entries = {};
  for (const relativePath of await fs.readdir(directory, { recursive: true })) {
    const entryPath = path.join(directory, relativePath);
    const isFile = (await fs.lstat(entryPath)).isFile();
    entries[relativePath] = isFile ? await fs.readFile(entryPath, 'utf8') : null;
  }
  return entries;
}

/** Reads a user's files over HTTP, in the format of `readTree`. */
export async function readUserTree(client, parentId, prefix = '') {
  const entries = {};
  for (const { id, name, isFolder } of await client.listFiles(parentId && { parentId })) {
    entries[prefix + name] = isFolder ? null : String(await client.downloadFile(id));
    Object.assign(entries, isFolder && (await readUserTree(client, id, `${prefix}${name}/`)));
  }
  return entries;
}

async function collectReport(operation) {
  const report = { newCount: 0, notices: [], failures: [] };
  await operation({
    onStart() {},
    onFile: (_sizeBytes, isNew) => (report.newCount += Number(isNew)),
    onNotice: (entryPath, text) => report.notices.push(`${path.basename(entryPath)}: ${text}`),
    onFailure: (entryPath, text) => report.failures.push(`${path.basename(entryPath)}: ${text}`),
  });
  return report;
}

export async function startArchiveServer() {
  const { server, owner } = await startClaimedServer();
  const { fileImport, fileExport } = server.running.services;
  return {
    server,
    owner,
    paths: server.running.context.dataDirectory,
    importFiles: (directory, client = owner) =>
      collectReport(observer => fileImport.importFiles(client.userId, directory, observer)),
    exportFiles: directory =>
      collectReport(observer => fileExport.exportFiles(owner.userId, directory, observer)),
  };
}
