import { describe, expect, it } from 'vitest';
import { hashContent } from './support/test-client';
import { startClaimedServer } from './support/test-server';

describe('POST /backup/hash-check', () => {
  it('reports the content that the caller has', async () => {
    const { owner } = await startClaimedServer();
    const file = await owner.uploadFile('stored.bin', 'stored');

    const { body } = await owner.post('/backup/hash-check', {
      contentHashes: [hashContent('stored').toUpperCase(), hashContent('absent')],
    });

    expect(body.existingFiles).toEqual([{ contentHash: file.contentHash, fileItemId: file.id }]);
  });

  it("does not reveal another user's content", async () => {
    const { server, owner } = await startClaimedServer();
    const member = await server.createMember('member');
    const file = await owner.uploadFile('private.bin');

    const { body } = await member.post('/backup/hash-check', { contentHashes: [file.contentHash] });

    expect(body.existingFiles).toEqual([]);
  });
});

describe('tombstones', () => {
  const UNKNOWN = { existingFiles: [], deletedContentHashes: [] };

  async function uploadPhoto() {
    const { server, owner } = await startClaimedServer();
    const directory = (await owner.post('/backup/directory', { name: 'Phone' })).body;
    const file = await owner.uploadFile('photo.bin', 'photo', { parentId: directory.id });
    const checkHash = async (client = owner) =>
      (await client.post('/backup/hash-check', { contentHashes: [file.contentHash] })).body;
    return { server, owner, file, checkHash };
  }

  function markCorrupted(server, { id }) {
    const { database } = server.running.context;
    const sql = 'UPDATE file_items SET corruptedAt = modifiedAt WHERE id = $id';
    return database.runTransaction(transaction =>
      database.executeStatement(sql, { id }, transaction),
    );
  }

  it('reports the content of a deleted directory as deleted', async () => {
    const { owner, file, checkHash } = await uploadPhoto();

    await owner.delete(`/files/${file.parentId}`);

    expect(await checkHash()).toEqual({ ...UNKNOWN, deletedContentHashes: [file.contentHash] });
  });

  it('keeps the tombstone after Trash is emptied', async () => {
    const { owner, file, checkHash } = await uploadPhoto();
    await owner.delete(`/files/${file.id}`);

    await owner.delete('/trash');

    expect((await checkHash()).deletedContentHashes).toEqual([file.contentHash]);
  });

  it('accepts a manual upload of deleted content, which then only exists', async () => {
    const { owner, file, checkHash } = await uploadPhoto();
    await owner.delete(`/files/${file.id}`);
    await owner.delete('/trash');

    const { id: fileItemId, contentHash } = await owner.uploadFile('again.bin', 'photo');

    expect(await checkHash()).toEqual({ ...UNKNOWN, existingFiles: [{ contentHash, fileItemId }] });
  });

  it('does not report restored content as deleted', async () => {
    const { owner, file, checkHash } = await uploadPhoto();
    await owner.delete(`/files/${file.id}`);

    await owner.post('/trash/restore', { fileItemIds: [file.id] });

    expect((await checkHash()).deletedContentHashes).toEqual([]);
  });

  it("does not reveal another user's deletion", async () => {
    const { server, owner, file, checkHash } = await uploadPhoto();

    await owner.delete(`/files/${file.id}`);

    expect(await checkHash(await server.createMember('member'))).toEqual(UNKNOWN);
  });

  it('reports a corrupted file in neither list, even if a duplicate was deleted', async () => {
    const { server, owner, file, checkHash } = await uploadPhoto();
    const duplicate = await owner.uploadFile('duplicate.bin', 'photo');
    await owner.delete(`/files/${duplicate.id}`);

    await markCorrupted(server, file);

    expect(await checkHash()).toEqual(UNKNOWN);
  });

  it('discards the tombstone of an undone delete when the file is deleted as corrupted', async () => {
    const { server, owner, file, checkHash } = await uploadPhoto();
    await owner.delete(`/files/${file.id}`);
    await owner.post('/trash/restore', { fileItemIds: [file.id] });
    await markCorrupted(server, file);

    await owner.delete(`/files/${file.id}`);

    expect(await checkHash()).toEqual(UNKNOWN);
  });

  it('leaves no tombstone for a corrupted file', async () => {
    const { server, owner, file, checkHash } = await uploadPhoto();
    await markCorrupted(server, file);

    await owner.delete(`/files/${file.id}`);

    expect(await checkHash()).toEqual(UNKNOWN);
  });
});

describe('POST /backup/failures', () => {
  it('raises one unread backup_failed at a time', async () => {
    const { owner } = await startClaimedServer();

    await owner.post('/backup/failures', { localAssetId: 'ph://first' });
    const { status } = await owner.post('/backup/failures', { localAssetId: 'ph://second' });

    expect(status).toBe(204);
    const { items } = (await owner.get('/notifications')).body;
    expect(items).toMatchObject([{ type: 'backup_failed', refId: 'ph://first', read: false }]);
  });

  it('rejects an empty localAssetId', async () => {
    const { owner } = await startClaimedServer();

    const response = await owner.post('/backup/failures', { localAssetId: '' });

    expect(response).toMatchObject({ status: 400, body: { field: 'localAssetId' } });
  });
});

describe('POST /backup/directory', () => {
  it('returns the same directory for a repeated request', async () => {
    const { owner } = await startClaimedServer();

    const first = await owner.post('/backup/directory', { name: 'Phone' });
    const second = await owner.post('/backup/directory', { name: 'phone ' });

    expect(second.body).toMatchObject({ id: first.body.id, isFolder: true });
  });

  it('creates one numbered directory when a file has the name', async () => {
    const { owner } = await startClaimedServer();
    await owner.uploadFile('Phone');

    await owner.post('/backup/directory', { name: 'Phone' });
    await owner.post('/backup/directory', { name: 'Phone' });

    expect(await owner.listFileNames()).toEqual(['Phone (1)', 'Phone']);
  });
});

describe('skipDuplicate', () => {
  it('yields the existing file without a transfer', async () => {
    const { owner } = await startClaimedServer();
    const file = await owner.uploadFile('first.bin', 'same');

    const { body } = await owner.createUpload('second.bin', 'same', { skipDuplicate: true });

    expect(body.fileItem.id).toBe(file.id);
  });

  it('stores one file for overlapping uploads of the same content', async () => {
    const { owner } = await startClaimedServer();
    const first = await owner.createUpload('first.bin', 'same', { skipDuplicate: true });
    const second = await owner.createUpload('second.bin', 'same', { skipDuplicate: true });

    await owner.sendChunk(first.body.id, 0, 'same');
    await owner.sendChunk(second.body.id, 0, 'same');

    expect(await owner.listFileNames()).toEqual(['first.bin']);
  });
});
