import { countCharacters, MAX_FILE_NAME_LENGTH } from '@homestow/contract';

const EXTENSION_PATTERN = /(?<=.)(\.tar)?\.[^.\s]{1,16}$/iu;
const SORT_KEY_NUMBER_WIDTH = 16;

/** Characters that Unicode does not decompose, with what people type for them. */
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

interface NameColumns {
  name: string;
  nameKey: string;
  searchKey: string;
  sortKey: string;
}

/** Two names in one directory clash when their keys are equal. */
export function getNameKey(name: string): string {
  return name.toLowerCase().normalize('NFC');
}

/** Removes letter case and accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\P{ASCII}/gu, character => CHARACTER_REPLACEMENTS[character] ?? character);
}

/** `sortKey` orders names without regard to case or accents, and "IMG 2" before "IMG 10". */
export function getNameColumns(name: string): NameColumns {
  const searchKey = foldText(name);
  const sortKey = searchKey.replace(/\d+/g, digits => digits.padStart(SORT_KEY_NUMBER_WIDTH, '0'));
  return { name, nameKey: getNameKey(name), searchKey, sortKey };
}

/** Returns `report (2).pdf` for `report.pdf`, with the stem truncated to fit the length limit. */
export function appendCopyNumber(name: string, copyNumber: number): string {
  if (copyNumber === 0) {
    return name;
  }
  const extension = EXTENSION_PATTERN.exec(name)?.[0] ?? '';
  const suffix = ` (${copyNumber})${extension}`;
  const stemCharacters = [...name.slice(0, name.length - extension.length)];
  return stemCharacters.slice(0, MAX_FILE_NAME_LENGTH - countCharacters(suffix)).join('') + suffix;
}
