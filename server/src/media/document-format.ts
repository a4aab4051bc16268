/** `text` is shown as typed; `table` is text with separated values. */
export type DocumentFormat = 'pdf' | 'office' | 'text' | 'table';

const MIME_TYPE_PATTERNS: [DocumentFormat, RegExp][] = [
  ['pdf', /^application\/pdf$/],
  ['table', /^text\/(csv|comma-separated-values|tab-separated-values)$/],
  ['text', /^text\/(plain|markdown)$/],
  ['office', /^(application|text)\/rtf$/],
  ['office', /^application\/(msword|vnd\.ms-(word|excel|powerpoint))/],
  ['office', /^application\/vnd\.openxmlformats-officedocument\./],
  ['office', /^application\/vnd\.oasis\.opendocument\.(text|spreadsheet|presentation|graphics)$/],
];

/** Returns undefined for a type that has no page preview, such as HTML. */
export function getDocumentFormat(mimeType: string): DocumentFormat | undefined {
  return MIME_TYPE_PATTERNS.find(([, pattern]) => pattern.test(mimeType))?.[0];
}
