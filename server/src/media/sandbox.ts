import fs from 'node:fs/promises';
import type { ServerContext } from '../server-context';
import { getSourcePath } from '../source-path';
import { NoPreviewError } from './no-preview-error';
import { runProgram, type ProgramResult } from './programs';

/** The path of the job's directory within the sandbox, and the program's working directory. */
export const SANDBOX_JOB_DIRECTORY = '/job';

const SCRIPT_PATH = getSourcePath('media/sandbox.sh');
const SETUP_FAILURE_PATTERN = /^(unshare|mount|env): .*/m;

/** The replica's disk may be unplugged. */
function resolveLinks(directory: string): Promise<string> {
  return fs.realpath(directory).catch(() => directory);
}

/**
 * Runs `command` without a network, and with no file but the system's and those in `jobDirectory`.
 * It needs Linux user namespaces, but not root. Where they are disabled, the command does not run.
 */
export async function runInSandbox(
  { configuration, logger, tasks }: ServerContext,
  command: string[],
  { jobDirectory, timeoutMs }: { jobDirectory: string; timeoutMs: number },
): Promise<ProgramResult> {
  const { dataDirectory, replicaDirectory } = configuration;
  const environment = {
    JOB_DIRECTORY: jobDirectory,
    DATA_DIRECTORY: await resolveLinks(dataDirectory),
    REPLICA_DIRECTORY: replicaDirectory ? await resolveLinks(replicaDirectory) : '',
  };
  const result = await runProgram(
    'unshare',
    ['--map-root-user', '--mount', '--net', 'sh', SCRIPT_PATH, ...command],
    { timeoutMs, environment, signal: tasks.shutdownSignal },
  );

  const reason = SETUP_FAILURE_PATTERN.exec(result.stderr)?.[0];
  if (result.exitCode !== 0 && reason) {
    logger.warn({ reason }, 'the sandbox for document previews failed; it needs user namespaces');
    throw new NoPreviewError('program_missing');
  }
  return result;
}
