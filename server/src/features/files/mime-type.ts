import path from 'node:path';
import type { FileCategory } from '@homestow/contract';
import { fileTypeFromFile } from 'file-type';
import { lookup } from 'mime-types';

const UNKNOWN_MIME_TYPE = 'application/octet-stream';

const DOCUMENT_MIME_TYPE_PREFIXES = [
  'text/',
  'application/pdf',
  'application/rtf',
  'application/epub+zip',
  'application/msword',
  'application/vnd.ms-word',
  'application/vnd.ms-excel',
  'application/vnd.ms-powerpoint',
  'application/vnd.openxmlformats-officedocument.',
  'application/vnd.oasis.opendocument.',
  'application/vnd.apple.pages',
  'application/vnd.apple.numbers',
  'application/vnd.apple.keynote',
];

export function getCategory(mimeType: string): FileCategory {
  // SVG is markup that can refer to other files, so the drive never renders it.
  if (mimeType.startsWith('image/') && mimeType !== 'image/svg+xml') {
    return 'photo';
  }
  if (mimeType.startsWith('video/')) {
    return 'video';
  }
  if (mimeType.startsWith('audio/')) {
    return 'music';
  }
  const isDocument = DOCUMENT_MIME_TYPE_PREFIXES.some(prefix => mimeType.startsWith(prefix));
  return isDocument ? 'document' : 'other';
}

/**
 * Takes the type from the name's extension, else from the client, else from the file's signature.
 * The signature comes last because it cannot tell text from binary formats, or .doc from .xls.
 */
export async function resolveMimeType(
  filePath: string,
  name: string,
  declaredMimeType: string | null,
): Promise<string> {
  const candidates = [
    lookup(path.extname(name)) || undefined,
    /^[\w.+-]+\/[\w.+-]+/.exec(declaredMimeType?.trim().toLowerCase() ?? '')?.[0],
  ];
  return (
    candidates.find(candidate => candidate && candidate !== UNKNOWN_MIME_TYPE) ??
    (await fileTypeFromFile(filePath))?.mime ??
    UNKNOWN_MIME_TYPE
  );
}
