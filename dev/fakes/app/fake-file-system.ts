/** The phone's files, by URI. */
export class FakeFileSystem {
  readonly files = new Map<string, Blob>();

  readFile(fileUri: string): Blob {
    const content = this.files.get(fileUri);
    if (!content) {
      throw new Error(`ENOENT: ${fileUri} does not exist`);
    }
    return content;
  }
}
