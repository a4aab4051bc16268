/** A file at `DataDirectory.getUploadPath(id)` that is to become an original. */
export interface StagedFile {
  id: string;
  ownerId: string;
  parentId: string | null;
  name: string;
  sizeBytes: number;
  contentHash: string;
  declaredMimeType: string | null;
  declaredTakenAt: string | null;
  /** 1: content that the owner already has yields the existing file item. */
  skipDuplicate: 0 | 1;
}
