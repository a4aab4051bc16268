export interface TextClipboard {
  copyText(text: string): void;
}
