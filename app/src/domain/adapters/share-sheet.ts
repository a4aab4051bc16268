/** The system's share sheet. Both calls also resolve when the user dismisses it. */
export interface ShareSheet {
  /** On Android the receiving app can still read the files after this resolves. */
  shareFiles(filePaths: string[]): Promise<void>;
  shareUrl(url: string): Promise<void>;
}
