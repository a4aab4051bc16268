export interface GalleryWriter {
  /** Returns whether the app may add to the phone's gallery. */
  requestPermission(): Promise<boolean>;
  /** Android derives the MIME type from the extension of `filePath`. */
  saveFile(filePath: string, type: 'photo' | 'video'): Promise<void>;
}
