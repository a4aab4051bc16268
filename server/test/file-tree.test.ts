import { randomUUID } from 'node:crypto';
import { MAX_DIRECTORY_DEPTH } from '@homestow/contract';
import { describe, expect, it } from 'vitest';
import { createCircle, createPost } from './support/test-circles';
import {
  createDirectory,
  createTaxTree,
  listPaths,
  moveItems,
  restoreItems,
  trashItems,
} from './support/test-files';
import { startClaimedServer } from './support/test-server';

it('returns the ancestors of an item from the top level down', async () => {
  const { owner } = await startClaimedServer();
  const { tax, year, file } = await createTaxTree(owner);

  expect((await owner.getFile(file.id)).ancestors).toEqual([
    { id: tax.id, name: 'Tax' },
    { id: year.id, name: '2024' },
  ]);
});

it('hides the location of a file from a reader who is not its owner', async () => {
  const { server, owner } = await startClaimedServer();
  const member = await server.createMember('member');
  const { file } = await createTaxTree(owner);
  await createPost(owner, await createCircle(owner, [member]), [file]);

  expect(await member.getFile(file.id)).toMatchObject({ parentId: null, ancestors: [] });
});

describe('a name', () => {
  it.each([
    ['a/b', 'must not contain "/"'],
    ['  ', 'must not be empty'],
    ['..', 'must not be "." or ".."'],
    ['a\u0000b', 'must not contain control characters or lone surrogates'],
    ['x'.repeat(256), 'must have at most 255 characters'],
  ])('is rejected with its cause, case %#', async (name, cause) => {
    const { owner } = await startClaimedServer();

    const response = await owner.post('/files', { name });

    expect(response).toMatchObject({
      status: 400,
      body: { field: 'name', error: { message: `name: ${cause}` } },
    });
  });

  it.each(['写', '😀'])('of 255 times %s still fits after " (n)" is added', async character => {
    const { owner } = await startClaimedServer();
    const name = `${character.repeat(251)}.txt`;
    await owner.uploadFile(name);

    expect((await owner.uploadFile(name)).name).toBe(`${character.repeat(247)} (1).txt`);
  });

  it('clashes with the same name in another Unicode form', async () => {
    const { owner } = await startClaimedServer();

    const first = await owner.uploadFile('a\u0308.txt', 'first');
    const second = await owner.uploadFile('\u00e4.txt', 'second');

    expect([first.name, second.name]).toEqual(['\u00e4.txt', '\u00e4 (1).txt']);
    expect(String(await owner.downloadFile(first.id))).toBe('first');
    expect(String(await owner.downloadFile(second.id))).toBe('second');
  });

  it.each([`it's "x" 😀.txt`, 'cost $5 $$ $name.txt', '100%_<b>&.txt', 'PRAGMA TABLE_INFO.txt'])(
    'stays text through rename, move, Trash and search: %s',
    async name => {
      const { owner } = await startClaimedServer();
      const { tax, file } = await createTaxTree(owner);

      await owner.patch(`/files/${file.id}`, { name });
      await moveItems(owner, [file], tax.id);
      await trashItems(owner, tax);
      await restoreItems(owner, tax);

      expect(await owner.listFileNames({ search: name })).toEqual([name]);
      expect(String(await owner.downloadFile(file.id))).toBe('return');
    },
  );
});

describe('a rename', () => {
  it('appends " (n)" on a clash', async () => {
    const { owner } = await startClaimedServer();
    await owner.uploadFile('report.pdf');
    const draft = await owner.uploadFile('draft.pdf');

    const { body } = await owner.patch(`/files/${draft.id}`, { name: 'REPORT.pdf' });

    expect(body.name).toBe('REPORT (1).pdf');
  });

  it('can change only the letter case', async () => {
    const { owner } = await startClaimedServer();
    const { file } = await createTaxTree(owner);

    await owner.patch(`/files/${file.id}`, { name: 'Return.pdf' });

    expect(await listPaths(owner)).toContain('Tax/2024/Return.pdf');
  });
});

describe('a move', () => {
  it('takes the subtree along', async () => {
    const { owner } = await startClaimedServer();
    const { year } = await createTaxTree(owner);

    await owner.patch(`/files/${year.id}`, { parentId: null });

    expect(await listPaths(owner)).toEqual(['2024', '2024/return.pdf', 'Tax']);
  });

  it('resolves clashes with the destination and among the moved items', async () => {
    const { owner } = await startClaimedServer();
    const { tax, file } = await createTaxTree(owner);
    const secondFile = await owner.uploadFile('return.pdf', 'second', { parentId: tax.id });
    const rootFile = await owner.uploadFile('return.pdf');

    await moveItems(owner, [file, secondFile, rootFile], null);

    expect(await owner.listFiles()).toMatchObject([
      { name: 'Tax' },
      { id: file.id, name: 'return (1).pdf' },
      { id: secondFile.id, name: 'return (2).pdf' },
      { id: rootFile.id, name: 'return.pdf' },
    ]);
  });

  it.each(['tax', 'year'])('of Tax into its own subtree (%s) changes nothing', async target => {
    const { owner } = await startClaimedServer();
    const tree = await createTaxTree(owner);
    const note = await owner.uploadFile('note.txt');

    const response = await moveItems(owner, [note, tree.tax], tree[target].id);

    expect(response.status).toBe(409);
    expect(await listPaths(owner)).toEqual(['Tax', 'Tax/2024', 'Tax/2024/return.pdf', 'note.txt']);
  });

  it('changes nothing if one id is unknown', async () => {
    const { owner } = await startClaimedServer();
    const { file } = await createTaxTree(owner);

    const response = await moveItems(owner, [file, { id: randomUUID() }], null);

    expect(response.status).toBe(404);
    expect(await owner.listFileNames()).toEqual(['Tax']);
  });

  it('into a file is rejected', async () => {
    const { owner } = await startClaimedServer();
    const { file } = await createTaxTree(owner);

    const response = await moveItems(owner, [await owner.uploadFile('note.txt')], file.id);

    expect(response).toMatchObject({ status: 400, body: { field: 'parentId' } });
  });
});

describe('the depth limit', () => {
  /** Returns the id of the deepest of `depth` nested directories. */
  async function createChain(client, depth) {
    let parentId = null;
    for (let level = 0; level < depth; level++) {
      parentId = (await createDirectory(client, 'level', parentId)).id;
    }
    return parentId;
  }

  it('rejects a directory at level 65', async () => {
    const { owner } = await startClaimedServer();
    const parentId = await createChain(owner, MAX_DIRECTORY_DEPTH);

    const response = await owner.post('/files', { parentId, name: 'level' });

    expect(response.body.error.code).toBe('depth_limit_exceeded');
  });

  it('counts the levels inside a moved directory', async () => {
    const { owner } = await startClaimedServer();
    const parentId = await createChain(owner, MAX_DIRECTORY_DEPTH - 1);
    const { tax, year } = await createTaxTree(owner);

    expect((await moveItems(owner, [tax], parentId)).status).toBe(400);
    expect((await moveItems(owner, [year], parentId)).status).toBe(204);
  });

  it('sends a restored directory to the root if its parent is now too deep', async () => {
    const { owner } = await startClaimedServer();
    const { tax, year } = await createTaxTree(owner);
    await trashItems(owner, year);
    await moveItems(owner, [tax], await createChain(owner, MAX_DIRECTORY_DEPTH - 1));

    await restoreItems(owner, year);

    expect((await owner.getFile(year.id)).parentId).toBeNull();
  });
});
