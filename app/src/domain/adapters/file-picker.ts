export interface PickedFile {
  name: string;
  mimeType: string | null;
  /** Null if the provider does not report it. */
  sizeBytes: number | null;
  /** Stores the content at `getCopyUri(copyId)`. Access to the source ends with the process. */
  keepCopy(copyId: string): Promise<void>;
}

/** The system's file picker, and the app's private copies of the picked files. */
export interface FilePicker {
  /** Resolves with no files if the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
  /** Do not store the result: iOS moves the app's directories at each update. */
  getCopyUri(copyId: string): string;
  removeCopy(copyId: string): Promise<void>;
}
