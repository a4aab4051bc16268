import fs from 'node:fs/promises';
import path from 'node:path';
import { formatSpreadsheet } from './spreadsheet';

/** The column limit of LibreOffice Calc before version 7.4. */
const MAX_COLUMN_COUNT = 1024;
/** Excel's optional first line, which names the separator. */
const SEPARATOR_LINE_PATTERN = /^"?sep=(.)"?\n/i;

export interface TextDocumentInput {
  inputPath: string;
  outputDirectory: string;
  isTable: boolean;
}

/** Returns undefined if the separator or the quoting is ambiguous. */
async function parseTable(text: string): Promise<string[][] | undefined> {
  const { default: papaparse } = await import('papaparse');
  const { data, errors } = papaparse.parse<string[]>(text.replace(SEPARATOR_LINE_PATTERN, ''), {
    delimiter: SEPARATOR_LINE_PATTERN.exec(text)?.[1],
    delimitersToGuess: ['\t', ';', '|', ','],
    skipEmptyLines: 'greedy',
    transform: cell => cell.trim(),
  });
  return errors.length === 0 && data.every(row => row.length <= MAX_COLUMN_COUNT)
    ? data
    : undefined;
}

/**
 * Writes the file that LibreOffice lays out for a text file, and returns its path. A table becomes
 * a spreadsheet of text cells, so that no value is reformatted and no formula is evaluated. Any
 * other text is shown as typed.
 */
export async function prepareTextDocument(input: TextDocumentInput): Promise<string> {
  const { legacyHookDecode } = await import('@exodus/bytes/encoding-lite.js');
  // The Encoding Standard's "decode": UTF-8, or the encoding that a byte order mark names.
  const decodedText = legacyHookDecode(await fs.readFile(input.inputPath), 'utf-8');
  const text = decodedText.normalize('NFC').replace(/\r\n?/g, '\n').trimEnd();

  const rows = input.isTable ? await parseTable(text) : undefined;
  const outputPath = path.join(input.outputDirectory, rows ? 'document.fods' : 'document.txt');
  await fs.writeFile(outputPath, rows ? formatSpreadsheet(rows) : `\ufeff${text}\n`);
  return outputPath;
}
