import { expect, it } from 'vitest';
import { insertFileRows } from './support/bulk-files';
import { createDirectory, createTaxTree, listAllItems, trashItems } from './support/test-files';
import { startClaimedServer } from './support/test-server';

async function startWithFiles(...names) {
  const { server, owner } = await startClaimedServer();
  for (const name of names) {
    await owner.uploadFile(name);
  }
  return { server, owner };
}

it.each([
  ['RESUME', 'Résumé.pdf'],
  ['café', 'cafe.pdf'],
  ['strasse', 'Hauptstraße.pdf'],
  ['lodz', 'Łódź.pdf'],
  ['ΟΔΟΣ', 'οδόστρωμα.pdf'],
  ['q', 'faq.pdf'],
  ['df', 'faq.pdf'],
  ['写', '家族写真.pdf'],
  ['写真', '家族写真.pdf'],
  ['사진', '가족사진.pdf'],
  ['😀', 'a😀.pdf'],
  [' 2024\ttax ', 'Tax_return_2024.pdf'],
  ['%', '100%.pdf'],
  ['"a" OR *', '"a" or *.pdf'],
])('finds by %j only the name %j', async (search, name) => {
  const { owner } = await startWithFiles(name, 'unrelated.txt');

  expect(await owner.listFileNames({ search })).toEqual([name]);
});

it('does not match a name that has only the fragments of the term', async () => {
  const { owner } = await startWithFiles('abc bcd.txt');

  expect(await owner.listFileNames({ search: 'abcd' })).toEqual([]);
});

it('acceptance check 4: finds nothing of another user', async () => {
  const { server, owner } = await startClaimedServer();
  await createTaxTree(owner);
  const member = await server.createMember('member');

  expect(await owner.listFileNames({ search: 'tax' })).toEqual(['Tax']);
  expect(await member.listFileNames({ search: 'tax' })).toEqual([]);
});

it('finds nothing inside a deleted directory', async () => {
  const { owner } = await startClaimedServer();
  const { tax } = await createTaxTree(owner);

  await trashItems(owner, tax);

  expect(await owner.listFileNames({ search: 'return' })).toEqual([]);
});

it('follows a rename', async () => {
  const { owner } = await startClaimedServer();
  const { file } = await createTaxTree(owner);

  await owner.patch(`/files/${file.id}`, { name: 'refund.pdf' });

  expect(await owner.listFileNames({ search: 'return' })).toEqual([]);
  expect(await owner.listFileNames({ search: 'refund' })).toEqual(['refund.pdf']);
});

it('combines with a category', async () => {
  const { owner } = await startWithFiles('trip.mp3', 'trip.pdf');

  expect(await owner.listFileNames({ search: 'trip', category: 'music' })).toEqual(['trip.mp3']);
});

it('combines with a directory', async () => {
  const { owner } = await startWithFiles('return ticket.pdf');
  const { year } = await createTaxTree(owner);

  const names = await owner.listFileNames({ search: 'return', parentId: year.id });

  expect(names).toEqual(['return.pdf']);
});

it.each([
  [{}, ['Trips', 'trip c', 'trip a', 'trip b']],
  [{ sortBy: 'name' }, ['Trips', 'trip a', 'trip b', 'trip c']],
])('pages through the matches in the order of %j', async (sort, expectedNames) => {
  const { owner } = await startWithFiles('trip b', 'trip a', 'trip c');
  await createDirectory(owner, 'Trips');

  const items = await listAllItems(owner, '/files', { search: 'trip', limit: 1, ...sort });

  expect(items.map(item => item.name)).toEqual(expectedNames);
});

it('sorts a term with thousands of matches across categories', async () => {
  const { server, owner } = await startWithFiles('scan 1.mp3', 'other.txt');
  await insertFileRows(server.running, 2_100, { ownerId: owner.userId });

  const names = await owner.listFileNames({ search: 'scan', sortBy: 'name', limit: 3 });

  expect(names).toEqual(['scan 0.txt', 'scan 1.mp3', 'scan 1.txt']);
});
