import { MAX_DIRECTORY_DEPTH } from '@homestow/contract';
import { OperatorError } from '@homestow/runtime';
import type { ServerContext } from '../../server-context';
import { runWithLock } from '../../storage/file-lock';
import { statIfExists } from '../../storage/file-system';
import { forEachConcurrently } from '../../storage/for-each-concurrently';
import { getNameKey } from '../files/file-name';
import type { UploadCleanupService } from '../uploads/upload-cleanup.service';
import { listInternalDirectories, resolveArchiveDirectory } from './archive-directory';
import { assignUniqueNames, getImportName } from './archive-name';
import type { ArchiveObserver } from './archive-observer';
import { InputFileError, type EntryImporter, type ImportTarget } from './entry-importer';
import { InputTree, type InputEntry } from './input-tree';

interface ImportRun {
  ownerId: string;
  inputTree: InputTree;
  observer: ArchiveObserver;
}

interface FileJob {
  entry: InputEntry;
  target: ImportTarget;
}

/** Copies a directory tree into a user's root directory. It only reads the input. */
export class ImportService {
  constructor(
    private readonly context: ServerContext,
    private readonly entryImporter: EntryImporter,
    private readonly uploadCleanupService: UploadCleanupService,
  ) {}

  async importFiles(
    ownerId: string,
    inputDirectory: string,
    observer: ArchiveObserver,
  ): Promise<void> {
    const { configuration, dataDirectory, tasks } = this.context;
    const realDirectory = await resolveArchiveDirectory(inputDirectory, configuration);
    if (!(await statIfExists(realDirectory))?.isDirectory()) {
      throw new OperatorError(`input_directory ${inputDirectory} is not a directory.`);
    }
    const rootPath = Buffer.from(realDirectory);
    const internalDirectories = await listInternalDirectories(configuration);
    const inputTree = new InputTree(internalDirectories, tasks.shutdownSignal);

    await runWithLock(dataDirectory, 'import', async () => {
      await this.uploadCleanupService.discardImportUploads();
      observer.onStart(await inputTree.measureDirectory(rootPath));
      const jobs = this.walkDirectory({ ownerId, inputTree, observer }, rootPath, null, 0);
      await forEachConcurrently(jobs, job => this.runFileJob(job, observer));
    });
  }

  /** Creates the subdirectories of `directory` and yields its files, recursively. */
  private async *walkDirectory(
    run: ImportRun,
    directory: Buffer,
    parentId: string | null,
    depth: number,
  ): AsyncGenerator<FileJob> {
    const { ownerId, inputTree, observer } = run;
    const entries = assignUniqueNames(
      (await inputTree.listEntries(directory, observer)).map(entry => ({
        ...entry,
        inputName: entry.name,
        name: getImportName(entry.name),
      })),
    );
    const entryKeys = new Set(entries.map(entry => getNameKey(entry.name)));
    const target = { ownerId, parentId, entryKeys };

    for (const entry of entries) {
      const { entryPath, inputName, name, stats } = entry;
      if (name !== inputName.normalize('NFC') || name.includes('\ufffd')) {
        observer.onNotice(String(entryPath), `renamed to ${name}`);
      }
      if (stats.isFile()) {
        yield { entry, target };
      } else if (depth >= MAX_DIRECTORY_DEPTH) {
        observer.onFailure(String(entryPath), `exceeds ${MAX_DIRECTORY_DEPTH} directory levels`);
      } else {
        const directoryId = await this.entryImporter.importDirectory(entry, target);
        yield* this.walkDirectory(run, entryPath, directoryId, depth + 1);
      }
    }
  }

  private async runFileJob({ entry, target }: FileJob, observer: ArchiveObserver): Promise<void> {
    try {
      observer.onFile(entry.stats.size, await this.entryImporter.importFile(entry, target));
    } catch (error) {
      if (!(error instanceof InputFileError)) {
        throw error;
      }
      observer.onFailure(String(entry.entryPath), error.message);
    }
  }
}
