import fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { MINUTE_MS } from '@homestow/contract';
import { getFileSize } from '../storage/file-system';
import { NoPreviewError } from './no-preview-error';
import { runProgram } from './programs';

const CONVERSION_TIMEOUT_MS = 3 * MINUTE_MS;
const LOAD_FAILURE_MESSAGE = 'source file could not be loaded';

/** By default LibreOffice embeds the local files that a document links, such as other originals. */
const SECURITY_SETTINGS = [
  'BlockUntrustedRefererLinks',
  'DisableMacrosExecution',
  'DisableActiveContent',
];

const PROFILE_SETTINGS = `<?xml version="1.0" encoding="UTF-8"?>
<oor:items xmlns:oor="http://openoffice.org/2001/registry">
  <item oor:path="/org.openoffice.Office.Common/Security/Scripting">
    ${SECURITY_SETTINGS.map(name => `<prop oor:name="${name}" oor:op="fuse"><value>true</value></prop>`).join('')}
  </item>
</oor:items>`;

async function createProfile(profileDirectory: string): Promise<void> {
  const settingsPath = path.join(profileDirectory, 'user', 'registrymodifications.xcu');
  await fs.mkdir(path.dirname(settingsPath), { recursive: true });
  await fs.writeFile(settingsPath, PROFILE_SETTINGS);
}

/**
 * Converts a document and returns the path of the PDF. The directory of `inputPath` must belong to
 * this job: it also receives the private profile and LibreOffice's temporary files.
 */
export async function convertToPdf(inputPath: string, signal: AbortSignal): Promise<string> {
  const { dir: jobDirectory, name, ext: extension } = path.parse(inputPath);
  const profileDirectory = path.join(jobDirectory, 'profile');
  await createProfile(profileDirectory);

  const { exitCode, stderr } = await runProgram(
    'soffice',
    [
      `-env:UserInstallation=${pathToFileURL(profileDirectory).href}`,
      ...['--headless', '--norestore', '--nolockcheck'],
      // Otherwise the content selects the filter, and a text file with markup is laid out as HTML.
      ...(extension === '.txt' ? ['--infilter=Text (encoded):UTF8'] : []),
      ...['--convert-to', 'pdf', '--outdir', jobDirectory, inputPath],
    ],
    {
      timeoutMs: CONVERSION_TIMEOUT_MS,
      signal,
      environment: { HOME: jobDirectory, TMPDIR: jobDirectory },
    },
  );

  // LibreOffice also exits with 0 when it fails.
  if (stderr.includes(LOAD_FAILURE_MESSAGE)) {
    throw new NoPreviewError('undecodable');
  }
  const outputPath = path.join(jobDirectory, `${name}.pdf`);
  if (exitCode !== 0 || (await getFileSize(outputPath)) === 0) {
    throw new Error(`soffice wrote no PDF; exitCode is ${exitCode}`);
  }
  return outputPath;
}
