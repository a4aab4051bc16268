import { getSuccessBody } from './test-client';

export async function createDirectory(client, name, parentId = null) {
  return getSuccessBody(await client.post('/files', { name, parentId }));
}

export function moveItems(client, items, parentId) {
  return client.patch('/files', { fileItemIds: items.map(item => item.id), parentId });
}

export function trashItems(client, ...items) {
  return client.post('/trash', { fileItemIds: items.map(item => item.id) });
}

export function restoreItems(client, ...items) {
  return client.post('/trash/restore', { fileItemIds: items.map(item => item.id) });
}

export function purgeItems(client, ...items) {
  return client.post('/trash/purge', { fileItemIds: items.map(item => item.id) });
}

export async function listTrashNames(client) {
  return getSuccessBody(await client.get('/trash')).items.map(item => item.name);
}

export async function getUsedBytes(client) {
  return getSuccessBody(await client.get('/me')).usedBytes;
}

/** Follows `nextCursor` to the end of the list. */
export async function listAllItems(client, path, query = {}) {
  const items = [];
  let cursor = '';
  do {
    const page = getSuccessBody(
      await client.get(`${path}?${new URLSearchParams({ limit: 500, ...query, cursor })}`),
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** Returns every item below `parentId`, depth first, each with its `path`. */
export async function listTree(client, parentId, prefix = '') {
  const items = [];
  for (const item of await listAllItems(client, '/files', parentId && { parentId })) {
    const path = prefix + item.name;
    items.push({ ...item, path });
    if (item.isFolder) {
      items.push(...(await listTree(client, item.id, `${path}/`)));
    }
  }
  return items;
}

export async function listPaths(client) {
  return (await listTree(client)).map(item => item.path);
}

/** Creates `Tax/2024/return.pdf`, of 6 bytes. */
export async function createTaxTree(client) {
  const tax = await createDirectory(client, 'Tax');
  const year = await createDirectory(client, '2024', tax.id);
  const file = await client.uploadFile('return.pdf', 'return', { parentId: year.id });
  return { tax, year, file };
}
