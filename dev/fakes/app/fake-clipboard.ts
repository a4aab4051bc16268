import type { TextClipboard } from '../../../app/src/domain/adapters/text-clipboard';

export class FakeClipboard implements TextClipboard {
  text = '';

  copyText(text: string): void {
    this.text = text;
  }
}
