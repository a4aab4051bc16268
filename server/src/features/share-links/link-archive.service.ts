import { createReadStream } from 'node:fs';
import type { Writable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { MAX_FILES_PER_LINK } from '@homestow/contract';
import { ZipFile } from 'yazl';
import { ApiError } from '../../http/api-error';
import { STREAM_BUFFER_BYTES } from '../../storage/file-system';
import { getExportName, getPortableName } from '../archive/archive-name';
import { getNameKey } from '../files/file-name';
import type { LinkAccessService } from './link-access.service';
import type { Download, LinkContentService } from './link-content.service';
import type { LinkItemRepository } from './link-item.repository';
import type { ShareLinkRow } from './share-link.model';

const OMISSIONS_ENTRY_NAME = 'Not included.txt';
const OMISSIONS_HEADING =
  'These files could not be included. Open them on the page, or ask the sender.';

/** Returns a function that makes entry names distinct, also on a case-insensitive file system. */
function createEntryNamer(): (name: string) => string {
  const usedKeys = new Set<string>();
  const nextCopyNumbers = new Map<string, number>();
  return name => {
    const portableName = getPortableName(name);
    let copyNumber = nextCopyNumbers.get(portableName) ?? 0;
    let entryName: string;
    do {
      entryName = getExportName(portableName, copyNumber++);
    } while (usedKeys.has(getNameKey(entryName)));
    usedKeys.add(getNameKey(entryName));
    nextCopyNumbers.set(portableName, copyNumber);
    return entryName;
  };
}

/** Streams the files of a link as an uncompressed ZIP, with ZIP64 records where they are needed. */
export class LinkArchiveService {
  constructor(
    private readonly itemRepository: LinkItemRepository,
    private readonly accessService: LinkAccessService,
    private readonly contentService: LinkContentService,
  ) {}

  /** One file is open at a time, and it is closed when `output` closes. */
  async writeArchive(link: ShareLinkRow, output: Writable): Promise<void> {
    const archive = new ZipFile();
    const abortController = new AbortController();
    const { signal } = abortController;
    try {
      await Promise.all([
        pipeline(archive.outputStream, output, { signal }),
        this.addEntries(archive, link, signal),
      ]);
    } catch (error) {
      abortController.abort();
      throw error;
    }
  }

  private async addEntries(
    archive: ZipFile,
    link: ShareLinkRow,
    signal: AbortSignal,
  ): Promise<void> {
    const getEntryName = createEntryNamer();
    const omittedNames: string[] = [];
    for (const file of await this.itemRepository.listFiles(link.id, 0, MAX_FILES_PER_LINK)) {
      const download = await this.findDownload(link, file.id);
      if (!download) {
        omittedNames.push(file.name);
        continue;
      }
      const source = createReadStream(download.filePath, {
        highWaterMark: STREAM_BUFFER_BYTES,
        signal,
      });
      archive.addReadStream(source, getEntryName(download.downloadName), {
        compress: false,
        // For a time before 1970, yazl throws from a stream callback, which ends the process.
        mtime: new Date(Math.max(0, Date.parse(file.takenAt ?? file.modifiedAt))),
      });
      await finished(source);
    }
    if (omittedNames.length > 0) {
      const text = [OMISSIONS_HEADING, '', ...omittedNames].join('\r\n');
      archive.addBuffer(Buffer.from(text), getEntryName(OMISSIONS_ENTRY_NAME));
    }
    archive.end();
  }

  /** Checks access for each file, so that revoking the link also ends a running download. */
  private async findDownload(
    { token }: ShareLinkRow,
    fileItemId: string,
  ): Promise<Download | undefined> {
    try {
      return await this.contentService.getDownload(
        await this.accessService.getLinkedFile(token, fileItemId),
      );
    } catch (error) {
      if (error instanceof ApiError && error.code !== 'link_unavailable') {
        return undefined;
      }
      throw error;
    }
  }
}
