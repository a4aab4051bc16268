/** Receives the progress of an import or an export. */
export interface ArchiveObserver {
  onStart(totalBytes: number): void;
  /** `isNew` is false for a file that an earlier run has already copied. */
  onFile(sizeBytes: number, isNew: boolean): void;
  /** Something was renamed, or has no content to copy. */
  onNotice(entryPath: string, message: string): void;
  /** Content was not copied. */
  onFailure(entryPath: string, message: string): void;
}
