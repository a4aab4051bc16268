import type { FileItem } from '@homestow/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isPhotoOrVideo } from '../../domain/file-category';

/** More files are loaded when the current file is this close to an end of the sequence. */
const PRELOAD_DISTANCE = 3;
/** Bounds the search for the next photo in a long list of other files. */
const MAX_LOADS_PER_MOVE = 20;

/** Resolves with more files in list order, which may repeat known ones, or with null at the end. */
type FileLoader = () => Promise<FileItem[] | null>;

/** The loaded part of a list, and the functions that extend it. */
export interface FileSource {
  files: FileItem[];
  loadPrevious?: FileLoader;
  loadNext?: FileLoader;
}

export type Direction = -1 | 1;

interface FileSequenceState {
  files: FileItem[];
  currentIndex: number;
  /** `index - prependedCount` is a file's position, which loading earlier files does not change. */
  prependedCount: number;
  /** The last removed file, which an undo can bring back. */
  removal: { fileItemId: string; position: number } | null;
}

/** The files that the Viewer swipes through: a list's photos and videos, or one other file. */
export class FileSequence {
  readonly store: StoreApi<FileSequenceState>;
  private readonly source: FileSource;
  private readonly knownIds = new Set<string>();
  private readonly loadingDirections = new Set<Direction>();

  constructor(file: FileItem, source: FileSource) {
    const isInGallery = isPhotoOrVideo(file) && source.files.some(({ id }) => id === file.id);
    this.source = isInGallery ? source : { files: [file] };
    const files = isInGallery ? this.registerFiles(source.files) : [file];
    const currentIndex = files.findIndex(({ id }) => id === file.id);
    this.store = createStore<FileSequenceState>(() => ({
      files,
      currentIndex,
      prependedCount: 0,
      removal: null,
    }));
    void this.loadFiles(1);
    void this.loadFiles(-1);
  }

  /** Stays on the current file at an end of the sequence. */
  moveToNeighbor(direction: Direction): void {
    const { files, currentIndex } = this.store.getState();
    if (files[currentIndex + direction]) {
      this.store.setState({ currentIndex: currentIndex + direction });
    }
    void this.loadFiles(direction);
  }

  /** If `updatedFile` is the last removed file, it returns to its position as the current file. */
  replaceFile(updatedFile: FileItem): void {
    this.store.setState(({ files, prependedCount, removal }) => {
      if (removal?.fileItemId !== updatedFile.id) {
        return { files: files.map(file => (file.id === updatedFile.id ? updatedFile : file)) };
      }
      const index = removal.position + prependedCount;
      return {
        files: [...files.slice(0, index), updatedFile, ...files.slice(index)],
        currentIndex: index,
        removal: null,
      };
    });
  }

  /** Removes the current file if it has this id. The next file replaces it, else the previous one. */
  removeFile(fileItemId: string): void {
    const { files, currentIndex, prependedCount } = this.store.getState();
    if (files[currentIndex]?.id !== fileItemId) {
      return;
    }
    this.store.setState({
      files: files.filter(({ id }) => id !== fileItemId),
      currentIndex: Math.min(currentIndex, files.length - 2),
      removal: { fileItemId, position: currentIndex - prependedCount },
    });
    void this.loadFiles(1);
    void this.loadFiles(-1);
  }

  /** Returns the photos and videos among `files` that the sequence has not seen before. */
  private registerFiles(files: FileItem[]): FileItem[] {
    const newFiles = files.filter(file => isPhotoOrVideo(file) && !this.knownIds.has(file.id));
    newFiles.forEach(({ id }) => this.knownIds.add(id));
    return newFiles;
  }

  private isNearEnd(direction: Direction): boolean {
    const { files, currentIndex } = this.store.getState();
    return !files[currentIndex + direction * PRELOAD_DISTANCE];
  }

  private async loadFiles(direction: Direction): Promise<void> {
    const loader = direction === 1 ? this.source.loadNext : this.source.loadPrevious;
    if (!loader || this.loadingDirections.has(direction)) {
      return;
    }
    this.loadingDirections.add(direction);
    for (let count = 0; count < MAX_LOADS_PER_MOVE && this.isNearEnd(direction); count++) {
      // After a failure the sequence ends here, and the next move repeats the request.
      const loadedFiles = await loader().catch(() => null);
      if (!loadedFiles) {
        break;
      }
      this.addFiles(this.registerFiles(loadedFiles), direction);
    }
    this.loadingDirections.delete(direction);
  }

  private addFiles(newFiles: FileItem[], direction: Direction): void {
    this.store.setState(({ files, currentIndex, prependedCount }) =>
      direction === 1
        ? { files: [...files, ...newFiles] }
        : {
            files: [...newFiles, ...files],
            currentIndex: currentIndex + newFiles.length,
            prependedCount: prependedCount + newFiles.length,
          },
    );
  }
}
