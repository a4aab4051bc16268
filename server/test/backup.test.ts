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
