import { countCharacters, fileNameSchema, MAX_FILE_NAME_LENGTH } from '@homestow/contract';

/** Converts a name from the phone into one that the drive accepts. It keeps the extension. */
export function sanitizeFileName(name: string, fallbackName: string): string {
  const validText = name
    .replace(/[/\p{Cc}\p{Cs}]/gu, '_')
    .trim()
    .normalize('NFC');
  const extension = /\.\w{1,16}$/.exec(validText)?.[0] ?? '';
  const stem = [...validText.slice(0, validText.length - extension.length)]
    .slice(0, MAX_FILE_NAME_LENGTH - countCharacters(extension))
    .join('');
  return fileNameSchema.safeParse(stem + extension).data ?? fallbackName;
}
