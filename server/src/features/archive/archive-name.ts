import path from 'node:path';
import { countCharacters, MAX_FILE_NAME_LENGTH } from '@homestow/contract';
import { appendCopyNumber, getNameKey } from '../files/file-name';

/** NAME_MAX of Linux file systems. */
const MAX_NAME_BYTES = 255;
const MAX_EXTENSION_LENGTH = 17;

/** Shortens the stem until the name, with `suffix` before its extension, satisfies `isAllowed`. */
function truncateName(name: string, suffix: string, isAllowed: (name: string) => boolean): string {
  const extension = path.extname(name).length <= MAX_EXTENSION_LENGTH ? path.extname(name) : '';
  const stemCharacters = [...name.slice(0, name.length - extension.length)];
  while (!isAllowed(stemCharacters.join('') + suffix + extension)) {
    stemCharacters.pop();
  }
  return stemCharacters.join('') + suffix + extension;
}

function replaceReservedName(name: string): string {
  return ['', '.', '..'].includes(name) ? `_${name}` : name;
}

/** Converts the name of a directory entry into one that `fileNameSchema` accepts. */
export function getImportName(entryName: string): string {
  const name = entryName
    .trim()
    .replace(/\p{Cc}/gu, '_')
    .normalize('NFC');
  const truncatedName = truncateName(
    name,
    '',
    candidateName => countCharacters(candidateName) <= MAX_FILE_NAME_LENGTH,
  );
  return replaceReservedName(truncatedName.trimEnd());
}

/** Yields `name (1)`, `name (2)` and so on, except the names whose key is in `usedKeys`. */
export function* iterateNumberedNames(
  name: string,
  usedKeys: ReadonlySet<string>,
): Generator<string, never> {
  for (let copyNumber = 1; ; copyNumber++) {
    const numberedName = appendCopyNumber(name, copyNumber);
    if (!usedKeys.has(getNameKey(numberedName))) {
      yield numberedName;
    }
  }
}

/** Numbers the entries of one directory whose names differ only in letter case or encoding. */
export function assignUniqueNames<Entry extends { name: string }>(entries: Entry[]): Entry[] {
  const usedKeys = new Set(entries.map(entry => getNameKey(entry.name)));
  const assignedKeys = new Set<string>();
  return entries.map(entry => {
    const name = assignedKeys.has(getNameKey(entry.name))
      ? iterateNumberedNames(entry.name, usedKeys).next().value
      : entry.name;
    usedKeys.add(getNameKey(name));
    assignedKeys.add(getNameKey(name));
    return { ...entry, name };
  });
}

/** Converts a file item's name into exactly one path component of at most 255 bytes. */
export function getExportName(itemName: string, copyNumber: number): string {
  return truncateName(
    replaceReservedName(itemName.replace(/[/\p{Cc}]/gu, '_')),
    copyNumber === 0 ? '' : ` (${copyNumber})`,
    candidateName => Buffer.byteLength(candidateName) <= MAX_NAME_BYTES,
  );
}

/** Replaces the characters that exFAT and NTFS reject. */
export function getPortableName(name: string): string {
  return name.replace(/["*:<>?\\|]|\.$/g, '_');
}
