import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { hasErrorCode } from '../storage/file-system';
import { NoPreviewError } from './no-preview-error';

/** The executables of each optional program that previews need. */
const PROGRAM_COMMANDS = { ffmpeg: ['ffmpeg', 'ffprobe'], libreoffice: ['soffice', 'unshare'] };
const PROGRAM_NAMES = ['ffmpeg', 'libreoffice'] as const;
const MAX_OUTPUT_LENGTH = 4_000_000;

export type ProgramName = (typeof PROGRAM_NAMES)[number];

export interface ProgramOptions {
  timeoutMs: number;
  signal?: AbortSignal;
  /** Variables beside PATH. The server's own are not inherited, because they include secrets. */
  environment?: Record<string, string>;
}

export interface ProgramResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

/** The program was ended by its timeout, by `ProgramOptions.signal` or by the operating system. */
export class ProgramKilledError extends Error {
  override readonly name = 'ProgramKilledError';
}

async function isCommandInstalled(command: string): Promise<boolean> {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const results = await Promise.allSettled(
    directories.map(directory => fs.access(path.join(directory, command), fs.constants.X_OK)),
  );
  return results.some(result => result.status === 'fulfilled');
}

/** Searches PATH on every call, so that an installation takes effect without a restart. */
export async function isProgramInstalled(name: ProgramName): Promise<boolean> {
  return (await Promise.all(PROGRAM_COMMANDS[name].map(isCommandInstalled))).every(Boolean);
}

export async function assertProgramInstalled(name: ProgramName): Promise<void> {
  if (!(await isProgramInstalled(name))) {
    throw new NoPreviewError('program_missing');
  }
}

export async function listMissingPrograms(): Promise<ProgramName[]> {
  const isInstalled = await Promise.all(PROGRAM_NAMES.map(isProgramInstalled));
  return PROGRAM_NAMES.filter((_name, index) => !isInstalled[index]);
}

function killProcessGroup(processId: number): void {
  try {
    process.kill(-processId, 'SIGKILL');
  } catch (error) {
    // macOS reports EPERM for a process group that contains only zombies.
    if (!hasErrorCode(error, 'ESRCH') && !hasErrorCode(error, 'EPERM')) {
      throw error;
    }
  }
}

/** Call this right after the spawn: on Linux, only threads that start later inherit the value. */
export function lowerProcessPriority(processId: number): void {
  const priority = Math.max(os.constants.priority.PRIORITY_BELOW_NORMAL, os.getPriority());
  try {
    os.setPriority(processId, priority);
  } catch {
    // The process has exited, or belongs to another account, as sudo does.
  }
}

/** Keeps the end of the output, where a program reports why it failed. */
async function readOutput(stream: Readable): Promise<string> {
  let output = '';
  for await (const chunk of stream.setEncoding('utf8')) {
    output = (output + chunk).slice(-MAX_OUTPUT_LENGTH);
  }
  return output;
}

/**
 * Runs `command` without a shell, at low CPU priority, and resolves for every exit code. Rejects
 * with the code ENOENT if it is not installed, and with `ProgramKilledError` if it was killed.
 * The program has its own process group, so none of its child processes outlives it.
 */
export async function runProgram(
  command: string,
  commandArguments: string[],
  { timeoutMs, signal, environment }: ProgramOptions,
): Promise<ProgramResult> {
  signal?.throwIfAborted();
  const child = spawn(command, commandArguments, {
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { PATH: process.env.PATH, LC_ALL: 'C.UTF-8', ...environment },
  });
  const processId = child.pid;
  if (processId === undefined) {
    const [spawnError] = await once(child, 'error');
    throw spawnError;
  }

  const killProgram = (): void => killProcessGroup(processId);
  const timer = setTimeout(killProgram, timeoutMs);
  signal?.addEventListener('abort', killProgram);
  child.once('exit', () => {
    clearTimeout(timer);
    signal?.removeEventListener('abort', killProgram);
    killProgram();
  });
  lowerProcessPriority(processId);

  const [stdout, stderr] = await Promise.all([
    readOutput(child.stdout),
    readOutput(child.stderr),
    once(child, 'exit'),
  ]);
  if (child.exitCode === null) {
    throw new ProgramKilledError(
      `${command} was ended by ${child.signalCode}; timeoutMs is ${timeoutMs}`,
    );
  }
  return { exitCode: child.exitCode, stdout, stderr };
}
