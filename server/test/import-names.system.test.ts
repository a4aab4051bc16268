// The file system of macOS cannot store these names.
import fs from 'node:fs/promises';
import { expect, it } from 'vitest';
import { createTree, readUserTree, startArchiveServer } from './support/test-archive';

it('numbers names that differ only in case or normalization', async () => {
  const { owner, importFiles } = await startArchiveServer();
  const entries = { 'A.txt': '1', 'a.txt': '2', 'a (1).txt': '3', 'a\u0308': '4', '\u00e4': '5' };

  await importFiles(await createTree(entries));

  expect(await readUserTree(owner)).toEqual({
    'A.txt': '1',
    'a (2).txt': '2',
    'a (1).txt': '3',
    '\u00e4': '4',
    '\u00e4 (1)': '5',
  });
});

it('stores a file whose name is not UTF-8', async () => {
  const { owner, importFiles } = await startArchiveServer();
  const directory = await createTree({});
  await fs.writeFile(Buffer.from(`${directory}/caf\u00e9.txt`, 'latin1'), 'menu');

  await importFiles(directory);

  expect(await readUserTree(owner)).toEqual({ 'caf\ufffd.txt': 'menu' });
});
