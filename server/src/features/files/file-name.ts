import { countCharacters, MAX_FILE_NAME_LENGTH } from '@homestow/contract';

const EXTENSION_PATTERN = /(?<=.)(\.tar)?\.[^.\s]{1,16}$/iu;
const SORT_KEY_NUMBER_WIDTH = 16;

/** Two names in one directory clash when their keys are equal. */
export function getNameKey(name: string): string {
  return name.toLowerCase().normalize('NFC');
}

/** Removes letter case and accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '');
}

/** `sortKey` orders names without regard to case or accents, and "IMG 2" before "IMG 10". */
export function getNameColumns(name: string): { name: string; nameKey: string; sortKey: string } {
  const sortKey = foldText(name).replace(/\d+/g, digits =>
    digits.padStart(SORT_KEY_NUMBER_WIDTH, '0'),
  );
  return { name, nameKey: getNameKey(name), sortKey };
}

/** Returns `report (2).pdf` for `report.pdf`, with the stem truncated to fit the length limit. */
export function appendCopyNumber(name: string, copyNumber: number): string {
  const extension = EXTENSION_PATTERN.exec(name)?.[0] ?? '';
  const suffix = ` (${copyNumber})${extension}`;
  const stemCharacters = [...name.slice(0, name.length - extension.length)];
  return stemCharacters.slice(0, MAX_FILE_NAME_LENGTH - countCharacters(suffix)).join('') + suffix;
}
