import type { FileItem } from '@homestow/contract';

/** A phone's file system allows 255 bytes; the rest is for the suffix that a gallery may add. */
const MAX_LOCAL_NAME_BYTES = 240;

/** The formats that the galleries of both platforms accept, with their extensions. */
const GALLERY_EXTENSIONS: Record<string, string | undefined> = {
  'image/gif': '.gif',
  'image/heic': '.heic',
  'image/heif': '.heif',
  'image/jpeg': '.jpg',
  'image/png': '.png',
  'image/webp': '.webp',
  'image/x-adobe-dng': '.dng',
  'video/3gpp': '.3gp',
  'video/mp4': '.mp4',
  'video/quicktime': '.mov',
  'video/x-m4v': '.m4v',
};

type NamedFile = Pick<FileItem, 'name' | 'mimeType'>;

function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '_').length;
}

/** The extension includes its dot, and is empty if the name has none. */
export function splitFileName(name: string): { stem: string; extension: string } {
  const [, stem = name, extension = ''] = /^(.+)(\.[^.\s]{1,16})$/.exec(name) ?? [];
  return { stem, extension };
}

export function isGalleryFile(file: NamedFile): boolean {
  return GALLERY_EXTENSIONS[file.mimeType] !== undefined;
}

/** Returns a name that fits the phone's file system and, for a gallery file, matches its type. */
export function getDownloadName(file: NamedFile): string {
  const { stem, extension } = splitFileName(file.name);
  const suffix = GALLERY_EXTENSIONS[file.mimeType] ?? extension;
  const characters = [...stem];
  while (countUtf8Bytes(characters.join('') + suffix) > MAX_LOCAL_NAME_BYTES) {
    characters.pop();
  }
  return characters.join('') + suffix;
}
