import fs from 'node:fs/promises';
import path from 'node:path';
import { MINUTE_MS } from '@homestow/contract';
import type { ServerContext } from '../server-context';
import { getFileSize } from '../storage/file-system';
import { NoPreviewError } from './no-preview-error';
import { runInSandbox, SANDBOX_JOB_DIRECTORY } from './sandbox';

export const CONVERSION_TIMEOUT_MS = 3 * MINUTE_MS;

const LOAD_FAILURE_MESSAGE = 'source file could not be loaded';

const PROFILE_SETTINGS = `<?xml version="1.0" encoding="UTF-8"?>
<oor:items xmlns:oor="http://openoffice.org/2001/registry">
  <item oor:path="/org.openoffice.Office.Common/Security/Scripting">
    <prop oor:name="BlockUntrustedRefererLinks" oor:op="fuse"><value>true</value></prop>
    <prop oor:name="DisableMacrosExecution" oor:op="fuse"><value>true</value></prop>
  </item>
</oor:items>`;

/**
 * Converts a document and returns the path of the PDF. The directory of `inputPath` must belong to
 * this job: it also receives the private profile and LibreOffice's temporary files.
 *
 * LibreOffice embeds the local files that a document links, which could be other users' originals.
 * The profile blocks only some links: not those of an SVG, a background image or a style sheet.
 * The sandbox leaves nothing for those to reach.
 */
export async function convertToPdf(context: ServerContext, inputPath: string): Promise<string> {
  const { dir: jobDirectory, base: inputName, name: stem } = path.parse(inputPath);
  const settingsPath = path.join(jobDirectory, 'profile', 'user', 'registrymodifications.xcu');
  await fs.mkdir(path.dirname(settingsPath), { recursive: true });
  await fs.writeFile(settingsPath, PROFILE_SETTINGS);

  const command = [
    ...['soffice', '--headless', '--norestore', '--nolockcheck'],
    `-env:UserInstallation=file://${SANDBOX_JOB_DIRECTORY}/profile`,
    // Otherwise the content selects the filter, and a text file with markup is laid out as HTML.
    ...(inputName.endsWith('.txt') ? ['--infilter=Text (encoded):UTF8'] : []),
    ...['--convert-to', 'pdf', inputName],
  ];
  const { exitCode, stderr } = await runInSandbox(context, command, {
    jobDirectory,
    timeoutMs: CONVERSION_TIMEOUT_MS,
  });

  // LibreOffice also exits with 0 when it fails.
  if (stderr.includes(LOAD_FAILURE_MESSAGE)) {
    throw new NoPreviewError('undecodable');
  }
  const outputPath = path.join(jobDirectory, `${stem}.pdf`);
  if (exitCode !== 0 || (await getFileSize(outputPath)) === 0) {
    throw new Error(`soffice wrote no PDF; exitCode is ${exitCode}`);
  }
  return outputPath;
}
