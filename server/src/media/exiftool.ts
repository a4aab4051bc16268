import { MINUTE_MS, SECOND_MS } from '@homestow/contract';
import type { ExifTool } from 'exiftool-vendored';
import { lowerProcessPriority } from './programs';

/** Values by `<group>:<tag>`, such as `ExifIFD:DateTimeOriginal`. */
export type ExiftoolTags = Record<string, unknown>;

/** Loads exiftool on first use. Its Perl processes end when idle. */
export class ExiftoolRunner {
  private instance?: Promise<ExifTool>;

  getInstance(): Promise<ExifTool> {
    this.instance ??= import('exiftool-vendored').then(library => {
      const exiftool = new library.ExifTool({
        maxProcs: 2,
        maxIdleMsPerProcess: 30 * SECOND_MS,
        taskTimeoutMillis: 2 * MINUTE_MS,
        taskRetries: 0,
        useMWG: false,
      });
      exiftool.on('childStart', child => child.pid && lowerProcessPriority(child.pid));
      return exiftool;
    });
    return this.instance;
  }

  /** Reads every occurrence of the tags that `readArguments` select, with numeric values. */
  async readTags(filePath: string, readArguments: string[]): Promise<ExiftoolTags> {
    const exiftool = await this.getInstance();
    const readArgs = ['-a', '-G1', '-n', '-api', 'LargeFileSupport=1', ...readArguments];
    const output = await exiftool.readRaw(filePath, { readArgs });
    return Object.fromEntries(Object.entries(output).filter(([key]) => key.includes(':')));
  }

  async extractBinaryTag(filePath: string, tagKey: string, outputPath: string): Promise<void> {
    const exiftool = await this.getInstance();
    await exiftool.extractBinaryTag(tagKey, filePath, outputPath);
  }

  async stop(): Promise<void> {
    await (await this.instance)?.end();
  }
}

export function getTagName(tagKey: string): string {
  return tagKey.slice(tagKey.lastIndexOf(':') + 1);
}

/** Returns the value of the first tag named `tagName`, in any group. */
export function findTagValue(tags: ExiftoolTags, tagName: string): string | undefined {
  const tagKey = Object.keys(tags).find(key => getTagName(key) === tagName);
  return tagKey && String(tags[tagKey]);
}
