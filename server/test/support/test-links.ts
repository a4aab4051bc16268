import { getSuccessBody } from './test-client';

/** Returns the ShareLink with its `path` on the server. */
export async function createLink(client, files, fields = {}) {
  const fileItemIds = files.map(file => file.id);
  const link = getSuccessBody(await client.post('/share-links', { fileItemIds, ...fields }));
  return { ...link, path: `/s/${link.token}` };
}

export async function listLinks(client) {
  return getSuccessBody(await client.get('/share-links')).items;
}

/** Uploads one file and links to it. `filePath` is the path of that file's page. */
export async function shareNewFile(client, name, content, fields) {
  const file = await client.uploadFile(name, content);
  const link = await createLink(client, [file], fields);
  return { file, link, filePath: `${link.path}/files/${file.id}` };
}
