/** Escapes each segment, since a file name can contain `#`, `?` or `%`. */
export function convertToFileUri(filePath: string): string {
  return `file://${filePath.split('/').map(encodeURIComponent).join('/')}`;
}
