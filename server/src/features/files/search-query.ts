import { FILE_CATEGORIES, type FileCategory } from '@homestow/contract';
import { foldText } from './file-name';

/** The lengths of the substrings in `file_name_index`, longest first. */
const GRAM_LENGTHS = [6, 3, 2, 1];
const OWNER_PREFIX_LENGTH = 8;
const DIRECTORY_KIND = 'f';

export interface SearchScope {
  ownerId: string;
  isFolder: 0 | 1;
  category?: FileCategory;
}

/** A name matches if its `searchKey` contains every term. */
export function parseSearchTerms(search: string): string[] {
  return foldText(search).match(/\S+/g) ?? [];
}

/** Returns the fewest indexed substrings that cover `term`, in hexadecimal. */
function listGrams(term: string): string[] {
  const characters = [...term];
  const gramLength = GRAM_LENGTHS.find(length => length <= characters.length) ?? 1;
  return Array.from({ length: Math.ceil(characters.length / gramLength) }, (_, index) => {
    const start = Math.min(index * gramLength, characters.length - gramLength);
    return Buffer.from(characters.slice(start, start + gramLength).join('')).toString('hex');
  });
}

/**
 * Builds the FTS5 query for the candidates of a search. FTS5's own trigram tokenizer matches
 * nothing under three characters. Each token starts with its owner and its kind of item, so a
 * search never reads the matches of another user or category.
 */
export function createMatchExpression(terms: string[], scope: SearchScope): string {
  const ownerPrefix = scope.ownerId.slice(0, OWNER_PREFIX_LENGTH);
  const categories = scope.category ? [scope.category] : FILE_CATEGORIES;
  const kinds = scope.isFolder ? [DIRECTORY_KIND] : categories.map(category => category[0]);
  const grams = terms.flatMap(listGrams);
  return kinds
    .map(kind => `(${grams.map(gram => `${ownerPrefix}${kind}${gram}`).join(' AND ')})`)
    .join(' OR ');
}
