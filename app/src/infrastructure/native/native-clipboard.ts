import Clipboard from '@react-native-clipboard/clipboard';
import type { TextClipboard } from '../../domain/adapters/text-clipboard';

export class NativeClipboard implements TextClipboard {
  copyText(text: string): void {
    Clipboard.setString(text);
  }
}
