// Every registered route is in one of the four tables below; route-access.test.ts enforces that.
import { CIRCLE_REQUESTS_WITH_IDS } from './circle-route-coverage';
import { getSuccessBody } from './test-client';
import { createPdf } from './test-documents';
import { createJpeg } from './test-images';
import { shareNewFile } from './test-links';

/** The routes that answer without an access token. */
export const PUBLIC_ROUTES = [
  'GET /device/identity',
  'POST /devices/claim',
  'GET /captcha',
  'GET /s/:token',
  'GET /s/:token/zip',
  'GET /s/:token/files/:id',
  'GET /s/:token/files/:id/download',
  'GET /s/:token/files/:id/image',
  'GET /s/:token/files/:id/pages/:pageNumber',
  'GET /s/:token/files/:id/thumbnail',
  'GET /s/:token/files/:id/transcoded',
  'POST /auth/sign-in',
  'POST /auth/refresh',
  'GET /playback/:token',
  'GET /cast/photos/:token.jpg',
];

/** The routes that answer 403 to a member. */
export const OWNER_ROUTES = ['GET /users', 'POST /users', 'PATCH /users/:id', 'DELETE /users/:id'];

/** The routes that take no id, in the path, the query or the body. */
export const ROUTES_WITHOUT_IDS = [
  'GET /cast/targets',
  'GET /corrupted-files',
  'GET /device',
  'GET /share-links',
  'GET /trash',
  'DELETE /trash',
  'GET /me',
  'GET /me/sessions',
  'GET /me/usage',
  'GET /photos',
  'GET /photos/memories',
  'GET /photos/months',
  'POST /me/password',
  'POST /auth/sign-out',
  'POST /backup/directory',
  'POST /backup/failures',
  'POST /backup/hash-check',
  'GET /circles',
  'POST /circles',
  'POST /circles/join',
  'GET /notifications',
  // It ignores unknown ids, as a notification can be withdrawn at any time.
  'POST /notifications/read',
  'PUT /me/push-token',
];

async function createFileId(client) {
  return (await client.uploadFile('notes.txt')).id;
}

async function createPhotoId(client) {
  return (await client.uploadFile('photo.jpg', await createJpeg())).id;
}

async function createPdfId(client) {
  return (await client.uploadFile('report.pdf', createPdf())).id;
}

async function createDirectoryId(client) {
  return getSuccessBody(await client.post('/backup/directory', { name: 'Tax' })).id;
}

async function createTrashedFileId(client) {
  const fileItemId = await createFileId(client);
  await client.delete(`/files/${fileItemId}`);
  return fileItemId;
}

async function createUploadId(client) {
  return getSuccessBody(await client.createUpload('draft.txt', 'draft')).id;
}

async function getSessionId(client) {
  return getSuccessBody(await client.get('/me/sessions')).items[0].id;
}

/**
 * One request for each id that a route takes. `caller` sends it, with an id that belongs to
 * `holder`. The key is the route, followed by the name of the id when it is not in the path.
 */
export const REQUESTS_WITH_IDS = {
  ...CIRCLE_REQUESTS_WITH_IDS,

  'POST /share-links': async (caller, holder) =>
    caller.post('/share-links', { fileItemIds: [(await holder.uploadFile('data.bin')).id] }),
  'PATCH /share-links/:id': async (caller, holder) =>
    caller.patch(`/share-links/${(await shareNewFile(holder, 'data.bin')).link.id}`, {
      includeLocation: true,
    }),
  'DELETE /share-links/:id': async (caller, holder) =>
    caller.delete(`/share-links/${(await shareNewFile(holder, 'data.bin')).link.id}`),

  'DELETE /me/sessions/:id': async (caller, holder) =>
    caller.delete(`/me/sessions/${await getSessionId(holder)}`),

  'GET /files parentId': async (caller, holder) =>
    caller.get(`/files?parentId=${await createDirectoryId(holder)}`),
  'GET /files/:id': async (caller, holder) => caller.get(`/files/${await createFileId(holder)}`),
  'GET /files/:id/stream': async (caller, holder) =>
    caller.get(`/files/${await createFileId(holder)}/stream`),
  'GET /files/:id/thumbnail': async (caller, holder) =>
    caller.get(`/files/${await createPhotoId(holder)}/thumbnail`),
  'GET /files/:id/image': async (caller, holder) =>
    caller.get(`/files/${await createPhotoId(holder)}/image`),
  'GET /files/:id/preview': async (caller, holder) =>
    caller.get(`/files/${await createPdfId(holder)}/preview`),
  'GET /files/:id/preview/pages/:pageNumber': async (caller, holder) =>
    caller.get(`/files/${await createPdfId(holder)}/preview/pages/1`),
  'POST /files/:id/playback-url': async (caller, holder) =>
    caller.post(`/files/${await createFileId(holder)}/playback-url`, { quality: 'original' }),
  'POST /cast/show photoUrl': async (caller, holder) =>
    caller.post('/cast/show', {
      targetId: 'living-room-tv',
      photoUrl: `/files/${await createPhotoId(holder)}/image`,
    }),

  'POST /files parentId': async (caller, holder) =>
    caller.post('/files', { name: 'Bills', parentId: await createDirectoryId(holder) }),
  'PATCH /files/:id': async (caller, holder) =>
    caller.patch(`/files/${await createFileId(holder)}`, { name: 'renamed.txt' }),
  'PATCH /files/:id parentId': async (caller, holder) =>
    caller.patch(`/files/${await createFileId(caller)}`, {
      parentId: await createDirectoryId(holder),
    }),
  'PATCH /files fileItemIds': async (caller, holder) =>
    caller.patch('/files', { fileItemIds: [await createFileId(holder)], parentId: null }),
  'PATCH /files parentId': async (caller, holder) =>
    caller.patch('/files', {
      fileItemIds: [await createFileId(caller)],
      parentId: await createDirectoryId(holder),
    }),
  'POST /files/:id/copy': async (caller, holder) =>
    caller.post(`/files/${await createFileId(holder)}/copy`, {}),
  'POST /files/:id/copy parentId': async (caller, holder) =>
    caller.post(`/files/${await createFileId(caller)}/copy`, {
      parentId: await createDirectoryId(holder),
    }),

  'DELETE /files/:id': async (caller, holder) =>
    caller.delete(`/files/${await createFileId(holder)}`),
  'POST /trash fileItemIds': async (caller, holder) =>
    caller.post('/trash', { fileItemIds: [await createFileId(holder)] }),
  'POST /trash/restore fileItemIds': async (caller, holder) =>
    caller.post('/trash/restore', { fileItemIds: [await createTrashedFileId(holder)] }),
  'POST /trash/purge fileItemIds': async (caller, holder) =>
    caller.post('/trash/purge', { fileItemIds: [await createTrashedFileId(holder)] }),

  'POST /uploads parentId': async (caller, holder) =>
    caller.createUpload('draft.txt', 'draft', { parentId: await createDirectoryId(holder) }),
  'GET /uploads/:id': async (caller, holder) =>
    caller.get(`/uploads/${await createUploadId(holder)}`),
  'PUT /uploads/:id': async (caller, holder) =>
    caller.sendChunk(await createUploadId(holder), 0, 'draft'),
  'DELETE /uploads/:id': async (caller, holder) =>
    caller.delete(`/uploads/${await createUploadId(holder)}`),
};
